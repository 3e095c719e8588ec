import { isListedNightBefore } from "../edits/eventRules";
import type { TIME_FIELDS } from "../edits/units";
import type { EventFields } from "../inputs/event";
import { dateOf, DAY, HOUR, shiftDate, timeOf } from "../time/dates";
import { endInstant, endZone, startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

export type Times = Pick<EventFields, (typeof TIME_FIELDS)[number]>;

/** How far a retyped time may lie from the old one and still be read as across midnight. */
const NEAR = 8 * HOUR;

const wallClock = (local: string) => toInstant(local, "UTC");
const distance = (a: string, b: string) => Math.abs(wallClock(a) - wallClock(b));

export function shiftLocal(local: string, days: number): string {
  return `${shiftDate(dateOf(local), days)}T${timeOf(local)}`;
}

/** The date on which the event starts, which for a night's last events is not the one it is listed under. */
export function startDateOf({ date, startLocal }: Pick<Times, "date" | "startLocal">): string {
  return startLocal ? dateOf(startLocal) : date;
}

/** 23:30 retyped as 00:30 is an hour later. Null for 05:40 retyped as 18:00, which has crossed no midnight. */
export function acrossMidnight(old: string, time: string): string | null {
  const neighbours = [-1, 1].map((days) => `${shiftDate(dateOf(old), days)}T${time}`);
  return neighbours.find((local) => distance(local, old) <= NEAR) ?? null;
}

/** Whether the start can be listed under the event's date. */
export function fitsItsDay(start: Pick<Times, "date" | "startLocal">): boolean {
  return startDateOf(start) === start.date || isListedNightBefore(start);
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

/** The end that gives the event this length, if it has a start. */
export function endAfter(times: Times, length: number): string | null {
  const start = startInstant(times);
  return start === null ? null : toLocal(start + length, endZone(times));
}

/** It crosses midnight only within the event's own day: a bus put back to 00:30 stays where the crew look for it. */
export function retypedStart({ date, startLocal }: Pick<Times, "date" | "startLocal">, time: string): string {
  const near = startLocal && acrossMidnight(startLocal, time);
  return near && fitsItsDay({ date, startLocal: near })
    ? near
    : `${startDateOf({ date, startLocal })}T${time}`;
}

/**
 * A first end falls on the start's date, or a day earlier for a flight that lands before the date it left. A retyped
 * one keeps its date, unless the date beside it comes nearer to the length that the event had.
 */
export function retypedEnd(times: Times, time: string, savedLength: number | null): string {
  const old = times.endLocal;
  const sameDate = `${old ? dateOf(old) : startDateOf(times)}T${time}`;
  const near = old && acrossMidnight(old, time);
  // From 23:00, an end at 01:00 retyped as 21:30 is more likely a slip to ask about than 22½ hours.
  if (near && near < sameDate && dateOf(near) === startDateOf(times)) return near;
  const length = savedLength ?? 0;
  const usual = length < DAY ? endAfter(times, length) : null;
  const target = usual ?? old ?? sameDate;
  const [nearest = sameDate] = [sameDate, near, usual && shiftLocal(sameDate, -1)]
    .filter((endLocal) => endLocal !== null)
    .filter((endLocal) => !endsBeforeStart({ ...times, endLocal }))
    .sort((a, b) => distance(a, target) - distance(b, target));
  return nearest;
}

const earliestStart = (times: Times) => toInstant(times.startLocal ?? `${times.date}T00:00`, times.timezone);

function endsBeforeStart(times: Times): boolean {
  return (endInstant(times) ?? Infinity) < earliestStart(times);
}

/** For an end typed earlier than the start: the first date on which it is not. */
export function nextPossibleEndDate(times: Times): string | null {
  if (!times.endLocal || !endsBeforeStart(times)) return null;
  const startThere = toLocal(earliestStart(times), endZone(times));
  return shiftDate(dateOf(startThere), timeOf(times.endLocal) < timeOf(startThere) ? 1 : 0);
}

/** For an end typed earlier than the start without its "pm": 22:30 for a show from 21:00 to `10:30`. */
export function afternoonEnd(times: Times): string | null {
  if (!times.endLocal || timeOf(times.endLocal) < "01:00" || timeOf(times.endLocal) >= "12:00") return null;
  const endLocal = toLocal(wallClock(times.endLocal) + 12 * HOUR, "UTC");
  return lengthOf({ ...times, endLocal }) ? timeOf(endLocal) : null;
}

/** How much later (or, if negative, earlier) each end is than it was. */
export function shiftsBetween(before: Times, after: Times): { startLocal: number; endLocal: number } {
  const between = (from: number | null, to: number | null) => (from === null || to === null ? 0 : to - from);
  return {
    startLocal: between(startInstant(before), startInstant(after)),
    endLocal: between(endInstant(before), endInstant(after)),
  };
}
