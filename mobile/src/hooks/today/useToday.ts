import { todayOf } from "@lobbycall/domain/day/today";
import { format } from "date-fns/format";
import { useMemo } from "react";

import { useItinerary } from "./useItinerary";
import { useNow } from "../app/useNow";

/** Today's date where the tour has me or, without a tour, where the device is. */
export function useToday(tourId?: string | null): string {
  const itinerary = useItinerary(tourId);
  const now = useNow();
  return useMemo(() => (itinerary ? todayOf(itinerary, now) : format(now, "yyyy-MM-dd")), [itinerary, now]);
}
