import * as z from "zod";

import { date, instant } from "./fields";
import { unknownAs } from "./otherVersions";

/** `ke 017` and `KE-17` are both KE17. Null if the text is no flight number. */
export function readFlightNumber(text: string): string | null {
  const compact = text.normalize("NFKC").replace(/[\s-]/g, "").toUpperCase();
  const parts = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/.exec(compact);
  return parts && `${parts[1]}${parts[2]}`;
}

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
