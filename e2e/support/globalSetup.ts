import { ensureWebBuild } from "../../scripts/lib/webBuild.js";

/** Builds once, so that every worker of a run serves the same app. */
export default async function globalSetup(): Promise<void> {
  process.env.E2E_WEB_FOLDER ??= await ensureWebBuild("local");
}
