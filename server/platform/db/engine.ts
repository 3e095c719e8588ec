import type { Pool } from "pg";

import type { PooledDb } from "./db";

export type Listener = {
  onMessage(payload: string): void;
  /** The connection was down for a while, so messages may have been missed. */
  onGap(): void;
};

/** All that differs between the embedded database and a PostgreSQL server. */
export type Engine = {
  pool: Pool;
  /** Runs `work` while no other server does. */
  alone<T>(work: () => Promise<T>): Promise<T>;
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
};

export type Database = Engine & { db: PooledDb };
