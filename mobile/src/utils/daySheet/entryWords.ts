import { isStay, type Itinerary } from "@lobbycall/domain/day/itinerary";
import type { SheetEntry } from "@lobbycall/domain/day/sheet";
import type { SheetPlace, Stop } from "@lobbycall/domain/day/sheetPlaces";
import { expectedEndLocal, isCancelled, isWaiting, lateTimes } from "@lobbycall/domain/flights/status";
import { addressLine, type Place } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { endsOnDateAlone, endZone } from "@lobbycall/domain/time/eventTimes";
import { toLocal } from "@lobbycall/domain/time/zones";
import type { TFunction } from "i18next";

import { addressUnderName, timeText, type Wording } from "../eventText";
import { travellersText } from "../partyText";

/** An entry's time and, where it lasts, its end. */
export function momentsOf({ kind, event, time }: SheetEntry): { local: string; zone: string }[] {
  if (typeof time === "string" || (kind === "checkOut" && endsOnDateAlone(event))) return [];
  // On the day that a flight is delayed to, it is listed at its estimate.
  const end = time.local === event.startLocal ? event.endLocal : expectedEndLocal(event);
  const local = kind === "start" && !isStay(event) && end;
  return local ? [time, { local, zone: endZone(event) }] : [time];
}

export function newsText(t: TFunction, event: TourEvent, shownUnder: string): string {
  if (event.cancelled) return t("daySheet.paper.cancelled");
  if (isCancelled(event)) return t("event.flight.states.cancelled");
  if (isWaiting(event)) return t("event.flight.states.delayed");
  const late = lateTimes(event);
  if (!late) return "";
  return t("event.flight.delayedTo", {
    time: timeText(toLocal(late.start, event.timezone), event.timezone, shownUnder),
  });
}

export function doubtsText(t: TFunction, { unconfirmedFields, cancelled }: TourEvent): string {
  const doubts = cancelled ? "" : unconfirmedFields.map((flag) => t(`fields.${flag}`)).join(", ");
  return doubts && `${t("common.unconfirmed")}: ${doubts}`;
}

export function addressesOf(place: Place): string[] {
  return [addressUnderName(place), place.localAddress && addressLine(place.localAddress)].flatMap(
    (text) => text || [],
  );
}

/** What a place is called once its address has been given. One without a name goes by its street. */
export const stopName = ({ name, place }: Stop) =>
  name ?? place.name ?? addressesOf(place)[0]?.replace(/^(.{8,}?),.*/, "$1");

/** Who stays at a hotel. Empty if everyone does. */
export function guestsText(wording: Wording, itinerary: Itinerary, { bookings }: SheetPlace): string {
  const guests = bookings.map((stay) => travellersText(wording, { ...itinerary, userId: null }, stay));
  return guests.every(Boolean) ? [...new Set(guests)].join(", ") : "";
}
