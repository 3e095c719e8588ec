import type { Paced } from "./paced";
import type { Staged } from "./staged";
import type { Workspace } from "./workspace";
import { type EntryDraft, eventEntries, removalEntry } from "../changes/entries";
import { compareEvents } from "../day/order";
import { type Difference, legEditBetween, partyEditBetween } from "../edits/editBetween";
import { pick, type Stamped } from "../edits/merge";
import { LIMITS } from "../limits";
import { except } from "../parties/roster";
import { Refusal } from "../refusal";
import type { RecordChange } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { bytesAsJson } from "../tours/size";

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

const refusalAsTooLarge = () =>
  new Refusal("too_large", {
    message: "This batch would write too much history for one save. Send it in parts.",
  });

/** Nobody edited it: it changed with its party. */
type Follower = StagedEventChange & Record<"before" | "after", TourEvent>;

const merelyFollows = (change: StagedEventChange): change is Follower =>
  change.before?.updatedAt === change.after?.updatedAt;

const comingsAndGoings = ({ before, after }: Follower) => [
  ...except(after.connectedUserIds, before.connectedUserIds).map((id) => `${id} comes`),
  ...except(before.connectedUserIds, after.connectedUserIds).map((id) => `${id} goes`),
];

/**
 * A read never splits a save, so its entries have to fit beside the tour. Deleting always works, and so does changing
 * a party: its soonest events get the entries that there is room for. So that nobody goes untold, the first event
 * that a person gains, and the first that they lose, get theirs in any case.
 */
function* fillingInEntries(
  changes: StagedEventChange[],
  sizeBytes: number,
  entriesOf: (change: StagedEventChange) => EntryDraft[],
): Paced {
  let room = LIMITS.tourWithSaveBytes - Math.min(sizeBytes, LIMITS.tourBytes);
  function fill(change: StagedEventChange): void {
    change.entries = entriesOf(change);
    room -= bytesAsJson(change.entries);
  }

  const meant = changes.filter((change) => !merelyFollows(change));
  const onlyDeletes = meant.every(({ after }) => !after);
  for (const change of meant) {
    fill(change);
    if (room < 0 && !onlyDeletes) throw refusalAsTooLarge();
    yield;
  }

  const told = new Set<string>();
  for (const change of changes.filter(merelyFollows).sort((a, b) => compareEvents(a.after, b.after))) {
    const untold = comingsAndGoings(change).filter((news) => !told.has(news));
    for (const news of untold) told.add(news);
    if (room > 0 || untold.length > 0) fill(change);
    yield;
  }
}

/** What a batch does to each event in the end. A value that it sets and then replaces is in no entry. */
export function* listingEventChanges({
  records,
  restorables,
  arrival,
  terms,
  sizeBytes,
}: Workspace): Paced<StagedEventChange[]> {
  const save = { ...terms, ...arrival };
  const deletedIds = new Map(restorables.changes().map(({ id, after }) => [after?.restoredAs, id]));

  function entriesOf({ before, after }: StagedEventChange): EntryDraft[] {
    if (!after) return before ? [removalEntry(before, save)] : [];
    const restoredFrom = deletedIds.get(after.id) ?? null;
    return eventEntries(before, after, save).map((entry) => ({ ...entry, restoredFrom }));
  }

  yield;
  const changes: StagedEventChange[] = [];
  for (const change of records.events.changes()) {
    const [before, after] = [change.before?.record ?? null, change.after?.record ?? null];
    if (before !== after) changes.push({ before, after, entries: [] });
    yield;
  }
  yield* fillingInEntries(changes, sizeBytes, entriesOf);

  // Legs and parties write no entries, so the save's first keeps what an undo must know of them.
  const [first] = changes.find(({ entries }) => entries.length > 0)?.entries ?? [];
  const legs = changesTo(records.legs, legEditBetween);
  const parties = changesTo(records.parties, partyEditBetween);
  if (first && legs.length + parties.length > 0)
    first.alsoReplaced = { ...first.alsoReplaced, legs, parties };
  if (first && bytesAsJson(first.alsoReplaced) > LIMITS.legAndPartyChangeBytes) throw refusalAsTooLarge();
  return changes;
}
