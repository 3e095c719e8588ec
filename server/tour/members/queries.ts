import type { Member } from "@lobbycall/domain/schemas/member";
import { and, eq, gt, ne, or, sql } from "drizzle-orm";

import { memberships } from "./tables";
import { users } from "../../identity/tables";
import type { Db } from "../../platform/db/db";
import { preparedList, selectJson } from "../../platform/db/json";
import { prepared } from "../../platform/db/prepared";
import { AFTER_GIVEN, inTour } from "../conditions";

export type MemberRow = { record: Member; changedAt: string; seenChangedAt: string };

const { tourId, userId, role, status, invitedAt, seenAt, formerIds, changedAt, seenChangedAt } = memberships;
const details = { job: memberships.job, phone: memberships.phone, ticketName: memberships.ticketName };
const email = sql<string | null>`coalesce(${users.email}, ${memberships.invitedEmail})`;

const selectMembers = (db: Db) =>
  selectJson(db, {
    record: {
      tourId,
      userId,
      role,
      status,
      displayName: users.displayName,
      email,
      ...details,
      invitedAt,
      seenAt,
      seenEvents: memberships.seenEvents,
      formerIds,
    },
    changedAt,
    seenChangedAt,
  })
    .from(memberships)
    .leftJoin(users, eq(users.id, userId));

const isPresent = ne(status, "removed");

export const isMembership = (tour: string, user: string) => and(eq(tourId, tour), eq(userId, user));

/** Removed members too. */
export const selectMembersSince = (db: Db, after = AFTER_GIVEN) =>
  selectMembers(db).where(
    and(eq(tourId, after.tourId), or(gt(changedAt, after.cursor), gt(seenChangedAt, after.cursor))),
  );

export const membersSince = preparedList("members_since", selectMembersSince);

/** Everyone who is or was in the tour, in brief. */
export const listPeople = prepared("list_people", (db) =>
  db
    .select({ userId, role, status, formerIds, switchedAt: memberships.switchedAt })
    .from(memberships)
    .where(inTour(memberships)),
);

/** Someone invited or active. */
export async function findMember(db: Db, tour: string, user: string): Promise<Member | undefined> {
  const [found] = await selectMembers(db).where(and(isMembership(tour, user), isPresent));
  return found?.json.record;
}

export async function findMemberByEmail(db: Db, tour: string, address: string): Promise<Member | undefined> {
  const [found] = await selectMembers(db).where(and(eq(tourId, tour), eq(email, address), isPresent));
  return found?.json.record;
}

export async function promoterIds(db: Db, tour: string): Promise<string[]> {
  const promoters = await db
    .select({ userId })
    .from(memberships)
    .where(and(eq(tourId, tour), eq(role, "promoter")));
  return promoters.map((promoter) => promoter.userId);
}
