import { type Conflict, conflictSchema } from "@lobbycall/domain/schemas/edit";
import { parseAnyVersion } from "@lobbycall/domain/schemas/otherVersions";
import * as z from "zod";

import { rulesOf } from "./editedKinds";
import type { OutboxItem } from "./outboxItems";
import type { Backend } from "../../api/backend";
import { Unreadable } from "../../api/unreadable";
import { logError } from "../device/errorLog";

const conflictsAlone = z.object({ conflicts: z.array(conflictSchema) });

async function request(backend: Backend, item: OutboxItem, now: number): Promise<Conflict[]> {
  const { id, tourId, madeAt, change } = item;
  if (change.kind === "seen") return backend.changes.markSeen(tourId, change.changedAt).then(() => []);
  if ("delete" in change) return backend[rulesOf(change.kind).list].delete(tourId, change.id).then(() => []);

  const edit = { editId: id, ageMs: Math.max(0, now - madeAt), set: change.set, base: change.base };
  const { conflicts } = await (change.kind === "tour"
    ? backend.tours.edit(tourId, edit)
    : backend[rulesOf(change.kind).list].edit(tourId, change.id, edit));
  return conflicts;
}

/** Sends an item, and resolves to its conflicts once the server has it, even if the rest of the answer is unreadable. */
export async function deliver(backend: Backend, item: OutboxItem, now: () => number): Promise<Conflict[]> {
  const send = () => request(backend, item, now());
  try {
    // One unreadable answer may be the last word of a hotel's login page, and a repeat does no harm.
    return await send().catch((error) => (error instanceof Unreadable ? send() : Promise.reject(error)));
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    logError("reading the answer to an edit", error);
    return parseAnyVersion(conflictsAlone, error.answer).data?.conflicts ?? [];
  }
}
