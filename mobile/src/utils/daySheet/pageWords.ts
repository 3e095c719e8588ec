import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { DaySheet, SheetEntry } from "@lobbycall/domain/day/sheet";
import { PLACE_ROLES, type SheetPlace, type Stop } from "@lobbycall/domain/day/sheetPlaces";
import { isCancelled } from "@lobbycall/domain/flights/status";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, timeOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone } from "@lobbycall/domain/time/eventTimes";

import { addressesOf, doubtsText, guestsText, momentsOf, newsText, stopName } from "./entryWords";
import { rowTitle } from "../dayText";
import { carrierText, dayAndTime, dayMark, joined, timeText, type Wording, zoneAt } from "../eventText";
import { travellersText } from "../partyText";

/** A longer note is cut, so that it cannot push the evening onto a second page. */
const NOTE_LENGTH = 140;

export type PageWords = ReturnType<typeof pageWordsOf>;

const contactText = ({ contactName, contactPhone }: TourEvent) => joined([contactName, contactPhone], " ");

function noteText({ notes }: TourEvent): string {
  const letters = [...(notes ?? "").replace(/\s*\n\s*/g, " / ")];
  return letters.slice(0, NOTE_LENGTH).join("") + (letters.length > NOTE_LENGTH ? "…" : "");
}

/** All that one day's page says, as plain text. */
export function pageWordsOf(
  wording: Wording,
  itinerary: Itinerary,
  { date, cities, places, entries, crew }: DaySheet,
) {
  const { t, format } = wording;
  const zones = new Set(entries.flatMap(momentsOf).map(({ local, zone }) => zoneAt(local, zone)));
  const [onlyZone] = zones.size === 1 ? zones : [];
  const boxedContacts = new Set(places.flatMap(({ bookings }) => bookings.map(contactText)));

  function checkOutText(stay: TourEvent): string {
    const { endLocal, timezone } = stay;
    if (!endLocal) return "";
    const time = endsOnDateAlone(stay)
      ? format.day(dateOf(endLocal))
      : dayAndTime(format, endLocal, timezone);
    return t("today.hotel.checkOut", { time });
  }

  function boxOf(place: SheetPlace, role: (typeof PLACE_ROLES)[number]) {
    const checkOuts = role === "hotel" ? place.bookings.map(checkOutText) : [];
    return {
      label: joined([t(`daySheet.paper.${role}`), role !== "venue" && guestsText(wording, itinerary, place)]),
      name: place.name ?? "",
      lines: [
        ...addressesOf(place),
        joined([...new Set([...place.bookings.map(contactText), ...checkOuts])]),
      ].filter(Boolean),
      doubt: place.unconfirmed ? `${t("common.unconfirmed")}: ${t("fields.address")}` : "",
    };
  }

  function whenText(entry: SheetEntry): string {
    if (typeof entry.time === "string") return t(`today.row.${entry.time}`);
    const times = momentsOf(entry).map(({ local, zone }) =>
      (onlyZone
        ? joined([timeOf(local), dayMark(local, date)], " ")
        : timeText(local, zone, date)
      ).replaceAll(" ", "\u00a0"),
    );
    return times.join("–");
  }

  function rowOf(entry: SheetEntry) {
    const { event, from, to } = entry;
    const contact = contactText(event);
    const unboxedAddresses = (stop: Stop | null) =>
      stop?.isFirst && !stop.place.role ? addressesOf(stop.place) : [];
    const stopText = (stop: Stop | null) => {
      const addresses = unboxedAddresses(stop);
      return stop && joined([addresses.length > 0 ? stop.name : stopName(stop), ...addresses], ", ");
    };
    return {
      when: whenText(entry),
      title: joined([rowTitle(t, entry) || t(`common.types.${event.type}`), carrierText(event)]),
      isCancelled: isCancelled(event),
      news: newsText(t, event, date),
      doubts: doubtsText(t, event),
      where: joined([stopText(from), to && `→\u00a0${stopText(to)}`], " "),
      who: travellersText(wording, { ...itinerary, userId: null }, event),
      remark: joined([!boxedContacts.has(contact) && contact, noteText(event)]),
    };
  }

  return {
    heading: format.longDay(date),
    cities: cities.join(" → "),
    timeHeading: onlyZone ? t("daySheet.paper.timeIn", { zone: onlyZone }) : t("daySheet.paper.time"),
    boxes: PLACE_ROLES.flatMap((role) =>
      places.filter((place) => place.role === role).map((place) => boxOf(place, role)),
    ),
    rows: entries.map(rowOf),
    phones: crew.map((member) => ({
      name: joined([format.person(member), member.job], ", "),
      phone: member.phone ?? "",
    })),
  };
}
