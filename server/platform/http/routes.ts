import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import * as z from "zod";

import type { Context } from "../context";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route, if not whoever has a session. */
    access?: "public" | "admin";
  }
}

export type Routes<Needs extends Context = Context> = FastifyPluginAsyncZod<Needs>;

export const noContent = z.undefined().describe("Done");
