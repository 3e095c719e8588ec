import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { nextCursor } from "@lobbycall/domain/tours/cursor";

import { editsIn, type OutboxItem } from "./outboxItems";

/**
 * Why an event was cancelled, and that one was restored, is told only by entries.
 * These stand in for the server's until it has answered. Newest first.
 */
export function pendingEntries(
  { cursor, members }: TourCopy,
  items: OutboxItem[],
  userId: string,
): ChangeEntry[] {
  const changedByName = members.find((member) => member.userId === userId)?.displayName ?? null;
  const entries = items.flatMap(({ id: editId, tourId, madeAt, change }) =>
    editsIn(change).flatMap((edit): ChangeEntry | [] => {
      const { title, date, type } = edit.subject;
      if (edit.kind !== "event" || !("set" in edit) || !date) return [];
      const { cancelled } = edit.set;
      if (edit.isNew ? !edit.restore : cancelled === undefined) return [];
      const values = edit.isNew
        ? ({ field: "event", oldValue: null, newValue: title } as const)
        : ({ field: "cancelled", oldValue: String(!cancelled), newValue: String(cancelled) } as const);
      return {
        id: `${editId}.${edit.id}`,
        tourId,
        documentId: null,
        eventId: edit.id,
        eventTitle: title,
        eventDate: date,
        eventType: type,
        ...values,
        alsoReplaced: null,
        editId,
        changedBy: userId,
        changedByName,
        changedAt: nextCursor(cursor, madeAt),
        reason: change.kind === "batch" ? change.reason : null,
        restoredFrom: edit.restore ?? null,
      };
    }),
  );
  return entries.reverse();
}
