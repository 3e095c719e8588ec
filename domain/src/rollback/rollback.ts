import * as z from "zod";

import { differingFields } from "./fields";
import { may } from "../access/permissions";
import { heldEntries } from "../changes/concern";
import { documentSchema } from "../schemas/document";
import { eventSchema, type TourEvent } from "../schemas/event";
import { id, instant } from "../schemas/fields";
import { legSchema } from "../schemas/leg";
import { memberSchema } from "../schemas/member";
import { partySchema } from "../schemas/party";
import { tourSchema } from "../schemas/tour";
import type { TourCopy } from "../schemas/tourRead";
import { MINUTE } from "../time/dates";
import { ALL_KINDS, keyOf, type Kind, listsOf, type RecordOf } from "../tours/kinds";

/** A record as a device held it, and as the restored server first sent it. Null where it did not exist. */
export type Pair<K extends Kind = Kind> = {
  id: string;
  held: RecordOf<K> | null;
  restored: RecordOf<K> | null;
};
type Pairs = { [K in Kind]: Pair<K>[] };

const pairsSchema = <Schema extends z.ZodType>(record: Schema) =>
  z.array(z.object({ id, held: record.nullable(), restored: record.nullable() }));

/** What a device held of a tour beyond the backup that its server went back to. It may be the only copy. */
export const rollbackSchema = z.object({
  backupAt: instant,
  /** As it was held. */
  tour: tourSchema,
  /** The restored server's, when the device first read it. Null while the whole tour is missing there. */
  cursor: instant.nullable(),
  pairs: z.object({
    legs: pairsSchema(legSchema),
    members: pairsSchema(memberSchema),
    parties: pairsSchema(partySchema),
    events: pairsSchema(eventSchema),
    documents: pairsSchema(documentSchema),
  }) satisfies z.ZodType<Pairs> as z.ZodType<Pairs>,
});
export type Rollback = z.infer<typeof rollbackSchema>;

export function pairsOf(list: <K extends Kind>(kind: K) => Pair<K>[]): Pairs {
  return Object.fromEntries(ALL_KINDS.map((kind) => [kind, list(kind)])) as Pairs;
}

/** A save that had to wait for the backup is missing from it, though dated a little before it. */
export function mayBeLost(savedAt: string, backupAt: string): boolean {
  return Date.parse(savedAt) > Date.parse(backupAt) - MINUTE;
}

/** `toldOf` has the events and documents that the restored server's feed tells of after the backup's time. */
type Restored = { backupAt: string; toldOf: Set<string | null> };

const newsOf = ({ updatedAt, flightStatus }: TourEvent) => [updatedAt, flightStatus?.fetchedAt ?? updatedAt];

/** Whether a difference comes of the restore. A device that was away also gets what people have done since. */
const IS_LOSS: { [K in Kind]: (pair: Pair<K>, restored: Restored) => boolean } = {
  legs: () => true,
  parties: () => true,
  members: ({ held, restored }, { backupAt }) =>
    held
      ? restored !== null || mayBeLost(held.invitedAt, backupAt) || held.formerIds.length > 0
      : restored?.status === "active" && restored.invitedAt <= backupAt,
  events({ id, held, restored }, { backupAt, toldOf }) {
    if (!held) return restored !== null && restored.updatedAt <= backupAt;
    const isUntouched = restored ? restored.updatedAt <= backupAt && !toldOf.has(id) : false;
    return (
      isUntouched ||
      ((restored !== null || !toldOf.has(id)) && newsOf(held).some((at) => mayBeLost(at, backupAt)))
    );
  },
  documents: ({ id, restored }, { backupAt, toldOf }) =>
    !toldOf.has(id) && (restored?.createdAt ?? "") <= backupAt,
};

/** `restored` is null if the tour is gone from the list, and then all of it is kept. What an `earlier` restore took stays listed. */
export function rollbackBetween(
  held: Pick<TourCopy, "tour" | Kind>,
  restored: TourCopy | null,
  backupAt: string,
  earlier?: Rollback,
): Rollback {
  const entries = restored ? heldEntries(restored) : [];
  const since = entries.filter(({ changedAt }) => changedAt > backupAt);
  const toldOf = new Set(since.map(({ documentId, eventId }) => documentId ?? eventId));

  function lostPairs<K extends Kind>(kind: K): Pair<K>[] {
    const [before, after] = [recordsById(held, kind), recordsById(restored, kind)];
    // What a promoter's device lacked had not been deleted: it was never theirs to see.
    const mayBeBack =
      may(held.tour.role, "seeEverything") || held.tour.role === restored?.tour.role ? after.keys() : [];
    const found = [...new Set([...before.keys(), ...mayBeBack])]
      .map((id) => ({ id, held: before.get(id) ?? null, restored: after.get(id) ?? null }))
      .filter(
        (pair) => !pair.held || !pair.restored || differingFields(kind, pair.held, pair.restored).length > 0,
      )
      .filter((pair) => !restored || IS_LOSS[kind](pair, { backupAt, toldOf }));
    const all: Pair<K>[] = [...(earlier?.pairs[kind] ?? []), ...found];
    return [...new Map(all.map((pair) => [pair.id, pair])).values()];
  }

  return { backupAt, tour: held.tour, cursor: restored?.cursor ?? null, pairs: pairsOf(lostPairs) };
}

/** Once a tour that was missing is there again, all that was held of it is compared with how it is. */
export function rollbackOnReturn(rollback: Rollback, copy: TourCopy): Rollback {
  const { tour, pairs, backupAt, cursor } = rollback;
  if (cursor) return rollback;
  function heldOf<K extends Kind>(kind: K): RecordOf<K>[] {
    const ofKind: Pair<K>[] = pairs[kind];
    return ofKind.flatMap(({ held }) => (held ? [held] : []));
  }
  return rollbackBetween({ tour, ...listsOf(heldOf) }, copy, backupAt);
}

export function recordsById<K extends Kind>(
  copy: Pick<TourCopy, Kind> | null | undefined,
  kind: K,
): Map<string, RecordOf<K>> {
  const records: RecordOf<K>[] = copy?.[kind] ?? [];
  return new Map(records.map((record) => [keyOf(kind, record), record]));
}
