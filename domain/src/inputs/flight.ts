import * as z from "zod";

import { dateInput, idInput, instantInput, optional } from "./fields";
import { readFlightNumber, flightStateSchema } from "../schemas/flight";

const flightNumberInput = z
  .string("invalid_flight_number")
  .overwrite((text) => readFlightNumber(text) ?? "")
  .min(1);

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
