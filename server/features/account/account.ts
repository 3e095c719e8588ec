import type { ProfileInput } from "@lobbycall/domain/inputs/user";
import { Refusal } from "@lobbycall/domain/refusal";
import type { ShareScope } from "@lobbycall/domain/schemas/location";
import type { Me, Session, User } from "@lobbycall/domain/schemas/user";
import { and, eq, isNull, ne } from "drizzle-orm";

import { announceName, seenMarksOf, withdrawFromTours } from "./acrossTours";
import { appleRevocation } from "./appleTokens";
import { lockAccount } from "../../identity/accountLock";
import { readEntitlement } from "../../identity/entitlements";
import { type Caller, endSessions, openSession } from "../../identity/sessions";
import { calendarLinks, sessions, signInCodes, users } from "../../identity/tables";
import type { UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { discardFiles } from "../../platform/storage/files";
import { isShareOf } from "../../tour/members/shares";
import { locationShares } from "../../tour/members/tables";

async function describeUser(db: Db, row: UserRow): Promise<User> {
  const { id, email, displayName, locale, urgentMailOn, createdAt } = row;
  return {
    id,
    email,
    displayName,
    locale,
    urgentMailOn,
    createdAt,
    lastChangesSeenAt: await seenMarksOf(db, id),
  };
}

export async function signIn({ db, now }: Context, user: UserRow): Promise<Session> {
  return { token: await openSession(db, user.id, now()), user: await describeUser(db, user) };
}

export function signOut({ db }: Context, caller: Caller, scope: ShareScope): Promise<void> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, caller.userId);
    await endSessions(tx, eq(sessions.id, caller.sessionId));
    await tx.delete(locationShares).where(isShareOf(caller, scope));
  });
}

export function signOutOthers({ db }: Context, { sessionId, userId }: Caller): Promise<void> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await endSessions(tx, and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
    await tx
      .delete(locationShares)
      .where(and(eq(locationShares.userId, userId), isNull(locationShares.sessionId)));
    // A lost phone's calendar would go on reading it.
    await tx.delete(calendarLinks).where(eq(calendarLinks.userId, userId));
  });
}

export async function readMe({ db, now }: Context, userId: string): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal("account_deleted");
  return { user: await describeUser(db, user), entitlement: await readEntitlement(db, userId, now()) };
}

export async function updateProfile(
  { db, now }: Context,
  caller: Caller,
  profile: ProfileInput,
): Promise<void> {
  if (Object.keys(profile).length === 0) return;
  await db.transaction(async (tx) => {
    const { displayName } = await lockAccount(tx, caller.userId);
    const isRenamed = profile.displayName !== undefined && profile.displayName !== displayName;
    // Every transaction locks tours before users, so that no two wait for each other.
    if (isRenamed) await announceName(tx, caller.userId, now());
    await tx.update(users).set(profile).where(eq(users.id, caller.userId));
  });
}

/** Their own tours go for everyone. Plan, position and imports go with their row. */
export function deleteAccount(
  ctx: Context,
  { userId, email }: Pick<Caller, "userId" | "email">,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { appleRefreshToken } = await lockAccount(tx, userId);
    if (appleRefreshToken) await ctx.jobs.send(appleRevocation, { token: appleRefreshToken }, { tx });
    await withdrawFromTours(ctx, tx, userId);
    await discardFiles(ctx, tx, [`imports/${userId}/`]);
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await endSessions(tx, eq(sessions.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
