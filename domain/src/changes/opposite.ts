import { textOf, valuesOf } from "./entries";
import { byEvent, type FeedItem, isRemoval } from "./feed";
import { chosenFlags, followThrough, withAutomaticFlags } from "../edits/eventRules";
import { isSame } from "../edits/merge";
import { EDITED_FIELDS } from "../events/fields";
import { LIMITS } from "../limits";
import type { EventRevision, LegRevision } from "../offers/plannedSave";
import type { ChangeEntry } from "../schemas/change";
import type { EventFields, TourEvent } from "../schemas/event";
import type { Leg } from "../schemas/leg";
import type { Party } from "../schemas/party";
import type { TourCopy } from "../schemas/tourRead";
import { DAY, daysBetween } from "../time/dates";

type PartyRevision = { kind: "party"; id: string; before: Party; after: Party };

/** What takes back a save that is known only by its entries. */
export type Opposite = {
  revisions: (LegRevision | PartyRevision | EventRevision)[];
  /** The ids of the events that it added. */
  toDelete: string[];
  /** The entries of the events that it deleted. */
  toRestore: ChangeEntry[];
  /** How many of its events go back, and how many have changed since and so stay as they are. */
  count: number;
  skipped: number;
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
    const { startDate, endDate, userIdsByParty, ...followers } = entry.alsoReplaced ?? {};
    if (field) Object.assign(set, followers, valuesOf(entry.oldValue, field));
  }
  // An entry of release 1.0 has no `alsoReplaced`, so the date and the pin follow as in any edit.
  const fields = followThrough(event, set);
  return { ...fields, unconfirmedFields: withAutomaticFlags(fields.unconfirmedFields, fields) };
}

/** If the leg moved with this event, and has not moved since. */
function legMovedBack(leg: Leg | undefined, entries: ChangeEntry[], days: number): LegRevision | undefined {
  const { startDate, endDate } =
    entries.find(({ alsoReplaced }) => alsoReplaced?.startDate)?.alsoReplaced ?? {};
  if (!leg || !startDate || !endDate || daysBetween(leg.startDate, startDate) !== days) return undefined;
  return { kind: "leg", id: leg.id, before: leg, after: { ...leg, startDate, endDate } };
}

function partiesPutBack(parties: Party[], { alsoReplaced }: ChangeEntry): PartyRevision[] {
  return parties.flatMap((party) => {
    const userIds = alsoReplaced?.userIdsByParty?.[party.id];
    return userIds ? { kind: "party", id: party.id, before: party, after: { ...party, userIds } } : [];
  });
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
  const closed = eventIdsWhere(
    (entry) => entry.field === "erased" || (editedFieldOf(entry) && entry.changedBy !== save.head.changedBy),
  );
  for (const { restoredFrom } of later) closed.add(restoredFrom);

  const items = byEvent(save);
  const events: EventRevision[] = [];
  const movedLegs = new Map<string, LegRevision>();
  const regrouped: PartyRevision[] = [];
  const toDelete: string[] = [];
  const toRestore: ChangeEntry[] = [];
  for (const { head, entries: ofEvent } of items.filter(({ head }) => !closed.has(head.eventId))) {
    const event = byId.get(head.eventId ?? "");
    if (isRemoval(head) && isRestorable(head, cursor)) toRestore.push(head);
    if (event && head.field === "event" && !edited.has(event.id)) toDelete.push(event.id);
    if (!event || !ofEvent.every((entry) => stillHolds(entry, event))) continue;

    const after = asBefore(event, ofEvent);
    events.push({ kind: "event", id: event.id, before: event, after });
    const leg = legMovedBack(
      legs.find(({ id }) => id === event.legId),
      ofEvent,
      daysBetween(event.date, after.date),
    );
    if (leg) movedLegs.set(leg.id, leg);
    regrouped.push(...partiesPutBack(parties, head));
  }
  const count = events.length + toDelete.length + toRestore.length;
  return {
    revisions: [...movedLegs.values(), ...regrouped, ...events],
    toDelete,
    toRestore,
    count,
    skipped: items.length - count,
  };
}
