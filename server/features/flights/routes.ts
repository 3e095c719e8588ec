import { idInput, optional } from "@lobbycall/domain/inputs/fields";
import { flightInput, operatorReportInput, tourReportInput } from "@lobbycall/domain/inputs/flight";
import { flightStatusSchema } from "@lobbycall/domain/schemas/flight";
import * as z from "zod";

import { readStatus, reportForAll, reportForTour } from "./status";
import { noContent, type Routes } from "../../platform/http/routes";
import { requireAccess } from "../../tour/access";
import { tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

export const flightRoutes: Routes = async (app, ctx) => {
  app.get(
    "/flights/:flightNumber/:date",
    {
      schema: {
        summary: "Read a flight's status; with `tourId`, that tour's own reports count too",
        params: flightInput,
        querystring: z.object({ tourId: optional(idInput).optional() }),
        response: { 200: z.object({ flight: flightStatusSchema }) },
      },
    },
    async ({ caller, params, query: { tourId } }) => {
      const access = tourId ? await requireAccess(ctx.db, caller.userId, tourId) : undefined;
      return { flight: await readStatus(ctx, params, access) };
    },
  );

  app.put(
    "/tours/:tourId/flights",
    {
      schema: {
        summary: "Report a flight's status to this tour alone",
        params: tourParams,
        body: tourReportInput,
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => reportForTour(write, body));
      return reply.code(204).send();
    },
  );

  app.put(
    "/admin/flights",
    {
      config: { access: "admin" },
      schema: {
        summary: "Supply a flight's status to every tour",
        body: operatorReportInput,
        response: { 204: noContent },
      },
    },
    async ({ body }, reply) => {
      await reportForAll(ctx, body);
      return reply.code(204).send();
    },
  );
};
