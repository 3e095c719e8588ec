import { Refusal } from "@lobbycall/domain/refusal";
import { type Locale, TRIES_PER_CODE } from "@lobbycall/domain/schemas/user";
import { DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { and, eq, gt, sql } from "drizzle-orm";
import { randomInt } from "node:crypto";

import { refusalOfStranger } from "./admission";
import { codeMail } from "./codeMail";
import { type Allowance, refund, spend } from "../../identity/allowances";
import { sha256 } from "../../identity/hash";
import { signInCodes, users } from "../../identity/tables";
import { findOrCreateUser, type UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import { toIso } from "../../platform/db/columns";

const CODE_MINUTES = 10;

/** The longer one first, so that someone who has used up both is told the longer wait. */
const CODES_PER_ADDRESS: Allowance[] = [
  { name: "codes-a-day", times: 20, perMs: DAY },
  { name: "codes", times: 5, perMs: 10 * MINUTE },
];

const hashOf = (email: string, code: string) => sha256(`${email}:${code}`);

/** A mail that does not leave uses up no allowance, and leaves the earlier code working. */
export async function sendCode({ db, mailer, now }: Context, email: string, asked?: Locale): Promise<void> {
  await db.transaction(async (tx) => {
    for (const allowance of CODES_PER_ADDRESS) await spend(tx, allowance, email, now());
  });
  const [user] = asked ? [] : await db.select().from(users).where(eq(users.email, email));
  const locale = asked ?? user?.locale ?? "en";
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await mailer.send(codeMail({ to: email, locale, code, minutes: CODE_MINUTES }));
  } catch (error) {
    for (const allowance of CODES_PER_ADDRESS) await refund(db, allowance, email);
    throw error;
  }
  const expiresAt = toIso(now() + CODE_MINUTES * MINUTE);
  const fresh = { email, locale, codeHash: hashOf(email, code), tries: 0, expiresAt };
  await db.insert(signInCodes).values(fresh).onConflictDoUpdate({ target: signInCodes.email, set: fresh });
}

function wrongCode(tries = 0): Refusal {
  const message = tries >= TRIES_PER_CODE ? "The code has had all its tries. Ask for a new one." : undefined;
  return new Refusal("wrong_code", { field: "code", message });
}

/** The try is counted before the code is compared, so simultaneous guesses get no more than five between them. */
export async function redeemCode(
  ctx: Context,
  attempt: { email: string; code: string; inviteCode?: string },
): Promise<UserRow> {
  const { db, now } = ctx;
  const { email, code } = attempt;
  const outcome = await db.transaction(async (tx) => {
    const theirs = eq(signInCodes.email, email);
    const [live] = await tx
      .update(signInCodes)
      .set({ tries: sql`least(${signInCodes.tries}, ${TRIES_PER_CODE}) + 1` })
      .where(and(theirs, gt(signInCodes.expiresAt, toIso(now()))))
      .returning();
    // The refusal is returned, since throwing it would roll back the count.
    if (live?.codeHash !== hashOf(email, code) || live.tries > TRIES_PER_CODE) return wrongCode(live?.tries);
    const refusal = await refusalOfStranger(ctx, tx, attempt);
    if (refusal) return refusal;
    await tx.delete(signInCodes).where(theirs);
    return findOrCreateUser(tx, { email, locale: live.locale }, now());
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
