import { type AnyColumn, and, eq, gt, type SQL } from "drizzle-orm";

import { given } from "../db/prepared";

/** As `since`, it selects everything. */
export const THE_BEGINNING = "-infinity";

// Conditions for prepared queries, which are given `tourId` and `id` or `since`.

export const inTour = (table: { tourId: AnyColumn }): SQL => eq(table.tourId, given("tourId"));

export const isRecord = (table: { tourId: AnyColumn; id: AnyColumn }) =>
  and(inTour(table), eq(table.id, given("id")));

export const changedSince = (table: { tourId: AnyColumn; changedAt: AnyColumn }) =>
  and(inTour(table), gt(table.changedAt, given("since")));
