import { Refusal } from "@lobbycall/domain/refusal";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { usePlan } from "./usePlan";
import type { StackNavigation } from "../../types/navigation";
import { useActions } from "../app/useActions";

/** Swaps the screen for the paywall unless I have Premium. A plan that ends later takes no edits away. */
export function usePremiumScreen(): boolean {
  const navigation = useNavigation<StackNavigation>();
  const { refresh } = useActions();
  const { mayUseAi } = usePlan();
  const [isAllowed, setIsAllowed] = useState(mayUseAi);
  const [hasAsked, setHasAsked] = useState(false);
  if (mayUseAi && !isAllowed) setIsAllowed(true);

  useEffect(() => {
    if (isAllowed) return;
    // Premium may have been bought elsewhere since this device last heard.
    if (hasAsked) navigation.replace("Paywall", { reason: "ai" });
    else void refresh().then(() => setHasAsked(true));
  }, [isAllowed, hasAsked, navigation, refresh]);
  return isAllowed;
}

/** Runs something that needs Premium. If the server says that the plan has ended, it opens the paywall, and still fails. */
export function usePremiumCall(): <T>(work: Promise<T>) => Promise<T> {
  const navigation = useNavigation();
  const { refresh } = useActions();
  return (work) =>
    work.catch(async (error: unknown) => {
      if (error instanceof Refusal && error.status === 402) {
        await refresh();
        navigation.navigate("Paywall", { reason: error.code === "tour_limit" ? "tours" : "ai" });
      }
      throw error;
    });
}
