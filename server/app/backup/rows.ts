import { mkdir, open, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Pool, PoolClient } from "pg";

const ROWS_AT_ONCE = 500;

/** Our tables, each after those that it refers to. */
const TABLES_IN_ORDER = `
  with recursive ranked as (
    select oid, 0 as depth from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
    union
    select conrelid, depth + 1 from pg_constraint join ranked on confrelid = ranked.oid and conrelid <> confrelid
  )
  select oid::regclass::text as name from ranked group by oid order by max(depth), name`;

/** Mails and imports that are still to be done. */
const JOBS = { name: "pgboss.job", where: "state < 'completed' and name not like '%pgboss%'" };

async function ownTables(client: Pool | PoolClient) {
  const { rows } = await client.query<{ name: string }>(TABLES_IN_ORDER);
  return rows.map(({ name }) => ({ name, where: "true" }));
}

const fileOf = (folder: string, table: string) => path.join(folder, `${table}.jsonl`);

/** Writes a file for each table, with a row on each line. Needs a transaction. */
export async function dumpRows(client: Pool | PoolClient, folder: string): Promise<void> {
  async function* linesOf({ name, where }: typeof JOBS) {
    await client.query(
      `declare dump cursor for select to_jsonb(t)::text as line from ${name} t where ${where}`,
    );
    for (;;) {
      const { rows } = await client.query<{ line: string }>(`fetch ${ROWS_AT_ONCE} from dump`);
      if (rows.length === 0) break;
      yield rows.map(({ line }) => `${line}\n`).join("");
    }
    await client.query("close dump");
  }

  await mkdir(folder, { recursive: true });
  for (const table of [...(await ownTables(client)), JOBS])
    await writeFile(fileOf(folder, table.name), linesOf(table));
}

export async function loadRows(client: Pool | PoolClient, folder: string): Promise<void> {
  for (const { name } of [...(await ownTables(client)), JOBS]) {
    const lines: string[] = [];
    const insert = () =>
      client.query(`insert into ${name} select * from jsonb_populate_recordset(null::${name}, $1)`, [
        `[${lines.splice(0).join()}]`,
      ]);
    for await (const line of (await open(fileOf(folder, name))).readLines()) {
      if (lines.push(line) === ROWS_AT_ONCE) await insert();
    }
    await insert();
  }
}
