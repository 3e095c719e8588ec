import { sql } from "drizzle-orm";

import type { Db } from "./db";

/** Transactions that lock the same name take turns, on whichever server they run. */
export async function lockName(tx: Db, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
