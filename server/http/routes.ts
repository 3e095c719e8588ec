import { idInput } from "@lobbycall/domain/schemas/fields";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import * as z from "zod";

import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route, if not whoever has a session. */
    access?: "public" | "admin";
  }
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    caller: Caller;
  }
}

export type Routes = FastifyPluginAsyncZod<Context>;

export const tourParams = z.object({ tourId: idInput });
export const recordParams = tourParams.extend({ id: idInput });
export const noContent = z.undefined().describe("Done");
