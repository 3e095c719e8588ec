import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { FastifyBaseLogger } from "fastify";
import { fileURLToPath } from "node:url";

import { drizzleOn, pooledDb } from "../platform/db/db";
import { openEmbedded } from "../platform/db/embedded";
import type { Database, Engine } from "../platform/db/engine";
import { openPostgres } from "../platform/db/postgres";
import type { Settings } from "../platform/settings";

export const MIGRATIONS_FOLDER = fileURLToPath(new URL("./migrations", import.meta.url));

export function migrateTables(engine: Engine, migrationsFolder = MIGRATIONS_FOLDER): Promise<void> {
  return engine.alone(() => migrate(drizzleOn(engine.pool), { migrationsFolder }));
}

/** Opens PostgreSQL if the settings name one, else the embedded database, and brings its tables up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Settings, "databaseUrl" | "dataDir">,
  log: FastifyBaseLogger,
  migrationsFolder?: string,
): Promise<Database> {
  const engine = databaseUrl ? await openPostgres(databaseUrl, log) : await openEmbedded(dataDir);
  try {
    await migrateTables(engine, migrationsFolder);
  } catch (error) {
    await engine.close();
    throw error;
  }
  return { ...engine, db: pooledDb(engine.pool) };
}
