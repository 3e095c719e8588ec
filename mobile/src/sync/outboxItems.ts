import type { RefusalCode } from "@lobbycall/domain/refusal";

import type { Change, OutboxItem, SingleEdit } from "./outboxSchemas";

// Only the types, so that a launch with an empty outbox builds none of its schemas.
export type { Change, OutboxItem, SingleEdit };

/** The overlay and the rules of the queue know a change only by the edits that it holds. */
export function editsIn(change: Change): SingleEdit[] {
  if (change.kind === "batch") return change.edits;
  return change.kind === "seen" ? [] : [change];
}

/** The item with these edits in place of its own. */
export function withEdits<Item extends OutboxItem>(item: Item, edits: SingleEdit[]): Item {
  const change: Change = item.change;
  return { ...item, change: change.kind === "batch" ? { ...change, edits } : (edits[0] ?? change) };
}

export const restoredBy = (edit: SingleEdit) => ("restore" in edit ? edit.restore : undefined);

export const isUndo = (change: Change) => change.kind === "batch" && change.ifUnchanged;

/** Whether it may be the only copy of something that its author typed. */
export function holdsText({ change }: OutboxItem): boolean {
  return !isUndo(change) && editsIn(change).some((edit) => "set" in edit && !restoredBy(edit));
}

export type ItemThatIs<Status extends OutboxItem["status"]> = Extract<OutboxItem, { status: Status }>;

/** A seen mark travels with the edits, but nobody counts it as one. */
type OfAnEdit = { change: Exclude<Change, { kind: "seen" }> };
export type QueuedEdit = ItemThatIs<"waiting"> & OfAnEdit;
export type RefusedEdit = ItemThatIs<"refused"> & OfAnEdit;
export type ConflictNotice = ItemThatIs<"conflict">;

export function itemsThatAre<Status extends OutboxItem["status"]>(status: Status, items: OutboxItem[]) {
  return items.filter((item): item is ItemThatIs<Status> => item.status === status);
}

export function isEdit<Item extends OutboxItem>(item: Item): item is Item & OfAnEdit {
  return item.change.kind !== "seen";
}

/** Nothing is left to do for such an item but to read its tour. */
export function awaitsRead({ status }: OutboxItem): boolean {
  return status === "sent" || status === "discarded";
}

/** The server did not refuse it but failed on it, so another try may work. */
export const mayRetry = ({ reason }: ItemThatIs<"refused">) => reason === "internal";

/** The edits of an undo that could have been made, but not without leaving half of a move. */
export const heldBackIn = ({ change, reasons }: ItemThatIs<"refused">) =>
  editsIn(change).filter(({ id }) => reasons[id] === "held_back");

/** A server that knows batches refuses their edits one by one, for as long as the tour is there. */
export const isUnknownToServer = ({ change }: OutboxItem, reason: RefusalCode) =>
  change.kind === "batch" && reason === "not_found";

export function isLaidOver({ status }: OutboxItem): boolean {
  return status === "waiting" || status === "sent";
}
