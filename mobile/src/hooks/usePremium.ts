import { Refusal } from "@lobbycall/domain/refusal";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { StackNavigation } from "../types/navigation";
import { useActions } from "./useActions";
import { usePlan } from "./usePlan";

/** Swaps the screen for the paywall unless it was opened with Premium. A plan that ends later takes no edits away. */
export function usePremiumScreen(): boolean {
  const navigation = useNavigation<StackNavigation>();
  const [isAllowed] = useState(usePlan().mayUseAi);
  useEffect(() => {
    if (!isAllowed) navigation.replace("Paywall", { reason: "ai" });
  }, [isAllowed, navigation]);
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
