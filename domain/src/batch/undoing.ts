import type { BatchStep } from "./steps";
import { stagedPartsOf, type Workspace } from "./workspace";
import { isMovedField } from "../edits/units";
import { Refusal } from "../refusal";
import type { EditResult } from "../schemas/batch";

const isMove = (step?: BatchStep) => step?.action === "save" && step.fields.some(isMovedField);

/**
 * A lobby call that goes back without its flight would be a day early. So if one edit of times in an undo is
 * refused, none of the undo is saved. Its author may then send the edits that were only held back.
 */
export function keepMoveWhole(space: Workspace, steps: BatchStep[], results: EditResult[]): EditResult[] {
  if (!results.some((result, index) => "error" in result && isMove(steps[index]))) return results;
  for (const records of Object.values(space.records))
    for (const { id } of records.changes()) space.deletedIds.delete(id);
  for (const part of stagedPartsOf(space)) part.discard();
  const { code, message } = new Refusal("held_back");
  return results.map((result) => ("error" in result ? result : { id: result.id, error: { code, message } }));
}
