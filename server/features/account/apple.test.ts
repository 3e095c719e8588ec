import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { afterAll, expect, test } from "vitest";

import { appleSignIn } from "./apple";
import { sha256 } from "../../identity/hash";
import { clientOf, ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const keys = await generateKeyPair("RS256");
const otherKeys = await generateKeyPair("RS256");
const published = JSON.stringify({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: "first" }] });
const keyServer = createServer(({ url }, response) =>
  response.writeHead(url === "/keys" ? 200 : 500).end(published),
);
await once(keyServer.listen(0, "127.0.0.1"), "listening");
afterAll(() => void keyServer.close());

const keysUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}/keys`;
const apple = { clientId: "com.example.lobbycall", keysUrl };
const server = setUpServer({ settings: { apple } });

const claimsFor = (nonce: string) => ({
  iss: "https://appleid.apple.com",
  aud: apple.clientId,
  exp: server.clock.now() / 1000 + 600,
  sub: randomUUID(),
  nonce: sha256(nonce),
  email: `${randomUUID()}@example.com`,
  email_verified: true,
});

async function identity(claims = {}, { key = keys.privateKey, kid = "first" } = {}) {
  const nonce = randomUUID();
  const token = new SignJWT({ ...claimsFor(nonce), ...claims }).setProtectedHeader({ alg: "RS256", kid });
  return { identityToken: await token.sign(key), nonce };
}

const signIn = (body: object) => server.anonymous.post("/auth/apple/session", body);

test("the server says that Sign in with Apple is on", async () => {
  expect(await ok(server.anonymous.get("/server"))).toMatchObject({ appleSignIn: true });
});

test("the first sign-in makes a named account, and later ones find it with no name or address", async () => {
  const sub = "001234.abcdef.5678";
  const first = await ok(signIn({ ...(await identity({ sub })), displayName: "한지우", locale: "ko" }));
  const later = await ok(signIn(await identity({ sub, email: undefined, email_verified: undefined })));
  const { user } = await ok(clientOf(server.app, later.token).get("/me"));
  expect(user).toMatchObject({ id: first.user.id, displayName: "한지우", locale: "ko" });
});

test.each([true, "true"])(
  "an address verified as %j joins its account, which keeps its name",
  async (verified) => {
    const mina = await server.signIn("Mina");
    const token = await identity({ email: mina.email.toUpperCase(), email_verified: verified });
    expect((await ok(signIn({ ...token, displayName: "M. Park" }))).user).toMatchObject({
      id: mina.id,
      displayName: "Mina",
    });
  },
);

test.each([false, "false", undefined])(
  "an address verified as %j joins no account and makes none",
  async (verified) => {
    const { email } = await server.signIn();
    expect(await outcome(signIn(await identity({ email, email_verified: verified })))).toBe(
      "401 invalid_token",
    );
    expect(await outcome(signIn(await identity({ email_verified: verified })))).toBe("401 invalid_token");
  },
);

test.each([
  ["is signed with another key", () => identity({}, { key: otherKeys.privateKey })],
  ["names an unknown key", () => identity({}, { kid: "second" })],
  ["is from another issuer", () => identity({ iss: "https://example.com" })],
  ["is for another app", () => identity({ aud: "com.example.other" })],
  ["has expired", () => identity({ exp: server.clock.now() / 1000 })],
  ["has no expiry", () => identity({ exp: undefined })],
  ["has another nonce", () => identity({ nonce: sha256("another") })],
  ["has no nonce", () => identity({ nonce: undefined })],
  [
    "is not signed",
    async (nonce = randomUUID()) => ({ identityToken: new UnsecuredJWT(claimsFor(nonce)).encode(), nonce }),
  ],
  ["is no token at all", async () => ({ identityToken: "a.b.c", nonce: randomUUID() })],
])("a token that %s is refused", async (_fault, make) => {
  expect(await outcome(signIn(await make()))).toBe("401 invalid_token");
});

test("a token works once", async () => {
  const token = await identity();
  const answers = await Promise.all([outcome(signIn(token)), outcome(signIn(token))]);
  expect(answers.sort()).toEqual(["200", "401 invalid_token"]);
});

test("keys that cannot be fetched are the server's trouble, and not a wrong token", async () => {
  const findUser = appleSignIn(server.ctx, { ...apple, keysUrl: `${keysUrl}/down` });
  await expect(findUser(await identity())).rejects.toMatchObject({ status: 503 });
});
