import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { eventEditInput, eventSchema } from "@lobbycall/domain/schemas/event";
import * as z from "zod";

import { noContent, type Routes } from "../../platform/http/routes";
import { bodyCheckedLast } from "../../platform/http/validation";
import { deleteEvent, saveEvent } from "../../tour/events/saveEvent";
import { recordParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

export const eventRoutes: Routes = async (app, ctx) => {
  app.put(
    "/tours/:tourId/events/:id",
    {
      ...bodyCheckedLast,
      schema: {
        summary: "Add or edit an event",
        params: recordParams,
        body: eventEditInput,
        response: { 200: z.object({ event: eventSchema, conflicts: z.array(conflictSchema) }) },
      },
    },
    (request) => {
      const { caller, params } = request;
      return writeTour(ctx, caller, params.tourId, (write) => saveEvent(write, params.id, request));
    },
  );

  app.delete(
    "/tours/:tourId/events/:id",
    { schema: { summary: "Delete an event", params: recordParams, response: { 204: noContent } } },
    async ({ caller, params }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => deleteEvent(write, params.id));
      return reply.code(204).send();
    },
  );
};
