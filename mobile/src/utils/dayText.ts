import type { Day, DayRow } from "@lobbycall/domain/day/day";
import { hotelOf } from "@lobbycall/domain/day/hotel";
import { isStay, type Itinerary } from "@lobbycall/domain/day/itinerary";
import { citiesOf } from "@lobbycall/domain/day/tourDates";
import { isCancelled, isWaiting, lateTimes } from "@lobbycall/domain/flights/status";
import { type End, placeOf } from "@lobbycall/domain/handoff/place";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { endsOnDateAlone, endZone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { TFunction } from "i18next";

import { addressUnderName, carrierText, joined, originText, timeText, type Wording } from "./eventText";
import { travellersText } from "./partyText";

export function rowTitle(t: TFunction, { kind, event }: Pick<DayRow, "kind" | "event">): string {
  // A stay's title is usually "Hotel check-in", so its place says better which one is being left.
  if (kind === "checkOut" && originText(event)) return t("event.ends.hotel_checkin");
  return kind === "start" ? event.title : t(`today.row.${kind}`, { title: event.title });
}

function fullPlace(event: TourEvent, end: End): string {
  const place = placeOf(event, end);
  return joined([place.name, addressUnderName(place)], ", ");
}

function rowTimes({ kind, event, local, zone }: DayRow, date: string): string {
  if (kind === "checkOut" && endsOnDateAlone(event)) return "";
  const end = kind === "start" && !isStay(event) && event.endLocal;
  return joined([timeText(local, zone, date), end && timeText(end, endZone(event), date)], " – ");
}

function flightNews(t: TFunction, event: TourEvent): string {
  if (isCancelled(event)) return t("event.flight.states.cancelled");
  if (isWaiting(event)) return t("event.flight.states.delayed");
  const late = lateTimes(event);
  if (!late) return "";
  return t("event.flight.delayedTo", {
    time: timeText(toLocal(late.start, event.timezone), event.timezone, event.date),
  });
}

/** A day for a driver or a group chat. Notes stay behind, since they hold booking references and door codes. */
export function dayText(wording: Wording, itinerary: Itinerary, day: Day): string {
  const { t, format } = wording;

  function entry(when: string, row: Pick<DayRow, "kind" | "event">): string {
    const { event } = row;
    const destination = isJourney(event.type) && fullPlace(event, "destination");
    const doubts = event.unconfirmedFields.map((flag) => t(`fields.${flag}`)).join(", ");
    const lines = [
      joined([when, rowTitle(t, row), carrierText(event)]),
      flightNews(t, event),
      fullPlace(event, "start"),
      destination && `→ ${destination}`,
      travellersText(wording, { ...itinerary, userId: null }, event),
      doubts && `${t("common.unconfirmed")}: ${doubts}`,
    ];
    return joined(lines, "\n");
  }

  const hotel = hotelOf(itinerary, day.date);
  const isHotelListed = !hotel || hotel.isCheckOutDay || hotel.stay.date === day.date;
  const paragraphs = [
    `${itinerary.tour.name}\n${joined([format.longDay(day.date), citiesOf(itinerary, day.date).join(" → ")])}`,
    ...day.underWay.map((event) => entry(t("today.row.underWay"), { kind: "start", event })),
    ...day.rows.map((row) => entry(rowTimes(row, day.date), row)),
    ...day.untimed.map((event) => entry(t("today.row.untimed"), { kind: "start", event })),
    !isHotelListed && `${t("today.hotel.tonight")}\n${fullPlace(hotel.stay, "start") || hotel.stay.title}`,
  ];
  return joined(paragraphs, "\n\n");
}
