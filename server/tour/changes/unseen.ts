import type { SeenMarks } from "@lobbycall/domain/changes/seen";
import { and, count, eq, gt, type SQL, sql } from "drizzle-orm";

import { isPromotersConnection, isSeenByPromoter } from "./seenByPromoter";
import { changes } from "./tables";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import type { Access, BriefAccess } from "../access";
import { alsoInTour, inTour, THE_BEGINNING } from "../conditions";
import { eventConnections } from "../events/tables";
import type { TourRow } from "../tables";

const isUnseen = and(
  gt(changes.changedAt, given("since")),
  sql`${changes.changedBy} is distinct from ${given("userId")}`,
  sql`${changes.changedAt} >
    coalesce((${given("seenEvents")}::jsonb ->> ${changes.eventId}::text)::timestamptz, ${THE_BEGINNING})`,
);

const selectUnseenCount = (db: Db, ...conditions: (SQL | undefined)[]) =>
  db
    .select({ count: count() })
    .from(changes)
    .where(and(...conditions, isUnseen));

const unseenInTour = prepared("unseen_in_tour", (db) => selectUnseenCount(db, inTour(changes)));

const unseenOnConnectedEvents = prepared("unseen_on_connected_events", (db) => {
  const { eventId, connectedAt } = eventConnections;
  const ofEvent = selectUnseenCount(
    db,
    eq(changes.eventId, eventId),
    alsoInTour(changes),
    isSeenByPromoter(db, connectedAt),
  );
  return db
    .select({ count: sql`sum(${ofEvent})`.mapWith(Number) })
    .from(eventConnections)
    .where(isPromotersConnection);
});

function valuesFor(tour: TourRow, userId: string, { seenAt, seenEvents }: SeenMarks) {
  return {
    tourId: tour.id,
    userId,
    promoterId: userId,
    since: seenAt ?? THE_BEGINNING,
    seenEvents: JSON.stringify(seenEvents),
  };
}

/** The number on a badge. For the crew it costs no query, since their known entries are kept count of. */
export const countUnseenByCrew = ({ tour, viewer }: BriefAccess) => tour.entryCount - viewer.knownEntries;

export async function countUnseenByPromoter(db: Db, { tour, viewer }: Access): Promise<number> {
  const [unseen] = await unseenOnConnectedEvents(db, valuesFor(tour, viewer.userId, viewer));
  return unseen?.count ?? 0;
}

/** `knownEntries` for new seen marks. It is of the whole tour for a promoter too, whose role may change. */
export async function countKnown(db: Db, tour: TourRow, userId: string, marks: SeenMarks): Promise<number> {
  const [unseen] = await unseenInTour(db, valuesFor(tour, userId, marks));
  return tour.entryCount - (unseen?.count ?? 0);
}
