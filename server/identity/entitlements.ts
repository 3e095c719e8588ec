import type { Grant } from "@lobbycall/domain/inputs/user";
import { applyGrant, entitlementOf, NO_HOLDINGS } from "@lobbycall/domain/plans/grants";
import type { Entitlement } from "@lobbycall/domain/schemas/user";
import { eq } from "drizzle-orm";

import { entitlements } from "./tables";
import type { Db } from "../platform/db/db";

export async function readEntitlement(db: Db, userId: string, now: number): Promise<Entitlement> {
  const [held = NO_HOLDINGS] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  return entitlementOf(userId, held, now);
}

export async function grantPlan(tx: Db, userId: string, grant: Grant, now: number): Promise<Entitlement> {
  const theirs = eq(entitlements.userId, userId);
  await tx.insert(entitlements).values({ userId }).onConflictDoNothing();
  const [before = NO_HOLDINGS] = await tx.select().from(entitlements).where(theirs).for("update");
  const held = applyGrant(before, grant);
  await tx.update(entitlements).set(held).where(theirs);
  return entitlementOf(userId, held, now);
}

/** Takes back one of someone's plans, or both. No grant can lower a legacy plan, so this is the only way. */
export async function revokePlan(db: Db, userId: string, plan?: "premium" | "legacy_paid"): Promise<void> {
  const revoked = plan ? { premium: { premium: null }, legacy_paid: { legacy: null } }[plan] : NO_HOLDINGS;
  await db.update(entitlements).set(revoked).where(eq(entitlements.userId, userId));
}
