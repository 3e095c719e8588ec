import { Refusal } from "@lobbycall/domain/refusal";
import { aCopy, OWNER_ID, TOUR_ID } from "@lobbycall/domain/testing/records";
import { HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { Unreachable } from "../../../api/unreachable";
import { createSeededStore } from "../seededStore";
import { followSharing, startSharing, stopSharing } from "./sharing";

const here = { lat: 37.5, lng: 127, accuracyM: 10 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function sharing(hours) {
  const locations = {
    start: vi.fn(async () => {}),
    move: vi.fn(async () => {}),
    stop: vi.fn(async () => {}),
  };
  const app = createSeededStore({
    me: { user: { id: OWNER_ID } },
    copies: [aCopy()],
    now: () => Date.now(),
    backend: { locations },
  });
  const tracker = {
    isOn: false,
    start: async (report) => void Object.assign(tracker, { isOn: true, report }),
    stop: async () => void (tracker.isOn = false),
  };
  followSharing(app, tracker, () => ({}));
  await startSharing(app, TOUR_ID, hours, here);
  await vi.advanceTimersByTimeAsync(0);
  expect(tracker.isOn).toBe(true);
  return { app, locations, tracker };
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

it("a start whose reply was lost is taken back", async () => {
  const { app, locations } = await sharing(1);
  locations.start.mockRejectedValue(new Unreachable());
  await expect(startSharing(app, TOUR_ID, null, here)).rejects.toThrow(Unreachable);
  expect(locations.stop).toHaveBeenCalledWith(TOUR_ID);
});
