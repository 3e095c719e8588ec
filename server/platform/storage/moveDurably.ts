import { mkdir, open, rename } from "node:fs/promises";
import { dirname } from "node:path";

/** Moves a file within one file system so that, whenever the power fails, it is either whole or absent. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await flush(from, "r+");
  const firstMade = await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await rename(from, to);
  // Windows cannot flush a folder, and journals its entries instead.
  if (process.platform === "win32") return;
  for (let entry = to; entry.length >= (firstMade ?? to).length; entry = dirname(entry)) {
    await flush(dirname(entry), "r");
  }
}

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
