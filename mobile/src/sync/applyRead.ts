import { newestPage } from "@lobbycall/domain/changes/page";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourCopy, TourRead } from "@lobbycall/domain/schemas/tourRead";

import { idOf, keepIfEqual, keepIfSame, withRecords } from "./records";

function entriesAfter(known: ChangeEntry[], { full, changes }: TourRead): ChangeEntry[] {
  if (full) return keepIfEqual(known, changes);
  return changes.length > 0 ? newestPage([...changes, ...known]) : known;
}

/** The old copy plus the server's answer, which equals a fresh read. */
export function applyRead(copy: TourCopy | undefined, read: TourRead): TourCopy {
  const tour = read.tour ?? copy?.tour;
  if (!tour) throw new Error("The first read of a tour did not hold the tour.");

  function merged<T>(known: T[] = [], arrived: T[], keyOf: (record: T) => string): T[] {
    const changes = new Map<string, T | null>();
    for (const id of read.full ? known.map(keyOf) : read.removed) changes.set(id, null);
    for (const record of arrived) changes.set(keyOf(record), record);
    return withRecords(known, changes, keyOf);
  }

  return keepIfSame(copy, {
    cursor: read.cursor,
    tour: keepIfEqual(copy?.tour, tour),
    unseenChanges: read.unseenChanges,
    legs: merged(copy?.legs, read.legs, idOf),
    events: merged(copy?.events, read.events, idOf),
    members: merged(copy?.members, read.members, (member) => member.userId),
    documents: merged(copy?.documents, read.documents, idOf),
    changes: entriesAfter(copy?.changes ?? [], read),
  });
}
