import { DrizzleQueryError } from "drizzle-orm";
import type { DatabaseError } from "pg";

/** The classes of SQLSTATE for a lost connection, a full disk, a shutdown and a failed read or write. */
const OUTAGE = /^(08|53|57|58)/;

/** Whether a query failed because the database is down, and not through a fault of its own. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  // Only an error that the database itself sent has a severity.
  const { severity, code = "" } = error.cause as Partial<DatabaseError>;
  return severity === undefined || OUTAGE.test(code);
}

/** PostgreSQL undid this transaction to free another one, which it was waiting for in turn. */
export function isDeadlock(error: unknown): boolean {
  return error instanceof DrizzleQueryError && (error.cause as Partial<DatabaseError>).code === "40P01";
}

/** A failed query's error holds its values, which are people's data and must not reach a log. */
export function loggable(error: unknown): unknown {
  return error instanceof DrizzleQueryError
    ? new Error(`${error.cause?.message}, in: ${error.query}`)
    : error;
}
