import { pgTable } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** Each time that this database went back to a backup. */
export const restores = pgTable("restores", {
  restoredAt: instant().primaryKey(),
  backupAt: instant().notNull(),
});
