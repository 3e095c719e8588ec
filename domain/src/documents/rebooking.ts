import { flightOf } from "../flights/hop";
import type { TourDocument } from "../schemas/document";
import type { EventFields } from "../schemas/event";
import { readFlightNumber } from "../schemas/flight";

type Pass = Pick<TourDocument, "kind" | "fileName" | "formerFlightNumber">;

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
  const [old, present] = [before, after].map((event) => flightOf(event)?.flightNumber);
  // A codeshare's number that is put in front, as in "JL5203/KE705", makes no other flight.
  const isSameFlight = old === present || (!!old && namesFlight(after.flightNumber ?? "", old));
  if (pass.kind !== "ticket" || isSameFlight) return pass.formerFlightNumber;
  const issuedFor = pass.formerFlightNumber ?? (old ? before.flightNumber : null);
  // The new passes are often uploaded before the flight is changed.
  return present && namesFlight(`${issuedFor} ${pass.fileName}`, present) ? null : issuedFor;
}
