import { stillMarking } from "@lobbycall/domain/changes/earlier";
import { newestPage } from "@lobbycall/domain/changes/page";
import type { TourCopy, TourRead } from "@lobbycall/domain/schemas/tourRead";
import { keyOf, type Kind, listsOf, type RecordOf } from "@lobbycall/domain/tours/kinds";

import { keepIfEqual, keepIfSame, withRecords } from "./records";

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

  function merged<K extends Kind>(kind: K): RecordOf<K>[] {
    const known: RecordOf<K>[] = copy?.[kind] ?? [];
    const key = (record: RecordOf<K>) => keyOf(kind, record);
    const changes = new Map<string, RecordOf<K> | null>();
    for (const id of read.full ? known.map(key) : read.removed) changes.set(id, null);
    for (const record of read[kind]) changes.set(key(record), record);
    return withRecords(known, changes, key, keepIfEqual);
  }

  return keepIfSame(copy, {
    cursor: read.cursor,
    tour: keepIfEqual(copy?.tour, tour),
    unseenChanges: read.unseenChanges,
    ...listsOf(merged),
    ...entriesAfter(copy, read),
  });
}
