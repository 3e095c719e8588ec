import { Refusal } from "@lobbycall/domain/refusal";
import type { Me, ProfileInput, Session, User } from "@lobbycall/domain/schemas/user";
import { eq } from "drizzle-orm";

import { announceName, endShares, seenMarksOf, withdrawFromTours } from "./acrossTours";
import { lockAccount } from "../../identity/accountLock";
import { readEntitlement } from "../../identity/entitlements";
import { type Caller, openSession } from "../../identity/sessions";
import { sessions, signInCodes, users } from "../../identity/tables";
import type { UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { discardFiles } from "../../platform/storage/files";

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

export function signOut({ db }: Context, { sessionId, userId }: Caller): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.id, sessionId));
    await endShares(tx, userId);
  });
}

export async function readMe({ db, now }: Context, userId: string): Promise<Me> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal("unauthorized");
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

/** Their own tours go for everyone. Sessions, plan, positions and imports go with their row. */
export function deleteAccount(ctx: Context, { userId, email }: Caller): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockAccount(tx, userId);
    await withdrawFromTours(ctx, tx, userId);
    await discardFiles(ctx, tx, [`imports/${userId}/`]);
    await tx.delete(signInCodes).where(eq(signInCodes.email, email));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
