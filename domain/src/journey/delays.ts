import { compareEvents, type Timed } from "../day/order";
import { expectedTimes, hasLeft, isCancelled, lastKnownStart } from "../flights/status";
import { airportCodeIn } from "../places/airportCode";
import { isJourney, type TourEvent } from "../schemas/event";
import { dateOf, DAY, HOUR, shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { toLocal } from "../time/zones";

/** What starts this soon after a journey was to arrive is taken to depend on it. */
export const MEETS_WITHIN = 6 * HOUR;
export const REBOOKED_WITHIN = 2 * DAY;
const SMALL_HOURS = 6 * HOUR;

/** `behind` is the flight that keeps me from being there at the planned time: late, moved or cancelled. */
export type Expected = Timed & { behind?: Timed };

/** A flight that has to land first. It `isGuess` if journeys that nobody entered could get me there without it. */
export type WayThere = Timed & { isGuess?: boolean };

export const isFlight = (event: TourEvent) => event.type === "journey_flight";

/** A type that only a later version knows could be a ferry, so the card does not pass it over. */
export const mayBeJourney = ({ type }: TourEvent) => isJourney(type) || type === "other";

/** The date of an instant, but in the small hours the one before. */
export const nightOf = (instant: number, zone: string) => dateOf(toLocal(instant - SMALL_HOURS, zone));

/** The day that an event is listed under, unless a delay has moved it past that day's night. */
export function expectedDay({ event, start }: Timed): string {
  const day = nightOf(start, event.timezone);
  return day > event.date ? day : event.date;
}

export function isSameStop(a: string | null, b: string | null): boolean {
  return a !== null && (airportCodeIn(a) ?? a) === (airportCodeIn(b) ?? b);
}

export const startsOrEndsAt = (event: TourEvent, place: string | null) =>
  isSameStop(place, event.locationName) || isSameStop(place, event.destinationName);

export const meets = (event: TourEvent, flight: TourEvent) =>
  isSameStop(event.locationName, flight.destinationName);

/** Whether a planner saved the event when the flight's delay or cancellation was already known. */
export const isPlannedAround = (event: TourEvent, flight: TourEvent) =>
  event.updatedAt > (flight.cancelled ? flight.updatedAt : (flight.flightStatus?.fetchedAt ?? ""));

/**
 * Whether an event lies where a flight leaves from, as the ride back to the hotel and the new call and ride to the
 * airport do. Within one zone only the places tell, among `mine`, and what a planner entered in reply to the news.
 */
function isOnThisSide(event: TourEvent, flight: TourEvent, mine: TourEvent[]): boolean {
  if (endZone(flight) !== flight.timezone) return event.timezone === flight.timezone;
  if (isFlight(event)) return isSameStop(event.locationName, flight.locationName);
  if (startsOrEndsAt(event, flight.locationName)) return true;
  const there = mine.filter((other) => !isFlight(other) && startsOrEndsAt(other, event.locationName));
  const since = shiftDate(flight.date, -1);
  const lately = there.filter(
    (other) => dateOf(other.endLocal ?? other.date) >= since && other.date <= event.date,
  );
  if (lately.some((other) => startsOrEndsAt(other, flight.destinationName))) return false;
  const isEarlier = (other: TourEvent) => compareEvents(other, flight) < 0;
  const hotel = mine
    .filter((other) => other.type === "hotel_checkin" && other.date < flight.date)
    .sort(compareEvents)
    .at(-1);
  return (
    there.some((other) => other === hotel) ||
    lately.some(
      (other) =>
        startsOrEndsAt(other, flight.locationName) || (other.type !== "hotel_checkin" && isEarlier(other)),
    ) ||
    (event.type === "call_time" &&
      isPlannedAround(event, flight) &&
      !lately.some(({ type }) => type === "show"))
  );
}

/** One person's cancelled flights, but for those whose route a planner has since booked again. */
export function notRebooked(mine: TourEvent[]): TourEvent[] {
  const replaces = (other: TourEvent, cancelled: TourEvent) =>
    isFlight(other) &&
    !isCancelled(other) &&
    other.updatedAt > (cancelled.flightStatus?.fetchedAt ?? "") &&
    isSameStop(other.locationName, cancelled.locationName) &&
    isSameStop(other.destinationName, cancelled.destinationName) &&
    Math.abs(lastKnownStart(other) - lastKnownStart(cancelled)) <= REBOOKED_WITHIN;
  return mine.filter((event) => isCancelled(event) && !mine.some((other) => replaces(other, event)));
}

export const arrivalOf = ({ start, end }: Timed) => end ?? start;

/** The same aircraft flies on, however late it has landed. */
const isNextHop = (event: TourEvent, flight: TourEvent) =>
  event.flightNumber !== null && event.flightNumber === flight.flightNumber;

/** Whether its time comes while my flight has yet to bring me there. */
export function isMissed({ event, start, behind }: Expected): boolean {
  if (!behind) return false;
  // A van waits for the landing. A connecting flight does not, so what lies in a third zone stays out of reach.
  const hasFlown = isFlight(event) && !isNextHop(event, behind.event);
  const liesFurtherOn = ![behind.event.timezone, endZone(behind.event)].includes(event.timezone);
  return hasFlown || liesFurtherOn || isCancelled(behind.event) || start < arrivalOf(behind);
}

/** A train can take the place of a cancelled flight. */
export function reachesFarEnd(event: TourEvent, flight: TourEvent): boolean {
  return isJourney(event.type) && endZone(event) !== event.timezone && endZone(event) === endZone(flight);
}

/**
 * One person's events, given in their planned order, at the times that they count from: a delayed flight
 * from its estimate, and a journey at any flight's far end from no sooner than the landing.
 * `mine` has their stays too, and `comesFirst` the flight that an event has been left ahead of.
 */
export function withDelays(
  planned: Timed[],
  cancelledFlights: TourEvent[],
  mine: TourEvent[],
  comesFirst: Map<TourEvent, WayThere>,
): Expected[] {
  let late: Timed | undefined;
  let cancelled: Timed | undefined;
  /** When the cancelled flight, or the last one that connects with it, was to land. */
  let dueAt = 0;
  /** My last journey to another zone. */
  let crossing: Timed | undefined;

  function isGrounded({ event, start }: Timed): boolean {
    const isInItsZone =
      crossing && reachesFarEnd(crossing.event, event) && start - crossing.start <= REBOOKED_WITHIN;
    return cancelledFlights.includes(event) && (!isInItsZone || endZone(event) === event.timezone);
  }

  function expectOf(timed: Timed): Expected {
    const { event, start, end } = timed;
    if (isCancelled(event) || hasLeft(event)) return timed;
    const isDelayed = late && start < arrivalOf(late) && !isOnThisSide(event, late.event, mine);
    const behind: WayThere | undefined = isDelayed ? late : comesFirst.get(event);
    if (behind) {
      // A mistyped arrival must not take the countdown from the rides of the day after.
      const waits = isDelayed || start < behind.start || (!isFlight(event) && meets(event, behind.event));
      const wait = waits && !behind.isGuess && mayBeJourney(event) ? arrivalOf(behind) - start : 0;
      return { event, start: start + wait, end: end === null ? null : end + wait, behind };
    }
    if (!cancelled || isOnThisSide(event, cancelled.event, mine)) return timed;
    // Within one zone, a train that nobody entered may still get me to a connecting flight.
    const connects = meets(event, cancelled.event) && event.timezone !== cancelled.event.timezone;
    if (isFlight(event) && !connects) return timed;
    return start <= dueAt + MEETS_WITHIN ? { ...timed, behind: cancelled } : timed;
  }

  return planned
    .map((timed) => {
      const own = expectedTimes(timed);
      const expected = expectOf(own);
      if (own.start > timed.start) late = expected;
      const { event } = timed;
      if (isFlight(event)) dueAt = arrivalOf(timed);
      if (isFlight(event) && !expected.behind) cancelled = isGrounded(timed) ? timed : undefined;
      else if (cancelled && reachesFarEnd(event, cancelled.event)) cancelled = undefined;
      if (endZone(event) !== event.timezone && !isCancelled(event)) crossing = timed;
      return expected;
    })
    .sort((a, b) => a.start - b.start || Number(!!a.behind) - Number(!!b.behind));
}
