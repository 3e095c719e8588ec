import { gunzipSync } from "node:zlib";
import { expect, test, vi } from "vitest";

import { ok, outcome } from "../testing/client";
import { setUpServer } from "../testing/testServer";
import { planTour } from "../testing/tours";

const server = setUpServer({ settings: { adminToken: null } });
const AS_JSON = { "content-type": "application/json" };

test("health answers without a session", async () => {
  expect(await ok(server.anonymous.get("/health"))).toEqual({ ok: true });
});

test.each([
  ["broken JSON", "400 invalid", "POST", "/tours", '{"name":', AS_JSON],
  ["no body", "400 invalid", "POST", "/tours", "", AS_JSON],
  [
    "a form",
    "400 invalid",
    "POST",
    "/tours",
    "name=x",
    { "content-type": "application/x-www-form-urlencoded" },
  ],
  ["a body of 2 MB", "413 too_large", "POST", "/tours", { name: "x".repeat(2 ** 21) }, {}],
  ["an id that is none", "404 not_found", "PUT", "/tours/1/events/2", {}, {}],
  ["a broken escape in the path", "400 invalid", "GET", "/tours/%E0%A4%A", undefined, {}],
  ["an unknown path", "404 not_found", "GET", "/nothing", undefined, {}],
  [
    "an admin route without ADMIN_TOKEN",
    "404 not_found",
    "PUT",
    "/admin/flights",
    {},
    { authorization: "Bearer " },
  ],
])("%s is answered with %s", async (_, expected, ...request) => {
  const mina = await server.signIn();
  expect(await outcome(mina.send(...request))).toBe(expected);
});

test("a DELETE may name JSON as its type and have no body", async () => {
  const t = await planTour(server);
  expect(await outcome(t.owner.send("DELETE", t.path, undefined, AS_JSON))).toBe("204");
});

test("a fault of the server's own says nothing of its cause", async () => {
  const t = await planTour(server);
  vi.spyOn(server.ctx.mailer, "send").mockRejectedValueOnce(new Error("secret"));
  const { status, body } = await t.owner.post(`${t.path}/invites`, {
    role: "member",
    email: "one@example.com",
  });
  expect([status, body]).toEqual([500, { error: { code: "internal", message: "The server failed." } }]);
});

test("a large answer is compressed, and no answer may be cached", async () => {
  const t = await planTour(server);
  await t.addEvent({ notes: "Bring passports. ".repeat(500) });
  const { headers, rawPayload } = await server.app.inject({
    url: `/api/v1${t.path}`,
    headers: { authorization: `Bearer ${t.owner.token}`, "accept-encoding": "gzip" },
  });
  expect(headers["cache-control"]).toBe("no-store");
  expect(JSON.parse(gunzipSync(rawPayload))).toEqual(await t.read());
});
