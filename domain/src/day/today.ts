import type { Itinerary } from "./itinerary";
import type { Timed } from "./order";
import { type Route, routeAt } from "./route";
import { isListedNightBefore } from "../edits/eventRules";
import { isCancelled, isWaiting } from "../flights/status";
import { expectedDay, isMissed, mayBeJourney } from "../journey/delays";
import { dateOf, MINUTE, shiftDate, timeOf } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { offsetMinutes, toLocal } from "../time/zones";

/** Someone who is late still needs the pickup, so an event counts as coming this long after its time. */
export const LATE_GRACE = 30 * MINUTE;

/** People stay up for a call before this time, and get up for one after it. */
export const MORNING_BEGINS = "03:00";

const dateIn = (instant: number, zone: string) => dateOf(toLocal(instant, zone));

/** Where the itinerary says I am. The phone's own zone is often still that of the last city. */
export function myZone(itinerary: Itinerary, now: number): string {
  const { myTimed, tour } = routeAt(itinerary, now);
  let latest = { at: -Infinity, zone: myTimed[0]?.event.timezone ?? tour.defaultTimezone };
  const reach = (at: number, zone: string) => {
    if (at <= now && at >= latest.at) latest = { at, zone };
  };
  for (const timed of myTimed) {
    if (isMissed(timed)) continue;
    const { event, start, end } = timed;
    reach(start, event.timezone);
    if (end !== null && mayBeJourney(event) && !isCancelled(event)) reach(end, endZone(event));
  }
  return latest.zone;
}

/** The journey that I am on, if it has an end. */
function travelAt({ myJourneys }: Route, now: number): Timed | undefined {
  return myJourneys
    .filter(({ event, start, end }) => start <= now && now < (end ?? start) && !isCancelled(event))
    .filter((journey) => !isMissed(journey))
    .at(-1);
}

/** Where I am and, on a journey to where the clocks differ, where I arrive. */
export function myClockZones(itinerary: Itinerary, now: number): string[] {
  const zone = myZone(itinerary, now);
  const journey = travelAt(routeAt(itinerary, now), now)?.event;
  const ahead = journey && !isWaiting(journey) ? endZone(journey) : zone;
  return offsetMinutes(now, ahead) === offsetMinutes(now, zone) ? [zone] : [zone, ahead];
}

function lastDateOfTravel(route: Route, now: number): string | null {
  const journey = travelAt(route, now);
  if (!journey?.end) return null;
  const [departure, arrival] = [expectedDay(journey), dateIn(journey.end, endZone(journey.event))];
  return arrival > departure ? arrival : departure;
}

/** A call or pickup that people get up for begins a new day, though it is listed under the night before. */
function wakingDayOf(timed: Timed): string {
  const { type, startLocal } = timed.event;
  const isCalled = type === "call_time" || type === "pickup";
  const isInTheMorning =
    startLocal && isListedNightBefore(timed.event) && timeOf(startLocal) >= MORNING_BEGINS;
  return isCalled && isInTheMorning ? dateOf(startLocal) : expectedDay(timed);
}

function begunDateOfNextEvent({ myTimed }: Route, now: number): string | null {
  const next = myTimed.find(({ start, behind }) => start > now && !behind);
  return next && dateIn(now, next.event.timezone) >= wakingDayOf(next) ? wakingDayOf(next) : null;
}

function isStillGoing({ myTimed }: Route, date: string, zone: string, now: number): boolean {
  return myTimed.some(
    (timed) =>
      timed.event.date <= date &&
      now < timed.start + LATE_GRACE &&
      wakingDayOf(timed) === date &&
      offsetMinutes(now, timed.event.timezone) === offsetMinutes(now, zone),
  );
}

/** The date that a touring party would call today: it waits for a landing and for the night's bus call. */
export function todayOf(itinerary: Itinerary, now: number): string {
  const route = routeAt(itinerary, now);
  const zone = myZone(itinerary, now);
  const lastDate = lastDateOfTravel(route, now);
  let date = dateIn(now, zone);
  if (lastDate === null) date = begunDateOfNextEvent(route, now) ?? date;
  else if (date > lastDate) date = lastDate;

  const yesterday = shiftDate(date, -1);
  return isStillGoing(route, yesterday, zone, now) ? yesterday : date;
}
