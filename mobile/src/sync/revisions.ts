import { tourEditBetween } from "@lobbycall/domain/edits/editBetween";
import { termsInput } from "@lobbycall/domain/inputs/edit";
import type { TourFields } from "@lobbycall/domain/inputs/tour";
import { LIMITS } from "@lobbycall/domain/limits";
import { onceEach } from "@lobbycall/domain/onceEach";
import { Refusal } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";

import { type FieldsOf, findRecord, type KindName, rulesOf, type Subject } from "./editedKinds";
import { type Change, type ConflictNotice, restoredBy, type SingleEdit } from "./outboxItems";

type RecordRevisions = {
  [K in EditedKind]: { kind: KindName<K>; id: string; before: FieldsOf<K> | null; after: FieldsOf<K> };
};

/** Brings back the deleted record `restore` under the new `id`. With `fields`, it shows before the server has answered. */
type Restoration = { kind: KindName; id: string; restore: string; subject: Subject; fields?: object };

/** What an editor hands in. `before` is what its author saw when they began, or null for a new record. */
export type Revision =
  | RecordRevisions[EditedKind]
  | { kind: KindName; id: string; delete: true }
  | Restoration
  | { kind: "tour"; before: TourFields; after: TourFields };

export type SaveTerms = {
  reason?: string | null;
  tellPromoters?: boolean;
  ifUnchanged?: boolean;
  /** How far its author had read the tour when they began, if a form has since hidden the news from them. */
  cursor?: string;
  /** More than a batch holds then goes in several, and the crew may see one before the next. */
  maySplit?: boolean;
};

/** Leaves room for the batch's reason and its other keys. */
const BYTES_FOR_EDITS = LIMITS.batchBytes - 4096;

/** A revision keeps its edit, and the edit its preview, so both can be worked out before the save. */
const editOfRecord = onceEach(({ kind, id, before, after }: RecordRevisions[EditedKind]): SingleEdit => {
  const { subjectOf, editBetween } = rulesOf(kind);
  return { kind, id, subject: subjectOf(after), isNew: !before, ...editBetween(before, after) };
});

function editOf(revision: Revision, tourId: string, copy?: TourCopy): SingleEdit | undefined {
  if (revision.kind === "tour") {
    const { kind, before, after } = revision;
    const subject = { title: after.name, date: null, type: null };
    return { kind, id: tourId, subject, ...tourEditBetween(before, after) };
  }
  const { kind, id } = revision;
  const { subjectOf, editBetween } = rulesOf(kind);
  if ("delete" in revision) {
    const record = copy && findRecord(copy, kind, id);
    return record && { kind, id, subject: subjectOf(record), delete: true };
  }
  if ("restore" in revision) {
    const { restore, subject, fields } = revision;
    const set = fields ? editBetween(null, fields).set : {};
    return { kind, id, subject, isNew: true, restore, set, base: {} };
  }
  return editOfRecord(revision);
}

/** As many as a batch holds in each. The first is the short one, since a save begins with its legs, which make no card. */
function splitIntoBatches(edits: SingleEdit[]): SingleEdit[][] {
  const encoder = new TextEncoder();
  const batches: SingleEdit[][] = [];
  let room = 0;
  for (const edit of [...edits].reverse()) {
    const bytes = encoder.encode(`${JSON.stringify(edit)},`).length;
    if (bytes > room || batches[0]?.length === LIMITS.editsPerBatch) {
      batches.unshift([]);
      room = BYTES_FOR_EDITS;
    }
    batches[0]?.push(edit);
    room -= bytes;
  }
  return batches.map((batch) => batch.reverse());
}

function batchesOf(
  all: SingleEdit[],
  { tellPromoters = false, ifUnchanged = false, maySplit = false, ...terms }: SaveTerms,
): Change[] {
  const { reason = null } = parseOrRefuse(termsInput.pick({ reason: true }), terms);
  const batches = splitIntoBatches(all);
  if (batches.length > 1 && !maySplit)
    throw new Refusal(all.length > LIMITS.editsPerBatch ? "too_many_edits" : "too_large");
  return batches.map((edits) => ({ kind: "batch", edits, reason, tellPromoters, ifUnchanged }));
}

/**
 * Leaves out the revisions that change nothing, and makes one batch of the rest. The tour's own details are no
 * part of a batch, and a lone edit with nothing more to say needs none.
 */
export function changesOf(
  revisions: Revision[],
  terms: SaveTerms,
  tourId: string,
  copy?: TourCopy,
): Change[] {
  const edits = revisions
    .flatMap((revision) => editOf(revision, tourId, copy) ?? [])
    .filter((edit) => !("set" in edit) || Object.keys(edit.set).length > 0 || restoredBy(edit));
  const ofRecords = edits.filter(({ kind }) => kind !== "tour");
  const hasMoreToSay = terms.reason || terms.ifUnchanged || ofRecords.some(restoredBy);
  if (ofRecords.length <= (hasMoreToSay ? 0 : 1)) return edits;
  return [...edits.filter(({ kind }) => kind === "tour"), ...batchesOf(ofRecords, terms)];
}

/** The revision that gives a record one side of a conflict, unless the record has gone. */
export function revisionTaking(
  side: "yours" | "theirs",
  { change: { kind, id }, conflict }: ConflictNotice,
  copy: TourCopy,
): Revision | undefined {
  const before = kind === "tour" ? copy.tour : findRecord(copy, kind, id);
  const fields = side === "yours" ? conflict.yourFields : conflict.theirFields;
  return before && ({ kind, id, before, after: { ...before, ...fields } } as Revision);
}
