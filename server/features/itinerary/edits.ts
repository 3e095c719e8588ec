import { may } from "@lobbycall/domain/access/permissions";
import { checkSaving, decidingBatch, decidingStep } from "@lobbycall/domain/batch/decideBatch";
import { outlineOf, readingSteps, savingStep } from "@lobbycall/domain/batch/steps";
import { checkBatch } from "@lobbycall/domain/edits/checks";
import { termsInput } from "@lobbycall/domain/inputs/edit";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Batch, BatchTerms, EditResult } from "@lobbycall/domain/schemas/batch";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";
import { randomUUID } from "node:crypto";

import { type LateChecked, validBody } from "../../platform/http/validation";
import { runGivingWay } from "../../platform/longLists";
import { loadWorkspace } from "../../tour/batch/loadWorkspace";
import { restorablesAmong } from "../../tour/batch/queries";
import { saveAllOrNone } from "../../tour/batch/saveAllOrNone";
import { storeWorkspace } from "../../tour/batch/storeWorkspace";
import { connectedEventIds, findEvent } from "../../tour/events/queries";
import { findReceipt } from "../../tour/writing/receipts";
import type { Receipt } from "../../tour/writing/tourWrite";
import type { MemberWrite } from "../../tour/writing/writeTour";

/** A conflict holds an event's values, which a promoter may have lost the right to since the first answer. */
async function stillTheirs({ tx, tour, viewer }: MemberWrite, results: EditResult[]): Promise<EditResult[]> {
  if (may(viewer.role, "seeEverything")) return results;
  const ids = new Set(await connectedEventIds(tx, { tourId: tour.id, userId: viewer.userId }));
  return results.map((result) =>
    "conflicts" in result && !ids.has(result.id) ? { ...result, conflicts: [] } : result,
  );
}

/** Release 1.0 kept an edit's conflicts apart from its record's id. */
const conflictsIn = ({ conflicts, results }: Receipt, id: string) => [
  ...conflicts,
  ...results.flatMap((result) => ("conflicts" in result && result.id === id ? result.conflicts : [])),
];

export async function saveBatch(write: MemberWrite, request: LateChecked<Batch>): Promise<EditResult[]> {
  const first = await findReceipt(write, outlineOf(request.body).editId);
  if (first) return stillTheirs(write, first.results);
  checkBatch(write.viewer.role, write.tour.status);

  const batch = validBody(request);
  const steps = await runGivingWay(readingSteps(batch));
  const space = await loadWorkspace(write, batch, steps);
  const results = await runGivingWay(decidingBatch(space, steps));
  await storeWorkspace(write, space);
  write.remember(batch.editId, { results });
  return results;
}

/** A batch of one, whose refusal is the request's. */
export async function saveRecord(write: MemberWrite, kind: EditedKind, id: string, body: unknown) {
  const step = savingStep(kind, id, body);
  // Malformed terms are refused with the edit's values, after the other checks.
  const terms: BatchTerms = termsInput.safeParse(body).data ?? { editId: "" };
  const space = await loadWorkspace(write, terms, [step]);
  const first = await findReceipt(write, step.editId);
  if (first) checkSaving(space, step, true);
  const conflicts = first ? conflictsIn(first, id) : await runGivingWay(decidingStep(space, step));
  await storeWorkspace(write, space);
  if (!first) write.remember(terms.editId, { results: [{ id, conflicts }] });
  return { record: space.records[kind].get(id)?.record, conflicts };
}

/** Asking again, as after a lost answer, gives the event that was restored the first time. */
export async function restoreEvent(write: MemberWrite, deletedId: string): Promise<TourEvent> {
  const { tx, tour, viewer } = write;
  const kept = await restorablesAmong(tx, { tourId: tour.id, ids: [deletedId] });
  const restoredAs = may(viewer.role, "plan") && kept.find(({ id }) => id === deletedId)?.restoredAs;
  const id = restoredAs || randomUUID();
  if (!restoredAs) await saveAllOrNone(write, [{ action: "restore", kind: "events", id, deletedId }]);
  const event = await findEvent(tx, tour.id, id);
  if (!event) throw new Refusal("event_deleted");
  return event;
}
