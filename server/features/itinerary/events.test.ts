import { HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { anEdit, multiplyRows, PICKUP, planTour, SEOUL } from "../../testing/tours";

const server = setUpServer();

describe("saving an event", () => {
  test("a new event takes its leg's zone, reads blanks as null, and is stored as it was answered", async () => {
    const t = await planTour(server);
    const leg = await t.addLeg({ city: "Tokyo", countryCode: "JP", timezone: "Asia/Tokyo" });
    const notes = `'); drop table events; -- 🎸 "안녕" \\ {a,b}`;
    const event = await t.addEvent({
      legId: leg.id,
      address: " ",
      notes: `${notes}\0`,
      lat: 35.6,
      lng: 139.123456789,
    });
    expect(event).toMatchObject({
      timezone: "Asia/Tokyo",
      address: null,
      unconfirmedFields: ["address"],
      notes,
    });
    expect((await t.read()).events).toEqual([event]);
  });

  test("a Pacific flight may land before its local take-off time, but not before its instant", async () => {
    const t = await planTour(server);
    const times = {
      startLocal: "2027-04-10T17:00",
      endLocal: "2027-04-10T11:30",
      endTimezone: "America/Los_Angeles",
    };
    const flight = await t.addEvent({ type: "journey_flight", ...times });
    const { body } = await t.edit(t.owner, flight.id, { endLocal: "2027-04-10T00:30" });
    expect(body.error).toMatchObject({ code: "end_before_start", field: "endLocal" });
    expect((await t.read()).events).toEqual([flight]);
  });

  test("an offline edit keeps both editors' work, and tells its author of the one clash", async () => {
    const t = await planTour(server);
    const theo = await t.join("editor", "Theo");
    const { id } = await t.addEvent();
    server.clock.advance(HOUR);
    await ok(t.edit(theo, id, { startLocal: "2027-03-05T08:15", address: "Gate 3" }));
    server.clock.advance(30 * MINUTE);
    const set = { startLocal: "2027-03-05T07:30", notes: "Bring passports" };
    const base = { startLocal: PICKUP.startLocal, notes: null };
    const { event, conflicts } = await ok(t.edit(t.owner, id, set, { base, ageMs: 25 * MINUTE }));

    expect(event).toMatchObject({ ...set, address: "Gate 3" });
    expect(conflicts).toMatchObject([
      { field: "startLocal", kept: "yours", theirs: "2027-03-05T08:15", changedByName: "Theo" },
    ]);
    expect((await t.read()).changes.filter(({ field }) => field === "startLocal")).toMatchObject([
      { oldValue: "2027-03-05T08:15", newValue: "2027-03-05T07:30", changedByName: "Mina" },
      { oldValue: "2027-03-05T08:00", newValue: "2027-03-05T08:15", changedByName: "Theo" },
    ]);
  });

  test("an edit that changed nothing writes no entry, yet beats one made before it", async () => {
    const t = await planTour(server);
    const theo = await t.join("editor", "Theo");
    const { id } = await t.addEvent();
    const { cursor } = await t.read();
    server.clock.advance(2 * HOUR);
    await ok(t.edit(theo, id, { title: PICKUP.title }));
    const { conflicts } = await ok(t.edit(t.owner, id, { title: "From the plane" }, { ageMs: HOUR }));
    expect(conflicts).toMatchObject([{ field: "title", kept: "theirs" }]);
    expect(await t.read(t.owner, cursor)).toMatchObject({ events: [], changes: [] });
  });

  test("an edit sent five times at once takes effect once, and a later repeat undoes nothing", async () => {
    const t = await planTour(server);
    const id = randomUUID();
    const create = () => ok(t.edit(t.owner, id, { ...PICKUP, legId: t.legId }, { editId: "first" }));
    await Promise.all(Array.from({ length: 5 }, create));
    expect((await t.read()).changes).toHaveLength(1);

    const renamed = await ok(t.edit(t.owner, id, { title: "Van" }));
    const before = await t.read();
    expect(await create()).toEqual(renamed);
    expect(await t.read()).toEqual(before);
  });

  test("another user's edit is no repeat, whatever its editId", async () => {
    const t = await planTour(server);
    const { id } = await t.addEvent();
    await ok(t.edit(t.owner, id, { notes: "Mina's" }, { editId: "1" }));
    const { event } = await ok(t.edit(await t.join("editor"), id, { notes: "Theo's" }, { editId: "1" }));
    expect(event.notes).toBe("Theo's");
  });

  test("simultaneous edits of different fields all stand, each at its own cursor", async () => {
    const t = await planTour(server);
    const { id } = await t.addEvent();
    const fields = {
      title: "Van",
      notes: "Late",
      carrier: "Kim Bus",
      address: "Gate 3",
      locationName: "Lobby",
    };
    await Promise.all(
      Object.entries(fields).map(([field, value]) => ok(t.edit(t.owner, id, { [field]: value }))),
    );
    const { events, changes } = await t.read();
    expect(events).toMatchObject([fields]);
    expect(new Set(changes.map((entry) => entry.changedAt)).size).toBe(6);
  });

  test("an id, a leg or a person of another tour reaches nothing of that tour", async () => {
    const [ours, theirs] = [await planTour(server), await planTour(server)];
    const event = await theirs.addEvent();
    const put = (set) => outcome(ours.edit(ours.owner, event.id, { ...PICKUP, legId: ours.legId, ...set }));
    expect(await put({ legId: theirs.legId })).toBe("400 unknown_leg");
    expect(await put({ connectedUserIds: [theirs.owner.id] })).toBe("400 unknown_member");
    expect(await put({ title: "Ours" })).toBe("200");
    await ok(ours.owner.delete(`${ours.path}/events/${event.id}`));
    expect((await theirs.read()).events).toEqual([event]);
  });

  test("checks run in the order 404, 410, repeated editId, 403, 409, 400", async () => {
    const t = await planTour(server);
    const theo = await t.join("editor");
    const [event, deleted] = [await t.addEvent(), await t.addEvent()];
    await ok(t.edit(theo, event.id, { notes: "Sent" }, { editId: "sent" }));
    await ok(t.owner.delete(`${t.path}/events/${deleted.id}`));
    await ok(t.owner.patch(`${t.path}/members/${theo.id}`, { role: "member" }));
    await ok(t.owner.patch(t.path, { status: "archived" }));

    const sendBad = (person, id, editId) => outcome(t.edit(person, id, { title: "" }, { editId }));
    expect(await sendBad(await server.signIn(), deleted.id, "sent")).toBe("404 not_found");
    expect(await sendBad(theo, deleted.id, "sent")).toBe("410 event_deleted");
    expect(await sendBad(theo, event.id, "sent")).toBe("200");
    expect(await sendBad(theo, event.id, "new")).toBe("403 forbidden");
    expect(await sendBad(t.owner, event.id, "new")).toBe("409 tour_archived");
    await ok(t.owner.patch(t.path, { status: "active" }));
    expect(await sendBad(t.owner, event.id, "new")).toBe("400 required");
  });

  test("a body of the wrong shape is a 400 that changes nothing", async () => {
    const t = await planTour(server);
    const { id } = await t.addEvent();
    const before = await t.read();
    const bodies = [
      undefined,
      [],
      {},
      { editId: "\0", set: {} },
      anEdit(null),
      anEdit([]),
      anEdit({ legId: 7 }),
    ];
    for (const body of [
      ...bodies,
      anEdit({ notes: "x".repeat(10_001) }),
      anEdit({ startLocal: "2027-02-30T08:00" }),
    ]) {
      expect((await t.owner.put(`${t.path}/events/${id}`, body)).status, JSON.stringify(body)).toBe(400);
    }
    expect(await t.read()).toEqual(before);
  });

  test("the 20,001st event is refused by name, and deleting one makes room", async () => {
    const t = await planTour(server);
    const { id } = await t.addEvent();
    await multiplyRows(server, "events", t.id, 19_999);
    await server.ctx.db.$client.query("update tours set entry_count = 20000 where id = $1", [t.id]);
    await expect(t.addEvent()).rejects.toThrow("too_many_events");
    await ok(t.owner.delete(`${t.path}/events/${id}`));
    await expect(t.addEvent()).resolves.toMatchObject(PICKUP);
  });
});

describe("deleting an event", () => {
  test("it can be repeated, writes one entry, and leaves the event's history", async () => {
    const t = await planTour(server);
    const { id } = await t.addEvent();
    const remove = (eventId) => outcome(t.owner.delete(`${t.path}/events/${eventId}`));
    expect([await remove(id), await remove(id), await remove(randomUUID())]).toEqual([
      "204",
      "204",
      "404 not_found",
    ]);
    expect((await ok(t.owner.get(`${t.path}/changes?eventId=${id}`))).changes).toMatchObject([
      { field: "event", oldValue: PICKUP.title, newValue: null, eventDate: "2027-03-05" },
      { field: "event", oldValue: null, newValue: PICKUP.title },
    ]);
  });
});

test("a document on its event's date moves with the event, and outlives it", async () => {
  const t = await planTour(server);
  const { id: eventId } = await t.addEvent();
  const ticket = await t.upload({ eventId });
  const early = await t.upload({ eventId, date: "2027-03-04" });
  const { cursor } = await t.read();

  await ok(t.edit(t.owner, eventId, { startLocal: "2027-03-06T08:00" }));
  const moved = await t.read(t.owner, cursor);
  expect(moved.documents).toEqual([{ ...ticket, date: "2027-03-06" }]);
  expect(moved.changes).toHaveLength(1);

  await ok(t.owner.delete(`${t.path}/events/${eventId}`));
  const { documents, removed } = await t.read(t.owner, moved.cursor);
  expect(removed).toEqual([eventId]);
  expect(documents).toContainEqual({ ...early, eventId: null });
  expect(documents).toContainEqual({ ...ticket, date: "2027-03-06", eventId: null });
});

test("a new event or leg cannot take the id of something else, which deleting it would drop from every copy", async () => {
  const t = await planTour(server);
  const [event, ticket, newcomer] = [await t.addEvent(), await t.upload(), await server.signIn()];
  for (const id of [t.legId, ticket.id, t.owner.id, newcomer.id])
    expect(await outcome(t.edit(t.owner, id, { legId: t.legId, ...PICKUP }))).toBe("400 invalid");
  expect(await outcome(t.owner.put(`${t.path}/legs/${event.id}`, anEdit(SEOUL)))).toBe("400 invalid");
});
