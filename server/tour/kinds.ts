import type { Kind, RecordOf } from "@lobbycall/domain/tours/kinds";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

import { documentsSince } from "./documents/queries";
import { documents } from "./documents/tables";
import { eventIdsSince } from "./events/queries";
import { events } from "./events/tables";
import { legsSince } from "./legs/queries";
import { legs } from "./legs/tables";
import { type MemberRow, membersSince } from "./members/queries";
import { memberships } from "./members/tables";
import { partiesSince } from "./parties/queries";
import { parties } from "./parties/tables";
import type { Db } from "../platform/db/db";

/** A member comes with the times that decide to whom they are news. An event comes as its id, and is read later. */
export type Changed<K extends Kind> = K extends "members"
  ? MemberRow
  : K extends "events"
    ? string
    : RecordOf<K>;

export type StoredKind<K extends Kind = Kind> = {
  table: PgTable & { tourId: PgColumn; changedAt: PgColumn };
  /** The record's id first. */
  primaryKey: [PgColumn, ...PgColumn[]];
  readSince(db: Db, values: { tourId: string; since: string }): Promise<Changed<K>[]>;
};

/** Where the server keeps each kind of record. Every write and the crew's every read go through this. */
export const STORED_KINDS = {
  legs: { table: legs, primaryKey: [legs.id, legs.tourId], readSince: legsSince },
  members: {
    table: memberships,
    primaryKey: [memberships.userId, memberships.tourId],
    readSince: membersSince,
  },
  parties: { table: parties, primaryKey: [parties.id, parties.tourId], readSince: partiesSince },
  events: { table: events, primaryKey: [events.id, events.tourId], readSince: eventIdsSince },
  documents: { table: documents, primaryKey: [documents.id], readSince: documentsSince },
} satisfies { [K in Kind]: StoredKind<K> };

export type RowOf<K extends Kind> = (typeof STORED_KINDS)[K]["table"]["$inferSelect"];
