import { isWithinLeg, type PlannedLeg } from "../editor/plan";
import { fitsItsDay, lengthOf, movedByDays, shiftLocal, type Times } from "../editor/retime";
import type { EventFields } from "../schemas/event";
import { dateOf, DAY, MINUTE, shiftDate } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

type Movable = Times & Pick<EventFields, "type">;
export type MovedTimes = Pick<Times, "date" | "startLocal" | "endLocal">;

/**
 * A time that the clocks repeat means the first of the two, so nothing can be planned for the second. What would
 * land there goes on in its direction to the edge of that hour, and so never jumps back past what came before it.
 */
function plannableTime(instant: number, zone: string, direction = 1): string {
  const local = toLocal(instant, zone);
  const isSecond = instant - toInstant(local, zone) >= MINUTE;
  return isSecond ? plannableTime(instant + direction * MINUTE, zone, direction) : local;
}

/** A time that the clocks skip moves forward with them. */
const existingTime = (local: string, zone: string) => toLocal(toInstant(local, zone), zone);

/** An event keeps its length. A stay keeps its nights and its check-out time, which the hotel sets. */
function movedEnd(event: Movable, startLocal: string | null, days: number): string | null {
  if (event.endLocal === null) return null;
  const zone = endZone(event);
  const atSameTime = existingTime(shiftLocal(event.endLocal, days), zone);
  const [start, length] = [startInstant({ ...event, startLocal }), lengthOf(event)];
  if (start === null || length === null) return atSameTime;
  const keepsCheckOut = event.type === "hotel_checkin" && toInstant(atSameTime, zone) > start;
  return keepsCheckOut ? atSameTime : plannableTime(start + length, zone);
}

/**
 * Later by so much time that really passes, whatever the clocks do meanwhile. It is listed `days` later where that
 * day can list it, so a bus that slips past midnight stays on its night.
 */
export function moveByTime(event: Movable, shift: number, days = Math.round(shift / DAY)): MovedTimes {
  const start = startInstant(event);
  const date = shiftDate(event.date, days);
  if (start === null) return { date, startLocal: null, endLocal: movedEnd(event, null, days) };
  const startLocal = plannableTime(start + shift, event.timezone, shift < 0 ? -1 : 1);
  return {
    date: fitsItsDay({ date, startLocal }) ? date : dateOf(startLocal),
    startLocal,
    endLocal: movedEnd(event, startLocal, days),
  };
}

/** At the same time on the clock, so many days later. */
export function moveToAnotherDay(event: Movable, days: number): MovedTimes {
  const moved = movedByDays(event, days);
  const startLocal = moved.startLocal && existingTime(moved.startLocal, event.timezone);
  return { date: moved.date, startLocal, endLocal: movedEnd(event, startLocal, days) };
}

/** Whether a move by `shift` had to go further, because its start or end fell in the second of two like hours. */
export function meetsRepeatedHour(event: Movable, shift: number): boolean {
  const start = startInstant(event);
  if (start === null) return false;
  const moved = { ...event, ...moveByTime(event, shift) };
  const isStretched = event.type !== "hotel_checkin" && lengthOf(moved) !== lengthOf(event);
  return isStretched || startInstant(moved) !== start + shift;
}

/** A move keeps an event's leg and zone, which are likely wrong on a day that is not that leg's. */
export function isOutsideItsLeg(event: Pick<EventFields, "date" | "legId">, legs: PlannedLeg[]): boolean {
  return !legs.some((leg) => leg.id === event.legId && isWithinLeg(event.date, leg));
}
