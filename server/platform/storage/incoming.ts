import { HOUR } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import type { Storage } from "./storage";

/** Lends a path for a file on its way in, and clears it afterwards. */
export async function withIncomingFile<T>(
  storage: Storage,
  work: (localPath: string) => Promise<T>,
): Promise<T> {
  const localPath = join(storage.incomingDir, randomUUID());
  try {
    return await work(localPath);
  } finally {
    // Whatever cannot be removed now is left to the sweep, and must not hide the work's own outcome.
    await rm(localPath, { force: true }).catch(() => undefined);
  }
}

/** Removes what a killed server left half received. */
export async function sweepIncoming(storage: Storage): Promise<void> {
  for (const name of await readdir(storage.incomingDir)) {
    const path = join(storage.incomingDir, name);
    const file = await stat(path).catch(() => null);
    if (file && file.mtimeMs < Date.now() - HOUR) await rm(path, { force: true });
  }
}
