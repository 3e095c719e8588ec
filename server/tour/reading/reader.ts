import { may } from "@lobbycall/domain/access/permissions";
import { Refusal } from "@lobbycall/domain/refusal";
import { sql } from "drizzle-orm";

import { type Answer, type Question, withinRoom, writeAnswer } from "./answers";
import { type Contents, crewContents, promoterContents } from "./contents";
import { judgeCursor } from "./cursors";
import { readNews, SHORT_LIST } from "./news";
import { createShortReader } from "./shortAnswers";
import { sessions } from "../../identity/tables";
import type { Context } from "../../platform/context";
import { inBatches } from "../../platform/db/batches";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { buildInTurn, hasRoom } from "../../platform/http/inFlight";
import { mapGivingWay } from "../../platform/longLists";
import { oncePerKey } from "../../platform/oncePerKey";
import { type Access, accessOfMany, cursorOf } from "../access";
import type { TourRow } from "../tables";

/** An answer of a larger tour, if it is full or has more than a few events, waits for its turn to be built. */
const SMALL_TOUR_BYTES = 256 * 1024;

/** In place of an answer that has to wait. Its memory counts against the tour's owner. */
type Postponed = { ownerId: string };
type Moment = { db: Db; now: number; hasTurn: boolean };

const liveSessions = prepared("live_sessions", (db) =>
  db
    .select({ id: sessions.id })
    .from(sessions)
    .where(sql`${sessions.id} = any(${given("ids")})`),
);

/** Reads one moment of one tour for any number of members. Those at the same cursor share their look-ups. */
function readerOf({ db, now, hasTurn }: Moment, tour: TourRow) {
  const newsSince = oncePerKey((since: string | null) => readNews(db, tour, since));
  const ofPromoter = oncePerKey((access: Access) =>
    oncePerKey((since: string | null) => promoterContents(db, access, since)),
  );
  const standingOf = oncePerKey((since: string) => judgeCursor(db, tour.id, since, now));

  async function contentsOf(access: Access, since: string | null): Promise<Contents> {
    if (!may(access.viewer.role, "seeEverything")) return ofPromoter(access)(since);
    return crewContents(access, since, await newsSince(since));
  }

  async function read(access: Access, since: string | null, wentBackTo?: string): Promise<Answer | null> {
    const mayBeLong = tour.sizeBytes < SMALL_TOUR_BYTES || (hasTurn && hasRoom(tour.ownerId));
    if (since === null && !mayBeLong) return null;
    const contents = await contentsOf(access, since);
    if (contents.more && since !== null) return read(access, null);
    if (contents.eventIds.length > SHORT_LIST && !mayBeLong) return null;
    return writeAnswer(db, tour, since, contents, wentBackTo);
  }

  async function catchUp(access: Access, { since, earlier }: Question): Promise<Answer | null> {
    if (earlier?.cursor === cursorOf(access)) return earlier;
    if (!since || since === cursorOf(access)) return read(access, since ?? null);
    const { isIssued, wentBackTo } = await standingOf(since);
    return read(access, isIssued && since >= access.viewer.resetAt ? since : null, wentBackTo);
  }

  return async (access: Access, question: Question): Promise<Answer | Postponed> =>
    (await withinRoom(tour, question.response, () => catchUp(access, question))) ?? { ownerId: tour.ownerId };
}

async function answerAll(moment: Moment, tourId: string, questions: Question[]) {
  const { db } = moment;
  const granted = await accessOfMany(db, { tourId, userIds: questions.map(({ caller }) => caller.userId) });
  const accessByUser = new Map(granted.map((access) => [access.viewer.userId, access]));
  const ids = questions.filter(({ earlier }) => earlier).map(({ caller }) => caller.sessionId);
  const live = new Set(ids.length > 0 ? (await liveSessions(db, { ids })).map(({ id }) => id) : []);

  const read = granted[0] && readerOf(moment, granted[0].tour);
  return mapGivingWay(questions, async (question) => {
    const access = accessByUser.get(question.caller.userId);
    if (question.earlier && !live.has(question.caller.sessionId)) return new Refusal("unauthorized");
    return access && read ? read(access, question) : new Refusal("not_found");
  });
}

/**
 * A save wakes a whole crew at once, so the reads of a tour are answered together, at the cost of one.
 * Long answers wait in a line of their own, where they hold up no delta.
 */
export function createTourReader({
  db,
  now,
}: Context): (tourId: string, question: Question) => Promise<Answer> {
  const answerTogether = (tourId: string, questions: Question[], hasTurn = false) =>
    db.snapshot((snapshot) => answerAll({ db: snapshot, now: now(), hasTurn }, tourId, questions));

  const askIfShort = createShortReader(db);
  const askAtOnce = inBatches<Question, Answer | Postponed>(answerTogether);
  const askInTurn = inBatches<Question & Postponed, Answer | Postponed>((tourId, questions) =>
    buildInTurn(questions[0]?.ownerId ?? tourId, () => answerTogether(tourId, questions, true)),
  );

  return async (tourId, question) => {
    const short = question.since ? await askIfShort(tourId, question) : null;
    let answer = short ?? (await askAtOnce(tourId, question));
    while ("ownerId" in answer) answer = await askInTurn(tourId, { ...question, ...answer });
    return answer;
  };
}
