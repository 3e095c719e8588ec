import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, isNull } from "drizzle-orm";
import { writeFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";

import { heicToJpeg } from "./heicToJpeg";
import type { Context } from "../../platform/context";
import { keepFile, withStoredFile } from "../../platform/storage/files";
import { withIncomingFile } from "../../platform/storage/incoming";
import { orUnavailable } from "../../platform/storage/storage";
import { newFilePath } from "../../tour/documents/paths";
import { type DocumentRow, documents } from "../../tour/documents/tables";

/** Gives the JPEG that stands in for a HEIC. It is made when first asked for, once however many are asking. */
export function createPreviews(ctx: Context): (document: DocumentRow) => Promise<Buffer> {
  const inTheMaking = new Map<string, Promise<Buffer>>();
  const read = async (path: string) => buffer(await ctx.storage.read(path));

  async function make(document: DocumentRow): Promise<Buffer> {
    const jpeg = await heicToJpeg(() => read(document.storagePath));
    await keepPreview(ctx, document, jpeg).catch((error: unknown) => {
      // A full disk is no reason to withhold a picture that is ready.
      if (!(error instanceof Refusal)) throw error;
    });
    return jpeg;
  }

  return (document) => {
    const { previewPath, storagePath } = document;
    if (previewPath) return read(previewPath);
    const making =
      inTheMaking.get(storagePath) ?? make(document).finally(() => inTheMaking.delete(storagePath));
    inTheMaking.set(storagePath, making);
    return making;
  };
}

function keepPreview(ctx: Context, { id, tourId, storagePath }: DocumentRow, jpeg: Buffer): Promise<void> {
  const previewPath = newFilePath(tourId);
  // Meanwhile the file may have been replaced or deleted, or another server may have been quicker.
  const stillWanted = and(
    eq(documents.id, id),
    eq(documents.storagePath, storagePath),
    isNull(documents.previewPath),
  );
  return withIncomingFile(ctx.storage, async (localPath) => {
    await orUnavailable(writeFile(localPath, jpeg, { mode: 0o600 }));
    await withStoredFile(ctx, previewPath, localPath, () =>
      ctx.db.transaction(async (tx) => {
        const { rowCount } = await tx.update(documents).set({ previewPath }).where(stillWanted);
        if (rowCount) await keepFile(tx, previewPath);
      }),
    );
  });
}
