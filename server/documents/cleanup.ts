import type { Context } from "../context";
import type { Db } from "../db/db";
import { discardFiles } from "../storage/files";
import { previewPath, tourFolder } from "./paths";

export function discardTourFiles(ctx: Context, tx: Db, tourId: string): Promise<void> {
  return discardFiles(ctx, tx, [tourFolder(tourId)]);
}

export function discardDocumentFile(ctx: Context, tx: Db, storagePath: string): Promise<void> {
  return discardFiles(ctx, tx, [storagePath, previewPath(storagePath)]);
}
