import { deletionInput } from "@lobbycall/domain/inputs/edit";
import { LIMITS } from "@lobbycall/domain/limits";
import { batchAnswerSchema, batchInput } from "@lobbycall/domain/schemas/batch";
import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { eventSchema } from "@lobbycall/domain/schemas/event";
import { legSchema } from "@lobbycall/domain/schemas/leg";
import { partySchema } from "@lobbycall/domain/schemas/party";
import { type EditedKind, KINDS } from "@lobbycall/domain/tours/kinds";
import * as z from "zod";

import { restoreEvent, saveBatch, saveRecord } from "./edits";
import { noContent, type Routes } from "../../platform/http/routes";
import { bodyCheckedLast } from "../../platform/http/validation";
import { saveAllOrNone } from "../../tour/batch/saveAllOrNone";
import { recordParams, tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

const RECORD_ROUTES: Record<EditedKind, { schema: z.ZodType; saving: string; deleting: string }> = {
  legs: { schema: legSchema, saving: "Add or edit a leg", deleting: "Delete a leg and its events" },
  parties: {
    schema: partySchema,
    saving: "Add or edit a party; its coming events follow",
    deleting: "Delete a party; its people stay on its events",
  },
  events: { schema: eventSchema, saving: "Add or edit an event", deleting: "Delete an event" },
};

export const itineraryRoutes: Routes = async (app, ctx) => {
  app.post(
    "/tours/:tourId/edits",
    {
      ...bodyCheckedLast,
      bodyLimit: LIMITS.batchBytes,
      schema: {
        summary: "Save a batch of edits, as one write",
        params: tourParams,
        body: batchInput,
        response: { 200: batchAnswerSchema },
      },
    },
    async (request) => ({
      results: await writeTour(ctx, request.caller, request.params.tourId, (write) =>
        saveBatch(write, request),
      ),
    }),
  );

  app.post(
    "/tours/:tourId/events/:id/restore",
    {
      schema: {
        summary: "Restore a deleted event, under a new id",
        params: recordParams,
        response: { 200: z.object({ event: eventSchema }) },
      },
    },
    async ({ caller, params }) => ({
      event: await writeTour(ctx, caller, params.tourId, (write) => restoreEvent(write, params.id)),
    }),
  );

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
          body: input(),
          response: { 200: z.object({ [name]: schema, conflicts: z.array(conflictSchema) }) },
        },
      },
      async ({ caller, params, body }) => {
        const { record, conflicts } = await writeTour(ctx, caller, params.tourId, (write) =>
          saveRecord(write, kind, params.id, body),
        );
        return { [name]: record, conflicts };
      },
    );

    app.delete(
      `/tours/:tourId/${kind}/:id`,
      {
        schema: {
          summary: deleting,
          params: recordParams,
          querystring: deletionInput,
          response: { 204: noContent },
        },
      },
      async ({ caller, params, query }, reply) => {
        await writeTour(ctx, caller, params.tourId, (write) =>
          saveAllOrNone(write, [{ action: "delete", kind, id: params.id }], query),
        );
        return reply.code(204).send();
      },
    );
  }
};
