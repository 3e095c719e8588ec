import { type Itinerary, itineraryOf } from "@lobbycall/domain/day/itinerary";

import { useMe } from "./useMe";
import { useTourCopy } from "./useTourCopy";

export function useItinerary(tourId: string | null | undefined): Itinerary | undefined {
  const copy = useTourCopy(tourId);
  const { user } = useMe();
  return copy && itineraryOf(copy, user.id);
}
