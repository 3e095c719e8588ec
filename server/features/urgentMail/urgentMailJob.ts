import { may } from "@lobbycall/domain/access/permissions";
import { DAY } from "@lobbycall/domain/time/dates";
import { eq, inArray, lte } from "drizzle-orm";

import { type Disclosure, disclosureToPromoter, type Notice } from "./promoterNotices";
import { type UrgentChange, urgentMail } from "./urgentMail";
import { users } from "../../identity/tables";
import type { Context, Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { loggable } from "../../platform/db/failures";
import { type Access, selectAccess } from "../../tour/access";
import { urgentNotices } from "../../tour/changes/tables";
import { memberships } from "../../tour/members/tables";

type Unseen = Notice & { tourName: string; disclosure: Disclosure };

/** After this long without a mail server, the event has passed. */
const GIVE_UP_AFTER_MS = DAY;

/** Null for a notice that is no longer news. */
async function disclosureOf(
  db: Db,
  access: Access,
  notice: Notice,
  all: Notice[],
): Promise<Disclosure | null> {
  const { tour, viewer } = access;
  const isUnseen = ({ changedAt }: Notice) => changedAt > (viewer.seenAt ?? "");
  if (tour.status === "archived" || !isUnseen(notice)) return null;
  return may(viewer.role, "seeEverything")
    ? "all"
    : disclosureToPromoter(db, access, notice, all.filter(isUnseen));
}

async function forget(db: Db, notices: Notice[]): Promise<void> {
  const ids = notices.map((notice) => notice.id);
  await db.delete(urgentNotices).where(inArray(urgentNotices.id, ids));
}

/** An event that changed twice is shown once, as it stands, so that no outdated time heads a paragraph. */
function byEvent(oldestFirst: Unseen[]): UrgentChange[] {
  const changes = new Map<string, UrgentChange>();
  for (const { eventId, tourName, disclosure, news } of oldestFirst) {
    const earlier = changes.get(eventId);
    const urgency = earlier && news.urgency === "changed" ? earlier.urgency : news.urgency;
    changes.set(eventId, {
      ...news,
      tourName,
      disclosure,
      urgency,
      reason: news.reason ?? earlier?.reason,
      entries: [...(earlier?.entries ?? []), ...news.entries],
    });
  }
  return [...changes.values()];
}

/** Once one unseen change is due, all the person's others go in the same mail. */
async function mailPerson(
  { db, mailer, settings, now }: Context,
  user: typeof users.$inferSelect,
): Promise<void> {
  const tours = await selectAccess(db, eq(memberships.userId, user.id));
  const notices = await db
    .select()
    .from(urgentNotices)
    .where(eq(urgentNotices.userId, user.id))
    .orderBy(urgentNotices.changedAt);

  const unseen: Unseen[] = [];
  const settled: Notice[] = [];
  for (const notice of notices) {
    const access = tours.find(({ tour }) => tour.id === notice.tourId);
    const disclosure = access && user.urgentMailOn && (await disclosureOf(db, access, notice, notices));
    if (disclosure) unseen.push({ ...notice, tourName: access.tour.name, disclosure });
    else settled.push(notice);
  }
  await forget(db, settled);
  if (!unseen.some(({ dueAt }) => Date.parse(dueAt) <= now())) return;

  const changes = byEvent(unseen);
  await mailer.send(
    urgentMail({ to: user.email, locale: user.locale, changes, publicUrl: settings.publicUrl }),
  );
  await forget(db, unseen);
}

/** A notice stays until its mail was taken, so one that failed is tried again a minute later. */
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
    for (const user of await db.select().from(users).where(inArray(users.id, due))) {
      await mailPerson(ctx, user).catch((error: unknown) =>
        log.warn({ err: loggable(error) }, "an urgent mail was not sent"),
      );
    }
  },
};
