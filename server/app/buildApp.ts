import compress from "@fastify/compress";
import swagger from "@fastify/swagger";
import { Refusal } from "@lobbycall/domain/refusal";
import { MINUTE } from "@lobbycall/domain/time/dates";
import Fastify, { type FastifyInstance, type FastifyServerOptions } from "fastify";
import { serializerCompiler } from "fastify-type-provider-zod";

import { ALL_ROUTES } from "./allRoutes";
import { limitAccounts } from "../identity/accountLimit";
import { createAuthentication } from "../identity/authentication";
import type { Context } from "../platform/context";
import { sendError } from "../platform/http/errors";
import { openApiOptions } from "../platform/http/openApi";
import type { Routes } from "../platform/http/routes";
import { allowEmptyJson, validateWithZod } from "../platform/http/validation";
import type { ContextWithWaker } from "../tour/waker";

export const API_PREFIX = "/api/v1";

/** Time for the largest file to arrive over a poor connection. Without a limit, a stalled sender stays for ever. */
const RECEIVE_WITHIN_MS = 15 * MINUTE;

/** The answer to a save is smaller than this, and would take longer to compress than to send. */
const COMPRESS_FROM_BYTES = 2000;

export type AppOptions = FastifyServerOptions & {
  /** Set up on the root, before the API, so that their hooks cover it. */
  plugins?: ((app: FastifyInstance, ctx: Context) => unknown)[];
  /** Served as part of the API. */
  extraRoutes?: Routes[];
};

export async function buildApp(
  ctx: ContextWithWaker,
  { plugins = [], extraRoutes = [], ...options }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    frameworkErrors: sendError,
    requestTimeout: RECEIVE_WITHIN_MS,
    ...options,
  });
  app.setErrorHandler(sendError);
  for (const plugin of plugins) await plugin(app, ctx);

  await app.register(
    async (api) => {
      api.setValidatorCompiler(validateWithZod);
      api.setSerializerCompiler(serializerCompiler);
      api.setNotFoundHandler((request, reply) => sendError(new Refusal("not_found"), request, reply));
      allowEmptyJson(api);
      const authenticate = createAuthentication(ctx);
      api.decorateRequest("caller");
      api.addHook("onRequest", async (request, reply) => {
        reply.header("cache-control", "no-store");
        if (!request.is404) await authenticate(request);
      });
      await limitAccounts(api, ctx.settings);
      await api.register(compress, { threshold: COMPRESS_FROM_BYTES, globalDecompression: false });
      await api.register(swagger, openApiOptions);
      for (const routes of [...ALL_ROUTES, ...extraRoutes]) await api.register(routes, ctx);
    },
    { prefix: API_PREFIX },
  );
  return app;
}
