import { LATE_GRACE } from "./today";
import { lastKnownStart, lateTimes, unsettledUntil } from "../flights/status";
import type { TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import { dateOf } from "../time/dates";
import { endInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

/** The date on which an event ends. A stay without a check-out lasts as long as its leg. */
export function lastDateOf({ type, date, endLocal, legId }: TourEvent, legs: Leg[]): string {
  if (endLocal) return dateOf(endLocal);
  const legEnd = type === "hotel_checkin" ? legs.find(({ id }) => id === legId)?.endDate : undefined;
  return legEnd && legEnd > date ? legEnd : date;
}

/** The moment at which an event becomes the past, delays included. */
export function overAt(event: TourEvent, legs: Leg[]): number {
  const start = lastKnownStart(event);
  const assumedEnd = () =>
    event.type === "hotel_checkin"
      ? toInstant(`${lastDateOf(event, legs)}T23:59`, event.timezone)
      : start + LATE_GRACE;
  return Math.max(start, lateTimes(event)?.end ?? endInstant(event) ?? assumedEnd(), unsettledUntil(event));
}

export const isOver = (event: TourEvent, legs: Leg[], now: number): boolean => overAt(event, legs) <= now;
