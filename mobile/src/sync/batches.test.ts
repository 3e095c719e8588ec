import { cancellationOf } from "@lobbycall/domain/changes/earlier";
import { anEvent } from "@lobbycall/domain/testing/records";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { answering, isEdit, losingReplies, noSignal, working } from "./testing/phone";

const { server, appOf, onTour } = setUpCrew();

async function reconnect(app) {
  app.moveTo(working);
  await app.refresh();
  return app;
}

/** Three events, on Mina's phone, which has lost its signal. */
async function offlineDay() {
  const scene = await onTour({ title: "Van" });
  const { app, tour, pickup } = scene;
  const day = [pickup, await tour.addEvent({ title: "Doors" }), await tour.addEvent({ title: "Show" })];
  await app.refresh();
  app.moveTo(noSignal);
  const revise = (events, fields) =>
    events.map((before) => ({ kind: "event", id: before.id, before, after: { ...before, ...fields } }));
  const inOrder = ({ events }, field) =>
    day.map(({ title }) => events.find((one) => one.title === title)?.[field]);
  return { ...scene, day, revise, inOrder };
}

test("a cancelled day is one item that shows at once with its reason, outlasts a restart, and reaches a second phone whole", async () => {
  const { app, tour, mina, day, revise, copyOn } = await offlineDay();
  const joon = await appOf(await tour.join("member"));
  const countsSeen = new Set();
  joon.store.subscribe(() => countsSeen.add(copyOn(joon).events.filter(({ cancelled }) => cancelled).length));
  await app.save(tour.id, revise(day, { cancelled: true }), { reason: " Typhoon " });

  const again = await app.relaunch();
  expect(again.state().queue).toHaveLength(1);
  expect(day.map(({ id }) => cancellationOf(copyOn(again), id).reason)).toEqual(Array(3).fill("Typhoon"));
  again.moveTo(losingReplies);
  await again.refresh();
  await reconnect(again);
  await joon.refresh();

  expect(again.requests.filter(isEdit).length).toBeGreaterThan(1);
  expect([...countsSeen].filter((count) => count !== 0)).toEqual([3]);
  expect([copyOn(joon).unseenChanges, cancellationOf(copyOn(joon), day[2].id).reason]).toEqual([
    3,
    "Typhoon",
  ]);
  expect(comparable(copyOn(again))).toEqual(comparable(await tour.read(mina)));
});

test("of a batch, the refused edits are set aside together, each conflict has its notice, and the rest stand", async () => {
  const { app, tour, day, revise, inOrder, copyOn } = await offlineDay();
  await app.save(tour.id, revise(day, { notes: "Mine" }));
  server.clock.advance(MINUTE);
  await tour.edit(tour.owner, day[0].id, { notes: "Theirs" });
  await tour.owner.delete(`${tour.path}/events/${day[1].id}`);
  const again = await (await reconnect(app)).relaunch();

  expect(inOrder(copyOn(again), "notes")).toEqual(["Theirs", undefined, "Mine"]);
  const { order } = again.state().conflicts[0];
  expect(again.state()).toMatchObject({
    queue: [],
    conflicts: [{ change: { id: day[0].id }, conflict: { yours: "Mine", kept: "theirs" } }],
    refused: [
      {
        order,
        isUntold: true,
        reasons: { [day[1].id]: "event_deleted" },
        change: { edits: [{ set: { notes: "Mine" } }] },
      },
    ],
  });
});

