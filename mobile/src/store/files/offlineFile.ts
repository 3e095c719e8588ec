import { needsPreview } from "@lobbycall/domain/documents/fileType";
import type { TourDocument } from "@lobbycall/domain/schemas/document";

import type { StoredFile } from "../../types/fileStore";

/** A saved copy. All of this is written in its name, so no separate list can disagree with the folder. */
export type OfflineFile = {
  /** Its name within the file store. */
  localUri: string;
  userId: string;
  tourId: string;
  documentId: string;
  sha256: string;
  mimeType: string;
  savedAt: number;
  /** The room that it takes, with its preview. */
  sizeBytes: number;
};

const NAME = /^([\da-f-]+)_([\da-f-]+)_([\da-f-]+)_([\da-f]{64})_(\d+)_(\d+)_([a-z]+)\.([a-z]+)$/;

export function nameFor(userId: string, document: TourDocument, savedAt: number): string {
  const { tourId, id, sha256, sizeBytes, mimeType } = document;
  return [userId, tourId, id, sha256, sizeBytes, Math.round(savedAt), mimeType.replace("/", ".")].join("_");
}

export const previewName = (localUri: string) => `${localUri}.jpg`;

export function namesOf({ localUri, mimeType }: Pick<OfflineFile, "localUri" | "mimeType">): string[] {
  return needsPreview(mimeType) ? [localUri, previewName(localUri)] : [localUri];
}

/** The whole copies among a folder's files, oldest first. */
export function wholeCopies(stored: StoredFile[]): OfflineFile[] {
  const sizes = new Map(stored.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const copies = stored.flatMap(({ name: localUri, sizeBytes }) => {
    const [, userId = "", tourId = "", documentId = "", sha256 = "", size, savedAt, ...type] =
      NAME.exec(localUri) ?? [];
    const copy = {
      localUri,
      userId,
      tourId,
      documentId,
      sha256,
      mimeType: type.join("/"),
      savedAt: Number(savedAt),
    };
    if (Number(size) !== sizeBytes || !namesOf(copy).every((name) => sizes.get(name))) return [];
    return [{ ...copy, sizeBytes: sizeBytes + (sizes.get(previewName(localUri)) ?? 0) }];
  });
  return copies.sort((a, b) => a.savedAt - b.savedAt);
}

export function totalBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
