import { describe, expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { at, call, flight, march, pickup, reported, show, stay, tourOf } from "../day/testing/tours";
import { todayOf } from "../day/today";

/** The card from top to bottom. What leads is in capitals, and "!" marks what a flight keeps me from. */
function cardAt(events, moment) {
  const card = journeyCardOf(tourOf(events), at(moment));
  const name = ({ event, behind }) => event.title + (behind ? "!" : "");
  return [
    ...card.cancelled.map(({ title }) => `cancelled ${title}`),
    ...card.underWay.map((step) => `under way ${name(step)}`),
    ...card.waiting.map((step) => `waiting ${name(step)}`),
    ...card.before.map(name),
    ...(card.next ? [name(card.next).toUpperCase()] : []),
    ...card.after.map(name),
  ].join(", ");
}

const toTaipei = flight("flight", "5 17:30 Osaka", "5 19:30 Taipei", {
  locationName: "Kansai (KIX)",
  destinationName: "Taoyuan (TPE)",
});
const van = pickup("van", "5 20:30 Taipei");

describe("a call time", () => {
  const bus = call("bus call", "5 01:30 Osaka", null, { date: march(4) });

  test.each([
    ["no journey follows", [], "BUS CALL"],
    ["the journey is over six hours later", [pickup("car", "5 07:31 Osaka")], "BUS CALL, car"],
    ["the journey is within six hours", [pickup("car", "5 07:30 Osaka")], "bus call, CAR"],
  ])("is on the card when %s", (_, journeys, card) => {
    expect(cardAt([bus, ...journeys], "5 01:15 Osaka")).toBe(card);
  });

  test("stays for a late person for 30 minutes, or halfway to what follows", () => {
    expect(cardAt([bus, toTaipei], "5 01:59 Osaka")).toBe("BUS CALL, flight");
    expect(cardAt([bus, toTaipei], "5 02:00 Osaka")).toBe("FLIGHT");
    const events = [bus, call("passports", "5 01:50 Osaka")];
    expect(cardAt(events, "5 01:39 Osaka")).toBe("BUS CALL, passports");
    expect(cardAt(events, "5 01:40 Osaka")).toBe("PASSPORTS");
  });

  test("is not hidden by a pickup that has just left", () => {
    const events = [pickup("car", "5 01:10 Osaka"), bus, toTaipei];
    expect(cardAt(events, "5 01:15 Osaka")).toBe("CAR, bus call, flight");
  });
});

describe("a cancelled flight", () => {
  const cancelled = reported(toTaipei, "cancelled", null, "5 12:00 Osaka");

  test("is a banner while its pickup is to come, and after its own time", () => {
    const events = [pickup("car", "5 14:00 Osaka"), cancelled, van];
    expect(cardAt(events, "5 13:00 Osaka")).toBe("cancelled flight, CAR, van!");
    expect(cardAt(events, "5 18:15 Osaka")).toBe("cancelled flight, VAN!");
    expect(cardAt(events, "5 22:15 Osaka")).toBe("cancelled flight");
  });

  test.each([
    ["its planned time", cancelled, "6 05:29", "6 05:30"],
    ["its estimate", reported(toTaipei, "cancelled", "5 22:00 Osaka"), "6 09:59", "6 10:00"],
    [
      "its day, if it has no time",
      reported(flight("flight", "5 ? Osaka"), "cancelled"),
      "6 11:58",
      "6 11:59",
    ],
  ])("goes 12 hours after %s", (_, event, last, gone) => {
    expect([last, gone].map((time) => cardAt([event], `${time} Osaka`))).toEqual(["cancelled flight", ""]);
  });

  test("goes when a planner adds another flight on its route", () => {
    const rebooked = flight("later flight", "6 09:00 Osaka", null, {
      locationName: "Kansai International Airport (KIX)",
      destinationName: "Taoyuan (TPE)",
      updatedAt: new Date(at("5 12:30 Osaka")).toISOString(),
    });
    expect(cardAt([cancelled, rebooked], "5 13:00 Osaka")).toBe("LATER FLIGHT");
  });

  test("casts no doubt on the ride back to the hotel", () => {
    expect(cardAt([cancelled, pickup("ride", "5 21:00 Osaka")], "5 18:15 Osaka")).toBe(
      "cancelled flight, RIDE",
    );
  });
});

test.each([
  ["5 18:00 Osaka", "FLIGHT, car"],
  ["5 21:29 Taipei", "FLIGHT, car"],
  ["5 21:30 Taipei", "waiting flight, CAR"],
  ["6 05:29 Osaka", "waiting flight, CAR"],
  ["6 05:30 Osaka", "CAR"],
])(
  "with a delay that has no estimate and a show at 22:00, on March %s the card reads: %s",
  (moment, card) => {
    const events = [
      reported(toTaipei, "delayed"),
      show("show", "5 22:00 Taipei"),
      pickup("car", "6 12:00 Taipei"),
    ];
    expect(cardAt(events, moment)).toBe(card);
  },
);

test.each([
  ["delayed", "FLIGHT, van!"],
  ["departed", "under way flight, VAN"],
  ["landed", "VAN"],
])("a flight expected at 19:30 and reported as %s at 17:55 reads: %s", (status, card) => {
  const events = [reported(toTaipei, status, "5 19:30 Osaka", "5 17:55 Osaka"), van];
  expect(cardAt(events, "5 17:55 Osaka")).toBe(card);
});

describe("a flight that is delayed to tomorrow evening", () => {
  const events = [reported(toTaipei, "delayed", "6 19:00 Osaka"), van, call("load-in", "6 09:00 Taipei")];

  test("keeps the lead from a call at the far end", () => {
    expect(cardAt(events, "6 08:00 Osaka")).toBe("load-in!, FLIGHT, van!");
  });

  test("comes after the new call and ride to the airport", () => {
    const added = [call("lobby", "6 15:45 Osaka"), pickup("ride", "6 16:00 Osaka")];
    expect(cardAt([...events, ...added], "6 08:00 Osaka")).toBe("load-in!, lobby, RIDE, flight");
  });

  test("comes after a ride to its airport within one zone too", () => {
    const home = flight("flight", "5 21:00 Seoul", "5 22:10 Seoul", { locationName: "Jeju (CJU)" });
    const ride = pickup("ride", "6 16:00 Seoul", null, { destinationName: "Jeju Airport (CJU)" });
    expect(cardAt([reported(home, "delayed", "6 19:00 Seoul"), ride], "6 08:00 Seoul")).toBe("RIDE, flight");
  });

  test.each([
    ["at the hotel that I slept in", { locationName: "Harbour Hotel" }, "call, FLIGHT"],
    ["that a planner entered after the news", { updatedAt: "2027-03-05T13:00:00.000Z" }, "call, FLIGHT"],
    ["at the far end's hotel", { locationName: "Hotel Maru" }, "call!, FLIGHT"],
    [
      "at the far end's venue, though edited since",
      { locationName: "Arena", updatedAt: "2027-03-05T13:00:00.000Z" },
      "call!, FLIGHT",
    ],
  ])("within one zone, tells on which side a call lies %s", (_, fields, card) => {
    const home = flight("flight", "5 21:00 Seoul", "5 22:10 Seoul", { locationName: "Jeju (CJU)" });
    const planned = [
      stay("Jeju", "2 15:00 Seoul", null, { locationName: "Harbour Hotel" }),
      stay("Seoul", "5 15:00 Seoul", null, { locationName: "Hotel Maru" }),
      reported(home, "delayed", "6 19:00 Seoul", "5 20:00 Seoul"),
      show("show", "6 22:00 Seoul", null, { locationName: "Arena" }),
    ];
    expect(cardAt([...planned, call("call", "6 15:45 Seoul", null, fields)], "6 08:00 Seoul")).toBe(card);
  });

  test("does not keep today on yesterday's date", () => {
    expect(todayOf(tourOf(events), at("6 12:00 Osaka"))).toBe(march(6));
  });
});
