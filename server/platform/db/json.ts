import { Column, is, SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SelectedFields } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

import { asInJson } from "./columns";
import type { Db } from "./db";
import { type Preparable, prepared, type Values } from "./prepared";

// The driver and Drizzle take time for each statement, and for each column of each row, on the one thread that
// serves every tour. A row that the database writes as JSON is one column, and several lists of them are one statement.

/** Selects the same object as `select(fields)` would. */
export function asJson<Fields extends SelectedFields>(fields: Fields): SQL<SelectResultFields<Fields>> {
  function valueOf(field: unknown): SQLWrapper {
    if (is(field, Column)) return asInJson(field);
    return is(field, SQL) ? field : asJson(field as SelectedFields);
  }
  const pairs = Object.entries(fields).map(([key, field]) => sql`'${sql.raw(key)}', ${valueOf(field)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

export const selectJson = <Fields extends SelectedFields>(db: Db, fields: Fields) =>
  db.select({ json: asJson(fields) });

export type JsonSelect<Row> = SQLWrapper & Preparable<{ json: Row }[]>;

/** Its rows as one value, for a statement that reads several lists. */
export const asList = <Row>(select: JsonSelect<Row>, most?: number): SQL<Row[]> =>
  sql`array_to_json(array(select * from ${select} listed limit ${sql.raw(String(most ?? "all"))}))`;

export function preparedList<Row>(name: string, select: (db: Db) => JsonSelect<Row>) {
  const query = prepared(name, select);
  return async (db: Db, values: Values): Promise<Row[]> => (await query(db, values)).map(({ json }) => json);
}
