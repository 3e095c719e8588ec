import { toBase64 } from "../../../frames/base64";
import type { Bytes, FileStore } from "../../types/fileStore";

/** A file store that ends with the app. To hold a document from the start, give it under its `nameFor`. */
export function memoryFileStore(initial: Record<string, Bytes> = {}): FileStore {
  const files = new Map(Object.entries(initial));
  return {
    list: async () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    read: async (name) => files.get(name) ?? null,
    async uriOf(name) {
      const bytes = files.get(name);
      return bytes ? `data:image/png;base64,${toBase64(bytes)}` : null;
    },
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    clear: async () => files.clear(),
  };
}
