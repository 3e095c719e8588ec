import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../db/columns";
import { tours } from "../tours/tables";
import type { DocumentKind, Extracted } from "@lobbycall/domain/schemas/document";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    tourId: uuid()
      .notNull()
      .references(() => tours.id, { onDelete: "cascade" }),
    eventId: uuid(),
    date: date({ mode: "string" }).notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    storagePath: text().notNull(),
    /** Whether the JPEG that stands in for a HEIC has been made. */
    hasPreview: boolean().notNull().default(false),
    forUserId: uuid(),
    extracted: jsonb().$type<Extracted>(),
    uploadedBy: uuid(),
    createdAt: instant().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [index().on(table.tourId, table.changedAt), index().on(table.tourId, table.eventId)],
);
