import { expect, test } from "vitest";

import { extraNights } from "./extraNights";
import { remediesOf } from "./missedJourneys";
import { revisionOf } from "./plannedSave";
import { restOfDay } from "./restOfDay";
import { at, call, COLLEAGUE, flight, ME, pickup, stay, tourOf } from "../day/testing/tours";
import { pick } from "../edits/merge";
import { aCopy } from "../testing/records";

const OURS = { connectedUserIds: [ME] };

function rebooking(events, from, to) {
  const times = pick(flight("new", from, to), ["date", "startLocal", "endLocal"]);
  const booked = events.find(({ title }) => title === "flight");
  return { copy: aCopy({ events, members: tourOf([]).members }), events: [revisionOf(booked, times)] };
}

const told = (proposals) =>
  proposals.map(
    ({ event, set, isTickedAtFirst }) =>
      `${isTickedAtFirst ? "☑" : "☐"} ${event.title} ${set.date.slice(9)} ${set.startLocal.slice(11)}`,
  );

test("one party's rebooking does not move everyone's evening or bus unasked", () => {
  const events = [
    flight("flight", "5 23:50 Seoul", "5 17:50 LA", OURS),
    pickup("our van", "5 19:00 LA", null, OURS),
    call("dinner", "5 21:00 LA"),
    pickup("bus", "6 04:00 LA"),
  ];
  const save = rebooking(events, "6 14:30 Seoul", "6 08:30 LA");
  expect(told(restOfDay(save, at("5 23:10 Seoul")).later)).toEqual(["☑ our van 6 09:40", "☐ dinner 6 11:40"]);
  expect(told(remediesOf(save)).sort()).toEqual(["☐ bus 6 08:30", "☑ our van 6 09:40"]);
});

test.each([
  ["has yet to come", "6 04:00", "6 07:00", "6 15:00", "☑ lobby 6 12:00"],
  ["was on the evening before", "5 21:00", "6 00:30", "6 09:00", "☑ lobby 6 05:30"],
  ["brought us to the airport, where we wait", "5 15:00", "5 18:00", "5 23:55", "☐ lobby 5 20:55"],
])("a flight rebooked for later on its own date, whose lobby call %s", (_, lobby, old, rebooked, row) => {
  const events = [call("lobby", `${lobby} Seoul`), flight("flight", `${old} Seoul`)];
  expect(told(restOfDay(rebooking(events, `${rebooked} Seoul`), at("5 23:10 Seoul")).earlier)).toEqual([row]);
});

test("what was cancelled together with a flight comes back with it", () => {
  const together = { cancelled: true, updatedAt: "2027-03-05T09:00:00.000Z" };
  const events = [
    call("lobby", "5 20:00 Seoul", null, together),
    flight("flight", "5 23:50 Seoul", "5 17:50 LA", together),
    pickup("van", "5 19:00 LA", null, together),
    call("dinner", "5 21:00 LA", null, { cancelled: true }),
  ];
  const rest = restOfDay(rebooking(events, "6 09:30 Seoul", "6 03:30 LA"), at("5 19:00 Seoul"));
  const rows = [...(rest?.earlier ?? []), ...(rest?.later ?? [])];
  expect(told(rows)).toEqual(["☑ lobby 6 05:40", "☑ van 6 04:40"]);
  expect(rows.map(({ set }) => set.cancelled)).toEqual([false, false]);
});

test("a flight that is put off until the next day offers its people's hotel another night, until they set off", () => {
  const events = [
    stay("last week's", "1 15:00 Seoul", "3 11:00 Seoul"),
    stay("ours", "3 15:00 Seoul", "5 11:00 Seoul", OURS),
    stay("theirs", "3 15:00 Seoul", "5 11:00 Seoul", { connectedUserIds: [COLLEAGUE] }),
    call("lobby", "5 20:10 Seoul", null, OURS),
    flight("flight", "5 23:50 Seoul", null, OURS),
  ];
  expect(extraNights(rebooking(events, "6 23:50 Seoul"))).toMatchObject([
    { event: { title: "ours" }, set: { endLocal: "2027-03-06T11:00" }, isTickedAtFirst: false },
  ]);
  expect(extraNights(rebooking(events, "6 09:30 Seoul"))[0].set).toEqual({ endLocal: "2027-03-06T05:50" });
  expect(extraNights(rebooking(events, "6 00:40 Seoul"))).toEqual([]);
});
