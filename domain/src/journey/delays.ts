import type { Timed } from "../day/order";
import { isJourney, type TourEvent } from "../schemas/event";
import { startInstant } from "../time/eventTimes";

export const isCancelled = (event: TourEvent) => event.flightStatus?.status === "cancelled";

/** A flight's estimate still holds once it has left. One before the planned time is not relied on. */
export function expectedStart({ event, start }: Pick<Timed, "event" | "start">): number {
  const estimate = event.flightStatus?.estDeparture;
  return estimate && !isCancelled(event) ? Math.max(start, Date.parse(estimate)) : start;
}

/**
 * One person's events in their planned order, with each journey at the time it now counts from:
 * a delayed flight from its estimate, and a later journey from no sooner than that flight's end.
 */
export function withDelays(planned: Timed[]): Timed[] {
  let heldUntil = -Infinity;
  return planned.map((timed) => {
    if (!isJourney(timed.event.type)) return timed;
    const expected = expectedStart(timed);
    const start = Math.max(expected, heldUntil);
    const end = timed.end === null ? null : timed.end + start - timed.start;
    if (expected > timed.start) heldUntil = end ?? start;
    return { event: timed.event, start, end };
  });
}

/** Whether a journey from `withDelays` is waiting for an earlier flight. */
export function isHeldBack({ event, start }: Pick<Timed, "event" | "start">): boolean {
  return start > expectedStart({ event, start: startInstant(event) ?? start });
}
