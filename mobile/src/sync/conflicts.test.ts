import { aLeg } from "@lobbycall/domain/testing/records";
import { DAY, HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test } from "vitest";

import { setUpCrew } from "./testing/crew";
import { isEdit, noSignal, working } from "./testing/phone";

const { server, appOf, onTour } = setUpCrew();

async function reconnect(app) {
  app.moveTo(working);
  await app.refresh();
}

/** Mina moves the pickup to 07:30 offline, and Marcus to 08:15 five minutes later. */
async function overtaken(clockErrorMs = 0) {
  const scene = await onTour();
  const { app, tour, pickup, editOn } = scene;
  app.phone.clockErrorMs = clockErrorMs;
  app.moveTo(noSignal);
  await editOn(app, { startLocal: "2027-03-05T07:30" });
  server.clock.advance(5 * MINUTE);
  await tour.edit(tour.owner, pickup.id, { startLocal: "2027-03-05T08:15" });
  server.clock.advance(5 * MINUTE);
  return scene;
}

test("an offline edit made later wins field by field, with one notice for the value that it replaced", async () => {
  const { app, tour, pickup, eventOn, editOn, feed } = await onTour({ startLocal: "2027-07-02T08:00" });
  const theo = await appOf(await tour.join("editor", "Theo"));
  app.moveTo(noSignal);
  server.clock.advance(60 * MINUTE);
  await editOn(theo, { startLocal: "2027-07-02T08:15", address: "Gate 3", unconfirmedFields: [] });
  await theo.refresh();
  server.clock.advance(5 * MINUTE);
  await editOn(app, { startLocal: "2027-07-02T07:30", notes: "Bring passports" });
  server.clock.advance(25 * MINUTE);
  await reconnect(app);
  await theo.until(() => eventOn(theo).notes);

  const agreed = { startLocal: "2027-07-02T07:30", address: "Gate 3", notes: "Bring passports" };
  expect([eventOn(app), eventOn(theo)]).toMatchObject([agreed, agreed]);
  expect(app.state().conflicts).toMatchObject([
    {
      change: { id: pickup.id },
      isRestSaved: true,
      conflict: { field: "startLocal", kept: "yours", theirs: "2027-07-02T08:15", changedByName: "Theo" },
    },
  ]);
  expect((await feed()).filter((line) => line.includes("2027"))).toEqual([
    "Theo: 2027-07-02T08:00 → 2027-07-02T08:15",
    "Mina: 2027-07-02T08:15 → 2027-07-02T07:30",
  ]);
});

test.each([0, DAY, -DAY])(
  "an edit made earlier loses, with a phone clock that is %i ms off",
  async (error) => {
    const { app, eventOn } = await overtaken(error);
    await reconnect(app);
    expect(eventOn(app).startLocal).toBe("2027-03-05T08:15");
    expect(app.state().conflicts).toMatchObject([
      { conflict: { kept: "theirs", yours: "2027-03-05T07:30" } },
    ]);
  },
);

test("a notice outlasts a restart, and taking the other value saves it", async () => {
  const { app, tour } = await overtaken();
  await reconnect(app);
  const again = await app.relaunch();
  await again.resolveConflict(again.state().conflicts[0].id, "yours");
  await again.refresh();
  expect((await tour.read()).events).toMatchObject([{ startLocal: "2027-03-05T07:30" }]);
  expect((await again.relaunch()).state().conflicts).toEqual([]);
});

test("keeping the value that won sends nothing", async () => {
  const { app } = await overtaken();
  await reconnect(app);
  await app.resolveConflict(app.state().conflicts[0].id, "theirs");
  expect(app.state()).toMatchObject({ conflicts: [], queue: [] });
});

test("a value that lost is not shown any more, even if the signal goes before the next read", async () => {
  const { app, eventOn } = await overtaken();
  app.moveTo((request, send) => {
    if (isEdit(request)) app.phone.network = noSignal;
    return send();
  });
  await app.until(({ conflicts }) => conflicts.length);
  expect(eventOn(await app.relaunch()).startLocal).toBe("2027-03-05T08:15");
});

