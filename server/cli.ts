#!/usr/bin/env node
import { instantInput } from "@lobbycall/domain/inputs/fields";
import { Refusal } from "@lobbycall/domain/refusal";
import { Command } from "commander";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { description, version } from "../package.json";
import { announceRestore, endAllSessions } from "./app/backup/afterRestore";
import { backUp } from "./app/backup/backUp";
import { restore } from "./app/backup/restore";
import { openDatabase } from "./app/database";
import { startServer, stopOnSignal } from "./app/start";
import { users } from "./identity/tables";
import type { Db } from "./platform/db/db";
import { createLog } from "./platform/log";
import { OperatorError } from "./platform/operatorError";
import { readDataSettings, readSettings } from "./platform/settings";

const WEB_FOLDER = fileURLToPath(new URL("../web", import.meta.url));

const SETTINGS_HELP = `
Settings are environment variables:
  SMTP_URL         the mail server for sign-in codes; serve needs it
  MAIL_FROM        the sender of those mails
  PUBLIC_URL       the address that people open, for the links in mails
  HOST, PORT       where to listen (127.0.0.1 and 4540)
  TRUSTED_PROXIES  the addresses whose X-Forwarded-For is believed
  EDITS_PER_MINUTE what one account may send (30000), and four times as many reads
  SIGN_UP          who may make an account: open, or invited (open)
  STORAGE_PER_ACCOUNT_MB
                   the files in the tours that one account owns (2048)
  DATA_DIR         the folder of the embedded database and the files (./data)
  DATABASE_URL     PostgreSQL, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                   S3-compatible storage, in place of the folder
  ADMIN_TOKEN      turns on the admin routes, for accounts, plans and flight data
  APPLE_CLIENT_ID, APPLE_KEYS_URL
                   turns on Sign in with Apple
  APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY
                   the key that revokes a deleted account's Apple token
  PRIVACY_URL      your privacy policy, which the app links to
  TILE_URL         a tile server for the crew map
  MODEL_URL, MODEL_NAME, MODEL_API_KEY
                   an OpenAI-compatible model server for imports
  LOG_LEVEL        from silent to trace (info)`;

const program = new Command("lobbycall")
  .description(description)
  .version(version, "-v, --version")
  .addHelpText("afterAll", SETTINGS_HELP)
  .showHelpAfterError("See lobbycall --help.");

program
  .command("serve")
  .description("serve the app and its API")
  .action(async () => stopOnSignal(await startServer(readSettings(process.env), { webFolder: WEB_FOLDER })));

program
  .command("backup <file>")
  .description("write the database and the files to a .tar.gz, also while the server runs")
  .action(async (file: string) => {
    const settings = readDataSettings(process.env);
    await backUp(settings, path.resolve(file));
    console.log(`Wrote ${file}.${settings.s3 ? " It does not hold the files in your bucket." : ""}`);
  });

const WHEN_TO_END_SESSIONS = `Sessions and calendar links that were ended after that time work again. If a phone was lost or an account
deleted since, or someone else may have had the server or its data, first run: lobbycall end-sessions`;

const ERASED_IS_BACK = `Whatever planners erased from a tour's history after that time can be read again. Tell them to open the app,
which lists the erasures that their device knew of.`;

const SESSIONS_ENDED =
  "Everyone has to sign in again, and to make a new calendar link. Phones keep their unsent edits.";

program
  .command("restore <file>")
  .description("load a backup into a new DATA_DIR, or into an empty PostgreSQL database")
  .option(
    "--end-sessions",
    "also end every session and calendar link: do so if a phone was lost since, or after a break-in",
  )
  .action(async (file: string, options: { endSessions?: boolean }) => {
    const backupAt = await restore(readDataSettings(process.env), file, options);
    console.log(
      `Restored to ${backupAt}. Phones that hold later changes will list them, for planners to send again.`,
    );
    console.log(ERASED_IS_BACK);
    console.log(options.endSessions ? SESSIONS_ENDED : WHEN_TO_END_SESSIONS);
    console.log("Start the server with: lobbycall serve");
  });

async function changeDatabase(change: (tx: Db) => Promise<void>): Promise<void> {
  const settings = readDataSettings(process.env);
  const { db, close } = await openDatabase(settings, createLog(settings.logLevel));
  try {
    if ((await db.$count(users)) === 0)
      throw new OperatorError("This database has no accounts. Set DATA_DIR or DATABASE_URL to the server's.");
    await db.transaction(change);
  } finally {
    await close();
  }
}

program
  .command("announce-restore <time>")
  .description("after restoring by other means, such as pg_restore: tell phones when that backup was made")
  .action(async (time: string) => {
    const backupAt = instantInput.safeParse(time).data;
    if (!backupAt || Date.parse(backupAt) > Date.now())
      throw new OperatorError(
        "The time must be in the past and have its zone, as in 2027-03-05T04:00:00+09:00.",
      );
    await changeDatabase((tx) => announceRestore(tx, backupAt, Date.now()));
    console.log(
      `Phones will be told that the server went back to ${backupAt}.\n${ERASED_IS_BACK}\n${WHEN_TO_END_SESSIONS}`,
    );
  });

program
  .command("end-sessions")
  .description("end every session and calendar link")
  .action(async () => {
    await changeDatabase(endAllSessions);
    console.log(SESSIONS_ENDED);
  });

await program.parseAsync().catch((error: Error) => {
  const explainsItself = error instanceof OperatorError || error instanceof Refusal || "syscall" in error;
  console.error(explainsItself ? error.message : error);
  process.exit(1);
});
