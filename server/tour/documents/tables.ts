import type { DocumentKind, Extracted } from "@lobbycall/domain/schemas/document";
import { date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../platform/db/columns";
import { tourReference } from "../tables";

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    tourId: tourReference(),
    eventId: uuid(),
    date: date().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    storagePath: text().notNull(),
    /** The JPEG that stands in for a HEIC, once it has been made. */
    previewPath: text(),
    forUserId: uuid(),
    formerTravellerIds: jsonb().$type<string[]>().notNull().default([]),
    formerFlightNumber: text(),
    extracted: jsonb().$type<Extracted>(),
    /** Made by the sender, to recognise an upload that is sent again. */
    uploadId: text(),
    uploadedBy: uuid(),
    createdAt: instant().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [index().on(table.tourId, table.changedAt), index().on(table.tourId, table.eventId)],
);
export type DocumentRow = typeof documents.$inferSelect;
