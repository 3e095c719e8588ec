import { may, requireActive } from "@lobbycall/domain/access/permissions";
import { POSITION_KEPT_MS } from "@lobbycall/domain/location/share";
import { Refusal } from "@lobbycall/domain/refusal";
import type { LocationShare, Position, ShareInput, ShareScope } from "@lobbycall/domain/schemas/location";
import { and, eq, gt, isNull, or, type SQL, sql } from "drizzle-orm";

import type { Caller } from "../../identity/sessions";
import { sessions } from "../../identity/tables";
import type { Context, Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { requireAccess } from "../../tour/access";
import { isShareOf } from "../../tour/members/shares";
import { locationShares } from "../../tour/members/tables";
import type { MemberWrite } from "../../tour/writing/writeTour";

const { userId, expiresAt, updatedAt } = locationShares;

const isWith = (tourId: string) => eq(locationShares.tourId, tourId);
const isRunning = (now: number) =>
  and(or(isNull(expiresAt), gt(expiresAt, toIso(now))), gt(updatedAt, toIso(now - POSITION_KEPT_MS)));

/**
 * Replaces the account's share, with whichever tour and from whichever device. Under the tour's lock and the
 * session's, so that a removal or a sign-out at the same moment ends it too.
 */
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

  const row = {
    ...share,
    tourId: tour.id,
    userId: author.userId,
    sessionId: session.id,
    updatedAt: toIso(now),
  };
  await tx.insert(locationShares).values(row).onConflictDoUpdate({ target: userId, set: row });
}

/**
 * Only ever updates, so a position that was still on its way cannot start a share again. A device whose share
 * another has taken over is refused, or the marker would jump between the two.
 */
export async function moveShare(
  { db, now }: Context,
  caller: Caller,
  tourId: string,
  position: Position,
): Promise<void> {
  await requireAccess(db, caller.userId, tourId);
  const { rowCount } = await db
    .update(locationShares)
    .set({ ...position, sessionId: caller.sessionId, updatedAt: toIso(now()) })
    .where(and(isShareOf(caller, { onlyThisDevice: true }), isWith(tourId), isRunning(now())));
  if (rowCount === 0) throw new Refusal("not_found");
}

export async function endShare(
  { db }: Context,
  caller: Caller,
  tourId: string,
  scope: ShareScope,
): Promise<void> {
  await requireAccess(db, caller.userId, tourId);
  await db.delete(locationShares).where(and(isShareOf(caller, scope), isWith(tourId)));
}

const findRunning = ({ db, now }: Context, which: SQL | undefined) =>
  db
    .select()
    .from(locationShares)
    .where(and(which, isRunning(now())));

export async function findMyShare(ctx: Context, caller: Caller): Promise<LocationShare | null> {
  const [share] = await findRunning(ctx, isShareOf(caller));
  return share ?? null;
}

/** A promoter gets only their own. */
export async function listShares(ctx: Context, caller: Caller, tourId: string): Promise<LocationShare[]> {
  const { viewer } = await requireAccess(ctx.db, caller.userId, tourId);
  return findRunning(
    ctx,
    and(isWith(tourId), may(viewer.role, "seePositions") ? undefined : isShareOf(caller)),
  );
}

export const locationSweep: Job = {
  name: "sweep-locations",
  cron: "* * * * *",
  async run({ db, now }) {
    await db.delete(locationShares).where(sql`not ${isRunning(now())}`);
  },
};
