import { randomUUID } from "node:crypto";
import { existsSync, statSync } from "node:fs";
import { mkdir, readdir, rename, rm, utimes } from "node:fs/promises";
import path from "node:path";

import { runExpo, STAND_INS } from "./expo.js";
import { fingerprint, listFiles } from "./files.js";
import { inRoot } from "./paths.js";
import { withProgress } from "./run.js";

const BUILDS = inRoot(".build/web");
const SOURCES = [
  "mobile",
  "domain/src",
  "dev/app",
  "dev/memoryBackend",
  "scripts/lib/webFinish.js",
  "package-lock.json",
];
const NOT_SOURCE = /^(node_modules|\.expo|ios|android|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;
/** An older build stays this long, since a running server may still be serving it. */
const KEEP_MS = 24 * 60 * 60 * 1000;

/**
 * The folder of the web app as built from the present source. Builds it if there is none.
 * @param {keyof typeof STAND_INS} kind
 */
export async function ensureWebBuild(kind) {
  const env = STAND_INS[kind];
  const sources = SOURCES.flatMap((source) => listFiles(inRoot(source), NOT_SOURCE));
  const folder = path.join(BUILDS, `${kind}-${fingerprint(sources, env)}`);
  if (existsSync(folder)) {
    // Or a build of the other kind would take it for an old one, and remove it while it is served.
    await utimes(folder, new Date(), new Date());
    return folder;
  }

  await mkdir(BUILDS, { recursive: true });
  await removeOldBuilds();
  const draft = path.join(BUILDS, `draft-${randomUUID()}`);
  try {
    await withProgress(`Building the web app (${kind})`, async () => {
      const [{ finishWebBuild }] = await Promise.all([
        import("./webFinish.js"),
        runExpo(["export", "--platform", "web", "--output-dir", draft], { env, quiet: true }),
      ]);
      await finishWebBuild(draft, { compressed: kind === "release" });
    });
    if (!existsSync(folder)) await rename(draft, folder);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
  return folder;
}

async function removeOldBuilds() {
  for (const name of await readdir(BUILDS)) {
    const folder = path.join(BUILDS, name);
    // Another build's draft may have gone since it was listed.
    const stats = statSync(folder, { throwIfNoEntry: false });
    if (stats && stats.mtimeMs < Date.now() - KEEP_MS) await rm(folder, { recursive: true, force: true });
  }
}
