import { endSessions } from "../../identity/sessions";
import { calendarLinks, signInCodes } from "../../identity/tables";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { restores } from "../../platform/db/tables";
import { locationShares } from "../../tour/members/tables";

/** From then on, a phone that holds later data is told that its tour went back to this time. */
export async function announceRestore(tx: Db, backupAt: string, now: number): Promise<void> {
  await tx.insert(restores).values({ backupAt, restoredAt: toIso(now) });
  // A share may have been turned off since, and nobody but its owner may turn it on.
  await tx.delete(locationShares);
}

/** A backup also holds the sessions, calendar links and sign-in codes that were ended or used after it. */
export async function endAllSessions(tx: Db): Promise<void> {
  await endSessions(tx, undefined);
  await tx.delete(calendarLinks);
  await tx.delete(signInCodes);
}
