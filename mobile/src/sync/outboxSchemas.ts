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
