import type { Difference } from "@lobbycall/domain/edits/editBetween";
import { isRefusalCode, type RefusalCode } from "@lobbycall/domain/refusal";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { type EventFields, eventTypeSchema } from "@lobbycall/domain/schemas/event";
import { date, id, instant } from "@lobbycall/domain/schemas/fields";
import type { LegFields } from "@lobbycall/domain/schemas/leg";
import type { TourFields } from "@lobbycall/domain/schemas/tour";
import * as z from "zod";

/** The values are the server's to judge: one that it refuses is set aside, where its author can still read it. */
function difference<Fields>() {
  const fields = z.record(z.string(), z.unknown()) as z.ZodType<Difference<Fields>["set"]>;
  return { set: fields, base: fields };
}

/** What an edit is about, kept with it so that it stays readable after its record has gone. */
const subjectSchema = z.object({
  title: z.string(),
  date: date.nullable(),
  type: eventTypeSchema.nullable(),
});
export type Subject = z.infer<typeof subjectSchema>;

const about = { id, subject: subjectSchema };

const fieldChangeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("event"), ...about, isNew: z.boolean(), ...difference<EventFields>() }),
  z.object({ kind: z.literal("leg"), ...about, isNew: z.boolean(), ...difference<LegFields>() }),
  z.object({ kind: z.literal("tour"), ...about, ...difference<TourFields>() }),
]);
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const changeSchema = z.discriminatedUnion("kind", [
  fieldChangeSchema,
  z.object({ kind: z.literal("deleteEvent"), ...about }),
  z.object({ kind: z.literal("deleteLeg"), ...about }),
  z.object({ kind: z.literal("seen"), changedAt: instant }),
]);
export type Change = z.infer<typeof changeSchema>;

const made = {
  /** An edit's `editId`. */
  id: z.string(),
  tourId: id,
  /** Its place in the queue. The device's clock cannot give that, since it may be set back. */
  order: z.number(),
  /** By the device's clock. */
  madeAt: z.number(),
};

export const outboxItemSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("waiting"), ...made, change: changeSchema }),
  // The server has it. It stays laid over the copy until a read that includes it has been stored.
  z.object({ status: z.literal("sent"), ...made, change: changeSchema }),
  z.object({
    status: z.literal("refused"),
    ...made,
    change: changeSchema,
    reason: z.custom<RefusalCode>(isRefusalCode),
  }),
  z.object({
    status: z.literal("conflict"),
    ...made,
    change: fieldChangeSchema,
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

export function isLaidOver({ status }: OutboxItem): boolean {
  return status === "waiting" || status === "sent";
}
