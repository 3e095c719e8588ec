import { type Column, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias, type PgColumn, type PgTable } from "drizzle-orm/pg-core";

import type { Db } from "./db";
import { mapGivingWay, slicesOf } from "../longLists";

const ROWS_PER_INSERT = 500;

type Values = Record<string, unknown>;
type Statement<Result> = { execute(values: Values): Promise<Result> };

/** A query that is built and planned once for each connection, and not on every request. */
export function prepared<Result>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement<Result> },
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

/**
 * Inserts any number of rows in sets, by a prepared statement that is given a list of values for each column.
 * With `primaryKey`, a row replaces the one that has its key.
 */
export function preparedInsert<Table extends PgTable>(
  name: string,
  table: Table,
  primaryKey?: PgColumn[],
): (db: Db, rows: Table["$inferSelect"][]) => Promise<void> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const lists = columns.map(([key, column]) => sql`${given(key)}::${sql.raw(column.getSQLType())}[]`);
  const statement = prepared<unknown>(name, (db) => {
    const insert = db.insert<PgTable>(table).select(sql`select * from unnest(${sql.join(lists, sql`, `)})`);
    const set = getTableColumns(alias<PgTable, string>(table, "excluded"));
    return primaryKey ? insert.onConflictDoUpdate({ target: primaryKey, set }) : insert;
  });

  function insertSet(db: Db, rows: Values[]): Promise<unknown> {
    const values = columns.map(([key, column]) => [
      key,
      rows.map((row) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
    ]);
    return statement(db, Object.fromEntries(values));
  }

  return async (db, rows: Values[]) => {
    await mapGivingWay(slicesOf(rows, ROWS_PER_INSERT), (slice) => insertSet(db, slice));
  };
}
