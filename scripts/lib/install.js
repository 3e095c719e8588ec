import { existsSync, readFileSync } from "node:fs";

import { inRoot } from "./paths.js";
import { runNpm, withProgress } from "./run.js";

/** npm lists here what it has installed once it has finished, so an install by hand counts too. */
const INSTALLED = "node_modules/.package-lock.json";

/**
 * @param {string} file
 * @returns {Record<string, { version?: string, optional?: boolean, devOptional?: boolean }>}
 */
const packagesOf = (file) =>
  existsSync(inRoot(file)) ? JSON.parse(readFileSync(inRoot(file), "utf8")).packages : {};

export function isInstalled() {
  const installed = packagesOf(INSTALLED);
  return Object.entries(packagesOf("package-lock.json"))
    .filter(([place, { optional }]) => place.includes("node_modules/") && !optional)
    .every(([place, { version }]) => place in installed && installed[place]?.version === version);
}

export async function ensureInstalled() {
  if (isInstalled()) return;
  // `npm ci` would throw away all that is there for the sake of one new package.
  const command = existsSync(inRoot(INSTALLED)) ? ["install", "--no-save"] : ["ci"];
  await withProgress("Installing packages", () =>
    runNpm([...command, "--include=dev", "--no-audit"], { quiet: true }),
  );
}
