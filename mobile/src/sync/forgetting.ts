import { may } from "@lobbycall/domain/access/permissions";
import { heldEntries } from "@lobbycall/domain/changes/concern";
import { ERASED_TEXT, erasedFieldsOf, isDisputeOver } from "@lobbycall/domain/changes/erasing";
import { isSame } from "@lobbycall/domain/edits/merge";
import type { EventField } from "@lobbycall/domain/events/fields";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";

import { findRecord } from "./editedKinds";
import {
  type ConflictNotice,
  editsIn,
  type OutboxItem,
  restoredBy,
  type SingleEdit,
  withEdits,
} from "./outboxItems";
import { keepIfEqual } from "./records";

// Beside what its author typed, an edit holds what they saw. That must go when it is not theirs to see any more.

function onlyTyped(edit: SingleEdit): SingleEdit {
  const subject = { title: "", date: null, type: edit.subject.type };
  if (!("set" in edit)) return { ...edit, subject };
  const typed = Object.entries(edit.set).filter(([field, value]) => !isSame(value, edit.base[field]));
  return { ...edit, subject, set: restoredBy(edit) ? {} : Object.fromEntries(typed), base: {} };
}

export function withOnlyTyped(item: OutboxItem): OutboxItem {
  return withEdits(item, editsIn(item.change).map(onlyTyped));
}

type Erased = { fields: EventField[]; present?: TourEvent; isGone(value: unknown): boolean };

/** What was erased of an event after an item's author last read the tour. */
function erasedSince({ cursor }: OutboxItem, eventId: string, copy: TourCopy, typed: unknown[]): Erased {
  const entries = heldEntries(copy).filter((entry) => entry.eventId === eventId);
  const fields = entries.filter(({ changedAt }) => changedAt > (cursor ?? "")).flatMap(erasedFieldsOf);
  const present = copy.events.find(({ id }) => id === eventId);
  const known = [...Object.values(present ?? {}), ...entries.map(({ oldValue }) => oldValue), ...typed];
  return { fields, present, isGone: (value) => typeof value === "string" && !known.includes(value) };
}

/** An erased base still differs from the present value, so the edit is told of the conflict as before. */
function editWithout({ fields, present, isGone }: Erased, edit: SingleEdit): SingleEdit {
  if (fields.length === 0) return edit;
  if (!present) return onlyTyped(edit);
  const subject = fields.includes("title") ? { ...edit.subject, title: present.title } : edit.subject;
  if (!("base" in edit)) return { ...edit, subject };
  const gone = fields.filter((field) => isGone(edit.base[field]));
  const standIns = Object.fromEntries(gone.map((field) => [field, field === "title" ? ERASED_TEXT : null]));
  return { ...edit, subject, base: { ...edit.base, ...standIns } };
}

/** Null if there is nothing left to choose. A value that lost is its author's only copy, and stays. */
function conflictWithout({ fields, present, isGone }: Erased, conflict: Conflict): Conflict | null {
  if (!isDisputeOver(fields, conflict) || !Object.values(conflict.theirFields).some(isGone)) return conflict;
  if (conflict.kept === "yours" || !present) return null;
  const disputed = Object.entries(present).filter(([field]) => field in conflict.theirFields);
  const theirFields = Object.fromEntries(disputed) as Conflict["theirFields"];
  return { ...conflict, theirFields, theirs: theirFields[conflict.field] ?? null };
}

/** What stays of a notice whose record is hidden: its author's value if that lost, under Not saved. */
function lostTextOf({ conflict, isRestSaved, change, ...item }: ConflictNotice): OutboxItem | null {
  if (conflict.kept === "yours") return null;
  const set = Object.fromEntries(
    Object.entries(change.set).filter(([field]) => field in conflict.yourFields),
  );
  const refusal = { reason: "not_found", reasons: {}, isUntold: false, setAsideWith: null } as const;
  return { ...item, ...refusal, status: "refused", change: onlyTyped({ ...change, set }) };
}

/** Clears the items of what a planner has erased, and of the records that a promoter may not see. */
export function afterReading(items: OutboxItem[], copy: TourCopy): { put: OutboxItem[]; drop: OutboxItem[] } {
  const ofTour = items.filter(({ tourId }) => tourId === copy.tour.id);
  const typed = ofTour
    .flatMap(({ change }) => editsIn(change))
    .flatMap((edit) => ("set" in edit ? Object.values(edit.set) : []));
  const erasures = heldEntries(copy).filter(({ field }) => field === "erased");
  const erasedIds = new Set(erasures.map(({ eventId }) => eventId));
  const isHidden = ({ kind, id }: SingleEdit) =>
    !may(copy.tour.role, "seeEverything") && kind !== "tour" && !findRecord(copy, kind, id);

  function clear(item: OutboxItem): OutboxItem | null {
    const erased = (id: string) => erasedSince(item, id, copy, typed);
    const isLost = (edit: SingleEdit) =>
      item.status === "refused" && ((item.reasons[edit.id] ?? item.reason) === "not_found" || isHidden(edit));
    const edits = editsIn(item.change).map((edit) => {
      if (isLost(edit)) return onlyTyped(edit);
      return erasedIds.has(edit.id) ? editWithout(erased(edit.id), edit) : edit;
    });
    if (item.status !== "conflict") return withEdits(item, edits);
    if (isHidden(item.change)) return lostTextOf(item);
    const conflict = conflictWithout(erased(item.change.id), item.conflict);
    return conflict && { ...withEdits(item, edits), conflict };
  }

  const outcomes = ofTour.map((item) => ({ item, cleared: clear(item) }));
  return {
    put: outcomes.flatMap(({ item, cleared }) =>
      cleared && keepIfEqual(item, cleared) !== item ? cleared : [],
    ),
    drop: outcomes.flatMap(({ item, cleared }) => (cleared ? [] : item)),
  };
}
