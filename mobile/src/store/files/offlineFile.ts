import { needsPreview } from "@lobbycall/domain/documents/fileType";
import { CERTAINTIES, type MyPage } from "@lobbycall/domain/documents/myPage";
import type { TourDocument } from "@lobbycall/domain/schemas/document";

import type { StoredFile } from "../../types/fileStore";

/** Page 0 marks a file that is locked or damaged, so that it is not tried at every launch. See also `basisOf`. */
export type PictureFacts = MyPage & { pageCount: number; basis: string };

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
  /** The room that it takes, with its preview and its picture. */
  sizeBytes: number;
  /** That of my page. */
  picture?: PictureFacts & StoredFile;
};

const NAME = /^([\da-f-]+)_([\da-f-]+)_([\da-f-]+)_([\da-f]{64})_(\d+)_(\d+)_([a-z]+)\.([a-z]+)$/;
const PICTURE_NAME = /\.(\d+)-(\d+)-([a-z]+)-([\da-f]+)\.png$/;

export function nameFor(userId: string, document: TourDocument, savedAt: number): string {
  const { tourId, id, sha256, sizeBytes, mimeType } = document;
  return [userId, tourId, id, sha256, sizeBytes, Math.round(savedAt), mimeType.replace("/", ".")].join("_");
}

export const previewName = (localUri: string) => `${localUri}.jpg`;

type Names = Pick<OfflineFile, "localUri" | "mimeType" | "picture">;

export const shownName = ({ localUri, mimeType }: Names) =>
  needsPreview(mimeType) ? previewName(localUri) : localUri;

export function namesOf(file: Names): string[] {
  return [...new Set([file.localUri, shownName(file), file.picture?.name ?? file.localUri])];
}

export function pictureName(
  { localUri }: Names,
  { page, pageCount, certainty, basis }: PictureFacts,
): string {
  return `${localUri}.${page}-${pageCount}-${certainty}-${basis}.png`;
}

/** The copy with a stored file as its picture. Unchanged if that file is no picture of it. */
export function withPicture(file: OfflineFile, stored: StoredFile): OfflineFile {
  if (!stored.name.startsWith(file.localUri)) return file;
  const [, page, pageCount, said, basis = ""] = PICTURE_NAME.exec(stored.name) ?? [];
  const certainty = CERTAINTIES.find((known) => known === said);
  if (!certainty) return file;
  const picture = { ...stored, page: Number(page), pageCount: Number(pageCount), certainty, basis };
  return { ...file, picture, sizeBytes: file.sizeBytes - (file.picture?.sizeBytes ?? 0) + stored.sizeBytes };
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
    return stored.reduce(withPicture, {
      ...copy,
      sizeBytes: sizeBytes + (sizes.get(previewName(localUri)) ?? 0),
    });
  });
  return copies.sort((a, b) => a.savedAt - b.savedAt);
}

export function totalBytes(files: { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}
