import { createWriteStream, existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { create } from "tar";

import { countMigrations, FILES, MANIFEST, type Manifest, TABLES } from "./format";
import { dumpRows } from "./rows";
import { version } from "../../../package.json";
import { createLog } from "../../platform/log";
import { OperatorError } from "../../platform/operatorError";
import type { DataSettings } from "../../platform/settings";
import { moveDurably } from "../../platform/storage/moveDurably";
import { openDatabase } from "../database";

/** Writes the embedded database and its files to one archive. The folder's lock keeps a server from changing them. */
export async function backUp(settings: DataSettings, file: string): Promise<void> {
  const inData = (name: string) => path.join(settings.dataDir, name);
  if (settings.databaseUrl) {
    throw new OperatorError("This backs up the embedded database. With DATABASE_URL, use pg_dump.");
  }
  if (!existsSync(inData("database"))) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Set DATA_DIR to the server's.`);
  }
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);

  const database = await openDatabase(settings, createLog(settings.logLevel));
  const staging = path.dirname(MANIFEST);
  const partial = `${file}.partial`;
  try {
    await database.db.transaction((tx) => dumpRows(tx.$client, inData(TABLES)));
    const manifest: Manifest = { product: "lobbycall", version, migrations: await countMigrations() };
    await writeFile(inData(MANIFEST), JSON.stringify(manifest));
    await mkdir(path.dirname(file), { recursive: true });
    const contents = [staging, FILES].filter((name) => existsSync(inData(name)));
    const archive = create({ cwd: settings.dataDir, gzip: true, portable: true, strict: true }, contents);
    await pipeline(archive, createWriteStream(partial, { mode: 0o600 }));
    await moveDurably(partial, file);
  } finally {
    for (const scratch of [inData(staging), partial]) await rm(scratch, { recursive: true, force: true });
    await database.close();
  }
}
