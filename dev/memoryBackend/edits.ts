import { checkSaving, decidingBatch, decidingStep } from "@lobbycall/domain/batch/decideBatch";
import { runAtOnce } from "@lobbycall/domain/batch/paced";
import { readingSteps, savingStep } from "@lobbycall/domain/batch/steps";
import { checkBatch, checkEdit } from "@lobbycall/domain/edits/checks";
import { editTour } from "@lobbycall/domain/edits/editTour";
import { type DeletionTerms, type Edit, termsInput } from "@lobbycall/domain/inputs/edit";
import { type TourEdit, tourEditInput } from "@lobbycall/domain/inputs/tour";
import { type Batch, batchInput } from "@lobbycall/domain/schemas/batch";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";

import { copyFor } from "./reading";
import { arrivalAt, openWorkspace, storeWorkspace } from "./workspace";
import { accessTo, type Caller, found, type Receipt } from "./world";
import type { Backend } from "../../mobile/api/backend";
import { newId } from "../../mobile/src/device/newId";

type Access = ReturnType<typeof accessTo>;

/** Decides an edit the first time that it arrives, and only repeats its outcome after that. */
function decideOnce(
  { tour, viewer }: Access,
  editId: string,
  check: (isRepeat: boolean) => void,
  decide: () => Partial<Receipt>,
): Receipt {
  const key = `${viewer.userId} ${editId}`;
  check(tour.receipts.has(key));
  const receipt = tour.receipts.get(key) ?? { conflicts: [], results: [], ...decide() };
  tour.receipts.set(key, receipt);
  return receipt;
}

export function saveTour(caller: Caller, tourId: string, sent: TourEdit) {
  const { tour, viewer } = accessTo(caller, tourId);
  const attempt = { role: viewer.role, tourStatus: tour.record.status, fields: Object.keys(sent.set) };
  const check = (isRepeat: boolean) => checkEdit({ kind: "tour", presence: "present", ...attempt, isRepeat });
  const { conflicts } = decideOnce({ tour, viewer }, sent.editId, check, () => {
    const arrival = arrivalAt(caller, tour);
    const decision = editTour({ current: tour, edit: parseOrRefuse(tourEditInput, sent), ...arrival });
    tour.stamps = decision.stamps;
    tour.cursor = arrival.changedAt;
    if (decision.changed) tour.record = { ...tour.record, ...decision.record, updatedAt: tour.cursor };
    return { conflicts: decision.conflicts };
  });
  return { tour: copyFor({ tour, viewer }).tour, conflicts };
}

function saveRecord(caller: Caller, tourId: string, kind: EditedKind, id: string, sent: Edit<object>) {
  const access = accessTo(caller, tourId);
  const step = savingStep(kind, id, sent);
  const space = openWorkspace(caller, tourId, termsInput.safeParse(sent).data ?? { editId: "" });
  const check = (isRepeat: boolean) => checkSaving(space, step, isRepeat);
  const { conflicts } = decideOnce(access, sent.editId, check, () => {
    const outcome = { conflicts: runAtOnce(decidingStep(space, step)) };
    storeWorkspace(access.tour, space);
    return outcome;
  });
  return { tour: access.tour, conflicts };
}

function remove(caller: Caller, tourId: string, kind: EditedKind, id: string, terms?: DeletionTerms): void {
  const space = openWorkspace(caller, tourId, { editId: newId(), ...terms });
  runAtOnce(decidingStep(space, { action: "delete", kind, id }));
  storeWorkspace(accessTo(caller, tourId).tour, space);
}

function saveBatch(caller: Caller, tourId: string, sent: Batch) {
  const { tour, viewer } = accessTo(caller, tourId);
  const check = (isRepeat: boolean) => isRepeat || checkBatch(viewer.role, tour.record.status);
  const { results } = decideOnce({ tour, viewer }, sent.editId, check, () => {
    const batch = parseOrRefuse(batchInput, sent);
    const space = openWorkspace(caller, tourId, batch);
    const outcome = { results: runAtOnce(decidingBatch(space, runAtOnce(readingSteps(batch)))) };
    storeWorkspace(tour, space);
    return outcome;
  });
  return { results };
}

export function itineraryResources(caller: Caller): Pick<Backend, "legs" | "parties" | "events" | "batches"> {
  return {
    legs: {
      async edit(tourId, id, edit) {
        const { tour, conflicts } = saveRecord(caller, tourId, "legs", id, edit);
        return { leg: found(tour.legs.get(id)).record, conflicts };
      },
      delete: async (tourId, id, terms) => remove(caller, tourId, "legs", id, terms),
    },
    parties: {
      async edit(tourId, id, edit) {
        const { tour, conflicts } = saveRecord(caller, tourId, "parties", id, edit);
        return { party: found(tour.parties.get(id)).record, conflicts };
      },
      delete: async (tourId, id, terms) => remove(caller, tourId, "parties", id, terms),
    },
    events: {
      async edit(tourId, id, edit) {
        const { tour, conflicts } = saveRecord(caller, tourId, "events", id, edit);
        return { event: found(tour.events.get(id)).record, conflicts };
      },
      delete: async (tourId, id, terms) => remove(caller, tourId, "events", id, terms),
    },
    batches: { save: async (tourId, batch) => saveBatch(caller, tourId, batch) },
  };
}
