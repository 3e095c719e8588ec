import { Refusal } from "@lobbycall/domain/refusal";
import type { Locale } from "@lobbycall/domain/schemas/user";
import { DAY, HOUR } from "@lobbycall/domain/time/dates";
import { eq, type SQL, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";

import { sha256 } from "./hash";
import { endedSessions, sessions, users } from "./tables";
import type { Context } from "../platform/context";
import { sharedLookUp } from "../platform/db/batches";
import { toIso } from "../platform/db/columns";
import type { Db } from "../platform/db/db";
import { preparedList, selectJson } from "../platform/db/json";
import { given } from "../platform/db/prepared";

/** A session's last use is written down this rarely, so that reading a tour costs no write. */
const USE_NOTED_EVERY_MS = HOUR;
/** Ninety days from the last use, which may be that much later than the one written down. */
export const SESSION_IDLE_MS = 90 * DAY + USE_NOTED_EVERY_MS;

export type Caller = {
  userId: string;
  sessionId: string;
  email: string;
  displayName: string | null;
  locale: Locale;
};

/** Returns the token. Only its hash is kept. */
export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db.insert(sessions).values({ tokenHash: sha256(token), userId, lastUsedAt: toIso(now) });
  return token;
}

/** Call it in a transaction. A location share ends with the session that began it. */
export async function endSessions(tx: Db, which: SQL | undefined): Promise<void> {
  const { tokenHash, userId } = sessions;
  await tx
    .insert(endedSessions)
    .select(tx.select({ tokenHash, userId }).from(sessions).where(which))
    .onConflictDoNothing();
  await tx.delete(sessions).where(which);
}

/** A device wipes itself if its account is gone, and keeps its unsent edits if only its session is. */
export async function refusalOfToken(db: Db, token: string): Promise<Refusal> {
  const [ended] = await db
    .select()
    .from(endedSessions)
    .where(eq(endedSessions.tokenHash, sha256(token)));
  return new Refusal(ended?.userId === null ? "account_deleted" : "unauthorized");
}

const sessionsByToken = preparedList("sessions_by_token", (db) =>
  selectJson(db, {
    tokenHash: sessions.tokenHash,
    lastUsedAt: sessions.lastUsedAt,
    caller: {
      userId: sessions.userId,
      sessionId: sessions.id,
      email: users.email,
      displayName: users.displayName,
      locale: users.locale,
    },
  })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${given("tokenHashes")})`),
);

export type FindCaller = (token: string) => Promise<Caller | null>;

/** Requests of the same moment share one look-up. Nothing is cached, so signing out takes effect on every server at once. */
export function createCallerFinder({ db, now }: Context): FindCaller {
  const lookUp = sharedLookUp(async (tokenHashes: string[]) => {
    const rows = await sessionsByToken(db, { tokenHashes });
    const byHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((hash) => byHash.get(hash));
  });

  return async (token) => {
    const found = await lookUp(sha256(token));
    if (!found) return null;
    const { lastUsedAt, caller } = found;
    const idleMs = now() - Date.parse(lastUsedAt);
    if (idleMs >= SESSION_IDLE_MS) return null;
    if (idleMs >= USE_NOTED_EVERY_MS) {
      await db
        .update(sessions)
        .set({ lastUsedAt: toIso(now()) })
        .where(eq(sessions.id, caller.sessionId));
    }
    return caller;
  };
}
