import { Refusal } from "@lobbycall/domain/refusal";
import { emailInput } from "@lobbycall/domain/schemas/fields";
import type { AppleSessionInput } from "@lobbycall/domain/schemas/user";
import { eq } from "drizzle-orm";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import * as z from "zod";

import { spend } from "../../identity/allowances";
import { sha256 } from "../../identity/hash";
import { users } from "../../identity/tables";
import { findOrCreateUser, type UserRow } from "../../identity/users";
import type { Context } from "../../platform/context";
import type { Settings } from "../../platform/settings";

const ISSUER = "https://appleid.apple.com";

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
  { db, now }: Context,
  { clientId, keysUrl }: NonNullable<Settings["apple"]>,
): (input: AppleSessionInput) => Promise<UserRow> {
  const keys = keysAt(keysUrl);

  async function verify({ identityToken, nonce }: AppleSessionInput) {
    const expected = {
      issuer: ISSUER,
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

  return async (input) => {
    const { sub, email, email_verified } = await verify(input);
    const [known] = await db.select().from(users).where(eq(users.appleSubject, sub));
    if (known) return known;
    // Nor may an unverified address make a new account: its real owner would later sign in to that.
    if (!email || !email_verified) {
      throw new Refusal("invalid_token", { message: "Apple gave no verified e-mail address." });
    }
    return db.transaction(async (tx) => {
      const { displayName, locale = "en" } = input;
      const user = await findOrCreateUser(tx, { email, displayName, locale }, now());
      await tx.update(users).set({ appleSubject: sub }).where(eq(users.id, user.id));
      return user;
    });
  };
}
