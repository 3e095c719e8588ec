import { anItem, type Item } from "./entry";
import { datesOf, fieldsFor, freeTextOf, textFor } from "./fields";
import { readListing } from "./listing";
import { doubtsWhere } from "../doubts";
import { findWhere } from "../language/addresses";
import type { FoundDate } from "../language/calendar";
import { typeOf } from "../language/eventTypes";
import { airportCodesIn, CARRIER, findFlightNumber, findFlightRoute, flightPlace } from "../language/flights";
import { ARROW, findRoute, groundPlace, type WrittenPlace } from "../language/routes";
import { hasHangul, hasWords, segmentsOf, tidy, without } from "../language/text";
import { type Clock, findTimes } from "../language/times";
import { ARRIVAL_WORDS } from "../language/vocabulary";
import { isDoubtful } from "../layout/lines";
import type { Row } from "../layout/rows";

/** As reservation systems print a flight: ICNLAX HK1 1430 0830. */
const RESERVATION_LINE = /\b([A-Z]{3})([A-Z]{3})\W+[A-Z]{2}\d+\s+(\d\d)(\d\d)\s+#?(\d\d)(\d\d)/;
const NOT_TRAVEL_TIME = /(?:boarding|check[ -]?in|duration|gate closes?|탑승|수속|소요)[\s:]*$/i;

export function journeyTitle(vehicle: string, ...ends: (WrittenPlace | null)[]): string {
  return tidy(`${vehicle} ${ends.map((end) => end?.town?.name ?? end?.name ?? "").join(" → ")}`);
}

/** The first two times of a text, as a start and an end, and the text without any. */
function takeTimes(row: Row, text: string) {
  const found = findTimes(text, row.military);
  const times = found.filter(({ start }) => !NOT_TRAVEL_TIME.test(text.slice(0, start)));
  const [start = null, end = null] = times.flatMap(({ from, until }) => (until ? [from, until] : [from]));
  const doubt = times.some((time) => isDoubtful(row, text.slice(time.start, time.end))) && "hard_to_read";
  return {
    start,
    end,
    rest: without(text, found),
    doubts: doubtsWhere({ startLocal: doubt, endLocal: end && doubt }),
  };
}

/** Such a line pads a short flight number, which then stands apart from its airline: "KE   17". */
const withPlainReservation = (text: string) =>
  RESERVATION_LINE.test(text)
    ? text
        .replace(/\b([A-Z\d]{2})\t(?=\d{1,4} ?[A-Z]\b)/, "$1 ")
        .replace(RESERVATION_LINE, "$1-$2 $3:$4-$5:$6")
    : text;

/** A flight, or another journey whose two ends are labelled. */
export function readJourney(row: Row): Item | null {
  const ends = { from: textFor(row, "from"), to: textFor(row, "to") };
  const { rest, ...times } = takeTimes(
    row,
    [withPlainReservation(freeTextOf(row)), ends.from, ends.to].join("\0"),
  );
  const [words = "", from = "", to = ""] = rest.split("\0").map((part) => part.trim());
  const number = findFlightNumber(words);
  const description = words.replace(number?.written ?? "", "\t").replace(CARRIER, "\t");
  const type =
    number && textFor(row, "flight")
      ? "journey_flight"
      : typeOf(number ? words.replace(ARRIVAL_WORDS, "") : words);
  const labelled = hasWords(from) && hasWords(to) ? { from, to } : null;
  if (type && !type.startsWith("journey")) return null;
  // "8:15 Arrive Dublin on EI 104" does not say when it leaves.
  if (/^\W*arriv/i.test(words) && !times.end && !ends.from) return null;
  if (!number && type !== "journey_flight" && !(ends.from && ends.to && times.start)) return null;

  // "GER – Kassel @ K 19" ends in a venue, however much that looks like a flight's number.
  const isVenueLast =
    number &&
    !type &&
    !labelled &&
    !ARROW.test(words) &&
    airportCodesIn(words).length < 2 &&
    (words.includes("@") || (!times.start && words.endsWith(number.written)));
  if (isVenueLast) return null;

  const flightRoute = labelled ?? findFlightRoute(description);
  const isFlight =
    type === "journey_flight" || Boolean(number && flightRoute && !/train|ktx|열차/i.test(words));
  if (!isFlight && !(ends.from && ends.to)) return null;
  const route = isFlight ? flightRoute : (labelled ?? findRoute(words));
  if (!times.start && !(number && route) && datesOf(row).length === 0) return null;

  const placeOf = (text = "") => (isFlight ? flightPlace(text, hasHangul(row.source)) : groundPlace(text));
  const [place, destination] = [placeOf(route?.from), placeOf(route?.to)];
  const flightNumber = isFlight ? (number?.flightNumber ?? null) : null;
  const [first, ...later] = datesOf(row);
  return anItem(row.source, {
    ...times,
    type: isFlight ? "journey_flight" : "journey_ground",
    title:
      place && destination
        ? journeyTitle(flightNumber ?? (labelled && segmentsOf(words)[0]) ?? "", place, destination)
        : tidy(words) || (fieldsFor(row, "from")[0]?.label ?? ""),
    endDate: later.findLast(({ date }) => date !== first?.date)?.date ?? null,
    place,
    destination,
    flightNumber,
    carrier: textFor(row, "carrier") || (CARRIER.exec(words.replace(/\bflight\b/i, ""))?.[0] ?? null),
    notes: [textFor(row, "notes")],
    doubts: [
      ...times.doubts,
      ...doubtsWhere({ flightNumber: flightNumber && row.scanned && "hard_to_read" }),
    ],
  });
}

type CheckOut = { label: string; day: Pick<FoundDate, "date" | "doubt"> | undefined; clock: Clock | null };

/** A stay's end needs a time of day. None is made up, so without one the last day goes into the notes. */
export function aStay(
  source: string,
  place: WrittenPlace,
  start: Clock | null,
  { label, day, clock }: CheckOut,
): Item {
  return anItem(source, {
    type: "hotel_checkin",
    title: place.name ?? (hasHangul(source) ? "체크인" : "Check-in"),
    start,
    end: day ? clock : null,
    endDate: day?.date ?? null,
    place,
    notes: day && !clock ? [`${label}: ${day.date}`] : [],
    doubts: doubtsWhere({ endLocal: clock && day?.doubt }),
  });
}

/** "Hotel: Amano   Check-in: 5 March   Check-out: 8 March" */
export function readStay(row: Row): Item | null {
  const dateOf = (role: "checkIn" | "checkOut") => fieldsFor(row, role).flatMap(({ dates }) => dates)[0];
  if (!dateOf("checkIn")) return null;
  const [arrival, departure] = [
    takeTimes(row, textFor(row, "checkIn")),
    takeTimes(row, textFor(row, "checkOut")),
  ];
  const { place, found } = readListing(textFor(row, "hotel") || textFor(row, null, "title", "place"), {
    isPlace: true,
  });
  const address = tidy(textFor(row, "address")) || (place?.address ?? null);
  const hotel = {
    name: place?.name ?? null,
    address,
    town: (findWhere(address ?? "").found ?? found)?.town ?? null,
  };
  const checkOut = {
    label: fieldsFor(row, "checkOut")[0]?.label ?? "",
    day: dateOf("checkOut"),
    clock: departure.start,
  };
  const stay = aStay(row.source, hotel, arrival.start, checkOut);
  const endDoubts = doubtsWhere({ endLocal: departure.doubts[0]?.reason });
  return {
    ...stay,
    notes: [...stay.notes, textFor(row, "notes")],
    doubts: [...stay.doubts, ...arrival.doubts, ...endDoubts],
  };
}
