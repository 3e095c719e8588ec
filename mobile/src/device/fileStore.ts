import { File } from "expo-file-system";

import { deleteIfThere, pickedFolders, savedFolder, sharedFolder } from "./folders";
import type { FileStore } from "../types/fileStore";

const fileNamed = (name: string) => new File(savedFolder(), name);

export const deviceFileStore: FileStore = {
  async list() {
    const entries = savedFolder().exists ? savedFolder().list() : [];
    return entries.map(({ name, size }) => ({ name, sizeBytes: size ?? 0 }));
  },

  async read(name) {
    const file = fileNamed(name);
    return file.exists ? file.bytes() : null;
  },

  async uriOf(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },

  async write(name, bytes) {
    const partName = `${name}.part`;
    try {
      savedFolder().create({ idempotent: true, intermediates: true });
      const part = fileNamed(partName);
      part.create({ overwrite: true });
      part.write(bytes);
      part.moveSync(fileNamed(name), { overwrite: true });
    } finally {
      deleteIfThere(fileNamed(partName));
    }
  },

  async remove(name) {
    deleteIfThere(fileNamed(name));
  },

  async removeShared() {
    deleteIfThere(sharedFolder());
  },

  async clear() {
    [savedFolder(), sharedFolder(), ...pickedFolders()].forEach(deleteIfThere);
  },
};
