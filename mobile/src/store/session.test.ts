import { aCopy, anEvent, OWNER_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { createSeededStore } from "./seededStore";
import { setUpCrew } from "../sync/testing/crew";
import { answering, launch, noSignal, working } from "../sync/testing/phone";

const { server, newApp, appOf, signIn, endSession, onTour } = setUpCrew();

const ofUsers = (app) => [...app.phone.stored.keys()].filter((key) => !key.startsWith("preferences/"));

function wipesOf(app) {
  const wiped: unknown[] = [];
  app.store.onWipe((tourId) => wiped.push(tourId));
  return wiped;
}

test.each([
  ["online", working],
  ["offline", noSignal],
])("signing out %s wipes the device in every tab, and keeps the language", async (_, network) => {
  const { app, editOn } = await onTour();
  const other = await launch(app.phone);
  const wiped = wipesOf(app);
  app.moveTo(network);
  app.setLocale("ko");
  app.setPreference("notifyOnDevice", true);
  await editOn(app, { notes: "Side door" });
  await app.signOut();
  await other.until(({ session }) => session === "signedOut");

  expect([ofUsers(app), wiped]).toEqual([[], [null]]);
  expect(await app.phone.secret.read()).toEqual(
    network === working ? null : expect.not.stringContaining('"me"'),
  );
  const signedOut = { me: null, tours: [], queue: [], preferences: { locale: "ko", notifyOnDevice: false } };
  expect([other.state(), (await app.relaunch()).state()]).toMatchObject([signedOut, signedOut]);
});

test("a launch that brings no news keeps the user and the tours as they are, so no screen is drawn again", async () => {
  const { app, tour, mina, copyOn } = await onTour();
  await mina.put(`${tour.path}/changes/seen`, { changedAt: copyOn(app).cursor });
  await app.refresh();
  app.moveTo(noSignal);
  const again = await app.relaunch();
  const before = again.state();
  again.moveTo(working);
  await again.refresh();

  expect(again.state().online).toBe(true);
  for (const part of ["me", "tours", "copies", "preferences"]) expect(again.state()[part]).toBe(before[part]);
});

test("signing out ends the session on the server", async () => {
  const app = await appOf(await server.signIn());
  const { backend } = app.state();
  await app.signOut();
  await expect(backend.me.read()).rejects.toMatchObject({ code: "unauthorized" });
  expect(app.state().session).toBe("signedOut");
});

test("whoever signs in after a 401 gets nothing of the user before, and sends none of their edits", async () => {
  const { app, tour, eventOn, editOn, feed } = await onTour();
  const wiped = wipesOf(app);
  await endSession(app);
  await editOn(app, { notes: "Mina's" });
  await app.until(({ session }) => session === "expired");
  await signIn(app, tour.owner);
  expect([eventOn(app).notes, await feed(), wiped]).toEqual([null, [], [null]]);
  expect(ofUsers(app).filter((key) => !key.includes(tour.owner.id))).toEqual([]);
});

test("another server is checked first, is remembered, and never gets the token", async () => {
  const { app } = await onTour();
  const elsewhere = "https://tour.example.com";
  const isElsewhere = ({ baseURL }) => baseURL.startsWith(elsewhere);
  const serving = (page) => (request, send) =>
    isElsewhere(request) ? answering(200, page)(request, send) : send();
  app.phone.network = serving("<html>Parked</html>");
  await expect(app.chooseServer(elsewhere)).rejects.toMatchObject({ code: "offline" });
  expect(app.state().session).toBe("signedIn");

  app.phone.network = serving({ product: "lobbycall", version: "1", appleSignIn: false, tileUrl: null });
  await app.chooseServer(elsewhere);
  expect((await app.relaunch()).state().connection).toEqual({ serverUrl: elsewhere, token: null });
  expect(app.requests.filter(isElsewhere).map(({ headers }) => headers.has("Authorization"))).toEqual([
    false,
    false,
  ]);
});

test("removal from a tour wipes it, but for what I typed and could not send", async () => {
  const { app, tour, mina, editOn } = await onTour({ address: "Stage door 4" });
  const wiped = wipesOf(app);
  app.moveTo(noSignal);
  await editOn(app, { notes: "Bring passports" });
  await tour.owner.delete(`${tour.path}/members/${mina.id}`);
  app.moveTo(working);
  await app.refresh();
  expect(app.state()).toMatchObject({
    tours: [],
    queue: [],
    refused: [{ change: { set: { notes: "Bring passports" } } }],
  });
  expect([app.state().copies, wiped]).toEqual([{}, [tour.id]]);
  expect([...app.phone.stored.values()].join()).not.toContain("Stage door 4");
});

test("a tour that is deleted while I watch it goes at once", async () => {
  const { app, tour } = await onTour();
  await tour.owner.delete(tour.path);
  await app.until(({ tours }) => tours.length === 0);
  await expect.poll(() => ofUsers(app).join()).not.toContain(tour.id);
});

test("a tour that I create or join is on the device and current when the action resolves", async () => {
  const { app, tour } = await onTour();
  const id = await app.createTour({ name: "Autumn", defaultTimezone: "Europe/Berlin" });
  expect(app.state()).toMatchObject({ chosenTourId: id, copies: { [id]: { tour: { name: "Autumn" } } } });
  await app.setTourStatus(id, "archived");
  await app.leaveTour(tour.id);
  expect(app.state()).toMatchObject({ chosenTourId: null, tours: [{ id, status: "archived" }] });

  await app.joinTour(await tour.invite("member"));
  expect(app.state()).toMatchObject({
    chosenTourId: tour.id,
    copies: { [tour.id]: { tour: { role: "member" } } },
  });
  app.phone.network = noSignal;
  const again = await app.relaunch();
  await again.until(({ copies }) => copies[id]);
  expect(again.state()).toMatchObject({ chosenTourId: null, preferences: { lastOpenedTourId: tour.id } });
  again.phone.network = working;
  await again.deleteTour(id);
  expect(Object.keys(again.state().copies)).toEqual([tour.id]);
});

test("a language chosen while signed out or offline reaches the server, and from there my other devices", async () => {
  const mina = await server.signIn();
  const localeOnServer = async () => (await mina.get("/me")).body.user.locale;
  const app = await newApp();
  app.setLocale("ko");
  await signIn(app, mina);
  expect([await localeOnServer(), (await appOf(mina)).state().preferences.locale]).toEqual(["ko", "ko"]);

  app.moveTo(noSignal);
  app.setLocale("en");
  expect(await localeOnServer()).toBe("ko");
  const again = await app.relaunch();
  again.moveTo(working);
  await expect.poll(localeOnServer).toBe("en");
});

test("deleting the account wipes the device", async () => {
  const app = await appOf(await server.signIn());
  await app.updateProfile({ displayName: "박민아" });
  expect(app.state().me.user.displayName).toBe("박민아");
  await app.deleteAccount();
  expect([app.state().session, ofUsers(app)]).toEqual(["signedOut", []]);
});

test("a seeded store takes edits with nothing left waiting, and has no server", async () => {
  const event = anEvent();
  const store = createSeededStore({
    me: { user: { id: OWNER_ID } },
    copies: [aCopy({ events: [event] })],
    now: () => 0,
  });
  await store.actions.save(TOUR_ID, [
    { kind: "event", id: event.id, before: event, after: { ...event, notes: "Hi" } },
  ]);
  expect(store.getState()).toMatchObject({
    online: true,
    queue: [],
    copies: { [TOUR_ID]: { events: [{ notes: "Hi" }] } },
  });
  await expect(store.getState().backend.tours.list()).rejects.toMatchObject({ code: "offline" });
});
