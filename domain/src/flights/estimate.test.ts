import { expect, it } from "vitest";

import { estimateFor } from "./estimate";
import { anEvent } from "../testing/records";

it.each([
  ["2027-03-05T14:30", "16:10", "2027-03-05T16:10"],
  ["2027-03-05T23:30", "00:40", "2027-03-06T00:40"],
  ["2027-03-05T14:30", "08:00", "2027-03-06T08:00"],
  ["2027-03-05T00:10", "23:55", "2027-03-04T23:55"],
])("a flight planned for %s and now expected at %s leaves at %s", (startLocal, time, estimate) => {
  expect(estimateFor(anEvent({ startLocal }), time)).toBe(estimate);
});
