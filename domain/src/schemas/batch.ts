import * as z from "zod";

import { conflictSchema } from "./edit";
import { termsInput } from "../inputs/edit";
import { LIMITS } from "../limits";

export const batchInput = termsInput
  .extend({
    ifUnchanged: z.boolean().nullish(),
    /** Narrows `ifUnchanged` to the fields that each edit names, and takes back a move whole or not at all. */
    isUndo: z.boolean().nullish(),
    // Each is judged by itself, so that a malformed one is refused alone.
    edits: z
      .array(
        z.unknown().meta({ description: "{kind, id} with {set, base}, {delete: true} or {restore: ID}" }),
      )
      .max(LIMITS.editsPerBatch, "too_many_edits"),
  })
  .refine(({ ifUnchanged, cursor }) => !ifUnchanged || cursor, { error: "required", path: ["cursor"] });
export type Batch = z.infer<typeof batchInput>;
export type BatchTerms = Omit<Batch, "edits">;

const editResultSchema = z.union([
  z.object({
    id: z.string(),
    error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
  }),
  z.object({ id: z.string(), conflicts: z.array(conflictSchema) }),
]);
export type EditResult = z.infer<typeof editResultSchema>;

export const batchAnswerSchema = z.object({ results: z.array(editResultSchema) });
