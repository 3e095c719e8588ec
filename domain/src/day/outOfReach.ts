import { inTimeOrder, type Timed } from "./order";
import type { Route } from "./route";
import { isCancelled, lastKnownStart } from "../flights/status";
import {
  expectedDay,
  isFlight,
  isMissed,
  isPlannedAround,
  isSameStop,
  meets,
  nightOf,
  reachesFarEnd,
  startsOrEndsAt,
} from "../journey/delays";
import { searchKey } from "../places/searchKey";
import type { TourEvent } from "../schemas/event";
import { daysBetween } from "../time/dates";
import { endZone } from "../time/eventTimes";

/** A flight can land this many dates after it leaves, and be replaced by one as much earlier. */
const MOST_DAYS_APART = 2;

/** Whether a journey takes me where a flight did not: another flight, or a train or bus in its place. */
function standsIn({ event, start }: Timed, flight: TourEvent): boolean {
  if (isCancelled(event) || daysBetween(event.date, flight.date) > MOST_DAYS_APART) return false;
  if (meets(flight, event)) return false;
  if (reachesFarEnd(event, flight) || isSameStop(event.destinationName, flight.destinationName)) return true;
  if (isFlight(event)) return start >= lastKnownStart(flight);
  const isTransfer = [flight.locationName, flight.destinationName].some((port) =>
    startsOrEndsAt(event, port),
  );
  const isWithinZone = endZone(flight) === flight.timezone;
  return isWithinZone && event.type === "journey_ground" && event.date >= flight.date && !isTransfer;
}

/** The news of a missed connection is that of the flight before it: its report, or else its rebooking. */
function isBookedAfterNews({ behind }: Route, stay: TourEvent, flight: TourEvent): boolean {
  const cause = behind.get(flight.id)?.event;
  return cause && !cause.flightStatus
    ? stay.updatedAt >= cause.updatedAt
    : isPlannedAround(stay, cause ?? flight);
}

/** Within one zone, a room that was booked after the news is taken to be for the wait. */
function liesBeyond(route: Route, stay: TourEvent, flight: TourEvent): boolean {
  const days = daysBetween(flight.date, stay.date);
  if (stay.timezone !== endZone(flight) || days > MOST_DAYS_APART) return false;
  return stay.timezone === flight.timezone
    ? days >= 0 && !isBookedAfterNews(route, stay, flight)
    : days >= -1;
}

/** A check-in at 00:30 is for the night that began the day before. */
export const firstNightOf = (stay: TourEvent) => nightOf(lastKnownStart(stay), stay.timezone);

/** Whether a hotel is in its leg's town, and my first show there follows the flight. Nobody flies out before the show. */
function isInTownOfNextShow({ legs, myTimed }: Route, stay: TourEvent, flight: TourEvent): boolean {
  const town = searchKey(legs.find(({ id }) => id === stay.legId)?.city ?? "");
  const isInTown = ({ locationName, address }: TourEvent) =>
    [locationName, address].some((text) => text && town && searchKey(text).includes(town));
  const show = myTimed.find(({ event }) => event.type === "show" && event.legId === stay.legId);
  return !!show && show.start > lastKnownStart(flight) && isInTown(stay) && !isInTown(flight);
}

/**
 * Whether a flight first brings me to a room that has waited since an earlier day, as after a rebooking.
 * Within one zone, only the ride that meets it tells, or the show that follows it.
 */
export function isLateWayIn(route: Route, stay: TourEvent, flight: TourEvent): boolean {
  const { myJourneys, myStays } = route;
  if (flight.date <= stay.date || endZone(flight) !== stay.timezone) return false;
  if (daysBetween(stay.date, flight.date) > MOST_DAYS_APART) return false;
  const between = myStays.filter(({ date }) => stay.date < date && date <= flight.date);
  if (between.some((other) => stay.date < firstNightOf(other))) return false;
  const since = myJourneys
    .map(({ event }) => event)
    .filter((event) => (event.endLocal ?? event.date) >= stay.date && !isCancelled(event));
  if (since.find(isFlight) !== flight) return false;
  const before = since.slice(0, since.indexOf(flight));
  if (flight.timezone !== stay.timezone) return before.every(({ timezone }) => timezone !== stay.timezone);
  if (before.some((event) => startsOrEndsAt(event, stay.locationName))) return false;
  const ride = since[before.length + 1];
  if (isSameStop(stay.locationName, ride?.destinationName ?? null)) return true;
  return before.every(({ type }) => type !== "journey_ground") && isInTownOfNextShow(route, stay, flight);
}

const isLostConnection = (journey: Timed) => isFlight(journey.event) && isMissed(journey);

/** One that leaves and lands in the small hours, or lands back across the date line, still gets me to that night's bed. */
function isOfNight(journey: Timed, night: string): boolean {
  const { event, start, end } = journey;
  if (event.date <= night) return expectedDay(journey) <= night;
  if (daysBetween(night, event.date) > 1) return false;
  return nightOf(start, event.timezone) <= night && nightOf(end ?? start, endZone(event)) <= night;
}

/**
 * The stays at the far end of a flight that is cancelled or leaves after this night, if nothing else takes me there.
 * A flight among `flown` has left, though across the date line it is the day before again.
 */
export function whichAreOutOfReach(
  route: Route,
  night: string,
  flown: Timed[],
): (stay: TourEvent) => boolean {
  const { myJourneys, myUntimedJourneys, myCancelledEvents } = route;
  const isMade = (journey: Timed) =>
    !isLostConnection(journey) && (isOfNight(journey, night) || flown.includes(journey));
  const wasForThisNight = (flight: TourEvent) =>
    flight.date <= night || inTimeOrder([flight]).some((planned) => isOfNight(planned, night));
  const missed = [
    ...myJourneys
      .filter(({ event, behind }) => event.flightStatus || behind)
      .filter((journey) => isCancelled(journey.event) || !isMade(journey))
      .map(({ event }) => event),
    ...myUntimedJourneys.filter(isCancelled),
    ...myCancelledEvents,
  ]
    .filter((event) => isFlight(event) && wasForThisNight(event))
    .filter((flight) => {
      const untimed = myUntimedJourneys.map((event) => ({ event, start: lastKnownStart(event), end: null }));
      return ![...myJourneys, ...untimed].some((journey) => standsIn(journey, flight) && isMade(journey));
    });
  const next = myJourneys.find(({ event }) => event.date > night && isFlight(event) && !isCancelled(event));
  const isTooLate = next !== undefined && !isMade(next);
  return (stay) =>
    missed.some((flight) => liesBeyond(route, stay, flight)) ||
    (isTooLate && isLateWayIn(route, stay, next.event));
}
