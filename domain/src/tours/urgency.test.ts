import { expect, test } from "vitest";

import { isImminent, urgencyFor } from "./urgency";
import { anEvent } from "../testing/records";

const SEOUL = { date: "2027-03-05", startLocal: "2027-03-05T08:00", timezone: "Asia/Seoul" };
const DELAYED = { flightStatus: { status: "delayed", estDeparture: "2027-03-05T02:00:00.000Z" } };

test.each([
  ["at 08:00", "2027-03-04T08:00", "2027-03-05T08:00", {}],
  ["without a time", "2027-03-04T00:00", "2027-03-06T00:00", { startLocal: null }],
  ["delayed to 11:00", "2027-03-04T08:00", "2027-03-05T11:00", DELAYED],
  [
    "delayed with no estimate",
    "2027-03-04T08:00",
    "2027-03-05T20:00",
    { flightStatus: { status: "delayed" } },
  ],
  ["that is cancelled", "2027-03-04T08:00", "2027-03-05T20:00", { flightStatus: { status: "cancelled" } }],
])("an event on 5 March %s is in the next 24 hours from %s to %s", (_, from, to, fields) => {
  const change = { before: null, after: anEvent({ ...SEOUL, ...fields }), entries: [] };
  const [first, last] = [from, to].map((local) => Date.parse(`${local}+09:00`));
  expect([first - 1, first, last, last + 1].map((now) => isImminent(change, now))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test.each([
  [[], ["promoter"], null],
  [[], ["joon"], null],
  [[], ["ana"], "lost"],
  [["ana"], ["promoter"], "gained"],
  [["ana"], ["ana", "joon"], "gained"],
])("connections going from %j to %j are, for Joon: %s", (from, to, urgency) => {
  const [before, after] = [from, to].map((connectedUserIds) => anEvent({ connectedUserIds }));
  const change = { before, after, entries: [{ field: "connectedUserIds" }] };
  const promoters = [{ userId: "promoter", role: "promoter" }];
  expect(urgencyFor({ userId: "joon", role: "member" }, promoters, change)).toBe(urgency);
});
