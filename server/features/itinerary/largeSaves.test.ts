import { LIMITS } from "@lobbycall/domain/limits";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";

import { ok, outcome } from "../../testing/client";
import { idsOf, planParties } from "../../testing/parties";
import { setUpServer } from "../../testing/testServer";
import { PICKUP, planTour } from "../../testing/tours";

const server = setUpServer();

const save = async (t, edits) =>
  (await ok(t.owner.post(`${t.path}/edits`, { editId: randomUUID(), edits }))).results;

const addEvents = (t, ids) =>
  save(
    t,
    ids.map((id) => ({ kind: "event", id, set: { ...PICKUP, legId: t.legId } })),
  );

function lowerLimits(limits) {
  for (const [name, value] of Object.entries(limits)) vi.spyOn(LIMITS, name, "get").mockReturnValue(value);
  onTestFinished(() => void vi.restoreAllMocks());
}

test("once a batch's parties have reached too many events, their further edits are refused and leave no trace", async () => {
  lowerLimits({ partyEventsPerBatch: 5 });
  const { a, ana, cleo, dae, whoIsIn, whoIsOn, ...t } = await planParties(server);
  const [event] = [await t.addEvent({ partyIds: idsOf(a) }), await t.addEvent({ partyIds: idsOf(a) })];
  const results = await save(t, [
    ...[ana, cleo, dae].map((person) => ({ kind: "party", id: a.id, set: { userIds: idsOf(person) } })),
    { kind: "party", id: a.id, delete: true },
    { kind: "event", id: event.id, set: { title: "Bus" } },
  ]);
  expect(results.map(({ error }) => error?.code)).toEqual([
    undefined,
    undefined,
    "too_many_edits",
    "too_many_edits",
    undefined,
  ]);
  expect([await whoIsIn(a), await whoIsOn(event)]).toEqual(["cleo", "cleo"]);
});

test("a page of the feed holds each entry of a long save once and in order, and so does a delta", async () => {
  const t = await planTour(server);
  const { cursor } = await t.read();
  const ids = Array.from({ length: 1010 }, () => randomUUID());
  await addEvents(t, ids);
  const later = await t.addEvent();
  for (const path of [`${t.path}/changes`, `${t.path}?since=${cursor}`])
    expect((await ok(t.owner.get(path))).changes.map(({ eventId }) => eventId)).toEqual([later.id, ...ids]);
});

test("a batch whose entries do not fit beside the tour is refused whole, but its parts and any deletion work", async () => {
  const t = await planTour(server);
  for (let count = 0; count < 6; count++) await t.addEvent({ notes: "a".repeat(1000) });
  const before = await t.read();
  lowerLimits({ tourWithSaveBytes: 20_000 });
  const edits = before.events.map(({ id }) => ({ kind: "event", id, set: { notes: "b".repeat(1000) } }));
  expect(await outcome(t.owner.post(`${t.path}/edits`, { editId: "all", edits }))).toBe("413 too_large");
  expect((await t.read()).cursor).toBe(before.cursor);

  for (const part of [edits.slice(0, 3), edits.slice(3)]) await save(t, part);
  lowerLimits({ tourWithSaveBytes: 1 });
  await ok(t.owner.delete(`${t.path}/legs/${t.legId}`));
  expect((await t.read()).changes).toHaveLength(18);
});

test("a party always takes its events along, and where room is short only the soonest get entries", async () => {
  const { a, cleo, whoIsOn, ...t } = await planParties(server);
  const events = [];
  for (const day of ["07", "05", "06"])
    events.push(await t.addEvent({ partyIds: idsOf(a), startLocal: `2027-03-${day}T08:00` }));
  const { cursor } = await t.read();
  lowerLimits({ tourBytes: 1000, tourWithSaveBytes: 1100 });
  await save(t, [{ kind: "party", id: a.id, set: { userIds: idsOf(cleo) } }]);
  expect(await Promise.all(events.map((event) => whoIsOn(event)))).toEqual(["cleo", "cleo", "cleo"]);
  expect((await t.read(t.owner, cursor)).changes).toMatchObject([
    { eventId: events[1].id, alsoReplaced: { parties: [{ id: a.id }] } },
  ]);
});

