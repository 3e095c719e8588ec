import { decidingStep } from "@lobbycall/domain/batch/decideBatch";
import type { BatchStep } from "@lobbycall/domain/batch/steps";
import type { BatchTerms } from "@lobbycall/domain/schemas/batch";

import { loadWorkspace } from "./loadWorkspace";
import { storeWorkspace } from "./storeWorkspace";
import { mapGivingWay, runGivingWay } from "../../platform/longLists";
import type { MemberWrite } from "../writing/writeTour";

/** A batch that the server puts together itself. The refusal of any edit is that of the whole. */
export async function saveAllOrNone(
  write: MemberWrite,
  steps: BatchStep[],
  terms: Partial<BatchTerms> = {},
): Promise<void> {
  const space = await loadWorkspace(write, { editId: write.save.editId, ...terms }, steps);
  await mapGivingWay(steps, (step) => runGivingWay(decidingStep(space, step)));
  await storeWorkspace(write, space);
}
