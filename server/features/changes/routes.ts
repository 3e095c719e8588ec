import { may } from "@lobbycall/domain/access/permissions";
import { erasureInput } from "@lobbycall/domain/changes/erasing";
import { changesQueryInput, sightingInput } from "@lobbycall/domain/inputs/change";
import { changesPageSchema } from "@lobbycall/domain/schemas/change";

import { eraseHistory } from "./erase";
import { markSeen } from "./seen";
import { buildInTurn, holdUntilSent } from "../../platform/http/inFlight";
import { noContent, type Routes } from "../../platform/http/routes";
import { sendJson, writeEnding, writeOpening } from "../../platform/http/sharedJson";
import { requireAccess } from "../../tour/access";
import { readChanges } from "../../tour/changes/queries";
import { recordParams, tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

export const changeRoutes: Routes = async (app, ctx) => {
  app.get(
    "/tours/:tourId/changes",
    {
      compress: false,
      schema: {
        summary: "Read a page of the feed, newest first",
        params: tourParams,
        querystring: changesQueryInput,
        response: { 200: changesPageSchema },
      },
    },
    async ({ caller, params: { tourId }, query }, reply) => {
      const { tour, viewer } = await requireAccess(ctx.db, caller.userId, tourId);
      const promoterId = may(viewer.role, "seeEverything") ? undefined : viewer.userId;
      const body = await buildInTurn(tour.ownerId, async () => {
        const { changes, more } = await readChanges(ctx.db, { ...query, tourId, promoterId });
        const [opening, ending] = [await writeOpening({ changes }), await writeEnding({ more })];
        holdUntilSent(reply.raw, tour.ownerId, [opening, ending]);
        return { opening, ending };
      });
      return sendJson(reply, body);
    },
  );

  app.delete(
    "/tours/:tourId/events/:id/history",
    {
      schema: {
        summary: "Erase a field's earlier values or, without `field`, all that is left of a deleted event",
        params: recordParams,
        querystring: erasureInput,
        response: { 204: noContent },
      },
    },
    async ({ caller, params, query }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => eraseHistory(write, params.id, query));
      return reply.code(204).send();
    },
  );

  app.put(
    "/tours/:tourId/changes/seen",
    {
      schema: {
        summary: "Mark the feed, or some events' entries, as seen",
        params: tourParams,
        body: sightingInput,
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => markSeen(write, body));
      return reply.code(204).send();
    },
  );
};
