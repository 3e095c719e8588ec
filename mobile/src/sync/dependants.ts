import { pick } from "@lobbycall/domain/edits/merge";

import { rulesOf } from "./editedKinds";
import { editsIn, type OutboxItem, type SingleEdit } from "./outboxItems";

const pointsTo = (edit: SingleEdit, side: "set" | "base") =>
  "set" in edit && edit.kind !== "tour" ? rulesOf(edit.kind).pointsTo(edit[side]) : [];

/** What one edit gives and another takes, each as a list of names. */
type Link = { gives(edit: SingleEdit): string[]; takes(edit: SingleEdit): string[] };

/** An edit cannot be saved without the one that adds its record, or a record that it names. */
const BY_RECORD: Link = {
  gives: (edit) => ("isNew" in edit && edit.isNew ? [edit.id] : []),
  takes: (edit) => [edit.id, ...pointsTo(edit, "set")],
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

function followingFrom(first: OutboxItem, later: OutboxItem[], links: Link[]): OutboxItem[] {
  const namesOf = ({ change }: OutboxItem, side: keyof Link) =>
    editsIn(change).flatMap((edit) => links.flatMap((link) => link[side](edit)));
  const given = new Set(namesOf(first, "gives"));
  return later.filter((item) => {
    if (!namesOf(item, "takes").some((name) => given.has(name))) return false;
    for (const name of namesOf(item, "gives")) given.add(name);
    return true;
  });
}

/** The later items that build on this one, directly or through each other. */
export const dependantsOf = (item: OutboxItem, later: OutboxItem[]) =>
  followingFrom(item, later, [BY_RECORD, BY_VALUE, BY_MOVE]);

/** Those of its dependants that would fail, or do harm, if this item were never saved. */
export const lostWithout = (item: OutboxItem, later: OutboxItem[]) =>
  followingFrom(item, later, [BY_RECORD, BY_MOVE]);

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
  return later.flatMap((item) => {
    const { change } = item;
    const before = "set" in change && valuesBefore.get(change.id);
    if (!before) return [];
    const seen = Object.keys(change.base).filter((field) => field in before && !Array.isArray(before[field]));
    const base = { ...change.base, ...pick(before, seen) };
    // Whoever comes after this edit saw its value.
    for (const field of Object.keys(change.set)) delete before[field];
    return seen.length > 0 ? [{ ...item, change: { ...change, base } }] : [];
  });
}
