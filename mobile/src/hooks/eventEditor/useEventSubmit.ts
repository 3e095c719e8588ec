import { hasUncheckedPin } from "@lobbycall/domain/editor/pinQuestion";
import { ENDS } from "@lobbycall/domain/handoff/place";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { isJourney } from "@lobbycall/domain/schemas/event";

import type { EventFormState } from "./useEventForm";
import type { PlaceSuggestions } from "./usePlaceSuggestions";
import { usePlacesForSave } from "../form/usePlacesForSave";

/** Save waits for the places, so that a quick tap skips neither an airport's zone nor the question about a far pin. */
export function useEventSubmit(form: EventFormState, suggestions: PlaceSuggestions) {
  const { waitForPlaces, maySaveUnchecked, ...lookup } = usePlacesForSave();
  const handleSubmit = (onValid: (fields: EventFields) => unknown) => async () => {
    const values = form.getValues();
    const needsZone = isJourney(values.type) && ENDS.some((end) => values.places[end].awaitsLookup);
    const needsPlaces = needsZone || ENDS.some((end) => hasUncheckedPin(values, end));
    const places = suggestions.search ?? (needsPlaces ? await waitForPlaces() : null);
    suggestions.finishBoth(places);
    if (places) form.checkPinsWith(places.measureFarPin);
    if (places || !needsZone || maySaveUnchecked()) await form.handleSubmit(onValid)();
  };
  return { handleSubmit, ...lookup };
}
