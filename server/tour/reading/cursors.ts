import { mayBeLost } from "@lobbycall/domain/rollback/rollback";
import { DAY } from "@lobbycall/domain/time/dates";
import { and, eq } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { listRestores } from "../../platform/db/restores";
import { inTour } from "../conditions";
import { writes } from "../tables";

export const CURSORS_KEPT_MS = 30 * DAY;

/** Of a cursor that this database has not issued, there is no telling what changed after it. */
type CursorStanding = { isIssued: boolean; wentBackTo?: string };

const issuedCursor = prepared("issued_cursor", (db) =>
  db
    .select({ tourId: writes.tourId })
    .from(writes)
    .where(and(inTour(writes), eq(writes.cursor, given("since")))),
);

export async function judgeCursor(
  db: Db,
  tourId: string,
  since: string,
  now: number,
): Promise<CursorStanding> {
  if ((await issuedCursor(db, { tourId, since })).length > 0) return { isIssued: true };
  // One from after the restore is lost too, if the old server went on serving while the new one was set up.
  const mayBeSwept = Date.parse(since) <= now - CURSORS_KEPT_MS;
  const restore = (await listRestores(db)).find(
    ({ backupAt, restoredAt }) => mayBeLost(since, backupAt) && (since < restoredAt || !mayBeSwept),
  );
  return { isIssued: false, wentBackTo: restore?.backupAt };
}
