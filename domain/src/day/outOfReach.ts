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
import { daysBetween, shiftDate } from "../time/dates";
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

/**
 * Whether a flight first brings me to a room that has waited since an earlier day, as after a rebooking.
 * Within one zone, only the ride that meets it tells.
 */
export function isLateWayIn({ myJourneys, myStays }: Itinerary, stay: TourEvent, flight: TourEvent): boolean {
  if (flight.date <= stay.date || endZone(flight) !== stay.timezone) return false;
  if (daysBetween(stay.date, flight.date) > MOST_DAYS_APART) return false;
  if (myStays.some(({ date }) => stay.date < date && date <= flight.date)) return false;
  const since = myJourneys
    .map(({ event }) => event)
    .filter((event) => (event.endLocal ?? event.date) >= stay.date && !isCancelled(event));
  if (since.find(isFlight) !== flight) return false;
  const before = since.slice(0, since.indexOf(flight));
  if (flight.timezone !== stay.timezone) return before.every(({ timezone }) => timezone !== stay.timezone);
  const ride = since[before.length + 1];
  return (
    isSamePlace(stay.locationName, ride?.destinationName ?? null) &&
    !before.some((event) => startsOrEndsAt(event, stay.locationName))
  );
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
  const next = myJourneys.find(({ event }) => event.date > night && isFlight(event))?.event;
  // One that lands in the small hours, or back across the date line, still gets me to this night's bed.
  const landsTooLate = next !== undefined && (next.endLocal ?? "") >= `${shiftDate(night, 1)}T06:00`;
  return (stay) =>
    missed.some((flight) => liesBeyond(stay, flight)) || (landsTooLate && isLateWayIn(itinerary, stay, next));
}
