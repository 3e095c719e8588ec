import { bytesToHex } from "@noble/hashes/utils";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { Bytes } from "../types/fileStore";

export async function sha256(bytes: Bytes): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}
