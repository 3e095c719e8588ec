import rateLimit from "@fastify/rate-limit";
import { Refusal } from "@lobbycall/domain/refusal";
import { MINUTE } from "@lobbycall/domain/time/dates";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Settings } from "../platform/settings";

const READS_PER_EDIT = 4;

const isRead = ({ method }: FastifyRequest) => method === "GET" || method === "HEAD";

/**
 * Reads are counted apart, so that a program stuck in a loop of them cannot keep its user's edits out.
 * Each server counts for itself, since counting in the database would make every read a write.
 */
export async function limitAccounts(api: FastifyInstance, { editsPerMinute }: Settings): Promise<void> {
  await api.register(rateLimit, {
    timeWindow: MINUTE,
    max: (request) => (isRead(request) ? READS_PER_EDIT * editsPerMinute : editsPerMinute),
    keyGenerator: (request) => `${request.caller?.userId} ${isRead(request)}`,
    allowList: (request) => !request.caller,
    errorResponseBuilder: (request, { max, ttl }) =>
      new Refusal("too_often", {
        message: `An account may make ${max} ${isRead(request) ? "reads" : "edits"} a minute.`,
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
}
