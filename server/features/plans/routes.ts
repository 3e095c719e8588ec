import { emailInput } from "@lobbycall/domain/schemas/fields";
import { entitlementSchema, grantInput } from "@lobbycall/domain/schemas/user";
import * as z from "zod";

import { grantPlan } from "../../identity/entitlements";
import { findOrCreateUser } from "../../identity/users";
import type { Routes } from "../../platform/http/routes";

export const planRoutes: Routes = async (app, { db, now }) => {
  app.put(
    "/admin/entitlements",
    {
      config: { access: "admin" },
      schema: {
        summary: "Grant a plan, also to someone who has yet to sign in",
        body: grantInput.extend({ email: emailInput }),
        response: { 200: z.object({ entitlement: entitlementSchema }) },
      },
    },
    ({ body: { email, ...grant } }) =>
      db.transaction(async (tx) => {
        const user = await findOrCreateUser(tx, { email, locale: "en" }, now());
        return { entitlement: await grantPlan(tx, user.id, grant, now()) };
      }),
  );
};
