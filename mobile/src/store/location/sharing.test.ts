import { isRunning } from "@lobbycall/domain/location/share";
import { Refusal } from "@lobbycall/domain/refusal";
import { aCopy, OWNER_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import { HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { Unreachable } from "../../../api/unreachable";
import { createSeededStore } from "../seededStore";
import { followSharing, readHeldShare, startSharing, stopSharing } from "./sharing";

const here = { lat: 37.5, lng: 127, accuracyM: 10 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const OTHER_TOUR_ID = "another tour";
const TABLETS = { tourId: TOUR_ID, expiresAt: null };

/** A phone, and a server that holds one share behind a network that can fail in either direction. */
function setUp() {
  const server = { share: null, network: "working", refusal: null };
  const served = (work) =>
    vi.fn(async (...args) => {
      if (server.network === "down") throw new Unreachable();
      return work(...args);
    });
  const locations = {
    readMine: served(() => server.share),
    start: served((tourId, { expiresAt }) => {
      if (server.refusal) throw new Refusal(server.refusal);
      if (server.network !== "losing starts") server.share = { tourId, expiresAt };
      if (server.network !== "working") throw new Unreachable();
    }),
    move: served((tourId) => server.share?.tourId === tourId || Promise.reject(new Refusal("not_found"))),
    stop: served((tourId, { onlyThisDevice }) => {
      if (server.share?.tourId === tourId && !(onlyThisDevice && server.share === TABLETS))
        server.share = null;
    }),
  };
  const app = createSeededStore({
    me: { user: { id: OWNER_ID } },
    copies: [aCopy()],
    now: () => Date.now(),
    backend: { locations, server: { info: served(() => ({})) } },
  });
  const tracker = {
    isOn: false,
    start: async (report) => void Object.assign(tracker, { isOn: true, report }),
    stop: async () => void (tracker.isOn = false),
  };
  followSharing(app, tracker, () => ({}));
  return { app, server, locations, tracker, stored: () => app.getState().preferences.locationShare };
}

async function sharing(hours) {
  const phone = setUp();
  await startSharing(phone.app, TOUR_ID, hours, here);
  await vi.advanceTimersByTimeAsync(0);
  expect(phone.tracker.isOn).toBe(true);
  return phone;
}

it("a share ends at its expiry even when the app's timers were asleep", async () => {
  const { locations, tracker } = await sharing(1);
  await tracker.report(here);
  vi.setSystemTime(Date.now() + HOUR);
  await tracker.report(here);
  await vi.advanceTimersByTimeAsync(0);
  expect(locations.move).toHaveBeenCalledTimes(1);
  expect(tracker.isOn).toBe(false);
});

it("turned off without signal, it stops at once, and the server is told when it can be", async () => {
  const { app, locations, tracker } = await sharing(null);
  locations.stop.mockRejectedValueOnce(new Unreachable());
  stopSharing(app, TOUR_ID);
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(false);
  await vi.advanceTimersByTimeAsync(MINUTE);
  await tracker.report(here);
  expect(locations.stop).toHaveBeenCalledTimes(2);
  expect(locations.move).not.toHaveBeenCalled();
  expect(app.getState().preferences.locationShare).toBeNull();
});

it("it stops when the server has ended it, as on removal from the tour", async () => {
  const { locations, tracker } = await sharing(null);
  locations.move.mockRejectedValue(new Refusal("not_found"));
  await tracker.report(here);
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(false);
});

it("it stops on signing out", async () => {
  const { app, tracker } = await sharing(8);
  await app.actions.signOut();
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(false);
});

it("a first start whose reply was lost is taken back", async () => {
  const { app, server, tracker, stored } = setUp();
  server.network = "losing replies";
  await expect(startSharing(app, TOUR_ID, null, here)).rejects.toThrow(Unreachable);
  await vi.advanceTimersByTimeAsync(0);
  expect([server.share, stored(), tracker.isOn]).toEqual([null, null, false]);
});

it("an off that arrives late does not end the share that another device began after it", async () => {
  const { app, server, stored } = await sharing(8);
  server.network = "down";
  stopSharing(app, TOUR_ID);
  await vi.advanceTimersByTimeAsync(MINUTE);
  Object.assign(server, { share: TABLETS, network: "working" });
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect([server.share, stored()]).toEqual([TABLETS, null]);
});

it("another device's share outlasts a start whose request was lost, and ends with Stop", async () => {
  const { app, server } = setUp();
  Object.assign(server, { share: TABLETS, network: "losing starts" });
  await expect(startSharing(app, TOUR_ID, 8, here)).rejects.toThrow(Unreachable);
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(server.share).toBe(TABLETS);
  stopSharing(app, TOUR_ID);
  await vi.advanceTimersByTimeAsync(0);
  expect(server.share).toBeNull();
});

it.each([
  ["8 h with no signal", TOUR_ID, { network: "down" }],
  ["8 h, when the request is lost,", TOUR_ID, { network: "losing starts" }],
  ["another tour's switch, when the reply is lost,", OTHER_TOUR_ID, { network: "losing replies" }],
  ["an archived tour's switch", OTHER_TOUR_ID, { refusal: "tour_archived" }],
])("tapping %s does not end the running share", async (_, tourId, trouble) => {
  const { app, server, tracker, stored } = await sharing(1);
  Object.assign(server, trouble);
  await expect(startSharing(app, tourId, 8, here)).rejects.toThrow();
  server.network = "working";
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect([tracker.isOn, stored()]).toEqual([true, server.share]);
});

it("an answer that the server holds no share ends it, unless it was asked for before the share began", async () => {
  const { app, server, locations, tracker } = await sharing(1);
  let answer;
  locations.readMine.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const early = readHeldShare(app);
  await startSharing(app, TOUR_ID, 8, here);
  answer(null);
  await early;
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(true);

  server.share = null;
  await readHeldShare(app);
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(false);
});

it.each([1, 2, 3, 4, 5])(
  "whatever is tapped and lost, the phone knows of any share that it left on the server (seed %i)",
  async (seed) => {
    const pick = (choices) => choices[(seed = (seed * 48_271) % 2_147_483_647) % choices.length];
    const { app, server, tracker, stored } = setUp();
    const steps = [
      () => (server.network = pick(["working", "down", "losing starts", "losing replies"])),
      () => (server.refusal = pick([null, null, "tour_archived"])),
      () => startSharing(app, pick([TOUR_ID, OTHER_TOUR_ID]), pick([1, 8, null]), here).catch(String),
      () => stored() && stopSharing(app, stored().tourId),
      () => tracker.isOn && tracker.report(here),
      () => vi.advanceTimersByTimeAsync(20 * MINUTE),
    ];
    for (let step = 0; step < 400; step++) {
      await pick(steps)();
      await vi.advanceTimersByTimeAsync(pick([0, 15_000]));
      if (server.share) expect(stored()).not.toBeNull();
      expect(tracker.isOn).toBe(stored() !== null && isRunning(stored(), Date.now()));
    }
    server.network = "working";
    await vi.advanceTimersByTimeAsync(MINUTE);
    expect(stored()).toEqual(server.share);
  },
);
