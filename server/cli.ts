#!/usr/bin/env node
import { Refusal } from "@lobbycall/domain/refusal";
import { Command } from "commander";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { description, version } from "../package.json";
import { backUp } from "./app/backup/backUp";
import { restore } from "./app/backup/restore";
import { startServer, stopOnSignal } from "./app/start";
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
  DATA_DIR         the folder of the embedded database and the files (./data)
  DATABASE_URL     PostgreSQL, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                   S3-compatible storage, in place of the folder
  ADMIN_TOKEN      turns on the admin routes, for plans and flight data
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
  .description("write a stopped server's embedded database and files to a .tar.gz")
  .action(async (file: string) => {
    const settings = readDataSettings(process.env);
    await backUp(settings, path.resolve(file));
    console.log(`Wrote ${file}.${settings.s3 ? " It does not hold the files in your bucket." : ""}`);
  });

program
  .command("restore <file>")
  .description("load a backup into a new DATA_DIR, or into an empty PostgreSQL database")
  .action(async (file: string) => {
    await restore(readDataSettings(process.env), file);
    console.log("Restored. Start the server with: lobbycall serve");
  });

await program.parseAsync().catch((error: Error) => {
  const explainsItself = error instanceof OperatorError || error instanceof Refusal || "syscall" in error;
  console.error(explainsItself ? error.message : error);
  process.exit(1);
});
