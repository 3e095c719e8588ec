import { eq } from "drizzle-orm";

import type { Db } from "../db/db";
import { lockName } from "../db/lockName";
import { users } from "./tables";
import { Refusal } from "@lobbycall/domain/refusal";

/**
 * Creating a tour, joining one and deleting the account take this first, before any tour's lock.
 * So a request that was on its way while the account went leaves no tour or membership behind.
 */
export async function lockAccount(tx: Db, userId: string): Promise<void> {
  await lockName(tx, `account:${userId}`);
  if ((await tx.$count(users, eq(users.id, userId))) === 0) throw new Refusal("unauthorized");
}
