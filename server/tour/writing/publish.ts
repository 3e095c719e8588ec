import { and, eq, getTableColumns, or, sql } from "drizzle-orm";

import { given, givenRow, insertJson, prepared } from "../../platform/db/prepared";
import { changes } from "../changes/tables";
import { memberships } from "../members/tables";
import { tours, writes } from "../tables";
import { wakeReaders } from "../waker";

/**
 * Issues a write's cursor, adds its entries, notes whom it concerns, moves the tour on and wakes its readers.
 * It is one statement, since every save waits for all five.
 */
export const publish = prepared("publish_write", (db) => {
  const cursor = given("cursor");
  const { userId, role, knownEntries, concernedAt, resetAt } = memberships;
  const isAuthor = eq(userId, given("userId"));
  const isPromoterIn = (ids: string) => sql`(${role} = 'promoter' and ${userId} = any(${given(ids)}))`;

  const issued = db.insert(writes).values(givenRow(getTableColumns(writes)));
  const logged = insertJson(db, changes, given("entries"));
  const told = db
    .update(memberships)
    .set({
      knownEntries: sql`${knownEntries} + case when ${isAuthor} then ${given("newEntries")} else 0 end`,
      concernedAt: sql`case when ${isPromoterIn("concerned")} then ${cursor} else ${concernedAt} end`,
      resetAt: sql`case when ${isPromoterIn("reset")} then ${cursor} else ${resetAt} end`,
    })
    .where(and(eq(memberships.tourId, given("tourId")), or(isAuthor, isPromoterIn("concerned"))));
  return db
    .with(db.$with("issued").as(issued), db.$with("logged").as(logged), db.$with("told").as(told))
    .update(tours)
    .set({
      cursor,
      entryCount: given("entryCount"),
      sizeBytes: given("sizeBytes"),
      partsChangedAt: given("partsChangedAt"),
    })
    .where(eq(tours.id, given("tourId")))
    .returning({ woken: wakeReaders });
});
