import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");

/** @param {string[]} parts */
export const inRoot = (...parts) => path.join(ROOT, ...parts);
