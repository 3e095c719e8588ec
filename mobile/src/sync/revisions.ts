import { tourEditBetween } from "@lobbycall/domain/edits/editBetween";
import type { TourFields } from "@lobbycall/domain/schemas/tour";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";

import { type FieldsOf, findRecord, type KindName, rulesOf } from "./editedKinds";
import type { Change, ConflictNotice } from "./outboxItems";

type RecordRevisions = {
  [K in EditedKind]: { kind: KindName<K>; id: string; before: FieldsOf<K> | null; after: FieldsOf<K> };
};

/** What an editor hands in. `before` is what its author saw when they began, or null for a new record. */
export type Revision =
  | RecordRevisions[EditedKind]
  | { kind: KindName; id: string; delete: true }
  | { kind: "tour"; before: TourFields; after: TourFields };

function changeOf(revision: Revision, tourId: string, copy?: TourCopy): Change | undefined {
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
  const { before, after } = revision;
  return { kind, id, subject: subjectOf(after), isNew: !before, ...editBetween(before, after) };
}

/** Leaves out the revisions that change nothing. */
export function changesOf(revisions: Revision[], tourId: string, copy?: TourCopy): Change[] {
  return revisions
    .flatMap((revision) => changeOf(revision, tourId, copy) ?? [])
    .filter((change) => !("set" in change) || Object.keys(change.set).length > 0);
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
