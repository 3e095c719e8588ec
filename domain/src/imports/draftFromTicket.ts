import { Refusal } from "../refusal";
import type { DocumentReading, Draft } from "../schemas/import";
import { journeyTitle } from "./itinerary/bookings";
import { toLegsAndEvents } from "./itinerary/draft";
import { anItem, clockAt, flagsWhere } from "./itinerary/entry";
import { findFlightNumber, flightPlace } from "./language/routes";
import { hasHangul } from "./language/text";
import { type Line, textOf } from "./layout/lines";
import { type Occasion, tourName } from "./readItinerary";

const PASS_WORDS = [/^(?:boarding pass|탑승권)/i, /^(?:gate\b|탑승구)/i, /^(?:seat\b|좌석)/i];

/** A boarding pass scatters its one flight over the page, and may have its date in the barcode alone. */
export function isBoardingPass(pages: Line[][]): boolean {
  const texts = pages.flat().flatMap(({ cells }) => cells.map(({ text }) => text));
  const flights = new Set(
    texts.flatMap((text) => findFlightNumber(text.replace(/^gate.*/i, ""))?.flightNumber ?? []),
  );
  return (
    pages.length === 1 &&
    flights.size < 2 &&
    PASS_WORDS.filter((word) => texts.some((text) => word.test(text))).length >= 2
  );
}

export function draftFromTicket(
  { fields, unconfirmedFields }: DocumentReading,
  lines: Line[],
  occasion: Occasion,
): Draft {
  const { date, time, flightNumber = null } = fields;
  if (!date || !flightNumber) throw new Refusal("nothing_found");
  const source = lines.map(textOf).join("\n");
  const [place = null, destination = null] = [fields.from, fields.to].map((end) =>
    flightPlace(end ?? "", hasHangul(source)),
  );
  const flight = anItem(source, {
    title: journeyTitle(flightNumber, place, destination),
    start: clockAt(time),
    place,
    destination,
    flightNumber,
    doubts: flagsWhere({
      date: unconfirmedFields.includes("date"),
      startLocal: unconfirmedFields.includes("time"),
      flightNumber: unconfirmedFields.includes("flightNumber"),
    }),
  });
  return {
    name: tourName(null, occasion.fileName),
    ...toLegsAndEvents([{ ...flight, type: "journey_flight", date, town: null }], occasion.newId),
    unreadLines: [],
  };
}
