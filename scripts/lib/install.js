import { existsSync, readFileSync } from "node:fs";

import { inRoot } from "./paths.js";
import { runNpm, withProgress } from "./run.js";

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
const packagesOf = (file) =>
  existsSync(inRoot(file)) ? JSON.parse(readFileSync(inRoot(file), "utf8")).packages : {};

/** npm lists what it has installed once it has finished, so an install by hand counts too. */
export function isInstalled() {
  const installed = packagesOf("node_modules/.package-lock.json");
  return Object.entries(packagesOf("package-lock.json"))
    .filter(([place, { optional }]) => place.includes("node_modules/") && !optional)
    .every(([place, { version }]) => place in installed && installed[place]?.version === version);
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  await withProgress("Installing packages", () =>
    runNpm(["ci", "--include=dev", "--no-audit"], { quiet: true }),
  );
}
