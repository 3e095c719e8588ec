import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "./paths.js";

/**
 * Every file at or under a path, in a fixed order.
 * @param {string} start
 * @param {RegExp} [skip] names to leave out, with all that is under them
 * @returns {string[]}
 */
export function listFiles(start, skip) {
  const stats = statSync(start, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [start] : [];
  return readdirSync(start)
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => listFiles(path.join(start, name), skip));
}

/**
 * Changes whenever a file's name or content does. Dates would not do: a checkout rewrites them.
 * @param {string[]} files
 * @param {unknown} [settings]
 */
export function fingerprint(files, settings = null) {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of files) hash.update(`\0${path.relative(ROOT, file)}\0`).update(readFileSync(file));
  return hash.digest("hex").slice(0, 16);
}

/**
 * Does the work, unless the stamp file shows that it was done for this very state.
 * @param {string} stampFile
 * @param {() => string} state
 * @param {() => Promise<unknown>} work
 */
export async function whenStale(stampFile, state, work) {
  if (existsSync(stampFile) && readFileSync(stampFile, "utf8") === state()) return;
  await work();
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, state());
}
