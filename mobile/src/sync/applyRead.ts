import { stillMarking } from "@lobbycall/domain/changes/earlier";
import { newestPage } from "@lobbycall/domain/changes/page";
import type { TourCopy, TourRead } from "@lobbycall/domain/schemas/tourRead";

import { idOf, keepIfEqual, keepIfSame, withRecords } from "./records";

type Entries = Pick<TourCopy, "changes" | "earlierChanges">;

function entriesAfter(known: Entries | undefined, read: TourRead): Entries {
  if (!known || read.full) {
    return {
      changes: keepIfEqual(known?.changes, read.changes),
      earlierChanges: keepIfEqual(known?.earlierChanges, read.earlierChanges),
    };
  }
  const entries = [...read.changes, ...known.changes];
  const page = newestPage(entries);
  const earlier = stillMarking([...entries.slice(page.length), ...known.earlierChanges], read.cursor);
  return {
    changes: keepIfSame(known.changes, page),
    earlierChanges: keepIfSame(known.earlierChanges, earlier),
  };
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
    ...entriesAfter(copy, read),
  });
}
