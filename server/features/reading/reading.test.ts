import { DAY } from "@lobbycall/domain/time/dates";
import { gunzipSync } from "node:zlib";
import { describe, expect, test, vi } from "vitest";

import { cursorSweep } from "./sweep";
import { ok, outcome } from "../../testing/client";
import { startWaiting } from "../../testing/holding";
import { setUpServer } from "../../testing/testServer";
import { anEdit, planTour } from "../../testing/tours";

const server = setUpServer();
const NOTHING = {
  full: false,
  tour: null,
  legs: [],
  parties: [],
  events: [],
  members: [],
  documents: [],
  changes: [],
  earlierChanges: [],
  removed: [],
};

describe("catching up", () => {
  test("after one edit, the answer is that event and its entry, in under 2 kB", async () => {
    const t = await planTour(server);
    const [show] = [await t.addEvent({ type: "show" }), await t.addEvent()];
    const joon = await t.join("member");
    const { cursor } = await t.read(joon);
    const { event } = await ok(t.edit(t.owner, show.id, { startLocal: "2027-03-05T20:30" }));

    const { body, bytes } = await joon.get(`${t.path}?since=${cursor}`);
    const changes = [expect.objectContaining({ field: "startLocal", changedAt: event.updatedAt })];
    expect(body).toEqual({ ...NOTHING, cursor: event.updatedAt, events: [event], changes, unseenChanges: 1 });
    expect(bytes.length).toBeLessThan(2000);
    expect(await t.read(joon, body.cursor)).toEqual({ ...NOTHING, cursor: body.cursor, unseenChanges: 1 });
  });

  test("the cursor moves forward even when the server's clock goes back", async () => {
    const t = await planTour(server);
    const { cursor } = await t.read();
    server.clock.advance(-60_000);
    const event = await t.addEvent();
    expect(Date.parse(event.updatedAt)).toBe(Date.parse(cursor) + 1);
  });

  test("the tour comes along only when it changed, its dates and member count included", async () => {
    const t = await planTour(server);
    const { cursor } = await t.read();
    const editLeg = (set) => ok(t.owner.put(`${t.path}/legs/${t.legId}`, anEdit(set)));
    await editLeg({ city: "Busan" });
    expect(await t.read(t.owner, cursor)).toMatchObject({ tour: null, legs: [{ city: "Busan" }] });
    await editLeg({ endDate: "2027-03-09" });
    const longer = await t.read(t.owner, cursor);
    expect(longer.tour.endDate).toBe("2027-03-09");
    await t.join("member");
    expect((await t.read(t.owner, longer.cursor)).tour.memberCount).toBe(2);
  });

  test("a user's new name is a change to each of their tours", async () => {
    const first = await planTour(server);
    const tours = [first, await planTour(server, first.owner)];
    const copies = await Promise.all(tours.map((t) => t.read()));
    await ok(first.owner.patch("/me", { displayName: "박민아" }));
    for (const [index, t] of tours.entries()) {
      const delta = await t.read(t.owner, copies[index].cursor);
      expect(delta).toMatchObject({ full: false, members: [{ displayName: "박민아" }] });
    }
  });

  test("someone whose role changed gets a full read, and the others a delta", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    const { cursor } = await t.read();
    await ok(t.owner.patch(`${t.path}/members/${joon.id}`, { role: "editor" }));
    expect(await t.read(joon, cursor)).toMatchObject({ full: true, tour: { role: "editor" } });
    expect(await t.read(t.owner, cursor)).toMatchObject({ full: false, members: [{ role: "editor" }] });
  });

  test("a cursor that this database never issued gets a full read, whether ahead of its own or behind", async () => {
    const t = await planTour(server);
    const lost = new Date(server.clock.now() + 5_000).toISOString();
    expect((await t.read(t.owner, lost)).full).toBe(true);
    server.clock.advance(10_000);
    await t.addEvent();
    expect(await t.read(t.owner, lost)).toEqual(await t.read());
  });

  test.each(["since=yesterday", "since=0000-01-01T00:00:00Z", "wait=-1", "wait=long", "wait=1&wait=2"])(
    "%s is a 400",
    async (query) => {
      const t = await planTour(server);
      expect(await outcome(t.owner.get(`${t.path}?${query}`))).toBe("400 invalid");
    },
  );
});

