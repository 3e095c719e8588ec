import { type Loss, mendedRecord } from "@lobbycall/domain/rollback/losses";
import type { Rollback } from "@lobbycall/domain/rollback/rollback";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type EditedKind, KINDS } from "@lobbycall/domain/tours/kinds";

import type { Revision } from "./revisions";

/** Members, documents and flight reports have routes of their own, and are put right by hand. */
export function canBeSentAgain(loss: Loss): loss is Loss<EditedKind> {
  const isOnlyReport = loss.fields.length === 1 && loss.fields[0] === "flightStatus";
  return KINDS[loss.kind].edits !== null && !isOnlyReport;
}

/** The revisions that put these losses right. */
export function revisionsMending(losses: Loss<EditedKind>[], rollback: Rollback, copy: TourCopy): Revision[] {
  const chosen = new Set(losses.map(({ id }) => id));
  const edits: Revision[] = [];
  const deletions: Revision[] = [];
  for (const loss of losses) {
    const { id, present: before } = loss;
    const kind = KINDS[loss.kind].edits.name;
    const after = mendedRecord(loss, rollback, copy);
    if (after) edits.push({ kind, id, before, after } as Revision);
    // A leg would take along the events that are to stay, such as one that was added since the restore.
    else if (!copy.events.some((event) => event.legId === id && !chosen.has(event.id)))
      deletions.push({ kind, id, delete: true });
  }
  return [...edits, ...deletions.reverse()];
}
