import type { Entitlement, Period } from "@lobbycall/domain/schemas/user";

import type { Connection } from "../../api/http";

/** `price` is in whole units of `currency`, an ISO 4217 code. */
export type PlanOffer = { period: Period; price: number; currency: string };

/**
 * Whatever sells Premium. It tells the server of a purchase by a way of its own, and screens read the plan
 * from the server alone. Each call may reject, as when there is no signal.
 */
export type Billing = {
  getPlans(): Promise<PlanOffer[]>;
  purchase(period: Period): Promise<"purchased" | "cancelled" | "refused">;
  restore(): Promise<"restored" | "none">;
  /** What the seller has on record, which the server may not have heard of. */
  getEntitlement(): Promise<Entitlement>;
};

export type CreateBilling = (userId: string, connection: Connection) => Billing;
