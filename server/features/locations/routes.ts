import { locationShareSchema, positionInput, shareInput } from "@lobbycall/domain/schemas/location";
import * as z from "zod";

import { endShare, listShares, moveShare, startShare } from "./shares";
import { noContent, type Routes } from "../../platform/http/routes";
import { requireAccess } from "../../tour/access";
import { tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

const done = { params: tourParams, response: { 204: noContent } };

export const locationRoutes: Routes = async (app, ctx) => {
  const { db } = ctx;

  app.put(
    "/tours/:tourId/location",
    { schema: { summary: "Start sharing my position", body: shareInput, ...done } },
    async ({ caller, params, body }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => startShare(write, body));
      return reply.code(204).send();
    },
  );

  app.patch(
    "/tours/:tourId/location",
    { schema: { summary: "Move my shared position", body: positionInput, ...done } },
    async ({ caller, params, body }, reply) => {
      await moveShare(db, await requireAccess(db, caller.userId, params.tourId), body, ctx.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    "/tours/:tourId/location",
    { schema: { summary: "Stop sharing my position", ...done } },
    async ({ caller, params }, reply) => {
      await endShare(db, await requireAccess(db, caller.userId, params.tourId));
      return reply.code(204).send();
    },
  );

  app.get(
    "/tours/:tourId/locations",
    {
      schema: {
        summary: "List the shared positions",
        params: tourParams,
        response: { 200: z.object({ locations: z.array(locationShareSchema) }) },
      },
    },
    async ({ caller, params }) => ({
      locations: await listShares(db, await requireAccess(db, caller.userId, params.tourId), ctx.now()),
    }),
  );
};