test("a crew that reads the tour at one moment shares one text of it, and each gets their own role and badge", async () => {
  const t = await planTour(server);
  const crew = [t.owner, await t.join("editor"), await t.join("member")];
  await t.addEvent({ notes: "로비 집합 🚌 ".repeat(200) });
  // The record of its calls keeps the text from being collected, should one request end before the next begins.
  vi.spyOn(FinalizationRegistry.prototype, "register");
  const stringify = vi.spyOn(JSON, "stringify");
  const answers = await Promise.all(
    crew.map((person) => person.send("GET", t.path, undefined, { "accept-encoding": "br, gzip" })),
  );
  const texts = stringify.mock.calls.filter(([value]) => value?.legId).length;
  vi.restoreAllMocks();

  expect(texts).toBe(1);
  const reads = answers.map(({ bytes }) => JSON.parse(String(gunzipSync(bytes))));
  expect(reads).toEqual(await Promise.all(crew.map((person) => t.read(person))));
  expect(reads.map(({ tour, unseenChanges }) => `${tour.role} ${unseenChanges}`)).toEqual([
    "owner 0",
    "editor 1",
    "member 1",
  ]);
});

describe("a held request", () => {
  test("is answered by the next save, for everyone who waits, each with their own badge", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    const held = [await startWaiting(server, t, t.owner), await startWaiting(server, t, joon)];
    const event = await t.addEvent();
    expect(await Promise.all(held.map(({ answer }) => ok(answer)))).toMatchObject([
      { events: [event], unseenChanges: 0 },
      { events: [event], unseenChanges: 1 },
    ]);
  });

  test("is answered at once if there is news already, and with nothing when its time is up", async () => {
    const t = await planTour(server);
    const { cursor } = await t.read();
    expect(await ok(t.owner.get(`${t.path}?since=${cursor}&wait=0.05`))).toMatchObject({
      ...NOTHING,
      cursor,
    });
    const event = await t.addEvent();
    expect((await ok(t.owner.get(`${t.path}?since=${cursor}&wait=9999`))).events).toEqual([event]);
  });

  test("hears of someone else's seen mark only if it is an owner's or an editor's", async () => {
    const t = await planTour(server);
    const [joon, ana] = [await t.join("member"), await t.join("member")];
    const { updatedAt } = await t.addEvent();
    const [owners, anas] = [await startWaiting(server, t, t.owner), await startWaiting(server, t, ana)];
    await ok(joon.put(`${t.path}/changes/seen`, { changedAt: updatedAt }));
    expect((await ok(owners.answer)).members).toMatchObject([{ userId: joon.id, seenAt: updatedAt }]);
    const event = await t.addEvent();
    expect(await ok(anas.answer)).toMatchObject({ events: [event], members: [] });
  });

  test("ends with a 404 when its member is removed, or the tour deleted", async () => {
    const t = await planTour(server);
    const joon = await t.join("promoter");
    const joons = await startWaiting(server, t, joon);
    await ok(t.owner.delete(`${t.path}/members/${joon.id}`));
    expect(await outcome(joons.answer)).toBe("404 not_found");
    const owners = await startWaiting(server, t, t.owner);
    await ok(t.owner.delete(t.path));
    expect(await outcome(owners.answer)).toBe("404 not_found");
  });

  test("brings nothing to someone who has signed out meanwhile", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    const { answer } = await startWaiting(server, t, joon);
    await ok(joon.delete("/auth/session"));
    await t.addEvent();
    expect(await outcome(answer)).toBe("401 unauthorized");
  });
});

test("after a month a cursor may get a full read, but a repeated edit still changes nothing", async () => {
  const t = await planTour(server);
  const { id, updatedAt } = await t.addEvent();
  const send = () => ok(t.edit(t.owner, id, { notes: "First" }, { editId: "first" }));
  await send();
  await ok(t.owner.put(`${t.path}/changes/seen`, { changedAt: updatedAt }));
  const { cursor } = await t.read();
  const { event } = await ok(t.edit(t.owner, id, { notes: "Second" }));
  server.clock.advance(31 * DAY);
  await server.runJobs(cursorSweep);
  await send();
  expect(await t.read(t.owner, cursor)).toMatchObject({ full: true, events: [event] });
});
