import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import { type MembershipRow, memberships } from "./members/tables";
import { type TourRow, tours } from "./tables";
import type { Db } from "../platform/db/db";
import { asJson } from "../platform/db/json";
import { given, prepared } from "../platform/db/prepared";

/** A tour, and one active member's place in it. */
export type Access = { tour: TourRow; viewer: Viewer & MembershipRow };

/** As much of it as tells a member's cursor, and the badge of one of the crew. */
export type BriefAccess = {
  tour: TourRow;
  viewer: Viewer & Pick<MembershipRow, "concernedAt" | "knownEntries">;
};

export const selectAccess = (db: Db, ...conditions: SQL[]) =>
  db
    .select({ tour: asJson(getTableColumns(tours)), viewer: asJson(getTableColumns(memberships)) })
    .from(tours)
    .innerJoin(memberships, eq(memberships.tourId, tours.id))
    .where(and(eq(memberships.status, "active"), ...conditions));

const isTour = eq(tours.id, given("tourId"));
const isUser = eq(memberships.userId, given("userId"));

const accessOfOne = prepared("access_of_one", (db) => selectAccess(db, isTour, isUser));

// The membership is locked too, since only locked rows are read anew after waiting for another writer.
const lockedAccess = prepared("locked_access", (db) =>
  selectAccess(db, isTour, isUser).for("no key update", { of: [tours, memberships] }),
);

export const accessOfMany = prepared("access_of_many", (db) =>
  selectAccess(db, isTour, sql`${memberships.userId} = any(${given("userIds")})`),
);

/** To anyone but its active members, a tour does not exist. */
function granted([access]: Access[]): Access {
  if (!access) throw new Refusal("not_found");
  return access;
}

export async function requireAccess(db: Db, userId: string, tourId: string): Promise<Access> {
  return granted(await accessOfOne(db, { userId, tourId }));
}

export async function lockAccess(tx: Db, userId: string, tourId: string): Promise<Access> {
  return granted(await lockedAccess(tx, { userId, tourId }));
}

/** A promoter's cursor stands still while only other people's events change. */
export function cursorOf({ tour, viewer }: BriefAccess): string {
  return may(viewer.role, "seeEverything") ? tour.cursor : viewer.concernedAt;
}
