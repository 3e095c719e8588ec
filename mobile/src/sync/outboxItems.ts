import { isRefusalCode, type RefusalCode } from "@lobbycall/domain/refusal";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { id, instant } from "@lobbycall/domain/schemas/fields";
import type { EditedKind } from "@lobbycall/domain/tours/kinds";
import * as z from "zod";

import { type FieldsOf, KIND_NAMES, subjectSchema } from "./editedKinds";

type EditedValue = { [K in EditedKind]: FieldsOf<K>[keyof FieldsOf<K>] }[EditedKind];

/** The values are the server's to judge: one that it refuses is set aside, where its author can still read it. */
const values = z.record(z.string(), z.unknown()) as z.ZodType<Partial<Record<string, EditedValue>>>;
const difference = { set: values, base: values };

const about = { id, subject: subjectSchema };
const aboutRecord = { kind: z.enum(KIND_NAMES), ...about };

const deletionSchema = z.object({ ...aboutRecord, delete: z.literal(true) });
const recordEditSchema = z.object({
  ...aboutRecord,
  isNew: z.boolean(),
  ...difference,
  /** The deleted record that this one brings back. The server has its values, so `set` only shows it meanwhile. */
  restore: id.optional(),
});
const fieldEditSchema = z.union([
  recordEditSchema,
  z.object({ kind: z.literal("tour"), ...about, ...difference }),
]);

const singleEditSchema = z.union([deletionSchema, fieldEditSchema]);
/** An edit or a deletion of one thing. */
export type SingleEdit = z.infer<typeof singleEditSchema>;

const batchSchema = z.object({
  kind: z.literal("batch"),
  edits: z.array(singleEditSchema),
  reason: z.string().nullable(),
  tellPromoters: z.boolean(),
  /** Set for an Undo, which leaves alone whatever others have changed since the item's `cursor`. */
  ifUnchanged: z.boolean(),
});

const changeSchema = z.union([
  singleEditSchema,
  batchSchema,
  z.object({ kind: z.literal("seen"), changedAt: instant, eventIds: z.array(id).optional() }),
]);
/** What one item asks of the server, in one request. */
export type Change = z.infer<typeof changeSchema>;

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

const refusalCode = z.custom<RefusalCode>(isRefusalCode);

const made = {
  /** An edit's `editId`. */
  id: z.string(),
  tourId: id,
  /** Its place in the queue. The device's clock cannot give that, since it may be set back. */
  order: z.number(),
  /** By the device's clock, and moved along when that is set. */
  madeAt: z.number(),
  /** The server's time in the last answer before it was made, and how long before that was by the device's clock. */
  lastContact: z.object({ serverTime: z.number(), agoMs: z.number() }).optional(),
  /** How far its author had read the tour. */
  cursor: instant.nullable(),
};

export const outboxItemSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("waiting"), ...made, change: changeSchema }),
  // The server has it. It stays laid over the copy until a read that includes it has been stored.
  z.object({ status: z.literal("sent"), ...made, change: changeSchema }),
  // Taken back by its author. It stays until the next read, or another tab would take it for sent.
  z.object({ status: z.literal("discarded"), ...made, change: changeSchema }),
  z.object({
    status: z.literal("refused"),
    ...made,
    change: changeSchema,
    reason: refusalCode,
    /** For the refused part of a batch: each record's own reason, by its id. */
    reasons: z.record(z.string(), refusalCode),
    /** A sheet has yet to tell its author. */
    isUntold: z.boolean(),
    /** The id of the item that it depends on, and was set aside with. */
    setAsideWith: z.string().nullable(),
  }),
  z.object({
    status: z.literal("conflict"),
    ...made,
    change: fieldEditSchema,
    conflict: conflictSchema,
    /** Whether the edit also changed fields that nobody disputed. */
    isRestSaved: z.boolean(),
  }),
]);
export type OutboxItem = z.infer<typeof outboxItemSchema>;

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

/** A server that knows batches refuses their edits one by one, for as long as the tour is there. */
export const isUnknownToServer = ({ change }: OutboxItem, reason: RefusalCode) =>
  change.kind === "batch" && reason === "not_found";

export function isLaidOver({ status }: OutboxItem): boolean {
  return status === "waiting" || status === "sent";
}
