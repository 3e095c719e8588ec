import { clear, createStore, del, entries, get, set } from "idb-keyval";

import type { Bytes, FileStore } from "../types/fileStore";

/** IndexedDB, since the Cache API and the private file system are missing on plain-http pages. */
const blobs = createStore("lobbycall-files", "files");
/** One picture is on show at a time, so each address gives way to the next. */
let lastUri = "";

/** A Blob stays on the disk until it is read. WebKit's private tabs refuse to store one, and get the bytes. */
type Stored = Blob | Bytes;

async function readBlob(name: string): Promise<Blob | undefined> {
  const stored = await get<Stored>(name, blobs);
  return stored && new Blob([stored]);
}

export const deviceFileStore: FileStore = {
  async list() {
    return (await entries<string, Stored>(blobs)).map(([name, stored]) => ({
      name,
      sizeBytes: stored instanceof Blob ? stored.size : stored.length,
    }));
  },

  async read(name) {
    const blob = await readBlob(name);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  async uriOf(name) {
    const blob = await readBlob(name);
    URL.revokeObjectURL(lastUri);
    return blob ? (lastUri = URL.createObjectURL(blob)) : null;
  },

  async write(name, bytes) {
    await set(name, new Blob([bytes]), blobs).catch((error) => {
      if (error?.name === "QuotaExceededError") throw error;
      return set(name, bytes, blobs);
    });
    // Asks the browser not to purge us, where it can be asked. Not awaited, since Firefox puts the question to the user.
    void navigator.storage?.persist();
  },

  remove: (name) => del(name, blobs),

  clear() {
    URL.revokeObjectURL(lastUri);
    return clear(blobs);
  },
};
