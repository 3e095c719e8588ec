import { expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { isCutOff } from "./steps";
import { flightBefore } from "../day/route";
import { at, call, flight, ground, pickup, show, tourOf } from "../day/testing/tours";

const cancelled = { cancelled: true };

test("the banner of a cancelled day names its show, and goes when the last event would have been over", () => {
  const tour = tourOf([
    call("doors", "5 18:00 Seoul", null, cancelled),
    show("show", "5 19:00 Seoul", "5 21:00 Seoul", cancelled),
  ]);
  const bannerAt = (moment) => journeyCardOf(tour, at(moment)).cancelledEvents.map(({ title }) => title);
  expect(["5 09:00 Seoul", "5 20:00 Seoul", "5 21:30 Seoul"].map(bannerAt)).toEqual([
    ["show", "doors"],
    ["show"],
    [],
  ]);
});

test("the van that was to meet a flight that a planner cancelled has no countdown, until a train goes there", () => {
  const events = [
    flight("flight", "5 10:00 Berlin", "5 11:00 London", cancelled),
    pickup("van", "5 16:00 London"),
  ];
  const card = journeyCardOf(tourOf(events), at("5 09:00 Berlin"));
  expect([card.cancelled, card.cancelledEvents, isCutOff(card.next)]).toEqual([[], [events[0]], true]);
  const byTrain = tourOf([...events, ground("train", "5 10:30 Berlin", "5 15:45 London")]);
  expect(byTrain.events.filter((event) => flightBefore(byTrain, event))).toEqual([]);
});
