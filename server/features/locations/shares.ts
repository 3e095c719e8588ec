import { may, requireActive } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import type { LocationShare, Position, ShareInput } from "@lobbycall/domain/schemas/location";
import { and, eq, gt, isNull, lte, or } from "drizzle-orm";

import { sessions } from "../../identity/tables";
import type { Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import type { Access } from "../../tour/access";
import { locationShares } from "../../tour/members/tables";
import type { MemberWrite } from "../../tour/writing/writeTour";

const { tourId, userId, expiresAt } = locationShares;

const isOwn = ({ tour, viewer }: Access) => and(eq(tourId, tour.id), eq(userId, viewer.userId));
const isRunning = (now: number) => or(isNull(expiresAt), gt(expiresAt, toIso(now)));

/** Under the tour's lock and the session's, so that a removal or a sign-out at the same moment ends it too. */
export async function startShare(write: MemberWrite, share: ShareInput): Promise<void> {
  const { tx, tour, author, now } = write;
  requireActive(tour.status);
  if (share.expiresAt && Date.parse(share.expiresAt) <= now)
    throw new Refusal("already_expired", { field: "expiresAt" });
  const [session] = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, author.sessionId))
    .for("key share");
  if (!session) throw new Refusal("unauthorized");

  const row = { ...share, tourId: tour.id, userId: author.userId, updatedAt: toIso(now) };
  await tx.insert(locationShares).values(row).onConflictDoUpdate({ target: userId, set: row });
}

/** Only ever updates, so a position that was still on its way cannot start a share again. */
export async function moveShare(db: Db, access: Access, position: Position, now: number): Promise<void> {
  const { rowCount } = await db
    .update(locationShares)
    .set({ ...position, updatedAt: toIso(now) })
    .where(and(isOwn(access), isRunning(now)));
  if (rowCount === 0) throw new Refusal("not_found");
}

export async function endShare(db: Db, access: Access): Promise<void> {
  await db.delete(locationShares).where(isOwn(access));
}

/** A promoter gets only their own. */
export function listShares(db: Db, access: Access, now: number): Promise<LocationShare[]> {
  const isVisible = may(access.viewer.role, "seePositions") ? eq(tourId, access.tour.id) : isOwn(access);
  return db
    .select()
    .from(locationShares)
    .where(and(isVisible, isRunning(now)));
}

export const locationSweep: Job = {
  name: "sweep-locations",
  cron: "* * * * *",
  async run({ db, now }) {
    await db.delete(locationShares).where(lte(expiresAt, toIso(now())));
  },
};
