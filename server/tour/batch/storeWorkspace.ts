import { listingEventChanges } from "@lobbycall/domain/batch/eventChanges";
import type { Workspace } from "@lobbycall/domain/batch/workspace";
import { pick, type Stamped } from "@lobbycall/domain/edits/merge";
import { EDITED_KINDS, type EditedKind, type RecordOf } from "@lobbycall/domain/tours/kinds";
import { spanOf } from "@lobbycall/domain/tours/summary";

import type { LoadedWorkspace } from "./loadWorkspace";
import { preparedInsert } from "../../platform/db/prepared";
import { mapGivingWay, runGivingWay } from "../../platform/longLists";
import { noticeIfUrgent } from "../changes/urgentNotices";
import { resizeByDocuments } from "../documents/store";
import { removeEvents, storeEvents } from "../events/store";
import { withKnownStatuses } from "../flights/reports";
import { storeLegs } from "../legs/store";
import { storeParties } from "../parties/store";
import { storeSummary } from "../store";
import { restorables } from "../tables";
import type { TourWrite } from "../writing/tourWrite";

type Outcome<T> = { changed: (Stamped<T> & { before: T | null })[]; removed: T[] };
type Storing<K extends EditedKind> = (
  write: TourWrite,
  outcome: Outcome<RecordOf<K>>,
  space: Workspace,
) => Promise<void>;

const STORING: { [K in EditedKind]: Storing<K> } = {
  async legs(write, { changed, removed }, { records }) {
    await storeLegs(write, changed);
    await write.delete(
      "legs",
      removed.map(({ id }) => id),
    );
    await storeSummary(write, spanOf(records.legs.values().map(({ record }) => record)));
  },

  async parties(write, { changed, removed }) {
    await storeParties(write, changed);
    await write.delete(
      "parties",
      removed.map(({ id }) => id),
    );
  },

  async events(write, { changed, removed }, { records }) {
    const decided = changed.map(({ before, record, stamps }) => ({ before, after: record, stamps }));
    const versions = await withKnownStatuses(write.tx, write.tour.id, decided);
    for (const { after, stamps } of versions) records.events.set(after.id, { record: after, stamps });
    await storeEvents(write, versions);
    await removeEvents(write, removed);
  },
};

async function storeKind<K extends EditedKind>(write: TourWrite, space: Workspace, kind: K): Promise<void> {
  const outcome: Outcome<RecordOf<K>> = { changed: [], removed: [] };
  const restamped = [];
  const neverStored = [];
  for (const { id, before, after } of space.records[kind].changes()) {
    if (after && after.record === before?.record) restamped.push({ id, stamps: after.stamps });
    else if (after) outcome.changed.push({ ...after, before: before?.record ?? null });
    else if (before) outcome.removed.push(before.record);
    else neverStored.push(id);
  }
  await write.restamp(kind, restamped);
  await write.delete(kind, neverStored);
  if (outcome.changed.length + outcome.removed.length > 0) await STORING[kind](write, outcome, space);
}

const putRestorables = preparedInsert("put_restorables", restorables, [restorables.tourId, restorables.id]);

/** Writes all that the rules have staged. The number of statements does not grow with that of the edits. */
export async function storeWorkspace(write: TourWrite, space: LoadedWorkspace): Promise<void> {
  Object.assign(write.save, pick(space.terms, ["editId", "reason", "tellPromoters"]));
  for (const kind of EDITED_KINDS) await storeKind(write, space, kind);

  // Their promoters hear of it through the events that they follow.
  const documents = space.documentRows.flatMap((row) => {
    const staged = space.documents.get(row.id);
    return staged === row ? [] : { ...row, ...staged };
  });
  const changedIds = new Set(documents.map(({ id }) => id));
  await resizeByDocuments(
    write,
    space.documentRows.filter(({ id }) => changedIds.has(id)),
    documents,
  );
  // A deleted event's tickets keep its people, and can grow by more than it frees. That must work in a full tour.
  write.acceptGrowth();
  await write.put("documents", documents);
  const kept = await mapGivingWay(
    space.restorables.changes(),
    ({ id, after }) => after && { ...after, id, tourId: write.tour.id },
  );
  await putRestorables(
    write.tx,
    kept.filter((row) => row !== null),
  );

  const changes = await runGivingWay(listingEventChanges(space));
  for (const { entries } of changes) write.log(entries);
  await noticeIfUrgent(write, changes);
}
