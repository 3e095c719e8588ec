import helmet from "@fastify/helmet";
import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { expect, test, vi } from "vitest";

import { ok, outcome } from "../testing/client";
import { setUpServer } from "../testing/testServer";
import { anEdit, PICKUP, planTour } from "../testing/tours";

const server = setUpServer({
  settings: { adminToken: null, editsPerMinute: 10 },
  plugins: [(app) => app.register(helmet)],
});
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

test("a large answer is compressed, keeps the security headers, and may not be cached", async () => {
  const t = await planTour(server);
  await t.addEvent({ notes: "Bring passports. ".repeat(500) });
  const { headers, rawPayload } = await server.app.inject({
    url: `/api/v1${t.path}`,
    headers: { authorization: `Bearer ${t.owner.token}`, "accept-encoding": "gzip" },
  });
  expect(headers).toMatchObject({
    "cache-control": "no-store",
    "x-content-type-options": "nosniff",
    "strict-transport-security": expect.stringContaining("max-age"),
  });
  expect(JSON.parse(gunzipSync(rawPayload))).toEqual(await t.read());
});

test("an account's reads and its edits each have a limit, which holds nobody else up", async () => {
  const [mina, theo] = [await server.signIn(), await server.signIn()];
  for (let read = 0; read < 40; read++) await ok(mina.get("/tours"));
  expect(await outcome(mina.get("/me"))).toBe("429 too_often");
  for (let edit = 1; edit < 10; edit++) await ok(mina.patch("/me", {}));
  const { status, headers, body } = await mina.delete(`/tours/${randomUUID()}`);
  expect([status, body.error.message]).toEqual([429, "An account may make 10 edits a minute."]);
  expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  expect([await outcome(theo.get("/me")), await outcome(theo.patch("/me", {}))]).toEqual(["200", "200"]);
});

test.each([null, "", " "])("a field that need not be filled may be sent as %j", async (blank) => {
  const blanks = (...keys) => Object.fromEntries(keys.map((key) => [key, blank]));
  const t = await planTour(server);
  expect(await t.addLeg(blanks("timezone", "sortIndex"))).toMatchObject({
    timezone: "Asia/Seoul",
    sortIndex: 1,
  });
  const event = await t.addEvent({
    ...PICKUP,
    ...blanks("date", "timezone", "lat", "lng", "unconfirmedFields", "connectedUserIds"),
  });
  expect(event).toMatchObject({
    date: "2027-03-05",
    timezone: "Asia/Seoul",
    lat: null,
    connectedUserIds: [],
  });
  await ok(t.edit(t.owner, event.id, { title: "Van" }, { base: blanks("title", "date") }));
  await ok(server.anonymous.post("/auth/email/code", { email: t.owner.email, locale: blank }));
  for (const path of ["?since=&wait=", "/changes?since=&before=&eventId="])
    await ok(t.owner.get(t.path + path));

  for (const field of ["title", "date", "timezone"])
    expect((await t.edit(t.owner, event.id, blanks(field))).body.error).toMatchObject({ field });
  expect((await t.owner.put(t.path, anEdit(blanks("defaultTimezone")))).status).toBe(400);
});

test("the OpenAPI document spells out an edit", async () => {
  const { paths } = await ok(server.anonymous.get("/openapi.json"));
  const { content } = paths["/api/v1/tours/{tourId}/events/{id}"].put.requestBody;
  expect(content["application/json"].schema).toMatchObject({
    required: ["editId", "set"],
    properties: { set: { properties: { title: { maxLength: 200 }, connectedUserIds: { type: "array" } } } },
  });
});
