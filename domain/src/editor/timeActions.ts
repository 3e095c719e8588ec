import { END_INPUTS, type EventFormValues, type FormAction } from "./formValues";
import { acrossMidnight, fitsItsDay, movedByDays, retypedStart, shiftLocal, startDateOf } from "./retime";
import { readTypedTime } from "./typedTime";
import type { End } from "../handoff/place";
import type { EventFields } from "../inputs/event";
import { dateOf, daysBetween, shiftDate, timeOf } from "../time/dates";
import { END_OF_DAY } from "../time/eventTimes";

const read = (text: string) => (text.trim() ? readTypedTime(text) : { time: null });

/** Text that is no time leaves the time as it was before any typing. */
export function typeTime(end: End, text: string): FormAction {
  const reading = read(text);
  const typed = "time" in reading ? reading : null;
  if (end === "destination") return () => ({ endText: text, typedEnd: typed });
  return ({ date, anchor: { startLocal } }) => ({
    startText: text,
    startLocal: typed ? typed.time && retypedStart({ date, startLocal }, typed.time) : startLocal,
  });
}

export function acceptTime(end: End, time: string): FormAction {
  return (...form) => ({ ...typeTime(end, time)(...form), [END_INPUTS[end].timeText]: null });
}

/** Tidies the text. A first time becomes the one that a retyped time is near to. */
export function leaveTime(end: End): FormAction {
  const { local, timeText } = END_INPUTS[end];
  return (values) => {
    const text = values[timeText];
    if (text === null || "problem" in read(text)) return {};
    const followsCheckIn = values.type === "hotel_checkin" && end === "destination";
    const first = values.anchor[local] ?? (followsCheckIn ? null : values[local]);
    return { [timeText]: null, anchor: { ...values.anchor, [local]: first } };
  };
}

function withStart(
  { anchor: { endLocal } }: EventFormValues,
  { date, startLocal }: Pick<EventFields, "date" | "startLocal">,
  daysForEnd = 0,
): Partial<EventFormValues> {
  return { date, startLocal, anchor: { startLocal, endLocal: endLocal && shiftLocal(endLocal, daysForEnd) } };
}

/** Moves the whole event, but of a stay only the check-in. */
export function pickDate(date: string): FormAction {
  return (values) => {
    const days = daysBetween(startDateOf(values), date);
    const moved = movedByDays(values, days);
    const start = fitsItsDay(moved) ? moved : { ...moved, date };
    return {
      ...withStart(values, start, values.type === "hotel_checkin" ? 0 : days),
      // On another day the tour may be somewhere else.
      ...(days !== 0 &&
        values.type !== "journey_flight" && { isZoneChosen: { ...values.isZoneChosen, start: false } }),
    };
  };
}

/** The other dates that a retyped start may mean. If its day cannot list it, one of these has to be chosen. */
export function offeredStartDates(values: EventFormValues): string[] {
  const { startLocal, anchor } = values;
  if (!startLocal || !anchor.startLocal) return [];
  if (!fitsItsDay(values)) return [values.date, dateOf(startLocal)];
  const near = acrossMidnight(anchor.startLocal, timeOf(startLocal));
  return near ? [near, anchor.startLocal].map(dateOf).filter((date) => date !== dateOf(startLocal)) : [];
}

export function acceptStartDate(date: string): FormAction {
  return (values) =>
    withStart(values, { date, startLocal: values.startLocal && `${date}T${timeOf(values.startLocal)}` });
}

/** Changes the day that the event is listed under, and never when it happens. */
export function listUnderNightBefore(isNightBefore: boolean): FormAction {
  return (values) =>
    withStart(values, { ...values, date: shiftDate(startDateOf(values), isNightBefore ? -1 : 0) });
}

/** For 01:30 typed on Friday's page by someone who means Friday night. An end typed with it means that night too. */
export const moveToThatNight: FormAction = (values, { opened }) => {
  const start = { ...movedByDays(values, 1), date: startDateOf(values) };
  return withStart(values, start, opened.endLocal === null && !values.isEndDateChosen ? 1 : 0);
};

/** For a date that was offered to fit the time: if the time is retyped, the date may follow again. */
export function acceptEndDate(date: string): FormAction {
  return ({ anchor, endLocal, typedEnd }) => ({
    anchor: { ...anchor, endLocal: `${date}T${endLocal ? timeOf(endLocal) : END_OF_DAY}` },
    typedEnd: typedEnd ?? { time: endLocal && timeOf(endLocal) },
  });
}

export function pickEndDate(date: string): FormAction {
  return (...form) => ({ ...acceptEndDate(date)(...form), isEndDateChosen: true });
}

export const removeEnd: FormAction = ({ anchor }) => ({
  anchor: { ...anchor, endLocal: null },
  typedEnd: null,
  isEndDateChosen: false,
});
