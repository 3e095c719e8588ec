import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deleteIfThere, sharedFolder } from "./folders";
import type { Bytes } from "../types/fileStore";

/** The copy stays until the next share, since on Android the other app may read it after the sheet has closed. */
export async function shareFile(name: string, mimeType: string, bytes: Bytes): Promise<void> {
  deleteIfThere(sharedFolder());
  sharedFolder().create({ intermediates: true });
  const file = new File(sharedFolder(), name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
