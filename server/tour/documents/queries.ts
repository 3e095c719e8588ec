import { may } from "@lobbycall/domain/access/permissions";
import { maySeeDocument, maySeeEvent } from "@lobbycall/domain/access/visibility";
import { requireChangeable } from "@lobbycall/domain/documents/details";
import { Refusal } from "@lobbycall/domain/refusal";
import { documentSchema } from "@lobbycall/domain/schemas/document";
import { and, eq } from "drizzle-orm";

import { type DocumentRow, documents } from "./tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { selectJson } from "../../platform/db/json";
import { type Access, requireAccess } from "../access";
import { type After, changedSince } from "../conditions";
import { findEvent } from "../events/queries";

export const DOCUMENT_COLUMNS = recordColumns(documents, documentSchema);

export const selectDocumentsSince = (db: Db, after?: After) =>
  selectJson(db, DOCUMENT_COLUMNS).from(documents).where(changedSince(documents, after));

/** To someone who may not see it, a document does not exist. */
export async function requireDocument(
  db: Db,
  userId: string,
  id: string,
): Promise<Access & { document: DocumentRow }> {
  const [document] = await db.select().from(documents).where(eq(documents.id, id));
  if (!document) throw new Refusal("not_found");
  const { tour, viewer } = await requireAccess(db, userId, document.tourId);
  const eventId = may(viewer.role, "seeEverything") ? null : document.eventId;
  const event = eventId === null ? undefined : await findEvent(db, tour.id, eventId);
  const connected = new Set(event && maySeeEvent(viewer, event) ? [event.id] : []);
  if (!maySeeDocument(viewer, document, connected)) throw new Refusal("not_found");
  return { document, tour, viewer };
}

export async function requireChangeableDocument(db: Db, userId: string, id: string): Promise<DocumentRow> {
  const { document, tour, viewer } = await requireDocument(db, userId, id);
  requireChangeable(viewer, tour.status, document);
  return document;
}

export async function findUpload(
  db: Db,
  tourId: string,
  userId: string,
  uploadId: string,
): Promise<DocumentRow | undefined> {
  const isUpload = and(eq(documents.uploadedBy, userId), eq(documents.uploadId, uploadId));
  const [document] = await db
    .select()
    .from(documents)
    .where(and(eq(documents.tourId, tourId), isUpload));
  return document;
}
