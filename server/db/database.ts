import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import { fileURLToPath } from "node:url";

import type { Settings } from "../settings";
import { drizzleOn, type PooledDb, pooledDb } from "./db";
import { openEmbedded } from "./embedded";
import type { Engine } from "./engine";
import { openPostgres } from "./postgres";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("./migrations", import.meta.url));

export type Database = Engine & { db: PooledDb };

/** Opens PostgreSQL if the settings name one, else the embedded database, and brings its tables up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, "databaseUrl" | "dataDir">,
  log: FastifyBaseLogger,
  migrationsFolder = MIGRATIONS_FOLDER,
): Promise<Database> {
  const engine = databaseUrl ? await openPostgres(databaseUrl, log) : await openEmbedded(dataDir);
  try {
    await engine.alone(() => migrate(drizzleOn(engine.pool), { migrationsFolder }));
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { ...engine, db: pooledDb(engine.pool) };
}
