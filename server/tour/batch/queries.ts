import { slicesOf } from "@lobbycall/domain/slicesOf";
import { and, getTableColumns, isNull, ne, or, sql } from "drizzle-orm";

import { users } from "../../identity/tables";
import type { Db } from "../../platform/db/db";
import { asList, preparedList, selectJson } from "../../platform/db/json";
import { given, prepared } from "../../platform/db/prepared";
import { mapGivingWay } from "../../platform/longLists";
import { alsoInTour, areRecords, inTour, isAnyOf } from "../conditions";
import { documents } from "../documents/tables";
import { selectStampedSlice } from "../events/queries";
import { STORED_KINDS, type StoredKind } from "../kinds";
import { restorables, tombstones } from "../tables";

// Each is given `tourId` and `ids`.

const IDS = given("ids");

export const deletedAmong = prepared("deleted_among", (db) =>
  db.select({ id: tombstones.id }).from(tombstones).where(areRecords(tombstones)),
);

/** Those that name a user, or any record of the tour. */
export const takenAmong = prepared("taken_among", (db) => {
  const holders = [
    db.select({ id: users.id }).from(users).where(isAnyOf(users.id, IDS)),
    ...Object.values<StoredKind>(STORED_KINDS).map(({ table, primaryKey: [id] }) =>
      db
        .select({ id })
        .from(table)
        .where(and(isAnyOf(id, IDS), alsoInTour(table))),
    ),
  ];
  return db.select({ id: sql<string>`id` }).from(sql`(${sql.join(holders, sql` union all `)}) holders`);
});

/** With every deleted leg and party, since an event's own may have been restored and deleted again. */
export const restorablesAmong = prepared("restorables_among", (db) =>
  db
    .select()
    .from(restorables)
    .where(and(inTour(restorables), or(isAnyOf(restorables.id, IDS), ne(restorables.kind, "events")))),
);

const sliceWithDocuments = preparedList("event_slice_with_documents", (db) => {
  const attached = selectJson(db, getTableColumns(documents))
    .from(documents)
    .where(and(inTour(documents), isAnyOf(documents.eventId, IDS)));
  const lists = { events: asList(selectStampedSlice(db)), attached: asList(attached) };
  return selectJson(db, lists).from(sql`(select) once`);
});

export async function eventsWithDocuments(db: Db, { tourId, ids }: { tourId: string; ids: string[] }) {
  const slices = (
    await mapGivingWay(slicesOf(ids), (slice) => sliceWithDocuments(db, { tourId, ids: slice }))
  ).flat();
  return {
    events: slices.flatMap(({ events }) => events),
    attached: slices.flatMap(({ attached }) => attached),
  };
}

export const unattachedAmong = prepared("unattached_among", (db) =>
  db
    .select()
    .from(documents)
    .where(and(areRecords(documents), isNull(documents.eventId))),
);
