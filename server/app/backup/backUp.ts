import { sql } from "drizzle-orm";
import { createWriteStream, existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { create } from "tar";

import { countAppliedMigrations, DATABASE, FILES, MANIFEST, type Manifest, TABLES } from "./format";
import { linkFiles } from "./linkFiles";
import { dumpRows } from "./rows";
import { requestSnapshot, withSnapshotFolder } from "./snapshots";
import { version } from "../../../package.json";
import { toIso } from "../../platform/db/columns";
import { type Db, pooledDb } from "../../platform/db/db";
import { openEmbedded } from "../../platform/db/embedded";
import { isFolderLocked } from "../../platform/db/folderLock";
import { openPostgres } from "../../platform/db/postgres";
import { createLog } from "../../platform/log";
import { OperatorError } from "../../platform/operatorError";
import type { DataSettings } from "../../platform/settings";
import { moveDurably } from "../../platform/storage/moveDurably";
import { fileRemovals } from "../../platform/storage/tables";

const STAGING = path.dirname(MANIFEST);

/** Writes the database and its files, as they are at one moment, to one archive. It runs no migration. */
export async function backUp(settings: DataSettings, file: string): Promise<void> {
  const { dataDir, databaseUrl } = settings;
  // Every server makes `incoming`. With another folder, a backup of PostgreSQL would lack the files.
  if (!existsSync(path.join(dataDir, databaseUrl ? "incoming" : DATABASE))) {
    const missing = databaseUrl ? "No server has used" : "There is no database in";
    throw new OperatorError(`${missing} ${dataDir}. Set DATA_DIR to the server's.`);
  }
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);

  if (!databaseUrl && !isFolderLocked(dataDir)) return backUpEmbedded(dataDir, toIso(Date.now()), file);
  await withSnapshotFolder(dataDir, async (folder) => {
    if (!databaseUrl) return backUpEmbedded(folder, await requestSnapshot(folder), file);
    await stagePostgres({ ...settings, databaseUrl }, folder);
    await pack(folder, file);
  });
}

/** The folder's lock keeps a server from changing it meanwhile. */
async function backUpEmbedded(folder: string, takenAt: string, file: string): Promise<void> {
  const engine = await openEmbedded(folder);
  try {
    await pooledDb(engine.pool).snapshot((tx) => stageRows(tx, folder, takenAt));
    await pack(folder, file);
  } finally {
    await rm(path.join(folder, STAGING), { recursive: true, force: true });
    await engine.close();
  }
}

async function stagePostgres(
  { dataDir, databaseUrl, logLevel }: DataSettings & { databaseUrl: string },
  folder: string,
): Promise<void> {
  const engine = await openPostgres(databaseUrl, createLog(logLevel));
  const db = pooledDb(engine.pool);
  const staged = db.snapshot(async (snapshot) => {
    const takenAt = toIso(Date.now());
    await db.transaction(async (tx) => {
      // No file is removed between the snapshot's first query, which fixes what it sees, and the last link.
      await tx.execute(sql`lock table ${fileRemovals} in exclusive mode`);
      await snapshot.execute(sql`select`);
      await linkFiles(path.join(dataDir, FILES), path.join(folder, FILES));
    });
    await stageRows(snapshot, folder, takenAt);
  });
  await staged.finally(engine.close);
}

async function stageRows(tx: Db, folder: string, takenAt: string): Promise<void> {
  await dumpRows(tx.$client, path.join(folder, TABLES));
  const manifest: Manifest = {
    product: "lobbycall",
    version,
    migrations: await countAppliedMigrations(tx),
    takenAt,
  };
  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest));
}

async function pack(folder: string, file: string): Promise<void> {
  const partial = `${file}.partial`;
  await mkdir(path.dirname(file), { recursive: true });
  const contents = [STAGING, FILES].filter((name) => existsSync(path.join(folder, name)));
  try {
    const archive = create({ cwd: folder, gzip: true, portable: true, strict: true }, contents);
    await pipeline(archive, createWriteStream(partial, { mode: 0o600 }));
    await moveDurably(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
