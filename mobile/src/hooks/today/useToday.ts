import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { todayOf } from "@lobbycall/domain/day/today";
import { onceEach } from "@lobbycall/domain/onceEach";
import { format } from "date-fns/format";
import { useMemo } from "react";

import { itineraryIn } from "./useItinerary";
import { useAppState } from "../app/useAppState";
import { useNow } from "../app/useNow";

/** Today's date where the tour has me or, without a tour, where the device is. */
export function useToday(tourId?: string | null): string {
  const now = useNow();
  const todayIn = useMemo(() => onceEach((one: Itinerary) => ({ date: todayOf(one, now) })), [now]);
  return useAppState((state) => {
    const itinerary = itineraryIn(state, tourId);
    return itinerary ? todayIn(itinerary).date : format(now, "yyyy-MM-dd");
  });
}
