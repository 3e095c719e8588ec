import type { PlannedSave, Proposal } from "./plannedSave";
import { compareEvents } from "../day/order";
import { legsAround } from "../editor/plan";
import { timeProblem } from "../edits/eventRules";
import type { End } from "../handoff/place";
import { moveToAnotherDay } from "../moves/move";
import { cityOfEnd } from "../places/endCity";
import { daysBetween } from "../time/dates";
import { endZone } from "../time/eventTimes";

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

/** What starts or ends in a leg's city, in the leg's new zone at the same times on the clock. An airport keeps its own. */
export function eventsInLegZone({ copy, leg }: PlannedSave): Proposal[] {
  if (!leg?.before || leg.before.timezone === leg.after.timezone) return [];
  const nearbyIds = Object.values(legsAround(leg.id, copy.legs)).map((nearby) => nearby?.id);
  const events = copy.events.filter(
    ({ legId, type }) => nearbyIds.includes(legId) && type !== "journey_flight",
  );
  return events.sort(compareEvents).flatMap((event) => {
    const follow = (end: End, zone: string) => {
      const ids = cityOfEnd(event, end, copy).legs.map(({ id }) => id);
      // In doubt, a journey starts in the earlier city and ends in the later.
      const inOrder = nearbyIds.filter((id) => ids.includes(id));
      const isThere = inOrder.at(end === "start" ? 0 : -1) === leg.id;
      return { zone: isThere ? leg.after.timezone : zone, isSure: ids.length < 2 };
    };
    const [start, end] = [follow("start", event.timezone), follow("destination", endZone(event))];
    const set = { timezone: start.zone, endTimezone: end.zone === start.zone ? null : end.zone };
    const isAsBefore = start.zone === event.timezone && end.zone === endZone(event);
    if (isAsBefore || timeProblem({ ...event, ...set })) return [];
    return { id: event.id, event, set, isTickedAtFirst: start.isSure && end.isSure };
  });
}
