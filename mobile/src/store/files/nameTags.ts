import type { TourDocument } from "@lobbycall/domain/schemas/document";

import type { OfflineFile } from "./offlineFile";
import { logged } from "../../device/errorLog";
import { StorageFull } from "../../sync/storageFull";
import type { FileStore, StoredFile } from "../../types/fileStore";

type Tag = Pick<OfflineFile, "userId" | "tourId" | "documentId" | "sha256">;

const NAME = /^([\da-f-]+)_([\da-f-]+)_([\da-f-]+)_([\da-f]{64})\.name$/;

export const isNameTag = (name: string) => NAME.test(name);

const nameOf = ({ userId, tourId, documentId, sha256 }: Tag) =>
  `${userId}_${tourId}_${documentId}_${sha256}.name`;

/**
 * A tag is a small file that holds the name of one version of a document. It is written before the download starts,
 * so a tag without its copy is a save that is still to be finished.
 */
export function createNameTags(fileStore: FileStore) {
  const tags = new Map<string, Tag>();

  return {
    load(stored: StoredFile[]): Tag[] {
      for (const { name } of stored) {
        const [, userId = "", tourId = "", documentId = "", sha256] = NAME.exec(name) ?? [];
        if (sha256) tags.set(name, { userId, tourId, documentId, sha256 });
      }
      return [...tags.values()];
    },

    async write(userId: string, { tourId, id: documentId, sha256, fileName }: TourDocument): Promise<void> {
      const tag = { userId, tourId, documentId, sha256 };
      try {
        await fileStore.write(nameOf(tag), new TextEncoder().encode(fileName));
      } catch (cause) {
        throw new StorageFull(cause);
      }
      tags.set(nameOf(tag), tag);
    },

    /** Null for a copy that release 1.0 saved. */
    async read(file: OfflineFile): Promise<string | null> {
      const bytes = await fileStore.read(nameOf(file));
      return bytes && new TextDecoder().decode(bytes);
    },

    /** Removes a document's tags, except that of the copy which is kept. */
    async drop(documentId: string, kept?: OfflineFile): Promise<void> {
      for (const [name, tag] of [...tags]) {
        if (tag.documentId !== documentId || (kept && name === nameOf(kept))) continue;
        tags.delete(name);
        await fileStore.remove(name).catch(logged("removing a saved file"));
      }
    },
  };
}
