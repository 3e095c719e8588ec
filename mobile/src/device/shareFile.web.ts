import { MINUTE } from "@lobbycall/domain/time/dates";

import type { Bytes } from "../types/fileStore";

/** A browser hands the file over as a download. */
export async function shareFile(name: string, mimeType: string, bytes: Bytes): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
