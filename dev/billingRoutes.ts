import * as z from "zod";

import type { Routes } from "../server/http/routes";
import { grantPlan } from "../server/plans/entitlements";
import { entitlementSchema, grantInput } from "@lobbycall/domain/schemas/user";

/** Takes the local billing's word for a purchase. A real billing system reports through the admin route. */
export const billingRoutes: Routes = async (app, { db, now }) => {
  app.put(
    "/local-billing/subscription",
    {
      schema: {
        hide: true,
        body: grantInput.pick({ period: true, expiresAt: true }),
        response: { 200: z.object({ entitlement: entitlementSchema }) },
      },
    },
    async ({ caller, body }) => ({
      entitlement: await grantPlan(db, caller.userId, { plan: "premium", ...body }, now()),
    }),
  );
};
