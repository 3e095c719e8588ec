import { expect, test } from "vitest";

import { dayOf } from "./day";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  pickup,
  reported,
  show,
  stay,
  tourOf,
} from "./testing/tours";
import { timelineOf } from "./timeline";
import { todayOf } from "./today";

function drawn(events, day, moment) {
  const tour = tourOf(events);
  return timelineOf(tour, dayOf(tour, march(day)), todayOf(tour, at(moment)), at(moment)).map((item) => {
    if (item.kind === "row") return `${item.state} ${item.row.event.title}`;
    return item.kind === "clockChange" ? `clocks ${item.minutes / 60}` : item.kind;
  });
}

const pacific = flight("flight", "5 14:30 Seoul", "5 08:30 LA");

test("today has a now line with the past above it, and bands where the clocks and the date change", () => {
  const bus = ground("bus", "6 01:30 LA", null, { date: march(5) });
  const events = [call("bags", "5 06:30 Seoul"), pickup("van", "5 07:30 Seoul"), pacific, bus];
  expect(drawn(events, 5, "5 06:48 Seoul")).toEqual([
    "past bags",
    "now",
    "next van",
    "coming flight",
    "clocks -17",
    "afterMidnight",
    "coming bus",
  ]);
});

test("other days have no now line and no next row", () => {
  const events = [show("show", "5 20:00 Seoul")];
  expect(drawn(events, 5, "4 12:00 Seoul")).toEqual(["coming show"]);
  expect(drawn(events, 5, "6 12:00 Seoul")).toEqual(["past show"]);
});

test("a show is not dimmed before its end, and a check-in is", () => {
  const events = [
    stay("hotel", "5 15:00 Seoul", "7 11:00 Seoul"),
    show("show", "5 20:00 Seoul", "5 22:00 Seoul"),
  ];
  expect(drawn(events, 5, "5 21:00 Seoul")).toEqual(["past hotel", "coming show", "now"]);
});

test("the next row is mine, not a colleague's", () => {
  const events = [
    pickup("theirs", "5 07:00 Seoul", null, { connectedUserIds: [COLLEAGUE] }),
    pickup("mine", "5 08:00 Seoul"),
  ];
  expect(drawn(events, 5, "5 06:00 Seoul")).toEqual(["now", "coming theirs", "next mine"]);
});

test("a delayed flight and the van that waits for it are not dimmed at their planned times", () => {
  const events = [reported(pacific, "delayed", "5 18:30 Seoul"), pickup("van", "5 10:00 LA")];
  expect(drawn(events, 5, "5 11:00 LA")).toEqual(["coming flight", "clocks -17", "coming van", "now"]);
});

test("the clocks change on the day of arrival", () => {
  const events = [flight("flight", "5 23:30 LA", "7 05:30 Seoul")];
  expect(drawn(events, 5, "1 12:00 LA")).toEqual(["coming flight"]);
  expect(drawn(events, 7, "1 12:00 LA")).toEqual(["coming flight", "clocks 17"]);
});
