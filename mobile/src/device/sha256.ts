import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { Bytes } from "../types/fileStore";

export async function sha256(bytes: Bytes): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}
