import { createRequire } from "node:module";
import { expect, test } from "vitest";

import { inRoot } from "../../scripts/lib/paths.js";

const { resolveWithStandIns } = createRequire(import.meta.url)("./standIns");

function resolve(env, file, from = "mobile/App.tsx") {
  const context = {
    originModulePath: inRoot(from),
    resolveRequest: () => ({ type: "sourceFile", filePath: inRoot(file) }),
  };
  return resolveWithStandIns(env)(context, file, "ios").filePath;
}

const BILLING = "mobile/src/services/billing.ts";
const NOTIFIER = "mobile/src/services/notifier.ts";

test("each stand-in is chosen by its own setting", () => {
  expect(resolve({}, BILLING)).toBe(inRoot(BILLING));
  expect(resolve({ LOBBYCALL_BILLING: "local" }, BILLING)).toBe(inRoot("dev/app/billing.ts"));
  expect(resolve({ LOBBYCALL_BILLING: "local" }, NOTIFIER)).toBe(inRoot(NOTIFIER));
  expect(resolve({ LOBBYCALL_BILLING: "local" }, BILLING, "dev/app/billing.ts")).toBe(inRoot(BILLING));
  expect(() => resolve({ LOBBYCALL_BILLING: "yes" }, BILLING)).toThrow('must be "local" or unset');
});

test("a release build that reaches dev/ fails", () => {
  expect(() => resolve({}, "dev/app/billing.ts")).toThrow("A release holds nothing from dev/");
});
