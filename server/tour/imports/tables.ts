import type { RefusalCode } from "@lobbycall/domain/refusal";
import type { Draft, ImportJob } from "@lobbycall/domain/schemas/import";
import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../../identity/tables";
import { instant } from "../../platform/db/columns";

export const importJobs = pgTable(
  "import_jobs",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    status: text().$type<ImportJob["status"]>().notNull(),
    fileName: text().notNull(),
    sourcePath: text(),
    sourceBytes: integer().notNull().default(0),
    pagesRead: integer().notNull().default(0),
    pageCount: integer(),
    draft: jsonb().$type<Draft>(),
    error: text().$type<RefusalCode>(),
    tourId: uuid(),
    /** How often reading has begun. A run whose number is no longer this one has been replaced. */
    run: integer().notNull().default(0),
    /** The last sign of life from the server that is reading the file. Null while the job waits. */
    heartbeatAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
