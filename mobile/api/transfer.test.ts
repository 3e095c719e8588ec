import { afterEach, expect, test, vi } from "vitest";

import { importsApi } from "./imports";
import { watchTransfer } from "./transfer";
import { pickedBlob } from "./upload";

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

test.each([
  ["is waited for while a busy server reads it", 1, 150_000],
  ["that stops half way is given up as soon as any file", 0.5, 30_000],
])("a spreadsheet %s", (_, progress, patienceMs) => {
  vi.useFakeTimers();
  let request;
  const http = { json: (_answer, config) => new Promise(() => (request = config)) };
  void importsApi(http).readSheet("tour", pickedBlob(new Blob(["Date"]), "routing.csv"), {});
  request.onUploadProgress({ progress });
  vi.advanceTimersByTime(patienceMs - 1);
  expect(request.signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(request.signal.aborted).toBe(true);
});
