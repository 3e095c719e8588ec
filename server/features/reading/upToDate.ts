import { may } from "@lobbycall/domain/access/permissions";
import type { TourRead } from "@lobbycall/domain/schemas/tourRead";
import { and, eq, sql } from "drizzle-orm";

import { inBatches } from "../../platform/db/batches";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { memberships } from "../../tour/members/tables";
import { NO_NEWS } from "../../tour/reading/answers";
import { tours } from "../../tour/tables";

type Asked = { tourId: string; userId: string; since: string };

const standings = prepared("standings", (db) =>
  db
    .select({
      tourId: tours.id,
      userId: memberships.userId,
      role: memberships.role,
      cursor: tours.cursor,
      unseenChanges: sql<number>`${tours.entryCount} - ${memberships.knownEntries}`,
    })
    .from(memberships)
    .innerJoin(tours, eq(tours.id, memberships.tourId))
    .where(and(eq(memberships.status, "active"), sql`${memberships.userId} = any(${given("userIds")})`)),
);

/**
 * A phone that starts to wait is nearly always up to date. One query shows that for all who ask at that moment,
 * on whichever tour, where a read would take a transaction each. Null: this one needs a read.
 */
export function createUpToDateCheck(db: Db): (asked: Asked) => Promise<TourRead | null> {
  const check = inBatches<Asked, TourRead | null>(async (_, all) => {
    const rows = await standings(db, { userIds: all.map(({ userId }) => userId) });
    const byMember = new Map(rows.map((row) => [row.tourId + row.userId, row]));
    return all.map(({ tourId, userId, since }) => {
      const row = byMember.get(tourId + userId);
      if (row?.cursor !== since || !may(row.role, "seeEverything")) return null;
      return { ...NO_NEWS, cursor: since, unseenChanges: row.unseenChanges };
    });
  });
  return (asked) => check("everyone", asked);
}
