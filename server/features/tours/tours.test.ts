import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { fileSweep } from "../../platform/storage/files";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { anEdit, multiplyRows, planTour, SEOUL } from "../../testing/tours";

const server = setUpServer();
const NEW_TOUR = { name: "Autumn", defaultTimezone: "Asia/Seoul" };

describe("tours", () => {
  test("a new account has no tours, and a new tour is its maker's, with no dates yet", async () => {
    const mina = await server.signIn();
    expect(await ok(mina.get("/tours"))).toEqual({ tours: [] });
    const { status, body } = await mina.post("/tours", {
      name: " 봄  투어 ",
      defaultTimezone: "asia/seoul",
      x: 1,
    });
    expect(status).toBe(201);
    expect(body.tour).toEqual({
      id: expect.any(String),
      ownerId: mina.id,
      name: "봄 투어",
      defaultTimezone: "Asia/Seoul",
      status: "active",
      createdAt: "2027-03-01T00:00:00.000Z",
      updatedAt: "2027-03-01T00:00:00.000Z",
      startDate: null,
      endDate: null,
      memberCount: 1,
      role: "owner",
    });
    expect(await ok(mina.get("/tours"))).toEqual({ tours: [{ ...body.tour, cursor: body.tour.createdAt }] });
  });

  test.each([
    [{ name: " " }, "required", "name"],
    [{ name: "x".repeat(81) }, "too_long", "name"],
    [{ defaultTimezone: "Mars/Olympus" }, "unknown_timezone", "defaultTimezone"],
  ])("a tour with %j is refused beside its field", async (fields, code, field) => {
    const { status, body } = await (await server.signIn()).post("/tours", { ...NEW_TOUR, ...fields });
    expect([status, body.error]).toMatchObject([400, { code, field }]);
  });

  test("six simultaneous requests make only the three tours of the free plan", async () => {
    const mina = await server.signIn();
    const outcomes = await Promise.all(
      Array.from({ length: 6 }, () => outcome(mina.post("/tours", NEW_TOUR))),
    );
    expect(outcomes.sort()).toEqual([...Array(3).fill("201"), ...Array(3).fill("402 tour_limit")]);
  });

  test("archiving frees a slot, and unarchiving counts against the owner whoever does it", async () => {
    const t = await planTour(server);
    const editor = await t.join("editor");
    expect((await ok(editor.patch(t.path, { status: "archived" }))).tour.status).toBe("archived");
    for (let made = 0; made < 3; made++) await ok(t.owner.post("/tours", NEW_TOUR));
    expect(await outcome(editor.patch(t.path, { status: "active" }))).toBe("402 tour_limit");
  });

  test("an archived tour stays readable, and is edited again once unarchived", async () => {
    const t = await planTour(server);
    const event = await t.addEvent();
    await ok(t.owner.patch(t.path, { status: "archived" }));
    expect((await t.read()).events).toEqual([event]);
    const refused = [
      t.edit(t.owner, event.id, { notes: "Late" }),
      t.owner.put(t.path, anEdit({ name: "New" })),
      t.owner.put(`${t.path}/legs/${t.legId}`, anEdit({ city: "Busan" })),
      t.owner.delete(`${t.path}/events/${event.id}`),
      t.owner.delete(`${t.path}/legs/${t.legId}`),
      t.owner.post(`${t.path}/invites`, { role: "member" }),
    ];
    expect(new Set(await Promise.all(refused.map(outcome)))).toEqual(new Set(["409 tour_archived"]));
    await ok(t.owner.patch(t.path, { status: "active" }));
    expect(await outcome(t.edit(t.owner, event.id, { notes: "Late" }))).toBe("200");
  });

  test("a rename made earlier loses to one made later, and its repeat gets the same conflict", async () => {
    const t = await planTour(server);
    const theo = await t.join("editor", "Theo");
    await ok(theo.put(t.path, anEdit({ name: "Theo's" })));
    const late = anEdit({ name: "Mina's" }, { base: { name: "Spring Tour" }, ageMs: 60_000 });
    const first = await ok(t.owner.put(t.path, late));
    expect(first.tour.name).toBe("Theo's");
    expect(first.conflicts).toMatchObject([{ field: "name", kept: "theirs", changedByName: "Theo" }]);
    expect(await ok(t.owner.put(t.path, late))).toEqual(first);
  });

  test("deleting a tour removes it for everyone, with all its rows", async () => {
    const t = await planTour(server);
    const joon = await t.join("member");
    await t.addEvent({ connectedUserIds: [joon.id] });
    expect(await outcome(t.owner.delete(t.path))).toBe("204");
    expect(await outcome(joon.get(t.path))).toBe("404 not_found");
    expect(await ok(joon.get("/tours"))).toEqual({ tours: [] });

    const pool = server.ctx.db.$client;
    const tables = await pool.query(
      "select table_name from information_schema.columns where column_name = 'tour_id'",
    );
    for (const { table_name } of tables.rows) {
      expect(
        (await pool.query(`select from ${table_name} where tour_id = $1`, [t.id])).rowCount,
        table_name,
      ).toBe(0);
    }
  });
});

