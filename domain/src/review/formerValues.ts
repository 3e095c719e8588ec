import { groupedBy } from "./grouped";
import { textOf } from "../changes/entries";
import { dayBefore } from "../changes/movedAway";
import { byPresentEvent } from "../changes/net";
import { pick } from "../edits/merge";
import { ID_LISTS, TIME_FIELDS, unitOf } from "../edits/units";
import { type EventField, fieldsWhere } from "../events/fields";
import type { EventFields } from "../inputs/event";
import type { ChangeEntry } from "../schemas/change";
import type { DraftEvent, FormerValue } from "../schemas/import";

// A file is often older than the tour. What its events once were tells a stale cell from a new value.

type Entry = Pick<
  ChangeEntry,
  "eventId" | "eventDate" | "restoredFrom" | "field" | "oldValue" | "newValue" | "alsoReplaced"
>;

const RECORDED_FIELDS = fieldsWhere("entry", "own").filter((field) => field !== "unconfirmedFields");
type RecordedField = (typeof RECORDED_FIELDS)[number];

const isAmong = (fields: readonly string[] | undefined, field: string) => fields?.includes(field) ?? false;

/** Two lists of the same people are one value, in whatever order. */
const inOneOrder = (field: string, text: string) =>
  isAmong(ID_LISTS, field) ? JSON.stringify(JSON.parse(text).sort()) : text;

/** What a row says, as text, of the fields that it can change. */
export function valuesIn(row: DraftEvent): { field: RecordedField; value: string }[] {
  return RECORDED_FIELDS.flatMap((field) => {
    const isSaid =
      field === "title" ||
      isAmong(TIME_FIELDS, field) ||
      isAmong(row.row?.stated, field === "connectedUserIds" ? "partyIds" : field);
    const text = isSaid && textOf(row, field);
    return text ? { field, value: inOneOrder(field, text) } : [];
  });
}

/** The values that events have had, also before they were deleted and restored. A removal leaves its title and day. */
export function formerValuesIn(newestFirst: Entry[]): FormerValue[] {
  return [...byPresentEvent(newestFirst)].flatMap(([eventId, entries]) =>
    entries.flatMap((entry): FormerValue[] => {
      const field = entry.field === "event" ? "title" : entry.field;
      if (!isAmong(RECORDED_FIELDS, field)) return [];
      const [day, value] = [dayBefore(entry), entry.oldValue && inOneOrder(field, entry.oldValue)];
      if (!day && !value) return [];
      return [
        { eventId, field: "date", value: day ?? entry.eventDate },
        ...(value ? [{ eventId, field, value }] : []),
      ];
    }),
  );
}

export type Past = ReturnType<typeof indexPast>;

export function indexPast(values: FormerValue[], present: { id: string }[]) {
  const presentIds = new Set(present.map(({ id }) => id));
  const byEvent = groupedBy(values, ({ eventId }) => eventId);
  const byDay = groupedBy(
    values.filter(({ field }) => field === "date"),
    ({ value }) => value,
  );
  function once(eventId: string, field: EventField, text: string | null): boolean {
    const value = text && inOneOrder(field, text);
    return byEvent.get(eventId)?.some((former) => former.field === field && former.value === value) ?? false;
  }
  const idsOnceOn = (date: string) => [...new Set(byDay.get(date)?.map(({ eventId }) => eventId))];
  const wasDeleted = ({ date, title, eventId }: DraftEvent) =>
    eventId !== null && idsOnceOn(date).some((id) => !presentIds.has(id) && once(id, "title", title));
  return { once, idsOnceOn, wasDeleted };
}

/** Those of the changed fields that the row would put back to what they once were. */
export function revertsOf(row: DraftEvent, eventId: string, changed: EventField[], past: Past): EventField[] {
  if (changed.length === 0) return [];
  return valuesIn(row)
    .filter(({ field, value }) => changed.includes(field) && past.once(eventId, field, value))
    .map(({ field }) => field)
    .filter((field) => !isAmong(row.corrected, field) && !isAmong(row.accepted, field));
}

/** A stale value makes these stale too: the old hotel's address, or the old flight's times. */
const STALE_WITH: Partial<Record<EventField, readonly EventField[]>> = {
  date: [...TIME_FIELDS, "legId"],
  startLocal: unitOf("startLocal"),
  timezone: ["legId"],
  flightNumber: [...TIME_FIELDS, "carrier", "cancelled"],
  locationName: [...unitOf("address"), "legId"],
  address: unitOf("address"),
  destinationName: [...unitOf("destinationAddress"), "legId"],
  destinationAddress: unitOf("destinationAddress"),
  connectedUserIds: ["partyIds"],
};

/** The row as if it said nothing of these fields, unless they were corrected by hand. */
export function withoutSay(row: DraftEvent, event: EventFields, declined: EventField[]): DraftEvent {
  if (declined.length === 0) return row;
  const fields = declined
    .flatMap((field) => [field, ...(STALE_WITH[field] ?? [])])
    .filter((field) => !isAmong(row.corrected, field));
  return {
    ...row,
    ...pick(event, fields),
    row: row.row && { ...row.row, stated: row.row.stated.filter((field) => !fields.includes(field)) },
  };
}
