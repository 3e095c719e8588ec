import { visibleMembers } from "@lobbycall/domain/access/visibility";
import { countMembers, spanOf } from "@lobbycall/domain/tours/summary";
import { and, eq, gt, or, sql } from "drizzle-orm";

import { hasChanged } from "./news";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import type { Access } from "../access";
import { inTour, THE_BEGINNING } from "../conditions";
import { peopleOnConnectedEvents, selectConnectedLegIds } from "../events/queries";
import { LEG_COLUMNS } from "../legs/queries";
import { legs } from "../legs/tables";
import { membersSince } from "../members/queries";
import { memberships } from "../members/tables";

const connectedLegs = prepared("connected_legs", (db) =>
  db
    .select({ record: LEG_COLUMNS, changedAt: legs.changedAt })
    .from(legs)
    .where(and(inTour(legs), sql`${legs.id} = any(array${selectConnectedLegIds(db)})`)),
);

/** Other people's seen marks, which follow every change by the hundred, are no news to a promoter. */
const anyMemberSince = prepared("any_member_since", (db) => {
  const { userId, changedAt, seenChangedAt } = memberships;
  const isOwnMark = and(eq(userId, given("userId")), gt(seenChangedAt, given("since")));
  return db
    .select({ userId })
    .from(memberships)
    .where(and(inTour(memberships), or(gt(changedAt, given("since")), isOwnMark)))
    .limit(1);
});

/** An edit of an event leaves the view as it is, or else resets its promoters. */
export async function mayViewHaveChanged(
  db: Db,
  { tour, viewer }: Access,
  since: string | null,
): Promise<boolean> {
  if (hasChanged(tour, "tour", since) || hasChanged(tour, "legs", since)) return true;
  if (!hasChanged(tour, "members", since)) return false;
  return (await anyMemberSince(db, { tourId: tour.id, userId: viewer.userId, since })).length > 0;
}

/** The legs and people that a promoter's events show them, and the tour's figures from these alone. */
export async function readPromoterView(db: Db, { tour, viewer }: Access) {
  const values = { tourId: tour.id, userId: viewer.userId, since: THE_BEGINNING };
  const legs = await connectedLegs(db, values);
  const everyone = await membersSince(db, values);
  const known = visibleMembers(
    viewer,
    everyone.map(({ record }) => record),
    [{ connectedUserIds: await peopleOnConnectedEvents(db, values) }],
  );
  const knownIds = new Set(known.map((member) => member.userId));
  return {
    legs,
    members: everyone.filter(({ record }) => knownIds.has(record.userId)),
    summary: { ...spanOf(legs.map(({ record }) => record)), memberCount: countMembers(known) },
  };
}
