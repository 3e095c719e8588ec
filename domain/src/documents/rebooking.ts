import { shiftsBetween } from "../editor/retime";
import { flightOf } from "../flights/hop";
import type { EventFields } from "../inputs/event";
import type { TourDocument } from "../schemas/document";
import { readFlightNumber } from "../schemas/flight";
import { HOUR } from "../time/dates";

type Pass = Pick<TourDocument, "kind" | "fileName" | "date" | "formerFlightNumber">;

/** A start that crosses midnight by no more than this is the same flight, running late. */
const LONGEST_DELAY = 6 * HOUR;

/** The mark has a date, as in "KE11 2027-03-05", where the flight kept its number and went to another day. */
export function readFormerFlight(mark: string): { flight: string; date?: string } {
  const [, flight = mark, date] = /^(\S+) (\d{4}-\d\d-\d\d)$/.exec(mark) ?? [];
  return { flight, date };
}

export function datedMark(event: EventFields): string | null {
  const flight = flightOf(event);
  return flight && `${flight.flightNumber} ${flight.date}`;
}

/** `flightNumber` is as `readFlightNumber` gives it, so "KE 0017" names KE17 and "KE171" does not. */
export function namesFlight(text: string, flightNumber: string): boolean {
  const words = text.toUpperCase().split(/[^A-Z\d]+/);
  const isFlight = (candidate: string) => readFlightNumber(candidate) === flightNumber;
  return words.some(
    (word, index) => /\d/.test(word) && [word, `${words[index - 1] ?? ""}${word}`].some(isFlight),
  );
}

/** A document's `formerFlightNumber` once its event has been changed. */
export function formerFlightAfter(pass: Pass, before: EventFields, after: EventFields): string | null {
  const mark = pass.formerFlightNumber;
  if (mark && readFormerFlight(mark).date) return mark === datedMark(after) ? null : mark;
  if (pass.kind !== "ticket") return mark;
  const [old, present] = [before, after].map((event) => flightOf(event)?.flightNumber);
  // A codeshare's number that is put in front, as in "JL5203/KE705", makes no other flight.
  const isSameNumber = old === present || (!!old && namesFlight(after.flightNumber ?? "", old));
  if (isSameNumber) {
    const isOtherDay =
      flightOf(before)?.date !== flightOf(after)?.date &&
      Math.abs(shiftsBetween(before, after).startLocal) > LONGEST_DELAY;
    return mark ?? (isOtherDay && pass.date !== after.date ? datedMark(before) : null);
  }
  const issuedFor = mark ?? (old ? before.flightNumber : null);
  // The new passes are often uploaded before the flight is changed.
  return present && namesFlight(`${issuedFor} ${pass.fileName}`, present) ? null : issuedFor;
}
