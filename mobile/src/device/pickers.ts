import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { sharedFolder } from "./folders";
import type { PickedFile } from "../../api/upload";

type Options = { multiple: boolean };

/** Offers files of every type, since a ticket may be labelled wrongly: `checkFile` goes by its bytes. */
export async function pickFiles({ multiple }: Options): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return assets?.map(({ uri, name }) => pickedFile(uri, name)) ?? [];
}

/** The system's own photo picker, which needs no permission. */
export async function pickPhotos({ multiple }: Options): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: multiple,
  });
  return assets?.map(({ uri, fileName }) => pickedFile(uri, fileName)) ?? [];
}

/** A phone sends only what lies in a file. This one goes with the next share, or at signing out. */
export function textAsFile(text: string, name: string): PickedFile {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new TextEncoder().encode(text));
  return pickedFile(file.uri, name);
}

function pickedFile(uri: string, name?: string | null): PickedFile {
  const file = new File(uri);
  return {
    name: name ?? file.name,
    sizeBytes: file.size,
    part: { uri, name: "file", type: "application/octet-stream" },
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
