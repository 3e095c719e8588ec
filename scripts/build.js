// `npm run build`: the release, in dist/.
import { cp, rm } from "node:fs/promises";

import { inRoot } from "./lib/paths.js";
import { withProgress } from "./lib/run.js";
import { buildServer } from "./lib/serverBuild.js";
import { ensureWebBuild } from "./lib/webBuild.js";

const web = await ensureWebBuild("release");
await rm(inRoot("dist"), { recursive: true, force: true });
await withProgress("Building the server", () => buildServer(inRoot("dist/server")));
await cp(web, inRoot("dist/web"), { recursive: true });
