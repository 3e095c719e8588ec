import { conflictSchema } from "@lobbycall/domain/schemas/edit";
import { legEditInput, legSchema } from "@lobbycall/domain/schemas/leg";
import * as z from "zod";

import { noContent, type Routes } from "../../platform/http/routes";
import { bodyCheckedLast } from "../../platform/http/validation";
import { deleteLeg, saveLeg } from "../../tour/legs/saveLeg";
import { recordParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

export const legRoutes: Routes = async (app, ctx) => {
  app.put(
    "/tours/:tourId/legs/:id",
    {
      ...bodyCheckedLast,
      schema: {
        summary: "Add or edit a leg",
        params: recordParams,
        body: legEditInput,
        response: { 200: z.object({ leg: legSchema, conflicts: z.array(conflictSchema) }) },
      },
    },
    (request) => {
      const { caller, params } = request;
      return writeTour(ctx, caller, params.tourId, (write) => saveLeg(write, params.id, request));
    },
  );

  app.delete(
    "/tours/:tourId/legs/:id",
    {
      schema: { summary: "Delete a leg and its events", params: recordParams, response: { 204: noContent } },
    },
    async ({ caller, params }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => deleteLeg(write, params.id));
      return reply.code(204).send();
    },
  );
};
