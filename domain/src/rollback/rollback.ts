import * as z from "zod";

import { erasuresAmong, lostErasureSchema } from "./erasures";
import { differingFields, withFieldsOf } from "./fields";
import { may } from "../access/permissions";
import { heldEntries } from "../changes/concern";
import { TOUR_FIELDS } from "../edits/editTour";
import { documentSchema } from "../schemas/document";
import { eventSchema, type TourEvent } from "../schemas/event";
import { id, instant } from "../schemas/fields";
import { legSchema } from "../schemas/leg";
import { memberSchema } from "../schemas/member";
import { partySchema } from "../schemas/party";
import { tourSchema } from "../schemas/tour";
import type { TourCopy } from "../schemas/tourRead";
import type { ServerInfo } from "../schemas/user";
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
  erasures: z.array(lostErasureSchema),
});
export type Rollback = z.infer<typeof rollbackSchema>;

export function pairsOf(list: <K extends Kind>(kind: K) => Pair<K>[]): Pairs {
  return Object.fromEntries(ALL_KINDS.map((kind) => [kind, list(kind)])) as Pairs;
}

/** A save that had to wait for the backup is missing from it, though dated a little before it. */
export function mayBeLost(savedAt: string, backupAt: string): boolean {
  return Date.parse(savedAt) > Date.parse(backupAt) - MINUTE;
}

/** The restore that took what happened at this time, if one did. */
export function restoreThatTook({ restores }: Pick<ServerInfo, "restores">, time: string) {
  return restores.find(({ backupAt, restoredAt }) => backupAt < time && time < restoredAt);
}

type Held = Pick<TourCopy, "tour" | "changes" | "earlierChanges" | Kind>;

/**
 * How far the device had followed the history that was restored. That is to the backup's time, unless an older backup
 * was restored first: then the restored feed has entries that the device's page skips.
 */
function followedUpTo(held: Held, restored: TourCopy | null, backupAt: string): string {
  if (!restored || !may(held.tour.role, "seeEverything")) return backupAt;
  const known = new Set(held.changes.map(({ changedAt }) => changedAt));
  const saves = restored.changes.map(({ changedAt }) => changedAt).filter((at) => at <= backupAt);
  const lastShared = saves.find((at) => known.has(at));
  return lastShared && lastShared !== saves[0] ? lastShared : backupAt;
}

/** `toldOf` has the events and documents that the restored server's feed tells of after `knownUpTo`. */
type Restored = { backupAt: string; knownUpTo: string; toldOf: Set<string | null> };

const newsOf = ({ updatedAt, flightStatus }: TourEvent) => [updatedAt, flightStatus?.fetchedAt ?? updatedAt];

/** Legs and parties have no time to go by. */
const unlessBackupIsAhead = ({ restored }: Pair, { backupAt, knownUpTo }: Restored) =>
  !restored || knownUpTo === backupAt;

/** Whether a difference comes of the restore. A device that was away also gets what people have done since. */
const IS_LOSS: { [K in Kind]: (pair: Pair<K>, restored: Restored) => boolean } = {
  legs: unlessBackupIsAhead,
  parties: unlessBackupIsAhead,
  members: ({ held, restored }, { backupAt, knownUpTo }) =>
    held
      ? restored !== null || mayBeLost(held.invitedAt, backupAt) || held.formerIds.length > 0
      : restored?.status === "active" && restored.invitedAt <= knownUpTo,
  events({ id, held, restored }, { backupAt, knownUpTo, toldOf }) {
    if (!held) return restored !== null && restored.updatedAt <= knownUpTo;
    const isUntouched = restored ? restored.updatedAt <= knownUpTo && !toldOf.has(id) : false;
    return (
      isUntouched ||
      ((restored !== null || !toldOf.has(id)) && newsOf(held).some((at) => mayBeLost(at, backupAt)))
    );
  },
  documents: ({ id, restored }, { knownUpTo, toldOf }) =>
    !toldOf.has(id) && (restored?.createdAt ?? "") <= knownUpTo,
};

