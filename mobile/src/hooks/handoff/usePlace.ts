import { type End, END_FIELDS, type Place, placeOf } from "@lobbycall/domain/handoff/place";
import { cityOfEnd } from "@lobbycall/domain/places/endCity";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { indexById } from "@lobbycall/domain/tours/indexById";

import { useAppState } from "../app/useAppState";

export function usePlace(event: TourEvent, end: End): Place {
  const leg = useAppState(
    ({ copies: { [event.tourId]: copy } }) => copy && indexById(copy.legs).get(event.legId),
  );
  const city = useAppState((state) => {
    const copy = state.copies[event.tourId];
    if (!copy || event[END_FIELDS[end].address] !== null) return undefined;
    const { legs, isSure } = cityOfEnd(event, end, copy);
    return isSure ? legs[0]?.city : undefined;
  });
  return { ...placeOf(event, end, leg), city };
}
