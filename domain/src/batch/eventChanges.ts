import type { Paced } from "./paced";
import type { Workspace } from "./workspace";
import { type EntryDraft, eventEntries, removalEntry } from "../changes/entries";
import { pick } from "../edits/merge";
import { LEG_DATES } from "../edits/units";
import type { TourEvent } from "../schemas/event";

export type StagedEventChange = { before: TourEvent | null; after: TourEvent | null; entries: EntryDraft[] };

/** What a batch does to each event in the end. A value that it sets and then replaces is in no entry. */
export function* listingEventChanges({
  records,
  restorables,
  arrival,
  terms,
}: Workspace): Paced<StagedEventChange[]> {
  const save = { ...terms, ...arrival };
  const deletedIds = new Map(restorables.changes().map(({ id, after }) => [after?.restoredAs, id]));
  const legsMovedFrom = new Map(
    records.legs
      .changes()
      .filter(({ before, after }) => before?.record.startDate !== after?.record.startDate)
      .map(({ id, before }) => [id, before && pick(before.record, LEG_DATES)]),
  );

  function entriesBetween(before: TourEvent | null, after: TourEvent | null): EntryDraft[] {
    if (!after) return before ? [removalEntry(before, save)] : [];
    const restoredFrom = deletedIds.get(after.id) ?? null;
    // A leg writes no entry, so the events that moved with it keep its old dates.
    const legDates = before?.legId === after.legId && legsMovedFrom.get(after.legId);
    return eventEntries(before, after, save).map((entry) => ({
      ...entry,
      restoredFrom,
      ...(legDates &&
        (entry.field === "startLocal" || entry.field === "date") && {
          alsoReplaced: { ...entry.alsoReplaced, ...legDates },
        }),
    }));
  }

  const changes: StagedEventChange[] = [];
  for (const change of records.events.changes()) {
    const [before, after] = [change.before?.record ?? null, change.after?.record ?? null];
    if (before !== after) changes.push({ before, after, entries: entriesBetween(before, after) });
    yield;
  }

  // A party writes no entry, so the first event that merely followed keeps its old people. No promoter gets that entry.
  const [followed] =
    changes.find(({ before, after }) => before?.updatedAt === after?.updatedAt)?.entries ?? [];
  if (followed?.field === "connectedUserIds") {
    const edited = records.parties
      .changes()
      .flatMap(({ id, before }) => (before ? [[id, before.record.userIds]] : []));
    followed.alsoReplaced = { userIdsByParty: Object.fromEntries(edited) };
  }
  return changes;
}
