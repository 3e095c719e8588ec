import type { DayRow } from "@lobbycall/domain/day/day";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { daySheetsOf, type SheetEntry } from "@lobbycall/domain/day/sheet";
import type { Stop } from "@lobbycall/domain/day/sheetPlaces";
import type { TFunction } from "i18next";

import { addressesOf, doubtsText, guestsText, momentsOf, newsText, stopName } from "./daySheet/entryWords";
import { carrierText, joined, originText, timeText, type Wording } from "./eventText";
import { travellersText } from "./partyText";

export function rowTitle(t: TFunction, { kind, event }: Pick<DayRow, "kind" | "event">): string {
  // A stay's title is usually "Hotel check-in", so its place says better which one is being left.
  if (kind === "checkOut" && originText(event)) return t("event.ends.hotel_checkin");
  return kind === "start" ? event.title : t(`today.row.${kind}`, { title: event.title });
}

function stopText(stop: Stop): string | undefined {
  return stop.isFirst ? joined([stop.name, ...addressesOf(stop.place)], ", ") : stopName(stop);
}

/** A day for a driver or a group chat. Notes stay behind, since they hold booking references and door codes. */
export function dayText(wording: Wording, itinerary: Itinerary, date: string, whose = "everyone"): string {
  const { t, format } = wording;

  function entryText(entry: SheetEntry): string {
    const { event, time, from, to } = entry;
    const times = momentsOf(entry).map(({ local, zone }) => timeText(local, zone, date));
    const when = typeof time === "string" ? t(`today.row.${time}`) : times.join(" – ");
    const lines = [
      joined([when, rowTitle(t, entry), carrierText(event)]),
      newsText(t, event, date),
      from && stopText(from),
      to && `→ ${stopText(to)}`,
      travellersText(wording, { ...itinerary, userId: null }, event),
      doubtsText(t, event),
    ];
    return joined(lines, "\n");
  }

  const paragraphs = daySheetsOf(itinerary, [date], { whose, isForVenue: false }).flatMap(
    ({ cities, entries, places }) => {
      const visited = entries.flatMap(({ from, to }) => [from?.place, to?.place]);
      const hotels = places
        .filter(({ role, bookings }) => role === "hotel" && bookings.every((stay) => stay.date !== date))
        .map((place) =>
          joined([
            stopText({ name: place.name, place, isFirst: !visited.includes(place) }),
            guestsText(wording, itinerary, place),
          ]),
        );
      return [
        `${itinerary.tour.name}\n${joined([format.longDay(date), cities.join(" → ")])}`,
        ...entries.map(entryText),
        hotels.length > 0 && [t("today.hotel.tonight"), ...hotels].join("\n"),
      ];
    },
  );
  return joined(paragraphs, "\n\n");
}
