import { anItem, flagsWhere, type Item } from "./entry";
import { datesOf, fieldsFor, freeTextOf, textFor } from "./fields";
import { findFlightNumber, findFlightRoute, findRoute, flightPlace, type Place } from "../language/routes";
import { hasHangul, hasWords, segmentsOf, tidy, without } from "../language/text";
import { findTimes } from "../language/times";
import { findTown, splitPlace, townOfAddress } from "../language/towns";
import { typeOf } from "../language/vocabulary";
import { isDoubtful, type Row } from "../layout/rows";

const CARRIER =
  /(?:\p{Lu}[\p{L}]+ ){1,2}(?:Air ?[Ll]ines|Airways|Air|AIR ?LINES|AIRWAYS|AIR)\b|\bAir \p{Lu}\p{L}+|[가-힣]{2,}항공(?!편)/u;
/** As reservation systems print a flight: ICNLAX HK1 1430 0830. */
const RESERVATION_LINE = /\b([A-Z]{3})([A-Z]{3})\W+[A-Z]{2}\d+\s+(\d\d)(\d\d)\s+(\d\d)(\d\d)/;
const NOT_TRAVEL_TIME = /(?:boarding|check[ -]?in|duration|gate closes?|탑승|수속|소요)[\s:]*$/i;

export function groundPlace(text: string): Place | null {
  const name = tidy(text);
  return name ? { name, address: null, town: findTown(name.replace(/역$/, ""))?.town ?? null } : null;
}

export function journeyTitle(vehicle: string, ...ends: (Place | null)[]): string {
  return tidy(`${vehicle} ${ends.map((end) => end?.town?.name ?? end?.name ?? "").join(" → ")}`);
}

/** The first two times of a text, as a start and an end, and the text without any. */
function takeTimes(row: Row, text: string) {
  const found = findTimes(text, row.military);
  const times = found.filter(({ start }) => !NOT_TRAVEL_TIME.test(text.slice(0, start)));
  const [start = null, end = null] = times.flatMap(({ from, until }) => (until ? [from, until] : [from]));
  const unsure = times.some((time) => isDoubtful(row, text.slice(time.start, time.end)));
  return {
    start,
    end,
    rest: without(text, found),
    doubts: flagsWhere({ startLocal: unsure, endLocal: unsure && end }),
  };
}

/** A flight, or another journey whose two ends are labelled. */
export function readJourney(row: Row): Item | null {
  const ends = { from: textFor(row, "from"), to: textFor(row, "to") };
  const { rest, ...times } = takeTimes(
    row,
    [freeTextOf(row).replace(RESERVATION_LINE, "$1-$2 $3:$4-$5:$6"), ends.from, ends.to].join("\0"),
  );
  const [words = "", from = "", to = ""] = rest.split("\0").map((part) => part.trim());
  const number = findFlightNumber(words);
  const description = words.replace(number?.written ?? "", "\t").replace(CARRIER, "\t");
  const type = number && textFor(row, "flight") ? "journey_flight" : typeOf(words);
  const labelled = hasWords(from) && hasWords(to) ? { from, to } : null;
  if (type && !type.startsWith("journey")) return null;
  if (!number && type !== "journey_flight" && !(ends.from && ends.to && times.start)) return null;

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
        : tidy(words),
    endDate: later.findLast(({ date }) => date !== first?.date)?.date ?? null,
    place,
    destination,
    flightNumber,
    carrier: textFor(row, "carrier") || (CARRIER.exec(words.replace(/\bflight\b/i, ""))?.[0] ?? null),
    notes: [textFor(row, "notes")],
    doubts: [...times.doubts, ...flagsWhere({ flightNumber: flightNumber && row.scanned })],
  });
}

/** A hotel stay whose check-in has a date of its own. */
export function readStay(row: Row): Item | null {
  const dateOf = (role: "checkIn" | "checkOut") => fieldsFor(row, role).flatMap(({ dates }) => dates)[0];
  if (!dateOf("checkIn")) return null;
  const [arrival, departure] = [
    takeTimes(row, textFor(row, "checkIn")),
    takeTimes(row, textFor(row, "checkOut")),
  ];
  const hotel = splitPlace(textFor(row, "hotel") || textFor(row, null, "title", "place"));
  const address = tidy(textFor(row, "address")) || hotel.address;
  const [checkOut] = fieldsFor(row, "checkOut");
  const lastDate = dateOf("checkOut");
  return anItem(row.source, {
    type: "hotel_checkin",
    title: hotel.name ?? tidy(fieldsFor(row, "checkIn")[0]?.label ?? ""),
    start: arrival.start,
    end: departure.start,
    endDate: lastDate?.date ?? null,
    place: { name: hotel.name, address, town: address ? townOfAddress(address) : null },
    // An end needs a time of day, and none is made up.
    notes: [
      lastDate && !departure.start ? `${checkOut?.label}: ${lastDate.date}` : "",
      textFor(row, "notes"),
    ],
    doubts: [
      ...arrival.doubts,
      ...flagsWhere({ endLocal: departure.start && (lastDate?.unsure || departure.doubts.length) }),
    ],
  });
}
