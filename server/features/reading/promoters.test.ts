import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { startWaiting } from "../../testing/holding";
import { setUpServer } from "../../testing/testServer";
import { anEdit, PICKUP, planTour, SEOUL } from "../../testing/tours";

const server = setUpServer();

async function tourWithPromoter() {
  const t = await planTour(server);
  const [promoter, joon] = [await t.join("promoter", "Pia"), await t.join("member", "Joon")];
  const show = await t.addEvent({ type: "show", title: "Seoul show", connectedUserIds: [promoter.id] });
  const tokyo = await t.addLeg({ city: "Tokyo", startDate: "2027-04-01", endDate: "2027-04-02" });
  const other = await t.addEvent({ legId: tokyo.id, title: "Secret show" });
  return { ...t, promoter, joon, show, other };
}

test("a promoter sees their event, its leg, its documents and the managers, and dates and counts of these alone", async () => {
  const t = await tourWithPromoter();
  const ticket = await t.upload({ eventId: t.show.id });
  await t.upload({ eventId: t.other.id });
  await t.upload();
  const read = await t.read(t.promoter);
  expect(read).toMatchObject({
    tour: { startDate: "2027-03-04", endDate: "2027-03-06", memberCount: 2 },
    legs: [{ city: "Seoul" }],
    events: [t.show],
    documents: [ticket],
    changes: [{ documentId: ticket.id }, { field: "event", eventId: t.show.id }],
    unseenChanges: 2,
  });
  expect(read.members.map(({ displayName, email }) => [displayName, email]).sort()).toEqual([
    ["Mina", null],
    ["Pia", null],
  ]);
  expect((await ok(t.promoter.get("/tours"))).tours).toEqual([{ ...read.tour, cursor: read.cursor }]);
  expect((await ok(t.promoter.get(`${t.path}/changes?eventId=${t.other.id}`))).changes).toEqual([]);
});

test("nothing that happens to other events changes a byte of a promoter's answer, or wakes them", async () => {
  const t = await tourWithPromoter();
  const before = await t.read(t.promoter);
  const { answer } = await startWaiting(server, t, t.promoter);

  await ok(t.edit(t.owner, t.other.id, { notes: "Secret", connectedUserIds: [t.joon.id] }));
  await ok(t.owner.delete(`/documents/${(await t.upload({ eventId: t.other.id })).id}`));
  await ok(t.joon.patch("/me", { displayName: "Joon Kim" }));
  await ok(t.owner.put(`${t.path}/changes/seen`, { changedAt: "2030-01-01T00:00:00Z" }));
  await ok(t.owner.put(`${t.path}/legs/${t.other.legId}`, anEdit({ endDate: "2027-05-01" })));
  await ok(t.owner.delete(`${t.path}/members/${t.joon.id}`));
  await ok(t.owner.delete(`${t.path}/legs/${t.other.legId}`));
  await t.join("promoter");
  expect(await t.read(t.promoter)).toEqual(before);

  const { event } = await ok(t.edit(t.owner, t.show.id, { notes: "Doors at six" }));
  expect(await ok(answer)).toMatchObject({
    full: false,
    tour: null,
    events: [event],
    members: [],
    removed: [],
  });
});

test("a promoter sees only the entries made since they were connected, and none about legs or connections", async () => {
  const t = await tourWithPromoter();
  await ok(t.edit(t.owner, t.other.id, { notes: "Fee: 40,000" }));
  await ok(t.edit(t.owner, t.other.id, { notes: null }));
  await ok(t.edit(t.owner, t.other.id, { connectedUserIds: [t.promoter.id] }));
  await ok(t.edit(t.owner, t.other.id, { legId: t.legId, carrier: "Kim Bus" }));
  const { changes } = await ok(t.promoter.get(`${t.path}/changes?eventId=${t.other.id}`));
  expect(changes.map(({ field }) => field)).toEqual(["carrier", "event"]);
});

test("a promoter gets no old values from the edit that puts them on an event", async () => {
  const t = await tourWithPromoter();
  await ok(t.edit(t.owner, t.other.id, { notes: "Fee: 40,000" }));
  const shared = { notes: "Dock B", carrier: "Kim Bus", connectedUserIds: [t.promoter.id] };
  await ok(t.edit(t.owner, t.other.id, shared));
  const { changes, unseenChanges } = await t.read(t.promoter);
  expect([changes.map(({ field }) => field), unseenChanges]).toEqual([["event", "event"], 2]);
});

test("a promoter loses an event, its documents and its entries the moment it is disconnected", async () => {
  const t = await tourWithPromoter();
  await t.upload({ eventId: t.show.id });
  const { answer } = await startWaiting(server, t, t.promoter);
  await ok(t.edit(t.owner, t.show.id, { connectedUserIds: [] }));
  const emptied = { legs: [], events: [], documents: [], changes: [], unseenChanges: 0 };
  expect(await ok(answer)).toMatchObject({ full: true, tour: { startDate: null }, ...emptied });
});

test("a promoter edits the operational details of their event, and nothing else", async () => {
  const t = await tourWithPromoter();
  const details = { startLocal: "2027-03-05T19:00", address: "Gate 3", notes: "Dock B", carrier: "Kim Bus" };
  expect((await ok(t.edit(t.promoter, t.show.id, details))).event).toMatchObject(details);
  for (const set of [
    { title: "Mine" },
    { type: "pickup" },
    { legId: t.other.legId },
    { connectedUserIds: [] },
  ]) {
    expect(await outcome(t.edit(t.promoter, t.show.id, set))).toBe("403 forbidden");
  }
});

test("to a promoter, another event or leg, a deleted one and one that never was are all alike", async () => {
  const t = await tourWithPromoter();
  const deleted = await t.addEvent({ legId: (await t.addLeg()).id });
  await ok(t.owner.delete(`${t.path}/legs/${deleted.legId}`));
  for (const { id, legId } of [t.other, deleted, { id: randomUUID(), legId: randomUUID() }]) {
    for (const path of [`${t.path}/events/${id}`, `${t.path}/legs/${legId}`]) {
      expect(await outcome(t.promoter.put(path, anEdit({})))).toBe("404 not_found");
      expect(await outcome(t.promoter.delete(path))).toBe("404 not_found");
    }
  }
});

test("a promoter who adds an event or a leg is told that their role does not allow it", async () => {
  const t = await tourWithPromoter();
  const pickup = { legId: t.legId, ...PICKUP };
  expect(await outcome(t.edit(t.promoter, randomUUID(), pickup))).toBe("403 forbidden");
  expect(await outcome(t.promoter.put(`${t.path}/legs/${randomUUID()}`, anEdit(SEOUL)))).toBe(
    "403 forbidden",
  );
  expect(await outcome(t.edit(t.promoter, t.other.id, pickup))).toBe("404 not_found");
});
