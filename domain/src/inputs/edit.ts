import * as z from "zod";

import { instantInput, isBlank, omissible, optionalLine } from "./fields";
import { LIMITS } from "../limits";

/** What an edit says beside its values. The edits of a batch share it. */
export const termsInput = z.object({
  editId: z.string().regex(/^[!-~]{1,100}$/),
  ageMs: z.number().nullish(),
  /** How far its author had read the tour. */
  cursor: omissible(instantInput),
  reason: optionalLine(LIMITS.reason).optional(),
  tellPromoters: z.boolean().nullish(),
});

/** The query of a deletion. Without `ageMs`, it was made now. */
export const deletionInput = termsInput
  .pick({ cursor: true })
  .extend({ ageMs: omissible(z.coerce.number()) });
export type DeletionTerms = z.infer<typeof deletionInput>;

/** What someone changed (`set`), and what they saw in those fields when they did (`base`). */
export type Edit<Fields> = z.infer<typeof termsInput> & {
  set: Partial<Fields>;
  base?: Partial<Fields> | null;
};

function dropBlanks(mayDrop: (key: string, sent: object) => boolean) {
  return (sent: unknown) =>
    sent && typeof sent === "object" && !Array.isArray(sent)
      ? Object.fromEntries(
          Object.entries(sent).filter(([key, value]) => !(mayDrop(key, sent) && isBlank(value))),
        )
      : sent;
}

/**
 * A field that cannot be empty, but is sent so, counts as left out of `base`. In `set` it is refused,
 * unless it takes its default: `defaultsBeside` names the field whose presence gives it one.
 */
export function editInput<Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
  defaultsBeside: Record<string, keyof Shape> = {},
) {
  let neverEmpty: string[] | undefined;
  const findNeverEmpty = () =>
    Object.entries(fields.shape).flatMap(([key, field]) => (z.safeParse(field, null).success ? [] : key));
  const takesDefault = (key: string, sent: object) =>
    Object.entries(defaultsBeside).some(([field, beside]) => field === key && beside in sent);
  return termsInput.extend({
    set: z.preprocess(dropBlanks(takesDefault), fields.partial()),
    base: z
      .preprocess(
        dropBlanks((key) => (neverEmpty ??= findNeverEmpty()).includes(key)),
        fields.partial(),
      )
      .nullish(),
  });
}
