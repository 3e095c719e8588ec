import type { Stamps } from "@lobbycall/domain/edits/merge";
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

/** Devices make the ids of legs and events, so an id is unique only within its tour. */
export const legs = pgTable(
  "legs",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    city: text().notNull(),
    countryCode: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    timezone: text().notNull(),
    sortIndex: integer().notNull(),
    stamps: jsonb().$type<Stamps>().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.tourId] }),
    index("legs_changed").on(table.tourId, table.changedAt),
  ],
);
