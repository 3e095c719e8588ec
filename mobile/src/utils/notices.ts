import type { FeedItem } from "@lobbycall/domain/changes/feed";

import { type ChangeLine, describeSave } from "./changeText";
import type { Wording } from "./fieldText";
import type { Notice } from "../types/notifier";

function sentence({ label, before, after, shift }: ChangeLine): string {
  return [label, before && `${before} →`, after, shift && `(${shift})`].filter(Boolean).join(" ");
}

/** One notice a save, oldest first. Deleting a leg is one save, though it removes many events. */
export function noticesOf(items: FeedItem[], wording: Wording): Notice[] {
  const { t, format, copy } = wording;
  const notices = new Map<string, Notice>();
  for (const item of [...items].reverse()) {
    const { tourId, eventId, eventDate, changedAt, changedByName } = item.head;
    const id = `${tourId}/${changedAt}`;
    const count = items.filter(({ head }) => head.changedAt === changedAt).length;
    const event = copy.events.find((one) => one.id === eventId);
    const { title, tag, lines } = describeSave(item, event, wording);
    const parts =
      count > 1
        ? [t("changes.eventsChanged", { count })]
        : [format.day(eventDate), tag?.label, ...lines.map(sentence)];
    notices.set(id, {
      id,
      title: count > 1 ? copy.tour.name : title,
      body: [...parts, changedByName].filter(Boolean).join(" · "),
      target: { tourId, eventId: count > 1 ? null : eventId },
    });
  }
  return [...notices.values()];
}
