import { expect, test } from "vitest";

import { progressOf } from "./progress";

test.each([
  ["2027-02-27", { stage: "ahead", daysToGo: 3 }],
  ["2027-03-02", { stage: "onTheRoad", day: 1, days: 22 }],
  ["2027-03-23", { stage: "onTheRoad", day: 22, days: 22 }],
  ["2027-03-24", { stage: "over" }],
])("on %s, a tour from 2 to 23 March is %o", (today, progress) => {
  expect(progressOf({ role: "member", startDate: "2027-03-02", endDate: "2027-03-23" }, today)).toEqual(
    progress,
  );
});

test("a tour without legs is undated", () => {
  expect(progressOf({ role: "member", startDate: null, endDate: null }, "2027-03-02")).toEqual({
    stage: "undated",
  });
});

test("a promoter, who knows only the dates of their own events, is not told that the tour has ended", () => {
  expect(
    progressOf({ role: "promoter", startDate: "2027-03-02", endDate: "2027-03-02" }, "2027-03-03"),
  ).toEqual({ stage: "undated" });
});