test("an undo that waited offline while someone moved one of its events takes back the others only if asked", async () => {
  const { app, tour, day, revise, inOrder } = await offlineDay();
  const [early, late] = ["2027-03-05T08:00", "2027-03-05T08:45"];
  const undo = await app.save(tour.id, revise(day, { startLocal: late }));
  (await reconnect(app)).moveTo(noSignal);
  await tour.edit(tour.owner, day[2].id, { endLocal: "2027-03-05T10:45" });
  server.clock.advance(MINUTE);
  await app.undo(undo);
  await reconnect(app);

  expect(inOrder(await tour.read(), "startLocal")).toEqual([late, late, late]);
  expect(app.state().refused).toMatchObject([{ isUntold: true, reason: "changed_since" }]);
  await app.undoRest(app.state().refused[0].id).then(app.refresh);
  expect(inOrder(await tour.read(), "startLocal")).toEqual([early, early, late]);
  expect(app.state().outbox).toEqual([]);
});

test("a time that was typed on top of an undo is set aside if that undo is held back, and a note is sent", async () => {
  const { app, tour, day, revise, inOrder, editOn } = await offlineDay();
  const late = "2027-03-05T18:00";
  const undo = await app.save(tour.id, revise(day, { startLocal: late }));
  (await reconnect(app)).moveTo(noSignal);
  await tour.edit(tour.owner, day[2].id, { endLocal: "2027-03-05T20:00" });
  server.clock.advance(MINUTE);
  await app.undo(undo);
  await editOn(app, { startLocal: "2027-03-05T07:50" });
  await editOn(app, { notes: "Side door" }, day[1].id);
  await reconnect(app);

  const read = await tour.read();
  expect([inOrder(read, "startLocal"), inOrder(read, "notes")[1]]).toEqual([[late, late, late], "Side door"]);
  expect(app.state().refused).toMatchObject([
    { isUntold: true },
    { isUntold: true, change: { set: { startLocal: "2027-03-05T07:50" } } },
  ]);
});

test("times from a form that was open while a rebooking arrived give way to it, with a notice", async () => {
  const { app, tour, pickup, copyOn } = await onTour();
  await tour.addEvent({ type: "journey_flight", startLocal: "2027-03-05T11:00" });
  const [marcus] = [await appOf(tour.owner), await app.refresh()];
  const { events, cursor } = copyOn(app);
  const movedTo = (van, flight) =>
    events.map((before) => {
      const startLocal = `2027-03-05T${before.id === pickup.id ? van : flight}`;
      return { kind: "event", id: before.id, before, after: { ...before, startLocal } };
    });
  await marcus.save(tour.id, movedTo("17:00", "20:00")).then(marcus.refresh).then(app.refresh);
  server.clock.advance(MINUTE);
  await app.save(tour.id, movedTo("08:20", "11:20"), { cursor }).then(app.refresh);

  expect((await tour.read()).events.map(({ startLocal }) => startLocal.slice(11)).sort()).toEqual([
    "17:00",
    "20:00",
  ]);
  expect(app.state().conflicts.map(({ conflict }) => conflict.kept)).toEqual(["theirs", "theirs"]);
});

test("undoing the deletion of a leg offline shows it at once, and restores its events with their tickets", async () => {
  const { app, tour, day, inOrder, copyOn } = await offlineDay();
  await tour.upload({ eventId: day[0].id });
  await app.undo(await app.save(tour.id, [{ kind: "leg", id: tour.legId, delete: true }]));
  const again = await app.relaunch();
  const shown = copyOn(again);
  await reconnect(again);

  const read = await tour.read();
  expect([shown.events.length, read.legs, inOrder(read, "id")]).toEqual([
    3,
    shown.legs,
    inOrder(shown, "id"),
  ]);
  expect(inOrder(read, "legId")).toEqual(inOrder(shown, "legId"));
  expect([read.documents[0].eventId, again.state().outbox]).toEqual([inOrder(read, "id")[0], []]);
});

test("discarding a new event takes only its own edit out of a later batch", async () => {
  const { app, tour, revise, addOn, copyOn } = await offlineDay();
  await addOn(app, { title: "Party" });
  await app.save(tour.id, revise(copyOn(app).events, { notes: "Late" }));
  await app.discardEdit(app.state().queue[0].id);
  await reconnect(app);
  expect((await tour.read()).events).toMatchObject(Array(3).fill({ notes: "Late" }));
  expect(app.state().outbox).toEqual([]);
});

