import type { Gap } from "./toDo";
import { compareEvents } from "../day/order";
import { inLegOrder } from "../editor/plan";
import { groupedBy } from "../review/grouped";
import type { TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { TourCopy } from "../schemas/tourRead";
import { daysBetween, shiftDate } from "../time/dates";

/** A residency of months lists only its days with events, which its empty ones would bury. */
const MOST_DAYS_IN_FULL = 31;

type Listed = { event: TourEvent; gaps?: Gap[] };

/** The plan is one flat list, so that only the rows in view are drawn, however many events a leg has. */
export type PlanRow = { key: string } & (
  | { kind: "leg"; leg: Leg; number: number; eventCount: number; isOpen: boolean }
  /** Without a leg, it heads what was found on that day in the whole tour. */
  | { kind: "day"; date: string; leg?: Leg; isEmpty: boolean }
  | ({ kind: "event" } & Listed)
  | { kind: "legActions"; leg: Leg; hasEvents: boolean }
);

/** Events under their days, in order. `alsoDates` get a heading even if they have no event. */
export function rowsByDay(items: Listed[], leg?: Leg, alsoDates: string[] = []): PlanRow[] {
  const byDate = groupedBy(items, ({ event }) => event.date);
  const rows: PlanRow[] = [];
  for (const date of [...new Set([...alsoDates, ...byDate.keys()])].sort()) {
    const ofDay = byDate.get(date)?.sort((a, b) => compareEvents(a.event, b.event)) ?? [];
    rows.push({ kind: "day", key: date, date, leg, isEmpty: ofDay.length === 0 });
    for (const { event, gaps } of ofDay) rows.push({ kind: "event", key: event.id, event, gaps });
  }
  return rows;
}

function datesOf({ startDate, endDate }: Leg): string[] {
  const length = daysBetween(startDate, endDate) + 1;
  return length > MOST_DAYS_IN_FULL ? [] : Array.from({ length }, (_, day) => shiftDate(startDate, day));
}

/** The legs in order, with the days of the open one. A planner also gets its empty days, and its actions. */
export function rowsByLeg(
  { legs, events }: Pick<TourCopy, "legs" | "events">,
  openId: string | null | undefined,
  mayPlan: boolean,
): PlanRow[] {
  const byLeg = new Map<string, Listed[]>(legs.map(({ id }) => [id, []]));
  for (const event of events) byLeg.get(event.legId)?.push({ event });
  // The day of a move lies in two legs, and is not empty if the other one has its events.
  const busy = new Set(events.map(({ date }) => date));
  return inLegOrder(legs).flatMap((leg, index): PlanRow[] => {
    const items = byLeg.get(leg.id) ?? [];
    const isOpen = leg.id === openId;
    const head: PlanRow = {
      kind: "leg",
      key: leg.id,
      leg,
      number: index + 1,
      eventCount: items.length,
      isOpen,
    };
    if (!isOpen) return [head];
    if (!mayPlan) return [head, ...rowsByDay(items, leg)];
    const emptyDates = datesOf(leg).filter((date) => !busy.has(date));
    return [
      head,
      ...rowsByDay(items, leg, emptyDates),
      { kind: "legActions", key: "legActions", leg, hasEvents: items.length > 0 },
    ];
  });
}
