import { normalizeIP } from "@fastify/rate-limit";
import { appleSessionInput, codeRequestInput, emailSessionInput } from "@lobbycall/domain/inputs/user";
import { Refusal } from "@lobbycall/domain/refusal";
import { shareScopeInput } from "@lobbycall/domain/schemas/location";
import { serverInfoSchema, sessionSchema } from "@lobbycall/domain/schemas/user";
import { MINUTE } from "@lobbycall/domain/time/dates";
import type { FastifyRequest } from "fastify";

import { signIn, signOut, signOutOthers } from "./account";
import { appleSignIn } from "./apple";
import { redeemCode, sendCode } from "./emailCodes";
import { version } from "../../../package.json";
import { type Allowance, spend } from "../../identity/allowances";
import { listRestores } from "../../platform/db/restores";
import { noContent, type Routes } from "../../platform/http/routes";

// Room for 200 people on one hotel's Wi-Fi to ask for five codes each, and to try each of those twice.
const CODES_PER_NETWORK: Allowance = { name: "network-codes", times: 1_000, perMs: 10 * MINUTE };
const TRIES_PER_NETWORK: Allowance = { name: "network-tries", times: 2_000, perMs: 10 * MINUTE };

export const signInRoutes: Routes = async (app, ctx) => {
  const { apple, tileUrl, privacyUrl } = ctx.settings;
  const findAppleUser = apple && appleSignIn(ctx, apple);
  // A database is restored while no server uses it, and this route has to answer when it is down.
  const restores = await listRestores(ctx.db);
  const config = { access: "public" } as const;
  const limitByNetwork = (allowance: Allowance) => (request: FastifyRequest) =>
    spend(ctx.db, allowance, normalizeIP(request.ip), ctx.now());

  app.get(
    "/server",
    { config, schema: { summary: "What this server is and offers", response: { 200: serverInfoSchema } } },
    async () => ({
      product: "lobbycall" as const,
      version,
      appleSignIn: apple !== null,
      tileUrl,
      privacyUrl,
      restores,
    }),
  );

  app.post(
    "/auth/email/code",
    {
      config,
      preHandler: limitByNetwork(CODES_PER_NETWORK),
      schema: { summary: "Mail a sign-in code", body: codeRequestInput, response: { 204: noContent } },
    },
    async ({ body }, reply) => {
      await sendCode(ctx, body.email, body.locale);
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/email/session",
    {
      config,
      preHandler: limitByNetwork(TRIES_PER_NETWORK),
      schema: {
        summary: "Sign in with a mailed code; the first time makes the account",
        body: emailSessionInput,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => signIn(ctx, await redeemCode(ctx, body)),
  );

  app.post(
    "/auth/apple/session",
    {
      config,
      preHandler: limitByNetwork(TRIES_PER_NETWORK),
      schema: {
        summary: "Sign in with Apple, where the operator has switched it on",
        description: "The token's nonce claim must be the SHA-256 of `nonce`, in hex. A token works once.",
        body: appleSessionInput,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      if (!findAppleUser)
        throw new Refusal("not_found", { message: "Sign in with Apple is off on this server." });
      return signIn(ctx, await findAppleUser(body));
    },
  );

  app.delete(
    "/auth/session",
    {
      schema: {
        summary: "Sign out, which also ends my location share",
        querystring: shareScopeInput,
        response: { 204: noContent },
      },
    },
    async ({ caller, query }, reply) => {
      await signOut(ctx, caller, query);
      return reply.code(204).send();
    },
  );

  app.delete(
    "/auth/sessions",
    { schema: { summary: "End my other sessions and my calendar link", response: { 204: noContent } } },
    async ({ caller }, reply) => {
      await signOutOthers(ctx, caller);
      return reply.code(204).send();
    },
  );
};
