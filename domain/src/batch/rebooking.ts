import type { Paced } from "./paced";
import type { BatchStep } from "./steps";
import { stagedPartsOf, type Workspace } from "./workspace";
import { Refusal } from "../refusal";

/**
 * Whether an edit rebooks a flight, and is neither refused nor beaten by another rebooking. Only running the edit
 * tells, so this runs its `staging` and then discards the result. The workspace must have nothing staged yet.
 */
export function* tryingRebooking(space: Workspace, step: BatchStep, staging: Paced<unknown>): Paced<boolean> {
  const flight = space.records.events.get(step.id);
  const setsStart = step.action === "save" && step.fields.includes("startLocal");
  if (!setsStart || flight?.record.type !== "journey_flight") return false;
  try {
    yield* staging;
    return space.records.events.get(step.id)?.stamps.rebooked !== flight.stamps.rebooked;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  } finally {
    for (const part of stagedPartsOf(space)) part.discard();
  }
}
