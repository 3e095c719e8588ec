import { visibleMembers } from "@lobbycall/domain/access/visibility";
import { countMembers, spanOf } from "@lobbycall/domain/tours/summary";
import { and, sql } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import type { Access } from "../access";
import { inTour, THE_BEGINNING } from "../conditions";
import { connectedEvents } from "../events/queries";
import { LEG_COLUMNS } from "../legs/queries";
import { legs } from "../legs/tables";
import { membersSince } from "../members/queries";

const legsById = prepared("legs_by_id", (db) =>
  db
    .select({ record: LEG_COLUMNS, changedAt: legs.changedAt })
    .from(legs)
    .where(and(inTour(legs), sql`${legs.id} = any(${given("ids")})`)),
);

/** A promoter's events, the legs and people that those show them, and the tour's figures from these alone. */
export async function readPromoterView(db: Db, { tour, viewer }: Access) {
  const tourId = tour.id;
  const events = await connectedEvents(db, { tourId, userId: viewer.userId });
  const eventRecords = events.map(({ record }) => record);
  const legs = await legsById(db, { tourId, ids: eventRecords.map((event) => event.legId) });
  const everyone = await membersSince(db, { tourId, since: THE_BEGINNING });
  const known = visibleMembers(
    viewer,
    everyone.map(({ record }) => record),
    eventRecords,
  );
  const knownIds = new Set(known.map((member) => member.userId));
  return {
    events,
    legs,
    members: everyone.filter(({ record }) => knownIds.has(record.userId)),
    summary: { ...spanOf(legs.map(({ record }) => record)), memberCount: countMembers(known) },
  };
}
