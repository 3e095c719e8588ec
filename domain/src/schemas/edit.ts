import * as z from "zod";

/** What someone changed (`set`), and what they saw in those fields when they did (`base`). */
export type Edit<Fields> = {
  editId: string;
  ageMs?: number | null;
  set: Partial<Fields>;
  base?: Partial<Fields> | null;
};

export function editInput<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  return z.object({
    editId: z.string().regex(/^[!-~]{1,100}$/),
    ageMs: z.number().nullish(),
    set: fields.partial(),
    base: fields.partial().nullish(),
  });
}

const value = z.union([z.string(), z.number(), z.null()]);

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
