import { may } from "@lobbycall/domain/access/permissions";
import { checkDeletion, type Presence } from "@lobbycall/domain/edits/checks";
import type { Stamped, Stamps } from "@lobbycall/domain/edits/merge";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import { type EditedKind, type RecordOf, requireRoom } from "@lobbycall/domain/tours/kinds";
import { and, eq } from "drizzle-orm";

import { eventEditing } from "./events/editing";
import { STORED_KINDS } from "./kinds";
import { legEditing } from "./legs/editing";
import { admitEdit, type Editing, type EditOf } from "./writing/edits";
import { requireFreeId, wasDeleted } from "./writing/recordIds";
import type { MemberWrite } from "./writing/writeTour";
import { type LateChecked, validBody } from "../platform/http/validation";

const EDITING: { [K in EditedKind]: Editing<K> } = { legs: legEditing, events: eventEditing };

async function findTarget<K extends EditedKind>(
  write: MemberWrite,
  kind: K,
  id: string,
): Promise<{ presence: Presence; current: Stamped<RecordOf<K>> | null }> {
  const { find, isSeenByPromoter } = EDITING[kind];
  const [current] = await find(write.tx, { tourId: write.tour.id, id });
  if (!current) return { presence: (await wasDeleted(write, id)) ? "deleted" : "unused", current: null };
  const isSeen = may(write.viewer.role, "seeEverything") || (await isSeenByPromoter(write, current.record));
  return isSeen ? { presence: "present", current } : { presence: "hidden", current: null };
}

/** An edit that changes no value still counts as the latest, which is no news to any reader. */
async function restamp(
  { tx, tour }: MemberWrite,
  kind: EditedKind,
  id: string,
  stamps: Stamps,
): Promise<void> {
  const { table } = STORED_KINDS[kind];
  await tx
    .update(table)
    .set({ stamps })
    .where(and(eq(table.id, id), eq(table.tourId, tour.id)));
}

/** Adds or edits a record. Whatever refuses the edit does so before anything of it is written. */
export async function saveRecord<K extends EditedKind>(
  write: MemberWrite,
  kind: K,
  id: string,
  request: LateChecked<EditOf<K>>,
): Promise<{ record: RecordOf<K>; conflicts: Conflict[] }> {
  const { presence, current } = await findTarget(write, kind, id);
  const { firstConflicts } = await admitEdit(write, { kind, presence }, request.body);
  if (firstConflicts && current) return { record: current.record, conflicts: firstConflicts };

  const edit = validBody(request);
  if (!current) {
    await requireFreeId(write, id);
    requireRoom(kind, await EDITING[kind].count(write));
  }
  const { record, stamps, changed, conflicts } = await EDITING[kind].apply(write, id, current, edit);
  if (!changed) await restamp(write, kind, id, stamps);
  write.remember(edit.editId, conflicts);
  return { record, conflicts };
}

export async function deleteRecord<K extends EditedKind>(
  write: MemberWrite,
  kind: K,
  id: string,
): Promise<void> {
  const { presence, current } = await findTarget(write, kind, id);
  checkDeletion({ role: write.viewer.role, tourStatus: write.tour.status, presence });
  if (current) await EDITING[kind].remove(write, current.record);
}
