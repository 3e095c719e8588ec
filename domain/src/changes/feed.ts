import { MOST_SEEN_EVENTS, type SeenMarks, seenUpTo } from "./seen";
import { EDITED_FIELDS } from "../events/fields";
import type { ChangeEntry, Sighting } from "../schemas/change";
import type { Member } from "../schemas/member";
import { MINUTE } from "../time/dates";

export type FeedReader = Pick<Member, "userId"> & SeenMarks;

/** One save, of one event or of many, or a run of uploads. `head` is its newest entry. */
export type FeedItem = { head: ChangeEntry; entries: ChangeEntry[]; unseen: boolean };

/** Files that one person adds with no longer pause than this are one piece of news. */
const UPLOAD_PAUSE = 10 * MINUTE;

export function isUnseen(entry: ChangeEntry, reader: FeedReader): boolean {
  const { changedBy, changedAt, eventId } = entry;
  return changedBy !== reader.userId && reader.seenAt !== null && changedAt > seenUpTo(reader, eventId);
}

export function isUpload(entry: ChangeEntry): boolean {
  return entry.field === "document" && entry.oldValue === null;
}

export function isRemoval(entry: ChangeEntry): boolean {
  return entry.field === "event" && entry.newValue === null;
}

function belongTogether(newer: ChangeEntry, older: ChangeEntry): boolean {
  if (newer.changedBy !== older.changedBy) return false;
  if (isUpload(newer) && isUpload(older)) {
    return Date.parse(newer.changedAt) - Date.parse(older.changedAt) <= UPLOAD_PAUSE;
  }
  return newer.changedAt === older.changedAt && newer.documentId === older.documentId;
}

const place = (entry: ChangeEntry) => EDITED_FIELDS.findIndex((field) => field === entry.field);

/** Groups entries, which come newest first. Without a reader, all are new. */
export function groupIntoFeed(entries: ChangeEntry[], reader?: FeedReader): FeedItem[] {
  const items: FeedItem[] = [];
  for (const entry of entries) {
    const unseen = !reader || isUnseen(entry, reader);
    const item = items.at(-1);
    const newer = item?.entries.at(-1);
    // A save stays one card, and new, though some of its events have been opened.
    const mayJoin = item?.unseen === unseen || newer?.changedAt === entry.changedAt;
    if (item && newer && mayJoin && belongTogether(newer, entry)) {
      item.entries.push(entry);
      item.unseen ||= unseen;
    } else items.push({ head: entry, entries: [entry], unseen });
  }
  for (const item of items) item.entries.sort((a, b) => place(a) - place(b));
  return items;
}

/** A save as one item for each event that it changed. */
export function byEvent({ entries, unseen }: FeedItem): FeedItem[] {
  const items = new Map<string | null, FeedItem>();
  for (const entry of entries) {
    // A run of uploads is one piece of news, whichever events they are for.
    const key = entry.field === "document" ? null : entry.eventId;
    const item = items.get(key) ?? { head: entry, entries: [], unseen };
    item.entries.push(entry);
    items.set(key, item);
  }
  return [...items.values()];
}

/** What marks these entries, which come newest first, as seen, and none of another event. Null if they all are. */
export function sightingOf(entries: ChangeEntry[], reader: FeedReader): Sighting | null {
  // Whoever reads that an event is back need not look up that it was removed.
  const ids = entries.flatMap((entry) =>
    isUnseen(entry, reader) ? [entry.eventId, entry.restoredFrom] : [],
  );
  const eventIds = [...new Set(ids)].filter((id) => id !== null).slice(0, MOST_SEEN_EVENTS);
  return entries[0] && eventIds.length > 0 ? { changedAt: entries[0].changedAt, eventIds } : null;
}
