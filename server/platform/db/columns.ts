import { pick } from "@lobbycall/domain/edits/merge";
import { type Column, sql, type SQLWrapper } from "drizzle-orm";
import { customType } from "drizzle-orm/pg-core";

export const toIso = (time: number | string): string => new Date(time).toISOString();

const INSTANT_TYPE = "timestamp (3) with time zone";

/** An instant as the API writes it: ISO 8601 in UTC, to the millisecond, so that two compare as text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: toIso,
});

/** Left to itself, PostgreSQL would write an instant in the session's zone, and without its last zeros. */
export function asInJson(column: Column): SQLWrapper {
  if (column.getSQLType() !== INSTANT_TYPE) return column;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The columns that hold a record of the API, without those that only the server needs. */
export function recordColumns<Table, Key extends keyof Table>(
  table: Table,
  schema: { shape: Record<Key, unknown> },
): Pick<Table, Key> {
  return pick(table, Object.keys(schema.shape) as Key[]);
}
