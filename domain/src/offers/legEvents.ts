import type { PlannedSave, Proposal } from "./plannedSave";
import { compareEvents } from "../day/order";
import { moveToAnotherDay } from "../moves/move";
import { daysBetween } from "../time/dates";

/** A leg's events, moved by as many days as its first day. None is ticked for a leg that only grows or shrinks. */
export function eventsWithLeg({ copy, leg }: PlannedSave): { days: number; proposals: Proposal[] } | null {
  if (!leg?.before) return null;
  const days = daysBetween(leg.before.startDate, leg.after.startDate);
  const events = copy.events.filter(({ legId }) => legId === leg.id).sort(compareEvents);
  if (days === 0 || events.length === 0) return null;
  const isTickedAtFirst = Math.sign(daysBetween(leg.before.endDate, leg.after.endDate)) === Math.sign(days);
  return {
    days,
    proposals: events.map((event) => ({
      id: event.id,
      event,
      ...moveToAnotherDay(event, days),
      isTickedAtFirst,
    })),
  };
}
