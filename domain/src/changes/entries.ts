import { AUTOMATIC_FLAGS, chosenFlags } from "../edits/eventRules";
import { isSame, pick } from "../edits/merge";
import {
  EDITED_FIELDS,
  type EditedField,
  EVENT_FIELDS,
  type EventField,
  fieldsWhere,
} from "../events/fields";
import type { EventFields } from "../inputs/event";
import type { ChangeEntry } from "../schemas/change";
import type { TourDocument } from "../schemas/document";
import type { TourEvent } from "../schemas/event";
import type { FlightStatus } from "../schemas/flight";

/** An entry before it is stored, which gives it its id. */
export type EntryDraft = Omit<ChangeEntry, "id">;

/** One write to a tour. `author` is null for the operator's flight data. */
export type Save = {
  editId: string;
  changedAt: string;
  reason?: string | null;
  tellPromoters?: boolean | null;
  author: { userId: string; name: string | null } | null;
};

type About = Pick<TourEvent, "id" | "tourId" | "title" | "date" | "type">;
type Values = Pick<ChangeEntry, "field" | "oldValue" | "newValue">;

/** A pin's entry is about two fields. */
const PIN_FIELDS = {
  pin: fieldsWhere("entry", "pin"),
  destinationPin: fieldsWhere("entry", "destinationPin"),
};

export function fieldsBehind(entry: EditedField): EventField[] {
  return entry === "pin" || entry === "destinationPin" ? PIN_FIELDS[entry] : [entry];
}

export function textOf(event: EventFields, entry: EditedField): string | null {
  const values = fieldsBehind(entry).map((field) => event[field]);
  if (values.includes(null)) return null;
  return values.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value)).join();
}

/** The opposite of `textOf`. */
export function valuesOf(text: string | null, entry: EditedField): Partial<EventFields> {
  const fields = fieldsBehind(entry);
  const values = fields.map((field, index) => {
    if (text === null) return [field, null];
    if (fields.length > 1) return [field, Number(text.split(",")[index])];
    const { empty } = EVENT_FIELDS[field];
    return [field, Array.isArray(empty) || empty === false ? JSON.parse(text) : text];
  });
  return Object.fromEntries(values);
}

/** The fields that a person changed between two versions of an event: one entry each. */
export function changedFields(before: EventFields, after: EventFields): EditedField[] {
  const valueIn = (event: EventFields, field: EventField) =>
    field === "unconfirmedFields" ? chosenFlags(event[field], [before, after]) : event[field];
  // A null `endTimezone` meant the departure's zone, so writing that zone out is no change.
  const keepsEndZone = before.endTimezone === null && after.endTimezone === before.timezone;
  const differs = (field: EventField) =>
    !(field === "endTimezone" && keepsEndZone) && !isSame(valueIn(before, field), valueIn(after, field));
  const writesEntry = (field: EventField) => {
    if (before[field] === after[field]) return false;
    // Without a start to tell of the new day, the date has to.
    const toldBy = field === "date" && after.startLocal === null ? null : EVENT_FIELDS[field].toldBy;
    return differs(field) && !(toldBy && differs(toldBy));
  };
  return EDITED_FIELDS.filter((entry) => fieldsBehind(entry).some(writesEntry));
}

function alsoReplaced(before: EventFields, after: EventFields, entry: EditedField) {
  const told: EventField[] =
    entry === "pin" || entry === "destinationPin" ? [] : fieldsWhere("toldBy", entry);
  // An emptied field is always flagged, which hides whether it was before.
  if (AUTOMATIC_FLAGS.some((flag) => flag === entry && after[flag] === null)) told.push("unconfirmedFields");
  return told.length > 0 ? pick(before, told) : null;
}

function signed({ editId, changedAt, author, reason = null }: Save) {
  const by = { changedBy: author?.userId ?? null, changedByName: author?.name ?? null };
  return { editId, changedAt, reason, restoredFrom: null, alsoReplaced: null, ...by };
}

export function entryAbout(event: About, values: Values, save: Save): EntryDraft {
  const about = { eventId: event.id, eventTitle: event.title, eventDate: event.date, eventType: event.type };
  return { tourId: event.tourId, documentId: null, ...about, ...values, ...signed(save) };
}

export function eventEntries(before: TourEvent | null, after: TourEvent, save: Save): EntryDraft[] {
  if (!before) return [entryAbout(after, { field: "event", oldValue: null, newValue: after.title }, save)];
  // Giving a party's name to the people on an event, or taking it away, is no news to anyone.
  const hasSamePeople = isSame(before.connectedUserIds, after.connectedUserIds);
  const news = changedFields(before, after).filter((field) => field !== "partyIds" || !hasSamePeople);
  return news.map((field) => ({
    ...entryAbout(after, { field, oldValue: textOf(before, field), newValue: textOf(after, field) }, save),
    alsoReplaced: alsoReplaced(before, after, field),
  }));
}

/** It keeps what tells whom the removal concerns, and how soon. */
export function removalEntry(event: TourEvent, save: Save): EntryDraft {
  return {
    ...entryAbout(event, { field: "event", oldValue: event.title, newValue: null }, save),
    alsoReplaced: pick(event, ["startLocal", "timezone", "connectedUserIds"]),
  };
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
