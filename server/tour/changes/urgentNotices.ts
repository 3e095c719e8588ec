import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { type EventChange, isImminent, urgencyFor, urgentEntries } from "@lobbycall/domain/tours/urgency";

import { type UrgentNews, urgentNotices } from "./tables";
import { toIso } from "../../platform/db/columns";
import { listPeople } from "../members/queries";
import type { TourWrite } from "../writing/tourWrite";

/** Long enough for someone whose app is open to see the change there. */
const MAIL_AFTER_MS = 10 * MINUTE;

function inBrief(event: TourEvent): UrgentNews["event"] {
  const { title, date, startLocal, timezone, locationName, address, unconfirmedFields } = event;
  return { title, date, startLocal, timezone, locationName, address, unconfirmedFields };
}

/** Notes, in the save's own transaction, who is to be mailed about it unless they see it first. */
export async function noticeIfUrgent(
  { tx, tour, cursor, now, save }: TourWrite,
  change: EventChange,
): Promise<void> {
  if (!isImminent(change, now)) return;
  const people = await listPeople(tx, { tourId: tour.id });
  const promoters = people.filter(({ role }) => role === "promoter");
  const times = { changedAt: cursor, dueAt: toIso(now + MAIL_AFTER_MS) };

  const notices = people.flatMap((person) => {
    if (person.status !== "active" || person.userId === save.author?.userId) return [];
    const urgency = urgencyFor(person, promoters, change);
    // Someone who was taken off an event hears of it as they knew it: its new state may not be theirs to see.
    const event = urgency === "lost" ? change.before : (change.after ?? change.before);
    if (!urgency || !event) return [];
    const entries = urgency === "changed" ? urgentEntries(change.entries) : [];
    const news = {
      urgency,
      role: person.role,
      event: inBrief(event),
      entries,
      changedByName: save.author?.name ?? null,
    };
    return { userId: person.userId, tourId: tour.id, eventId: event.id, ...times, news };
  });
  if (notices.length > 0) await tx.insert(urgentNotices).values(notices);
}