/** What an earlier restore took of a record, with whatever was done to it since. */
function asIfNotRestored<K extends Kind>(kind: K, { held, restored }: Pair<K>, present: RecordOf<K> | null) {
  if (!restored) return present ?? held;
  return held && present && withFieldsOf(held, present, differingFields(kind, present, restored));
}

/** `restored` is null if the tour is gone from the list, and then all of it is kept. What an `earlier` restore took stays listed. */
export function rollbackBetween(
  held: Held,
  restored: TourCopy | null,
  backupAt: string,
  earlier?: Rollback,
): Rollback {
  const knownUpTo = followedUpTo(held, restored, backupAt);
  const entries = restored ? heldEntries(restored) : [];
  const since = entries.filter(({ changedAt }) => changedAt > knownUpTo);
  const toldOf = new Set(since.map(({ documentId, eventId }) => documentId ?? eventId));

  function lostPairs<K extends Kind>(kind: K): Pair<K>[] {
    const before = new Map<string, RecordOf<K> | null>(recordsById(held, kind));
    const after = recordsById(restored, kind);
    const listed: Pair<K>[] = earlier?.pairs[kind] ?? [];
    const listedIds = new Set(listed.map(({ id }) => id));
    for (const pair of listed) before.set(pair.id, asIfNotRestored(kind, pair, before.get(pair.id) ?? null));

    const differs = ({ held, restored }: Pair<K>) =>
      held && restored ? differingFields(kind, held, restored).length > 0 : held !== restored;
    const staysListed = ({ id, restored }: Pair<K>) => listedIds.has(id) && (restored || !toldOf.has(id));
    // What a promoter's device lacked had not been deleted: it was never theirs to see.
    const mayBeBack =
      may(held.tour.role, "seeEverything") || held.tour.role === restored?.tour.role ? after.keys() : [];
    return [...new Set([...before.keys(), ...mayBeBack])]
      .map((id) => ({ id, held: before.get(id) ?? null, restored: after.get(id) ?? null }))
      .filter(differs)
      .filter(
        (pair) => !restored || staysListed(pair) || IS_LOSS[kind](pair, { backupAt, knownUpTo, toldOf }),
      );
  }

  const unchanged = TOUR_FIELDS.filter((field) => held.tour[field] === restored?.tour[field]);
  const tour = withFieldsOf(held.tour, earlier?.tour ?? held.tour, unchanged);
  const lostEntries = heldEntries(held).filter(({ changedAt, field }) =>
    field === "erased" ? mayBeLost(changedAt, backupAt) : changedAt > backupAt,
  );
  const erasures = erasuresAmong(lostEntries, earlier?.erasures);
  return { backupAt, tour, cursor: restored?.cursor ?? null, pairs: pairsOf(lostPairs), erasures };
}

/** Once a tour that was missing is there again, all that was held of it is compared with how it is. */
export function rollbackOnReturn(rollback: Rollback, copy: TourCopy): Rollback {
  const { tour, pairs, backupAt, cursor, erasures } = rollback;
  if (cursor) return rollback;
  function heldOf<K extends Kind>(kind: K): RecordOf<K>[] {
    const ofKind: Pair<K>[] = pairs[kind];
    return ofKind.flatMap(({ held }) => (held ? [held] : []));
  }
  const held = { tour, changes: [], earlierChanges: [], ...listsOf(heldOf) };
  return { ...rollbackBetween(held, copy, backupAt), erasures };
}

export function recordsById<K extends Kind>(
  copy: Pick<TourCopy, Kind> | null | undefined,
  kind: K,
): Map<string, RecordOf<K>> {
  const records: RecordOf<K>[] = copy?.[kind] ?? [];
  return new Map(records.map((record) => [keyOf(kind, record), record]));
}
