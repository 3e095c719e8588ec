import * as z from "zod";

import { may } from "../access/permissions";
import { heldEntries } from "../changes/concern";
import { erasureInput } from "../changes/erasing";
import type { ChangeEntry } from "../schemas/change";
import { date, id, instant } from "../schemas/fields";
import type { TourCopy } from "../schemas/tourRead";

/** An erasure that a restore took back, so that anyone on the tour can read its values again. */
export const lostErasureSchema = z.object({
  eventId: id,
  eventDate: date,
  /** Null for all of a deleted event. */
  field: erasureInput.shape.field.unwrap().nullable(),
  erasedAt: instant,
});
export type LostErasure = z.infer<typeof lostErasureSchema>;

/** The erasures among the entries that a backup lacks, with the `earlier` ones, each once. */
export function erasuresAmong(lost: ChangeEntry[], earlier: LostErasure[] = []): LostErasure[] {
  /** Null for an event that was added after the backup, since the backup holds none of its values. */
  function idInBackup(eventId: string | null): string | null {
    const added = lost.find(
      (one) => one.eventId === eventId && one.field === "event" && one.oldValue === null,
    );
    return added ? added.restoredFrom && idInBackup(added.restoredFrom) : eventId;
  }
  const found = lost.flatMap(({ field, newValue, eventDate, changedAt: erasedAt, ...entry }) => {
    const eventId = field === "erased" && idInBackup(entry.eventId);
    if (!eventId) return [];
    return {
      eventId,
      eventDate,
      erasedAt,
      field: erasureInput.safeParse({ field: newValue }).data?.field ?? null,
    };
  });
  return [...new Map([...earlier, ...found.reverse()].map((one) => [one.eventId + one.field, one])).values()];
}

/** The erasures that nobody has repeated yet. Only a planner gets them, since they point to the private values. */
export function erasuresToRepeat(erasures: LostErasure[], copy?: TourCopy): LostErasure[] {
  if (erasures.length === 0 || !copy || !may(copy.tour.role, "plan")) return [];
  const made = heldEntries(copy).filter(({ field }) => field === "erased");
  const isMadeAgain = ({ eventId, field, erasedAt }: LostErasure) =>
    made.some(
      (one) =>
        one.eventId === eventId && one.changedAt >= erasedAt && [field, "event"].includes(one.newValue),
    );
  return erasures.filter((erasure) => !isMadeAgain(erasure));
}
