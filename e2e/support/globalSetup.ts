import { build } from "esbuild";
import { rm } from "node:fs/promises";
import path from "node:path";

import { inRoot } from "../../scripts/lib/paths.js";
import { buildLocalServer } from "../../scripts/lib/serverBuild.js";
import { ensureWebBuild } from "../../scripts/lib/webBuild.js";

/**
 * Playwright would load the app's files as CommonJS, and with them some of domain/. It keeps one form of each file for
 * a whole run, so every worker would fail once any test imports one of those as a module.
 */
async function bundleWording(outfile: string): Promise<string> {
  const contents = 'export { createTranslator } from "./index"; export { ko } from "./ko";';
  await build({
    stdin: { contents, resolveDir: inRoot("mobile/src/i18n") },
    bundle: true,
    platform: "node",
    outfile,
  });
  return outfile;
}

/** Builds once, so that every worker of a run has the same app and the same server. */
export default async function globalSetup() {
  process.env.E2E_WEB_FOLDER ??= await ensureWebBuild("local");
  const folder = inRoot(`.build/server-${process.pid}`);
  process.env.E2E_SERVER_SCRIPT = await buildLocalServer(folder);
  process.env.E2E_WORDING = await bundleWording(path.join(folder, "wording.cjs"));
  return () => rm(folder, { recursive: true });
}
