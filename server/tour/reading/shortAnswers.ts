import { may } from "@lobbycall/domain/access/permissions";
import { pick } from "@lobbycall/domain/edits/merge";
import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { type Answer, type Question, withinRoom, writeAnswer } from "./answers";
import { crewContents } from "./contents";
import { readShortNews } from "./news";
import { sessions } from "../../identity/tables";
import { inBatches, sharedLookUp } from "../../platform/db/batches";
import type { Db } from "../../platform/db/db";
import { asList, preparedList, selectJson } from "../../platform/db/json";
import { given } from "../../platform/db/prepared";
import { mapGivingWay } from "../../platform/longLists";
import { oncePerKey } from "../../platform/oncePerKey";
import { cursorOf } from "../access";
import { isAnyOf } from "../conditions";
import { memberships } from "../members/tables";
import { tours } from "../tables";

const VIEWER_COLUMNS = pick(memberships, ["userId", "role", "knownEntries", "concernedAt", "resetAt"]);

/** For each that is `asked`: the tour, and those of its sessions that are still open and an active member's. */
const toursWithViewers = preparedList("tours_with_viewers", (db) => {
  const viewers = selectJson(db, { sessionId: sessions.id, ...VIEWER_COLUMNS })
    .from(sessions)
    .innerJoin(memberships, and(eq(memberships.userId, sessions.userId), eq(memberships.tourId, tours.id)))
    .where(and(isAnyOf(sessions.id, sql`asked."sessionIds"`), eq(memberships.status, "active")));
  const tour = selectJson(db, { tour: getTableColumns(tours), viewers: asList(viewers) })
    .from(tours)
    .where(eq(tours.id, sql`asked."tourId"`));
  return db
    .select({ json: asList(tour) })
    .from(sql`json_to_recordset(${given("asked")}) as asked("tourId" uuid, "sessionIds" uuid[])`);
});

/**
 * Nearly every read finds no news, or the little that one save made. This tells all of a tour's crew so with one
 * statement or two, and no transaction. Null: the question needs a snapshot, if only to be refused.
 */
export function createShortReader(db: Db): (tourId: string, question: Question) => Promise<Answer | null> {
  const lookUp = sharedLookUp((asked: { tourId: string; sessionIds: string[] }[]) =>
    toursWithViewers(db, { asked: JSON.stringify(asked) }),
  );

  return inBatches<Question, Answer | null>(async (tourId, questions) => {
    const [found] = await lookUp({ tourId, sessionIds: questions.map(({ caller }) => caller.sessionId) });
    if (!found) return questions.map(() => null);
    const { tour } = found;
    const viewers = new Map(found.viewers.map((viewer) => [viewer.sessionId, viewer]));
    const newsSince = oncePerKey((since: string) => readShortNews(db, tour, since));

    return mapGivingWay(questions, async ({ caller, since, earlier, response }) => {
      const viewer = viewers.get(caller.sessionId);
      if (!viewer) return null;
      const access = { tour, viewer };
      if (earlier?.cursor === cursorOf(access)) return earlier;
      if (!since || since < viewer.resetAt || !may(viewer.role, "seeEverything")) return null;
      const news = await newsSince(since);
      return (
        news &&
        withinRoom(tour, response, () => writeAnswer(db, tour, since, crewContents(access, since, news)))
      );
    });
  });
}
