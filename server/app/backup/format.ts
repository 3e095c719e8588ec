import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import * as z from "zod";

import type { Db } from "../../platform/db/db";
import { MIGRATIONS_FOLDER } from "../database";

// A backup is a .tar.gz of these, so that it can be read without Lobbycall and loaded into either database.
export const MANIFEST = "backup/manifest.json";
export const TABLES = "backup/tables";
export const FILES = "files";

/** The embedded database's folder, beside `FILES` in a data folder. */
export const DATABASE = "database";

/** `migrations` counts those that the database had run, which fixes the shape of its rows. */
export const manifestSchema = z.object({
  product: z.literal("lobbycall"),
  version: z.string(),
  migrations: z.int().min(1),
  takenAt: z.iso.datetime(),
});
export type Manifest = z.infer<typeof manifestSchema>;

const JOURNAL = "meta/_journal.json";

async function readJournal(): Promise<{ entries: unknown[] }> {
  return JSON.parse(await readFile(path.join(MIGRATIONS_FOLDER, JOURNAL), "utf8"));
}

export async function countMigrations(): Promise<number> {
  return (await readJournal()).entries.length;
}

export async function countAppliedMigrations(db: Db): Promise<number> {
  return (await db.$client.query("select from drizzle.__drizzle_migrations")).rows.length;
}

/** Fills `folder` with the migrations as the release had them that had only this many. */
export async function copyFirstMigrations(count: number, folder: string): Promise<void> {
  const journal = await readJournal();
  await cp(MIGRATIONS_FOLDER, folder, { recursive: true });
  await writeFile(
    path.join(folder, JOURNAL),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }),
  );
}
