import * as z from "zod";

const value = z.union([z.string(), z.number(), z.boolean(), z.null()]);
/** What a field holds, unless it is a list. */
export type FieldValue = z.infer<typeof value>;

export const conflictSchema = z.object({
  field: z.string(),
  kept: z.enum(["yours", "theirs"]),
  yours: value,
  theirs: value,
  changedByName: z.string().nullable(),
  /** Every field that merges as one with `field`: saving one of these takes that side whole. */
  yourFields: z.record(z.string(), value),
  theirFields: z.record(z.string(), value),
});
export type Conflict = z.infer<typeof conflictSchema>;
