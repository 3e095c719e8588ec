import { expect, test } from "vitest";

import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";

const server = setUpServer();

const badgeOf = async (t, person) => (await t.read(person)).unseenChanges;
const see = (t, person, changedAt) => outcome(person.put(`${t.path}/changes/seen`, { changedAt }));

test("the badge counts the entries by others since I joined", async () => {
  const t = await planTour(server);
  const { id } = await t.addEvent();
  const theo = await t.join("editor");
  expect(await badgeOf(t, theo)).toBe(0);
  await ok(t.edit(t.owner, id, { startLocal: "2027-03-06T07:30" }));
  await ok(t.edit(theo, id, { notes: "Late", carrier: "Kim Bus" }));
  expect([await badgeOf(t, theo), await badgeOf(t, t.owner)]).toEqual([1, 2]);
});

test("the seen mark clears what it passes, never moves back, and follows me to my other devices", async () => {
  const t = await planTour(server);
  const joon = await t.join("member", "Joon");
  const [first, second] = [await t.addEvent(), await t.addEvent(), await t.addEvent()];
  expect(await see(t, joon, second.updatedAt)).toBe("204");
  expect(await see(t, joon, first.updatedAt)).toBe("204");

  const tablet = await server.signIn("Joon", joon.email);
  expect(await badgeOf(t, tablet)).toBe(1);
  expect((await ok(tablet.get("/me"))).user.lastChangesSeenAt).toEqual({ [t.id]: second.updatedAt });
});

test("a seen mark from a phone whose clock is ahead hides no later change", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  await t.addEvent();
  await see(t, joon, "2099-01-01T00:00:00Z");
  await t.addEvent();
  expect(await badgeOf(t, joon)).toBe(1);
});

test("the feed pages through every entry, newest first, and never splits a save", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const { id, updatedAt: start } = await t.addEvent();
  const fields = ["title", "notes", "carrier", "address", "locationName", "destinationName", "flightNumber"];
  for (let save = 0; save < 31; save++) {
    await ok(t.edit(t.owner, id, Object.fromEntries(fields.map((field) => [field, `Save ${save}`]))));
  }

  const feed = (query = "") => ok(joon.get(`${t.path}/changes?${query}`));
  const first = await feed();
  const second = await feed(`before=${first.changes.at(-1).changedAt}`);
  expect([first.changes.length, first.more, second.changes.length, second.more]).toEqual([
    203,
    true,
    15,
    false,
  ]);
  const times = [...first.changes, ...second.changes].map((entry) => entry.changedAt);
  expect(times).toEqual(times.toSorted().reverse());
  expect(await feed(`since=${second.changes[0].changedAt}`)).toEqual({ ...first, more: false });

  const tooFarBehind = await t.read(joon, start);
  expect(tooFarBehind).toMatchObject({ full: true, changes: first.changes, unseenChanges: 218 });
  expect((await t.read(joon, second.changes[0].changedAt)).full).toBe(false);
});

test("a moved or removed event that is still to come keeps its entry in a full read, behind the page", async () => {
  const t = await planTour(server);
  const pia = await t.join("promoter");
  const [show, van] = [await t.addEvent({ connectedUserIds: [pia.id] }), await t.addEvent()];
  await ok(t.edit(t.owner, show.id, { startLocal: "2027-03-05T07:30", notes: "Earlier" }));
  await ok(t.owner.delete(`${t.path}/events/${van.id}`));
  const retype = (text) =>
    ok(t.edit(t.owner, show.id, { title: text, notes: text, carrier: text, flightNumber: text }));
  for (let save = 0; save < 50; save++) await retype(`Save ${save}`);

  const moved = { eventId: show.id, field: "startLocal" };
  const { earlierChanges, cursor } = await t.read();
  expect(earlierChanges).toMatchObject([{ eventId: van.id, field: "event", newValue: null }, moved]);
  expect((await t.read(pia)).earlierChanges).toMatchObject([moved]);

  server.clock.set("2027-03-07T00:00Z");
  await see(t, t.owner, cursor);
  expect((await t.read()).earlierChanges).toEqual([]);
});

test("entries stay readable after their author's account has gone, and every copy loses the account's id", async () => {
  const t = await planTour(server);
  const theo = await t.join("editor", "Theo");
  const { id } = await t.addEvent();
  await ok(t.edit(theo, id, { notes: "Late" }));
  await t.upload({}, theo);
  const { cursor } = await t.read();
  await ok(theo.delete("/me"));

  const answer = await t.read(t.owner, cursor);
  expect(answer.full).toBe(true);
  expect(answer.changes[0]).toMatchObject({ changedBy: null, changedByName: "Theo" });
  expect(JSON.stringify(answer)).not.toContain(theo.id);
});
