import type { Flight } from "@lobbycall/domain/flights/hop";
import type { TourReport } from "@lobbycall/domain/inputs/flight";
import { flightStatusSchema } from "@lobbycall/domain/schemas/flight";
import * as z from "zod";

import type { Http } from "./http";
import { path } from "./path";

const oneFlight = z.object({ flight: flightStatusSchema }).transform(({ flight }) => flight);

export const flightsApi = (http: Http) => ({
  read: (tourId: string, { flightNumber, date }: Flight) =>
    http.json(oneFlight, { url: path`/flights/${flightNumber}/${date}`, params: { tourId } }),
  report: (tourId: string, data: TourReport) =>
    http.empty({ method: "PUT", url: path`/tours/${tourId}/flights`, data }),
});
