import { byEvent, type FeedItem } from "@lobbycall/domain/changes/feed";
import { gistOf } from "@lobbycall/domain/changes/gist";

import { daysText, describeSave, lineText } from "./changeText";
import type { Wording } from "./fieldText";
import { gistText } from "./gistText";
import type { Notice } from "../types/notifier";

function summaryOf(item: FeedItem, wording: Wording) {
  const { format, copy } = wording;
  const { eventId, eventDate } = item.head;
  if (byEvent(item).length > 1) {
    const gist = gistOf(item, new Map(copy.events.map((event) => [event.id, event])));
    return { title: copy.tour.name, parts: [gistText(wording, gist), daysText(item, format)], eventId: null };
  }
  const event = copy.events.find(({ id }) => id === eventId);
  const { title, tag, lines } = describeSave(item, event, wording);
  return { title, parts: [format.day(eventDate), tag?.label, ...lines.map(lineText)], eventId };
}

/** One notice a save, however many events it changed. Oldest first. */
export function noticesOf(items: FeedItem[], wording: Wording): Notice[] {
  return [...items].reverse().map((item) => {
    const { tourId, changedAt, changedByName, reason } = item.head;
    const { title, parts, eventId } = summaryOf(item, wording);
    const body = [...parts, reason, changedByName].filter(Boolean).join(" · ");
    return { id: `${tourId}/${changedAt}`, title, body, target: { tourId, eventId } };
  });
}
