import { cancelledWithinADay } from "./cancellations";
import { type Expected, isMissed, isSameStop, mayBeJourney } from "./delays";
import { canBeFollowed, isCall, type Step } from "./steps";
import type { Itinerary } from "../day/itinerary";
import { compareText, type Timed } from "../day/order";
import { routeAt } from "../day/route";
import { LATE_GRACE, todayOf } from "../day/today";
import { hasLanded, hasLeft, isCancelled, isWaiting, unsettledUntil } from "../flights/status";
import type { TourEvent } from "../schemas/event";
import type { Tour } from "../schemas/tour";
import { HOUR, MINUTE } from "../time/dates";

/** A flight may be late without our knowing, so its ticket stays at hand past its end. */
const UNDER_WAY_PAST_END = HOUR;
const UNDER_WAY_WITHOUT_END = 3 * HOUR;
const RIDE_WITHOUT_END = HOUR;
/** Something this near keeps the card from an earlier-dated journey that has no time. */
const IMMINENT = 12 * HOUR;
/** A call time this near to a journey is the call for that journey. */
const CALL_TIME_WINDOW = 6 * HOUR;
/** Nobody may report that a waiting flight has left, so it gives up the lead this long before what follows it. */
const GIVES_WAY = 30 * MINUTE;

/** The card's parts, from top to bottom. */
export type JourneyCard = {
  /** Flights that are reported as cancelled. Each is a banner. */
  cancelled: TourEvent[];
  /** What a planner has cancelled. They share one banner, which names the first. */
  cancelledEvents: TourEvent[];
  /** The latest first. */
  underWay: Expected[];
  /** The ride under way whose destination I may still have to get to by myself. */
  toFollow: TourEvent | null;
  /** Delayed flights without an estimate that have given up the lead. */
  waiting: Expected[];
  /** The call times that come first. */
  before: Expected[];
  /** What leads the card. */
  next: Step | null;
  /** Journeys without a time that may turn out to come before `next`. */
  untimed: TourEvent[];
  after: Step[];
};

function compareSteps(a: Step, b: Step): number {
  return a.start !== null && b.start !== null ? a.start - b.start : compareText(a.event.date, b.event.date);
}

function leavesCardAt({ start }: Timed, following: Timed | undefined): number {
  return start + Math.min(LATE_GRACE, following ? (following.start - start) / 2 : Infinity);
}

function givesWayAt({ event, start }: Timed, following: Timed | undefined): number {
  return Math.max(start, Math.min(unsettledUntil(event), (following?.start ?? Infinity) - GIVES_WAY));
}

function isUnderWay(journey: Expected, now: number): boolean {
  const { event, start, end } = journey;
  const until = end === null ? start + UNDER_WAY_WITHOUT_END : end + UNDER_WAY_PAST_END;
  return now < until && !isWaiting(event) && !hasLanded(event) && !isMissed(journey);
}

/** Those still to come, and one that I may be late for. */
function comingJourneys(mine: Expected[], now: number): Expected[] {
  const journeys = mine.filter(({ event }) => mayBeJourney(event) && !hasLeft(event));
  return journeys.filter((journey, index) =>
    isWaiting(journey.event)
      ? now < givesWayAt(journey, mine[mine.indexOf(journey) + 1])
      : now < leavesCardAt(journey, journeys[index + 1]),
  );
}

/** A call that I may be late for, my next one, and the one for my next journey. One that my flight keeps me from hides no other. */
function comingCalls(mine: Expected[], journeys: Expected[], now: number): Expected[] {
  const steps = mine.filter((step) => isCall(step) || mayBeJourney(step.event));
  const until = journeys.find(({ start }) => start > now)?.start ?? Infinity;
  const calls = steps.filter(
    (step, index) => isCall(step) && step.start <= until && now < leavesCardAt(step, steps[index + 1]),
  );
  const ahead = calls.filter(({ start }) => start > now);
  const inReach = ahead.filter(({ behind }) => !behind);
  const named = [ahead[0], inReach[0], inReach.find(({ start }) => until - start <= CALL_TIME_WINDOW)];
  return calls.filter((call) => call.start <= now || named.includes(call));
}

function timedLead(calls: Expected[], journey: Expected | undefined): Expected | undefined {
  const call = calls.find(({ behind }) => !behind);
  if (!journey) return call ?? calls[0];
  return call && journey.start - call.start > CALL_TIME_WINDOW ? call : journey;
}

function earlierOf(timed: Expected | undefined, untimed: TourEvent | undefined): Step | null {
  if (untimed && (!timed || untimed.date < timed.event.date)) return { event: untimed, start: null };
  return timed ?? null;
}

/** None if the lead starts where the ride goes, since its own address actions lead there. */
function rideToFollow([ride]: Expected[], next: Step | null, now: number): TourEvent | null {
  if (!ride || !canBeFollowed(ride.event) || now >= (ride.end ?? ride.start + RIDE_WITHOUT_END)) return null;
  return next?.event.address && isSameStop(next.event.locationName, ride.event.destinationName)
    ? null
    : ride.event;
}

export function journeyCardOf(itinerary: Itinerary, now: number): JourneyCard {
  const today = todayOf(itinerary, now);
  const route = routeAt(itinerary, now);
  const mine = route.myTimed.filter(({ event }) => !isCancelled(event));
  const untimed = route.myUntimedJourneys.filter(
    (event) => event.date >= today && !isCancelled(event) && !hasLeft(event),
  );
  const journeys = comingJourneys(mine, now);
  const calls = comingCalls(mine, journeys, now);
  const coming = new Set(journeys);
  const gone = mine.filter((step) => mayBeJourney(step.event) && !coming.has(step));
  const underWay = gone.filter((journey) => isUnderWay(journey, now)).reverse();

  const timed = timedLead(calls, journeys[0]);
  const next = timed && timed.start - now <= IMMINENT ? timed : earlierOf(timed, untimed[0]);
  const date = next?.event.date ?? today;
  const otherCalls = calls.filter((call) => call !== next);
  const before = otherCalls.filter(({ start }) => start <= (next?.start ?? -Infinity));
  const following = earlierOf(
    journeys.find((journey) => journey !== next),
    untimed.find((event) => event.date > date),
  );
  return {
    cancelled: route.myCancelledFlights.filter((event) => now < unsettledUntil(event)),
    cancelledEvents: cancelledWithinADay(route, now),
    underWay,
    toFollow: rideToFollow(underWay, next, now),
    waiting: gone.filter(({ event }) => now < unsettledUntil(event)),
    before,
    next,
    untimed: untimed.filter((event) => event !== next?.event && event.date <= date),
    after: [...otherCalls.slice(before.length), ...(following ? [following] : [])].sort(compareSteps),
  };
}

export type StepElsewhere = Step & { tour: Tour };

/** The earliest lead of my other active tours, if it comes before that of this card. */
export function earlierElsewhere(next: Step | null, others: Itinerary[], now: number): StepElsewhere | null {
  const [earliest] = others
    .filter(({ tour }) => tour.status === "active")
    .flatMap((itinerary) => {
      const step = journeyCardOf(itinerary, now).next;
      return step ? [{ ...step, tour: itinerary.tour }] : [];
    })
    .sort(compareSteps);
  return earliest && (!next || compareSteps(earliest, next) < 0) ? earliest : null;
}
