import type { Kind, RecordOf } from "@lobbycall/domain/tours/kinds";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import type { After } from "./conditions";
import { selectDocumentsSince } from "./documents/queries";
import { documents } from "./documents/tables";
import { selectEventsSince } from "./events/queries";
import { events } from "./events/tables";
import { selectLegsSince } from "./legs/queries";
import { legs } from "./legs/tables";
import { type MemberRow, selectMembersSince } from "./members/queries";
import { memberships } from "./members/tables";
import { selectPartiesSince } from "./parties/queries";
import { parties } from "./parties/tables";
import type { Db } from "../platform/db/db";
import type { JsonSelect } from "../platform/db/json";

/** A member comes with the times that decide to whom they are news. */
export type Changed<K extends Kind> = K extends "members" ? MemberRow : RecordOf<K>;

export type StoredKind<K extends Kind = Kind> = {
  table: PgTable & { tourId: PgColumn; changedAt: PgColumn };
  /** The record's id first. */
  primaryKey: [PgColumn, ...PgColumn[]];
  selectSince(db: Db, after?: After): JsonSelect<Changed<K>>;
};

/** Where the server keeps each kind of record. Every write and the crew's every read go through this. */
export const STORED_KINDS = {
  legs: { table: legs, primaryKey: [legs.id, legs.tourId], selectSince: selectLegsSince },
  members: {
    table: memberships,
    primaryKey: [memberships.userId, memberships.tourId],
    selectSince: selectMembersSince,
  },
  parties: { table: parties, primaryKey: [parties.id, parties.tourId], selectSince: selectPartiesSince },
  events: { table: events, primaryKey: [events.id, events.tourId], selectSince: selectEventsSince },
  documents: { table: documents, primaryKey: [documents.id], selectSince: selectDocumentsSince },
} satisfies { [K in Kind]: StoredKind<K> };

export type RowOf<K extends Kind> = (typeof STORED_KINDS)[K]["table"]["$inferSelect"];
