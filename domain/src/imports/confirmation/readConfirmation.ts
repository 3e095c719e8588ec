import { findJourneys } from "./journeys";
import { toPieces } from "./pieces";
import { findStays } from "./stays";
import type { Entry } from "../itinerary/entry";
import { typeOf } from "../language/eventTypes";
import { roleOf } from "../language/labels";
import { hasTime, isProse, opensWithDate, opensWithTime, undatedWords } from "../language/sentences";
import { hasWords } from "../language/text";
import { anyOf } from "../language/vocabulary";
import { isHeader } from "../layout/header";
import { type Line, textOf } from "../layout/lines";
import { unfoldRoundTrip } from "../layout/panels";

const BOOKING_WORDS = anyOf(
  "booking, reservation, confirmation, voucher, receipt, pnr, record locator, passenger(?!\\s(motor|coach|bus|van)), (e|electronic|your) ticket, ticket (no|number), boarding pass, operated by, non stop, economy, guest name",
  "예약 (번호|확인|확정), 항공권, 탑승권, 승차권, 바우처, 투숙객",
);
const CALLS = anyOf(
  "load (in|out|bus\\w*), sound check, rehears(e|al), (lobby|bus) call, warm up, show, concert, perform(ance)?, report to, meet (at|in), wake up, lights out",
  "리허설, 공연, 집합, 집결",
);

/** A tour book may quote a booking's number too. It has calls and shows, or a list of dates, which a confirmation lacks. */
function isConfirmation(lines: Line[]): boolean {
  // "11:00 PM" over "Lights out" is one line of a schedule.
  const texts = lines
    .map(textOf)
    .map((text, index, all) =>
      opensWithTime(text) && !hasWords(undatedWords(text)) ? `${text}\t${all[index + 1] ?? ""}` : text,
    )
    .filter((text) => !isProse(text));
  const isCall = (text: string) =>
    opensWithTime(text) && typeOf(text) === "call_time" && !/arriv|board|check|change|도착/i.test(text);
  const listsHotels = lines.some(
    (line) =>
      isHeader(line) &&
      ["hotel", "city", "checkIn"].every((role) => line.cells.some(({ text }) => roleOf(text) === role)),
  );
  return (
    lines.some((line) => BOOKING_WORDS.test(textOf(line))) &&
    !listsHotels &&
    !texts.some(
      (text) => CALLS.test(text.replace(/no[ -]show/i, "")) && (hasTime(text) || opensWithDate(text)),
    ) &&
    texts.filter(isCall).length < 2
  );
}

/** The journeys and stays of an airline's, railway's, agency's or hotel's own paper. Empty for any other file. */
export function readConfirmation(lines: Line[], today: string): Entry[] {
  if (!isConfirmation(lines)) return [];
  const journeys = findJourneys(toPieces(unfoldRoundTrip(lines), today));
  const entries = [...journeys, ...findStays(lines, today, journeys.length > 0)];
  // A ticket repeats its flights for each passenger, or in each language.
  const keyOf = ({ type, date, start }: Entry) => `${type} ${date} ${start?.time}`;
  const isSame = (a: Entry, b: Entry) =>
    keyOf(a) === keyOf(b) && (!a.flightNumber || !b.flightNumber || a.flightNumber === b.flightNumber);
  const merit = ({ flightNumber, place, doubts }: Entry) =>
    [flightNumber, place, place?.address].filter(Boolean).length - doubts.length / 4;
  return entries.filter(
    (entry) =>
      entries.filter((other) => isSame(entry, other)).sort((a, b) => merit(b) - merit(a))[0] === entry,
  );
}
