import { datesOf, fieldsFor, freeTextOf, textFor } from "./fields";
import { isAddress } from "../language/addresses";
import { monthOfHeading } from "../language/dateMentions";
import { isActivity, typeOf } from "../language/eventTypes";
import { findTown } from "../language/findTown";
import { findFlightNumber } from "../language/flights";
import type { LabelRole } from "../language/labels";
import { hasPlaceWord, isName } from "../language/names";
import { opensWithDate, opensWithTime } from "../language/sentences";
import { hasWords, without } from "../language/text";
import { findTimes } from "../language/times";
import { HOTEL_WORDS } from "../language/vocabulary";
import type { Field, Row } from "../layout/rows";

/** Booking details, such as who operates a flight, may stand between a flight and its times. */
const LINES_BETWEEN = 3;
const OPENING_WORD =
  /^[-•*\s]*(?:(?<from>dep(?:art(?:s|ure|ing)?)?\b|출발)|(?<to>arr(?:iv(?:es?|al|ing))?\b|도착))\.?/i;

const has = (row: Row, ...roles: LabelRole[]) => fieldsFor(row, ...roles).length > 0;
const wholeText = (row: Row) => row.fields.map(({ text }) => text).join("\t");
const timesOf = (row: Row) => findTimes(wholeText(row), row.military);
const isPlain = (row: Row) =>
  row.fields.every(({ role }) => !role) && datesOf(row).length + timesOf(row).length === 0;

function join(first: Row, second: Row, fields: Field[] = [...first.fields, ...second.fields]): Row {
  return {
    ...first,
    fields,
    source: `${first.source}\n${second.source}`,
    doubtfulWords: [...first.doubtfulWords, ...second.doubtfulWords],
  };
}

function extend(first: Row, second: Row, separator: string): Row {
  const fields = first.fields.map((field, index) =>
    index < first.fields.length - 1
      ? field
      : { ...field, text: [field.text, wholeText(second)].filter(Boolean).join(separator) },
  );
  return join(first, second, fields);
}

function isLoneTime(row: Row): boolean {
  const times = timesOf(row);
  return (
    times.length > 0 &&
    datesOf(row).length === 0 &&
    !hasWords(`${row.fields.at(-1)?.label}${without(wholeText(row), times)}`)
  );
}

/** "8:00 AM" on a line of its own belongs to the next, however long that is and whatever it says. */
function isTimeOf(first: Row | undefined, second: Row | undefined): boolean {
  if (!first || !second || first.inTable) return false;
  return (
    isLoneTime(first) &&
    datesOf(second).length === 0 &&
    second.fields.every(({ role }) => !role) &&
    !opensWithTime(second.source) &&
    !monthOfHeading(second.source)
  );
}

/**
 * "Dinner", "18:00", "Show", "20:00" ends with a time, so each time stands under its line, and is put above it.
 * Where such a run has an event at both ends, either reading may be right.
 */
function withTimesAbove(all: Row[]): Row[] {
  const rows = [...all];
  for (let start = 1; start < all.length; start++) {
    const above = all[start - 1];
    if (!above || !isTimeOf(all[start], above)) continue;
    let end = start;
    while (isTimeOf(all[end + 2], all[end + 1])) end += 2;
    const isAboveFree = isPlain(above) && !above.isProse && !isTimeOf(all[start - 2], above);
    const endsWithTime = !isTimeOf(all[end], all[end + 1]);
    for (let at = start; isAboveFree && at <= end; at += 2) {
      const [line, time] = all.slice(at - 1, at + 1);
      if (line && time && endsWithTime) rows.splice(at - 1, 2, time, line);
      else if (time && isActivity(above.source)) rows[at] = { ...time, sharesTime: true };
    }
    start = end;
  }
  return rows;
}

