import type { Stamps } from "@lobbycall/domain/edits/merge";
import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

export const parties = pgTable(
  "parties",
  {
    id: uuid().notNull(),
    tourId: tourReference(),
    name: text().notNull(),
    userIds: jsonb().$type<string[]>().notNull(),
    stamps: jsonb().$type<Stamps>().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.tourId] }),
    index("parties_changed").on(table.tourId, table.changedAt),
  ],
);
