import { may } from "@lobbycall/domain/access/permissions";
import { seenUpTo } from "@lobbycall/domain/changes/seen";
import { Refusal } from "@lobbycall/domain/refusal";
import { DAY, MINUTE } from "@lobbycall/domain/time/dates";
import { compareByUrgency } from "@lobbycall/domain/tours/urgency";
import { and, eq, inArray, lte } from "drizzle-orm";
import pLimit from "p-limit";

import { type JudgedNotice, type NetNews, readNetNews } from "./netNews";
import { disclosureToPromoter, type UrgentNotice } from "./promoterNotices";
import { urgentMail } from "./urgentMail";
import { users } from "../../identity/tables";
import type { UserRow } from "../../identity/users";
import type { Context, Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { loggable } from "../../platform/db/failures";
import { listRestores } from "../../platform/db/restores";
import { type Access, selectAccess } from "../../tour/access";
import { urgentNotices } from "../../tour/changes/tables";
import { isAnyOf } from "../../tour/conditions";
import { memberships } from "../../tour/members/tables";

/** After this long without a mail server, the event has passed. */
const GIVE_UP_AFTER_MS = DAY;

const MAILS_AT_ONCE = 3;
/** Nobody is waiting, and a refusal that comes late is worth hearing. */
const ANSWER_WITHIN_MS = MINUTE;
/** A mail that is being sent is not due for this long, so a second run leaves it alone, unless its server has died. */
const SENDING_MS = 10 * MINUTE;

/** Those of a person's notices that are of this tour, and still news to them. */
async function judgeNotices(db: Db, access: Access, notices: UrgentNotice[]): Promise<JudgedNotice[]> {
  const { tour, viewer } = access;
  if (tour.status === "archived") return [];
  const unseen = notices.filter(
    ({ tourId, eventId, changedAt }) => tourId === tour.id && changedAt > seenUpTo(viewer, eventId),
  );
  if (may(viewer.role, "seeEverything")) return unseen.map((notice) => ({ ...notice, disclosure: "all" }));

  const asPromoter = unseen.filter(({ news }) => news.role === viewer.role);
  const judged = [];
  for (const notice of asPromoter)
    judged.push({ ...notice, disclosure: await disclosureToPromoter(db, access, notice, asPromoter) });
  return judged;
}

async function readWaiting(db: Db, user: UserRow): Promise<{ notices: UrgentNotice[]; news: NetNews[] }> {
  const notices = await db
    .select()
    .from(urgentNotices)
    .where(eq(urgentNotices.userId, user.id))
    .orderBy(urgentNotices.changedAt);
  const news = [];
  for (const access of user.urgentMailOn ? await selectAccess(db, eq(memberships.userId, user.id)) : [])
    news.push(await readNetNews(db, access, await judgeNotices(db, access, notices)));
  return { notices, news: news.flat() };
}

/** Once one unseen change is due, all the person's others go in the same mail. */
async function mailPerson({ db, mailer, settings, now }: Context, user: UserRow): Promise<void> {
  const forget = (ids: string[]) => db.delete(urgentNotices).where(isAnyOf(urgentNotices.id, ids));
  const { notices, news } = await db.snapshot((snapshot) => readWaiting(snapshot, user));
  const toTell = news.flatMap((one) => one.notices);
  const idsToTell = new Set(toTell.map(({ id }) => id));
  await forget(notices.map(({ id }) => id).filter((id) => !idsToTell.has(id)));
  const firstDue = toTell.find(({ dueAt }) => Date.parse(dueAt) <= now());
  if (!firstDue) return;

  const changes = news
    .map(({ change }) => change)
    .sort((a, b) => compareByUrgency({ id: "", ...a.event }, { id: "", ...b.event }));
  const hasMore = toTell.some((notice) => notice.news.hasMore);
  const restoredAt = (await listRestores(db))[0]?.restoredAt ?? "";
  const isFromBackup = toTell.some(({ changedAt }) => changedAt < restoredAt);
  const { publicUrl } = settings;
  const mail = urgentMail({ to: user.email, locale: user.locale, changes, hasMore, isFromBackup, publicUrl });
  const areToTell = isAnyOf(urgentNotices.id, [...idsToTell]);
  const { rowCount: claimed } = await db
    .update(urgentNotices)
    .set({ dueAt: toIso(now() + SENDING_MS) })
    .where(and(areToTell, lte(urgentNotices.dueAt, toIso(now()))));
  if (!claimed) return;
  try {
    await mailer.send(mail, { answerWithinMs: ANSWER_WITHIN_MS });
  } catch (error) {
    if (error instanceof Refusal && error.code === "invalid_email") await forget([...idsToTell]);
    else await db.update(urgentNotices).set({ dueAt: firstDue.dueAt }).where(areToTell);
    throw error;
  }
  await forget([...idsToTell]);
}

/** A mail that certainly failed is tried again a minute later. One that may have arrived, or has no such address, is not. */
export const urgentMailJob: Job = {
  name: "urgent-mail",
  cron: "* * * * *",
  async run(ctx) {
    const { db, log, now } = ctx;
    await db.delete(urgentNotices).where(lte(urgentNotices.dueAt, toIso(now() - GIVE_UP_AFTER_MS)));
    const due = db
      .select({ id: urgentNotices.userId })
      .from(urgentNotices)
      .where(lte(urgentNotices.dueAt, toIso(now())));
    const inTurn = pLimit(MAILS_AT_ONCE);
    const noteFailure = (error: unknown) => log.warn({ err: loggable(error) }, "an urgent mail was not sent");
    const people = await db.select().from(users).where(inArray(users.id, due));
    await Promise.all(people.map((user) => inTurn(mailPerson, ctx, user).catch(noteFailure)));
  },
};
