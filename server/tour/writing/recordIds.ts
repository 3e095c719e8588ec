import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, exists, or, sql } from "drizzle-orm";

import type { TourWrite } from "./tourWrite";
import { users } from "../../identity/tables";
import { given, prepared } from "../../platform/db/prepared";
import { alsoInTour, isRecord } from "../conditions";
import { STORED_KINDS, type StoredKind } from "../kinds";
import { tombstones, tours } from "../tables";

const FOUND = { found: sql`true` };

const tombstone = prepared("tombstone", (db) =>
  db.select(FOUND).from(tombstones).where(isRecord(tombstones)),
);

const holderOfId = prepared("holder_of_id", (db) => {
  const user = db
    .select(FOUND)
    .from(users)
    .where(eq(users.id, given("id")));
  const records = Object.values<StoredKind>(STORED_KINDS).map(({ table, primaryKey: [id] }) =>
    db
      .select(FOUND)
      .from(table)
      .where(and(eq(id, given("id")), alsoInTour(table))),
  );
  return db
    .select(FOUND)
    .from(tours)
    .where(and(eq(tours.id, given("tourId")), or(exists(user), ...records.map(exists))));
});

export async function wasDeleted({ tx, tour }: TourWrite, id: string): Promise<boolean> {
  return (await tombstone(tx, { tourId: tour.id, id })).length > 0;
}

/** `removed` is one flat list, so no two things in a tour may share an id, nor a thing and someone who may join. */
export async function requireFreeId({ tx, tour }: TourWrite, id: string): Promise<void> {
  if ((await holderOfId(tx, { tourId: tour.id, id })).length > 0)
    throw new Refusal("invalid", { field: "id", message: "Something else has this id." });
}
