import { emailInput } from "@lobbycall/domain/inputs/fields";
import type { AppleSessionInput } from "@lobbycall/domain/inputs/user";
import { Refusal } from "@lobbycall/domain/refusal";
import { eq } from "drizzle-orm";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import * as z from "zod";

import { refusalOfStranger } from "./admission";
import { APPLE_ISSUER, keepAppleToken } from "./appleTokens";
import { spend } from "../../identity/allowances";
import { sha256 } from "../../identity/hash";
import { users } from "../../identity/tables";
import { findOrCreateUser, type UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import { loggable } from "../../platform/db/failures";
import type { Settings } from "../../platform/settings";

const claimsSchema = z.object({
  sub: z.string().regex(/^[!-~]{1,255}$/),
  exp: z.number(),
  nonce: z.string(),
  email: emailInput.optional().catch(undefined),
  // Apple sends it as a boolean or as a string.
  email_verified: z
    .unknown()
    .optional()
    .transform((value) => value === true || value === "true"),
});

/** Keeps "the keys could not be fetched", which is no fault of the caller's, apart from "no such key". */
function keysAt(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw new Refusal("unavailable", { message: "Apple's signing keys could not be fetched." });
    });
}

/**
 * The app gives Apple the SHA-256 of a random nonce and sends us the nonce itself. So the token alone,
 * in which the hash can be read, signs nobody in.
 */
export function appleSignIn(
  ctx: Context,
  { clientId, keysUrl, key }: NonNullable<Settings["apple"]>,
): (input: AppleSessionInput) => Promise<UserRow> {
  const { db, now, log } = ctx;
  const keys = keysAt(keysUrl);

  async function verify({ identityToken, nonce }: AppleSessionInput) {
    const expected = {
      issuer: APPLE_ISSUER,
      audience: clientId,
      algorithms: ["RS256"],
      currentDate: new Date(now()),
    };
    const { payload } = await jwtVerify(identityToken, keys, expected).catch((error: unknown) => {
      throw error instanceof Refusal ? error : new Refusal("invalid_token");
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== sha256(nonce)) throw new Refusal("invalid_token");

    const once = { name: "apple-nonce", times: 1, perMs: claims.exp * 1000 - now() };
    await spend(db, once, nonce, now()).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal("invalid_token") : error;
    });
    return claims;
  }

  async function findUser(
    { sub, email, email_verified }: z.infer<typeof claimsSchema>,
    input: AppleSessionInput,
  ) {
    const [known] = await db.select().from(users).where(eq(users.appleSubject, sub));
    if (known) return known;
    // Nor may an unverified address make a new account: its real owner would later sign in to that.
    if (!email || !email_verified) {
      throw new Refusal("invalid_token", { message: "Apple gave no verified e-mail address." });
    }
    return db.transaction(async (tx) => {
      const { displayName, inviteCode, locale = "en" } = input;
      const refusal = await refusalOfStranger(ctx, tx, { email, inviteCode });
      if (refusal) throw refusal;
      const user = await findOrCreateUser(tx, { email, displayName, locale }, now());
      await tx.update(users).set({ appleSubject: sub }).where(eq(users.id, user.id));
      return user;
    });
  }

  return async (input) => {
    const claims = await verify(input);
    const user = await findUser(claims, input);
    if (key && input.authorizationCode) {
      // The identity token is used up, so the sign-in goes on. The next one brings another code.
      await keepAppleToken(ctx, claims.sub, input.authorizationCode).catch((error: unknown) =>
        log.warn({ err: loggable(error) }, "Apple gave no token to revoke later"),
      );
    }
    return user;
  };
}