test("however short room is, everyone is told of the first event that they gain, and of the first that they lose", async () => {
  const { a, b, ana, ben, cleo, ...t } = await planParties(server);
  const add = (party, time) =>
    t.addEvent({ title: time, partyIds: idsOf(party), startLocal: `2027-03-05T${time}` });
  for (const time of ["10:00", "08:00", "09:00"]) await add(a, time);
  for (const time of ["15:00", "14:00", "13:00"]) await add(b, time);
  const { cursor } = await t.read();
  lowerLimits({ tourWithSaveBytes: 1 });
  await save(t, [
    { kind: "party", id: a.id, set: { userIds: idsOf(ben) } },
    { kind: "party", id: b.id, set: { userIds: idsOf(ana, ben, cleo) } },
  ]);
  const { changes } = await t.read(ana, cursor);
  expect(changes.map(({ eventTitle }) => eventTitle).sort()).toEqual(["08:00", "13:00"]);
});

test("a batch that changes events along with too much of legs is refused, and the legs alone are not", async () => {
  const t = await planTour(server);
  lowerLimits({ legAndPartyChangeBytes: 50 });
  const leg = { kind: "leg", id: t.legId, set: { city: "Busan" } };
  const edits = [leg, { kind: "event", id: randomUUID(), set: { ...PICKUP, legId: t.legId } }];
  expect(await outcome(t.owner.post(`${t.path}/edits`, { editId: "both", edits }))).toBe("413 too_large");
  await save(t, [leg]);
  expect(await t.read()).toMatchObject({ legs: [{ city: "Busan" }], events: [] });
});

test("a copy that has missed more deletions than a tour can have events is read afresh", async () => {
  const t = await planTour(server);
  const ids = Array.from({ length: 60 }, () => randomUUID());
  await addEvents(t, ids);
  const { cursor } = await t.read();
  await ok(t.owner.delete(`${t.path}/legs/${t.legId}`));
  expect((await t.read(t.owner, cursor)).removed).toHaveLength(61);
  lowerLimits({ eventsPerTour: 60 });
  expect(await t.read(t.owner, cursor)).toMatchObject({ full: true, events: [], removed: [] });
});

test("a cancellation keeps its reason behind any number that were taken back", async () => {
  const t = await planTour(server);
  const show = await t.addEvent();
  const cancelling = (cancelled) => (id) => ({ kind: "event", id, set: { cancelled } });
  const edits = [show.id].map(cancelling(true));
  await ok(t.owner.post(`${t.path}/edits`, { editId: "off", reason: "Typhoon", edits }));
  const ids = Array.from({ length: LIMITS.earlierCancellations / 2 }, () => randomUUID());
  await addEvents(t, ids);
  for (const cancelled of [true, false, true]) await save(t, ids.map(cancelling(cancelled)));
  expect((await t.read()).earlierChanges).toMatchObject([{ eventId: show.id, reason: "Typhoon" }]);
});

test("behind the page, a promoter's entries tell no more of other people and legs than they did on it", async () => {
  const { a, ana, cleo, pia, ...t } = await planParties(server);
  const fields = { connectedUserIds: idsOf(ana, pia) };
  const [show, van] = [await t.addEvent(fields), await t.addEvent(fields)];
  await save(t, [
    { kind: "event", id: show.id, set: { startLocal: "2027-03-05T06:30" } },
    { kind: "party", id: a.id, set: { name: "Secret guests", userIds: idsOf(cleo) } },
  ]);
  await ok(t.owner.delete(`${t.path}/events/${van.id}`));
  const { changes } = await t.read(pia);
  await ok(t.edit(t.owner, show.id, { notes: "a".repeat(3000) }));
  lowerLimits({ charactersPerPage: 3000 });
  expect((await t.read(pia)).earlierChanges).toEqual(changes.slice(0, 2));
});

test("long entries fill a page sooner, the pages still hold each once, and a new time behind them is kept", async () => {
  const t = await planTour(server);
  const { id } = await t.addEvent();
  await ok(t.edit(t.owner, id, { startLocal: "2027-03-05T06:30" }));
  for (const letter of "abcde") await ok(t.edit(t.owner, id, { notes: letter.repeat(1000), title: letter }));
  const { changes: all } = await ok(t.owner.get(`${t.path}/changes`));
  lowerLimits({ charactersPerPage: 4000 });

  expect(await t.read()).toMatchObject({
    changes: all.slice(0, 4),
    earlierChanges: [{ field: "startLocal" }],
  });
  const pages = [await ok(t.owner.get(`${t.path}/changes`))];
  while (pages.at(-1).more)
    pages.push(await ok(t.owner.get(`${t.path}/changes?before=${pages.at(-1).changes.at(-1).changedAt}`)));
  expect(pages.flatMap(({ changes }) => changes)).toEqual(all);
});
