import type { EditResult } from "@lobbycall/domain/schemas/batch";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { parseAnyVersion } from "@lobbycall/domain/schemas/otherVersions";
import * as z from "zod";

import { rulesOf } from "./editedKinds";
import { editsIn, isUndo, type OutboxItem, restoredBy, type SingleEdit } from "./outboxItems";
import type { Backend } from "../../api/backend";
import { Unreadable } from "../../api/unreadable";
import { logError } from "../device/errorLog";

const conflictsAlone = z.object({ conflicts: z.array(conflictSchema) });

function asSentInBatch(edit: SingleEdit) {
  const { kind, id } = edit;
  const restore = restoredBy(edit);
  if ("delete" in edit) return { kind, id, delete: true };
  return restore ? { kind, id, restore } : { kind, id, set: edit.set, base: edit.base };
}

async function request(backend: Backend, item: OutboxItem, now: number): Promise<EditResult[]> {
  const { id: editId, tourId, madeAt, cursor, change } = item;
  const when = { ageMs: Math.max(0, now - madeAt), cursor: cursor ?? undefined };
  if (change.kind === "seen")
    return backend.changes.markSeen(tourId, change.changedAt, change.eventIds).then(() => []);
  if (change.kind === "batch") {
    const { kind, edits, ...terms } = change;
    const batch = { editId, ...when, ...terms, isUndo: isUndo(change), edits: edits.map(asSentInBatch) };
    return (await backend.batches.save(tourId, batch)).results;
  }
  if ("delete" in change)
    return backend[rulesOf(change.kind).list].delete(tourId, change.id, when).then(() => []);

  const edit = { editId, ...when, set: change.set, base: change.base };
  const { conflicts } = await (change.kind === "tour"
    ? backend.tours.edit(tourId, edit)
    : backend[rulesOf(change.kind).list].edit(tourId, change.id, edit));
  return [{ id: change.id, conflicts }];
}

/** Sends an item, and resolves to its results once the server has it, even if the rest of the answer is unreadable. */
export async function deliver(backend: Backend, item: OutboxItem, now: () => number): Promise<EditResult[]> {
  const send = () => request(backend, item, now());
  try {
    // One unreadable answer may be the last word of a hotel's login page, and a repeat does no harm.
    return await send().catch((error) => (error instanceof Unreadable ? send() : Promise.reject(error)));
  } catch (error) {
    // Without a batch's results there is no telling which of its edits were refused.
    if (!(error instanceof Unreadable) || item.change.kind === "batch") throw error;
    logError("reading the answer to an edit", error);
    const conflicts = parseAnyVersion(conflictsAlone, error.answer).data?.conflicts ?? [];
    return editsIn(item.change).map(({ id }) => ({ id, conflicts }));
  }
}
