import { expect, it } from "vitest";

import { estimateFor } from "./estimate";
import { flight, reported } from "../day/testing/tours";
import { anEvent } from "../testing/records";

it.each([
  ["2027-03-05T14:30", "delayed", "16:10", "2027-03-05T16:10"],
  ["2027-03-05T23:30", "delayed", "00:40", "2027-03-06T00:40"],
  ["2027-03-05T21:00", "delayed", "19:00", "2027-03-06T19:00"],
  ["2027-03-05T21:00", "delayed", "20:50", "2027-03-06T20:50"],
  ["2027-03-05T00:10", "departed", "23:55", "2027-03-04T23:55"],
] as const)(
  "a flight planned for %s and reported as %s at %s leaves at %s",
  (startLocal, state, time, estimate) => {
    expect(estimateFor(anEvent({ startLocal }), time, state)).toBe(estimate);
  },
);

it.each([
  ["6 17:30", "22:00", "2027-03-06T22:00"],
  ["6 00:30", "23:30", "2027-03-05T23:30"],
])("after an estimate of March %s, %s is the nearest such time", (known, time, estimate) => {
  const delayed = reported(flight("flight", "5 21:00 Seoul"), "delayed", `${known} Seoul`);
  expect(estimateFor(delayed, time, "delayed")).toBe(estimate);
});
