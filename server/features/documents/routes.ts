import multipart from "@fastify/multipart";
import { requireMayUpload, uploadInput } from "@lobbycall/domain/documents/details";
import { exportedFileName } from "@lobbycall/domain/documents/fileName";
import { FILE_TYPES, needsPreview } from "@lobbycall/domain/documents/fileType";
import { documentPatchInput } from "@lobbycall/domain/inputs/document";
import { idInput } from "@lobbycall/domain/inputs/fields";
import { documentSchema } from "@lobbycall/domain/schemas/document";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { FastifyReply } from "fastify";
import * as z from "zod";

import { fileHeaders } from "./fileHeaders";
import { createPreviews } from "./preview";
import { addDocument, deleteDocument, replaceFile, updateDocument } from "./writes";
import { noContent, type Routes } from "../../platform/http/routes";
import { receiveUpload, uploadForm } from "../../platform/storage/receiveUpload";
import { requireAccess } from "../../tour/access";
import { requireChangeableDocument, requireDocument } from "../../tour/documents/queries";
import type { DocumentRow } from "../../tour/documents/tables";
import { tourParams } from "../../tour/params";

const params = z.object({ id: idInput });
const answer = z.object({ document: documentSchema });
const bytes = {
  description: "The file",
  content: Object.fromEntries(Object.keys(FILE_TYPES).map((type) => [type, { schema: z.unknown() }])),
};

export const documentRoutes: Routes = async (app, ctx) => {
  await app.register(multipart);
  const previewOf = createPreviews(ctx);

  async function sendFile(reply: FastifyReply, document: DocumentRow) {
    const stream = await ctx.storage.read(document.storagePath);
    return reply.headers(fileHeaders(document)).send(stream);
  }

  app.post(
    "/tours/:tourId/documents",
    {
      schema: {
        summary: "Upload a PDF, JPG, PNG or HEIC file",
        params: tourParams,
        ...uploadForm(uploadInput),
        response: { 201: answer },
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const { tour, viewer } = await requireAccess(ctx.db, caller.userId, params.tourId);
      requireMayUpload(viewer, tour.status);
      const document = await receiveUpload(ctx.storage, request, ({ fields, file }) =>
        addDocument(ctx, caller, params.tourId, parseOrRefuse(uploadInput, fields), file),
      );
      return reply.code(201).send({ document });
    },
  );

  app.patch(
    "/documents/:id",
    {
      schema: {
        summary: "Change a document's details",
        params,
        body: documentPatchInput,
        response: { 200: answer },
      },
    },
    async ({ caller, params, body }) => {
      const { document } = await requireDocument(ctx.db, caller.userId, params.id);
      return { document: await updateDocument(ctx, caller, document, body) };
    },
  );

  app.put(
    "/documents/:id/file",
    { schema: { summary: "Replace a document's file", params, ...uploadForm(), response: { 200: answer } } },
    async (request) => {
      const { caller, params } = request;
      const document = await requireChangeableDocument(ctx.db, caller.userId, params.id);
      return receiveUpload(ctx.storage, request, async ({ file }) => ({
        document: await replaceFile(ctx, caller, document, file),
      }));
    },
  );

  app.delete(
    "/documents/:id",
    { schema: { summary: "Delete a document and its file", params, response: { 204: noContent } } },
    async ({ caller, params }, reply) => {
      const { document } = await requireDocument(ctx.db, caller.userId, params.id);
      await deleteDocument(ctx, caller, document);
      return reply.code(204).send();
    },
  );

  app.get(
    "/documents/:id/file",
    { schema: { summary: "Download a document as it was uploaded", params, response: { 200: bytes } } },
    async ({ caller, params }, reply) => {
      const { document } = await requireDocument(ctx.db, caller.userId, params.id);
      return sendFile(reply, document);
    },
  );

  app.get(
    "/documents/:id/preview",
    {
      schema: {
        summary: "Download a document for showing: a HEIC as a JPEG",
        params,
        response: { 200: bytes },
      },
    },
    async ({ caller, params }, reply) => {
      const { document } = await requireDocument(ctx.db, caller.userId, params.id);
      if (!needsPreview(document.mimeType)) return sendFile(reply, document);
      const jpeg = await previewOf(document);
      const fileName = exportedFileName(document.fileName, "image/jpeg");
      return reply
        .headers(fileHeaders({ fileName, mimeType: "image/jpeg", sizeBytes: jpeg.length }))
        .send(jpeg);
    },
  );
};
