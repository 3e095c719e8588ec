import { whichAreMine } from "@lobbycall/domain/access/visibility";
import { isErased } from "@lobbycall/domain/changes/erasing";
import {
  byPresentEvent,
  isOfFormerFlight,
  type NetChange,
  netChanges,
  savesTakenBack,
} from "@lobbycall/domain/changes/net";
import { compareText } from "@lobbycall/domain/day/order";
import { shownStatus } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { isUrgent, URGENT_FIELDS } from "@lobbycall/domain/tours/urgency";
import { and, desc, eq, gte, inArray, or } from "drizzle-orm";

import type { Disclosure, UrgentNotice } from "./promoterNotices";
import type { UrgentChange } from "./urgentMail";
import type { Db } from "../../platform/db/db";
import type { Access } from "../../tour/access";
import { changes } from "../../tour/changes/tables";
import { MAIL_AFTER_MS } from "../../tour/changes/urgentNotices";
import { isAnyOf } from "../../tour/conditions";
import { stampedEvents } from "../../tour/events/queries";
import { listPeople } from "../../tour/members/queries";

/** `disclosure` is null for a notice that a promoter is not to hear of. */
export type JudgedNotice = UrgentNotice & { disclosure: Disclosure | null };

/** The notices of one event, and what they come to. */
export type NetNews = { notices: UrgentNotice[]; change: UrgentChange };

/** One event since the reader last knew of it. `notices` are oldest first, and `entries` newest first. */
type Story = {
  notices: JudgedNotice[];
  entries: (typeof changes.$inferSelect)[];
  present: TourEvent | undefined;
  isTheirs: boolean;
  tourName: string;
};

function authorsOf(saves: { changedAt: string; changedByName: string | null }[]): string[] {
  const inOrder = saves.toSorted((a, b) => compareText(a.changedAt, b.changedAt));
  return [...new Set(inOrder.flatMap(({ changedByName }) => changedByName ?? []))];
}

/** A mail that left out a cancellation or a delay, as being no news, would read as if the event went ahead on time. */
function withTrouble(details: NetChange[], event: TourEvent): NetChange[] {
  const flight = shownStatus(event);
  if (!event.cancelled && flight?.status !== "cancelled" && flight?.status !== "delayed") return details;
  const field = event.cancelled ? "cancelled" : "flightStatus";
  if (details.some((detail) => detail.field === field)) return details;
  const newValue = JSON.stringify(event.cancelled || flight);
  return [...details, { field, oldValue: null, newValue, isBack: false, awayMs: 0, lastOther: null }];
}

/** Null if it all comes to nothing. */
function netChangeOf({ notices, entries, present, isTheirs, tourName }: Story): UrgentChange | null {
  const told = notices.flatMap(({ news, changedAt, disclosure }) =>
    disclosure ? { ...news, changedAt, disclosure } : [],
  );
  const [first, last] = [notices[0]?.news, told.at(-1)];
  if (!first || !last) return null;
  const { urgency, event, disclosure } = last;
  const takenBack = savesTakenBack(entries);
  const reason = told.findLast((news) => news.reason && !takenBack.has(news.changedAt))?.reason;
  const change = { urgency, event, disclosure, tourName, reason, details: [], authors: authorsOf(told) };
  if (disclosure !== "all") return change;

  const net = netChanges(entries.filter(isUrgent))
    .filter((one) => !isOfFormerFlight(one, present))
    .sort((a, b) => URGENT_FIELDS.indexOf(a.field) - URGENT_FIELDS.indexOf(b.field));
  const asLastKnown = {
    ...event,
    ...Object.fromEntries(net.map(({ field, oldValue }) => [field, oldValue])),
  };
  const whole = { ...change, event: present ?? asLastKnown, authors: authorsOf([...told, ...entries]) };

  // What was taken back is told only if it stood for so long that they may have heard of it.
  const turns = told
    .filter((news) => news.urgency !== "changed")
    .map(({ changedAt }) => Date.parse(changedAt));
  const hasStood = Math.max(...turns) - Math.min(...turns) > MAIL_AFTER_MS;
  const details = net.filter((one) => (one.isBack ? one.awayMs > MAIL_AFTER_MS : !isErased(one)));
  const wasTheirs = first.urgency !== "added" && first.urgency !== "gained";

  if (!present || !isTheirs)
    return wasTheirs || hasStood ? { ...whole, urgency: present ? "lost" : "removed" } : null;
  const theirs = { ...whole, details: withTrouble([], present) };
  if (!wasTheirs) return { ...theirs, urgency: first.urgency };
  if (details.length > 0 || entries.some(isErased))
    return { ...whole, urgency: "changed", details: withTrouble(details, present) };
  return hasStood ? { ...theirs, urgency: first.urgency === "removed" ? "added" : "gained" } : null;
}

/**
 * Compares a tour's events as they stand with what the reader knew before these notices, which are oldest first.
 * The notices alone cannot tell, since nobody gets one for a save of their own.
 */
export async function readNetNews(db: Db, { tour, viewer }: Access, all: JudgedNotice[]): Promise<NetNews[]> {
  if (!all[0]) return [];
  const tourId = tour.id;
  const isOfTheirEvents = isAnyOf(
    changes.eventId,
    all.map(({ eventId }) => eventId),
  );
  const history = await db
    .select()
    .from(changes)
    .where(
      and(
        eq(changes.tourId, tourId),
        gte(changes.changedAt, all[0].changedAt),
        or(eq(changes.field, "event"), and(isOfTheirEvents, inArray(changes.field, URGENT_FIELDS))),
      ),
    )
    .orderBy(desc(changes.changedAt));
  // The notices come last, so that they follow the restorations among the entries.
  const groups = [...byPresentEvent([...history, ...all])].flatMap(([id, group]) => {
    const notices = group.filter((one) => "news" in one);
    const since = notices[0]?.changedAt;
    const entries = group.filter((one) => "field" in one);
    return since ? { id, notices, entries: entries.filter(({ changedAt }) => changedAt >= since) } : [];
  });

  const events = await stampedEvents(db, { tourId, ids: groups.map(({ id }) => id) });
  const byId = new Map(events.map(({ record }) => [record.id, record]));
  const isMine = whichAreMine(viewer.userId, await listPeople(db, { tourId }));
  return groups.flatMap(({ id, notices, entries }) => {
    const present = byId.get(id);
    const isTheirs = present !== undefined && isMine(present);
    const change = netChangeOf({ notices, entries, present, isTheirs, tourName: tour.name });
    return change ? { notices, change } : [];
  });
}
