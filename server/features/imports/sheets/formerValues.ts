import { ID_LISTS } from "@lobbycall/domain/edits/units";
import { LIMITS } from "@lobbycall/domain/limits";
import { formerValuesIn, valuesIn } from "@lobbycall/domain/review/formerValues";
import type { Draft, FormerValue } from "@lobbycall/domain/schemas/import";
import { and, desc, eq, inArray, isNotNull, max, or, sql } from "drizzle-orm";

import type { Db } from "../../../platform/db/db";
import { changes } from "../../../tour/changes/tables";

/** Those of a draft's values that the tour's events once had. A device holds only recent changes, and a sheet may be older. */
export async function readFormerValues(db: Db, tourId: string, { events }: Draft): Promise<FormerValue[]> {
  const { eventId, eventDate, restoredFrom, field, oldValue, alsoReplaced } = changes;
  const said = new Set(events.flatMap(valuesIn).map(({ value }) => value));
  const days = [...new Set(events.map(({ date }) => date))];
  const lengths = [...new Set([...said].map(({ length }) => length))];
  const mayMatter = or(
    sql`${oldValue} = any(${sql.param([...said])}::text[])`,
    sql`coalesce(${alsoReplaced} ->> 'date', left(${oldValue}, 10)) = any(${sql.param(days)}::text[])`,
    // A list of ids may be in any order, but is always as long.
    and(inArray(field, ID_LISTS), sql`length(${oldValue}) = any(${sql.param(lengths)}::int[])`),
    // Which of the tour's legs a row means is settled in the app.
    eq(field, "legId"),
    isNotNull(restoredFrom),
  );
  const newValue = sql<string | null>`left(${changes.newValue}, 10)`;
  const columns = { eventId, eventDate, restoredFrom, field, oldValue, newValue, alsoReplaced };
  const entries = await db
    .select(columns)
    .from(changes)
    .where(and(eq(changes.tourId, tourId), mayMatter))
    .groupBy(...Object.values(columns))
    .orderBy(desc(max(changes.changedAt)))
    .limit(LIMITS.eventsPerTour);
  return formerValuesIn(entries).filter((former) => former.field === "legId" || said.has(former.value));
}
