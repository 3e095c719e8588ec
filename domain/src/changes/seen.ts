import { LIMITS } from "../limits";
import type { Sighting } from "../schemas/change";
import type { Member } from "../schemas/member";

export type SeenMarks = Pick<Member, "seenAt" | "seenEvents">;

/**
 * Reading everyone's feed clears the marks of single events. Someone who never does loses their oldest past this
 * number, so that their row stays bounded. It is enough for a page of the feed with another event in each entry.
 */
export const MOST_SEEN_EVENTS = LIMITS.changesPerPage;

/** How far someone has read an event's entries. */
export function seenUpTo({ seenAt, seenEvents }: SeenMarks, eventId: string | null): string {
  return seenEvents?.[eventId ?? ""] ?? seenAt ?? "";
}

/** Null if no mark moves. None moves back or passes the cursor, which would hide changes yet to be made. */
export function afterSeeing(
  marks: SeenMarks,
  { changedAt, eventIds }: Sighting,
  cursor: string,
): SeenMarks | null {
  const upTo = changedAt < cursor ? changedAt : cursor;
  const held = Object.entries(marks.seenEvents ?? {});
  if (!eventIds) {
    if (upTo <= seenUpTo(marks, null)) return null;
    return {
      seenAt: upTo,
      seenEvents: marks.seenEvents && Object.fromEntries(held.filter(([, mark]) => mark > upTo)),
    };
  }

  const moved = new Map(eventIds.filter((id) => upTo > seenUpTo(marks, id)).map((id) => [id, upTo]));
  // A server of release 1.0 sends no `seenEvents`, and would take the mark for one of the whole feed.
  if (moved.size === 0 || !marks.seenEvents) return null;
  const others = held.filter(([id]) => !moved.has(id)).sort(([, a], [, b]) => Date.parse(b) - Date.parse(a));
  return {
    seenAt: marks.seenAt,
    seenEvents: Object.fromEntries([...moved, ...others].slice(0, MOST_SEEN_EVENTS)),
  };
}
