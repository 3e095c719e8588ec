import { may, type Viewer } from "@lobbycall/domain/access/permissions";
import { compareEvents } from "@lobbycall/domain/day/order";
import { LIMITS } from "@lobbycall/domain/limits";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { type EventChange, isImminent, urgencyFor } from "@lobbycall/domain/tours/urgency";
import { randomUUID } from "node:crypto";

import { type UrgentNews, urgentNotices } from "./tables";
import { toIso } from "../../platform/db/columns";
import { preparedInsert } from "../../platform/db/prepared";
import { mapGivingWay } from "../../platform/longLists";
import { listPeople } from "../members/queries";
import type { TourWrite } from "../writing/tourWrite";

/** Long enough for someone whose app is open to see the change there. */
export const MAIL_AFTER_MS = 10 * MINUTE;

const insertNotices = preparedInsert("insert_urgent_notices", urgentNotices);

function inBrief(event: TourEvent): UrgentNews["event"] {
  const { type, title, date, startLocal, timezone, locationName, address, unconfirmedFields } = event;
  return { type, title, date, startLocal, timezone, locationName, address, unconfirmedFields };
}

function noticeFor(
  { tour, cursor, now, save }: TourWrite,
  person: Viewer,
  promoters: Viewer[],
  change: EventChange,
) {
  const urgency = urgencyFor(person, promoters, change);
  // Someone who was taken off an event hears of it as they knew it: its new state may not be theirs to see.
  const event = urgency === "lost" ? change.before : (change.after ?? change.before);
  if (!urgency || !event) return null;
  const mayReadReason = save.tellPromoters || may(person.role, "seeEverything");
  const news = {
    urgency,
    role: person.role,
    event: inBrief(event),
    changedByName: save.author?.name ?? null,
    reason: (mayReadReason && save.reason) || undefined,
  };
  const times = { changedAt: cursor, dueAt: toIso(now + MAIL_AFTER_MS) };
  return { id: randomUUID(), userId: person.userId, tourId: tour.id, eventId: event.id, ...times, news };
}

function bySoonest(a: EventChange, b: EventChange): number {
  const [first, second] = [a.after ?? a.before, b.after ?? b.before];
  return first && second ? compareEvents(first, second) : 0;
}

/** Notes, in the save's own transaction, who is to be mailed about it unless they see it first. */
export async function noticeIfUrgent(write: TourWrite, changes: EventChange[]): Promise<void> {
  const { tx, tour, now, save } = write;
  const imminent = (await mapGivingWay(changes, (change) => (isImminent(change, now) ? [change] : [])))
    .flat()
    .sort(bySoonest);
  if (imminent.length === 0) return;
  const people = await listPeople(tx, { tourId: tour.id });
  const promoters = people.filter(({ role }) => role === "promoter");
  const readers = people.filter(
    ({ status, userId }) => status === "active" && userId !== save.author?.userId,
  );
  const notices = await mapGivingWay(readers, (person) => {
    const theirs = [];
    for (const change of imminent) {
      const notice = noticeFor(write, person, promoters, change);
      if (!notice) continue;
      // Each is marked, as any of them may be seen or taken back before the mail leaves.
      if (theirs.length >= LIMITS.urgentNoticesPerSave / readers.length)
        return theirs.map((kept) => ({ ...kept, news: { ...kept.news, hasMore: true } }));
      theirs.push(notice);
    }
    return theirs;
  });
  await insertNotices(tx, notices.flat());
}
