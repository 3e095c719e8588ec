import { byEvent, type FeedItem } from "@lobbycall/domain/changes/feed";
import { compareEvents } from "@lobbycall/domain/day/order";
import type { TourEvent } from "@lobbycall/domain/schemas/event";

import { daysText, describeSave, lineText } from "./changeText";
import { dayAndTime, joined, originText } from "./eventText";
import type { Wording } from "./fieldText";

/** More would not be read in a chat. */
const MOST_EVENTS = 20;

/** The change may since have been changed again, so the last word is on the event as it stands. */
function standingText(event: TourEvent | undefined, { t, format }: Wording): string {
  if (!event || event.cancelled) return t(event ? "changes.cancelled" : "changes.removed");
  const { startLocal, timezone, date } = event;
  const when = startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date);
  const isInDoubt = event.unconfirmedFields.some((flag) => ["date", "startLocal", "timezone"].includes(flag));
  return joined([isInDoubt ? `${when} (${t("common.unconfirmed")})` : when, originText(event)]);
}

function paragraphsOf(save: FeedItem, wording: Wording): string[] {
  const { t, format, copy } = wording;
  const byId = new Map(copy.events.map((event) => [event.id, event]));
  const items = byEvent(save).map((item) => {
    const event = byId.get(item.head.eventId ?? "");
    return {
      item,
      event,
      place: event ?? { id: item.head.id, date: item.head.eventDate, startLocal: null, timezone: "UTC" },
    };
  });
  const first = items.sort((a, b) => compareEvents(a.place, b.place)).slice(0, MOST_EVENTS);
  const paragraphs = first.map(({ item, event }) => {
    const { title, tag, lines } = describeSave(item, event, wording);
    const isToldByTag = item.head.field === "document" || (tag !== undefined && !event);
    const standing = isToldByTag
      ? daysText(item, format)
      : t("changes.chase.standing", { facts: standingText(event, wording) });
    const details = item.head.field === "event" ? [] : lines.map(lineText);
    return [joined([title, tag?.label]), ...details, standing].join("\n");
  });
  const { reason } = save.head;
  if (items.length > MOST_EVENTS)
    paragraphs.push(t("changes.chase.more", { count: items.length - MOST_EVENTS }));
  return reason ? [...paragraphs, t("changes.reason", { reason })] : paragraphs;
}

/** Saves, which come newest first, as plain text for a group chat. */
export function sharedChangeText(saves: FeedItem[], wording: Wording): string {
  const paragraphs = [...saves].reverse().flatMap((save) => paragraphsOf(save, wording));
  return [joined([wording.copy.tour.name, wording.t("changes.title")]), ...paragraphs].join("\n\n");
}
