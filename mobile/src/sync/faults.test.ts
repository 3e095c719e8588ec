import { MINUTE } from "@lobbycall/domain/time/dates";
import { expect, test, vi } from "vitest";

import { comparable, setUpCrew } from "./testing/crew";
import { answering, isEdit, launch, losingReplies, noSignal, working } from "./testing/phone";

const { server, appOf, signIn, endSession, onTour } = setUpCrew();

const hanging = () => new Promise<never>(() => {});
const offline = ({ online }) => !online;
const caughtUp = ({ online, queue }) => online && queue.length === 0;

test("an edit whose reply was lost takes effect once, however often it is sent", async () => {
  const { app, tour, copyOn, addOn, feed } = await onTour();
  const joon = await appOf(await tour.join("member"));
  const notified = vi.fn();
  joon.store.onChanges(notified);
  app.phone.network = losingReplies;
  await addOn(app, { title: "Van to the arena", startLocal: "2027-08-06T14:00", timezone: "Asia/Tokyo" });
  await app.until(offline);
  const again = await app.relaunch();
  await again.until(offline);
  expect(copyOn(again).events).toHaveLength(2);
  again.moveTo(working);
  await Promise.all([again.refresh(), joon.refresh()]);

  expect([...app.requests, ...again.requests].filter(isEdit).length).toBeGreaterThanOrEqual(3);
  expect(await feed()).toEqual(["Mina: null → Van to the arena"]);
  expect(again.state()).toMatchObject({ queue: [], conflicts: [], refused: [] });
  expect([copyOn(joon).events.length, copyOn(joon).unseenChanges, notified.mock.calls.length]).toEqual([
    2, 1, 1,
  ]);
});

test("an app that is killed in the middle of its queue goes on in order", async () => {
  const { app, editOn, feed } = await onTour();
  app.moveTo(noSignal);
  for (const notes of ["A", "B", "C"]) await editOn(app, { notes });
  await new Promise((killed) =>
    app.moveTo((request, send) =>
      request.data?.includes('"set":{"notes":"B"}') ? send().then(killed).then(hanging) : send(),
    ),
  );
  app.phone.network = working;
  await (await app.relaunch()).refresh();
  expect(await feed()).toEqual(["Mina: null → A", "Mina: A → B", "Mina: B → C"]);
});

test("a 401 keeps the itinerary and the edits, which are sent after signing in again", async () => {
  const { app, mina, eventOn, editOn, feed } = await onTour();
  const wiped = vi.fn();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door" });
  await endSession(app);
  app.moveTo(working);
  await app.until(({ session }) => session === "expired");

  const again = await app.relaunch();
  again.store.onWipe(wiped);
  await again.until(({ session }) => session === "expired");
  expect([eventOn(again).notes, again.state().queue.length]).toEqual(["Side door", 1]);
  await signIn(again, mina);
  expect(await feed()).toEqual(["Mina: null → Side door"]);
  expect(wiped).not.toHaveBeenCalled();
});

test("a 429 only delays an edit", async () => {
  const { app, editOn, feed } = await onTour();
  const tooOften = answering(429, { error: { code: "too_often", message: "" } }, { "retry-after": "1" });
  app.phone.network = (request, send) =>
    app.requests.filter(isEdit)[0] === request ? tooOften(request, send) : send();
  await editOn(app, { notes: "Side door" });
  await app.until(caughtUp);
  expect([await feed(), app.state().refused]).toEqual([["Mina: null → Side door"], []]);
  expect(app.requests.filter(isEdit)).toHaveLength(2);
});

test.each([200, 302, 401, 403, 404, 511])(
  "a hotel's login page that answers %i is being offline",
  async (status) => {
    const { app, tour, pickup, copyOn, addOn, feed } = await onTour();
    app.phone.network = answering(status, "<html>Welcome to Hotel Maru</html>");
    await app.save(tour.id, [{ kind: "event", id: pickup.id, delete: true }]);
    await app.until(offline);
    await addOn(app, { title: "Van" });
    await app.refresh();
    expect(app.state()).toMatchObject({ session: "signedIn", online: false, queue: [{}, {}], refused: [] });
    expect(copyOn(app).events).toMatchObject([{ title: "Van" }]);
    app.moveTo(working);
    await app.until(caughtUp);
    expect(await feed()).toEqual([`Mina: ${pickup.title} → null`, "Mina: null → Van"]);
  },
);

