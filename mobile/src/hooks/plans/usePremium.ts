import { Refusal } from "@lobbycall/domain/refusal";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { usePlan } from "./usePlan";
import { useActions } from "../app/useActions";
import { useGoBack } from "../ui/useGoBack";

/**
 * Covers the screen with the paywall unless I have Premium. Buying uncovers it, and declining leaves it too.
 * A plan that ends later takes no edits away.
 */
export function usePremiumScreen(offersPremium = true): boolean {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { refresh } = useActions();
  const { mayUseAi } = usePlan();
  const [isAllowed, setIsAllowed] = useState(mayUseAi);
  const wasOffered = useRef(false);
  if (mayUseAi && !isAllowed) setIsAllowed(true);

  const offerOrLeave = useEffectEvent(() => {
    if (wasOffered.current) return goBack();
    wasOffered.current = true;
    navigation.navigate("Paywall", { reason: "ai" });
    // Premium may have been bought elsewhere since this device last heard.
    void refresh();
  });
  useEffect(() => {
    if (isFocused && offersPremium && !isAllowed) offerOrLeave();
  }, [isFocused, offersPremium, isAllowed]);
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
