import type { Travellers } from "../crew/travellers";
import { RIDE_TO_AIRPORT } from "../day/hotel";
import { isStay } from "../day/itinerary";
import type { Timed } from "../day/order";
import { isFlight } from "../journey/delays";
import { isCall } from "../journey/steps";
import { isJourney } from "../schemas/event";
import { HOUR } from "../time/dates";

/** After a longer wait, a call or a ride was for something else. Only a flight asks for more. */
export const LONGEST_WAIT = 3 * HOUR;

/**
 * What gets an event's people there: for each of them, the rides that come right before it, back to their call.
 * `inOrder` is the tour's events by time, the target among them.
 */
export function leadUpTo(target: Timed, inOrder: Timed[], travellers: Travellers): Timed[] {
  const leadUp: Timed[] = [];
  /** For each person whose way has not been traced to its beginning, its earliest step so far. */
  const open = new Map(travellers.of(target.event).map((id) => [id, target]));
  for (const timed of inOrder.slice(0, inOrder.indexOf(target)).reverse()) {
    const { event, start, end } = timed;
    if (open.size === 0) break;
    if (isStay(event) || start === target.start) continue;
    const isRide = isJourney(event.type) && !isFlight(event);
    for (const id of travellers.of(event)) {
      const next = open.get(id);
      if (!next) continue;
      const isNear = next.start - (end ?? start) <= (isFlight(next.event) ? RIDE_TO_AIRPORT : LONGEST_WAIT);
      if (isNear && (isRide || isCall(timed)) && leadUp[0] !== timed) leadUp.unshift(timed);
      if (isNear && isRide) open.set(id, timed);
      else open.delete(id);
    }
  }
  return leadUp;
}
