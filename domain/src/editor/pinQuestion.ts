import type { EventFormValues, FormContext } from "./formValues";
import { pinAt } from "./usedBefore";
import { zoneAtEnd } from "./zoneActions";
import { type End, END_FIELDS, isSamePin } from "../handoff/place";
import { cityOfEnd } from "../places/endCity";
import type { FarPin } from "../places/farPin";

/** Whether the pin was entered in this form, and nobody has said since that it is right. */
export function hasUncheckedPin(values: EventFormValues, end: End): boolean {
  const { own, confirmedPin } = values.places[end];
  const pin = pinAt(end, values);
  return pin !== null && own.includes(END_FIELDS[end].lat) && !isSamePin(pin, confirmedPin);
}

/** A new pin that lies far from its city or zone. The form is not saved until it is confirmed or changed. */
export function pinInQuestion(
  end: End,
  values: EventFormValues,
  { tour, measureFarPin }: FormContext,
): FarPin | null {
  const pin = pinAt(end, values);
  if (!pin || !measureFarPin || !hasUncheckedPin(values, end)) return null;
  const { legs } = cityOfEnd({ ...values, title: "" }, end, tour);
  return measureFarPin(pin, legs, zoneAtEnd(end, values));
}
