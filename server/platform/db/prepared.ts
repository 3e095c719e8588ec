import { type Column, type SQL, sql } from "drizzle-orm";

import type { Db } from "./db";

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
