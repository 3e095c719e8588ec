import type { Day, DayRow } from "./day";
import { isStay, type Itinerary } from "./itinerary";
import { type Route, routeOn } from "./route";
import { expectedEndLocal, expectedTimes, hasLanded, hasLeft, isCancelled } from "../flights/status";
import { isJourney } from "../schemas/event";
import { dateOf } from "../time/dates";
import { endInstant, endZone, startInstant } from "../time/eventTimes";
import { offsetMinutes } from "../time/zones";

export type RowState = "past" | "next" | "coming";

export type TimelineItem =
  | { kind: "row"; row: DayRow; state: RowState }
  | { kind: "now" }
  | { kind: "afterMidnight"; date: string }
  /** `minutes` is negative where the clocks go back. */
  | { kind: "clockChange"; minutes: number; row: DayRow };

/** A show or a journey is not over before its end, and a delayed one is over that much later. */
function rowEndsAt({ myJourneys }: Route, { event, at }: DayRow): number {
  const start = startInstant(event);
  if (isStay(event) || start === null) return at;
  if (hasLanded(event)) return -Infinity;
  const expected =
    myJourneys.find((journey) => journey.event === event) ??
    expectedTimes({ event, start, end: endInstant(event) });
  return expected.end ?? expected.start;
}

/** By how much I set my watch on arriving, if this row is where the day shows that arrival. */
function clockChangeAfter({ isMine }: Itinerary, date: string, { event }: DayRow): number {
  const start = startInstant(event);
  const end = endInstant(event);
  if (start === null || end === null || !expectedEndLocal(event)?.startsWith(date)) return 0;
  if (!isJourney(event.type) || !isMine(event) || isCancelled(event)) return 0;
  return offsetMinutes(end, endZone(event)) - offsetMinutes(start, event.timezone);
}

/** A day's rows with the marks between them. Only today has a "now" line and a next row. */
export function timelineOf(itinerary: Itinerary, day: Day, today: string, now: number): TimelineItem[] {
  const isToday = day.date === today;
  const coming = isToday ? day.rows.filter((row) => row.at > now) : [];
  const next = coming.find(({ event }) => itinerary.isMine(event) && !isCancelled(event) && !hasLeft(event));
  const firstAfterMidnight = day.rows.find((row) => dateOf(row.local) > day.date);

  const items: TimelineItem[] = [];
  for (const row of day.rows) {
    if (row === coming[0]) items.push({ kind: "now" });
    if (row === firstAfterMidnight) items.push({ kind: "afterMidnight", date: dateOf(row.local) });
    const state = rowEndsAt(routeOn(itinerary, day.date), row) <= now ? "past" : "coming";
    items.push({ kind: "row", row, state: row === next ? "next" : state });
    const minutes = clockChangeAfter(itinerary, day.date, row);
    if (minutes !== 0) items.push({ kind: "clockChange", minutes, row });
  }
  if (isToday && coming.length === 0 && items.length > 0) items.push({ kind: "now" });
  return items;
}
