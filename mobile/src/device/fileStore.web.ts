import { clear, createStore, del, entries, get, set } from "idb-keyval";

import type { FileStore } from "../types/fileStore";

/** IndexedDB, since the Cache API and the private file system are missing on plain-http pages. */
const blobs = createStore("lobbycall-files", "files");
/** One picture is on show at a time, so each address gives way to the next. */
let lastUri = "";

export const deviceFileStore: FileStore = {
  async list() {
    return (await entries<string, Blob>(blobs)).map(([name, blob]) => ({ name, sizeBytes: blob.size }));
  },

  async read(name) {
    const blob = await get<Blob>(name, blobs);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  async uriOf(name) {
    const blob = await get<Blob>(name, blobs);
    URL.revokeObjectURL(lastUri);
    return blob ? (lastUri = URL.createObjectURL(blob)) : null;
  },

  async write(name, bytes) {
    await set(name, new Blob([bytes]), blobs);
    // Asks the browser not to purge us. Not awaited, since Firefox puts the question to the user.
    if (isSecureContext) void navigator.storage.persist();
  },

  remove: (name) => del(name, blobs),

  clear() {
    URL.revokeObjectURL(lastUri);
    return clear(blobs);
  },
};
