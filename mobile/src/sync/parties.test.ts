import { partiesByDay } from "@lobbycall/domain/parties/handovers";
import { withParties } from "@lobbycall/domain/parties/roster";
import { planTakeover, vacanciesOf } from "@lobbycall/domain/parties/takeover";
import { anEvent } from "@lobbycall/domain/testing/records";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { noSignal, working } from "./testing/phone";
import { seededChance } from "./testing/simulation";
import { ok } from "../../../server/testing/client";
import { idsOf, planParties } from "../../../server/testing/parties";
import { toggled } from "../utils/toggled";

const { server, appOf } = setUpCrew();

const MOMENT = { now: Date.parse("2027-03-02T00:00Z"), today: "2027-03-02" };

/** Who is on what, by title and by name, since a restored party has a new id. */
function whoIsWhere({ parties, events }) {
  const nameOf = (partyId) => parties.find(({ id }) => id === partyId).name;
  return Object.fromEntries([
    ...parties.map(({ name, userIds }) => [name, userIds.toSorted()]),
    ...events.map(({ title, partyIds, connectedUserIds }) => [
      title,
      [...partyIds.map(nameOf), ...connectedUserIds].sort(),
    ]),
  ]);
}

/** Cleo's events of each sort, on the phone of an editor who has no signal. */
async function cleosWeek() {
  const tour = await planParties(server);
  const { b, ben, cleo, dae } = tour;
  const ofB = { partyIds: idsOf(b) };
  const events = {};
  for (const [title, fields] of Object.entries({
    past: { ...ofB, startLocal: "2027-01-05T08:00" },
    early: { ...ofB, startLocal: "2027-03-04T08:00" },
    stay: { ...ofB, type: "hotel_checkin", startLocal: "2027-03-04T15:00" },
    party: ofB,
    without: { ...ofB, connectedUserIds: idsOf(ben) },
    plusDae: { ...ofB, connectedUserIds: idsOf(ben, cleo, dae) },
    single: { connectedUserIds: idsOf(cleo) },
    everyone: {},
  }))
    events[title] = await tour.addEvent({ title, ...fields });
  const app = await appOf(tour.editor);
  const copy = () => app.state().copies[tour.id];

  /** What the phone shows at once is what the server then decides. */
  async function offline<T>(work: () => Promise<T>): Promise<T> {
    await app.refresh();
    app.moveTo(noSignal);
    const result = await work();
    const shown = whoIsWhere(copy());
    server.clock.advance(MINUTE);
    app.moveTo(working);
    await app.refresh();
    expect([whoIsWhere(await tour.read()), app.state().refused]).toEqual([shown, []]);
    return result;
  }
  const plan = (takeover) =>
    planTakeover(copy(), { way: "replace", fromId: cleo.id, date: null, ...takeover }, MOMENT);
  const takeOver = (takeover) => offline(() => app.save(tour.id, plan(takeover).revisions));
  const whoIsOn = (...titles: string[]) => Promise.all(titles.map((title) => tour.whoIsOn(events[title])));
  return { ...tour, app, events, copy, offline, plan, takeOver, whoIsOn };
}

test("a replacement gets parties and single events from the chosen day, tickets stay, and Undo puts every exception back", async () => {
  const { app, events, cleo, dae, ...t } = await cleosWeek();
  await t.upload({ eventId: events.early.id, forUserId: cleo.id });
  const ticket = await t.upload({ eventId: events.everyone.id, forUserId: cleo.id });
  const before = whoIsWhere(await t.read());

  const takeover = { toId: dae.id, date: "2027-03-05" };
  const undo = await t.takeOver(takeover);
  expect(await t.whoIsOn("past", "early", "stay")).toEqual(["ben cleo", "ben cleo", "ben cleo dae"]);
  expect(await t.whoIsOn("party", "without", "single", "everyone")).toEqual(["ben dae", "ben", "dae", ""]);
  expect([await t.whoIsIn(t.b), t.plan(takeover).tickets]).toEqual(["ben dae", [ticket]]);

  await t.offline(() => app.undo(undo));
  expect(whoIsWhere(await t.read())).toEqual(before);
});

test.each([
  ["2027-03-05", "ben cleo"],
  [null, "ben dae"],
])("after a replacement from %s, the party brings %s to another event on the 4th", async (date, expected) => {
  const { app, events, dae, ...t } = await cleosWeek();
  events.added = await t.addEvent({ title: "added", startLocal: "2027-03-04T06:00" });
  await t.takeOver({ toId: dae.id, date });
  const partiesOn = partiesByDay(t.copy(), MOMENT.now);
  const revisions = [events.added, events.everyone].map((before) => {
    const people = withParties(before, idsOf(t.b), { ...t.copy(), parties: partiesOn(before.date) });
    return { kind: "event", id: before.id, before, after: { ...before, ...people } };
  });
  await t.offline(() => app.save(t.id, revisions));
  expect(await t.whoIsOn("added", "everyone")).toEqual([expected, "ben dae"]);
});

