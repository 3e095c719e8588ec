import multipart from "@fastify/multipart";
import { idInput } from "@lobbycall/domain/inputs/fields";
import { LIMITS } from "@lobbycall/domain/limits";
import { requireAi } from "@lobbycall/domain/plans/entitlement";
import { fileReadingSchema, importJobSchema, reviewedDraftInput } from "@lobbycall/domain/schemas/import";
import { HOUR } from "@lobbycall/domain/time/dates";
import type { FastifyRequest } from "fastify";
import * as z from "zod";

import { resumeInterrupted, wasInterrupted } from "./analysis";
import { createDocumentReader } from "./documentReader";
import { listOpenImports, requireImport } from "./queries";
import { saveAsTour } from "./saveAsTour";
import { sheetRoutes } from "./sheets/routes";
import { discardImport, retryImport, startImport } from "./writes";
import { type Allowance, spend } from "../../identity/allowances";
import { readEntitlement } from "../../identity/entitlements";
import { noContent, type Routes } from "../../platform/http/routes";
import { receiveUpload, uploadForm } from "../../platform/storage/receiveUpload";
import { requireDocument } from "../../tour/documents/queries";

/** Enough for a whole party's boarding passes, twice over. */
const READINGS: Allowance = { name: "readings", times: 100, perMs: HOUR };

const params = z.object({ id: idInput });
const answer = z.object({ job: importJobSchema });

export const importRoutes: Routes = async (app, ctx) => {
  await app.register(multipart);
  await sheetRoutes(app, ctx);
  const readDocument = createDocumentReader(ctx);

  async function requirePremium({ caller }: Pick<FastifyRequest, "caller">): Promise<void> {
    requireAi(await readEntitlement(ctx.db, caller.userId, ctx.now()), ctx.now());
  }

  async function admitReading(request: Pick<FastifyRequest, "caller">): Promise<void> {
    await requirePremium(request);
    await spend(ctx.db, READINGS, request.caller.userId, ctx.now());
  }

  app.post(
    "/imports",
    { schema: { summary: "Upload an itinerary to be read", ...uploadForm(), response: { 202: answer } } },
    async (request, reply) => {
      await admitReading(request);
      const job = await receiveUpload(ctx.storage, request, ({ file }) =>
        startImport(ctx, request.caller.userId, file),
      );
      return reply.code(202).send({ job });
    },
  );

  app.get(
    "/imports",
    {
      schema: {
        summary: "List my unfinished imports, without their drafts",
        response: { 200: z.object({ jobs: z.array(importJobSchema) }) },
      },
    },
    async ({ caller }) => ({ jobs: await listOpenImports(ctx.db, caller.userId) }),
  );

  app.get(
    "/imports/:id",
    { schema: { summary: "Read an import's progress or draft", params, response: { 200: answer } } },
    async ({ caller, params }) => {
      const job = await requireImport(ctx.db, caller.userId, params.id);
      if (wasInterrupted(job, ctx.now())) await resumeInterrupted(ctx);
      return { job };
    },
  );

  app.post(
    "/imports/:id/retry",
    { schema: { summary: "Read a failed import's file again", params, response: { 202: answer } } },
    async (request, reply) => {
      await admitReading(request);
      return reply.code(202).send({ job: await retryImport(ctx, request.caller.userId, request.params.id) });
    },
  );

  app.post(
    "/imports/:id/tour",
    {
      preParsing: requirePremium,
      bodyLimit: LIMITS.fileBytes,
      schema: {
        summary: "Save a reviewed draft as a tour",
        params,
        body: reviewedDraftInput,
        response: { 200: answer },
      },
    },
    async ({ caller, params, body }) => ({ job: await saveAsTour(ctx, caller, params.id, body) }),
  );

  app.delete(
    "/imports/:id",
    { schema: { summary: "Discard an import's draft and file", params, response: { 204: noContent } } },
    async ({ caller, params }, reply) => {
      await discardImport(ctx, caller.userId, params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    "/documents/:id/reading",
    {
      schema: {
        summary: "Read a ticket or voucher, saving nothing",
        params,
        response: { 200: fileReadingSchema },
      },
    },
    async (request, reply) => {
      const { document } = await requireDocument(ctx.db, request.caller.userId, request.params.id);
      await admitReading(request);
      const waiting = new AbortController();
      reply.raw.once("close", () => waiting.abort());
      return readDocument(document, waiting.signal);
    },
  );
};
