import { afterEach, expect, test, vi } from "vitest";

import { watchTransfer } from "./transfer";

afterEach(() => vi.useRealTimers());

test("a slow transfer goes on for as long as it moves, and is given up once it stands still", () => {
  vi.useFakeTimers();
  let request;
  void watchTransfer("onUploadProgress", {}, (config) => new Promise(() => (request = config)));
  for (let step = 1; step < 10; step++) {
    vi.advanceTimersByTime(29_000);
    request.onUploadProgress({ progress: step / 10 });
  }
  expect(request.signal.aborted).toBe(false);
  vi.advanceTimersByTime(30_000);
  expect(request.signal.aborted).toBe(true);
});
