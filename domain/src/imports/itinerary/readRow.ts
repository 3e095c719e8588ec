import { readActivity } from "./activity";
import { readJourney, readStay } from "./bookings";
import { type Clause, DEPARTS, isUntimedEvent, splitClauses, timetableRide } from "./clauses";
import { anItem, type Item, mergePlaces } from "./entry";
import { datesOf, fieldsFor, freeTextOf, textFor } from "./fields";
import { readListing } from "./listing";
import type { DoubtReason } from "../../schemas/doubt";
import { daysBetween, shiftDate } from "../../time/dates";
import { doubtsWhere } from "../doubts";
import { findWhere } from "../language/addresses";
import { endsInShow, RIDE_WORDS, typeOf } from "../language/eventTypes";
import { townNamed } from "../language/findTown";
import { airportCodesIn, findFlightNumber } from "../language/flights";
import { findRoute, groundPlace, type WrittenPlace } from "../language/routes";
import { hasTime, remarksAt, sentencesOf } from "../language/sentences";
import { hasWords, tidy, without } from "../language/text";
import { ABOUT, findTimes } from "../language/times";
import type { Town } from "../language/towns";
import { NO_SHOW, TENTATIVE, UNDECIDED } from "../language/vocabulary";
import { isDoubtful } from "../layout/lines";
import type { Field, Row } from "../layout/rows";

export type WrittenDay = { date: string; doubt: DoubtReason | null };

/** All that one row says, before the rows around it are considered. */
export type RowFacts = {
  days: WrittenDay[];
  /** The last day of "12–14 Oct". */
  runsUntil: string | null;
  /** What stands under the labels City, Venue and Hotel. */
  town: Town | null;
  venue: WrittenPlace | null;
  hotel: WrittenPlace | null;
  /** The words that belong to no time. */
  words: string;
  items: Item[];
};

/** A longer span of dates describes the tour, not a run of shows. */
const LONGEST_RUN_DAYS = 7;

function daysOf(row: Row): WrittenDay[] {
  return datesOf(row).flatMap(({ date, doubt, endsRange }, index, all) => {
    const length = endsRange ? daysBetween(all[index - 1]?.date ?? date, date) : 1;
    return Array.from({ length: length < LONGEST_RUN_DAYS ? length : 0 }, (_, day) => ({
      date: shiftDate(date, day + 1 - length),
      doubt,
    }));
  });
}

/** "… followed by an evening concert in San Michele Church." */
const TOLD_SHOW = /\b(?:[Cc]oncert|[Pp]erform(?:ance)?|[Ss]ing)(?: \p{L}+){0,2} (?:at|in) (?:the )?\p{Lu}.*/u;