test("a later edit of the same field withdraws the notice, and one of another field does not", async () => {
  const { app, editOn } = await overtaken();
  await reconnect(app);
  await editOn(app, { notes: "Side door" });
  expect(app.state().conflicts).toHaveLength(1);
  await editOn(app, { startLocal: "2027-03-05T08:20" });
  expect(app.state().conflicts).toEqual([]);
});

test("two offline edits of one field give one notice, about the last", async () => {
  const { app, editOn } = await overtaken();
  await editOn(app, { startLocal: "2027-03-05T07:45" });
  await reconnect(app);
  expect(app.state().conflicts).toMatchObject([{ conflict: { kept: "yours", yours: "2027-03-05T07:45" } }]);
});

test("two offline edits over a value that their author never saw give the notice, with that value and the last", async () => {
  const { app, tour, pickup, editOn } = await onTour();
  app.moveTo(noSignal);
  await tour.edit(tour.owner, pickup.id, { startLocal: "2027-03-05T08:15" });
  server.clock.advance(MINUTE);
  for (const startLocal of ["2027-03-05T07:30", "2027-03-05T07:45"]) await editOn(app, { startLocal });
  const shown = new Set();
  app.store.subscribe(({ conflicts }) => conflicts.forEach(({ conflict }) => shown.add(conflict.yours)));
  await reconnect(app);
  expect([...shown]).toEqual(["2027-03-05T07:45"]);
  expect(app.state().conflicts).toMatchObject([{ conflict: { kept: "yours", theirs: "2027-03-05T08:15" } }]);
});

test("if the detail changes again while a notice is open, it shows the present value, and either choice holds", async () => {
  const { app, tour, pickup, editOn } = await overtaken();
  await editOn(app, { startLocal: "2027-03-05T07:45" });
  await reconnect(app);
  await tour.edit(await tour.join("editor", "Theo"), pickup.id, { startLocal: "2027-03-05T07:00" });
  await app.refresh();
  const [{ id, conflict }] = app.state().conflicts;
  expect(conflict).toMatchObject({ kept: "theirs", theirs: "2027-03-05T07:00", changedByName: "Theo" });
  await app.resolveConflict(id, "yours");
  await app.refresh();
  expect((await tour.read()).events).toMatchObject([{ startLocal: "2027-03-05T07:45" }]);
});

function whileClosed(app, step) {
  app.kill();
  app.phone.clockErrorMs += step;
  return app.relaunch();
}

test.each([HOUR, -HOUR])(
  "a step of %i ms before an edit was made, unseen and offline, does not age it",
  async (step) => {
    const { app, tour, pickup, editOn } = await onTour();
    await app.refresh();
    app.moveTo(noSignal);
    const again = await whileClosed(app, step);
    await tour.edit(tour.owner, pickup.id, { notes: "Before hers" });
    server.clock.advance(5 * MINUTE);
    await editOn(again, { notes: "Hers", carrier: "Hers" });
    server.clock.advance(5 * MINUTE);
    await tour.edit(tour.owner, pickup.id, { carrier: "After hers" });
    await reconnect(await again.relaunch());
    expect((await tour.read()).events).toMatchObject([{ notes: "Hers", carrier: "After hers" }]);
  },
);

test.each([
  ["is set back", (app) => (app.phone.clockErrorMs -= HOUR)],
  ["is set forward", (app) => (app.phone.clockErrorMs += HOUR)],
  ["is set back behind the app", (app) => (app.setVisible(false), (app.phone.clockErrorMs -= HOUR))],
  [
    "is set forward behind the app",
    (app) => (app.setVisible(false), app.refresh().then(() => (app.phone.clockErrorMs += HOUR))),
  ],
  ["is set back while the app is closed", (app) => whileClosed(app, -HOUR)],
  ["is set forward while the app is closed", (app) => whileClosed(app, HOUR)],
  [
    "runs on in its sleep",
    (app) => (app.setVisible(false), server.clock.advance(HOUR), (app.phone.sleptMs = HOUR)),
  ],
])("a waiting edit keeps its age when the phone's clock %s", async (_, happen) => {
  const { app, tour, pickup, editOn } = await onTour();
  app.moveTo(noSignal);
  await tour.edit(tour.owner, pickup.id, { notes: "Before hers" });
  server.clock.advance(5 * MINUTE);
  await editOn(app, { notes: "Hers", carrier: "Hers" });
  server.clock.advance(5 * MINUTE);
  await tour.edit(tour.owner, pickup.id, { carrier: "After hers" });
  const outcome = await happen(app);
  const running = outcome?.store ? outcome : app;
  await running.refresh();
  await reconnect(running);
  expect((await tour.read()).events).toMatchObject([{ notes: "Hers", carrier: "After hers" }]);
});

