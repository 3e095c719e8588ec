import { cpSync, mkdtempSync, rmSync } from "node:fs";
import path from "node:path";
import { inject } from "vitest";

import { preparedFolder, type TestDatabase, testLog } from "./databases";
import { openDatabase } from "../app/database";
import { pooledDb } from "../platform/db/db";
import type { Engine, Listener } from "../platform/db/engine";

const EMPTY_ALL_TABLES = `do $$ begin execute (
  select 'truncate pgboss.job, ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
  from pg_tables where schemaname = 'public'
); end $$`;

const idle: Engine[] = [];

const makeFolder = () => mkdtempSync(path.join(inject("runFolder"), "data-"));

/** An embedded database that outlives its servers. Only the latest of them hears its messages. */
async function openLasting(): Promise<Engine> {
  const dataDir = makeFolder();
  cpSync(await preparedFolder(), dataDir, { recursive: true });
  const database = await openDatabase({ dataDir, databaseUrl: null }, testLog);
  const listeners = new Map<string, Listener>();
  return {
    ...database,
    async listen(channel, listener) {
      const onMessage = (payload: string) => listeners.get(channel)?.onMessage(payload);
      if (!listeners.has(channel)) await database.listen(channel, { ...listener, onMessage });
      listeners.set(channel, listener);
    },
    close: async () => {},
  };
}

/** Copying and starting an embedded database takes over a second, so a worker empties it for its next file. */
export async function borrowDatabase(): Promise<TestDatabase> {
  const engine = idle.pop() ?? (await openLasting());
  const dataDir = makeFolder();
  return {
    dataDir,
    databaseUrl: null,
    open: async () => ({ ...engine, db: pooledDb(engine.pool) }),
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      await engine.pool.query(EMPTY_ALL_TABLES);
      idle.push(engine);
    },
  };
}
