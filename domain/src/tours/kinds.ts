import type * as z from "zod";

import { eventEditInput } from "../inputs/event";
import { legEditInput } from "../inputs/leg";
import { partyEditInput } from "../inputs/party";
import { LIMITS } from "../limits";
import { Refusal, type RefusalCode } from "../refusal";
import type { TourCopy } from "../schemas/tourRead";

/** A kind of record, by the name of its list. A list that is added to a tour's read needs a row in `KINDS`. */
export type Kind = Exclude<
  keyof TourCopy,
  "cursor" | "tour" | "changes" | "earlierChanges" | "unseenChanges"
>;

export type RecordOf<K extends Kind> = TourCopy[K][number];
export type Lists = { [K in Kind]: RecordOf<K>[] };

type KindRules<T> = {
  /** The field that tells records apart. `removed` names a record by it. */
  key: keyof T;
  /** How many a tour holds, and the refusal for one more. */
  limit: number;
  ifFull: RefusalCode;
  /** Null for a kind that has routes of its own, and cannot be changed offline. */
  edits: {
    /** What an edit calls the kind. */
    name: string;
    /** A function, so that a launch does not build it. */
    input: () => z.ZodType;
    /** The field without which no record can be added. */
    addedBy: keyof T;
    ifDeleted: RefusalCode;
  } | null;
};

/** Every kind of record that a tour syncs. A kind stands after those that its records point to. */
export const KINDS = {
  legs: {
    key: "id",
    limit: LIMITS.legsPerTour,
    ifFull: "too_many_legs",
    edits: { name: "leg", input: () => legEditInput, addedBy: "city", ifDeleted: "leg_deleted" },
  },
  members: { key: "userId", limit: LIMITS.membersPerTour, ifFull: "too_many_members", edits: null },
  parties: {
    key: "id",
    limit: LIMITS.partiesPerTour,
    ifFull: "too_many_parties",
    edits: { name: "party", input: () => partyEditInput, addedBy: "name", ifDeleted: "party_deleted" },
  },
  events: {
    key: "id",
    limit: LIMITS.eventsPerTour,
    ifFull: "too_many_events",
    edits: { name: "event", input: () => eventEditInput, addedBy: "legId", ifDeleted: "event_deleted" },
  },
  documents: { key: "id", limit: LIMITS.documentsPerTour, ifFull: "too_many_documents", edits: null },
} as const satisfies { [K in Kind]: KindRules<RecordOf<K>> };

export const ALL_KINDS = Object.keys(KINDS) as Kind[];

/** The kinds that are changed by edits. */
export type EditedKind = { [K in Kind]: (typeof KINDS)[K]["edits"] extends null ? never : K }[Kind];

export const EDITED_KINDS = ALL_KINDS.filter((kind): kind is EditedKind => KINDS[kind].edits !== null);

export function keyOf<K extends Kind>(kind: K, record: RecordOf<K>): string {
  return (record as Record<string, unknown>)[KINDS[kind].key] as string;
}

/** One list of each kind, such as `listsOf(() => [])` for an answer with no news. */
export function listsOf(list: <K extends Kind>(kind: K) => RecordOf<K>[]): Lists {
  return Object.fromEntries(ALL_KINDS.map((kind) => [kind, list(kind)])) as Lists;
}

/** Refuses one more record for a tour that holds `count` of the kind. */
export function requireRoom(kind: Kind, count: number): void {
  if (count >= KINDS[kind].limit) throw new Refusal(KINDS[kind].ifFull);
}
