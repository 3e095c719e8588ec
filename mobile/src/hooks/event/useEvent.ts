import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { indexById } from "@lobbycall/domain/tours/indexById";

import { useAppState } from "../app/useAppState";

export function useEvent(tourId: string, eventId: string | null | undefined): TourEvent | undefined {
  return useAppState(({ copies: { [tourId]: copy } }) => copy && indexById(copy.events).get(eventId ?? ""));
}
