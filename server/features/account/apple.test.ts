import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT, UnsecuredJWT } from "jose";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";

import { appleSignIn } from "./apple";
import { appleRevocation } from "./appleTokens";
import { sha256 } from "../../identity/hash";
import { readSettings } from "../../platform/settings";
import { clientOf, ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";

const keys = await generateKeyPair("RS256");
const otherKeys = await generateKeyPair("RS256");
const published = JSON.stringify({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: "first" }] });
const operatorsKey = await generateKeyPair("ES256", { extractable: true });

/** Stands in for Apple, by its documentation of the two requests. An authorization code is its user's `sub`. */
const mock = { isDown: false, forms: [] };
const mockServer = createServer(async (request, response) => {
  const form = Object.fromEntries(new URLSearchParams(await text(request)));
  const idToken = new UnsecuredJWT({ sub: form.code }).encode();
  const answer = {
    "GET /keys": published,
    "POST /token": JSON.stringify({ refresh_token: `refresh-${form.code}`, id_token: idToken }),
    "POST /revoke": "",
  }[`${request.method} ${request.url}`];
  if (request.headers["content-type"]?.startsWith("application/x-www-form-urlencoded")) mock.forms.push(form);
  if (answer === undefined || (mock.isDown && form.client_id)) response.writeHead(500).end();
  else response.end(answer);
});
await once(mockServer.listen(0, "127.0.0.1"), "listening");
afterAll(() => void mockServer.close());

const keysUrl = `http://127.0.0.1:${(mockServer.address() as AddressInfo).port}/keys`;
const variables = {
  SMTP_URL: "smtp://127.0.0.1",
  APPLE_CLIENT_ID: "com.example.lobbycall",
  APPLE_KEYS_URL: keysUrl,
  APPLE_TEAM_ID: "TEAM123456",
  APPLE_KEY_ID: "KEY1234567",
  APPLE_PRIVATE_KEY: (await exportPKCS8(operatorsKey.privateKey)).replaceAll("\n", "\\n"),
};
const { apple } = readSettings(variables);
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

test("deleting the account revokes its Apple token, with a secret that the operator's key signed", async () => {
  const sub = randomUUID();
  mock.forms = [];
  const { token } = await ok(signIn({ ...(await identity({ sub })), authorizationCode: sub }));
  await ok(clientOf(server.app, token).delete("/me"));
  await server.runJobs(appleRevocation);

  const client = { client_id: apple.clientId, client_secret: expect.any(String) };
  expect(mock.forms).toEqual([
    { ...client, grant_type: "authorization_code", code: sub },
    { ...client, token_type_hint: "refresh_token", token: `refresh-${sub}` },
  ]);
  const { protectedHeader } = await jwtVerify(mock.forms[1].client_secret, operatorsKey.publicKey, {
    issuer: "TEAM123456",
    subject: apple.clientId,
    audience: "https://appleid.apple.com",
    requiredClaims: ["iat", "exp"],
    currentDate: new Date(server.clock.now()),
  });
  expect(protectedHeader).toEqual({ alg: "ES256", kid: "KEY1234567" });
});

test("someone else's authorization code is not kept, so their token is never revoked", async () => {
  const { token } = await ok(signIn({ ...(await identity()), authorizationCode: "another" }));
  mock.forms = [];
  await ok(clientOf(server.app, token).delete("/me"));
  await server.runJobs(appleRevocation);
  expect(mock.forms).toEqual([]);
});

test("while Apple's token service is down, signing in and deleting work, and the revocation fails so as to be retried", async () => {
  const sub = randomUUID();
  await ok(signIn({ ...(await identity({ sub })), authorizationCode: sub }));
  mock.isDown = true;
  const { token } = await ok(signIn({ ...(await identity({ sub })), authorizationCode: sub }));
  await ok(clientOf(server.app, token).delete("/me"));
  await expect(server.runJobs(appleRevocation)).rejects.toThrow("500");
  mock.isDown = false;
});

test("a private key that cannot sign is refused when the server starts", () => {
  expect(() => readSettings({ ...variables, APPLE_PRIVATE_KEY: "AuthKey.p8" })).toThrow(
    "APPLE_PRIVATE_KEY must be",
  );
});
