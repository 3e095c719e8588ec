import * as z from "zod";

import type { Paced } from "./paced";
import { termsInput } from "../inputs/edit";
import { idInput, omissible, requiredLine } from "../inputs/fields";
import { partyIdsInput } from "../inputs/party";
import { Refusal } from "../refusal";
import type { Batch } from "../schemas/batch";
import { parseOrRefuse, refusalOf } from "../schemas/fields";
import { EDITED_KINDS, type EditedKind, KINDS } from "../tours/kinds";

/** As much of an edit as the checks before its validation need. Whatever is malformed reads as absent. */
type Outline = { editId: string | null; fields: string[]; legId?: string; partyIds: string[] };

/** One edit of a batch, as the rules take it. */
export type BatchStep = { id: string } & (
  | ({ action: "save"; kind: EditedKind; validated(): unknown } & Outline)
  | { action: "delete"; kind: EditedKind }
  | { action: "restore"; kind: EditedKind; deletedId: string }
  | { action: "refuse"; refusal: Refusal }
);

const outlineSchema = z
  .object({ editId: termsInput.shape.editId.nullable().catch(null), set: z.looseObject({}).catch({}) })
  .catch({ editId: null, set: {} });

export function outlineOf(sent: unknown): Outline {
  const { editId, set } = outlineSchema.parse(sent);
  return {
    editId,
    fields: Object.keys(set),
    legId: set.legId ? idInput.safeParse(set.legId).data : undefined,
    partyIds: (set.partyIds ? partyIdsInput.safeParse(set.partyIds).data : undefined) ?? [],
  };
}

/** Its values are validated last, since an edit that is forbidden is refused as that, however malformed. */
export function savingStep(
  kind: EditedKind,
  id: string,
  sent: unknown,
): Extract<BatchStep, { action: "save" }> {
  const validated = () => parseOrRefuse<unknown>(KINDS[kind].edits.input(), sent);
  return { action: "save", kind, id, validated, ...outlineOf(sent) };
}

const sentEditSchema = z.looseObject({
  kind: z.string(),
  id: idInput,
  delete: z.boolean().nullish(),
  restore: omissible(idInput),
});

/** An id that is no UUID still names its result. */
const sentIdSchema = z.object({ id: requiredLine(100) }).catch({ id: "" });

function stepOf(sent: unknown, terms: object): BatchStep {
  const { data, error } = sentEditSchema.safeParse(sent);
  if (error) return { action: "refuse", ...sentIdSchema.parse(sent), refusal: refusalOf(error) };
  const { id } = data;
  const kind = EDITED_KINDS.find((one) => KINDS[one].edits.name === data.kind);
  if (!kind) return { action: "refuse", id, refusal: new Refusal("invalid", { field: "kind" }) };
  if (data.delete) return { action: "delete", kind, id };
  if (data.restore) return { action: "restore", kind, id, deletedId: data.restore };
  return savingStep(kind, id, Object.assign(data, terms));
}

export function* readingSteps({ edits, ...sentTerms }: Batch): Paced<BatchStep[]> {
  // An edit has no age or cursor of its own, also where its batch has none.
  const terms = { ageMs: undefined, cursor: undefined, ...sentTerms };
  const steps = [];
  for (const sent of edits) {
    steps.push(stepOf(sent, terms));
    yield;
  }
  return steps;
}
