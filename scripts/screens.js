// `npm run screens [-- FEATURE]`
import { ensureChromium } from "./lib/chromium.js";
import { inRoot } from "./lib/paths.js";
import { runNode } from "./lib/run.js";

await ensureChromium();
await runNode(
  "node_modules/@playwright/test/cli.js",
  ["test", ...process.argv.slice(2), "--project=screens-*"],
  {
    env: { SCREENS_ALL_SIZES: "1" },
  },
);
console.log(`The pictures are in ${inRoot("screens")}`);
