import {
  arrivalOf,
  isFlight,
  isSameStop,
  meets,
  nightOf,
  REBOOKED_WITHIN,
  startsOrEndsAt,
  type WayThere,
} from "./delays";
import type { Timed } from "../day/order";
import { expectedTimes, hasLeft, isCancelled } from "../flights/status";
import type { TourEvent } from "../schemas/event";
import { dateOf } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { offsetMinutes, toLocal } from "../time/zones";

/** In minutes. A zone that is wrong by this much would have been noticed, so it is taken as meant. */
const FAR_CLOCKS = 180;

/** The zone that my last journey brought me to, and my events since. */
type Visit = { zone?: string; since: Timed[] };

const isShow = ({ type }: TourEvent) => type === "show";

/** Whether an event's leg goes on after the landing, and it lies on an earlier day or at that leg's venue. */
function isInTownAhead(event: TourEvent, flight: Timed, mine: TourEvent[]): boolean {
  const inTown = mine.filter(({ legId, timezone }) => legId === event.legId && timezone === event.timezone);
  const landing = toLocal(arrivalOf(flight), event.timezone);
  return (
    inTown.some((other) => (other.endLocal ?? other.startLocal ?? other.date) >= landing) &&
    (dateOf(event.startLocal ?? event.date) < nightOf(flight.start, flight.event.timezone) ||
      inTown.some((other) => isShow(other) && (other === event || startsOrEndsAt(event, other.locationName))))
  );
}

/**
 * What was left at a flight's far end when the flight moved. Between near zones the zone alone is no proof, since
 * the ride to the airport, or a whole visit, may have been given the next leg's.
 */
function leftAtFarEnd(timed: Timed, { zone, since }: Visit, mine: TourEvent[]): Timed[] {
  const { event: flight, start } = timed;
  const [here, there] = [flight.timezone, endZone(flight)];
  const isFar = Math.abs(offsetMinutes(start, here) - offsetMinutes(start, there)) >= FAR_CLOCKS;
  const recent = since.filter((other) => start - other.start <= REBOOKED_WITHIN);
  const rides = recent.flatMap(({ event }) => (startsOrEndsAt(event, flight.locationName) ? event : []));
  const lastShowHere = since.filter(({ event }) => isShow(event) && event.timezone === here).at(-1);
  let isStranded = isFar && zone === here;
  return recent.filter((other) => {
    const { event } = other;
    isStranded ||=
      event.timezone === here ? isFar || isCancelled(event) : zone !== there && meets(event, flight);
    if (event.timezone !== there || isFlight(event)) return false;
    if (isFar) return isStranded;
    if (rides.some((ride) => ride === event || isSameStop(ride.locationName, event.locationName)))
      return false;
    return (
      isStranded || (other.start > (lastShowHere?.start ?? Infinity) && isInTownAhead(event, timed, mine))
    );
  });
}

/** Whether a journey may end where a flight leaves from. A flight with no arrival could go anywhere. */
function mayLeadTo(event: TourEvent, flight: TourEvent): boolean {
  const endsInItsZone = endZone(event) === flight.timezone;
  if (!isFlight(event)) return endsInItsZone && event.timezone !== flight.timezone;
  return endsInItsZone || meets(flight, event) || !(event.endLocal ?? event.endTimezone);
}

/** The flight that was to bring me to a connecting one, but lands only after that has left. */
function lateFlightTo(connection: Timed, planned: Timed[], { zone, since }: Visit): WayThere | undefined {
  const { event, start } = expectedTimes(connection);
  if (!isFlight(event) || isCancelled(event) || hasLeft(event)) return undefined;
  const late = planned
    .filter((other) => start < arrivalOf(other) && other.start - start <= REBOOKED_WITHIN)
    .find(({ event: one }) => one !== event && isFlight(one) && !isCancelled(one) && meets(event, one));
  if (!late || late.start <= connection.start) return late && expectedTimes(late);

  // The flight out on a round trip also leaves from where a later one lands.
  const here = late.event.timezone;
  const isRoundTrip = planned
    .slice(planned.indexOf(connection), planned.indexOf(late))
    .some((other) => isShow(other.event) || mayLeadTo(other.event, late.event));
  const wasHere = zone === here || since.some((other) => other.event.timezone === here);
  if (!wasHere || isRoundTrip) return undefined;

  const couldBeBack = late.start - start >= arrivalOf(late) - late.start;
  const wasCutOff = since.some((other) => isCancelled(other.event) && meets(event, other.event));
  return { ...expectedTimes(late), isGuess: couldBeBack && !wasCutOff };
}

/** For each of one person's events that lies where a flight has yet to bring them, that flight. `mine` has their stays too. */
export function flightsThatComeFirst(planned: Timed[], mine: TourEvent[]): Map<TourEvent, WayThere> {
  const flights = new Map<TourEvent, WayThere>();
  const guessed = new Map<TourEvent, WayThere>();
  /** By zone, the flight that I have to land with before I can be there. */
  let ways = new Map<string, WayThere>();
  let visit: Visit = { since: [] };
  for (const timed of planned) {
    const { event, start } = timed;
    const late = lateFlightTo(timed, planned, visit);
    const way = ways.get(event.timezone);
    if (late) {
      flights.set(event, late);
      if (late.isGuess) guessed.set(late.event, late);
      if (endZone(event) !== late.event.timezone) ways.set(endZone(event), late);
    } else if (endZone(event) !== event.timezone && !isCancelled(event)) {
      const own = expectedTimes(timed);
      for (const left of isFlight(event) ? leftAtFarEnd(timed, visit, mine) : [])
        flights.set(left.event, guessed.get(event) ?? own);
      ways = new Map(isFlight(event) ? [[endZone(event), own]] : []);
      visit = { zone: endZone(event), since: [] };
    } else if (way && start < arrivalOf(way)) flights.set(event, way);
    else visit.since.push(timed);
  }
  return flights;
}
