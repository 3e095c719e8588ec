import type * as z from "zod";

import type { Paced } from "./paced";
import type { Staged } from "./staged";
import type { Viewer } from "../access/permissions";
import type { KnownPerson } from "../edits/connections";
import { type Arrival, firstStamps, type Stamped, stampOf } from "../edits/merge";
import type { Decision } from "../edits/request";
import type { BatchTerms } from "../schemas/batch";
import type { TourDocument } from "../schemas/document";
import type { Tour } from "../schemas/tour";
import { type EditedKind, type KINDS, type RecordOf } from "../tours/kinds";

/** What is kept of a deleted record, to bring it back. */
export type Restorable<K extends EditedKind = EditedKind> = {
  kind: K;
  /** Null once it has been restored. */
  record: RecordOf<K> | null;
  restoredAs: string | null;
  deletedAt: string;
  /** Of an event: who of its people were promoters, and the documents that were attached to it. */
  promoterIds: string[];
  documentIds: string[];
};

/** The part of a tour that a batch concerns. The rules stage their decisions here, and a backend stores them. */
export type Workspace = {
  tour: Pick<Tour, "id" | "status" | "defaultTimezone">;
  viewer: Viewer;
  arrival: Arrival;
  terms: BatchTerms;
  records: { [K in EditedKind]: Staged<Stamped<RecordOf<K>>> };
  /** How many the tour holds. Far enough below a kind's limit, any lower number will do. */
  counts: Record<EditedKind, number>;
  /** The whole tour's, by `sizeOf`. */
  sizeBytes: number;
  /** How many events the edits of parties have gone through, each as often as it was reached. */
  partyReach: number;
  documents: Staged<TourDocument>;
  /** The ids of each event's documents. */
  attachments: Map<string, string[]>;
  restorables: Staged<Restorable>;
  deletedIds: Set<string>;
  /** `removed` is one flat list, so no two things in a tour may share an id, nor a thing and someone who may join. */
  takenIds: Set<string>;
  /** Removed members too. */
  people: KnownPerson[];
  newId(): string;
};

export type EditOf<K extends EditedKind> = z.output<ReturnType<(typeof KINDS)[K]["edits"]["input"]>>;

/** All that differs between the kinds that are changed by edits. */
export type Editing<K extends EditedKind> = {
  isSeenByPromoter(space: Workspace, record: RecordOf<K>): boolean;
  /** Decides an edit that has passed its checks, and stages what follows from it for other records. */
  decide(
    space: Workspace,
    id: string,
    current: Stamped<RecordOf<K>> | null,
    edit: EditOf<K>,
  ): Decision<RecordOf<K>>;
  /** Stages what a change, or with null its deletion, does to any number of other records. */
  spreading?(space: Workspace, before: RecordOf<K>, after: RecordOf<K> | null): Paced;
  /** The records that are deleted with it. */
  contentsOf(space: Workspace, record: RecordOf<K>): { kind: EditedKind; id: string }[];
  /** Stages what its deletion does to other records, and returns what restoring it has to know. */
  release(space: Workspace, record: RecordOf<K>): Partial<Restorable<K>>;
  /** Fits a deleted record, under its new id, to the tour as it is today. */
  readmit(space: Workspace, record: RecordOf<K>, kept: Restorable): RecordOf<K>;
};

export const stagedPartsOf = ({ records, documents, restorables }: Workspace) => [
  ...Object.values(records),
  documents,
  restorables,
];

export function attachmentsOf(documents: Pick<TourDocument, "id" | "eventId">[]): Workspace["attachments"] {
  const attachments = new Map<string, string[]>();
  for (const { id, eventId } of documents)
    if (eventId) attachments.set(eventId, [...(attachments.get(eventId) ?? []), id]);
  return attachments;
}

export function restorableOf<K extends EditedKind>(
  space: Workspace,
  kind: K,
  id: string,
): Restorable<K> | null {
  const kept = space.restorables.get(id);
  return kept?.kind === kind ? (kept as Restorable<K>) : null;
}

/** A record that was deleted and restored lives on under another id. */
export function presentIdOf({ restorables }: Workspace, firstId: string): string {
  let id = firstId;
  for (let next; (next = restorables.get(id)?.restoredAs);) id = next;
  return id;
}

export function stageRestored<K extends EditedKind>(
  space: Workspace,
  deletedId: string,
  kept: Restorable<K>,
  record: RecordOf<K>,
): void {
  const stamps = firstStamps(stampOf(space.arrival, space.terms));
  space.records[kept.kind].set(record.id, { record, stamps });
  space.counts[kept.kind]++;
  space.restorables.set(deletedId, { ...kept, record: null, restoredAs: record.id });
}
