import { addressLine, type Place } from "@lobbycall/domain/handoff/place";
import { airportCodeIn } from "@lobbycall/domain/places/airportCode";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import { dateOf, DAY, daysBetween, MINUTE, timeOf } from "@lobbycall/domain/time/dates";
import { toInstant, toLocal, zoneLabel } from "@lobbycall/domain/time/zones";
import type { TFunction } from "i18next";

import type { Format } from "./format";

export type Wording = { t: TFunction; format: Format };

export const joined = (parts: (string | false | null | undefined)[], by = " · ") =>
  parts.filter(Boolean).join(by);

/** "16:00 KST → Seoul Arena" */
export const withDestination = (text: string, destination: string | null): string =>
  joined([text, destination], " → ");

/** "+1" or "−1" for a time on another date than the one that it is shown under. */
export function dayMark(local: string, shownUnder: string): string {
  const days = daysBetween(shownUnder, dateOf(local));
  return days === 0 ? "" : `${days > 0 ? "+" : "−"}${Math.abs(days)}`;
}

export const zoneAt = (local: string, zone: string): string => zoneLabel(toInstant(local, zone), zone);

/** "PST +1" */
export function zoneText(local: string, zone: string, shownUnder = dateOf(local)): string {
  return joined([zoneAt(local, zone), dayMark(local, shownUnder)], " ");
}

/** "01:30 PST +1" */
export function timeText(local: string, zone: string, shownUnder?: string): string {
  return `${timeOf(local)} ${zoneText(local, zone, shownUnder)}`;
}

/** "Fri 5 Mar 07:30 KST" */
export function dayAndTime(format: Format, local: string, zone: string): string {
  return `${format.day(dateOf(local))} ${timeText(local, zone)}`;
}

/** "14:30", with its day when that is not the date in view. */
export function momentText(format: Format, local: string, dateInView: string): string {
  return joined([dateOf(local) !== dateInView && format.day(dateOf(local)), timeOf(local)], " ");
}

/** "19:00", with its day when a flight is not expected on the day that was planned. */
export function estimateText(
  format: Format,
  estimate: string,
  { startLocal, date, timezone }: TourEvent,
): string {
  return momentText(format, toLocal(Date.parse(estimate), timezone), dateOf(startLocal ?? date));
}

export function originText({ locationName, address }: TourEvent): string | null {
  return locationName ?? (address && addressLine(address));
}

export function destinationText({ type, destinationName, destinationAddress }: TourEvent): string | null {
  return isJourney(type)
    ? (destinationName ?? (destinationAddress && addressLine(destinationAddress)))
    : null;
}

/** The address without the place's name, with which an airport's or a pasted one begins. */
export function addressUnderName({ name, address }: Pick<Place, "name" | "address">): string | null {
  const [first, ...rest] = address?.split(", ") ?? [];
  const repeatsName = rest.length > 0 && (name === first || name?.startsWith(`${first} (`));
  return repeatsName ? rest.join(", ") : address;
}

/** "ICN → LAX", if both ends are airports. */
export function airportsText(event: TourEvent): string | null {
  const [from, to] = [event.locationName, event.destinationName].map(airportCodeIn);
  return from && to ? `${from} → ${to}` : null;
}

/** The carrier and flight number, as far as the title has not said them. */
export function carrierText({ title, carrier, flightNumber }: TourEvent): string {
  return joined(
    [carrier, flightNumber].filter((part) => part && !title.includes(part)),
    " ",
  );
}

/** "in 42 min", "15 min ago" or, from a day away, "in 2 days" as a calendar counts them. */
export function countdownText({ t, format }: Wording, start: number, zone: string, now: number): string {
  const left = Math.ceil((start - now) / MINUTE) * MINUTE;
  if (left === 0) return t("today.card.now");
  if (left < 0) return t("common.ago", { length: format.duration(left) });
  const days = daysBetween(dateOf(toLocal(now, zone)), dateOf(toLocal(start, zone)));
  return t("today.card.in", { length: format.duration(left < DAY || days === 0 ? left : days * DAY) });
}
