import { emailInput } from "@lobbycall/domain/inputs/fields";
import { grantInput } from "@lobbycall/domain/inputs/user";
import { Refusal } from "@lobbycall/domain/refusal";
import { entitlementSchema } from "@lobbycall/domain/schemas/user";
import { eq } from "drizzle-orm";
import * as z from "zod";

import { grantPlan, readEntitlement, revokePlan } from "../../identity/entitlements";
import { users } from "../../identity/tables";
import { findOrCreateUser } from "../../identity/users";
import type { Routes } from "../../platform/http/routes";

const response = { 200: z.object({ entitlement: entitlementSchema }) };

export const planRoutes: Routes = async (app, { db, now }) => {
  app.put(
    "/admin/entitlements",
    {
      config: { access: "admin" },
      schema: {
        summary: "Grant a plan, also to someone who has yet to sign in",
        body: grantInput.extend({ email: emailInput }),
        response,
      },
    },
    ({ body: { email, ...grant } }) =>
      db.transaction(async (tx) => {
        const user = await findOrCreateUser(tx, { email, locale: "en" }, now());
        return { entitlement: await grantPlan(tx, user.id, grant, now()) };
      }),
  );

  app.delete(
    "/admin/entitlements",
    {
      config: { access: "admin" },
      schema: {
        summary: "Take back a plan or, without `plan`, all of someone's",
        querystring: z.object({ email: emailInput, plan: z.enum(["premium", "legacy_paid"]).optional() }),
        response,
      },
    },
    async ({ query: { email, plan } }) => {
      const [user] = await db.select().from(users).where(eq(users.email, email));
      if (!user) throw new Refusal("not_found");
      await revokePlan(db, user.id, plan);
      return { entitlement: await readEntitlement(db, user.id, now()) };
    },
  );
};
