import { documentEntry } from "@lobbycall/domain/changes/entries";
import {
  patchDocument,
  requireMayUpload,
  requireValidLinks,
  withFile,
} from "@lobbycall/domain/documents/details";
import type { DocumentDetails, DocumentPatch } from "@lobbycall/domain/inputs/document";
import { AS_UPLOADED } from "@lobbycall/domain/schemas/document";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import type { Caller } from "../../identity/sessions";
import type { Context } from "../../platform/context";
import { keepFile, withStoredFile } from "../../platform/storage/files";
import type { ReceivedFile } from "../../platform/storage/receiveUpload";
import { discardDocumentFile } from "../../tour/documents/cleanup";
import { newFilePath } from "../../tour/documents/paths";
import { findUpload, requireChangeableDocument, requireDocument } from "../../tour/documents/queries";
import { removeDocument, storeDocument } from "../../tour/documents/store";
import { type DocumentRow, documents } from "../../tour/documents/tables";
import { findEvent } from "../../tour/events/queries";
import { findMember } from "../../tour/members/queries";
import { claimStorage } from "../../tour/storageLimit";
import { type MemberWrite, writeTour } from "../../tour/writing/writeTour";

export function addDocument(
  ctx: Context,
  caller: Caller,
  tourId: string,
  { uploadId, eventId = null, forUserId = null, ...details }: DocumentDetails & { uploadId?: string },
  { localPath, ...file }: ReceivedFile,
): Promise<DocumentRow> {
  const storagePath = newFilePath(tourId);
  return withStoredFile(ctx, storagePath, localPath, () =>
    writeTour(ctx, caller, tourId, async (write) => {
      const repeated = uploadId && (await findUpload(write.tx, tourId, caller.userId, uploadId));
      if (repeated) return (await requireDocument(write.tx, caller.userId, repeated.id)).document;
      requireMayUpload(
        write.viewer,
        write.tour.status,
        await write.tx.$count(documents, eq(documents.tourId, tourId)),
      );
      await claimStorage(write.tx, ctx.settings, write.tour.ownerId, file.sizeBytes);

      const document: DocumentRow = {
        id: randomUUID(),
        tourId,
        eventId,
        forUserId,
        ...details,
        ...file,
        storagePath,
        previewPath: null,
        ...AS_UPLOADED,
        uploadId: uploadId ?? null,
        uploadedBy: caller.userId,
        createdAt: write.cursor,
        changedAt: write.cursor,
      };
      await checkLinks(write, null, document);
      await storeDocument(write, null, document);
      await keepFile(write.tx, storagePath);
      await announce(write, null, document);
      return document;
    }),
  );
}

export function updateDocument(
  ctx: Context,
  caller: Caller,
  target: DocumentRow,
  patch: DocumentPatch,
): Promise<DocumentRow> {
  return changeDocument(ctx, caller, target, async (write, before) => {
    const after = patchDocument(before, patch);
    if (isDeepStrictEqual(before, after)) return before;
    await checkLinks(write, before, after);
    await storeDocument(write, before, after);
    return after;
  });
}

export function replaceFile(
  ctx: Context,
  caller: Caller,
  target: DocumentRow,
  { localPath, ...file }: ReceivedFile,
): Promise<DocumentRow> {
  const storagePath = newFilePath(target.tourId);
  return withStoredFile(ctx, storagePath, localPath, () =>
    changeDocument(ctx, caller, target, async (write, before) => {
      const after = withFile({ ...before, storagePath, previewPath: null }, file);
      if (!after) return before;
      await claimStorage(write.tx, ctx.settings, write.tour.ownerId, after.sizeBytes - before.sizeBytes);
      await storeDocument(write, before, after);
      await keepFile(write.tx, storagePath);
      await discardDocumentFile(ctx, write.tx, before);
      await announce(write, before, after);
      return after;
    }),
  );
}

export function deleteDocument(ctx: Context, caller: Caller, target: DocumentRow): Promise<void> {
  return changeDocument(ctx, caller, target, async (write, document) => {
    await removeDocument(write, document);
    await discardDocumentFile(ctx, write.tx, document);
    await announce(write, document, null);
  });
}

/** Reads the document anew under the tour's lock, since it may have changed while a file was arriving. */
function changeDocument<T>(
  ctx: Context,
  caller: Caller,
  { id, tourId }: DocumentRow,
  work: (write: MemberWrite, document: DocumentRow) => Promise<T>,
): Promise<T> {
  return writeTour(ctx, caller, tourId, async (write) => {
    // A preview is recorded without the tour's lock, so the row needs its own.
    await write.tx.select({ id: documents.id }).from(documents).where(eq(documents.id, id)).for("update");
    return work(write, await requireChangeableDocument(write.tx, caller.userId, id));
  });
}

const eventOf = async ({ tx }: MemberWrite, { tourId, eventId }: DocumentRow) =>
  eventId === null ? undefined : findEvent(tx, tourId, eventId);

async function checkLinks(write: MemberWrite, before: DocumentRow | null, after: DocumentRow): Promise<void> {
  const member = after.forUserId && (await findMember(write.tx, after.tourId, after.forUserId));
  requireValidLinks(write.viewer, before, after, {
    event: await eventOf(write, after),
    isMemberKnown: Boolean(member),
  });
}

/** Tells the tour's feed of a file that was added, replaced or deleted. */
async function announce(write: MemberWrite, before: DocumentRow | null, after: DocumentRow | null) {
  const document = after ?? before;
  if (!document) return;
  const names = { oldName: before?.fileName ?? null, newName: after?.fileName ?? null };
  write.log([documentEntry(document, (await eventOf(write, document)) ?? null, names, write.save)]);
}
