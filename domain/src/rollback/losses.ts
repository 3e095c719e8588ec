import { erasuresToRepeat } from "./erasures";
import { differingFields, valueIn, withFieldsOf } from "./fields";
import { type Pair, pairsOf, recordsById, type Rollback, rollbackOnReturn } from "./rollback";
import { may } from "../access/permissions";
import { memberAsSeenBy } from "../access/visibility";
import { heldEntries } from "../changes/concern";
import { promoterIdsOf, settlePeople } from "../crew/nobody";
import { TOUR_FIELDS } from "../edits/editTour";
import type { Member, Role } from "../schemas/member";
import type { TourCopy } from "../schemas/tourRead";
import { ALL_KINDS, type EditedKind, type Kind, type RecordOf } from "../tours/kinds";

/** One way in which a tour still differs from what a device held before a restore. */
export type Loss<K extends Kind = Kind> = {
  [Each in K]: {
    kind: Each;
    id: string;
    /** Null for what had been deleted, and is back. */
    held: RecordOf<Each> | null;
    /** Null for what is missing. */
    present: RecordOf<Each> | null;
    /** Those that went back, if the record exists on both sides. */
    fields: string[];
    /** Someone may have changed it on purpose since the restore, so it is not sent again unless a planner picks it. */
    mayBeNewer: boolean;
  };
}[K];

export function stateOf({ held, present }: Loss): "missing" | "back" | "changed" {
  if (!held) return "back";
  return present ? "changed" : "missing";
}

function invitedAgain(held: Member, backupAt: string, copy?: TourCopy): Member | undefined {
  return copy?.members.find(({ email, invitedAt }) => email && email === held.email && invitedAt > backupAt);
}

/** A file that is uploaded again, or someone who is invited again, has a new id. */
function isBackAsAnother(held: RecordOf<Kind>, backupAt: string, copy?: TourCopy): boolean | undefined {
  if ("sha256" in held)
    return copy?.documents.some(({ sha256, createdAt }) => sha256 === held.sha256 && createdAt > backupAt);
  return "email" in held && !!invitedAgain(held, backupAt, copy);
}

function lossesOfKind<K extends Kind>(
  kind: K,
  { pairs, backupAt, cursor }: Rollback,
  copy?: TourCopy,
): Loss<K>[] {
  const ofKind: Pair<K>[] = pairs[kind];
  const byId = recordsById(ofKind.length > 0 ? copy : null, kind);

  function mayBeNewer(present: RecordOf<K>, restored: RecordOf<K> | null): boolean {
    if ("updatedAt" in present) return present.updatedAt > backupAt;
    // Legs and parties have no `updatedAt`, so any save between the restore and this device's first read counts.
    return !restored || (cursor ?? "") > backupAt || differingFields(kind, present, restored).length > 0;
  }

  return ofKind.flatMap(({ id, held, restored }) => {
    const present = byId.get(id) ?? null;
    // It has been deleted since the restore.
    if (!present && restored) return [];
    if (!present && held && isBackAsAnother(held, backupAt, copy)) return [];
    const differing = held && present ? differingFields(kind, held, present) : [];
    const wentBack = held && restored ? differingFields(kind, held, restored) : [];
    const fields = differing.filter((field) => wentBack.includes(field));
    if (held && present && fields.length === 0) return [];
    return [
      { kind, id, held, present, fields, mayBeNewer: present !== null && mayBeNewer(present, restored) },
    ];
  });
}

/** A kind comes after those that its records point to. Whatever someone has put right meanwhile is left out. */
export function lossesOf(rollback: Rollback, copy?: TourCopy): Loss[] {
  return ALL_KINDS.flatMap((kind): Loss[] => lossesOfKind(kind, rollback, copy));
}

export function lostTourFields({ tour }: Rollback, copy?: TourCopy) {
  return TOUR_FIELDS.filter((field) => copy && copy.tour[field] !== tour[field]);
}

/** A detail that one of the two roles hides would count as lost, and may not be this person's to keep. */
function asBothRolesSee(rollback: Rollback, role: Role): Rollback {
  const { tour, pairs } = rollback;
  if (role === tour.role) return rollback;
  const seenAs = (one: Role, member: Member) => memberAsSeenBy({ userId: "", role: one }, member);
  const seen = (member: Member | null) => member && seenAs(role, seenAs(tour.role, member));
  const members = pairs.members.map(({ id, held, restored }) => ({
    id,
    held: seen(held),
    restored: seen(restored),
  }));
  return { ...rollback, pairs: { ...pairs, members } };
}

/** Without what has been put right or erased, or is no longer this person's to see. Null if nothing is left. */
export function rollbackAfter(known: Rollback, copy: TourCopy): Rollback | null {
  const rollback = asBothRolesSee(rollbackOnReturn(known, copy), copy.tour.role);
  if (may(rollback.tour.role, "seeEverything") && !may(copy.tour.role, "seeEverything")) return null;
  const left = new Set<string | null>(lossesOf(rollback, copy).map(({ id }) => id));
  for (const { field, eventId, changedAt } of heldEntries(copy))
    if (field === "erased" && changedAt > rollback.backupAt) left.delete(eventId);
  const erasures = erasuresToRepeat(rollback.erasures, copy);
  if (left.size + erasures.length + lostTourFields(rollback, copy).length === 0) return null;
  const pairs = pairsOf((kind) => rollback.pairs[kind].filter(({ id }) => left.has(id)));
  return { ...rollback, pairs, erasures };
}

/** Someone who joined after the backup is missing, so they are replaced by their invite or their new account. */
function presentPeople(
  ids: string[],
  { pairs, backupAt }: Rollback,
  copy: TourCopy,
  onItNow: string[],
): string[] {
  const known = new Set([...copy.members.map(({ userId }) => userId), ...onItNow]);
  return ids.flatMap((id) => {
    if (known.has(id)) return id;
    const held = pairs.members.find((pair) => pair.id === id)?.held;
    if (!held) return [];
    return invitedAgain(held, backupAt, copy)?.userId ?? held.formerIds.filter((former) => known.has(former));
  });
}

/** The record that puts a loss right, or null if that takes deleting it. */
export function mendedRecord(
  { held, present, fields }: Loss<EditedKind>,
  rollback: Rollback,
  copy: TourCopy,
): RecordOf<EditedKind> | null {
  if (!held) return null;
  const mended = present ? withFieldsOf<RecordOf<EditedKind>>(present, held, fields) : held;
  const peopleIn = (field: string) =>
    presentPeople(
      valueIn(mended, field) as string[],
      rollback,
      copy,
      present ? (valueIn(present, field) as string[]) : [],
    );
  if ("userIds" in mended) return { ...mended, userIds: peopleIn("userIds") };
  if (!("connectedUserIds" in mended)) return mended;
  const change = { before: mended.connectedUserIds, after: peopleIn("connectedUserIds") };
  return { ...mended, connectedUserIds: settlePeople(change, promoterIdsOf(copy.members)) };
}
