import { byEvent, type FeedItem, groupIntoFeed } from "@lobbycall/domain/changes/feed";
import { byPresentEvent, isOfFormerFlight, netChanges, savesTakenBack } from "@lobbycall/domain/changes/net";
import { compareEvents } from "@lobbycall/domain/day/order";
import type { TourEvent } from "@lobbycall/domain/schemas/event";

import { daysText, describeSave, lineText } from "./changeText";
import { joined } from "./eventText";
import type { TourWording } from "./fieldText";
import { standingText, whoseText } from "./standingText";

/** More would not be read in a chat. */
const MOST_EVENTS = 20;

/** What several saves come to, as one item for each event, and those of their reasons that still hold. */
function netOf(saves: FeedItem[], byId: Map<string, TourEvent>): { changed: FeedItem[]; reasons: string[] } {
  const stories = [...byPresentEvent(saves.flatMap(({ entries }) => entries))];
  const changed = stories.flatMap(([eventId, entries]) => {
    const net = netChanges(entries)
      .filter((change) => !isOfFormerFlight(change, byId.get(eventId)))
      .flatMap(({ field, oldValue, isBack, lastOther }) => {
        const last = entries.find((entry) => entry.field === field);
        const asOneSave = { eventId, changedAt: "", changedBy: null };
        return last ? { ...last, ...asOneSave, oldValue: isBack ? lastOther : oldValue } : [];
      });
    return groupIntoFeed(net).flatMap(byEvent);
  });
  const reasons = stories.flatMap(([, entries]) => {
    const takenBack = savesTakenBack(entries);
    return entries.flatMap(({ reason, changedAt }) => (reason && !takenBack.has(changedAt) ? reason : []));
  });
  return { changed, reasons: [...new Set(reasons.reverse())] };
}

/** A change may since have been changed again, so the last word is on each event as it stands. */
function paragraphsOf(changed: FeedItem[], byId: Map<string, TourEvent>, wording: TourWording): string[] {
  const { t, format } = wording;
  const items = changed.map((item) => {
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
    return [
      joined([title, !isToldByTag && whoseText(event, wording), tag?.label]),
      ...details,
      standing,
    ].join("\n");
  });
  const more = items.length - MOST_EVENTS;
  return more > 0 ? [...paragraphs, t("changes.chase.more", { count: more })] : paragraphs;
}

/** Saves, which come newest first, as plain text for a group chat. */
export function sharedChangeText(saves: FeedItem[], wording: TourWording): string {
  const { t, copy } = wording;
  const byId = new Map(copy.events.map((event) => [event.id, event]));
  const { changed, reasons } =
    saves.length > 1
      ? netOf(saves, byId)
      : { changed: saves.flatMap(byEvent), reasons: saves.flatMap(({ head }) => head.reason ?? []) };
  return [
    joined([copy.tour.name, t("changes.title")]),
    ...paragraphsOf(changed, byId, wording),
    ...reasons.map((reason) => t("changes.reason", { reason })),
  ].join("\n\n");
}
