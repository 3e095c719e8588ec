import type { Itinerary } from "./itinerary";
import type { Timed } from "./order";
import { isCancelled, lastKnownStart } from "../flights/status";
import {
  expectedDay,
  isFlight,
  isPlannedAround,
  isSamePlace,
  reachesFarEnd,
  startsOrEndsAt,
} from "../journey/delays";
import type { TourEvent } from "../schemas/event";
import { daysBetween } from "../time/dates";
import { endZone } from "../time/eventTimes";

/** A flight can land this many dates after it leaves, and be replaced by one as much earlier. */
const MOST_DAYS_APART = 2;

/** Whether a journey takes me where a flight did not: another flight, or a train or bus in its place. */
function standsIn({ event, start }: Timed, flight: TourEvent): boolean {
  if (isCancelled(event) || daysBetween(event.date, flight.date) > MOST_DAYS_APART) return false;
  if (reachesFarEnd(event, flight) || isSamePlace(event.destinationName, flight.destinationName)) return true;
  if (isFlight(event)) return start >= lastKnownStart(flight);
  const isTransfer = [flight.locationName, flight.destinationName].some((port) =>
    startsOrEndsAt(event, port),
  );
  const isWithinZone = endZone(flight) === flight.timezone;
  return isWithinZone && event.type === "journey_ground" && event.date >= flight.date && !isTransfer;
}

/** Within one zone, a room that was booked after the news is taken to be for the wait. */
function liesBeyond(stay: TourEvent, flight: TourEvent): boolean {
  const days = daysBetween(flight.date, stay.date);
  if (stay.timezone !== endZone(flight) || days > MOST_DAYS_APART) return false;
  return stay.timezone === flight.timezone ? days >= 0 && !isPlannedAround(stay, flight) : days >= -1;
}

/** The stays at the far end of a flight that is cancelled or leaves after this night, if nothing else takes me there. */
export function whichAreOutOfReach(itinerary: Itinerary, night: string): (stay: TourEvent) => boolean {
  const { myJourneys, myUntimedJourneys, myCancelledEvents } = itinerary;
  const isMade = (journey: Timed) => journey.event.date <= night && expectedDay(journey) <= night;
  const missed = [
    ...myJourneys
      .filter((journey) => journey.event.flightStatus && (isCancelled(journey.event) || !isMade(journey)))
      .map(({ event }) => event),
    ...myUntimedJourneys.filter(isCancelled),
    ...myCancelledEvents,
  ]
    .filter((event) => isFlight(event) && event.date <= night)
    .filter((flight) => {
      const untimed = myUntimedJourneys.map((event) => ({ event, start: lastKnownStart(event), end: null }));
      return ![...myJourneys, ...untimed].some((journey) => standsIn(journey, flight) && isMade(journey));
    });
  return (stay) => missed.some((flight) => liesBeyond(stay, flight));
}
