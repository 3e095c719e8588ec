import { bytesSource, checkFile, needsPreview } from "@lobbycall/domain/documents/fileType";
import type { TourDocument } from "@lobbycall/domain/schemas/document";

import { isNameTag } from "./nameTags";
import { namesOf, type OfflineFile, previewName, shownName, wholeCopies } from "./offlineFile";
import type { Backend } from "../../../api/backend";
import type { TransferOptions } from "../../../api/transfer";
import { Unreachable } from "../../../api/unreachable";
import { logged } from "../../device/errorLog";
import { StorageFull } from "../../sync/storageFull";
import type { Bytes, FileStore, StoredFile } from "../../types/fileStore";

/** `sha256` names the version of the document, also when the bytes are its preview. */
export type Content = { bytes: Bytes; mimeType: string; sha256: string };
export type Digest = (bytes: Bytes) => Promise<string>;

type Version = Pick<TourDocument, "sha256" | "mimeType">;

type Part = "file" | "preview";

const shownPart = ({ mimeType }: Version): Part => (needsPreview(mimeType) ? "preview" : "file");

/** Moves documents between the server, the file store and the screen, and lets only whole ones through. */
export function createFileCopies(fileStore: FileStore, sha256: Digest, backend: () => Backend) {
  async function verified(bytes: Bytes, version: Version, part: Part): Promise<Content | null> {
    if (part === "preview") {
      const mimeType = await checkFile(bytesSource(bytes)).catch(logged("checking a preview"));
      return mimeType === "image/jpeg" ? { bytes, mimeType, sha256: version.sha256 } : null;
    }
    const hash = await sha256(bytes);
    return hash === version.sha256 ? { bytes, mimeType: version.mimeType, sha256: hash } : null;
  }

  async function fetch(
    document: TourDocument,
    transfer: TransferOptions,
    part = shownPart(document),
  ): Promise<Content> {
    const content = await verified(
      await backend().documents.download(document.id, part, transfer),
      document,
      part,
    );
    // It was cut off, or a hotel's login page came in its place.
    if (!content) throw new Unreachable();
    return content;
  }

  /** A file that will not go now goes with the leftovers of a later launch. */
  async function remove(names: string[]): Promise<void> {
    await Promise.all(names.map((name) => fileStore.remove(name).catch(logged("removing a saved file"))));
  }

  return {
    fetch,
    remove,

    /** The newest whole copy of each document. Anything else was left by an interrupted save, and goes. */
    async load(stored: StoredFile[]): Promise<Record<string, OfflineFile>> {
      const files = Object.fromEntries(wholeCopies(stored).map((file) => [file.documentId, file]));
      const kept = new Set(Object.values(files).flatMap(namesOf));
      await remove(stored.map(({ name }) => name).filter((name) => !kept.has(name) && !isNameTag(name)));
      return files;
    },

    /** Null if the copy has vanished or is no longer what was saved. */
    async read(file: OfflineFile): Promise<Content | null> {
      const bytes = await fileStore.read(shownName(file));
      return bytes && verified(bytes, file, shownPart(file));
    },

    async save(document: TourDocument, localUri: string, transfer: TransferOptions): Promise<OfflineFile[]> {
      const parts = [{ name: localUri, ...(await fetch(document, transfer, "file")) }];
      if (needsPreview(document.mimeType)) {
        parts.push({ name: previewName(localUri), ...(await fetch(document, { signal: transfer.signal })) });
      }
      try {
        for (const { name, bytes } of parts) await fileStore.write(name, bytes);
      } catch (cause) {
        await remove(parts.map(({ name }) => name));
        throw new StorageFull(cause);
      }
      return wholeCopies(parts.map(({ name, bytes }) => ({ name, sizeBytes: bytes.length })));
    },
  };
}
