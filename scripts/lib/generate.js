import path from "node:path";

import { fingerprint, listFiles, whenStale } from "./files.js";
import { inRoot, ROOT } from "./paths.js";
import { runNode, withProgress } from "./run.js";

const GENERATORS = inRoot("scripts/generate");
const INPUTS = [
  "package-lock.json",
  "scripts/generate",
  "scripts/lib/framePage.js",
  "scripts/lib/airports.js",
  "scripts/lib/airportNames.js",
  "scripts/lib/placeTables.js",
  "domain/src/places/searchKey.ts",
  "mobile/frames",
  "mobile/src/assets/logo.svg",
];

/** The generators with what they read, and the names of what they made, so that a deleted file comes back. */
function state() {
  const made = ["domain", "server", "mobile", "dev"]
    .flatMap((folder) => listFiles(inRoot(folder), /^(node_modules|ios|android)$/))
    .map((file) => path.relative(ROOT, file))
    .filter((file) => file.split(path.sep).includes("generated"));
  return fingerprint(
    INPUTS.flatMap((input) => listFiles(inRoot(input))),
    made,
  );
}

/** Runs each `scripts/generate/NAME.js`; they fill the `generated/` folders from npm packages. */
export function ensureGenerated() {
  const scripts = listFiles(GENERATORS).filter(
    (file) => path.dirname(file) === GENERATORS && file.endsWith(".js"),
  );
  return whenStale(inRoot(".build/generated.stamp"), state, () =>
    withProgress("Preparing fonts, icons and place data", () =>
      Promise.all(scripts.map((script) => runNode(path.relative(ROOT, script), [], { quiet: true }))),
    ),
  );
}
