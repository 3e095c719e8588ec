import { may, type Viewer } from "../access/permissions";
import { maySeeEvent, whichAreMine } from "../access/visibility";
import { compareEvents } from "../day/order";
import { entryNamesOf, fieldsWhere } from "../events/fields";
import { unsettledUntil } from "../flights/status";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { DAY } from "../time/dates";
import { endInstant, startInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

type FieldChange = Pick<ChangeEntry, "field" | "oldValue" | "newValue">;

/** One save of one event. `before` is null for a new event, `after` for a deleted one. */
export type EventChange = { before: TourEvent | null; after: TourEvent | null; entries: FieldChange[] };

export const URGENT_FIELDS: ChangedField[] = [
  ...entryNamesOf(fieldsWhere("urgent", "time", "place", true)),
  "flightStatus",
];

/** What a change means for one person. `gained`: they were put on the event; `lost`: taken off it. */
export type Urgency = "added" | "removed" | "gained" | "lost" | "changed";

/**
 * Whether an entry is about an event's time, place, flight or status.
 * A flight's first number is no news, nor is a first word that it is as planned.
 */
export function isUrgent({ field, oldValue, newValue }: FieldChange): boolean {
  const isOnTime = field === "flightStatus" && JSON.parse(newValue ?? "{}").status === "scheduled";
  const isAsPlanned = oldValue === null && (field === "flightNumber" || isOnTime);
  return URGENT_FIELDS.includes(field) && !isAsPlanned;
}

/**
 * An event without a time may be at any hour of its day, and a delayed or cancelled flight is still to come.
 * So is a stay until its check-out or, without one, through its first night.
 */
export function isWithinADay(event: TourEvent, now: number): boolean {
  const start = startInstant(event);
  const earliest = start ?? toInstant(`${event.date}T00:00`, event.timezone);
  const estimate = event.flightStatus?.status === "delayed" ? event.flightStatus.estDeparture : null;
  const latest = Math.max(
    start ?? earliest + DAY,
    estimate ? Date.parse(estimate) : 0,
    unsettledUntil(event),
    event.type === "hotel_checkin" ? (endInstant(event) ?? earliest + DAY) : 0,
  );
  return earliest <= now + DAY && now <= latest;
}

type Pressing = Pick<TourEvent, "id" | "date" | "startLocal" | "timezone"> & Partial<Pick<TourEvent, "type">>;

/** The soonest first. A stay may have begun days ago, and comes after what can be missed. */
export function compareByUrgency(a: Pressing, b: Pressing): number {
  return Number(a.type === "hotel_checkin") - Number(b.type === "hotel_checkin") || compareEvents(a, b);
}

/** Whether the event lies in the next 24 hours, before or after the change. */
export function isImminent({ before, after }: EventChange, now: number): boolean {
  return [before, after].some((event) => event && isWithinADay(event, now));
}

/** For an imminent change: null if this person need not hear of it at once. */
export function urgencyFor(
  person: Viewer,
  members: Viewer[],
  { before, after, entries }: EventChange,
): Urgency | null {
  const isMine = may(person.role, "seeEverything")
    ? whichAreMine(person.userId, members)
    : (event: TourEvent) => maySeeEvent(person, event);
  const was = before !== null && isMine(before);
  const is = after !== null && isMine(after);
  if (was && is) return entries.some(isUrgent) ? "changed" : null;
  if (is) return before ? "gained" : "added";
  if (was) return after ? "lost" : "removed";
  return null;
}
