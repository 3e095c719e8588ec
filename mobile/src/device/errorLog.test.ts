import { Refusal } from "@lobbycall/domain/refusal";
import { beforeEach, expect, test } from "vitest";
import * as z from "zod";

import { errorLog, errorLogText, keepErrorsIn, logError } from "./errorLog";
import { memoryStorage } from "./memoryStorage";
import { Unreachable } from "../../api/unreachable";
import { Unreadable } from "../../api/unreadable";

beforeEach(() => errorLog.setState([], true));

test("an error is kept by its kind and place, without what it quotes", () => {
  const quoted = "mina@example.com\n    at Mina (Namsan.js:1:2)";
  logError("opening a link", new TypeError(`No app for ${quoted}`, { cause: quoted }));
  const answer = { members: { [quoted]: { role: quoted } } };
  const schema = z.object({ members: z.record(z.string(), z.object({ role: z.number() })) });
  logError("reading an answer", new Unreadable(answer, schema.safeParse(answer).error));

  expect(errorLogText()).toMatch(/opening a link: TypeError\n {2}at \S+ errorLog\.test\.ts:\d+/);
  expect(errorLogText()).toContain("invalid_type in members.*.role");
  expect(errorLogText()).not.toMatch(/mina|namsan/i);
});

test.each([
  ["    at save (address at index.android.bundle:1:4711)", "at save index.android.bundle:1:4711"],
  ["save@https://tour.example.com/static/index-3f.js:7:12", "at save index-3f.js:7:12"],
])("the frame %s is kept without its server", (stack, kept) => {
  logError("saving", { name: "Error", stack });
  expect(errorLog.getState()[0].text).toBe(`saving: Error\n  ${kept}`);
});

test("being offline or refused is no error", () => {
  for (const error of [new Unreachable(), new Refusal("forbidden")]) logError("saving", error);
  expect(errorLogText()).toBe("");
});

test("the last 30 errors outlast a restart, and one that repeats is counted", async () => {
  const storage = memoryStorage();
  await keepErrorsIn(storage);
  for (let code = 0; code < 40; code++) logError("saving", { code });
  const stored = new Map([["errors", (await storage.read(["errors"]))[0]]]);

  errorLog.setState([], true);
  logError("saving", { code: 20 });
  await keepErrorsIn(memoryStorage(stored));
  expect(errorLog.getState()).toHaveLength(30);
  expect(errorLogText()).toMatch(/^\S+ ×2 saving: 20\n\n\S+ ×1 saving: 39\n/);
});
