import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rename } from "node:fs/promises";
import path from "node:path";

import { createApi, type Person, signUp } from "./api";
import { startInbox } from "./inbox";
import { reservePort } from "./ports";
import { scratchFolder, startProgram } from "./processes";
import { inRoot, ROOT } from "../scripts/lib/paths.js";
import { type Environment, SETTING_NAMES } from "../server/platform/settings";
import { createTestDatabase } from "../server/testing/databases";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

export const SERVE_FROM_SOURCE = [process.execPath, "--import", "tsx", inRoot("dev/serve.ts")];

/** A setting left in the shell must not point a test's server at someone's real data. */
export const NO_SETTINGS = Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined]));

type Options = {
  settings?: Environment;
  /** The web build to serve beside the API. */
  webFolder?: string;
  /** In place of this checkout's source, such as an installed `lobbycall serve`. */
  command?: string[];
  cwd?: string;
};

export async function preparedDataFolder(): Promise<string> {
  const folder = path.join(scratchFolder(), "data");
  await rename((await createTestDatabase(null)).dataDir, folder);
  return folder;
}

/** The real server in a process of its own: a free loopback port, an empty database and an inbox for its mail. */
export async function startServerProcess({ settings, webFolder = "", command, cwd = ROOT }: Options = {}) {
  const inbox = await startInbox({ port: await reservePort() });
  const env = {
    ...process.env,
    ...NO_SETTINGS,
    AWS_EC2_METADATA_DISABLED: "true",
    PORT: String(await reservePort()),
    DATA_DIR: settings?.DATA_DIR ?? (await preparedDataFolder()),
    SMTP_URL: inbox.url,
    ADMIN_TOKEN: randomUUID(),
    LOG_LEVEL: "warn",
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  const program = await startProgram(
    command ?? [...SERVE_FROM_SOURCE, webFolder],
    () =>
      createApi(url)
        .get("/health")
        .then(() => true),
    { env, cwd },
  ).catch((error) => inbox.close().then(() => Promise.reject(error)));

  const admin = createApi(url, env.ADMIN_TOKEN);

  return {
    ...program,
    url,
    inbox,
    admin,
    dataDir: env.DATA_DIR,
    memoryMb: () => Number(execFileSync("ps", ["-o", "rss=", "-p", String(program.pid())])) / 1024,
    async signUp(name: string, { premium, ...person }: Partial<Person> & { premium?: boolean } = {}) {
      const account = await signUp(url, inbox, {
        name,
        email: `crew-${randomUUID().slice(0, 8)}@example.com`,
        ...person,
      });
      if (premium)
        await admin.put("/admin/entitlements", { email: account.email, plan: "premium", period: "yearly" });
      return account;
    },
    close: () => program.stop().then(inbox.close),
  };
}
