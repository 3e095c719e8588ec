import type { Locale } from "@lobbycall/domain/schemas/user";
import { sql } from "drizzle-orm";

import { users } from "./tables";
import { toIso } from "../platform/db/columns";
import type { Db } from "../platform/db/db";

export type UserRow = typeof users.$inferSelect;

type Newcomer = { email: string; locale: Locale; displayName?: string | null };

/** The first sign-in makes the account. An account that exists keeps its language, and its name if it has one. */
export async function findOrCreateUser(db: Db, newcomer: Newcomer, now: number): Promise<UserRow> {
  const [user] = await db
    .insert(users)
    .values({ ...newcomer, createdAt: toIso(now) })
    .onConflictDoUpdate({
      target: users.email,
      set: { displayName: sql`coalesce(${users.displayName}, excluded.display_name)` },
    })
    .returning();
  if (!user) throw new Error("An upsert returned no row.");
  return user;
}
