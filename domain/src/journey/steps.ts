import type { Timed } from "../day/order";
import { isCancelled, isWaiting } from "../flights/status";
import { canBeHandedOver, type End, placeOf } from "../handoff/place";
import type { TourEvent } from "../schemas/event";
import { MINUTE } from "../time/dates";

/**
 * A call time or a journey on the card. `start` is the instant that it counts from, delays included, or null if it
 * has no time yet. `behind` is the late or cancelled flight that keeps me from it.
 */
export type Step = { event: TourEvent; start: number | null; behind?: Timed };

export const isCall = ({ event }: Step) => event.type === "call_time";

/** It was to meet a flight that is cancelled. */
export const isCutOff = ({ behind }: Step) => behind !== undefined && isCancelled(behind.event);

/** The instant to count down to, unless that would promise a departure that nobody expects. */
export function countdownOf(step: Step, now: number): number | null {
  const isOverdue = step.start !== null && now >= step.start && isWaiting(step.event);
  return isOverdue || isCutOff(step) ? null : step.start;
}

/** Whether a pickup or a drive goes somewhere that maps or a taxi can be sent to. */
export function canBeFollowed(event: TourEvent): boolean {
  return (
    (event.type === "pickup" || event.type === "journey_ground") &&
    canBeHandedOver(placeOf(event, "destination"))
  );
}

/** Whoever has missed the van needs a taxi to where it went, not to the lobby that they stand in. */
export function endInFront({ event, start, behind }: Step, now: number): End {
  const hasGone = start !== null && now >= start + MINUTE && !behind;
  return hasGone && canBeFollowed(event) ? "destination" : "start";
}
