import { tourFolder } from "./paths";
import type { DocumentRow } from "./tables";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { discardFiles } from "../../platform/storage/files";

export function discardTourFiles(ctx: Context, tx: Db, tourId: string): Promise<void> {
  return discardFiles(ctx, tx, [tourFolder(tourId)]);
}

export function discardDocumentFile(
  ctx: Context,
  tx: Db,
  { storagePath, previewPath }: DocumentRow,
): Promise<void> {
  return discardFiles(ctx, tx, previewPath ? [storagePath, previewPath] : [storagePath]);
}
