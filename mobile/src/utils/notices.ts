import { byEvent, type FeedItem } from "@lobbycall/domain/changes/feed";
import { gistOf, mineFirst } from "@lobbycall/domain/changes/gist";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { isCancelled } from "@lobbycall/domain/flights/status";

import { daysText, describeSave, lineText } from "./changeText";
import { joined } from "./eventText";
import type { TourWording } from "./fieldText";
import { gistText } from "./gistText";
import { standingText, whoseText } from "./standingText";
import type { Notice } from "../types/notifier";

/** On a locked phone, "5 events changed" alone does not tell when to be in the lobby. */
function summaryOfMany(item: FeedItem, wording: TourWording, userId: string) {
  const { t, format, copy } = wording;
  const itinerary = itineraryOf(copy, userId);
  const { named, everyone } = mineFirst(item, itinerary);
  const mine = [...named, ...everyone];
  const first = mine
    .flatMap(({ head }) => itinerary.byId.get(head.eventId ?? "") ?? [])
    .find((event) => itinerary.isMine(event) && !isCancelled(event) && event.type !== "hotel_checkin");
  const facts = first
    ? [`${first.title}: ${standingText(first, wording)}`]
    : [mine.length === 0 && t("changes.others"), daysText(item, format)];
  return {
    title: copy.tour.name,
    parts: [gistText(wording, gistOf(item, itinerary.byId)), ...facts],
    eventId: null,
  };
}

function summaryOfOne(item: FeedItem, wording: TourWording) {
  const { format, copy } = wording;
  const { eventId, eventDate, field } = item.head;
  const event = field === "document" ? undefined : copy.events.find(({ id }) => id === eventId);
  const { title, tag, lines } = describeSave(item, event, wording);
  const isStillOff = event && isCancelled(event) && field !== "cancelled" && field !== "flightStatus";
  return {
    title: joined([title, whoseText(event, wording)]),
    parts: [
      format.day(eventDate),
      isStillOff && standingText(event, wording),
      tag?.label,
      ...lines.map(lineText),
    ],
    eventId,
  };
}

/** One notice a save, however many events it changed. Oldest first. */
export function noticesOf(items: FeedItem[], wording: TourWording, userId: string): Notice[] {
  return [...items].reverse().map((item) => {
    const { tourId, changedAt, changedByName, reason } = item.head;
    const { title, parts, eventId } =
      byEvent(item).length > 1 ? summaryOfMany(item, wording, userId) : summaryOfOne(item, wording);
    const body = joined([...parts, reason, changedByName]);
    return { id: `${tourId}/${changedAt}`, title, body, target: { tourId, eventId } };
  });
}
