import { inTimeOrder, type Timed } from "../day/order";
import type { TourEvent } from "../schemas/event";
import type { FlightState, FlightStatus } from "../schemas/flight";
import { HOUR } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { toInstant, toLocal } from "../time/zones";

/** A flight leaves little before its time, but can leave many hours after it. */
export const MOST_EARLY = HOUR;
const UNSETTLED_FOR = 12 * HOUR;

export const meansLeft = (state?: FlightState) => state === "departed" || state === "landed";

/** By a planner or, if it is a flight, by its airline. */
export const isCancelled = (event: TourEvent) =>
  event.cancelled || event.flightStatus?.status === "cancelled";
export const hasLanded = (event: TourEvent) => event.flightStatus?.status === "landed";
export const hasLeft = (event: TourEvent) => meansLeft(event.flightStatus?.status);

/** Delayed, and nobody knows until when. */
export const isWaiting = ({ flightStatus }: TourEvent) =>
  flightStatus?.status === "delayed" && !flightStatus.estDeparture;

export function isDelayBeforePlan(
  { status, estDeparture }: Pick<FlightStatus, "status" | "estDeparture">,
  event: Pick<TourEvent, "startLocal" | "timezone">,
): boolean {
  return (
    status === "delayed" && !!estDeparture && Date.parse(estDeparture) <= (startInstant(event) ?? -Infinity)
  );
}

/** An event that release 1.0 stored can hold a delay that its start was since moved past. */
export function shownStatus(event: TourEvent): FlightStatus | null {
  return event.flightStatus && !isDelayBeforePlan(event.flightStatus, event) ? event.flightStatus : null;
}

/** The start, or a later estimate. An event without a time counts from the last minute of its day. */
export function lastKnownStart(event: TourEvent): number {
  const planned = startInstant(event) ?? toInstant(`${event.date}T23:59`, event.timezone);
  const estimate = event.flightStatus?.estDeparture;
  return estimate ? Math.max(planned, Date.parse(estimate)) : planned;
}

/** A cancelled or waiting flight concerns its travellers long after its time. */
export function unsettledUntil(event: TourEvent): number {
  return isCancelled(event) || isWaiting(event) ? lastKnownStart(event) + UNSETTLED_FOR : -Infinity;
}

/**
 * A flight's times by its estimate, which still holds once it has left. It leaves no sooner than planned,
 * and neither leaves nor lands later than it was reported to have.
 */
export function expectedTimes(planned: Timed): Timed {
  const { event } = planned;
  if (!event.flightStatus || isCancelled(event)) return planned;
  const reportedAt = Date.parse(event.flightStatus.fetchedAt);
  const doneBy = hasLeft(event) && reportedAt >= planned.start - MOST_EARLY ? reportedAt : Infinity;
  const start = Math.max(planned.start, Math.min(lastKnownStart(event), doneBy));
  if (planned.end === null) return { event, start, end: null };
  const end = planned.end + start - planned.start;
  return { event, start, end: hasLanded(event) ? Math.max(start, Math.min(end, doneBy)) : end };
}

/** The expected times of a flight that runs late, and null for any other event. */
export function lateTimes(event: TourEvent): Timed | null {
  const [planned] = inTimeOrder([event]);
  const expected = planned && expectedTimes(planned);
  return planned && expected && expected.start > planned.start ? expected : null;
}

/** The start that counts, on the event's own clock: that of a late flight is its estimate. */
export function expectedStartLocal(event: TourEvent): string | null {
  const late = event.flightStatus && lateTimes(event);
  return late ? toLocal(late.start, event.timezone) : event.startLocal;
}

export function expectedEndLocal(event: TourEvent): string | null {
  const end = event.flightStatus && lateTimes(event)?.end;
  return end ? toLocal(end, endZone(event)) : event.endLocal;
}
