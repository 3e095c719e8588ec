import type { Itinerary } from "./itinerary";
import { isCancelled } from "../journey/delays";
import { isJourney } from "../schemas/event";
import { dateOf, MINUTE, shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";
import { offsetMinutes, toLocal } from "../time/zones";

/** Someone who is late still needs the pickup, so an event counts as coming this long after its time. */
export const LATE_GRACE = 30 * MINUTE;

const dateIn = (instant: number, zone: string) => dateOf(toLocal(instant, zone));

/** Where the itinerary says I am. The phone's own zone is often still that of the last city. */
export function myZone({ myTimed, tour }: Itinerary, now: number): string {
  let latest = { at: -Infinity, zone: myTimed[0]?.event.timezone ?? tour.defaultTimezone };
  const reach = (at: number, zone: string) => {
    if (at <= now && at >= latest.at) latest = { at, zone };
  };
  for (const { event, start, end } of myTimed) {
    reach(start, event.timezone);
    if (end !== null && isJourney(event.type) && !isCancelled(event)) reach(end, endZone(event));
  }
  return latest.zone;
}

/** The last date of the journey that I am on, if it has an end. */
function lastDateOfTravel({ myJourneys }: Itinerary, now: number): string | null {
  let last: string | null = null;
  for (const { event, start, end } of myJourneys) {
    if (end === null || now < start || now >= end || isCancelled(event)) continue;
    const arrival = dateIn(end, endZone(event));
    last = arrival > event.date ? arrival : event.date;
  }
  return last;
}

function begunDateOfNextEvent({ myTimed }: Itinerary, now: number): string | null {
  const next = myTimed.find(({ start }) => start > now)?.event;
  return next && dateIn(now, next.timezone) >= next.date ? next.date : null;
}

function isStillGoing({ myTimed }: Itinerary, date: string, zone: string, now: number): boolean {
  return myTimed.some(
    ({ event, start }) =>
      event.date === date &&
      now < start + LATE_GRACE &&
      offsetMinutes(now, event.timezone) === offsetMinutes(now, zone),
  );
}

/** The date that a touring party would call today: it waits for a landing and for the night's bus call. */
export function todayOf(itinerary: Itinerary, now: number): string {
  const zone = myZone(itinerary, now);
  const lastDate = lastDateOfTravel(itinerary, now);
  let date = dateIn(now, zone);
  if (lastDate === null) date = begunDateOfNextEvent(itinerary, now) ?? date;
  else if (date > lastDate) date = lastDate;

  const yesterday = shiftDate(date, -1);
  return isStillGoing(itinerary, yesterday, zone, now) ? yesterday : date;
}
