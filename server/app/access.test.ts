import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";

import { ok } from "../testing/client";
import { setUpServer } from "../testing/testServer";
import { anEdit, aTicket, planTour, SEOUL } from "../testing/tours";

const server = setUpServer();

const MEMBERS = ["owner", "editor", "member", "promoter"];
const POSITION = { lat: 37.5, lng: 127.1, accuracyM: 10, expiresAt: null };
const FLIGHT = { flightNumber: "KE17", date: "2027-03-05", status: "delayed" };
const editOf = (set) => () => anEdit(set);

/**
 * What the owner, an editor, a member and a promoter get, and the body that they send. The promoter is connected
 * to the event. A stranger and a removed member get 404 from all of these.
 */
const OF_A_TOUR = {
  "GET /tours/{tourId}": [200, 200, 200, 200],
  "PUT /tours/{tourId}": [200, 200, 403, 403, editOf({ name: "New" })],
  "PATCH /tours/{tourId}": [200, 200, 403, 403, () => ({ status: "archived" })],
  "DELETE /tours/{tourId}": [204, 403, 403, 403],
  "PUT /tours/{tourId}/legs/{id}": [200, 200, 403, 403, editOf({ city: "Busan" })],
  "DELETE /tours/{tourId}/legs/{id}": [204, 204, 403, 403],
  "PUT /tours/{tourId}/parties/{id}": [200, 200, 403, 403, editOf({ name: "B party" })],
  "DELETE /tours/{tourId}/parties/{id}": [204, 204, 403, 403],
  "PUT /tours/{tourId}/events/{id}": [200, 200, 403, 200, editOf({ notes: "Late" })],
  "DELETE /tours/{tourId}/events/{id}": [204, 204, 403, 403],
  "POST /tours/{tourId}/events/{id}/restore": [409, 409, 403, 403],
  "POST /tours/{tourId}/edits": [200, 200, 403, 200, () => ({ editId: randomUUID(), edits: [] })],
  // The event is not deleted, and no field is named.
  "DELETE /tours/{tourId}/events/{id}/history": [400, 400, 403, 403],
  // A ticket is no spreadsheet.
  "POST /tours/{tourId}/sheet": [415, 415, 403, 403, () => aTicket()],
  "GET /tours/{tourId}/sheet": [200, 200, 200, 200],
  "GET /tours/{tourId}/changes": [200, 200, 200, 200],
  "PUT /tours/{tourId}/changes/seen": [204, 204, 204, 204, () => ({ changedAt: "2027-03-02T00:00:00Z" })],
  "POST /tours/{tourId}/invites": [201, 201, 403, 403, () => ({ role: "member" })],
  "GET /tours/{tourId}/invites": [200, 200, 403, 403],
  "DELETE /tours/{tourId}/invites/{id}": [204, 204, 403, 403],
  "PATCH /tours/{tourId}/members/{userId}": [200, 403, 403, 403, () => ({ role: "editor" })],
  "GET /tours/{tourId}/former-members": [200, 200, 403, 403],
  "DELETE /tours/{tourId}/members/{userId}": [204, 403, 403, 403],
  "PUT /tours/{tourId}/location": [204, 204, 204, 204, () => POSITION],
  "PATCH /tours/{tourId}/location": [204, 204, 204, 204, () => POSITION],
  "DELETE /tours/{tourId}/location": [204, 204, 204, 204],
  "GET /tours/{tourId}/locations": [200, 200, 200, 200],
  "PUT /tours/{tourId}/flights": [204, 204, 403, 403, () => FLIGHT],
  "GET /flights/{flightNumber}/{date}": [200, 200, 200, 200],
  "POST /tours/{tourId}/documents": [201, 201, 403, 201, ({ events }) => aTicket({ eventId: events })],
  "GET /documents/{id}/file": [200, 200, 200, 200],
  "PUT /documents/{id}/file": [200, 200, 403, 403, () => aTicket()],
  "PATCH /documents/{id}": [200, 200, 403, 403, () => ({ kind: "other" })],
  "DELETE /documents/{id}": [204, 204, 403, 403],
  "GET /documents/{id}/preview": [200, 200, 200, 200],
  // Of these four only the owner has Premium, and the ticket has nothing to read.
  "POST /documents/{id}/reading": [400, 402, 402, 402],
};

/** An import is its uploader's alone: what they get while it is being read. Anyone else gets 404. */
const OF_AN_IMPORT = {
  "GET /imports/{id}": [200],
  "POST /imports/{id}/retry": [202],
  "POST /imports/{id}/tour": [
    400,
    {
      name: "Autumn",
      defaultTimezone: "Asia/Seoul",
      legs: [{ ...SEOUL, id: randomUUID(), timezone: "Asia/Seoul" }],
      events: [],
    },
  ],
  "DELETE /imports/{id}": [204],
};

