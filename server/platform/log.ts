import type { FastifyBaseLogger, FastifyRequest } from "fastify";
import { pino } from "pino";

import { loggable } from "./db/failures";
import type { Settings } from "./settings";

/** JSON lines on standard output, which hold nothing that would let a reader in. */
export function createLog(level: Settings["logLevel"]): FastifyBaseLogger {
  return pino({
    level,
    // At the level `trace`, @fastify/multipart logs the headers, and the token with them.
    redact: ["*.headers"],
    serializers: {
      // The route, since the address of an invite holds its code.
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
        ip: request.ip,
      }),
      err: describeError,
    },
  });
}

/** Libraries attach whole connections, passwords included, to their errors. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  const { name, message, code, stack, cause } = loggable(error) as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: describeError(cause) };
}
