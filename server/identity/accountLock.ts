import { Refusal } from "@lobbycall/domain/refusal";
import { eq } from "drizzle-orm";

import { users } from "./tables";
import type { UserRow } from "./users";
import type { Db } from "../platform/db/db";
import { lockName } from "../platform/db/lockName";

/**
 * Creating a tour, joining one, and renaming or deleting the account take this first, before any tour's lock.
 * So no tour misses a new name, and a request that was on its way while the account went leaves nothing behind.
 */
export async function lockAccount(tx: Db, userId: string): Promise<UserRow> {
  await lockName(tx, `account:${userId}`);
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  if (!user) throw new Refusal("account_deleted");
  return user;
}
