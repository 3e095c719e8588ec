import { formerDaysIn } from "@lobbycall/domain/changes/movedAway";
import { LIMITS } from "@lobbycall/domain/limits";
import type { Draft, FormerDay } from "@lobbycall/domain/schemas/import";
import { and, desc, eq, inArray, isNotNull, or, sql } from "drizzle-orm";

import type { Db } from "../../../platform/db/db";
import { changes } from "../../../tour/changes/tables";

/** The events that were moved away from a draft's days. A device holds only the recent moves, and a sheet may be older. */
export async function readFormerDays(db: Db, tourId: string, { events }: Draft): Promise<FormerDay[]> {
  const { eventId, restoredFrom, field, oldValue, newValue, alsoReplaced } = changes;
  const dayBefore = sql`coalesce(${alsoReplaced} ->> 'date', left(${oldValue}, 10))`;
  const leavesOneOfItsDays = and(
    inArray(field, ["startLocal", "date"]),
    inArray(dayBefore, [...new Set(events.map(({ date }) => date))]),
    sql`${dayBefore} <> to_char(${changes.eventDate}, 'YYYY-MM-DD')`,
  );
  const entries = await db
    .select({ eventId, restoredFrom, field, oldValue, newValue, alsoReplaced })
    .from(changes)
    .where(and(eq(changes.tourId, tourId), or(leavesOneOfItsDays, isNotNull(restoredFrom))))
    .orderBy(desc(changes.changedAt))
    .limit(LIMITS.eventsPerTour);
  return formerDaysIn(entries);
}
