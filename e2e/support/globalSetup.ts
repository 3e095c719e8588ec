import { rm } from "node:fs/promises";

import { inRoot } from "../../scripts/lib/paths.js";
import { buildLocalServer } from "../../scripts/lib/serverBuild.js";
import { ensureWebBuild } from "../../scripts/lib/webBuild.js";

/** Builds once, so that every worker of a run has the same app and the same server. */
export default async function globalSetup() {
  process.env.E2E_WEB_FOLDER ??= await ensureWebBuild("local");
  const folder = inRoot(`.build/server-${process.pid}`);
  process.env.E2E_SERVER_SCRIPT = await buildLocalServer(folder);
  return () => rm(folder, { recursive: true });
}
