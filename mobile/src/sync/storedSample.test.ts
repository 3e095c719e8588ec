import { tourReadSchema } from "@lobbycall/domain/schemas/tourRead";
import { expect, test, vi } from "vitest";

import sample from "./testing/device-v1.json";
import { createHardware, launch, noSignal } from "./testing/phone";

// The sample is what release 1.0 left on a phone. Never edit it: a new format adds its own beside it.
async function launchOnSample() {
  const phone = {
    ...createHardware("", () => 0),
    stored: new Map(Object.entries(sample.storage)),
    network: noSignal,
  };
  await phone.secret.write(sample.secret);
  return launch(phone);
}

test("the cache, queue, preferences and session of version 1 still open", async () => {
  const state = (await launchOnSample()).state();

  expect(state).toMatchObject({
    session: "signedIn",
    connection: { serverUrl: "https://tour.example.com" },
    me: { user: { displayName: "Mina" } },
    preferences: { locale: "ko", mapsApps: { KR: "naver" } },
    tours: [{ name: "봄 투어" }],
    refused: [{ reason: "event_deleted", change: { set: { notes: "Bring passports" } } }],
    conflicts: [{ conflict: { yours: "2027-03-05T07:30", theirs: "2027-03-05T08:15" } }],
  });
  expect(state.queue.map(({ change }) => [change.kind, "delete" in change])).toEqual([
    ["tour", false],
    ["leg", false],
    ["event", false],
    ["event", true],
    ["leg", true],
  ]);
  expect(state.unreadableEdits).toEqual([]);
  // This fails for a later field that has no empty value: give it a default.
  const whole = { ...Object.values(state.confirmed)[0], full: true, removed: [] };
  expect(tourReadSchema.parse(whole)).toEqual(whole);
  expect(Object.values(state.copies)).toMatchObject([
    {
      legs: [{ city: "Seoul" }, { city: "부산" }],
      events: [{ startLocal: "2027-03-05T08:15" }, { title: "KTX" }],
      members: [{}, {}],
      documents: [{ fileName: "탑승권.pdf" }],
      unseenChanges: 0,
    },
  ]);
});

test("a tab that still runs release 1.0 finds its own user's session ended, and so keeps the saved files", async () => {
  const app = await launchOnSample();
  const { version, value } = JSON.parse(sample.secret);
  await vi.waitUntil(async () => (await app.phone.secret.read()) !== sample.secret, 10_000);
  expect(JSON.parse(await app.phone.secret.read())).toMatchObject({
    version,
    value: { ...value, token: null },
  });
  expect((await app.relaunch()).state()).toMatchObject({
    session: "signedIn",
    connection: { token: value.token },
  });
});

test("a 1.0 tab that signs in again is stopped again, and newer tabs then leave the session alone", async () => {
  const app = await launchOnSample();
  const { phone } = app;
  const tabs = [app, await launch(phone)];
  const wakeTabs = () => Promise.all(tabs.map(({ store }) => store.load()));
  await wakeTabs();
  await phone.secret.write(sample.secret);
  const write = vi.spyOn(phone.secret, "write");
  await wakeTabs();
  await wakeTabs();
  expect(write.mock.calls.map(([text]) => JSON.parse(text).value)).toMatchObject([
    { token: null, liveToken: JSON.parse(sample.secret).value.token },
  ]);
});
