import { grantInput } from "@lobbycall/domain/inputs/user";

import { grantPlan } from "../server/identity/entitlements";
import { noContent, type Routes } from "../server/platform/http/routes";

/** Takes the local billing's word for a purchase. A real billing system reports through the admin route. */
export const billingRoutes: Routes = async (app, { db, now }) => {
  app.put(
    "/local-billing/subscription",
    {
      schema: {
        hide: true,
        body: grantInput.pick({ period: true, expiresAt: true }),
        response: { 204: noContent },
      },
    },
    async ({ caller, body }, reply) => {
      await db.transaction((tx) => grantPlan(tx, caller.userId, { plan: "premium", ...body }, now()));
      return reply.code(204).send();
    },
  );
};
