import { chosenFlags } from "../edits/eventRules";
import { isSame } from "../edits/merge";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { FlightStatus } from "../schemas/flight";

/** An entry before it is stored, which gives it its id. */
export type EntryDraft = Omit<ChangeEntry, "id">;

/** One write to a tour. `author` is null for the operator's flight data. */
export type Save = {
  editId: string;
  changedAt: string;
  author: { userId: string; name: string | null } | null;
};

type About = Pick<TourEvent, "id" | "tourId" | "title" | "date" | "type">;
type Values = Pick<ChangeEntry, "field" | "oldValue" | "newValue">;

/** What an edit of an event can change, in the order in which people want to read it. */
export const EDITED_FIELDS = [
  "startLocal",
  "date",
  "timezone",
  "endLocal",
  "endTimezone",
  "locationName",
  "address",
  "pin",
  "destinationName",
  "destinationAddress",
  "destinationPin",
  "flightNumber",
  "carrier",
  "connectedUserIds",
  "unconfirmedFields",
  "title",
  "type",
  "legId",
  "notes",
] as const satisfies ChangedField[];

type EditedField = (typeof EDITED_FIELDS)[number];
type Compared = Omit<TourEvent, "id" | "tourId" | "flightStatus" | "updatedBy" | "updatedAt">;

function textOf(event: Compared, field: EditedField): string | null {
  if (field === "pin") return event.lat === null ? null : `${event.lat},${event.lng}`;
  if (field === "destinationPin") {
    return event.destinationLat === null ? null : `${event.destinationLat},${event.destinationLng}`;
  }
  const value = event[field];
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** A field that merely follows another writes no entry when that one does. */
const FOLLOWS: Partial<Record<EditedField, EditedField>> = {
  date: "startLocal",
  pin: "address",
  destinationPin: "destinationAddress",
};

/** The fields that a person changed between two versions of an event: one entry each. */
export function changedFields(before: Compared, after: Compared): EditedField[] {
  const chosen = (event: Compared) => chosenFlags(event.unconfirmedFields, [before, after]);
  const differs = (field: EditedField): boolean => {
    if (field === "unconfirmedFields") return !isSame(chosen(before), chosen(after));
    if (field === "connectedUserIds") return !isSame(before[field], after[field]);
    return textOf(before, field) !== textOf(after, field);
  };
  return EDITED_FIELDS.filter((field) => {
    // Without a start to tell of the new day, the date has to.
    const leader = field === "date" && after.startLocal === null ? undefined : FOLLOWS[field];
    return differs(field) && !(leader && differs(leader));
  });
}

function signed({ editId, changedAt, author }: Save) {
  return { editId, changedAt, changedBy: author?.userId ?? null, changedByName: author?.name ?? null };
}

function entryAbout(event: About, values: Values, save: Save): EntryDraft {
  const about = { eventId: event.id, eventTitle: event.title, eventDate: event.date, eventType: event.type };
  return { tourId: event.tourId, documentId: null, ...about, ...values, ...signed(save) };
}

export function eventEntries(before: TourEvent | null, after: TourEvent, save: Save): EntryDraft[] {
  if (!before) return [entryAbout(after, { field: "event", oldValue: null, newValue: after.title }, save)];
  return changedFields(before, after).map((field) =>
    entryAbout(after, { field, oldValue: textOf(before, field), newValue: textOf(after, field) }, save),
  );
}

export function removalEntry(event: About, save: Save): EntryDraft {
  return entryAbout(event, { field: "event", oldValue: event.title, newValue: null }, save);
}

/** For a document that was added (`oldName` null), replaced, or deleted (`newName` null). */
export function documentEntry(
  document: Pick<TourDocument, "id" | "tourId" | "date">,
  event: Pick<About, "id" | "title" | "type"> | null,
  { oldName, newName }: { oldName: string | null; newName: string | null },
  save: Save,
): EntryDraft {
  return {
    tourId: document.tourId,
    documentId: document.id,
    eventId: event?.id ?? null,
    eventTitle: event?.title ?? null,
    eventType: event?.type ?? null,
    eventDate: document.date,
    field: "document",
    oldValue: oldName,
    newValue: newName,
    ...signed(save),
  };
}

export type FlightNews = Pick<FlightStatus, "status" | "estDeparture">;

/** None when a report only repeats what was known. */
export function flightEntries(
  event: About,
  before: FlightNews | null,
  after: FlightNews,
  save: Save,
): EntryDraft[] {
  const text = ({ status, estDeparture }: FlightNews) => JSON.stringify({ status, estDeparture });
  const values = { field: "flightStatus" as const, oldValue: before && text(before), newValue: text(after) };
  const known = text(before ?? { status: "unknown", estDeparture: null });
  return known === values.newValue ? [] : [entryAbout(event, values, save)];
}
