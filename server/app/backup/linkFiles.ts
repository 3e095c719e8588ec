import { link, mkdir, readdir } from "node:fs/promises";
import path from "node:path";

/** What no record refers to any more may be removed at any moment. */
function unlessGone(error: NodeJS.ErrnoException): [] {
  if (error.code !== "ENOENT") throw error;
  return [];
}

/** A stored file never changes, so a hard link keeps it as it is, and takes no room. */
export async function linkFiles(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true }).catch(unlessGone)) {
    const places = [path.join(from, entry.name), path.join(to, entry.name)] as const;
    await (entry.isDirectory() ? linkFiles(...places) : link(...places).catch(unlessGone));
  }
}
