import { may } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import { alsoInTour, isRecord } from "../conditions";
import { legs } from "../legs/tables";
import { tombstones } from "../tables";
import type { TourWrite } from "./tourWrite";
import type { MemberWrite } from "./writeTour";
import { users } from "../../identity/tables";
import { given, prepared } from "../../platform/db/prepared";
import { documents } from "../documents/tables";
import { events } from "../events/tables";
import { memberships } from "../members/tables";

const FOUND = { found: sql`true` };

const tombstone = prepared("tombstone", (db) =>
  db.select(FOUND).from(tombstones).where(isRecord(tombstones)),
);

const holdersOfId = prepared("holders_of_id", (db) =>
  unionAll(
    db.select(FOUND).from(legs).where(isRecord(legs)),
    db.select(FOUND).from(events).where(isRecord(events)),
    db.select(FOUND).from(documents).where(isRecord(documents)),
    db
      .select(FOUND)
      .from(memberships)
      .where(and(alsoInTour(memberships), eq(memberships.userId, given("id")))),
    db
      .select(FOUND)
      .from(users)
      .where(eq(users.id, given("id"))),
  ),
);

export async function wasDeleted({ tx, tour }: TourWrite, id: string): Promise<boolean> {
  return (await tombstone(tx, { tourId: tour.id, id })).length > 0;
}

/** A deletion may be repeated, but not aimed at what never was. A promoter is told of neither. */
export async function requireWasDeleted(write: MemberWrite, id: string): Promise<void> {
  const isKnown = may(write.viewer.role, "seeEverything") && (await wasDeleted(write, id));
  if (!isKnown) throw new Refusal("not_found");
}

/** For an edit whose id names no record. A promoter gets further, to their 403, only by plainly adding one. */
export async function requireNeverUsed(
  write: MemberWrite,
  id: string,
  { isAdding, ifDeleted }: { isAdding: boolean; ifDeleted: "event_deleted" | "leg_deleted" },
): Promise<void> {
  const isDeleted = await wasDeleted(write, id);
  if (!may(write.viewer.role, "seeEverything") && (isDeleted || !isAdding)) throw new Refusal("not_found");
  if (isDeleted) throw new Refusal(ifDeleted);
}

/** `removed` is one flat list, so no two things in a tour may share an id, nor a thing and someone who may join. */
export async function requireFreeId({ tx, tour }: TourWrite, id: string): Promise<void> {
  if ((await holdersOfId(tx, { tourId: tour.id, id })).length > 0)
    throw new Refusal("invalid", { field: "id", message: "Something else has this id." });
}
