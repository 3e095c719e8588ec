import { readMigrationFiles } from "drizzle-orm/migrator";
import { execFileSync } from "node:child_process";
import { hash, randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Client } from "pg";
import { pino } from "pino";

import { childEntry } from "../platform/childEntry";
import type { Database } from "../platform/db/engine";

/** When this is set, the server's tests run on that PostgreSQL and not on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || null;

export const testLog = pino({ level: process.env.TEST_LOG_LEVEL ?? "silent" });

export type TestDatabase = {
  dataDir: string;
  databaseUrl: string | null;
  /** Given for a database that is running already. */
  open?(): Promise<Database>;
  remove(): Promise<void>;
};

const MIGRATIONS_FOLDER = path.join(import.meta.dirname, "../app/migrations");
const CACHE = path.join(import.meta.dirname, "../../node_modules/.cache/lobbycall");

/** A new embedded database takes seconds to make, and a copy of one does not. */
export async function preparedFolder(): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  const folder = path.join(CACHE, hash("sha256", JSON.stringify(migrations)).slice(0, 16));
  if (existsSync(folder)) return folder;

  mkdirSync(CACHE, { recursive: true });
  const draft = mkdtempSync(`${folder}-`);
  // In a process of its own, so that a browser test need not load the server.
  const child = childEntry("./emptyDatabase.child", import.meta.url);
  execFileSync(process.execPath, ["--liftoff-only", ...child.execArgv, child.path, draft]);
  try {
    renameSync(draft, folder);
  } catch (error) {
    // Another worker may have been quicker.
    if (!existsSync(folder)) throw error;
    rmSync(draft, { recursive: true });
  }
  return folder;
}

export async function runSql(url: string, text: string) {
  const client = new Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

/** An empty database and data folder of the test's own. */
export async function createTestDatabase(postgresUrl = POSTGRES_URL): Promise<TestDatabase> {
  const dataDir = mkdtempSync(path.join(tmpdir(), "lobbycall-test-"));
  const removeFolder = async () => rmSync(dataDir, { recursive: true, force: true });
  if (!postgresUrl) {
    cpSync(await preparedFolder(), dataDir, { recursive: true });
    return { dataDir, databaseUrl: null, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await runSql(postgresUrl, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: Object.assign(new URL(postgresUrl), { pathname: name }).href,
    remove: () => runSql(postgresUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}
