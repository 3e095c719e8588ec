import { doubtsWhere } from "./doubts";
import type { DocumentReading, Draft } from "../schemas/import";
import { journeyTitle } from "./itinerary/bookings";
import { toLegsAndEvents } from "./itinerary/draft";
import { anItem, clockAt, type Entry } from "./itinerary/entry";
import { findFlightNumber, flightPlace } from "./language/flights";
import { hasHangul } from "./language/text";
import { type Line, textOf } from "./layout/lines";
import { type Occasion, readItinerary, tourName } from "./readItinerary";
import { readTicket } from "./readTicket";
import { readBoardingPass } from "./ticket/boardingPass";

const PASS_WORDS = [/^(?:boarding pass|탑승권)/i, /^(?:gate\b|탑승구)/i, /^(?:seat\b|좌석)/i];
const MOST_FLIGHTS = 4;

const cellsOf = (pages: Line[][]) => pages.flat().flatMap(({ cells }) => cells.map(({ text }) => text));

/** A boarding pass scatters its flight over the page, and may have its date in the barcode alone. */
export function isBoardingPass(pages: Line[][]): boolean {
  const texts = cellsOf(pages);
  return (
    pages.length <= MOST_FLIGHTS &&
    PASS_WORDS.filter((word) => texts.some((text) => word.test(text))).length >= 2
  );
}

function toFlight({ fields, unconfirmedFields }: DocumentReading, source: string): Entry[] {
  const { date, time, flightNumber = null } = fields;
  if (!date || !flightNumber) return [];
  const [place = null, destination = null] = [fields.from, fields.to].map((end) =>
    flightPlace(end ?? "", hasHangul(source)),
  );
  const flight = anItem(source, {
    title: journeyTitle(flightNumber, place, destination),
    start: clockAt(time),
    place,
    destination,
    flightNumber,
    doubts: doubtsWhere({
      date: unconfirmedFields.includes("date") && "no_year",
      startLocal: unconfirmedFields.includes("time") && "hard_to_read",
      flightNumber: unconfirmedFields.includes("flightNumber") && "hard_to_read",
    }),
  });
  return [{ ...flight, type: "journey_flight", date }];
}

/** Each flight of the pass's barcodes. Several flights without a barcode are read as any confirmation is. */
export function draftFromTicket(pages: Line[][], barcodes: string[], occasion: Occasion): Draft {
  const { today, fileName, newId } = occasion;
  const coded = new Set(
    barcodes.flatMap((barcode) => readBoardingPass(barcode, today)).map(({ flightNumber }) => flightNumber),
  );
  const printed = new Set(
    cellsOf(pages).flatMap((text) => findFlightNumber(text.replace(/^[A-Z]\d\d$/, ""))?.flightNumber ?? []),
  );
  const source = pages.flat().map(textOf).join("\n");
  const flights = [...(coded.size > 0 ? coded : [null])].flatMap((number) =>
    toFlight(readTicket(pages, barcodes, today, number), source),
  );
  if (flights.length === 0 || (coded.size === 0 && (printed.size > 1 || pages.length > 1)))
    return readItinerary(pages, occasion);
  return { name: tourName(null, fileName), ...toLegsAndEvents(flights, newId), unreadLines: [] };
}
