import { pick } from "@lobbycall/domain/edits/merge";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import { findRecord } from "./editedKinds";
import { type ConflictNotice, editsIn, itemsThatAre, type OutboxItem, type SingleEdit } from "./outboxItems";

type Side = Conflict["yourFields"];

/** Whether an edit sets the detail that a notice is about, or deletes its record. */
export function supersedes(edit: SingleEdit, { change, conflict }: ConflictNotice): boolean {
  if (edit.id !== change.id) return false;
  return "delete" in edit || Object.keys(edit.set).some((field) => field in conflict.yourFields);
}

/** A notice is held back while a later edit of its detail waits, whose answer may change what there is to tell. */
export function shownNotices(items: OutboxItem[]): ConflictNotice[] {
  const notices = itemsThatAre("conflict", items);
  if (notices.length === 0) return notices;
  const waiting = itemsThatAre("waiting", items).flatMap(({ change }) => editsIn(change));
  return notices.filter((notice) => !waiting.some((edit) => supersedes(edit, notice)));
}

/** The same detail, as these values have it. */
const sideIn = (values: object, { yourFields }: Conflict): Side =>
  pick<Side, string>({ ...yourFields, ...values }, Object.keys(yourFields));

const firstDifference = (a: Side, b: Side) => Object.keys(a).find((field) => a[field] !== b[field]);

/** Undefined if the two sides have come to agree. */
function amended(conflict: Conflict, changes: Partial<Conflict>): Conflict | undefined {
  const next = { ...conflict, ...changes };
  const field = firstDifference(next.yourFields, next.theirFields);
  if (field === undefined) return undefined;
  return { ...next, field, yours: next.yourFields[field] ?? null, theirs: next.theirFields[field] ?? null };
}

/**
 * The notices once the server has taken an edit. Someone who saved 07:30 and then 07:45 over an unseen 08:15
 * hears of it only in the first answer, so that notice stays, with 07:45 as their side.
 */
export function noticesAfter(
  notices: ConflictNotice[],
  item: Omit<OutboxItem, "status" | "change">,
  edit: SingleEdit,
  conflicts: Conflict[],
): ConflictNotice[] {
  if (!("set" in edit)) return notices.filter((notice) => !supersedes(edit, notice));
  const isDisputed = (field: string) => conflicts.some(({ yourFields }) => field in yourFields);
  const earlier = notices.flatMap((notice) => {
    if (!supersedes(edit, notice)) return notice;
    const conflict = amended(notice.conflict, {
      kept: "yours",
      yourFields: sideIn(edit.set, notice.conflict),
    });
    return conflict && !isDisputed(conflict.field) ? { ...notice, madeAt: item.madeAt, conflict } : [];
  });
  const isRestSaved = !Object.keys(edit.set).every(isDisputed);
  const shared = { ...item, status: "conflict", change: edit, isRestSaved } as const;
  return [
    ...earlier,
    ...conflicts.map((conflict, index) => ({ ...shared, id: `${item.id}.${index}`, conflict })),
  ];
}

/** If the detail has changed again, the notice offers its present value, and not one that nobody has any more. */
export function asItStands(notice: ConflictNotice, copy?: TourCopy): ConflictNotice {
  const { change, conflict } = notice;
  const record = copy && (change.kind === "tour" ? copy.tour : findRecord(copy, change.kind, change.id));
  if (!record) return notice;
  const present = sideIn(record, conflict);
  const kept = conflict.kept === "yours" ? conflict.yourFields : conflict.theirFields;
  if (firstDifference(present, kept) === undefined) return notice;

  const entry = copy.changes.find(({ eventId, field }) => eventId === change.id && field in present);
  const theirs = {
    kept: "theirs",
    theirFields: present,
    changedByName: entry?.changedByName ?? null,
  } as const;
  return { ...notice, conflict: amended(conflict, theirs) ?? { ...conflict, kept: "yours" } };
}
