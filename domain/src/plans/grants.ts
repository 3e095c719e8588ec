import { currentPlan } from "./entitlement";
import type { Grant } from "../inputs/user";
import type { Entitlement } from "../schemas/user";

/** What someone holds. The two are kept apart, so that no purchase, restore or expiry can lower a legacy plan. */
export type Holdings = {
  legacy: Pick<Entitlement, "ai"> | null;
  premium: Pick<Entitlement, "period" | "expiresAt" | "ai"> | null;
};

export const NO_HOLDINGS: Holdings = { legacy: null, premium: null };

export function applyGrant(held: Holdings, { plan, period, expiresAt, ai }: Grant): Holdings {
  switch (plan) {
    case "legacy_paid":
      return { ...held, legacy: { ai: ai ?? held.legacy?.ai ?? true } };
    case "premium":
      return { ...held, premium: { period: period ?? null, expiresAt: expiresAt ?? null, ai: ai ?? true } };
    case "free":
      return { ...held, premium: null };
  }
}

/** A legacy plan stays `legacy_paid` under a Premium, which can only add the AI features to it. */
export function entitlementOf(userId: string, { legacy, premium }: Holdings, now: number): Entitlement {
  const running = premium && currentPlan({ plan: "premium", ...premium }, now) === "premium" ? premium : null;
  const endless = { userId, period: null, expiresAt: null };
  if (legacy) return { ...endless, plan: "legacy_paid", ai: legacy.ai || running?.ai === true };
  if (running) return { userId, plan: "premium", ...running };
  return { ...endless, plan: "free", ai: false };
}
