import { decode } from "bcbp";

import type { Extracted } from "../../schemas/document";
import { readFlightNumber } from "../../schemas/flight";
import { dateOf, daysBetween } from "../../time/dates";

/** The format, a count of flights, a name, a booking code, two airports, a flight and its day of the year. */
const BOARDING_PASS = /^M[1-4].{20}..{7}[A-Z]{6}.{8}\d{3}/;

/** The first flight in a boarding pass's barcode. The code has no year, so the one nearest `around` is taken. */
export function readBoardingPass(barcode: string, around: string): Extracted | null {
  if (!BOARDING_PASS.test(barcode)) return null;
  const year = Number(around.slice(0, 4));
  const { passengerName, legs: [leg] = [] } = decode(barcode, year).data ?? {};
  const [date] = [year, year - 1, year + 1]
    .flatMap((reference) => decode(barcode, reference).data?.legs?.[0]?.flightDate?.toJSON() ?? [])
    .map(dateOf)
    .sort((a, b) => Math.abs(daysBetween(around, a)) - Math.abs(daysBetween(around, b)));
  return {
    passenger: passengerName,
    flightNumber: readFlightNumber(`${leg?.operatingCarrierDesignator}${leg?.flightNumber}`),
    from: leg?.departureAirport,
    to: leg?.arrivalAirport,
    date,
    seat: leg?.seatNumber?.replace(/^0+/, ""),
    bookingReference: leg?.operatingCarrierPNR,
  };
}
