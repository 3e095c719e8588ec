import { requirePermission } from "@lobbycall/domain/access/permissions";
import { newTourInput, tourEditInput } from "@lobbycall/domain/inputs/tour";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { listedTourSchema, tourSchema, tourStatusSchema } from "@lobbycall/domain/schemas/tour";
import * as z from "zod";

import { saveTour, setTourStatus } from "./saveTour";
import { noContent, type Routes } from "../../platform/http/routes";
import { bodyCheckedLast } from "../../platform/http/validation";
import { createTour, deleteTour } from "../../tour/lifecycle";
import { tourParams } from "../../tour/params";
import { listTours } from "../../tour/reading/tourAsSeen";
import { writeTour } from "../../tour/writing/writeTour";

const oneTour = z.object({ tour: tourSchema });

export const tourRoutes: Routes = async (app, ctx) => {
  app.get(
    "/tours",
    {
      schema: { summary: "List my tours", response: { 200: z.object({ tours: z.array(listedTourSchema) }) } },
    },
    async ({ caller }, reply) => {
      // Devices check their clocks against this, so it is by the clock that edits are stamped with.
      reply.header("date", new Date(ctx.now()).toUTCString());
      return { tours: await ctx.db.snapshot((db) => listTours(db, caller.userId)) };
    },
  );

  app.post(
    "/tours",
    { schema: { summary: "Create a tour", body: newTourInput, response: { 201: oneTour } } },
    async ({ caller, body }, reply) => {
      const tour = await ctx.db.transaction((tx) => createTour(tx, caller, body, ctx.now()));
      return reply.code(201).send({ tour });
    },
  );

  app.put(
    "/tours/:tourId",
    {
      ...bodyCheckedLast,
      schema: {
        summary: "Edit a tour's name or zone",
        params: tourParams,
        body: tourEditInput,
        response: { 200: oneTour.extend({ conflicts: z.array(conflictSchema) }) },
      },
    },
    (request) => writeTour(ctx, request.caller, request.params.tourId, (write) => saveTour(write, request)),
  );

  app.patch(
    "/tours/:tourId",
    {
      schema: {
        summary: "Archive or unarchive a tour",
        params: tourParams,
        body: z.object({ status: tourStatusSchema }),
        response: { 200: oneTour },
      },
    },
    async ({ caller, params, body }) => ({
      tour: await writeTour(ctx, caller, params.tourId, (write) => setTourStatus(write, body.status)),
    }),
  );

  app.delete(
    "/tours/:tourId",
    { schema: { summary: "Delete a tour for everyone", params: tourParams, response: { 204: noContent } } },
    async ({ caller, params }, reply) => {
      await writeTour(ctx, caller, params.tourId, ({ tx, tour, viewer }) => {
        requirePermission(viewer.role, "deleteTour");
        return deleteTour(ctx, tx, tour.id);
      });
      return reply.code(204).send();
    },
  );
};
