import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, gt, lt, lte, or, sql } from "drizzle-orm";

import { sha256 } from "./hash";
import { allowances } from "./tables";
import { toIso } from "../platform/db/columns";
import type { Db } from "../platform/db/db";

/** How often something may be done. It is counted in the database, so it holds across servers and restarts. */
export type Allowance = { name: string; times: number; perMs: number };

/** Hashed, since the count of an e-mail address outlives its account. */
const keyOf = ({ name }: Allowance, subject: string) => `${name}:${sha256(subject)}`;

/** Counts one use by `subject`, or refuses with `too_often`. One statement, so simultaneous uses all count. */
export async function spend(db: Db, allowance: Allowance, subject: string, now: number): Promise<void> {
  const key = keyOf(allowance, subject);
  const isRenewed = lte(allowances.renewsAt, toIso(now));
  const counted = await db
    .insert(allowances)
    .values({ key, spent: 1, renewsAt: toIso(now + allowance.perMs) })
    .onConflictDoUpdate({
      target: allowances.key,
      set: {
        spent: sql`case when ${isRenewed} then 1 else ${allowances.spent} + 1 end`,
        renewsAt: sql`case when ${isRenewed} then excluded.renews_at else ${allowances.renewsAt} end`,
      },
      setWhere: or(isRenewed, lt(allowances.spent, allowance.times)),
    })
    .returning({ key: allowances.key });
  if (counted.length > 0) return;

  const [usedUp] = await db.select().from(allowances).where(eq(allowances.key, key));
  const waitMs = usedUp ? Date.parse(usedUp.renewsAt) - now : 0;
  throw new Refusal("too_often", { retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) });
}

/** Gives back a use that should not count, such as a right guess or a mail that never left. */
export async function refund(db: Db, allowance: Allowance, subject: string): Promise<void> {
  await db
    .update(allowances)
    .set({ spent: sql`${allowances.spent} - 1` })
    .where(and(eq(allowances.key, keyOf(allowance, subject)), gt(allowances.spent, 0)));
}
