import { type AnyColumn, and, eq, gt, type SQL, sql } from "drizzle-orm";

import { given } from "../platform/db/prepared";

/** As `since`, it selects everything. */
export const THE_BEGINNING = "-infinity";

// Conditions for prepared queries, which are given `tourId` and `ids` or `since`.

export const inTour = (table: { tourId: AnyColumn }): SQL => eq(table.tourId, given("tourId"));

/**
 * Beside a condition that has a better index. Comparing as text rules out the tour's, which a plan made while
 * the table was small would go on using, to search all of the tour's rows for one.
 */
export const alsoInTour = (table: { tourId: AnyColumn }): SQL =>
  sql`${table.tourId}::text = ${given("tourId")}`;

/** A tour and one of its cursors: those that the query is given, or those of an outer query's row. */
export type After = Record<"tourId" | "cursor", AnyColumn | SQL>;
export const AFTER_GIVEN: After = { tourId: given("tourId"), cursor: given("since") };

export const changedSince = (table: { tourId: AnyColumn; changedAt: AnyColumn }, after = AFTER_GIVEN) =>
  and(eq(table.tourId, after.tourId), gt(table.changedAt, after.cursor));

/** The ids travel as one value, where `inArray` would send a parameter for each of thousands. */
export const isAnyOf = (column: AnyColumn, ids: string[] | SQL): SQL =>
  sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`;

export const areRecords = (table: { tourId: AnyColumn; id: AnyColumn }) =>
  and(isAnyOf(table.id, given("ids")), alsoInTour(table));
