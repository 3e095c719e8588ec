import { isFlight } from "./delays";
import { isStay } from "../day/itinerary";
import type { Route } from "../day/route";
import { LATE_GRACE } from "../day/today";
import { lastKnownStart, unsettledUntil } from "../flights/status";
import type { EventType, TourEvent } from "../schemas/event";
import { DAY } from "../time/dates";
import { endInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

/** Of a cancelled day the news is the show, and not the lobby call that happens to come first. Biggest news last. */
const HEADLINES: EventType[] = ["hotel_checkin", "show", "journey_flight"];

/** Without a flight or a bed, someone is stranded long after the time that was planned. */
function concernsUntil(event: TourEvent): number {
  if (isFlight(event) || isStay(event)) return unsettledUntil(event);
  return (endInstant(event) ?? lastKnownStart(event)) + LATE_GRACE;
}

/** My cancelled events from a day before their start until they would have been over, the biggest news first. */
export function cancelledWithinADay({ myCancelledEvents }: Route, now: number): TourEvent[] {
  return myCancelledEvents
    .filter(
      ({ startLocal, date, timezone }) => toInstant(startLocal ?? `${date}T00:00`, timezone) <= now + DAY,
    )
    .filter((event) => now < concernsUntil(event))
    .sort((a, b) => HEADLINES.indexOf(b.type) - HEADLINES.indexOf(a.type));
}
