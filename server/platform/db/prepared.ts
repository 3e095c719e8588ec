import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

import type { Db } from "./db";
import { mapGivingWay } from "../longLists";

const CHARACTERS_PER_INSERT = 500_000;

export type Values = Record<string, unknown>;
type Statement<Result> = { execute(values: Values): Promise<Result> };
export type Preparable<Result> = { prepare(name: string): Statement<Result> };

/** A query that is built and planned once for each connection, and not on every request. */
export function prepared<Result>(
  name: string,
  build: (db: Db) => Preparable<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const statements = new WeakMap<Db, Statement<Result>>();
  return (db, values) => {
    const statement = statements.get(db) ?? build(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** A value that a prepared query is given when it runs. */
export const given = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** The row of a prepared insert or update: each column takes the value of its own name. */
export function givenRow<Key extends string>(columns: Record<Key, Column>): Record<Key, SQL> {
  const entries = Object.entries<Column>(columns);
  return Object.fromEntries(
    entries.map(([key, column]) => [key, sql`${sql.param(sql.placeholder(key), column)}`]),
  ) as Record<Key, SQL>;
}

/** Inserts the rows of a JSON list. */
export function insertJson(db: Db, table: PgTable, rows: SQL) {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return db
    .insert(table)
    .select(sql`select * from json_to_recordset(${rows}) as given(${sql.raw(columns.join())})`);
}

/** Inserts any number of rows, in sets. With `primaryKey`, a row replaces the one that has its key. */
export function preparedInsert<Table extends PgTable>(
  name: string,
  table: Table,
  primaryKey?: PgColumn[],
): (db: Db, rows: Table["$inferSelect"][]) => Promise<void> {
  const statement = prepared<unknown>(name, (db) => {
    const insert = insertJson(db, table, given("rows"));
    const set = getTableColumns(alias<PgTable, string>(table, "excluded"));
    return primaryKey ? insert.onConflictDoUpdate({ target: primaryKey, set }) : insert;
  });

  return async (db, rows) => {
    let unsent = "";
    await mapGivingWay(rows, async (row, index) => {
      unsent += (unsent && ",") + JSON.stringify(row);
      if (unsent.length < CHARACTERS_PER_INSERT && index < rows.length - 1) return;
      await statement(db, { rows: `[${unsent}]` });
      unsent = "";
    });
  };
}
