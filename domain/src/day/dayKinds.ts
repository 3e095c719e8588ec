import { lengthOf } from "../editor/retime";
import type { EventFields } from "../inputs/event";
import { isJourney } from "../schemas/event";
import { dateOf, HOUR } from "../time/dates";

/** A day can be both, or neither. */
export type DayKind = "show" | "travel";

/** A shorter ride stays in town, or goes to its airport. */
const LEAST_TRAVEL = 1.5 * HOUR;

/** The dates that have something on them, each with its kinds. What is cancelled makes no show day or travel day. */
export function dayKindsOf(events: EventFields[]): Map<string, DayKind[]> {
  const datesOf = ({ type, date, endLocal }: EventFields) =>
    endLocal && (isJourney(type) || type === "hotel_checkin") ? [date, dateOf(endLocal)] : [date];
  const goingAhead = events.filter(({ cancelled }) => !cancelled);
  const show = new Set(goingAhead.filter(({ type }) => type === "show").flatMap(datesOf));

  function leavesTown(event: EventFields): boolean {
    if (event.type !== "journey_ground") return event.type === "journey_flight";
    const length = lengthOf(event);
    return length === null ? !show.has(event.date) : length >= LEAST_TRAVEL;
  }
  const dates = { show, travel: new Set(goingAhead.filter(leavesTown).flatMap(datesOf)) };
  const kindsOf = (date: string) => (["show", "travel"] as const).filter((kind) => dates[kind].has(date));
  return new Map([...new Set(events.flatMap(datesOf))].map((date) => [date, kindsOf(date)]));
}