test("a large batch is stored in pieces that fit a phone's rows, and one past the limit is refused at once", async () => {
  const { app, tour } = await offlineDay();
  const adding = (length, notes) =>
    Array.from({ length }, () => ({
      kind: "event",
      id: app.newId(),
      before: null,
      after: anEvent({ legId: tour.legId, notes }),
    }));
  await expect(app.save(tour.id, adding(2001, null))).rejects.toMatchObject({ code: "too_many_edits" });
  const notes = "가🎸".repeat(3000);
  await app.save(tour.id, adding(110, notes));
  const { stored } = app.phone;
  for (const [key, text] of stored) {
    expect(Buffer.byteLength(text)).toBeLessThan(1.5e6);
    stored.set(key, Buffer.from(text).toString());
  }

  await reconnect(await app.relaunch());
  expect((await tour.read()).events.filter((event) => event.notes === notes)).toHaveLength(110);
  expect([...stored.keys()].filter((key) => key.includes("outbox"))).toEqual([]);
});

test("a save that needs several batches is stored whole or not at all, outlasts a break between them, and has one Undo", async () => {
  const { app, tour, copyOn } = await offlineDay();
  const leg = { kind: "leg", id: app.newId(), before: null, after: copyOn(app).legs[0] };
  const adding = (length, notes) =>
    Array.from({ length }, () => ({
      ...leg,
      kind: "event",
      id: app.newId(),
      after: anEvent({ legId: leg.id, notes }),
    }));
  const save = (...args) => app.save(tour.id, [leg, ...adding(...args)], { maySplit: true });
  const counts = ({ legs, events }) => [legs.length, events.length];

  app.phone.room = 100_000;
  await expect(save(2001, null)).rejects.toMatchObject({ code: "device_full" });
  await expect(save(300, "가".repeat(10_000))).rejects.toMatchObject({ code: "device_full" });
  expect([...app.phone.stored.keys()].filter((key) => key.includes("outbox"))).toEqual([]);

  app.phone.room = Infinity;
  const undo = await save(2001, null);
  let sent = 0;
  app.moveTo((request, send) => (isEdit(request) && ++sent > 1 ? noSignal(request, send) : send()));
  await app.refresh();
  const again = await app.relaunch();
  expect([counts(await tour.read()), counts(copyOn(again))]).toEqual([
    [2, 4],
    [2, 2004],
  ]);
  await reconnect(again);
  expect(counts(await tour.read())).toEqual([2, 2004]);
  await again.undo(undo).then(again.refresh);
  expect([counts(await tour.read()), again.state().outbox]).toEqual([[1, 3], []]);
});

test("deletes that a server without batches cannot take are kept under Not saved", async () => {
  const { app, tour, day, copyOn } = await offlineDay();
  await app.save(
    tour.id,
    day.map(({ id }) => ({ kind: "event", id, delete: true })),
  );
  const notFound = answering(404, { error: { code: "not_found", message: "Not found." } });
  app.moveTo((request, send) => (isEdit(request) ? notFound : working)(request, send));
  await app.refresh();
  expect(app.state().outbox).toMatchObject([{ status: "refused", change: { edits: { length: 3 } } }]);
  expect(copyOn(app).events).toHaveLength(3);
});

test("a cancelled event that is deleted and restored keeps its reason", async () => {
  const { app, tour, pickup, copyOn } = await onTour();
  await tour.edit(tour.owner, pickup.id, { cancelled: true }, { reason: "Typhoon" });
  await tour.owner.delete(`${tour.path}/events/${pickup.id}`);
  await tour.owner.post(`${tour.path}/events/${pickup.id}/restore`);
  await app.refresh();
  expect(cancellationOf(copyOn(app), copyOn(app).events[0].id).reason).toBe("Typhoon");
});
