import { isCancelled } from "./delays";
import type { Itinerary } from "../day/itinerary";
import { compareText, type Timed } from "../day/order";
import { LATE_GRACE, todayOf } from "../day/today";
import type { TourEvent } from "../schemas/event";
import type { Tour } from "../schemas/tour";
import { HOUR } from "../time/dates";
import { startInstant } from "../time/eventTimes";

/** A flight may be late without our knowing, so its ticket stays at hand past its end. */
const UNDER_WAY_PAST_END = HOUR;
const UNDER_WAY_WITHOUT_END = 3 * HOUR;
/** A journey this near keeps the card from an earlier-dated one that has no time. */
const IMMINENT = 12 * HOUR;
const CALL_TIME_WINDOW = 6 * HOUR;

/** `start` is the instant that it counts from, delays included, or null if it has no time yet. */
export type Journey = { event: TourEvent; start: number | null };

export type JourneyCard = {
  next: Journey | null;
  /** The lobby call that comes first. */
  callTime: Timed | null;
  /** Journeys without a time that may turn out to come before `next`. */
  untimed: TourEvent[];
  after: Journey | null;
  /** The latest first. */
  underWay: Timed[];
};

function compareJourneys(a: Journey, b: Journey): number {
  return a.start !== null && b.start !== null ? a.start - b.start : compareText(a.event.date, b.event.date);
}

function leavesCardAt({ start }: Timed, following: Timed | undefined): number {
  return start + Math.min(LATE_GRACE, following ? (following.start - start) / 2 : Infinity);
}

function isUnderWay({ event, start, end }: Timed, now: number): boolean {
  return (
    now < (end === null ? start + UNDER_WAY_WITHOUT_END : end + UNDER_WAY_PAST_END) && !isCancelled(event)
  );
}

function callTimeBefore({ myTimed }: Itinerary, journey: Journey, now: number): Timed | null {
  const planned = startInstant(journey.event);
  if (planned === null || journey.start === null) return null;
  const from = Math.max(now, planned - CALL_TIME_WINDOW);
  const call = myTimed.find(({ event, start }) => event.type === "call_time" && start >= from);
  return call && call.start <= journey.start ? call : null;
}

function earlierOf(timed: Timed | undefined, untimed: TourEvent | undefined): Journey | null {
  if (untimed && (!timed || untimed.date < timed.event.date)) return { event: untimed, start: null };
  return timed ?? null;
}

export function journeyCardOf(itinerary: Itinerary, now: number): JourneyCard {
  const { myJourneys, myUntimedJourneys } = itinerary;
  const today = todayOf(itinerary, now);
  const gone = myJourneys.filter((journey, index) => now >= leavesCardAt(journey, myJourneys[index + 1]));
  const timed = myJourneys[gone.length];
  const untimed = myUntimedJourneys.filter((event) => event.date >= today);
  const underWay = gone.filter((journey) => isUnderWay(journey, now)).reverse();

  const next = timed && timed.start - now <= IMMINENT ? timed : earlierOf(timed, untimed[0]);
  if (!next) return { next, callTime: null, untimed: [], after: null, underWay };
  return {
    next,
    callTime: callTimeBefore(itinerary, next, now),
    untimed: untimed.filter((event) => event !== next.event && event.date <= next.event.date),
    after: earlierOf(
      next === timed ? myJourneys[gone.length + 1] : timed,
      untimed.find((event) => event.date > next.event.date),
    ),
    underWay,
  };
}

export type JourneyElsewhere = Journey & { tour: Tour };

/** The earliest journey in my other active tours, if it comes before the one on the card. */
export function earlierElsewhere(
  next: Journey | null,
  others: Itinerary[],
  now: number,
): JourneyElsewhere | null {
  const [earliest] = others
    .filter(({ tour }) => tour.status === "active")
    .flatMap((itinerary) => {
      const journey = journeyCardOf(itinerary, now).next;
      return journey ? [{ ...journey, tour: itinerary.tour }] : [];
    })
    .sort(compareJourneys);
  return earliest && (!next || compareJourneys(earliest, next) < 0) ? earliest : null;
}
