import { pick } from "@lobbycall/domain/edits/merge";
import { isMovedField } from "@lobbycall/domain/edits/units";

import { rulesOf } from "./editedKinds";
import { editsIn, isUndo, type OutboxItem, restoredBy, type SingleEdit, withEdits } from "./outboxItems";
import { haveSameElements } from "./records";

const pointsTo = (edit: SingleEdit, side: "set" | "base") =>
  "set" in edit && edit.kind !== "tour" ? rulesOf(edit.kind).pointsTo(edit[side]) : [];

/** What one edit gives and another takes, each as a list of names. */
type Link = { gives(edit: SingleEdit): string[]; takes(edit: SingleEdit): string[] };

/** An edit cannot be saved without the one that adds its record, or a record that it names. */
const BY_RECORD: Link = {
  gives: (edit) => ("isNew" in edit && edit.isNew ? [edit.id] : []),
  takes: (edit) => [restoredBy(edit) ?? edit.id, ...pointsTo(edit, "set")],
};

/** An edit must not overtake the one whose value its author saw. */
const BY_VALUE: Link = {
  gives: (edit) => ("set" in edit ? Object.keys(edit.set).map((field) => `${edit.id} ${field}`) : []),
  takes: (edit) => ("set" in edit ? Object.keys(edit.base).map((field) => `${edit.id} ${field}`) : []),
};

/** Deleting a leg would take along an event whose move out of it was never saved. */
const BY_MOVE: Link = {
  gives: (edit) => pointsTo(edit, "base").map((id) => `out of ${id}`),
  takes: (edit) => ("delete" in edit ? [`out of ${edit.id}`] : []),
};

const timesSetBy = (edit: SingleEdit) =>
  "set" in edit && Object.keys(edit.set).some(isMovedField) ? [`times of ${edit.id}`] : [];

/** A lobby call that was nudged after an undo would go back a day, though its flight does not. */
const BY_UNDONE_TIMES: Link = { gives: timesSetBy, takes: timesSetBy };

/** Says of later edits, asked in their order, whether they follow from the first, directly or through each other. */
function followingFrom(first: OutboxItem, links: Link[]): (edits: SingleEdit[]) => boolean {
  const namesOf = (edits: SingleEdit[], side: keyof Link) =>
    edits.flatMap((edit) => links.flatMap((link) => link[side](edit)));
  const given = new Set(namesOf(editsIn(first.change), "gives"));
  return (edits) => {
    if (!namesOf(edits, "takes").some((name) => given.has(name))) return false;
    for (const name of namesOf(edits, "gives")) given.add(name);
    return true;
  };
}

/** The later items that build on this one. A batch waits whole, so that it still takes effect as one. */
export function dependantsOf(item: OutboxItem, later: OutboxItem[]): OutboxItem[] {
  const follows = followingFrom(item, [BY_RECORD, BY_VALUE, BY_MOVE]);
  return later.filter(({ change }) => follows(editsIn(change)));
}

/**
 * What would fail, or do harm, if this item were never saved.
 * A batch loses only the edits concerned, as an item of their own, and is `left` with the others.
 */
export function lostWithout(
  item: OutboxItem,
  later: OutboxItem[],
): { lost: OutboxItem[]; left: OutboxItem[] } {
  const follows = followingFrom(item, [
    BY_RECORD,
    BY_MOVE,
    ...(isUndo(item.change) ? [BY_UNDONE_TIMES] : []),
  ]);
  const lost: OutboxItem[] = [];
  const left: OutboxItem[] = [];
  for (const next of later) {
    const going: SingleEdit[] = [];
    const staying: SingleEdit[] = [];
    for (const edit of editsIn(next.change)) (follows([edit]) ? going : staying).push(edit);
    if (going.length === 0) continue;
    if (staying.length > 0) left.push(withEdits(next, staying));
    lost.push(staying.length > 0 ? { ...withEdits(next, going), id: `${next.id}.${item.id}` } : next);
  }
  return { lost, left };
}

/**
 * The later edits whose authors saw a value of a discarded one, based instead on the value before it.
 * The server never had that value, and would report a conflict with nobody. Lists merge by element, and need no help.
 */
export function rebasedWithout(discarded: OutboxItem, later: OutboxItem[]): OutboxItem[] {
  const valuesBefore = new Map(
    editsIn(discarded.change).map((edit) => [
      edit.id,
      "set" in edit ? pick(edit.base, Object.keys(edit.set)) : {},
    ]),
  );
  function rebased(edit: SingleEdit): SingleEdit {
    const before = "set" in edit && valuesBefore.get(edit.id);
    if (!before) return edit;
    const seen = Object.keys(edit.base).filter((field) => field in before && !Array.isArray(before[field]));
    const base = { ...edit.base, ...pick(before, seen) };
    // Whoever comes after this edit saw its value.
    for (const field of Object.keys(edit.set)) delete before[field];
    return seen.length > 0 ? { ...edit, base } : edit;
  }
  return later.flatMap((item) => {
    const edits = editsIn(item.change).map(rebased);
    return haveSameElements(edits, editsIn(item.change)) ? [] : withEdits(item, edits);
  });
}
