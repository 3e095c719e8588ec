import { findEnds } from "./ends";
import type { Piece } from "./pieces";
import { findNear, pairTimes, type Segment, type PrintedTime } from "./segments";
import { daysBetween } from "../../time/dates";
import { doubtsWhere } from "../doubts";
import { journeyTitle } from "../itinerary/bookings";
import { anItem, type Entry } from "../itinerary/entry";
import type { FoundDate } from "../language/calendar";
import { CARRIER, findFlightNumber } from "../language/flights";
import { CANCELLED } from "../language/vocabulary";
import { isDoubtful, textOf } from "../layout/lines";

const BY_AIR = /flight|airline|airways|boarding pass|aircraft|layover|economy|항공|편명|탑승권/gi;
const BY_LAND =
  /\b(?:trains?|rail\w*|bus(?:es)?|(?<!economy\W+)coach|platform|station|hbf)\b|열차|승차|버스/gi;
const HEADING = /^(?:depart|outbound|outward|inbound|return|가는|오는)/i;
/** Farther from its times than this many rows, a fact may be another journey's. */
const PLAINLY_NEAR = 5;
const LONGEST_JOURNEY_DAYS = 2;

/** The partner's number after "operated by" is the same flight again. */
function flightNumberOn(row: Piece[] = []): string | undefined {
  const text = row.flatMap(({ words, end }) => (end === "other" ? [] : words)).join("\t");
  return findFlightNumber(
    // "SG - 8701"
    text
      .replace(/(?<=(?:^|\t)[A-Z\d]{2}) - (?=\d)/, " ")
      .replace(/(?:booking|confirmation|order) (?:id|no|number|code)\W+\w+/i, "")
      .replace(/(?:operated by|codeshare|\bgate\b|\bseat\b|reference|\bpnr\b).*/is, ""),
  )?.flightNumber;
}

/** A segment's dates: that of its departure, and perhaps that of its arrival. */
function datesAt(rows: Piece[][], { first, last }: Segment, offset: number): FoundDate[] | null {
  const on = (row: number) => rows[row]?.flatMap(({ dates }) => dates) ?? [];
  const [leaves, beside] = on(first + offset);
  const arrives =
    first === last ? beside : Math.abs(offset) < last - first ? on(last + offset)[0] : undefined;
  return leaves ? [leaves, ...(arrives ? [arrives] : [])] : null;
}

const doubtOf = (stamp: PrintedTime | null, isOn24HourClock: boolean) =>
  stamp &&
  (isDoubtful(stamp.piece.line, stamp.written)
    ? "hard_to_read"
    : stamp.clock.eitherHalf && !isOn24HourClock && "am_or_pm");

/** The flights, trains or coaches of a confirmation, however it is laid out. */
export function findJourneys(rows: Piece[][]): Entry[] {
  const texts = rows.map((row) => textOf({ cells: row }));
  const count = (words: RegExp) => texts.join("\n").match(words)?.length ?? 0;
  const numbers = new Set(rows.flatMap((row) => flightNumberOn(row) ?? []));
  const isFlight = count(BY_AIR) + Math.sign(numbers.size) / 2 > count(BY_LAND);
  const segments = pairTimes(rows, isFlight ? numbers.size : 0);
  const ends = findEnds(segments, rows, isFlight);
  // Where "Departure: 12 March" heads the first journey, such a row under it heads the next.
  const isHeading = (row: number) =>
    HEADING.test(texts[row] ?? "") &&
    rows[row]?.some(({ dates }) => dates.length > 0) &&
    rows[row].every(({ times }) => times.length === 0);
  const hasHeadings = rows.slice(0, segments[0]?.first).some((_, row) => isHeading(row));
  const dates = findNear(segments, (segment, offset) =>
    hasHeadings && offset > 0 && isHeading(segment.first + offset) ? null : datesAt(rows, segment, offset),
  );
  const flights = findNear(segments, ({ first }, offset) =>
    isFlight && flightNumberOn(rows[first + offset]) ? { row: first + offset } : null,
  );
  const isOn24HourClock = !/\d ?[ap]\.?m\b/i.test(texts.join("\n"));

  let day: FoundDate | undefined;
  return segments.flatMap(({ leaves, arrives, first, last }, index): Entry[] => {
    const [[place = null, destination = null] = [], flightRow] = [
      ends[index]?.value,
      flights[index]?.value.row,
    ];
    const [own, arrival] = dates[index]?.value ?? [];
    // A connection stands under the date of the journey before it.
    const isNextDay = !own && leaves.clock.time < (segments[index - 1]?.leaves.clock.time ?? "");
    const date = own ?? day;
    day = arrival ?? date;
    const flightNumber = flightNumberOn(rows[flightRow ?? -1]) ?? null;
    const source = texts
      .slice(Math.min(first, flightRow ?? first), Math.max(last, flightRow ?? last) + 1)
      .join("\n")
      .replaceAll("\t", "  ");
    if (!date || !(place ?? flightNumber) || CANCELLED.test(source)) return [];
    const isFar = (near?: { distance: number } | null) =>
      (near?.distance ?? 0) > PLAINLY_NEAR && "unclear_layout";
    const item = anItem(source, {
      title: journeyTitle(flightNumber ?? "", place, destination),
      start: leaves.clock,
      end: arrives?.clock ?? null,
      endDate:
        arrival && Math.abs(daysBetween(date.date, arrival.date)) <= LONGEST_JOURNEY_DAYS
          ? arrival.date
          : null,
      place,
      destination,
      flightNumber,
      carrier: CARRIER.exec(texts[flightRow ?? -1]?.replace(/\bflight\b/i, "") ?? "")?.[0] ?? null,
      doubts: doubtsWhere({
        date: date.doubt ?? (isNextDay ? "times_start_over" : isFar(dates[index])),
        startLocal: doubtOf(leaves, isOn24HourClock) || (!arrives && !leaves.kind && "unclear_layout"),
        endLocal: doubtOf(arrives, isOn24HourClock),
        locationName: place ? isFar(ends[index]) : "unclear_layout",
        destinationName: isFar(ends[index]),
        flightNumber: flightNumber && (leaves.piece.line.scanned ? "hard_to_read" : isFar(flights[index])),
      }),
    });
    return [
      {
        ...item,
        type: isFlight ? "journey_flight" : "journey_ground",
        date: date.date,
        town: destination?.town ? null : (place?.town ?? null),
      },
    ];
  });
}
