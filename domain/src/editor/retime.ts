import { isListedNightBefore, mayBelongToNightBefore, timeProblem } from "../edits/eventRules";
import type { TIME_FIELDS } from "../edits/units";
import type { EventFields } from "../schemas/event";
import { dateOf, daysBetween, HOUR, shiftDate, timeOf } from "../time/dates";
import { endInstant, endZone, startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

export type Times = Pick<EventFields, (typeof TIME_FIELDS)[number]>;

const shiftLocal = (local: string, days: number) => `${shiftDate(dateOf(local), days)}T${timeOf(local)}`;

/** The date on which the event starts, which for a night's last events is not the one it is listed under. */
export function startDateOf({ date, startLocal }: Pick<Times, "date" | "startLocal">): string {
  return startLocal ? dateOf(startLocal) : date;
}

/** 23:30 retyped as 00:30 is an hour later, but 07:00 retyped as 20:00 has not crossed any midnight. */
function retyped(old: string, time: string): string {
  const sameDate = `${dateOf(old)}T${time}`;
  const jump = toInstant(sameDate, "UTC") - toInstant(old, "UTC");
  const crossesMidnight = Math.abs(jump) > 12 * HOUR && [old, sameDate].some(mayBelongToNightBefore);
  return crossesMidnight ? shiftLocal(sameDate, -Math.sign(jump)) : sameDate;
}

export function lengthOf(times: Times): number | null {
  const [start, end] = [startInstant(times), endInstant(times)];
  return start === null || end === null || end < start ? null : end - start;
}

export function movedByDays<T extends Times>(times: T, days: number): T {
  const { date, startLocal, endLocal } = times;
  return {
    ...times,
    date: shiftDate(date, days),
    startLocal: startLocal && shiftLocal(startLocal, days),
    endLocal: endLocal && shiftLocal(endLocal, days),
  };
}

export function withStartDate(times: Times, date: string): Times {
  return movedByDays(times, daysBetween(startDateOf(times), date));
}

/**
 * Leaves the end alone, unless the start would pass it: then the length is kept.
 * A time that was never saved does not leave its day: `1:30` corrected to `1:45 pm` was a slip.
 */
export function withStartTime(times: Times, time: string | null, { wasSaved = true } = {}): Times {
  if (time === null) return { ...times, startLocal: null };
  const onItsDay = `${times.date}T${time}`;
  const nearest = times.startLocal ? retyped(times.startLocal, time) : onItsDay;
  const startLocal = wasSaved || nearest > onItsDay ? nearest : onItsDay;
  // A bus put back past midnight stays on the day where the crew look for it.
  const date = isListedNightBefore({ date: times.date, startLocal }) ? times.date : dateOf(startLocal);
  const moved = { ...times, date, startLocal };
  const length = lengthOf(times);
  if (length === null || lengthOf(moved) !== null) return moved;
  return { ...moved, endLocal: toLocal(toInstant(startLocal, times.timezone) + length, endZone(times)) };
}

/** A first end time falls on `usualDate`, or a day earlier for a flight that lands before the date it left. */
export function withEndTime(times: Times, time: string | null, usualDate?: string): Times {
  if (time === null) return { ...times, endLocal: null };
  if (times.endLocal && !timeProblem(times)) return { ...times, endLocal: retyped(times.endLocal, time) };
  const date = times.endLocal ? dateOf(times.endLocal) : usualDate;
  if (date) return { ...times, endLocal: `${date}T${time}` };
  const sameDate = `${startDateOf(times)}T${time}`;
  const dayBefore = { ...times, endLocal: shiftLocal(sameDate, -1) };
  return lengthOf(dayBefore) === null ? { ...times, endLocal: sameDate } : dayBefore;
}

export function withEndDate(times: Times, date: string): Times {
  return { ...times, endLocal: times.endLocal && `${date}T${timeOf(times.endLocal)}` };
}

/** For an end typed earlier than the start: the first date on which it is not. */
export function nextPossibleEndDate(times: Times): string | null {
  if (!times.endLocal || timeProblem(times)?.code !== "end_before_start") return null;
  const start = startInstant(times) ?? toInstant(`${times.date}T00:00`, times.timezone);
  const startThere = toLocal(start, endZone(times));
  return shiftDate(dateOf(startThere), timeOf(times.endLocal) < timeOf(startThere) ? 1 : 0);
}

/** For an end typed earlier than the start without its "pm": 22:30 for a show from 21:00 to `10:30`. */
export function afternoonEnd(times: Times): string | null {
  if (!times.endLocal || timeOf(times.endLocal) < "01:00" || timeOf(times.endLocal) >= "12:00") return null;
  const endLocal = toLocal(toInstant(times.endLocal, "UTC") + 12 * HOUR, "UTC");
  return lengthOf({ ...times, endLocal }) ? timeOf(endLocal) : null;
}

/** Changes the day that the event is listed under, and never when it happens. */
export function withNightBefore(times: Times, isNightBefore: boolean): Times {
  return { ...times, date: shiftDate(startDateOf(times), isNightBefore ? -1 : 0) };
}

/** For 01:30 typed on Friday's page by someone who means Friday night. */
export function movedToThatNight(times: Times): Times {
  return withNightBefore(movedByDays(times, 1), true);
}

/** How much later (or, if negative, earlier) each end is than it was. */
export function shiftsBetween(before: Times, after: Times): { startLocal: number; endLocal: number } {
  const between = (from: number | null, to: number | null) => (from === null || to === null ? 0 : to - from);
  return {
    startLocal: between(startInstant(before), startInstant(after)),
    endLocal: between(endInstant(before), endInstant(after)),
  };
}
