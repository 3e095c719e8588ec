import { decode } from "bcbp";

import type { Extracted } from "../../schemas/document";
import { readFlightNumber } from "../../schemas/flight";
import { dateOf, daysBetween, shiftDate } from "../../time/dates";

/** The format, a count of flights, a name, a booking code, two airports, a flight and its day of the year. */
const BOARDING_PASS = /^M[1-4].{20}..{7}[A-Z]{6}.{8}\d{3}/;

/**
 * A flight is coded by its day of the year, so it gets the year that brings it nearest to `around`. The decoder's
 * own year comes from the one digit in the date of issue, which airlines fill in carelessly.
 */
function nearestDate(decoded: Date | undefined, around: string): string | undefined {
  const date = dateOf(decoded?.toJSON() ?? "");
  if (!date) return undefined;
  const [days, year] = [daysBetween(`${date.slice(0, 4)}-01-01`, date), Number(around.slice(0, 4))];
  return [year, year - 1, year + 1]
    .map((candidate) => shiftDate(`${candidate}-01-01`, days))
    .sort((a, b) => Math.abs(daysBetween(around, a)) - Math.abs(daysBetween(around, b)))[0];
}

/** The flights in a boarding pass's barcode. None if it is another kind of code. */
export function readBoardingPass(barcode: string, around: string): Extracted[] {
  if (!BOARDING_PASS.test(barcode)) return [];
  const { passengerName, legs = [] } = decode(barcode, Number(around.slice(0, 4))).data ?? {};
  return legs.map((leg) => ({
    passenger: passengerName,
    flightNumber: readFlightNumber(`${leg.operatingCarrierDesignator}${leg.flightNumber}`),
    from: leg.departureAirport,
    to: leg.arrivalAirport,
    date: nearestDate(leg.flightDate, around),
    seat: leg.seatNumber?.replace(/^0+/, ""),
    bookingReference: leg.operatingCarrierPNR,
  }));
}
