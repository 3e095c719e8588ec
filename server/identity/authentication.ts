import { Refusal } from "@lobbycall/domain/refusal";
import type { FastifyRequest } from "fastify";
import { timingSafeEqual } from "node:crypto";

import { sha256 } from "./hash";
import { type Caller, createCallerFinder, refusalOfToken } from "./sessions";
import type { Context } from "../platform/context";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on the routes that need a session. */
    caller: Caller;
  }
}

/** Digests have one length, so comparing them tells nothing of the token's. */
const digest = (text: string) => Buffer.from(sha256(text));

function requireOperator(adminToken: string | null, token: string): void {
  if (!adminToken) throw new Refusal("not_found");
  if (!timingSafeEqual(digest(token), digest(adminToken))) throw new Refusal("unauthorized");
}

/** Every route needs a session unless it says otherwise, so that none is left open by mistake. */
export function createAuthentication(ctx: Context): (request: FastifyRequest) => Promise<void> {
  const findCaller = createCallerFinder(ctx);
  return async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public") return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";
    if (access === "admin") return requireOperator(ctx.settings.adminToken, token);
    if (!token) throw new Refusal("unauthorized");
    const caller = await findCaller(token);
    if (!caller) throw await refusalOfToken(ctx.db, token);
    request.caller = caller;
  };
}
