import { describe, expect, test } from "vitest";

import { earlierElsewhere, journeyCardOf } from "./nextJourney";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  onEveryDevice,
  pickup,
  reported,
  show,
  tourOf,
} from "../day/testing/tours";
import { todayOf } from "../day/today";
import { aTour } from "../testing/records";

const first = pickup("pickup", "5 07:30 Seoul");
const pacific = flight("flight", "5 14:30 Seoul", "5 08:30 LA");
const van = ground("van", "5 10:00 LA");

function cardAt(events, moment) {
  const card = journeyCardOf(tourOf(events), at(moment));
  return {
    next: card.next?.event.title,
    start: card.next?.start,
    after: card.after[0]?.event.title,
    call: card.before[0]?.event.title,
    underWay: card.underWay.map(({ event }) => event.title),
    untimed: card.untimed.map(({ title }) => title),
  };
}

onEveryDevice(() => {
  test.each([
    ["2 12:00 Seoul", "pickup", "flight", [], 2],
    ["5 06:48 Seoul", "pickup", "flight", [], 5],
    ["5 07:45 Seoul", "pickup", "flight", [], 5],
    ["5 08:00 Seoul", "flight", "van", ["pickup"], 5],
    ["5 16:00 Seoul", "van", undefined, ["flight"], 5],
    ["6 01:00 Seoul", "van", undefined, ["flight"], 5],
  ])("from Seoul to Los Angeles, on March %s the card shows the %s", (moment, next, after, underWay, day) => {
    const events = [van, pacific, first];
    expect(cardAt(events, moment)).toMatchObject({ next, after, underWay });
    expect(todayOf(tourOf(events), at(moment))).toBe(march(day));
  });
});

test("neither a show nor someone else's journey reaches the card", () => {
  const theirs = flight("theirs", "5 06:00 Seoul", null, { connectedUserIds: [COLLEAGUE] });
  expect(cardAt([show("show", "4 20:00 Seoul"), theirs, van], "4 12:00 Seoul").next).toBe("van");
});

test("a journey is under way until an hour after its end, or for three hours without one", () => {
  expect(cardAt([pacific], "5 09:29 LA")).toMatchObject({ next: undefined, underWay: ["flight"] });
  expect(cardAt([pacific], "5 09:30 LA").underWay).toEqual([]);
  expect(cardAt([first], "5 10:29 Seoul").underWay).toEqual(["pickup"]);
  expect(cardAt([first], "5 10:30 Seoul").underWay).toEqual([]);
});

describe("a delayed flight", () => {
  const delayed = reported(pacific, "delayed", "5 17:30 Seoul");

  test("counts from its estimated departure", () => {
    expect(cardAt([delayed, van], "5 16:00 Seoul")).toMatchObject({
      next: "flight",
      start: at("5 17:30 Seoul"),
    });
  });

  test.each(["delayed", "departed", "landed"])(
    "holds back a journey due before its end, when %s",
    (status) => {
      const events = [reported(pacific, status, "5 17:30 Seoul"), van];
      expect(cardAt(events, "5 11:00 LA")).toMatchObject({
        next: "van",
        start: at("5 11:30 LA"),
        underWay: status === "landed" ? [] : ["flight"],
      });
    },
  );

  test("leaves a journey after its end alone", () => {
    expect(cardAt([delayed, van, ground("train", "5 12:00 LA")], "5 11:50 LA").start).toBe(at("5 12:00 LA"));
  });

  test("keeps its place before a journey that it now leaves after", () => {
    const hop = reported(flight("hop", "5 09:00 Seoul", "5 10:00 Seoul"), "delayed", "5 13:00 Seoul");
    expect(cardAt([hop, pickup("van", "5 10:30 Seoul")], "5 12:00 Seoul")).toMatchObject({
      next: "hop",
      after: "van",
    });
  });
});

describe("a journey without a time", () => {
  const ferry = ground("ferry", "4 ? Seoul");

  test("takes the card when no timed one is left, until its day is over", () => {
    expect(cardAt([ferry], "4 23:59 Seoul")).toMatchObject({ next: "ferry", start: null, untimed: [] });
    expect(cardAt([ferry], "5 00:00 Seoul").next).toBeUndefined();
  });

  test("takes the card from a later-dated one that is over 12 hours away, and then becomes a line", () => {
    expect(cardAt([ferry, first], "4 19:29 Seoul")).toMatchObject({ next: "ferry", after: "pickup" });
    expect(cardAt([ferry, first], "4 19:30 Seoul")).toMatchObject({ next: "pickup", untimed: ["ferry"] });
  });

  test("is a line on the card of a timed one of the same date", () => {
    const events = [ground("shuttle", "5 ? Seoul"), first];
    expect(cardAt(events, "2 12:00 Seoul")).toMatchObject({ next: "pickup", untimed: ["shuttle"] });
  });

  test("of a later date merely follows", () => {
    const events = [ground("bus", "6 ? Seoul"), first, pickup("car", "7 09:00 Seoul")];
    expect(cardAt(events, "2 12:00 Seoul")).toMatchObject({ next: "pickup", after: "bus", untimed: [] });
  });
});

test("the card names my own next call time, unless it comes after the journey", () => {
  const events = [
    first,
    call("soundcheck", "4 16:00 Seoul"),
    call("theirs", "5 05:00 Seoul", null, { connectedUserIds: [COLLEAGUE] }),
    call("lobby call", "5 05:40 Seoul"),
    call("customs", "5 10:00 Seoul"),
  ];
  expect(cardAt(events, "4 12:00 Seoul")).toMatchObject({ next: "soundcheck", after: "lobby call" });
  expect(cardAt(events, "4 17:00 Seoul")).toMatchObject({ call: "lobby call", next: "pickup" });
  expect(cardAt(events, "5 06:10 Seoul")).toMatchObject({ call: undefined, after: undefined });
});

test("another active tour is named only when its journey comes first", () => {
  const other = (name, event, status = "active") => tourOf([event], { tour: aTour({ name, status }) });
  const others = [
    other("Festival", pickup("car", "4 09:00 Seoul")),
    other("Autumn", pickup("car", "9 09:00 Seoul")),
    other("Shelved", pickup("car", "3 09:00 Seoul"), "archived"),
  ];
  const namedAt = (moment) =>
    earlierElsewhere(journeyCardOf(tourOf([first]), at(moment)).next, others, at(moment))?.tour.name;
  expect(["2 12:00 Seoul", "4 12:00 Seoul", "6 12:00 Seoul"].map(namedAt)).toEqual([
    "Festival",
    undefined,
    "Autumn",
  ]);
});

test("an event of a type that a later version adds is on the card, since it may be a journey", () => {
  const ferry = ground("ferry", "5 06:00 Seoul", null, { type: "other" });
  expect(cardAt([ferry, first], "5 05:00 Seoul")).toMatchObject({ next: "ferry", after: "pickup" });
});
