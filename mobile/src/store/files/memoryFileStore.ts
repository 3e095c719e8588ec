import type { Bytes, FileStore } from "../../types/fileStore";

/** A file store that ends with the app. To hold a document from the start, give it under its `nameFor`. */
export function memoryFileStore(initial: Record<string, Bytes> = {}): FileStore {
  const files = new Map(Object.entries(initial));
  return {
    list: async () => [...files].map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    clear: async () => files.clear(),
  };
}
