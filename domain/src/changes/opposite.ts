import { fieldsBehind, textOf, valuesOf } from "./entries";
import { byEvent, type FeedItem, isRemoval } from "./feed";
import { type Deletion, type LegOrPartyRevision, legsAndPartiesBack } from "./legsAndParties";
import { eventEditBetween } from "../edits/editBetween";
import { chosenFlags, followThrough, withAutomaticFlags } from "../edits/eventRules";
import { isSame } from "../edits/merge";
import { EDITED_FIELDS } from "../events/fields";
import type { EventFields } from "../inputs/event";
import { LIMITS } from "../limits";
import type { EventRevision } from "../offers/plannedSave";
import { groupedBy } from "../review/grouped";
import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";
import { DAY } from "../time/dates";

/** What takes back a save that is known only by its entries. */
export type Opposite = {
  revisions: (LegOrPartyRevision | EventRevision)[];
  /** Of what it added. A leg comes after its events. */
  deletions: Deletion[];
  /** The entries of the events that it deleted. */
  toRestore: ChangeEntry[];
  /** How many of its events go back, and the titles of those that have changed since and so stay as they are. */
  count: number;
  skipped: string[];
  legsAndParties: { count: number; skipped: number };
};

const editedFieldOf = ({ field }: ChangeEntry) => EDITED_FIELDS.find((name) => name === field);

/** The tour's cursor is by the server's clock, as the removal is. The phone's may be wrong. */
export function isRestorable({ changedAt }: ChangeEntry, cursor: string): boolean {
  return Date.parse(cursor) - Date.parse(changedAt) < LIMITS.restorableDays * DAY;
}

function stillHolds(entry: ChangeEntry, event: TourEvent): boolean {
  const field = editedFieldOf(entry);
  if (!field) return false;
  const [saved = [], present = []] = [entry.newValue, textOf(event, field)].map((text) =>
    Object.values(valuesOf(text, field)),
  );
  return saved.every((value, index) => isSame(value, present[index]));
}

function asBefore(event: TourEvent, entries: ChangeEntry[]): EventFields {
  const set: Partial<EventFields> = { unconfirmedFields: chosenFlags(event.unconfirmedFields, [event]) };
  for (const entry of entries) {
    const field = editedFieldOf(entry);
    const { legs, parties, ...followers } = entry.alsoReplaced ?? {};
    if (field) Object.assign(set, followers, valuesOf(entry.oldValue, field));
  }
  // An entry of release 1.0 has no `alsoReplaced`, so the date and the pin follow as in any edit.
  const fields = followThrough(event, set);
  return { ...fields, unconfirmedFields: withAutomaticFlags(fields.unconfirmedFields, fields) };
}

/** Whether one of these later entries is about a detail that going back to `former` would replace. */
function isOvertaken(event: TourEvent, former: EventFields, later: ChangeEntry[] = []): boolean {
  return later
    .flatMap((entry) => editedFieldOf(entry) ?? [])
    .flatMap(fieldsBehind)
    .some((field) => field in eventEditBetween(event, former).base);
}

/** `entries` must hold every entry that is newer than the save. */
export function oppositeOf(
  save: FeedItem,
  entries: ChangeEntry[],
  {
    byId,
    legs,
    parties,
    cursor,
  }: Pick<TourCopy, "legs" | "parties" | "cursor"> & { byId: ReadonlyMap<string, TourEvent> },
): Opposite {
  const later = entries.filter(({ changedAt }) => changedAt > save.head.changedAt);
  const eventIdsWhere = (counts: (entry: ChangeEntry) => unknown) =>
    new Set(later.filter(counts).map(({ eventId }) => eventId));
  const edited = eventIdsWhere(editedFieldOf);
  // An erasure blanks old values, which an undo would take for empty ones.
  const closed = eventIdsWhere(({ field }) => field === "erased");
  for (const { restoredFrom } of later) closed.add(restoredFrom);
  const byOthers = groupedBy(
    later.filter(({ changedBy }) => changedBy !== save.head.changedBy),
    ({ eventId }) => eventId ?? "",
  );

  const items = byEvent(save);
  const events: EventRevision[] = [];
  const deletions: Deletion[] = [];
  const toRestore: ChangeEntry[] = [];
  for (const { head, entries: ofEvent } of items.filter(({ head }) => !closed.has(head.eventId))) {
    const event = byId.get(head.eventId ?? "");
    if (isRemoval(head) && isRestorable(head, cursor)) toRestore.push(head);
    if (event && head.field === "event" && !edited.has(event.id))
      deletions.push({ kind: "event", id: event.id, delete: true });
    if (!event || !ofEvent.every((entry) => stillHolds(entry, event))) continue;

    const after = asBefore(event, ofEvent);
    if (legs.some(({ id }) => id === after.legId) && !isOvertaken(event, after, byOthers.get(event.id)))
      events.push({ kind: "event", id: event.id, before: event, after });
  }

  const rest = legsAndPartiesBack(save.entries, { legs, parties }, () => {
    const left = new Map<string, EventFields>(byId);
    for (const { id, after } of events) left.set(id, after);
    for (const { id } of deletions) left.delete(id);
    return [...left.values()];
  });
  const undone = new Set([
    ...[...events, ...deletions].map(({ id }) => id),
    ...toRestore.map(({ eventId }) => eventId),
  ]);
  return {
    revisions: [...rest.revisions, ...events],
    deletions: [...deletions, ...rest.deletions],
    toRestore,
    count: undone.size,
    skipped: items.flatMap(({ head }) => (undone.has(head.eventId) ? [] : (head.eventTitle ?? ""))),
    legsAndParties: { count: rest.revisions.length + rest.deletions.length, skipped: rest.skipped },
  };
}
