import { billingRoutes } from "./billingRoutes";
import type { Mail } from "./inbox";
import { ensureWebBuild } from "../scripts/lib/webBuild.js";
import { startServer, stopOnSignal } from "../server/app/start";
import { OperatorError } from "../server/platform/operatorError";
import { type Environment, readSettings } from "../server/platform/settings";

const LOOPBACK = ["127.0.0.1", "localhost", "::1", "[::1]"];

export const STAND_INS_NOTICE =
  "Local billing and the local notifier are on: Premium costs nothing, and notifications come from the open app.";

export function printMail({ to, subject, text }: Mail): void {
  console.log(`\n┌ Mail to ${to}\n│ ${subject}\n│\n${text.trim().replace(/^/gm, "│ ")}\n└`);
}

/** The server and the web app with the local stand-ins. Anyone who reaches it can grant themselves Premium. */
export async function startLocalServer(env: Environment, { openToNetwork = false } = {}) {
  const settings = readSettings({ LOG_LEVEL: "warn", ...env });
  const hosts = [settings.host, new URL(settings.publicUrl).hostname];
  if (!openToNetwork && !hosts.every((host) => LOOPBACK.includes(host))) {
    throw new OperatorError(
      "This command has local billing on, so it serves this machine only: unset HOST and PUBLIC_URL.\n" +
        "To serve other people, use `lobbycall serve` (see docs/server.md).",
    );
  }
  const webFolder = await ensureWebBuild("local");
  stopOnSignal(await startServer(settings, { webFolder, extraRoutes: [billingRoutes] }));
  return settings;
}
