import { tryLock } from "fs-native-extensions";
import { closeSync, mkdirSync, openSync } from "node:fs";
import path from "node:path";

import { OperatorError } from "../operatorError";

function tryLockFolder(folder: string): (() => void) | null {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(path.join(folder, "lock"), "a");
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  return null;
}

/**
 * Keeps a second process out of a data folder, and returns the function that unlocks it.
 * The lock is the operating system's, so it ends with its process, however that ends.
 */
export function lockFolder(folder: string): () => void {
  const unlock = tryLockFolder(folder);
  if (unlock) return unlock;
  throw new OperatorError(`Another Lobbycall is using ${folder}. Stop it first, or set another DATA_DIR.`);
}

export function isFolderLocked(folder: string): boolean {
  const unlock = tryLockFolder(folder);
  unlock?.();
  return !unlock;
}