/** The two rows as one, if the second only finishes the first. */
function continued(first: Row, second: Row): Row | null {
  const last = first.fields.at(-1);
  if (!last || !isPlain(second) || monthOfHeading(second.source)) return null;
  const text = wholeText(second);
  // "19:00 We give a concert at the", then "Tin Roof, where our hosts will meet us".
  if (/ (?:at|(?:at|in) the)$/.test(first.source) && timesOf(first).length > 0 && !second.opensParagraph)
    return extend(first, second, " ");
  if (second.isProse) return null;
  if (has(first, "venue", "place", "hotel", "address", "city") && !last.text)
    return extend(first, second, "");
  if (isAddress(last.text) || last.role === "address") {
    return /[\d,]/.test(text) && findTown(text)?.stands === "apart" ? extend(first, second, ", ") : null;
  }
  // "7:30 pm Concert", then "St Mary's Church", then "Bath, England".
  const isWhere =
    isName(text) &&
    !typeOf(text) &&
    (hasPlaceWord(text) || (text.includes(",") && findTown(text)?.stands === "apart"));
  if (isWhere && !second.opensParagraph && timesOf(first).length === 1 && typeOf(last.text) && !last.role)
    return extend(first, second, "\t");
  if (isAddress(text) && (has(first, "venue", "place", "hotel") || timesOf(first).length > 0))
    return extend(first, second, "\t");
  // "13.10 concert at the Abbey; 20.00"
  return /; [\d:.]+$/.test(last.text) ? extend(first, second, " ") : null;
}

/** "Depart 09:40 Oslo" means what "Departure: 09:40 Oslo" does. */
function withTravelRole(row: Row): Row {
  const [field, ...others] = row.fields;
  const opening = field && !field.role ? OPENING_WORD.exec(field.text) : null;
  if (!field || !opening || opensWithDate(row.source)) return row;
  const role = opening.groups?.from ? "from" : "to";
  return {
    ...row,
    fields: [{ ...field, role, label: opening[0], text: field.text.slice(opening[0].length) }, ...others],
  };
}

/** Whether `row` holds a detail, such as an arrival or a check-out, that the booking in `head` still lacks. */
function completes(head: Row, row: Row): boolean {
  const lacks = (role: LabelRole) =>
    has(row, role) &&
    (!has(head, role) || (findTimes(textFor(head, role)).length === 0 && timesOf(row).length > 0));
  const isJourney =
    has(head, "flight", "from") ||
    findFlightNumber(freeTextOf(head)) ||
    typeOf(head.source)?.startsWith("journey");
  if (isJourney && findTimes(freeTextOf(head)).length === 0 && (lacks("from") || lacks("to"))) return true;
  if (has(head, "from") && timesOf(head).length === 0 && lacks("flight")) return true;
  if (has(head, "flight") && has(row, "date", "route", "carrier")) return timesOf(head).length === 0;
  const isStay = has(head, "hotel", "checkIn") || (isPlain(head) && HOTEL_WORDS.test(head.source));
  if (isStay && datesOf(row).length > 0 && (lacks("checkIn") || lacks("checkOut")))
    return !has(head, "checkOut");
  return (
    has(head, "hotel", "venue") && has(row, "address") && row.fields.length === 1 && !has(head, "address")
  );
}

/** Joins the lines that make one statement: a flight and its two ends, a hotel and its dates, a wrapped address. */
export function joinParagraphs(rows: Row[]): Row[] {
  const joined: Row[] = [];
  const mayJoin = (row: Row) => !row.inTable && !row.isAside;
  for (const row of withTimesAbove(rows)) {
    const detail = withTravelRole(row);
    const recent = mayJoin(row) ? joined.slice(-1 - LINES_BETWEEN).filter(mayJoin) : [];
    const [head, last] = [recent.findLast((other) => completes(other, detail)), joined.at(-1)];
    const whole = last && recent.includes(last) ? continued(last, row) : null;
    if (last && recent.includes(last) && isTimeOf(last, row))
      joined[joined.length - 1] = extend(last, row, "\t");
    else if (head) joined[joined.lastIndexOf(head)] = join(head, detail);
    else if (whole) joined[joined.length - 1] = whole;
    else joined.push(row);
  }
  return joined;
}
