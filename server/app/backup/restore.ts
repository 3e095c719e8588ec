import { mkdir, mkdtemp, readdir, readFile, rm, stat } from "node:fs/promises";
import path from "node:path";
import { extract } from "tar";

import { announceRestore, endAllSessions } from "./afterRestore";
import {
  copyFirstMigrations,
  countAppliedMigrations,
  countMigrations,
  FILES,
  MANIFEST,
  type Manifest,
  manifestSchema,
  TABLES,
} from "./format";
import { loadRows } from "./rows";
import { users } from "../../identity/tables";
import { toIso } from "../../platform/db/columns";
import type { Database } from "../../platform/db/engine";
import { openJobs } from "../../platform/jobs";
import { createLog } from "../../platform/log";
import { OperatorError } from "../../platform/operatorError";
import type { DataSettings } from "../../platform/settings";
import { openStorage, type Storage } from "../../platform/storage/storage";
import { ALL_JOBS } from "../allJobs";
import { migrateTables, openDatabase } from "../database";

/**
 * Loads a backup into the unused database and the file store that the settings name, whichever kind they are.
 * The tables get the shape that the backup knew, and are then brought up to date. Resolves to the backup's time.
 */
export async function restore(
  settings: DataSettings,
  file: string,
  { endSessions = false } = {},
): Promise<string> {
  const log = createLog(settings.logLevel);
  const storage = await openStorage(settings);
  const folder = await mkdtemp(path.join(settings.dataDir, "restore-"));
  let database: Database | undefined;
  try {
    const manifest = await unpack(file, folder);
    const migrations = path.join(folder, "migrations");
    await copyFirstMigrations(manifest.migrations, migrations);
    database = await openDatabase(settings, log, migrations);
    await requireUnused(database, manifest);
    await (await openJobs(database, ALL_JOBS, log)).stop();
    // Files first, and all rows at once: a restore that breaks off before they are in can simply be run again.
    await putFiles(path.join(folder, FILES), storage);
    await database.db.transaction((tx) => loadRows(tx.$client, path.join(folder, TABLES)));
    await migrateTables(database);
    await database.db.transaction(async (tx) => {
      await announceRestore(tx, manifest.takenAt, Date.now());
      if (endSessions) await endAllSessions(tx);
    });
    return manifest.takenAt;
  } finally {
    await database?.close();
    await rm(folder, { recursive: true, force: true });
  }
}

async function unpack(file: string, folder: string): Promise<Manifest> {
  let manifest: Manifest;
  try {
    extract({ file, cwd: folder, strict: true, sync: true }, [path.dirname(MANIFEST), FILES]);
    const manifestFile = path.join(folder, MANIFEST);
    // A backup of release 1.0 has its time only as that of its files.
    const takenAt = toIso((await stat(manifestFile)).mtimeMs);
    manifest = manifestSchema.parse({ takenAt, ...JSON.parse(await readFile(manifestFile, "utf8")) });
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a Lobbycall backup: ${(error as Error).message}`);
  }
  if (manifest.migrations > (await countMigrations())) {
    throw new OperatorError(
      `This backup is from Lobbycall ${manifest.version}. Restore it with that or a later one.`,
    );
  }
  return manifest;
}

async function requireUnused({ db }: Database, manifest: Manifest): Promise<void> {
  if ((await countAppliedMigrations(db)) === manifest.migrations && (await db.$count(users)) === 0) return;
  throw new OperatorError(
    "This database is in use, and nothing was changed. Restore into a new DATA_DIR or an empty database.",
  );
}

async function putFiles(folder: string, storage: Storage): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const localPath = path.join(entry.parentPath, entry.name);
    if (entry.isFile())
      await storage.put(path.relative(folder, localPath).replaceAll(path.sep, "/"), localPath);
  }
}
