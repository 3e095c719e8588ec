import { pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";

/** The files and folders that no record refers to, and when each may go. */
export const fileRemovals = pgTable("file_removals", {
  path: text().primaryKey(),
  dueAt: instant().notNull(),
});
