import type { LocationShare } from "../schemas/location";
import { HOUR, MINUTE } from "../time/dates";

/** Null: until turned off. */
export const SHARE_HOURS = [1, 8, null] as const;
export type ShareHours = (typeof SHARE_HOURS)[number];

const STALE_AFTER = 15 * MINUTE;
/** A position that has not been refreshed for this long is deleted, which ends its share. */
export const POSITION_KEPT_MS = 12 * HOUR;

export function isRunning({ expiresAt }: Pick<LocationShare, "expiresAt">, now: number): boolean {
  return expiresAt === null || Date.parse(expiresAt) > now;
}

export function isStale({ updatedAt }: Pick<LocationShare, "updatedAt">, now: number): boolean {
  return now - Date.parse(updatedAt) > STALE_AFTER;
}