/** "Half Moon, London (doors 7.30pm)" */
const ENDS_IN_DOORS = /^(.*\p{L}.*)[\t(,.|–-] ?(doors?\b[^\t,/|]*)(?:,\P{L}*)?$/isu;

const untimed = (words: string): Clause => ({ words, written: "", start: null, end: null });

/** Columns such as Doors or Depart, whose heading names the event and whose cell gives its time. */
function columnClauses({ label, text }: Field, row: Row): Clause[] {
  const times = findTimes(text, row.military);
  if (times.length === 0 && UNDECIDED.test(text) && typeOf(label)) return [untimed(label)];
  const words = `${label}\t${without(text, times)}`;
  return times.map(({ from, until }) => ({ words, written: text, start: from, end: until }));
}

/** "Sight-seeing in Bath; 17.30 concert at the Abbey" has one clause. Running text has only those with a touring word. */
function clausesOf(row: Row, isDated: boolean): { words: string; clauses: Clause[] } {
  const text = freeTextOf(row);
  if (
    !hasTime(text) &&
    (UNDECIDED.test(textFor(row, "time")) || (!isDated && !row.isProse && isUntimedEvent(text)))
  )
    return { words: "", clauses: [untimed(text)] };
  const ride = row.isProse ? null : timetableRide(text);
  if (ride) return { words: "", clauses: [ride] };
  const [, listed, doors] = (isDated && ENDS_IN_DOORS.exec(text)) || [];
  if (listed && doors && !hasTime(listed))
    return { words: listed, clauses: splitClauses(doors, row.military).clauses };
  const parts = (isDated || row.isProse ? sentencesOf(text) : [text]).map((part) =>
    splitClauses(part, row.military),
  );
  const [time] = findTimes(text);
  const isRemark =
    !row.inTable &&
    !isDated &&
    time &&
    hasWords(text.slice(0, time.start)) &&
    /^ ?\p{Ll}/u.test(text.slice(time.end));
  return {
    words: parts.map(({ heading }) => heading).join("\t"),
    clauses: parts
      .flatMap(({ heading, clauses }) =>
        row.isProse && clauses.length === 0
          ? (TOLD_SHOW.exec(heading)?.slice(0, 1).map(untimed) ?? [])
          : clauses,
      )
      .filter(({ words }) => !(row.isProse || isRemark) || typeOf(words)),
  };
}

function toItem(clause: Clause, row: Row, isDated: boolean): Item {
  const activity = readActivity(clause.words, isDated);
  const notes = textFor(row, "notes");
  const remarks = `${clause.words} ${notes}`;
  // What follows a lone ~ is a rough time, or an end whose start we failed to read.
  const isRough = !clause.end && row.source.replaceAll("~ ", "~").includes(`~${clause.written}`);
  // "8:30ish", "10:00?"
  const isGuess = ABOUT.test(clause.written) || row.source.includes(`${clause.written}?`);
  const isTentative = isRough || isGuess || UNDECIDED.test(remarks) || TENTATIVE.test(remarks);
  const doubt = isDoubtful(row, clause.written) ? "hard_to_read" : isTentative && "tentative";
  const opening = clause.words.slice(0, remarksAt(clause.words));
  const isInRemark = opening !== clause.words && !typeOf(opening);
  const mayBeShow = activity.type === "call_time" && endsInShow(opening);
  // "김포 09:15발" names no vehicle.
  const mayFly = DEPARTS.test(row.source) && !RIDE_WORDS.test(row.source);
  return anItem(row.source, {
    ...activity,
    start: clause.start,
    end: clause.end,
    notes: [...activity.notes, notes],
    doubts: doubtsWhere({
      startLocal: clause.start && (doubt || (row.sharesTime && "unclear_layout")),
      // "Game begins. Be ready to perform": only a remark has a touring word.
      type: activity.type && (isInRemark || mayBeShow || mayFly) && "by_default",
      // "18:00   18:30" may be two events as well as one.
      endLocal: clause.end && (doubt || (!row.inTable && /\w\t\d/.test(clause.written) && "unclear_layout")),
    }),
  });
}

/** "Lido, Cuvrystraße 7, Berlin" under a label, perhaps with its address under another. */
function labelledPlace(text: string, address: string, isPlace: boolean): WrittenPlace | null {
  if (NO_SHOW.test(text) || !(text || address)) return null;
  const { place, found } = readListing(text, { isPlace });
  const town =
    findWhere(address).found?.town ??
    (found?.town.doubt === "small_town" && !place ? null : found?.town) ??
    null;
  const name = place?.name ?? (town || place || UNDECIDED.test(text) ? null : tidy(text) || null);
  return { ...place, name, address: address || place?.address || null, town };
}

/** A row's own columns say where its events are: "Location: Seoul → Busan", or a note that is a hotel's name. */
function withRowPlace(item: Item, row: Row, venue: WrittenPlace | null): Item {
  const route = item.type === "journey_ground" && !item.destination ? findRoute(textFor(row, "place")) : null;
  if (route) return { ...item, place: groundPlace(route.from), destination: groundPlace(route.to) };
  if (item.place && item.destination) return item;
  const {
    place: noted,
    isPlainPlace,
    names,
  } = readListing(item.type?.startsWith("journey") ? "" : textFor(row, "notes"));
  const name = noted?.name && !typeOf(noted.name) && isPlainPlace && names.length === 1 ? noted.name : null;
  const isVague = !/\p{Lu}/u.test(item.place?.name ?? "");
  const inNotes = noted && (name || noted.address) ? { ...noted, name, doubt: "from_a_name" as const } : null;
  const own = isVague ? mergePlaces(inNotes, item.place) : mergePlaces(item.place, inNotes);
  return { ...item, place: mergePlaces(venue?.name || venue?.address ? venue : null, own) };
}

/** "Our flight LH453 leaves Los Angeles (LAX) for Munich (MUC) at 5:20 pm" is as plain as a ticket. */
const tellsOneFlight = ({ source }: Row) =>
  findFlightNumber(source) &&
  new Set(airportCodesIn(source)).size === 2 &&
  [1, 2].includes(findTimes(source).length);

export function readRow(row: Row): RowFacts {
  const booking = row.isProse && !tellsOneFlight(row) ? null : (readStay(row) ?? readJourney(row));
  const days = booking ? daysOf(row).slice(0, 1) : daysOf(row);
  const cityText = tidy(textFor(row, "city").replace(UNDECIDED, ""));
  const town = hasWords(cityText) && !NO_SHOW.test(cityText) ? townNamed(cityText) : null;
  if (booking) return { days, runsUntil: null, town, venue: null, hotel: null, words: "", items: [booking] };

  const [placeText, hotelText] = [
    `${textFor(row, "venue")}\t${textFor(row, "place")}`.trim(),
    textFor(row, "hotel"),
  ];
  const address = tidy(textFor(row, "address"));
  const venue = labelledPlace(
    placeText,
    hotelText && !placeText ? "" : address,
    Boolean(town ?? textFor(row, "venue")),
  );
  const { words, clauses } = clausesOf(row, days.length > 0);
  const columns = fieldsFor(row, null, "from", "to", "checkIn", "checkOut").filter(({ label }) => label);
  const items = [
    ...clauses.map((clause) => toItem(clause, row, days.length > 0 && !cityText)),
    ...columns.flatMap((field) => columnClauses(field, row)).map((clause) => toItem(clause, row, false)),
  ];
  return {
    days,
    runsUntil: datesOf(row).find(({ endsRange }) => endsRange)?.date ?? null,
    town,
    venue,
    hotel: labelledPlace(hotelText, placeText || !hotelText ? "" : address, true),
    words,
    items: items.map((item) => withRowPlace(item, row, venue)),
  };
}
