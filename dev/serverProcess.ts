import { randomUUID } from "node:crypto";

import { inRoot, ROOT } from "../scripts/lib/paths.js";
import { type Environment, SETTING_NAMES } from "../server/settings";
import { createApi, type Person, signUp } from "./api";
import { startInbox } from "./inbox";
import { freePort, scratchFolder, startProgram } from "./processes";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

type Options = {
  settings?: Environment;
  /** The web build to serve beside the API. */
  webFolder?: string;
  /** In place of this checkout's source, such as an installed `lobbycall serve`. */
  command?: string[];
  cwd?: string;
};

/** The real server in a process of its own: a free loopback port, an empty data folder and an inbox for its mail. */
export async function startServerProcess({ settings, webFolder = "", command, cwd = ROOT }: Options = {}) {
  const inbox = await startInbox();
  const env = {
    ...process.env,
    // A setting left in the shell must not point this server at someone's real data.
    ...Object.fromEntries(SETTING_NAMES.map((name) => [name, undefined])),
    AWS_EC2_METADATA_DISABLED: "true",
    PORT: String(await freePort()),
    DATA_DIR: scratchFolder(),
    SMTP_URL: inbox.url,
    ADMIN_TOKEN: randomUUID(),
    LOG_LEVEL: "warn",
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  const program = await startProgram(
    command ?? [process.execPath, "--import", "tsx", inRoot("dev/serve.ts"), webFolder],
    () =>
      createApi(url)
        .get("/health")
        .then(() => true),
    { env, cwd },
  ).catch((error) => inbox.close().then(() => Promise.reject(error)));

  return {
    ...program,
    url,
    inbox,
    dataDir: env.DATA_DIR,
    admin: createApi(url, env.ADMIN_TOKEN),
    signUp: (name: string, person: Partial<Person> = {}) =>
      signUp(url, inbox, { name, email: `crew-${randomUUID().slice(0, 8)}@example.com`, ...person }),
    close: () => program.stop().then(inbox.close),
  };
}