test("after the server's clock is set back, an edit still replaces the value that its author saw", async () => {
  const { app, tour, pickup, eventOn, editOn } = await onTour();
  await tour.edit(tour.owner, pickup.id, { notes: "Seen" });
  await app.refresh();
  server.clock.advance(-HOUR);
  await editOn(app, { notes: "Mine" });
  await app.refresh();
  expect([eventOn(app).notes, app.state().conflicts]).toEqual(["Mine", []]);
});

test("an offline delete gives way to a later edit or to a leg's new event, and can be made again", async () => {
  const { app, tour, pickup, copyOn } = await onTour();
  const busan = await tour.addLeg({ city: "Busan" });
  await app.refresh();
  app.moveTo(noSignal);
  const deletions = [
    { kind: "event", id: pickup.id, delete: true },
    { kind: "leg", id: busan.id, delete: true },
  ];
  for (const deletion of deletions) await app.save(tour.id, [deletion]);
  server.clock.advance(MINUTE);
  await tour.edit(tour.owner, pickup.id, { notes: "Gate 3" });
  await tour.addEvent({ legId: busan.id });
  await reconnect(app);
  expect(copyOn(app).events).toHaveLength(2);
  expect(app.state().refused).toMatchObject(Array(2).fill({ reason: "changed_since", isUntold: true }));

  await app.save(tour.id, deletions);
  await app.refresh();
  expect((await tour.read()).events).toEqual([]);
});

test("a refused edit is set aside with its text and the reason, and the queue goes on", async () => {
  const { app, tour, pickup, copyOn, editOn } = await onTour();
  const show = await tour.addEvent({
    type: "show",
    startLocal: "2027-09-10T20:00",
    timezone: "Europe/London",
  });
  await app.refresh();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Bring passports" });
  await editOn(app, { startLocal: "2027-09-10T20:30" }, show.id);
  await tour.owner.delete(`${tour.path}/events/${pickup.id}`);
  await reconnect(app);

  const again = await app.relaunch();
  await again.refresh();
  expect((await tour.read()).events).toMatchObject([{ id: show.id, startLocal: "2027-09-10T20:30" }]);
  expect(copyOn(again).events).toHaveLength(1);
  expect(again.requests.filter(isEdit)).toEqual([]);
  const change = { set: { notes: "Bring passports" }, subject: { title: pickup.title } };
  expect(again.state()).toMatchObject({ queue: [], refused: [{ reason: "event_deleted", change }] });
  await again.discardEdit(again.state().refused[0].id);
  expect((await again.relaunch()).state().refused).toEqual([]);
});

test("the edits that depend on a refused one are set aside with it, unsent", async () => {
  const { app, tour, mina, copyOn, addOn, editOn } = await onTour();
  app.moveTo(noSignal);
  const legId = app.newId();
  await app.save(tour.id, [{ kind: "leg", id: legId, before: null, after: aLeg({ city: "Busan" }) }]);
  await editOn(app, { notes: "Platform 4" }, await addOn(app, { legId, title: "KTX" }));
  await tour.owner.patch(`${tour.path}/members/${mina.id}`, { role: "member" });
  await reconnect(app);

  expect(app.state().refused.map(({ reason, change }) => `${reason} ${change.subject.title}`)).toEqual([
    "forbidden Busan",
    "forbidden KTX",
    "forbidden KTX",
  ]);
  expect(app.requests.filter(isEdit)).toHaveLength(1);
  expect([copyOn(app).legs.length, copyOn(app).events.length]).toEqual([1, 1]);
});
