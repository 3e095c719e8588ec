import { cancellationOf } from "@lobbycall/domain/changes/earlier";
import { HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { PICKUP, planTour, SEOUL } from "../../testing/tours";

const server = setUpServer();

const send = (t, edits, terms = {}, by = t.owner) =>
  by.post(`${t.path}/edits`, { editId: randomUUID(), ...terms, edits });
const codesOf = async (answer) => (await ok(answer)).results.map(({ error }) => error?.code ?? "ok");
const setting = ({ id }, set) => ({ kind: "event", id, set });
const adding = (legId, fields = {}) => setting({ id: randomUUID() }, { ...PICKUP, legId, ...fields });

test("a batch runs in order as one write, and an edit that is refused leaves no trace", async () => {
  const t = await planTour(server);
  const [van, gone] = [await t.addEvent(), await t.addEvent()];
  const { cursor } = await t.read();
  const busan = { kind: "leg", id: randomUUID(), set: { ...SEOUL, city: "Busan", endDate: "2027-03-09" } };
  const fleeting = adding(t.legId);
  const edits = [
    busan,
    adding(busan.id, { title: "KTX" }),
    setting(van, { notes: "First" }),
    setting(van, { title: "Never", endLocal: "2027-03-05T07:00" }),
    setting(van, { notes: "Second" }),
    { kind: "event", id: gone.id, delete: true },
    setting(gone, { notes: "Late" }),
    fleeting,
    { ...fleeting, delete: true },
    { kind: "tour", id: t.id, set: {} },
    { kind: "event", id: "\0" },
    null,
  ];
  const terms = { editId: "slip", reason: "The truck is late" };
  const answer = send(t, edits, terms);
  expect((await codesOf(answer)).join(" ")).toBe(
    "ok ok ok end_before_start ok ok event_deleted ok ok invalid invalid invalid",
  );

  const read = await t.read(t.owner, cursor);
  expect(read.changes.map(({ newValue }) => newValue)).toEqual(["KTX", "Second", null]);
  for (const entry of read.changes) expect(entry).toMatchObject({ ...terms, changedAt: read.cursor });
  expect(read.events.map(({ title }) => title).sort()).toEqual([PICKUP.title, "KTX"]);
  expect(read.tour.endDate).toBe("2027-03-09");

  expect(await ok(send(t, edits, terms))).toEqual(await ok(answer));
  expect((await t.read()).cursor).toBe(read.cursor);
});

test("a whole batch is refused only for the tour's sake, or past a limit", async () => {
  const t = await planTour(server);
  const [pia, joon] = [await t.join("promoter"), await t.join("member")];
  const [hers, other] = [await t.addEvent({ connectedUserIds: [pia.id] }), await t.addEvent()];
  const edits = [setting(hers, { notes: "Dock B" }), setting(hers, { cancelled: true }), setting(other, {})];
  expect(await codesOf(send(t, edits, {}, pia))).toEqual(["ok", "forbidden", "not_found"]);
  expect(await outcome(send(t, edits, {}, joon))).toBe("403 forbidden");
  expect(await outcome(send(t, Array(2001).fill(edits[0])))).toBe("400 too_many_edits");
  expect(await outcome(send(t, edits, { reason: "x".repeat(201) }))).toBe("400 too_long");
  expect(await outcome(send(t, edits, { ifUnchanged: true }))).toBe("400 required");
  expect(await outcome(send(t, ["x".repeat(2 ** 23)]))).toBe("413 too_large");
  await ok(t.owner.patch(t.path, { status: "archived" }));
  expect(await outcome(send(t, edits))).toBe("409 tour_archived");
});

test("2,000 events of over 1 MB are added at once, and go with their leg", async () => {
  const t = await planTour(server);
  const fields = { notes: "x".repeat(600), connectedUserIds: [t.owner.id] };
  const edits = Array.from({ length: 2000 }, () => adding(t.legId, fields));
  expect(new Set(await codesOf(send(t, edits)))).toEqual(new Set(["ok"]));
  const { cursor } = (await ok(t.owner.get("/tours"))).tours[0];
  await ok(t.owner.delete(`${t.path}/legs/${t.legId}`));
  expect((await t.read(t.owner, cursor)).removed).toHaveLength(2001);
});

test("ifUnchanged skips what someone else has changed since the cursor, and not what its author has", async () => {
  const t = await planTour(server);
  const theo = await t.join("editor");
  const events = [await t.addEvent(), await t.addEvent(), await t.addEvent()];
  await ok(t.edit(theo, events[0].id, { notes: "Read" }));
  const { cursor } = await t.read();
  await ok(t.edit(theo, events[2].id, { title: "Overruled" }));
  const naming = (title) => events.map((event) => setting(event, { title }));
  await ok(send(t, naming("Van"), { cursor }));
  await ok(t.edit(theo, events[1].id, { notes: "Unread" }));

  const undo = [...naming("Back"), { kind: "leg", id: t.legId, delete: true }];
  expect(await codesOf(send(t, undo, { cursor, ifUnchanged: true }))).toEqual([
    "ok",
    ...Array(3).fill("changed_since"),
  ]);
});

test("after the server's clock is set back, an edit or a delete still wins over what its author had read", async () => {
  const t = await planTour(server);
  const { id } = await t.addEvent();
  const unread = (await t.read()).cursor;
  await ok(t.edit(await t.join("editor"), id, { notes: "Theirs", carrier: "Kim Bus" }));
  const { cursor } = await t.read();
  server.clock.advance(-HOUR);
  const save = async (terms) => (await ok(t.edit(t.owner, id, { notes: "Mine" }, terms))).event.notes;
  expect([await save({ ageMs: 50, cursor: unread }), await save({ ageMs: 50, cursor })]).toEqual([
    "Theirs",
    "Mine",
  ]);
  expect(await outcome(t.owner.delete(`${t.path}/events/${id}?ageMs=50&cursor=${cursor}`))).toBe("204");
});

test("a delete gives way to an edit or a new event that was made after it, and can be made again", async () => {
  const t = await planTour(server);
  const theo = await t.join("editor");
  const [van, empty] = [await t.addEvent(), await t.addLeg()];
  server.clock.advance(HOUR);
  await ok(t.edit(theo, van.id, { notes: "Gate 3" }));
  await ok(send(t, [adding(empty.id)], {}, theo));
  server.clock.advance(5 * MINUTE);
  for (const [path, again] of [
    [`events/${van.id}`, `?ageMs=${MINUTE}`],
    [`legs/${empty.id}`, ""],
  ]) {
    expect(await outcome(t.owner.delete(`${t.path}/${path}?ageMs=${10 * MINUTE}`))).toBe("409 changed_since");
    expect(await outcome(t.owner.delete(`${t.path}/${path}${again}`))).toBe("204");
  }
  expect((await t.read()).events).toEqual([]);
});

test("a cancellation keeps its reason behind any number of changes, and a promoter gets it only if told", async () => {
  const t = await planTour(server);
  const pia = await t.join("promoter");
  const hers = { connectedUserIds: [pia.id] };
  const [show, doors] = [await t.addEvent(hers), await t.addEvent(hers)];
  await ok(t.edit(t.owner, show.id, { cancelled: true }, { reason: "Unpaid fee" }));
  await ok(send(t, [setting(doors, { cancelled: true })], { reason: "Typhoon", tellPromoters: true }));
  const vans = Array.from({ length: 210 }, () => adding(t.legId, hers));
  await ok(send(t, vans));
  for (const startLocal of ["2027-03-05T09:00", "2027-03-05T10:00"])
    await ok(
      send(
        t,
        vans.map((van) => setting(van, { startLocal })),
      ),
    );

  const reasonsIn = (read) => [show, doors].map(({ id }) => cancellationOf(read, id).reason);
  expect(reasonsIn(await t.read())).toEqual(["Unpaid fee", "Typhoon"]);
  expect(reasonsIn(await t.read(pia))).toEqual([null, "Typhoon"]);
  expect(JSON.stringify(await ok(pia.get(`${t.path}/changes?eventId=${show.id}`)))).not.toContain("Unpaid");
});

test("creating a tour again with its id answers with the first, and a stranger cannot take that id", async () => {
  const mina = await server.signIn();
  const tour = { id: randomUUID(), name: "Spring", defaultTimezone: "Asia/Seoul" };
  const answers = await Promise.all([1, 2, 3, 4].map(() => ok(mina.post("/tours", tour))));
  expect(answers).toMatchObject(Array(4).fill({ tour }));
  expect((await ok(mina.get("/tours"))).tours).toHaveLength(1);
  expect(await outcome((await server.signIn()).post("/tours", tour))).toBe("400 invalid");
});
