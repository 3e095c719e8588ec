import { DAY } from "@lobbycall/domain/time/dates";
import { expect, test, vi } from "vitest";

import { signInSweep } from "../../../server/features/account/sweep";
import { clientOf, ok, outcome } from "../../../server/testing/client";
import { setUpCrew } from "../sync/testing/crew";
import { answering, noSignal, working } from "../sync/testing/phone";

const { server, appOf, signIn, endSession, onTour } = setUpCrew();

const HERE = { lat: 37.5, lng: 127, accuracyM: 10, expiresAt: null };
const soon = (check) => vi.waitFor(check, 10_000);
const sessionOf = (app) => clientOf(server.app, app.state().connection.token);

async function expectWiped({ phone, state }) {
  await soon(async () => expect(await phone.secret.read()).toBeNull());
  expect([...phone.stored.keys()].filter((key) => key.startsWith("accounts/"))).toEqual([]);
  expect(state()).toMatchObject({ session: "signedOut", tours: [], queue: [] });
}

test("a sign-out with no signal ends the session and its share at the next network, past a restart and a hotel's login page", async () => {
  const { app, tour } = await onTour();
  const session = sessionOf(app);
  await ok(session.put(`${tour.path}/location`, HERE));
  app.moveTo(noSignal);
  await app.signOut();
  expect(await app.phone.secret.read()).not.toMatch(/Mina|@/);

  app.phone.network = answering(401, "<html>Log in</html>");
  const again = await app.relaunch();
  await soon(() => expect(again.requests).toHaveLength(1));
  expect([again.state().session, await outcome(session.get("/me"))]).toEqual(["signedOut", "200"]);
  again.moveTo(working);
  await expectWiped(again);
  expect(await outcome(session.get("/me"))).toBe("401 unauthorized");
  expect(await ok(tour.owner.get(`${tour.path}/locations`))).toEqual({ locations: [] });
});

test("sign-outs that arrive late end neither the session nor the share that came after them", async () => {
  const { app, tour, mina } = await onTour();
  const earlier = [];
  app.phone.network = (request, send) => (request.method === "delete" ? noSignal(request, send) : send());
  for (let round = 0; round < 2; round++) {
    earlier.push(sessionOf(app));
    await app.signOut();
    await signIn(app, mina);
  }
  await ok(sessionOf(app).put(`${tour.path}/location`, HERE));
  app.moveTo(working);
  for (const session of earlier)
    await soon(async () => expect(await outcome(session.get("/me"))).toBe("401 unauthorized"));
  expect((await ok(sessionOf(await app.relaunch()).get("/me/location"))).location).toMatchObject(HERE);
});

test.each([
  ["is signed in", async () => {}],
  [
    "was in a drawer until its session lapsed",
    async () => {
      server.clock.advance(91 * DAY);
      await server.runJobs(signInSweep);
    },
  ],
  [
    "has heard that it was signed out, and kept its edit",
    async (app, mina) => {
      await ok(mina.delete("/auth/sessions"));
      app.moveTo(working);
      await app.until(({ session }) => session === "expired");
      await soon(async () => expect(await app.phone.secret.read()).toContain('"liveToken":null'));
      expect(app.state().queue).toHaveLength(1);
    },
  ],
])("deleting the account wipes another device that %s", async (_, meanwhile) => {
  const { app, mina, editOn } = await onTour();
  app.moveTo(noSignal);
  await editOn(app, { notes: "Side door" });
  await meanwhile(app, mina);
  app.kill();
  await ok((await server.signIn("Mina", mina.email)).delete("/me"));
  app.phone.network = working;
  await expectWiped(await app.relaunch());
});

async function expire(app) {
  await endSession(app);
  app.moveTo(working);
  await app.until(({ session }) => session === "expired");
}

test.each([
  ["signing out", (app) => app.signOut()],
  ["the session ended", expire],
])("a language picked offline before %s is not given to whoever signs in next", async (_, leave) => {
  const [app, joon] = [await appOf(await server.signIn()), await server.signIn("Joon")];
  app.moveTo(noSignal);
  app.setLocale("ko");
  await leave(app);
  app.moveTo(working);
  await signIn(app, joon);
  expect([(await ok(joon.get("/me"))).user.locale, app.state().preferences.locale]).toEqual(["en", "en"]);
});

test("a language picked on the welcome screen is for whoever signs in, also after another's session ended", async () => {
  const [app, joon] = [await appOf(await server.signIn()), await server.signIn("Joon")];
  await expire(app);
  app.setLocale("ko");
  await signIn(app, joon);
  expect((await ok(joon.get("/me"))).user.locale).toBe("ko");
});

test("a session that the keychain kept through a reinstall is ended, and one that was only restarted is not", async () => {
  const app = await appOf(await server.signIn());
  const session = sessionOf(app);
  app.phone.secret.outlivesApp = true;
  const restarted = await app.relaunch();
  expect(restarted.state().session).toBe("signedIn");

  restarted.kill();
  app.phone.stored.clear();
  const reinstalled = await restarted.relaunch();
  expect(reinstalled.state().session).toBe("signedOut");
  await expectWiped(reinstalled);
  expect(await outcome(session.get("/me"))).toBe("401 unauthorized");
});

test("catching up, as the background task does, delivers a sign-out and learns of a deletion with no other cue", async () => {
  const [mina, joon] = [await server.signIn(), await server.signIn("Joon")];
  const [signedOut, lost] = [await appOf(mina), await appOf(joon)];
  const session = sessionOf(signedOut);
  signedOut.moveTo(noSignal);
  await signedOut.signOut();
  signedOut.phone.network = working;
  await signedOut.store.catchUp();
  expect.soft(await outcome(session.get("/me"))).toBe("401 unauthorized");

  await expire(lost);
  await ok(joon.delete("/me"));
  await lost.store.catchUp();
  expect(await lost.phone.secret.read()).toBeNull();
});
