import type { TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import { endInstant, startInstant } from "../time/eventTimes";

/** An event that has a time, with its start and end as instants. */
export type Timed = { event: TourEvent; start: number; end: number | null };

/** By code point, since `localeCompare` differs from phone to phone. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** A save replaces one event of thousands, so the others' instants are kept. */
const knownTimes = new WeakMap<TourEvent, Timed>();

function timesOf(event: TourEvent): Timed | null {
  const known = knownTimes.get(event);
  if (known) return known;
  const start = startInstant(event);
  if (start === null) return null;
  const timed = { event, start, end: endInstant(event) };
  knownTimes.set(event, timed);
  return timed;
}

/** Those of the events that have a time, by instant and then by id. */
export function inTimeOrder(events: TourEvent[]): Timed[] {
  return events
    .map(timesOf)
    .filter((timed) => timed !== null)
    .sort((a, b) => a.start - b.start || compareText(a.event.id, b.event.id));
}

type Listed = Pick<TourEvent, "id" | "date" | "startLocal" | "timezone">;

const knownPlaces = new WeakMap<Listed, number>();

export function placeInDay(event: Listed): number {
  const place = knownPlaces.get(event) ?? startInstant(event) ?? Number.MAX_SAFE_INTEGER;
  knownPlaces.set(event, place);
  return place;
}

/** The order of any list of events: by day, then by instant with the untimed last, then by id. */
export function compareEvents(a: Listed, b: Listed): number {
  return compareText(a.date, b.date) || placeInDay(a) - placeInDay(b) || compareText(a.id, b.id);
}

type Dated = Pick<Leg, "startDate" | "endDate" | "sortIndex">;

export function compareLegs(a: Dated, b: Dated): number {
  return (
    compareText(a.startDate, b.startDate) || compareText(a.endDate, b.endDate) || a.sortIndex - b.sortIndex
  );
}
