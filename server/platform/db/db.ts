import { Refusal } from "@lobbycall/domain/refusal";
import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Pool, PoolClient } from "pg";

import { isDeadlock } from "./failures";

/** The database, or a transaction in it. */
export type Db = Omit<NodePgDatabase, "transaction"> & { $client: Pool | PoolClient };

type Work<T> = (tx: Db) => Promise<T>;

/** Inside `work`, use only `tx`: the embedded database has one connection, so anything else would wait for ever. */
export type PooledDb = Db & {
  /** `work` runs again if it was undone for a deadlock, so it must change nothing outside the database. */
  transaction<T>(work: Work<T>): Promise<T>;
  /** Reads that all see the same moment. */
  snapshot<T>(work: Work<T>): Promise<T>;
};

export const drizzleOn = (client: Pool | PoolClient) => drizzle(client, { casing: "snake_case" });

/**
 * Drizzle's own transactions make a new handle each time, so no prepared query could be kept for them,
 * and they never give back a connection whose `begin` failed, which a restart of PostgreSQL causes.
 */
export function pooledDb(pool: Pool): PooledDb {
  const handles = new WeakMap<PoolClient, Db>();

  async function within<T>(begin: string, work: Work<T>): Promise<T> {
    const client = await pool.connect().catch((cause: unknown) => {
      throw Object.assign(new Refusal("unavailable"), { cause });
    });
    const tx = handles.get(client) ?? drizzleOn(client);
    handles.set(client, tx);
    let isBroken = false;
    try {
      await tx.execute(sql.raw(begin));
      const result = await work(tx);
      await tx.execute(sql`commit`);
      return result;
    } catch (error) {
      await tx.execute(sql`rollback`).catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  const transaction = <T>(work: Work<T>, tries = 3): Promise<T> =>
    within("begin", work).catch((error: unknown) => {
      if (tries > 1 && isDeadlock(error)) return transaction(work, tries - 1);
      throw error;
    });

  return Object.assign(drizzleOn(pool), {
    transaction,
    snapshot: <T>(work: Work<T>) => within("begin isolation level repeatable read read only", work),
  });
}
