// `npm run phone [-- EXPO_START_ARGS]`
import type * as Lan from "lan-network";
import { createRequire } from "node:module";

import { runDemo } from "./demo/runDemo";
import { runExpo, STAND_INS } from "../scripts/lib/expo.js";

const { lanNetwork }: typeof Lan = createRequire(import.meta.url)("lan-network");

const host = process.env.HOST || (await lanNetwork({ noProbe: true, noDhcp: true })).address;
const url = await runDemo(host);
console.log(`\nAnyone on your network can reach this demo. If your phone cannot reach ${host}, set HOST.\n`);

const ending = new AbortController();
process.once("exit", () => ending.abort());
await runExpo(["start", ...process.argv.slice(2)], {
  env: { ...STAND_INS.local, EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  signal: ending.signal,
});
// Expo's prompt takes Ctrl-C for itself.
process.emit("SIGINT");