test("a launch waits for no request, and a new network does not wait for one that hangs", async () => {
  const { app, tour, pickup, eventOn } = await onTour();
  app.phone.network = hanging;
  const again = await app.relaunch();
  expect(eventOn(again)).toEqual(pickup);
  await tour.edit(tour.owner, pickup.id, { notes: "Side door" });
  await again.until(offline);
  again.moveTo(working);
  await again.until(caughtUp);
  expect(eventOn(again).notes).toBe("Side door");
});

test("reopened with no network, the app shows the stored day and its age, and catches up by itself", async () => {
  const { app, tour, pickup, copyOn, eventOn } = await onTour();
  const syncedAt = server.clock.now();
  app.kill();
  app.phone.network = noSignal;
  server.clock.advance(20 * MINUTE);
  await tour.edit(tour.owner, pickup.id, { startLocal: "2027-03-05T07:30" });
  const again = await app.relaunch();
  await again.until(offline);
  expect(again.state()).toMatchObject({ session: "signedIn", updatedAt: { [tour.id]: syncedAt } });
  expect(eventOn(again).startLocal).toBe("2027-03-05T08:00");

  again.phone.network = working;
  await again.until(caughtUp);
  expect([eventOn(again).startLocal, copyOn(again).unseenChanges]).toEqual(["2027-03-05T07:30", 1]);
});

test("a change that was shown is still there if the app is closed that instant", async () => {
  const { app, tour, pickup, eventOn } = await onTour();
  app.store.subscribe(() => eventOn(app).notes && app.kill());
  await tour.edit(tour.owner, pickup.id, { notes: "Side door" });
  await app.until(() => eventOn(app).notes);
  app.phone.network = noSignal;
  expect(eventOn(await app.relaunch()).notes).toBe("Side door");
});

test("a full storage refuses all of a save, shows none of it, and still shows news", async () => {
  const { app, tour, pickup, eventOn } = await onTour();
  const edit = (notes) => ({ kind: "event", id: pickup.id, before: pickup, after: { ...pickup, notes } });
  const storedAt = server.clock.now();
  app.phone.room = 600;
  await expect(app.save(tour.id, [edit("Fits"), edit("Does not")])).rejects.toMatchObject({
    code: "device_full",
  });
  expect([eventOn(app).notes, app.state().queue]).toEqual([null, []]);

  server.clock.advance(MINUTE);
  await tour.edit(tour.owner, pickup.id, { title: "Van" });
  await app.refresh();
  expect(eventOn(app).title).toBe("Van");
  app.phone.network = noSignal;
  const again = await app.relaunch();
  expect([eventOn(again), again.state().queue, again.state().updatedAt[tour.id]]).toEqual([
    pickup,
    [],
    storedAt,
  ]);
});

test.each([
  ["the list", /cache\/list$/, "{"],
  ["a head", /cache\/.*\/head$/, '{"version":1,"value":{}}'],
  ["the pieces", /cache\/.*\/[\w-]{36}$/, "[{}]"],
  ["a later format", /cache\//, '{"version":99,"value":[]}'],
])("a cache that is damaged in %s is fetched again, and costs no edit", async (_, keys, damage) => {
  const { app, tour, mina, copyOn, editOn, feed } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door" });
  for (const key of app.phone.stored.keys()) if (keys.test(key)) app.phone.stored.set(key, damage);
  const again = await app.relaunch();
  expect([copyOn(again), again.state().queue.length]).toEqual([undefined, 1]);
  again.moveTo(working);
  await again.refresh();
  expect(await feed()).toEqual(["Mina: null → Side door"]);
  expect(comparable(copyOn(await again.relaunch()))).toEqual(comparable(await tour.read(mina)));
});

test("two tabs show each other's edits, and each edit takes effect once", async () => {
  const { app, tour, mina, copyOn, eventOn, editOn, feed } = await onTour();
  app.moveTo(noSignal);
  const other = await launch(app.phone);
  await Promise.all([editOn(app, { notes: "Side door" }), editOn(other, { locationName: "Lobby" })]);
  await Promise.all([app, other].map((tab) => tab.until(({ queue }) => queue.length === 2)));
  expect(eventOn(other)).toMatchObject({ notes: "Side door", locationName: "Lobby" });

  app.phone.network = working;
  await Promise.all([app.refresh(), other.refresh()]);
  expect((await feed()).sort()).toEqual(["Mina: null → Lobby", "Mina: null → Side door"]);
  other.kill();
  app.phone.network = noSignal;
  expect(comparable(copyOn(await app.relaunch()))).toEqual(comparable(await tour.read(mina)));
});
