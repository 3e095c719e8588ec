import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useAppState } from "../hooks/app/useAppState";
import { useAppStore } from "../hooks/app/useAppStore";
import type { AppState } from "../store/state";
import type { StackRoutes } from "../types/navigation";

type Stage = "signIn" | "onboarding" | "tours";

function stageOf({ session, browsingSaved, me }: AppState): Stage {
  if (session === "signedIn") return me?.user.displayName ? "tours" : "onboarding";
  return session === "expired" && browsingSaved ? "tours" : "signIn";
}

/** Which set of screens applies. On reaching the tours, it takes up a waiting invite and offers the practice. */
export function useStage(navigation: NavigationContainerRefWithCurrent<StackRoutes>): Stage {
  const store = useAppStore();
  const stage = useAppState(stageOf);
  const previous = useRef(stage);

  useEffect(() => {
    const from = previous.current;
    previous.current = stage;
    if (stage !== "tours" || from === "tours") return;
    const code = store.getState().preferences.pendingInviteCode;
    const newcomer = from === "onboarding" && { from };
    const next = code
      ? { name: "Join", params: { code, ...newcomer } }
      : newcomer && { name: "Practice", params: newcomer };
    if (next) navigation.resetRoot({ routes: [{ name: "Tabs", params: { screen: "Tours" } }, next] });
  }, [stage, store, navigation]);

  return stage;
}
