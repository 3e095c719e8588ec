import { may } from "@lobbycall/domain/access/permissions";
import { pick } from "@lobbycall/domain/edits/merge";
import { and, eq, sql } from "drizzle-orm";

import { inOverlappingBatches } from "../../platform/db/batches";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { countUnseen } from "../../tour/changes/unseen";
import { memberships } from "../../tour/members/tables";
import { type Answer, writeEmptyAnswer } from "../../tour/reading/answers";
import { tours } from "../../tour/tables";

type Asked = { tourId: string; userId: string; since: string };

const standings = prepared("standings", (db) =>
  db
    .select({
      tour: pick(tours, ["id", "cursor", "entryCount"]),
      viewer: pick(memberships, ["userId", "role", "seenAt", "seenEvents", "knownEntries"]),
    })
    .from(memberships)
    .innerJoin(tours, eq(tours.id, memberships.tourId))
    .where(and(eq(memberships.status, "active"), sql`${memberships.userId} = any(${given("userIds")})`)),
);

/**
 * A phone that starts to wait is nearly always up to date. One query shows that for all who ask at that moment,
 * on whichever tour, where a read would take a transaction each. Null: this one needs a read.
 */
export function createUpToDateCheck(db: Db): (asked: Asked) => Promise<Answer | null> {
  const lookUp = inOverlappingBatches(async (all: Asked[]) => {
    const rows = await standings(db, { userIds: all.map(({ userId }) => userId) });
    const byMember = new Map(rows.map((row) => [row.tour.id + row.viewer.userId, row]));
    return all.map(({ tourId, userId }) => byMember.get(tourId + userId));
  });

  return async (asked) => {
    const standing = await lookUp(asked);
    if (standing?.tour.cursor !== asked.since || !may(standing.viewer.role, "seeEverything")) return null;
    return writeEmptyAnswer(asked.since, await countUnseen(db, standing));
  };
}
