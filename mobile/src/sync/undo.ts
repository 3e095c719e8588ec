import { heldEntries } from "@lobbycall/domain/changes/concern";
import { byNewest } from "@lobbycall/domain/changes/earlier";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { EDITED_KINDS, type EditedKind, KINDS, type RecordOf } from "@lobbycall/domain/tours/kinds";

import { rulesOf } from "./editedKinds";
import type { Revision } from "./revisions";

/** The opposite of a save. Whatever others have changed after `cursor` is left alone. */
export type Undo = { tourId: string; cursor: string; revisions: Revision[] };

const byId = (records: RecordOf<EditedKind>[]) => new Map(records.map((record) => [record.id, record]));

/** A save leaves nearly all of a list's records in their places, and those need no looking up. */
const notInPlace = (records: RecordOf<EditedKind>[], others: RecordOf<EditedKind>[]) =>
  records.filter((record, index) => record !== others[index]);

/**
 * The revisions that lead from a copy back to how it was. What was deleted is restored, under a new id.
 * `copyAfter` gives the copy with some of them made: a party that is put back takes its events along, and only
 * what that leaves different needs a revision of its own.
 */
export function revisionsBack(
  copyAfter: (revisions: Revision[]) => TourCopy,
  before: TourCopy,
  newId: () => string,
): Revision[] {
  const restoredAs = new Map<unknown, string>();
  const renamed = (value: unknown): unknown =>
    Array.isArray(value) ? value.map(renamed) : (restoredAs.get(value) ?? value);
  const withNewIds = (record: object): object =>
    Object.fromEntries(Object.entries(record).map(([field, value]) => [field, renamed(value)]));

  const revisions: Revision[] = [];
  // They come last, and a leg after its events, so that none takes along what is being moved out of it.
  const deletions: Revision[] = [];
  for (const list of EDITED_KINDS) {
    const kind = KINDS[list].edits.name;
    const saved = copyAfter(revisions)[list];
    const added = byId(notInPlace(saved, before[list]));
    for (const record of notInPlace(before[list], saved)) {
      const { id } = record;
      const present = added.get(id);
      added.delete(id);
      if (present === record) continue;
      const fields = withNewIds(record);
      if (present) revisions.push({ kind, id, before: present, after: fields } as Revision);
      else {
        const restoration = {
          kind,
          id: newId(),
          restore: id,
          subject: rulesOf(kind).subjectOf(record),
          fields,
        };
        restoredAs.set(id, restoration.id);
        revisions.push(restoration);
      }
    }
    for (const id of added.keys()) deletions.push({ kind, id, delete: true });
  }
  return [...revisions, ...deletions.reverse()];
}

/** Why the events that an undo cancels again were cancelled before, if it is the same for all of them. */
export function formerReason(revisions: Revision[], copy: TourCopy): string | null {
  const cancellations = heldEntries(copy)
    .filter(({ field, newValue }) => field === "cancelled" && newValue === "true")
    .sort(byNewest);
  const reasons = revisions.flatMap((revision) =>
    revision.kind === "event" &&
    "after" in revision &&
    revision.after.cancelled &&
    !revision.before?.cancelled
      ? [cancellations.find(({ eventId }) => eventId === revision.id)?.reason]
      : [],
  );
  return new Set(reasons).size === 1 ? (reasons[0] ?? null) : null;
}
