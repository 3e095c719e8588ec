import { eq } from "drizzle-orm";
import { decodeJwt, importPKCS8, SignJWT } from "jose";
import * as z from "zod";

import { users } from "../../identity/tables";
import type { Context, Job } from "../../platform/context";

// The App Store requires that deleting an account also takes the app off the person's Apple account.
// That needs a refresh token, which Apple gives only for the code of a sign-in, within five minutes.

export const APPLE_ISSUER = "https://appleid.apple.com";
const TIMEOUT_MS = 5_000;
const SECRET_LASTS_SECONDS = 300;

const tokensSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Resolves to the answer's body. Both routes lie beside that of the keys. */
async function askApple(
  { settings: { apple }, now }: Context,
  route: "token" | "revoke",
  form: Record<string, string>,
): Promise<string> {
  if (!apple?.key) throw new Error("Apple cannot be asked without APPLE_PRIVATE_KEY.");
  const { clientId, keysUrl, key } = apple;
  const iat = Math.floor(now() / 1000);
  const claims = { iss: key.teamId, sub: clientId, aud: APPLE_ISSUER, iat, exp: iat + SECRET_LASTS_SECONDS };
  const secret = await new SignJWT(claims)
    .setProtectedHeader({ alg: "ES256", kid: key.id })
    .sign(await importPKCS8(key.pem, "ES256"));
  const response = await fetch(new URL(route, keysUrl), {
    method: "POST",
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...form }),
    redirect: "error",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`Apple answered ${response.status}: ${body.slice(0, 100)}`);
  return body;
}

export async function keepAppleToken(ctx: Context, subject: string, code: string): Promise<void> {
  const answer = await askApple(ctx, "token", { grant_type: "authorization_code", code });
  const tokens = tokensSchema.parse(JSON.parse(answer));
  if (decodeJwt(tokens.id_token).sub !== subject)
    throw new Error("The code is that of another Apple account.");
  await ctx.db
    .update(users)
    .set({ appleRefreshToken: tokens.refresh_token })
    .where(eq(users.appleSubject, subject));
}

export const appleRevocation: Job<{ token: string }> = {
  name: "revoke-apple-token",
  // The pause doubles each time, so these outlast an outage of a day.
  retryLimit: 15,
  async run(ctx, { token }) {
    await askApple(ctx, "revoke", { token, token_type_hint: "refresh_token" });
  },
};
