import {
  locationShareSchema,
  myShareSchema,
  positionInput,
  shareInput,
  shareScopeInput,
} from "@lobbycall/domain/schemas/location";
import * as z from "zod";

import { endShare, findMyShare, listShares, moveShare, startShare } from "./shares";
import { noContent, type Routes } from "../../platform/http/routes";
import { tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

const done = { params: tourParams, response: { 204: noContent } };

export const locationRoutes: Routes = async (app, ctx) => {
  app.get(
    "/me/location",
    { schema: { summary: "My share, with whichever tour", response: { 200: myShareSchema } } },
    async ({ caller }) => ({ location: await findMyShare(ctx, caller) }),
  );

  app.put(
    "/tours/:tourId/location",
    {
      schema: {
        summary: "Start sharing my position, in place of any other share of mine",
        body: shareInput,
        ...done,
      },
    },
    async ({ caller, params, body }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => startShare(write, body));
      return reply.code(204).send();
    },
  );

  app.patch(
    "/tours/:tourId/location",
    { schema: { summary: "Move the position that this session shares", body: positionInput, ...done } },
    async ({ caller, params, body }, reply) => {
      await moveShare(ctx, caller, params.tourId, body);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/tours/:tourId/location",
    { schema: { summary: "Stop sharing my position", querystring: shareScopeInput, ...done } },
    async ({ caller, params, query }, reply) => {
      await endShare(ctx, caller, params.tourId, query);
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
      locations: await listShares(ctx, caller, params.tourId),
    }),
  );
};
