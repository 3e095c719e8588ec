// `node scripts/launch.js ENTRY [ARGS]` makes a fresh clone ready, then runs the entry in this process.
import { pathToFileURL } from "node:url";

import { ensureGenerated } from "./lib/generate.js";
import { ensureInstalled } from "./lib/install.js";
import { inRoot } from "./lib/paths.js";
import { CommandError } from "./lib/run.js";

const [entry = ""] = process.argv.splice(2, 1);

try {
  await ensureInstalled();
  await ensureGenerated();
  (await import("tsx/cjs/api")).register();
  (await import("tsx/esm/api")).register();
  await import(pathToFileURL(inRoot(entry)).href);
} catch (error) {
  const explainsItself =
    error instanceof CommandError || (error instanceof Error && error.name === "OperatorError");
  console.error(explainsItself ? error.message : error);
  process.exit(1);
}