test("a ticket with no holder needs reissuing if the one replaced was to travel alone", async () => {
  const { app, events, dae, ...t } = await cleosWeek();
  const ticket = await t.upload({ eventId: events.single.id, kind: "ticket" });
  await t.upload({ eventId: events.without.id, kind: "ticket" });
  await app.refresh();
  expect(t.plan({ toId: dae.id }).tickets).toEqual([ticket]);
});

test("someone who has left can be replaced afterwards, also on what was planned for their party since", async () => {
  const { app, events, cleo, dae, ...t } = await cleosWeek();
  await ok(cleo.delete(`${t.path}/members/${cleo.id}`));
  events.since = await t.addEvent({ title: "since", partyIds: idsOf(t.b) });
  await app.refresh();
  expect(vacanciesOf(t.copy(), MOMENT.now)).toEqual([{ userId: cleo.id, count: 5 }]);

  const undo = await t.takeOver({ toId: null });
  expect(await t.whoIsOn("past", "party", "single")).toEqual(["ben cleo", "ben", "nobody"]);
  await t.offline(() => app.undo(undo));
  await t.takeOver({ toId: dae.id });
  expect(await t.whoIsOn("party", "since", "single")).toEqual(["ben dae", "ben dae", "dae"]);
  expect(vacanciesOf(t.copy(), MOMENT.now)).toEqual([]);
});

test("the same schedule as someone is theirs in place of one's own", async () => {
  const t = await cleosWeek();
  await t.takeOver({ way: "same", toId: t.ana.id });
  expect(await t.whoIsOn("party", "without", "single")).toEqual(["ana ben cleo", "ben", "ana cleo"]);
  expect([await t.whoIsIn(t.a), await t.whoIsIn(t.b)]).toEqual(["ben", "ana ben cleo"]);
});

test("a party's deletion is undone with its events and their exceptions", async () => {
  const { app, ...t } = await cleosWeek();
  const before = whoIsWhere(await t.read());
  const undo = await t.offline(() => app.save(t.id, [{ kind: "party", id: t.b.id, delete: true }]));
  await t.offline(() => app.undo(undo));
  expect(whoIsWhere(await t.read())).toEqual(before);
});

test("where no planner makes an exception, each event ends with exactly its parties' people, whoever was offline", async () => {
  const { below, oneOf } = seededChance(18);
  const tour = await planParties(server);
  const crew = idsOf(tour.ana, tour.ben, tour.cleo, tour.dae);
  const apps = [await appOf(tour.owner), await appOf(tour.editor)];
  const reconnect = (app) => (app.moveTo(working), app.refresh());

  for (let step = 0; step < 120; step++) {
    server.clock.advance(MINUTE);
    const app = oneOf(apps);
    if (below(5) === 0) await reconnect(app);
    app.moveTo(noSignal);
    const copy = app.state().copies[tour.id];
    const partyIds = oneOf([[tour.a], [tour.b], [tour.a, tour.b]]).map(({ id }) => id);
    const party = copy.parties.find(({ id }) => id === partyIds[0]);
    const known = copy.events.toSorted((x, y) => x.title.localeCompare(y.title));
    const before = below(6) ? (oneOf(known) ?? null) : null;
    const event = before ?? anEvent({ id: app.newId(), legId: tour.legId, title: `Event ${step}` });
    await app.save(tour.id, [
      below(3)
        ? { kind: "event", id: event.id, before, after: { ...event, ...withParties(event, partyIds, copy) } }
        : {
            kind: "party",
            id: party.id,
            before: party,
            after: { ...party, userIds: toggled(party.userIds, oneOf(crew)) },
          },
    ]);
  }
  for (const app of apps) await reconnect(app);

  const { events, parties } = await tour.read();
  expect(events.length).toBeGreaterThan(5);
  for (const { title, partyIds, connectedUserIds } of events) {
    const isInOne = (userId) =>
      parties.some(({ id, userIds }) => partyIds.includes(id) && userIds.includes(userId));
    expect(
      crew.map((id) => connectedUserIds.includes(id)),
      title,
    ).toEqual(crew.map(isInOne));
    expect(connectedUserIds, title).not.toEqual([]);
  }
});
