import { type End, type Place, placeOf } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";

import { useAppState } from "../app/useAppState";

export function usePlace(event: TourEvent, end: End): Place {
  const leg = useAppState((state) => state.copies[event.tourId]?.legs.find(({ id }) => id === event.legId));
  return placeOf(event, end, leg);
}
