import { entitlementOf } from "@lobbycall/domain/plans/grants";
import { type Entitlement, entitlementSchema } from "@lobbycall/domain/schemas/user";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { addMonths } from "date-fns/addMonths";

import { createHttp } from "../../mobile/api/http";
import type { CreateBilling } from "../../mobile/src/types/billing";

const MONTHS = { monthly: 1, yearly: 12 };

/** Sells Premium at sample prices and takes no money. */
export const createBilling: CreateBilling = (userId, connection) => {
  const key = `local-billing/${userId}`;
  const report = ({ period, expiresAt }: Entitlement) =>
    createHttp(connection).empty({
      method: "PUT",
      url: "/local-billing/subscription",
      data: { period, expiresAt },
    });

  async function getEntitlement(): Promise<Entitlement> {
    const premium = entitlementSchema
      .nullable()
      .parse(JSON.parse((await AsyncStorage.getItem(key)) ?? "null"));
    return entitlementOf(userId, { legacy: null, premium }, Date.now());
  }

  return {
    getEntitlement,
    getPlans: async () => [
      { period: "yearly", price: 39.99, currency: "USD" },
      { period: "monthly", price: 4.99, currency: "USD" },
    ],
    async purchase(period) {
      const expiresAt = addMonths(Date.now(), MONTHS[period]).toISOString();
      const bought: Entitlement = { userId, plan: "premium", period, expiresAt, ai: true };
      await report(bought);
      await AsyncStorage.setItem(key, JSON.stringify(bought));
      return "purchased";
    },
    async restore() {
      const held = await getEntitlement();
      if (held.plan === "free") return "none";
      await report(held);
      return "restored";
    },
  };
};
