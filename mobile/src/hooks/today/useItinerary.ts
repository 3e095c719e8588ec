import { type Itinerary, itineraryOf } from "@lobbycall/domain/day/itinerary";

import { useMe } from "../account/useMe";
import { useTourCopy } from "../tours/useTourCopy";

export function useItinerary(tourId: string | null | undefined): Itinerary | undefined {
  const copy = useTourCopy(tourId);
  const { user } = useMe();
  return copy && itineraryOf(copy, user.id);
}
