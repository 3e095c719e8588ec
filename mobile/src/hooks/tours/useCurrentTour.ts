import { currentTourOf } from "@lobbycall/domain/day/currentTour";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { useMe } from "../account/useMe";
import { useAppState } from "../app/useAppState";
import { useNow } from "../app/useNow";

/** The tour that Today, Documents and Crew show. */
export function useCurrentTour(): Tour | null {
  const now = useNow();
  const userId = useMe().user.id;
  const mine = useAppState(
    useShallow(({ tours, copies, chosenTourId, preferences: { lastOpenedTourId } }) => ({
      userId,
      tours,
      copies,
      chosenTourId,
      lastOpenedTourId,
    })),
  );
  return useMemo(() => currentTourOf(mine, now), [mine, now]);
}
