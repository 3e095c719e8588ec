import type { Restorable } from "@lobbycall/domain/batch/workspace";
import type { Stamps } from "@lobbycall/domain/edits/merge";
import type { EditResult } from "@lobbycall/domain/schemas/batch";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { TourStatus } from "@lobbycall/domain/schemas/tour";
import type { Kind } from "@lobbycall/domain/tours/kinds";
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../identity/tables";
import { instant } from "../platform/db/columns";

/** The parts of the answer to reading a tour. */
export type Part = Kind | "tour" | "changes" | "removed";

export const tours = pgTable(
  "tours",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    defaultTimezone: text().notNull(),
    status: text().$type<TourStatus>().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    startDate: date(),
    endDate: date(),
    memberCount: integer().notNull(),
    entryCount: integer().notNull(),
    /** Of its events and documents as records, by `sizeOf`. */
    sizeBytes: bigint({ mode: "number" }).notNull().default(0),
    stamps: jsonb().$type<Stamps>().notNull(),
    /** The tour's own clock, which every write moves forward. */
    cursor: instant().notNull(),
    /** The cursor at each part's last change, so that catching up asks only the tables that have news. */
    partsChangedAt: jsonb().$type<Partial<Record<Part, string>>>().notNull(),
  },
  (table) => [index("tours_owner").on(table.ownerId)],
);
export type TourRow = typeof tours.$inferSelect;

/** The column by which a row belongs to a tour, and goes with it. */
export const tourReference = () =>
  uuid()
    .notNull()
    .references(() => tours.id, { onDelete: "cascade" });

/** What was deleted, so that readers drop it and a late edit cannot bring it back. */
export const tombstones = pgTable(
  "tombstones",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.tourId] }),
    index("tombstones_changed").on(table.tourId, table.changedAt),
  ],
);

/** Deleted records, for as long as they can be restored. */
export const restorables = pgTable(
  "restorables",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    kind: text().$type<Restorable["kind"]>().notNull(),
    record: jsonb().$type<Restorable["record"]>(),
    restoredAs: uuid(),
    deletedAt: instant().notNull(),
    promoterIds: jsonb().$type<string[]>().notNull(),
    documentIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tourId, table.id] })],
);

/**
 * Every cursor that this database has issued: any other is from before a restored backup.
 * A row also keeps what a repeat is answered with: `results` by record, or the `conflicts` of an edit of the tour.
 */
export const writes = pgTable(
  "writes",
  {
    cursor: instant().notNull(),
    tourId: tourReference(),
    userId: uuid(),
    editId: text(),
    conflicts: jsonb().$type<Conflict[]>().notNull(),
    results: jsonb().$type<EditResult[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.tourId, table.cursor] }),
    unique("writes_edit").on(table.editId, table.userId, table.tourId),
  ],
);
