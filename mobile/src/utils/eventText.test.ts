import { expect, test } from "vitest";

import { joined, withDestination } from "./eventText";

test.each([
  ["Hotel", "Arena", "16:00 · Hotel → Arena"],
  [null, "Arena", "16:00 → Arena"],
  ["Hotel", null, "16:00 · Hotel"],
])("a ride from %s to %s reads %s", (from, to, line) => {
  expect(withDestination(joined(["16:00", from]), to)).toBe(line);
});
