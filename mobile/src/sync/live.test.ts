import { aLeg } from "@lobbycall/domain/testing/records";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, onTestFinished, test, vi } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { answering, noSignal, working } from "./testing/phone";
import { planTour } from "../../../server/testing/tours";

const { server, appOf, onTour } = setUpCrew();

const heldBy = (app) =>
  app.requests.filter(({ params, signal }) => params?.wait && !signal.aborted).map(({ url }) => url);

test("an event that is opened with no signal stays seen after a restart, and the server hears of that one alone", async () => {
  const { tour, pickup, mina, app, copyOn } = await onTour();
  await tour.addEvent();
  await tour.edit(tour.owner, pickup.id, { notes: "Side door", carrier: "Kim Bus" });
  await app.refresh();
  app.moveTo(noSignal);
  await app.markSeen(tour.id, copyOn(app).cursor, [pickup.id]);
  const again = await app.relaunch();
  expect([copyOn(again).unseenChanges, (await tour.read(mina)).unseenChanges]).toEqual([1, 3]);

  again.moveTo(working);
  await again.refresh();
  expect([copyOn(again).unseenChanges, (await tour.read(mina)).unseenChanges]).toEqual([1, 1]);
});

test("a change shows by itself, and listeners hear of other people's saves alone", async () => {
  const { app, tour, pickup, copyOn, editOn } = await onTour();
  const heard = vi.fn();
  app.store.onChanges(heard);
  await editOn(app, { notes: "Mine" });
  await tour.edit(tour.owner, pickup.id, { startLocal: "2027-03-05T07:30" });
  await app.until(() => copyOn(app).unseenChanges === 1);
  await app.refresh();
  expect(heard.mock.calls).toMatchObject([[tour.id, [{ field: "startLocal", changedByName: "Marcus" }]]]);
});

test("only a visible app holds a request, and it catches up on coming back", async () => {
  const { app, tour, pickup, eventOn } = await onTour();
  await expect.poll(() => heldBy(app)).toEqual([tour.path]);
  app.setVisible(false);
  await tour.edit(tour.owner, pickup.id, { notes: "Side door" });
  expect([heldBy(app), eventOn(app).notes]).toEqual([[], null]);
  app.setVisible(true);
  await app.until(() => eventOn(app).notes === "Side door");
});

test("an edit that is stored once the app is hidden leaves without a timer, which Android stops", async () => {
  const { app, editOn, feed } = await onTour();
  app.setVisible(false);
  await app.refresh();
  const entries = (await feed()).length;
  const { setTimeout } = globalThis;
  vi.stubGlobal("setTimeout", (run, ms = MINUTE, ...rest) => setTimeout(run, ms, ...rest));
  onTestFinished(() => void vi.unstubAllGlobals());
  await editOn(app, { notes: "Side door" });
  await expect.poll(feed).toHaveLength(entries + 1);
});

test("the other tours are read when the list, once a minute, shows a newer cursor", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());
  const { app, tour, mina } = await onTour();
  const other = await planTour(server, mina);
  app.chooseTour(tour.id);
  await app.refresh();
  await other.addEvent();
  expect(heldBy(app)).toEqual([tour.path]);
  app.requests.length = 0;
  vi.advanceTimersByTime(MINUTE);
  await app.until(({ copies }) => copies[other.id].events.length === 1);
  const notHeld = app.requests.filter(({ params }) => !params?.wait);
  expect(notHeld.map(({ url }) => url)).toEqual(["/tours", "/me", other.path]);
});

test.each([
  ["hangs", () => new Promise(() => {})],
  ["fails", answering(502, "Bad Gateway")],
])("another tour whose read %s holds up neither the current one nor the queue", async (_, network) => {
  const { app, tour, pickup, mina, eventOn, editOn, feed } = await onTour();
  const other = await planTour(server, mina);
  // It is the current one when its read begins.
  app.chooseTour(other.id);
  app.moveTo((request, send) => (request.url === other.path ? network(request, send) : send()));
  await vi.waitUntil(() => app.requests.some(({ url }) => url === other.path), 20_000);
  app.chooseTour(tour.id);

  await editOn(app, { notes: "Side door" });
  await app.until(({ queue }) => queue.length === 0);
  await tour.edit(tour.owner, pickup.id, { title: "Van" });
  await app.until(({ online }) => online && eventOn(app).title === "Van");
  expect(await feed()).toHaveLength(2);
});

test("a promoter loses an event the moment that it is disconnected, from the storage too", async () => {
  const { tour, pickup, copyOn } = await onTour();
  const promoter = await tour.join("promoter");
  await tour.edit(tour.owner, pickup.id, { connectedUserIds: [promoter.id] });
  const app = await appOf(promoter);
  expect(copyOn(app).events).toHaveLength(1);
  await tour.edit(tour.owner, pickup.id, { connectedUserIds: [] });
  await app.until(() => copyOn(app).events.length === 0);
  await expect.poll(() => [...app.phone.stored.values()].join()).not.toContain(pickup.title);
});

test("changes can be marked seen offline, and the mark follows to my other devices", async () => {
  const { app, tour, pickup, mina, copyOn } = await onTour();
  await tour.edit(tour.owner, pickup.id, { notes: "Seen" });
  await app.refresh();
  app.moveTo(noSignal);
  await app.markSeen(tour.id, copyOn(app).changes[0].changedAt);
  const again = await app.relaunch();
  expect([copyOn(again).unseenChanges, again.state().queue]).toEqual([0, []]);

  await tour.edit(tour.owner, pickup.id, { notes: "Not seen" });
  again.moveTo(working);
  await again.refresh();
  expect([copyOn(again).unseenChanges, copyOn(await appOf(mina)).unseenChanges]).toEqual([1, 1]);
});

test("edits of legs and of the tour show at once, as the server will decide them", async () => {
  const { app, tour, mina, copyOn } = await onTour();
  const before = copyOn(app).tour;
  app.moveTo(noSignal);
  await app.save(tour.id, [
    { kind: "tour", before, after: { ...before, name: "봄 투어" } },
    {
      kind: "leg",
      id: app.newId(),
      before: null,
      after: aLeg({ startDate: "2027-04-01", endDate: "2027-04-02" }),
    },
    { kind: "leg", id: tour.legId, delete: true },
  ]);
  const expected = {
    tour: { name: "봄 투어", startDate: "2027-04-01" },
    legs: [{ endDate: "2027-04-02" }],
    events: [],
  };
  expect([copyOn(app), app.state().tours]).toMatchObject([expected, [expected.tour]]);
  app.moveTo(working);
  await app.refresh();
  expect(copyOn(app)).toMatchObject(expected);
  expect(comparable(copyOn(app))).toEqual(comparable(await tour.read(mina)));
});

test("a saved value never flickers back, and what did not change stays the same object", async () => {
  const { app, tour, copyOn, eventOn, editOn } = await onTour();
  const show = await tour.addEvent({ type: "show" });
  await app.refresh();
  const untouched = () => [eventOn(app, show.id), copyOn(app).legs, copyOn(app).members, app.state().tours];
  const before = untouched();
  await editOn(app, { notes: "Side door" });
  const shown = new Set();
  app.store.subscribe(() => shown.add(eventOn(app).notes));
  await app.refresh();
  expect([...shown]).toEqual(["Side door"]);
  untouched().forEach((part, index) => expect(part).toBe(before[index]));

  const { copies } = app.state();
  await editOn(app, { notes: "Side door" });
  await app.refresh();
  expect(app.state().copies).toBe(copies);
});