const OF_MY_ACCOUNT = [
  "GET /me",
  "PATCH /me",
  "DELETE /me",
  "GET /me/location",
  "GET /me/calendar",
  "POST /me/calendar",
  "DELETE /me/calendar",
  "DELETE /auth/session",
  "DELETE /auth/sessions",
  "GET /me/departures",
  "GET /tours",
  "POST /tours",
  "POST /invites/accept",
  "GET /imports",
  "POST /imports",
];
const OF_THE_OPERATOR = [
  "DELETE /admin/accounts/{userId}",
  "DELETE /admin/entitlements",
  "GET /admin/accounts",
  "PUT /admin/entitlements",
  "PUT /admin/flights",
];
const PUBLIC = [
  "GET /health",
  "GET /server",
  "GET /calendars/{token}/lobbycall.ics",
  "POST /auth/email/code",
  "POST /auth/email/session",
  "POST /auth/apple/session",
];

const WITH_A_SESSION = [...Object.keys(OF_A_TOUR), ...Object.keys(OF_AN_IMPORT), ...OF_MY_ACCOUNT];

const people = {};
beforeAll(async () => {
  for (const name of [...MEMBERS, "removed", "stranger", "colleague"])
    people[name] = await server.signIn(name);
  for (const { email } of [people.owner, people.stranger]) {
    await ok(server.admin.put("/admin/entitlements", { email, plan: "premium" }));
  }
});

async function setScene() {
  const t = await planTour(server, people.owner);
  const roles = {
    editor: "editor",
    member: "member",
    promoter: "promoter",
    removed: "editor",
    colleague: "member",
  };
  for (const [name, role] of Object.entries(roles)) {
    await ok(people[name].post("/invites/accept", { inviteCode: await t.invite(role) }));
  }
  const party = await t.addParty("A party", []);
  const event = await t.addEvent({
    partyIds: [party.id],
    connectedUserIds: [people.promoter.id, people.removed.id],
  });
  const document = await t.upload({ eventId: event.id }, people.removed);
  await ok(t.owner.delete(`${t.path}/members/${people.removed.id}`));
  const { invites } = await ok(people.editor.get(`${t.path}/invites`));
  const ids = { legs: t.legId, events: event.id, documents: document.id, invites: invites[0].id };
  return { ...t, ids: { ...ids, tours: t.id, parties: party.id, members: people.colleague.id } };
}

/** `ids` holds the id that follows each word of the path. */
async function statusOf(client, route, ids = {}, body?) {
  const [method, template] = route.split(" ");
  const path = template
    .replace("{flightNumber}/{date}", `KE17/2027-03-05?tourId=${ids.tours}`)
    .replace(/(\w+)\/\{\w+\}/g, (_, word) => `${word}/${ids[word] ?? randomUUID()}`);
  return (await client.send(method, path, body)).status;
}

test("these tables hold every route of the OpenAPI document, which names the token that each needs", async () => {
  const { paths } = await ok(server.anonymous.get("/openapi.json"));
  const routesWith = (scheme) =>
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods)
        .filter(([, { security }]) => Object.keys(security[0] ?? {})[0] === scheme)
        .map(([method]) => `${method.toUpperCase()} ${path.replace("/api/v1", "")}`),
    );
  expect(routesWith("session").sort()).toEqual(WITH_A_SESSION.toSorted());
  expect(routesWith("adminToken").sort()).toEqual(OF_THE_OPERATOR);
  expect(routesWith(undefined).sort()).toEqual(PUBLIC.toSorted());
});

test("a route that needs a session takes neither no token nor the operator's", async () => {
  for (const route of WITH_A_SESSION) {
    expect([await statusOf(server.anonymous, route), await statusOf(server.admin, route)], route).toEqual([
      401, 401,
    ]);
  }
});

test.each(OF_THE_OPERATOR)("%s takes neither no token nor a user's", async (route) => {
  expect([await statusOf(server.anonymous, route), await statusOf(people.owner, route)]).toEqual([401, 401]);
});

/** These remove something, archive the tour or change a role. Any other route leaves its scene to the next. */
const USES_UP_SCENE = /^(DELETE|PATCH) (?!.*location$)/;
let spareScene;

test.each(Object.keys(OF_A_TOUR))(
  "%s lets each role do what it may, and a refusal changes nothing",
  async (route) => {
    const [owner, editor, member, promoter, makeBody] = OF_A_TOUR[route];
    let scene = spareScene ?? (await setScene());
    spareScene = undefined;
    for (const [name, status] of Object.entries({
      stranger: 404,
      removed: 404,
      promoter,
      member,
      editor,
      owner,
    })) {
      if (route.endsWith("/location")) await people[name].put(`${scene.path}/location`, POSITION);
      const { cursor } = await scene.read();
      expect(await statusOf(people[name], route, scene.ids, makeBody?.(scene.ids)), name).toBe(status);
      if (status >= 400) expect((await scene.read(scene.owner, cursor)).cursor).toBe(cursor);
      else if (name === "editor" && route.startsWith("DELETE")) scene = await setScene();
    }
    if (!USES_UP_SCENE.test(route)) spareScene = scene;
  },
);

test.each(Object.keys(OF_AN_IMPORT))("%s answers only whoever uploaded the file", async (route) => {
  const [status, body] = OF_AN_IMPORT[route];
  const ids = { imports: (await ok(people.owner.post("/imports", aTicket()))).job.id };
  expect(await statusOf(people.stranger, route, ids, body)).toBe(404);
  expect(await statusOf(people.owner, route, ids, body)).toBe(status);
});
