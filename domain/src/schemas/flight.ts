import * as z from "zod";

import { date, dateInput, idInput, instant, instantInput, optional } from "./fields";
import { unknownAs } from "./otherVersions";

/** `ke 017` and `KE-17` are both KE17. Null if the text is no flight number. */
export function readFlightNumber(text: string): string | null {
  const compact = text.normalize("NFKC").replace(/[\s-]/g, "").toUpperCase();
  const parts = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/.exec(compact);
  return parts && `${parts[1]}${parts[2]}`;
}

const flightNumberInput = z
  .string("invalid_flight_number")
  .overwrite((text) => readFlightNumber(text) ?? "")
  .min(1);

export const flightStateSchema = unknownAs(
  "unknown",
  z.enum(["scheduled", "delayed", "departed", "landed", "cancelled", "unknown"]),
);
export type FlightState = z.infer<typeof flightStateSchema>;

export const flightStatusSchema = z.object({
  flightNumber: z.string(),
  /** The local date of the planned departure. */
  date,
  status: flightStateSchema,
  estDeparture: instant.nullable(),
  fetchedAt: instant,
  /** Who said so: an editor of the tour, the server's operator, or nobody. */
  source: z.enum(["tour", "operator"]).nullable(),
  reportedByName: z.string().nullable(),
});
export type FlightStatus = z.infer<typeof flightStatusSchema>;

export const flightInput = z.object({ flightNumber: flightNumberInput, date: dateInput });

const news = { status: flightStateSchema, estDeparture: optional(instantInput).optional() };

export const tourReportInput = z.object({
  /** The hop that is meant. Without it, the number and date must be those of `flightInput`. */
  eventId: optional(idInput).optional(),
  flightNumber: z.string("invalid_flight_number").nullish(),
  date: dateInput.optional(),
  ...news,
});
export type TourReport = z.infer<typeof tourReportInput>;

export const operatorReportInput = flightInput.extend({
  ...news,
  /** The hop that is meant. */
  plannedDeparture: optional(instantInput).optional(),
  /** When the operator got the data, if that was before now. */
  fetchedAt: optional(instantInput).optional(),
});
export type OperatorReport = z.infer<typeof operatorReportInput>;
