import { Refusal } from "@lobbycall/domain/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";

import { isOutage, loggable } from "../db/failures";

export const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }) })
  .describe("Refused or failed");

function toRefusal(error: Error & Partial<FastifyError>): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code, message } = error;
  if (code === "FST_REQ_FILE_TOO_LARGE") return new Refusal("file_too_large");
  if (statusCode === 413) return new Refusal("too_large");
  if (statusCode === 404) return new Refusal("not_found");
  if (statusCode >= 400 && statusCode < 500) return new Refusal("invalid", { message });
  return new Refusal(isOutage(error) ? "unavailable" : "internal");
}

/** Answers whatever was thrown as `{error}`. What went wrong inside the server goes to the log alone. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, field, retryAfterSeconds } = toRefusal(error);
  if (status >= 500) request.log.error({ err: loggable(error) }, message);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(status).send({ error: { code, message, field } });
}
