import { sha256 as inJavaScript } from "@noble/hashes/sha2";

import type { Bytes } from "../types/fileStore";

/** A plain-http page has no `crypto.subtle`. */
export async function sha256(bytes: Bytes): Promise<Uint8Array> {
  return isSecureContext ? new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)) : inJavaScript(bytes);
}
