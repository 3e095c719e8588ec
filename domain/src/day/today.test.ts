import { describe, expect, test } from "vitest";

import { currentTourOf } from "./currentTour";
import { aCopy, aTour, uuid } from "../testing/records";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  march,
  ME,
  onEveryDevice,
  reported,
  show,
  stay,
  tourOf,
} from "./testing/tours";
import { myZone, todayOf } from "./today";

const daysAt = (events, ...moments) =>
  moments.map((moment) => Number(todayOf(tourOf(events), at(moment)).slice(8)));

onEveryDevice(() => {
  test("with no event, today is the date in the tour's zone", () => {
    expect(daysAt([], "4 23:59 Seoul", "5 00:00 Seoul")).toEqual([4, 5]);
  });

  test("before my first event, today is the date in its zone", () => {
    expect(daysAt([show("show", "9 20:00 LA")], "4 23:59 LA", "5 00:00 LA")).toEqual([4, 5]);
  });

  test("hotel stays and other people's journeys do not move me", () => {
    const tour = tourOf([
      show("show", "3 20:00 Seoul"),
      stay("early room", "3 15:00 LA"),
      flight("advance party", "4 10:00 Seoul", "4 04:00 LA", { connectedUserIds: [COLLEAGUE] }),
    ]);
    expect(todayOf(tour, at("5 09:00 Seoul"))).toBe(march(5));
  });

  test("after a flight without an end, today is my next event's date once it has begun there", () => {
    const events = [flight("flight", "5 14:30 Seoul"), show("show", "5 21:00 LA")];
    expect(daysAt(events, "6 01:00 Seoul", "5 20:00 LA")).toEqual([5, 5]);
  });

  test("a late show keeps its day for 30 minutes", () => {
    expect(daysAt([show("show", "5 23:50 Seoul")], "6 00:19 Seoul", "6 00:20 Seoul")).toEqual([5, 6]);
  });

  test("a late show keeps its day although tomorrow has begun in the next city", () => {
    const events = [show("show", "5 23:50 London"), call("load-in", "6 16:00 Berlin")];
    expect(daysAt(events, "5 23:55 London", "6 00:10 London", "6 00:20 London")).toEqual([5, 5, 6]);
  });
});

test("I arrive when a delayed flight does, and never on a cancelled one", () => {
  const pacific = flight("flight", "5 14:30 Seoul", "5 08:30 LA");
  const delayed = tourOf([reported(pacific, "delayed", "5 16:30 Seoul")]);
  expect(myZone(delayed, at("5 10:29 LA"))).toBe("Asia/Seoul");
  expect(myZone(delayed, at("5 10:30 LA"))).toBe("America/Los_Angeles");
  expect(myZone(tourOf([reported(pacific, "cancelled")]), at("5 12:00 LA"))).toBe("Asia/Seoul");
});

describe("the current tour", () => {
  const named = (number, name, events, status = "active") =>
    aCopy({ events, tour: aTour({ id: uuid(number), name, status }) });
  const copies = [
    named(41, "later", [
      show("show", "20 20:00 Seoul"),
      call("theirs", "5 13:00 Seoul", null, { connectedUserIds: [COLLEAGUE] }),
    ]),
    named(42, "sooner", [show("show", "8 ? Seoul")]),
    named(43, "archived", [show("show", "6 20:00 Seoul")], "archived"),
  ];
  const mine = {
    userId: ME,
    tours: copies.map(({ tour }) => tour),
    copies: Object.fromEntries(copies.map((copy) => [copy.tour.id, copy])),
  };
  const current = (moment, choice = {}) => currentTourOf({ ...mine, ...choice }, at(moment))?.name;

  test("is the active one with my nearest coming event", () => {
    expect(current("5 12:00 Seoul", { lastOpenedTourId: uuid(41) })).toBe("sooner");
    expect(current("8 22:00 Seoul")).toBe("sooner");
    expect(current("9 12:00 Seoul")).toBe("later");
  });

  test("is the one last opened when nothing is to come", () => {
    expect(current("25 12:00 Seoul", { lastOpenedTourId: uuid(42) })).toBe("sooner");
  });

  test("stays the one chosen by hand, unless that one has gone", () => {
    expect(current("5 12:00 Seoul", { chosenTourId: uuid(43) })).toBe("archived");
    expect(current("5 12:00 Seoul", { chosenTourId: uuid(99) })).toBe("sooner");
  });
});
