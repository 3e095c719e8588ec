import type { Holdings } from "@lobbycall/domain/plans/grants";
import { jsonb, pgTable, uuid } from "drizzle-orm/pg-core";

import { users } from "../accounts/tables";

/** Someone who was never granted a plan has no row. */
export const entitlements = pgTable("entitlements", {
  userId: uuid("user_id")
    .primaryKey()
    .references(() => users.id, { onDelete: "cascade" }),
  legacy: jsonb("legacy").$type<Holdings["legacy"]>(),
  premium: jsonb("premium").$type<Holdings["premium"]>(),
});
