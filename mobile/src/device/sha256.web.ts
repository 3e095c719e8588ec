import { sha256 as inJavaScript } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";

import type { Bytes } from "../types/fileStore";

/** A plain-http page has no `crypto.subtle`. */
export async function sha256(bytes: Bytes): Promise<string> {
  return bytesToHex(
    isSecureContext ? new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)) : inJavaScript(bytes),
  );
}
