import type { FlightStatus } from "@lobbycall/domain/schemas/flight";
import { jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/db/columns";
import { tours } from "../tables";

/** The last word on a flight, or on one hop of it, from each tour, and from the operator. */
export const flightReports = pgTable(
  "flight_reports",
  {
    flightKey: text().notNull(),
    /** Null for the operator's, which every tour sees. */
    tourId: uuid().references(() => tours.id, { onDelete: "cascade" }),
    flight: jsonb().$type<FlightStatus>().notNull(),
    /** When this became news. The operator's data repeats itself, which moves only its `fetchedAt`. */
    newsAt: instant().notNull(),
  },
  (table) => [unique("flight_reports_source").on(table.flightKey, table.tourId).nullsNotDistinct()],
);
