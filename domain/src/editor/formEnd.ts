import type { EventFormValues, FormContext } from "./formValues";
import { endAfter, lengthOf, retypedEnd, shiftLocal, startDateOf } from "./retime";
import { mayBelongToNightBefore } from "../edits/eventRules";
import type { EventFields } from "../inputs/event";
import { dateOf, daysBetween, shiftDate } from "../time/dates";
import { END_OF_DAY, endsOnDateAlone } from "../time/eventTimes";

export function hasOnlyCheckOutDate({ endLocal, typedEnd }: EventFormValues): boolean {
  return endLocal !== null && typedEnd?.time === null;
}

/** A stay usually lasts to the end of its leg, and at least until the next morning. */
export function usualCheckOutDate(values: EventFormValues, { tour }: FormContext): string {
  const isSmallHours = values.startLocal !== null && mayBelongToNightBefore(values.startLocal);
  const morning = shiftDate(startDateOf(values), isSmallHours ? 0 : 1);
  const legEnd = tour.legs.find(({ id }) => id === values.legId)?.endDate ?? morning;
  return legEnd > morning ? legEnd : morning;
}

/** Where a start that has passed the saved end takes it: an event keeps its length, and a stay its nights. */
export function pushedEnd(values: EventFormValues, opened: EventFields): string | null {
  const { startLocal } = values;
  const { endLocal } = values.anchor;
  if (endLocal === null || opened.endLocal === null || values.isEndDateChosen) return null;
  if (values.type === "hotel_checkin") {
    const days = daysBetween(startDateOf(opened), startDateOf(values));
    const isPassed =
      startLocal === null || endsOnDateAlone(opened)
        ? startDateOf(values) >= dateOf(endLocal)
        : startLocal >= endLocal;
    return days > 0 && isPassed ? shiftLocal(opened.endLocal, days) : null;
  }
  // A new zone alone moves no end: a flight from farther away does not take as long as the old one.
  const isPassed = [opened, values].every((zones) => !lengthOf({ ...zones, startLocal, endLocal }));
  const length = lengthOf(opened);
  return isPassed && length ? endAfter(values, length) : null;
}

/** The end, from what was saved and what was entered. So it is the same in whichever order the form is filled in. */
export function endOf(values: EventFormValues, context: FormContext): string | null {
  const { typedEnd } = values;
  const untyped = pushedEnd(values, context.opened) ?? values.anchor.endLocal;
  if (!typedEnd) return untyped;
  const { time } = typedEnd;
  const date = untyped && dateOf(untyped);

  if (values.type === "hotel_checkin") {
    if (time !== null) return `${date ?? usualCheckOutDate(values, context)}T${time}`;
    return date && `${date}T${END_OF_DAY}`;
  }
  if (time === null) return null;
  if (date && values.isEndDateChosen) return `${date}T${time}`;
  return retypedEnd({ ...values, endLocal: untyped }, time, lengthOf(context.opened));
}
