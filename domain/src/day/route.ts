import { isStay, type Itinerary } from "./itinerary";
import { compareEvents, inTimeOrder, type Timed } from "./order";
import { stretchOf } from "./stretch";
import { type Expected, isFlight, mayBeJourney, notRebooked, withDelays } from "../journey/delays";
import { flightsThatComeFirst } from "../journey/farEnd";
import { onceEach } from "../onceEach";
import type { TourEvent } from "../schemas/event";
import { DAY, daysBetween, shiftDate } from "../time/dates";
import { endZone } from "../time/eventTimes";

/** My way through the weeks around a date. Its lists end where those do, so a long tour costs no more than a short one. */
export type Route = Pick<Itinerary, "tour" | "legs" | "userId"> & {
  /** All but the cancelled, in no order. */
  myEvents: TourEvent[];
  /** Those that a planner has cancelled, in order. They are in none of my other lists. */
  myCancelledEvents: TourEvent[];
  /** My events that have a time, hotel stays aside, in order and with delays applied. */
  myTimed: Expected[];
  myJourneys: Expected[];
  /** Those that are reported as cancelled, and that nobody has rebooked. */
  myCancelledFlights: TourEvent[];
  /** By event id, the late or cancelled flight that keeps me from it. */
  behind: Map<string, Timed>;
  myUntimedJourneys: TourEvent[];
  myStays: TourEvent[];
};

const EPOCH = "1970-01-01";
const WEEK_DAYS = 7;

/** A planner who cancels it may not have got to the van that was to meet it, which nobody can reach. */
const cutsOff = (event: TourEvent) => isFlight(event) && endZone(event) !== event.timezone;

function routeThrough(planned: TourEvent[], { tour, legs, userId }: Itinerary): Route {
  const mine = planned.filter(({ cancelled }) => !cancelled);
  const steps = planned.filter((event) => !isStay(event) && (!event.cancelled || cutsOff(event)));
  const grounded = notRebooked(steps).sort(compareEvents);
  const inOrder = inTimeOrder(steps);
  const expected = withDelays(inOrder, grounded, mine, flightsThatComeFirst(inOrder, mine));
  const myTimed = expected.filter(({ event }) => !event.cancelled);
  return {
    tour,
    legs,
    userId,
    myEvents: mine,
    myCancelledEvents: planned.filter(({ cancelled }) => cancelled).sort(compareEvents),
    myTimed,
    myJourneys: myTimed.filter(({ event }) => mayBeJourney(event)),
    myCancelledFlights: grounded.filter(({ cancelled }) => !cancelled),
    behind: new Map(myTimed.flatMap(({ event, behind }) => (behind ? [[event.id, behind]] : []))),
    myUntimedJourneys: mine.filter((event) => mayBeJourney(event) && !event.startLocal).sort(compareEvents),
    myStays: mine.filter(isStay).sort(compareEvents),
  };
}

const knownRoutes = onceEach<Itinerary, Map<number, Route>>(() => new Map());

/** The days of a week share one route. */
function routeOfDay(itinerary: Itinerary, daysSinceEpoch: number): Route {
  const first = WEEK_DAYS * Math.floor(daysSinceEpoch / WEEK_DAYS);
  const known = knownRoutes(itinerary).get(first);
  if (known) return known;
  const stretch = stretchOf(itinerary, shiftDate(EPOCH, first), shiftDate(EPOCH, first + WEEK_DAYS - 1));
  const route = routeThrough(stretch, itinerary);
  knownRoutes(itinerary).set(first, route);
  return route;
}

export const routeOn = (itinerary: Itinerary, date: string): Route =>
  routeOfDay(itinerary, daysBetween(EPOCH, date));

export const routeAt = (itinerary: Itinerary, now: number): Route => routeOfDay(itinerary, now / DAY);

/** The late or cancelled flight that keeps me from an event. */
export function flightBefore(itinerary: Itinerary, event: TourEvent): Timed | undefined {
  return isStay(event) ? undefined : routeOn(itinerary, event.date).behind.get(event.id);
}