describe("legs", () => {
  test("a new leg takes the tour's zone and the next place, and the tour's dates follow its legs", async () => {
    const t = await planTour(server);
    const leg = await t.addLeg({ city: "Busan", startDate: "2027-03-07", endDate: "2027-03-09" });
    expect(leg).toMatchObject({ timezone: "Asia/Seoul", sortIndex: 1 });
    expect((await t.read()).tour).toMatchObject({ startDate: "2027-03-04", endDate: "2027-03-09" });
    await ok(t.owner.delete(`${t.path}/legs/${t.legId}`));
    expect((await t.read()).tour).toMatchObject({ startDate: "2027-03-07", endDate: "2027-03-09" });
  });

  test("a leg cannot end before it starts, and a new one needs its city", async () => {
    const t = await planTour(server);
    const put = async (set) => (await t.owner.put(`${t.path}/legs/${randomUUID()}`, anEdit(set))).body.error;
    expect(await put({ ...SEOUL, endDate: "2027-03-01" })).toMatchObject({ code: "end_before_start" });
    expect(await put({ ...SEOUL, city: undefined })).toMatchObject({ code: "required", field: "city" });
  });

  test("a deleted leg takes its events along, and neither it nor they come back", async () => {
    const t = await planTour(server);
    const event = await t.addEvent();
    const kept = await t.addEvent({ legId: (await t.addLeg()).id });
    const { cursor } = await t.read();
    const leg = `${t.path}/legs/${t.legId}`;
    expect([await outcome(t.owner.delete(leg)), await outcome(t.owner.delete(leg))]).toEqual(["204", "204"]);

    const delta = await t.read(t.owner, cursor);
    expect(delta.removed.sort()).toEqual([event.id, t.legId].sort());
    expect(delta.changes).toMatchObject([{ eventId: event.id, field: "event", newValue: null }]);
    expect(await outcome(t.owner.put(leg, anEdit(SEOUL)))).toBe("410 leg_deleted");
    expect(await outcome(t.edit(t.owner, event.id, { notes: "Hello" }))).toBe("410 event_deleted");
    expect(await outcome(t.edit(t.owner, kept.id, { legId: t.legId }))).toBe("410 leg_deleted");
    expect((await t.read()).events).toEqual([kept]);
  });

  test("the 1,001st leg is refused by name", async () => {
    const t = await planTour(server);
    await multiplyRows(server, "legs", t.id, 999);
    const refused = t.owner.put(`${t.path}/legs/${randomUUID()}`, anEdit(SEOUL));
    expect(await outcome(refused)).toBe("400 too_many_legs");
    expect(await outcome(t.owner.put(`${t.path}/legs/${t.legId}`, anEdit({ city: "Busan" })))).toBe("200");
  });
});

test("a deleted tour's id is refused until its files have gone, so that they take no new ones along", async () => {
  const t = await planTour(server);
  const createAgain = () =>
    outcome(t.owner.post("/tours", { id: t.id, name: "Again", defaultTimezone: "UTC" }));
  await ok(t.owner.delete(t.path));
  expect(await createAgain()).toBe("400 invalid");
  await server.runJobs(fileSweep);
  expect(await createAgain()).toBe("201");
});
