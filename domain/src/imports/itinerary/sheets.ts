import { type Item, mergePlaces } from "./entry";
import { freeTextOf, textFor } from "./fields";
import { readListing } from "./listing";
import { readRow, type RowFacts } from "./readRow";
import { isAddress } from "../language/addresses";
import { monthOfHeading } from "../language/dateMentions";
import { isActivity, typeOf } from "../language/eventTypes";
import { hasWords, without } from "../language/text";
import { findTimes } from "../language/times";
import { isSameTown } from "../language/towns";
import { CANCELLED, HEADING_WORDS, NO_SHOW } from "../language/vocabulary";
import type { Row } from "../layout/rows";

/** What a file says about one day in one place, gathered from a date's line and the lines under it. */
export type PrintedSheet = Omit<RowFacts, "words"> & {
  /** The words of the date's line and of the lines between it and the schedule: "Lido", "Berlin, Germany". */
  head: string[];
  /** Times that stand in the head with no word for what happens, as in "5 March, 8pm, Lido". */
  bareTimes: Item[];
  /** What running text says. It counts only on a day without a schedule, which it would repeat. */
  told: Item[];
  /** Whether it is a day of a programme ("Day 3", "After breakfast we…"), which need not have a show. */
  isProgramme: boolean;
  isCancelled: boolean;
  /** The rows that gave anything, which count as read if the sheet gives an event. */
  rows: Row[];
};

const LONGEST_HEAD = 7;
const MOST_SKIPPED = 2;
const PROGRAMME_WORDS = /\b(?:hotel|breakfast|overnight|guided|transfer|free time)\b/i;

const blankSheet = (): PrintedSheet => ({
  days: [],
  runsUntil: null,
  town: null,
  venue: null,
  hotel: null,
  head: [],
  items: [],
  bareTimes: [],
  told: [],
  isProgramme: false,
  isCancelled: false,
  rows: [],
});

const datesIn = ({ days }: Pick<PrintedSheet, "days">) => days.map(({ date }) => date).join();
const headOf = (sheet: PrintedSheet) => readListing(sheet.head.join("\n"));
const hasTown = (sheet: PrintedSheet) =>
  Boolean(sheet.town ?? sheet.venue?.town ?? headOf(sheet).found?.stands === "apart");
const isLoose = (row: Row, facts: RowFacts) =>
  facts.days.length + facts.items.length === 0 && row.fields.every(({ role }) => !role);

/** "BERLIN" or "[대구 공연]" on a line of its own. */
function isTownHeading(words: string): boolean {
  const { found, place, hasOtherWords } = readListing(words);
  return (
    found !== null &&
    found.town.doubt !== "small_town" &&
    !place &&
    !hasOtherWords &&
    found.stands !== "inSentence"
  );
}

/** Whether a line with no date, time or label says more about the date above it. */
function extendsHead(sheet: PrintedSheet, row: Row, isOneLineList: boolean): boolean {
  const { source } = row;
  if (row.isProse || sheet.items.length > 0 || monthOfHeading(source) || sheet.head.length >= LONGEST_HEAD)
    return false;
  if (row.doubtfulWords.join("").length > source.length / 2) return false;
  const [own, head] = [readListing(source), headOf(sheet)];
  if (sheet.days.length === 0)
    return own.found?.stands === "apart" || own.isPlainPlace || isTownHeading(source);
  if (isAddress(source) || NO_SHOW.test(source) || source.replace(CANCELLED, "").length < source.length / 2)
    return !row.opensParagraph;
  const isWhole = hasTown(sheet) && Boolean(head.place ?? sheet.venue);
  if (HEADING_WORDS.test(source) && !own.found) return false;
  if (isOneLineList && hasTown(sheet)) return false;
  if (head.isPlainPlace && !hasTown(sheet))
    return own.found?.stands === "apart" || (!row.opensParagraph && own.isPlainPlace);
  if (isWhole) return !row.opensParagraph && !own.found && !head.isPlainPlace && own.isPlainPlace;
  return (
    Boolean(own.found ?? own.place ?? isActivity(source)) &&
    !(row.opensParagraph && hasTown(sheet) && !own.isPlainPlace)
  );
}

