import type { Itinerary } from "./itinerary";
import type { Timed } from "./order";
import { firstNightOf, isLateWayIn, whichAreOutOfReach } from "./outOfReach";
import { type Route, routeOn } from "./route";
import { hasLeft, isCancelled, lastKnownStart } from "../flights/status";
import { expectedDay, isFlight, isMissed } from "../journey/delays";
import { isJourney, type TourEvent } from "../schemas/event";
import { dateOf, HOUR, shiftDate } from "../time/dates";
import { endInstant, endZone, startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

/** A ride that comes right before a flight, and at most this long before it, goes to the airport. */
export const RIDE_TO_AIRPORT = 8 * HOUR;

/** `isAfterFlight`: it is tonight's, but I have yet to fly there. */
export type Hotel = { stay: TourEvent; isCheckOutDay: boolean; isAfterFlight: boolean };

type Legs = Pick<Route, "legs">;

const legOf = ({ legs }: Legs, stay: TourEvent) => legs.find(({ id }) => id === stay.legId);

/** A stay without a check-out lasts as long as its leg. */
export function isBookedFor(tour: Legs, stay: TourEvent, night: string): boolean {
  if (night < stay.date) return false;
  if (stay.endLocal !== null) return night < dateOf(stay.endLocal);
  return night === stay.date || night <= (legOf(tour, stay)?.endDate ?? "");
}

/** In order, and without the cancelled ones or the connections that I miss. */
function myFlights({ myJourneys, myUntimedJourneys }: Route): Timed[] {
  return [
    ...myJourneys.filter((journey) => !isMissed(journey)),
    ...myUntimedJourneys.map((event) => ({ event, start: lastKnownStart(event), end: null })),
  ]
    .filter(({ event }) => isFlight(event) && !isCancelled(event))
    .sort((a, b) => a.start - b.start);
}

/** Not every flight after a check-in leads away: the room is often mine from 15:00, though I fly in that evening. */
function leadsAway(route: Route, stay: TourEvent, { event, start }: Timed): boolean {
  const checkIn = toInstant(stay.startLocal ?? `${stay.date}T00:00`, stay.timezone);
  if (start <= checkIn) return false;
  const leavesItsZone = event.timezone === stay.timezone;
  if (leavesItsZone !== (endZone(event) === stay.timezone)) return leavesItsZone;
  if (event.date > stay.date) return !isLateWayIn(route, stay, event);
  const leg = legOf(route, stay);
  const isLastDayInTown = leg !== undefined && leg.startDate < stay.date && leg.endDate <= stay.date;
  return leavesItsZone && isLastDayInTown && (startInstant(event) ?? start) > checkIn;
}

/** Whether these flights leave me elsewhere. Only a room with a later check-out is kept for my return. */
function isFlownFrom(route: Route, stay: TourEvent, flown: Timed[]): boolean {
  const last = flown.at(-1);
  const away = flown.find((flight) => leadsAway(route, stay, flight));
  if (!last || !away) return false;
  const isKept = stay.endLocal !== null && last.event.date < dateOf(stay.endLocal);
  return !(isKept && last !== away && endZone(last.event) === stay.timezone);
}

/** A stay that names me is an exception to the one that everyone has in that town. */
function overrides({ userId }: Route, stay: TourEvent, other: TourEvent): boolean {
  const isAlongside = stay.date === other.date || (stay.legId === other.legId && stay.endLocal !== null);
  return isAlongside && stay.connectedUserIds.includes(userId) && !other.connectedUserIds.includes(userId);
}

/** Whether a room was only for the wait, on the night that I should have reached a stay. */
function wasOnTheWay(route: Route, room: TourEvent, stay: TourEvent, flown: Timed[]): boolean {
  const away = firstNightOf(room) <= stay.date && flown.find((flight) => leadsAway(route, room, flight));
  return !!away && endZone(away.event) === stay.timezone;
}

function bedOf(route: Route, date: string, flown: Timed[]): TourEvent | undefined {
  const isOutOfReach = whichAreOutOfReach(route, date, flown);
  const latestFirst = route.myStays.filter((stay) => stay.date <= date && !isOutOfReach(stay)).reverse();
  const booked = latestFirst.filter((stay, index) => {
    if (!isBookedFor(route, stay, date)) return false;
    if (stay.endLocal !== null) return true;
    return latestFirst
      .slice(0, index)
      .every((later) => overrides(route, stay, later) || wasOnTheWay(route, later, stay, flown));
  });
  const inReach = booked.filter((stay) => !isFlownFrom(route, stay, flown));
  return inReach.find((stay) => !inReach.some((other) => overrides(route, other, stay)));
}

function setsOffByAir({ myTimed }: Route, flight: Timed, date: string): number {
  const ride = myTimed[myTimed.indexOf(flight) - 1];
  if (!ride || expectedDay(flight) > date || !isJourney(ride.event.type) || isFlight(ride.event))
    return flight.start;
  return ride.start >= (startInstant(flight.event) ?? flight.start) - RIDE_TO_AIRPORT
    ? ride.start
    : flight.start;
}

/** With my first drive or my first event in another town, and by the next check-in at the latest. */
function setsOffByLand({ myTimed }: Route, stay: TourEvent, date: string, next?: TourEvent): number {
  const first = myTimed.find(({ event }) => {
    // Where there is a check-out to come, last night's late bus went to the hotel.
    const day =
      stay.endLocal === null ? dateOf(event.endLocal ?? event.startLocal ?? event.date) : event.date;
    return day >= date && (event.type === "journey_ground" || event.legId !== stay.legId);
  });
  const latest =
    (next && startInstant(next)) ?? endInstant(stay) ?? toInstant(`${date}T12:00`, stay.timezone);
  return Math.min(first?.start ?? Infinity, latest);
}

/** When I leave a hotel in which I do not spend the night of this date. */
function setsOffAt(route: Route, stay: TourEvent, date: string, next?: TourEvent): number {
  const flights = route.myJourneys.filter(
    (journey) => isFlight(journey.event) && journey.event.date <= date && leadsAway(route, stay, journey),
  );
  const coming = flights.filter((flight) => expectedDay(flight) >= date);
  const flight = coming.find(({ event }) => !isCancelled(event));
  if (flight) return setsOffByAir(route, flight, date);
  return coming.length > 0 ? Infinity : setsOffByLand(route, stay, date, next);
}

/**
 * Where I sleep on a date or, on a check-out day with no other bed, the hotel that I am leaving.
 * Given `now`, the date is today, and the hotel that I am still in comes first.
 */
export function hotelOf(itinerary: Itinerary, date: string, now?: number): Hotel | null {
  const route = routeOn(itinerary, date);
  const flights = myFlights(route);
  const isGone = ({ event, start }: Timed) => now !== undefined && (start <= now || hasLeft(event));
  const flownBy = (night: string) =>
    flights.filter((flight) => isGone(flight) || expectedDay(flight) <= night);
  const yesterday = shiftDate(date, -1);
  const flownSoFar = flownBy(yesterday);

  const tonight = bedOf(route, date, flownBy(date));
  const dayRooms = route.myStays.filter((stay) => stay.date === date && stay.endLocal?.startsWith(date));
  const others = [
    bedOf(route, yesterday, flownSoFar),
    ...dayRooms.filter((stay) => !isFlownFrom(route, stay, flownSoFar)),
    bedOf(route, date, flownSoFar),
  ].flatMap((stay) => (stay && stay !== tonight ? [stay] : []));
  const isStillIn = (stay: TourEvent) =>
    now !== undefined && now < Math.min(endInstant(stay) ?? Infinity, setsOffAt(route, stay, date, tonight));

  const stay = others.find(isStillIn) ?? tonight ?? others.find(({ endLocal }) => endLocal?.startsWith(date));
  if (!stay) return null;
  const toFly = now !== undefined && stay === tonight && flownBy(date).find((flight) => !isGone(flight));
  return { stay, isCheckOutDay: stay !== tonight, isAfterFlight: !!toFly && !leadsAway(route, stay, toFly) };
}
