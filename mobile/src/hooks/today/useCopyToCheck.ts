import { mayNow } from "@lobbycall/domain/access/permissions";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useDeferredValue } from "react";

import { useAppState } from "../app/useAppState";

/** A planner's copy, for a check that goes through the whole tour. An edit is drawn first, and checked after. */
export function useCopyToCheck(tourId: string): TourCopy | null {
  const latest = useAppState(({ copies: { [tourId]: copy } }) =>
    copy && mayNow(copy.tour, "plan") ? copy : null,
  );
  const deferred = useDeferredValue(latest);
  return latest && deferred?.tour.id === tourId ? deferred : latest;
}