/** `above` is what stood above one of the last few dates. */
function opensSheet(
  facts: RowFacts,
  row: Row,
  sheet: PrintedSheet,
  above: PrintedSheet | undefined,
  isDateNext: boolean,
): boolean {
  const isElsewhere = facts.town && sheet.town && !isSameTown(facts.town, sheet.town);
  if (facts.days.length > 0) {
    const isListed = facts.items.every(({ type }) => !type) && !textFor(row, "title");
    return (
      datesIn(facts) !== datesIn(sheet) ||
      Boolean(isElsewhere) ||
      sheet.items.length === 0 ||
      (isListed && (row.inTable || facts.items.some(({ title }) => !title)))
    );
  }
  // A page or block that names its town or venue above its date.
  const isUsed =
    sheet.days.length > 0 &&
    (sheet.items.length > 0 ||
      hasTown(sheet) ||
      (above && isDateNext && isTownHeading(above.head.at(-1) ?? "")));
  const venue = sheet.venue?.name ?? (sheet.days.length > 0 && above?.venue?.name);
  const isNextVenue = facts.venue?.name && venue && facts.venue.name !== venue && isDateNext;
  const isNextTown = isUsed && isLoose(row, facts) && isTownHeading(facts.words) && !sheet.venue?.address;
  return Boolean(isElsewhere || isNextTown || (facts.items.length === 0 && isNextVenue));
}

function addTo(sheet: PrintedSheet, facts: RowFacts, row: Row, isScheduleNext: boolean): void {
  if (sheet.days.length === 0) Object.assign(sheet, { days: facts.days, runsUntil: facts.runsUntil });
  if (row.isProse) return void sheet.told.push(...facts.items);
  const isBare =
    sheet.items.length === 0 &&
    !isScheduleNext &&
    !(textFor(row, "title") && !facts.town && !facts.venue?.town) &&
    facts.items.every(({ type, town }) => !type && !(town && sheet.bareTimes.length > 0));
  if (CANCELLED.test(row.source)) {
    sheet.isCancelled ||=
      isBare || (facts.days.length > 0 && !isScheduleNext) || facts.items.length + sheet.items.length === 0;
    return;
  }
  sheet.town ??= facts.town;
  sheet.hotel = mergePlaces(sheet.hotel, facts.hotel);
  if (isBare || facts.items.length === 0 || (facts.days.length > 0 && textFor(row, "venue")))
    sheet.venue = mergePlaces(sheet.venue, facts.venue);
  const text = freeTextOf(row);
  const words = isBare ? without(text, findTimes(text, row.military)) : facts.words;
  if (hasWords(words) && (sheet.items.length === 0 || facts.days.length > 0)) sheet.head.push(words);
  (isBare ? sheet.bareTimes : sheet.items).push(...facts.items);
  sheet.rows.push(row);
}

/** Groups rows by day: a date governs the rows under it. What stands above a date makes a sheet without days. */
export function toSheets(all: Row[]): PrintedSheet[] {
  const rows = all.filter(({ isAside }) => !isAside).map((row) => ({ row, facts: readRow(row) }));
  const marks = rows.filter(({ row, facts }) => !row.isProse && facts.days.length + facts.items.length > 0);
  let sheet = blankSheet();
  const sheets = [sheet];
  let passed = 0;
  /** The lines since the last one of the sheet's head that said nothing. After a few, the head is over. */
  let skipped = 0;
  for (const [index, { row, facts }] of rows.entries()) {
    if (marks[passed]?.row === row) passed++;
    const next = marks[passed]?.facts;
    const isDateNext = (next?.days.length ?? 0) > 0;
    if (
      opensSheet(
        facts,
        row,
        sheet,
        sheets.slice(-4, -1).findLast(({ days }) => days.length === 0),
        isDateNext,
      )
    ) {
      // A second town on the same day keeps the date.
      const days =
        facts.days.length === 0 && (facts.items.length > 0 || (next && !isDateNext)) ? sheet.days : [];
      sheets.push((sheet = { ...blankSheet(), days }));
      skipped = 0;
    }
    sheet.isProgramme ||= row.isProse ? PROGRAMME_WORDS.test(row.source) : /^day \d/i.test(row.source);
    const isOneLineList = [1, 2].every((back) => rows[index - back]?.facts.days.length);
    // From "- Breakfast" on, the points are the day's programme, and do not say where the day is.
    if (isLoose(row, facts) && /^[-•*] /.test(row.source) && typeOf(row.source) === "call_time")
      skipped = Infinity;
    const isNear = sheet.days.length === 0 || skipped <= MOST_SKIPPED;
    const saysAnything =
      facts.days.length + facts.items.length > 0 || facts.town || facts.venue || facts.hotel;
    if (isLoose(row, facts) ? !isNear || !extendsHead(sheet, row, isOneLineList) : !saysAnything) {
      skipped += (row.opensParagraph || isOneLineList) && hasTown(sheet) ? Infinity : 1;
      continue;
    }
    const isScheduleNext =
      next !== undefined && !isDateNext && next.items.some(({ type, town }) => type ?? !town);
    addTo(sheet, facts, row, (isScheduleNext || !isNear) && facts.items.length > 0);
  }
  return sheets;
}
