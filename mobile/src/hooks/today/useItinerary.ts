import { type Itinerary, itineraryOf } from "@lobbycall/domain/day/itinerary";

import type { AppState } from "../../store/state";
import { useAppState } from "../app/useAppState";

export function itineraryIn(
  { copies, me }: AppState,
  tourId: string | null | undefined,
): Itinerary | undefined {
  const copy = tourId ? copies[tourId] : undefined;
  return copy && me ? itineraryOf(copy, me.user.id) : undefined;
}

export function useItinerary(tourId: string | null | undefined): Itinerary | undefined {
  return useAppState((state) => itineraryIn(state, tourId));
}
