import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import type { Tour } from "../schemas/tour";
import type { Entitlement } from "../schemas/user";

type Terms = Pick<Entitlement, "plan" | "expiresAt" | "ai">;

/** A Premium that has run out is the free plan, also on a phone that has not heard from the server since. */
export function currentPlan({ plan, expiresAt }: Terms, now: number): Entitlement["plan"] {
  const hasLapsed = plan === "premium" && expiresAt !== null && Date.parse(expiresAt) <= now;
  return hasLapsed ? "free" : plan;
}

export function mayUseAi(entitlement: Terms, now: number): boolean {
  return currentPlan(entitlement, now) !== "free" && entitlement.ai;
}

export function requireAi(entitlement: Terms, now: number): void {
  if (!mayUseAi(entitlement, now)) throw new Refusal("premium_required");
}

/** Archived tours, and other people's, never count. */
export function countedTours(tours: Pick<Tour, "ownerId" | "status">[], userId: string): number {
  return tours.filter(({ ownerId, status }) => ownerId === userId && status === "active").length;
}

/** Whether one more tour may become theirs and active: by creating, unarchiving or being handed it. */
export function hasTourSlot(entitlement: Terms, counted: number, now: number): boolean {
  return currentPlan(entitlement, now) !== "free" || counted < LIMITS.freeTours;
}

export function requireTourSlot(entitlement: Terms, counted: number, now: number): void {
  if (!hasTourSlot(entitlement, counted, now)) throw new Refusal("tour_limit");
}
