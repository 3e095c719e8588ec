import { MINUTE } from "@lobbycall/domain/time/dates";

import { announceRestore } from "../app/backup/afterRestore";
import { toIso } from "../platform/db/columns";

/** A backup of a test's server, in memory. Resolves to the way to restore it. Both take two minutes of its clock. */
export async function backUpRows({ ctx, clock }) {
  const { db } = ctx;
  const backupAt = toIso(clock.now() + MINUTE);
  const tables = await db.$client.query(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const saved = [];
  for (const { name } of tables.rows) {
    const { rows } = await db.$client.query(`select jsonb_agg(t)::text as json from ${name} t`);
    saved.push({ name, json: rows[0].json });
  }
  clock.advance(2 * MINUTE);

  return () =>
    db.transaction(async (tx) => {
      // Turns the foreign keys off, so that the tables can be filled in any order.
      await tx.$client.query("set local session_replication_role = replica");
      for (const { name, json } of saved) {
        await tx.$client.query(`delete from ${name}`);
        await tx.$client.query(
          `insert into ${name} select * from jsonb_populate_recordset(null::${name}, $1)`,
          [json],
        );
      }
      await announceRestore(tx, backupAt, clock.now() + MINUTE);
      clock.advance(2 * MINUTE);
    });
}
