import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { eventSchema } from "@lobbycall/domain/schemas/event";
import { legSchema } from "@lobbycall/domain/schemas/leg";
import { type EditedKind, KINDS } from "@lobbycall/domain/tours/kinds";
import * as z from "zod";

import { noContent, type Routes } from "../../platform/http/routes";
import { bodyCheckedLast } from "../../platform/http/validation";
import { recordParams } from "../../tour/params";
import { deleteRecord, saveRecord } from "../../tour/saveRecord";
import { writeTour } from "../../tour/writing/writeTour";

const RECORD_ROUTES: Record<EditedKind, { schema: z.ZodType; saving: string; deleting: string }> = {
  legs: { schema: legSchema, saving: "Add or edit a leg", deleting: "Delete a leg and its events" },
  events: { schema: eventSchema, saving: "Add or edit an event", deleting: "Delete an event" },
};

export const itineraryRoutes: Routes = async (app, ctx) => {
  for (const kind of Object.keys(RECORD_ROUTES) as EditedKind[]) {
    const { schema, saving, deleting } = RECORD_ROUTES[kind];
    const { name, input } = KINDS[kind].edits;

    app.put(
      `/tours/:tourId/${kind}/:id`,
      {
        ...bodyCheckedLast,
        schema: {
          summary: saving,
          params: recordParams,
          body: input,
          response: { 200: z.object({ [name]: schema, conflicts: z.array(conflictSchema) }) },
        },
      },
      async (request) => {
        const { caller, params } = request;
        const { record, conflicts } = await writeTour(ctx, caller, params.tourId, (write) =>
          saveRecord(write, kind, params.id, request),
        );
        return { [name]: record, conflicts };
      },
    );

    app.delete(
      `/tours/:tourId/${kind}/:id`,
      { schema: { summary: deleting, params: recordParams, response: { 204: noContent } } },
      async ({ caller, params }, reply) => {
        await writeTour(ctx, caller, params.tourId, (write) => deleteRecord(write, kind, params.id));
        return reply.code(204).send();
      },
    );
  }
};
