import { may } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { sql } from "drizzle-orm";

import { type News, readNews, wasIssued } from "./news";
import type { Caller } from "../../identity/sessions";
import { sessions } from "../../identity/tables";
import type { Db, PooledDb } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { type Access, accessOfMany, cursorOf } from "../access";
import { type Answer, crewAnswer, promoterAnswer } from "./answers";
import { inBatches } from "../../platform/db/batches";

/** `hasWaited`: the caller's session may have ended since it was checked. */
export type Question = { caller: Caller; since?: string; hasWaited: boolean };

const liveSessions = prepared("live_sessions", (db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${given("ids")})`),
);

function cached<Key, Value>(cache: Map<Key, Value>, key: Key, make: () => Value): Value {
  const value = cache.get(key) ?? make();
  cache.set(key, value);
  return value;
}

/** Reads one moment of one tour for any number of members. Those at the same cursor share their look-ups. */
function readerOfSnapshot(db: Db): (access: Access, since?: string) => Promise<Answer> {
  const news = new Map<string | null, Promise<News>>();
  const promoterAnswers = new Map<string, Promise<Answer>>();
  const issued = new Map<string, Promise<boolean>>();

  async function canCatchUp(access: Access, since: string): Promise<boolean> {
    if (since < access.viewer.resetAt) return false;
    if (since === cursorOf(access)) return true;
    return cached(issued, since, () => wasIssued(db, access.tour, since));
  }

  async function read(access: Access, since: string | null): Promise<Answer> {
    const lookUp = () => readNews(db, access.tour, since);
    const answer = may(access.viewer.role, "seeEverything")
      ? await crewAnswer(db, access, since, await cached(news, since, lookUp))
      : await cached(promoterAnswers, `${access.viewer.userId} ${since}`, () =>
          promoterAnswer(db, access, since),
        );
    return answer.more && since !== null ? read(access, null) : answer;
  }

  return async (access, since) => read(access, since && (await canCatchUp(access, since)) ? since : null);
}

async function answerAll(db: Db, tourId: string, questions: Question[]): Promise<(Answer | Refusal)[]> {
  const granted = await accessOfMany(db, { tourId, userIds: questions.map(({ caller }) => caller.userId) });
  const accessByUser = new Map(granted.map((access) => [access.viewer.userId, access]));
  const ids = questions.filter(({ hasWaited }) => hasWaited).map(({ caller }) => caller.sessionId);
  const live = new Set(ids.length > 0 ? (await liveSessions(db, { ids })).map(({ id }) => id) : []);

  const read = readerOfSnapshot(db);
  const answers: (Answer | Refusal)[] = [];
  for (const { caller, since, hasWaited } of questions) {
    const access = accessByUser.get(caller.userId);
    if (hasWaited && !live.has(caller.sessionId)) answers.push(new Refusal("unauthorized"));
    else answers.push(access ? await read(access, since) : new Refusal("not_found"));
  }
  return answers;
}

/** A save wakes a whole crew at once, so the reads of a tour are answered together, at the cost of one. */
export function createTourReader(db: PooledDb): (tourId: string, question: Question) => Promise<Answer> {
  return inBatches<Question, Answer>((tourId, questions) =>
    db.snapshot((snapshot) => answerAll(snapshot, tourId, questions)),
  );
}
