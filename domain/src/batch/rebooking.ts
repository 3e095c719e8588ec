import type { BatchStep } from "./steps";
import type { EditOf, Workspace } from "./workspace";
import { withChanges } from "../edits/merge";
import { isRebooked } from "../edits/mergeEvent";
import type { EventFields } from "../inputs/event";
import { Refusal } from "../refusal";

/** Whether an edit is meant to rebook a flight. What moves in the same batch then moves with that flight. */
export function rebooksFlight({ records }: Workspace, step: BatchStep): boolean {
  if (step.action !== "save" || !step.fields.includes("startLocal")) return false;
  const event = records.events.get(step.id)?.record;
  if (event?.type !== "journey_flight") return false;
  try {
    const { set, base } = step.validated() as EditOf<"events">;
    const seen = withChanges<EventFields>(event, base);
    return isRebooked(seen, withChanges(seen, set));
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}
