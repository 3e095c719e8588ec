import { pick } from "@lobbycall/domain/edits/merge";
import { customType } from "drizzle-orm/pg-core";

export const toIso = (time: number | string): string => new Date(time).toISOString();

/** An instant as the API writes it: ISO 8601 in UTC, to the millisecond, so that two compare as text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: toIso,
});

/** The columns that hold a record of the API, without those that only the server needs. */
export function recordColumns<Table, Key extends keyof Table>(
  table: Table,
  schema: { shape: Record<Key, unknown> },
): Pick<Table, Key> {
  return pick(table, Object.keys(schema.shape) as Key[]);
}
