import { webcrypto } from "node:crypto";

// The preset's mock of the native module hashes nothing.
export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };
export const digest = (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes);
