import type { Paced } from "./paced";
import type { Staged } from "./staged";
import type { Workspace } from "./workspace";
import { type EntryDraft, eventEntries, removalEntry } from "../changes/entries";
import { type Difference, legEditBetween, partyEditBetween } from "../edits/editBetween";
import { pick, type Stamped } from "../edits/merge";
import type { RecordChange } from "../schemas/change";
import type { TourEvent } from "../schemas/event";

export type StagedEventChange = { before: TourEvent | null; after: TourEvent | null; entries: EntryDraft[] };

function changesTo<Fields, Stored extends Fields>(
  records: Staged<Stamped<Stored>>,
  editBetween: (before: Fields | null, after: Fields) => Difference<Fields>,
): RecordChange<Fields>[] {
  return records.changes().flatMap(({ id, before, after }) => {
    if (!after || before?.record === after.record) return [];
    const { set, base } = editBetween(before && before.record, after.record);
    const fields = Object.keys({ ...base, ...set }) as (keyof Fields)[];
    return { id, before: before && base, after: pick<Fields, keyof Fields>(after.record, fields) };
  });
}

/** What a batch does to each event in the end. A value that it sets and then replaces is in no entry. */
export function* listingEventChanges({
  records,
  restorables,
  arrival,
  terms,
}: Workspace): Paced<StagedEventChange[]> {
  const save = { ...terms, ...arrival };
  const deletedIds = new Map(restorables.changes().map(({ id, after }) => [after?.restoredAs, id]));

  function entriesBetween(before: TourEvent | null, after: TourEvent | null): EntryDraft[] {
    if (!after) return before ? [removalEntry(before, save)] : [];
    const restoredFrom = deletedIds.get(after.id) ?? null;
    return eventEntries(before, after, save).map((entry) => ({ ...entry, restoredFrom }));
  }

  const changes: StagedEventChange[] = [];
  for (const change of records.events.changes()) {
    const [before, after] = [change.before?.record ?? null, change.after?.record ?? null];
    if (before !== after) changes.push({ before, after, entries: entriesBetween(before, after) });
    yield;
  }

  // Legs and parties write no entries, so the save's first keeps what an undo must know of them.
  const [first] = changes.find(({ entries }) => entries.length > 0)?.entries ?? [];
  const legs = changesTo(records.legs, legEditBetween);
  const parties = changesTo(records.parties, partyEditBetween);
  if (first && legs.length + parties.length > 0)
    first.alsoReplaced = { ...first.alsoReplaced, legs, parties };
  return changes;
}
