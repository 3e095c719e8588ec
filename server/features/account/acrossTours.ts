import { and, asc, eq } from "drizzle-orm";

import { unsignWork } from "./unsignWork";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { deleteTour } from "../../tour/lifecycle";
import { findMember } from "../../tour/members/queries";
import { removeMember, updateMembership, whoKnows } from "../../tour/members/store";
import { memberships } from "../../tour/members/tables";
import type { TourWrite } from "../../tour/writing/tourWrite";
import { writeUnsigned } from "../../tour/writing/writeTour";

/** Tours are locked in the order of their ids, so that two people who do this at once cannot deadlock. */
async function writeEachTour(
  tx: Db,
  userId: string,
  now: number,
  work: (write: TourWrite) => Promise<void>,
): Promise<void> {
  const own = await tx
    .select({ tourId: memberships.tourId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(asc(memberships.tourId));
  for (const { tourId } of own) await writeUnsigned(tx, tourId, now, work);
}

/** A new name is a change to each of the person's tours. Call it in the transaction that stores the name. */
export function announceName(tx: Db, userId: string, now: number): Promise<void> {
  return writeEachTour(tx, userId, now, async (write) => {
    const member = await findMember(tx, write.tour.id, userId);
    if (!member) return;
    await updateMembership(write, userId, {});
    write.tellPromoters(await whoKnows(write, member));
  });
}

/** By the tour's id. */
export async function seenMarksOf(db: Db, userId: string): Promise<Record<string, string>> {
  const own = await db
    .select({ tourId: memberships.tourId, seenAt: memberships.seenAt })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, "active")));
  return Object.fromEntries(own.flatMap(({ tourId, seenAt }) => (seenAt ? [[tourId, seenAt]] : [])));
}

/** For an account that is being deleted: the tours that it owns go for everyone, and it leaves the others. */
export function withdrawFromTours(ctx: Context, tx: Db, userId: string): Promise<void> {
  return writeEachTour(tx, userId, ctx.now(), async (write) => {
    if (write.tour.ownerId === userId) return deleteTour(ctx, tx, write.tour.id);
    const member = await findMember(tx, write.tour.id, userId);
    if (member) await removeMember(write, member);
    await unsignWork(write, userId);
  });
}
