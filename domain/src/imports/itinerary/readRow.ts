import { groundPlace, readJourney, readStay } from "./bookings";
import { type Clause, splitClauses } from "./clauses";
import { describe, type Description } from "./describe";
import { anItem, flagsWhere, type Item } from "./entry";
import { datesOf, fieldsFor, freeTextOf, textFor } from "./fields";
import { shiftDate, daysBetween } from "../../time/dates";
import { findRoute, type Place } from "../language/routes";
import { hasWords, tidy, without } from "../language/text";
import { findTimes } from "../language/times";
import { findTown, splitPlace, type Town, townOfAddress } from "../language/towns";
import { TENTATIVE, typeOf, UNDECIDED } from "../language/vocabulary";
import { type Field, isDoubtful, type Row } from "../layout/rows";

export type Day = { date: string; unsure: boolean };

/** All that one row says, before the rows around it are considered. */
export type RowFacts = {
  days: Day[];
  /** Whether the days were written as "12–14 Oct". */
  isRun: boolean;
  town: Town | "unknown" | null;
  venue: Place | null;
  hotel: Place | null;
  /** The words that belong to no time. */
  heading: Description;
  items: Item[];
};

/** A longer span of dates describes the tour, not a run of shows. */
const LONGEST_RUN_DAYS = 7;

function daysOf(row: Row): Day[] {
  return datesOf(row).flatMap(({ date, unsure, endsRange }, index, all) => {
    const length = endsRange ? daysBetween(all[index - 1]?.date ?? date, date) : 1;
    return Array.from({ length: Math.min(length, LONGEST_RUN_DAYS) }, (_, day) => ({
      date: shiftDate(date, day + 1 - length),
      unsure,
    }));
  });
}

function placeOf(text: string, ownAddress: string | null): Place | null {
  const { name, address } = splitPlace(UNDECIDED.test(text) ? "" : text);
  const street = ownAddress || address;
  return name || street ? { name, address: street, town: street ? townOfAddress(street) : null } : null;
}

/** Columns such as Doors or Depart, whose heading names the event and whose cell gives its time. */
function columnClauses({ label, text }: Field, row: Row): Clause[] {
  const times = findTimes(text, row.military);
  if (times.length === 0 && UNDECIDED.test(text))
    return [{ words: label, written: "", start: null, end: null }];
  const words = `${label}\t${without(text, times)}`;
  return times.map(({ from, until }) => ({ words, written: text, start: from, end: until }));
}

function toItem(clause: Clause, row: Row, mayNameTown: boolean): Item & { town: Town | null } {
  // Between a journey's two ends, a dash is an arrow.
  const isDashedRoute =
    typeOf(clause.words) === "journey_ground" &&
    !/ to |→/i.test(clause.words) &&
    findRoute(clause.words.trim())?.from;
  const words = isDashedRoute ? clause.words.replace(/(?<=[\p{L})]) [-–—]+ (?=\p{L})/u, " → ") : clause.words;
  const { title, place, address, town, notes } = describe(words, mayNameTown);
  const type = typeOf(title);
  const route =
    type === "journey_ground"
      ? (findRoute(title) ?? findRoute(tidy(clause.words)) ?? findRoute(textFor(row, "place")))
      : null;
  const namedAfter =
    type === "hotel_checkin" || type === "pickup" ? /(?:[,:] |\bfrom |\()([^)]+)/.exec(title)?.[1] : null;
  const remarks = `${clause.words} ${textFor(row, "notes")}`;
  // What follows a lone ~ is an end, whose start we failed to read.
  const isLoneEnd = !clause.end && row.source.replaceAll("~ ", "~").includes(`~${clause.written}`);
  const isUnsure =
    isLoneEnd || isDoubtful(row, clause.written) || UNDECIDED.test(remarks) || TENTATIVE.test(remarks);
  const item = anItem(row.source, {
    type,
    title,
    start: clause.start,
    end: clause.end,
    place: groundPlace(route?.from ?? "") ?? placeOf(place ?? namedAfter ?? "", address),
    destination: groundPlace(route?.to ?? ""),
    notes: [...notes, textFor(row, "notes")],
    doubts: flagsWhere({
      title: isDoubtful(row, title),
      startLocal: isUnsure,
      endLocal: clause.end && (isUnsure || (!row.inTable && /\w\t\d/.test(clause.written))),
    }),
  });
  return { ...item, town: route ? null : town };
}

/** A time in mid-sentence, with no date and no touring word, makes no event. */
function isRemark(row: Row): boolean {
  const [time] = findTimes(row.source);
  const isInSentence =
    time && hasWords(row.source.slice(0, time.start)) && /^ ?\p{L}/u.test(row.source.slice(time.end));
  return Boolean(isInSentence) && !row.inTable && datesOf(row).length === 0 && !typeOf(row.source);
}

export function readRow(row: Row): RowFacts {
  const booking = readStay(row) ?? readJourney(row);
  const allDays = daysOf(row);
  const isRun = !booking && datesOf(row).some(({ endsRange }) => endsRange);
  const days = booking ? allDays.slice(0, 1) : isRun && allDays.length > LONGEST_RUN_DAYS ? [] : allDays;

  const cityText = tidy(textFor(row, "city"));
  const text = booking || isRemark(row) ? "" : freeTextOf(row);
  const { heading: headingText, clauses } = splitClauses(text, row.military);
  const columns = booking
    ? []
    : fieldsFor(row, null, "from", "to", "checkIn", "checkOut").filter(({ label }) => label);
  const isUntimedItem =
    UNDECIDED.test(textFor(row, "time")) || (days.length === 0 && UNDECIDED.test(text) && typeOf(text));
  if (clauses.length === 0 && isUntimedItem && !booking)
    clauses.push({ words: text, written: "", start: null, end: null });
  const items = [
    ...clauses.map((clause) => toItem(clause, row, days.length > 0 && !cityText && !textFor(row, "title"))),
    ...columns.flatMap((field) => columnClauses(field, row)).map((clause) => toItem(clause, row, false)),
  ];

  const heading = describe(headingText, !cityText);
  const placeText = textFor(row, "venue", "place");
  const placeTown = cityText ? null : findTown(placeText);
  const isTownOfPlace =
    placeTown !== null && placeTown.isEvident && !placeTown.town.unsure && !findRoute(placeText);
  const address = tidy(textFor(row, "address"));
  const hotelText = booking ? "" : textFor(row, "hotel");
  const namedTown = hasWords(cityText) ? (findTown(cityText)?.town ?? "unknown") : null;
  return {
    days,
    isRun,
    town:
      namedTown ??
      heading.town ??
      items.find(({ town }) => town)?.town ??
      (isTownOfPlace ? placeTown.town : null),
    venue: booking
      ? null
      : placeOf(isTownOfPlace && !placeTown.rest ? "" : placeText, hotelText && !placeText ? null : address),
    hotel: hotelText ? placeOf(hotelText, placeText ? null : address) : null,
    heading,
    items: booking ? [booking] : items,
  };
}
