import { describe, expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { hotelOf } from "../day/hotel";
import { flightBefore } from "../day/route";
import { at, call, flight, ground, march, pickup, reported, show, stay, tourOf } from "../day/testing/tours";
import { myZone, todayOf } from "../day/today";
import { uuid } from "../testing/records";
import { MINUTE } from "../time/dates";

const between = (from, to) => ({ locationName: `Port (${from})`, destinationName: `Port (${to})` });

function marked(events) {
  const tour = tourOf(events);
  return events.filter((event) => flightBefore(tour, event)).map(({ title }) => title);
}

describe("a connecting flight", () => {
  const lunch = call("lunch", "5 13:00 Seoul");
  const first = flight("first", "5 23:50 Seoul", "5 17:50 LA", between("ICN", "LAX"));
  const rebooked = flight("rebooked", "6 20:30 Seoul", "6 14:30 LA", between("ICN", "LAX"));
  const onward = flight("onward", "5 20:00 LA", "5 23:30 Honolulu", between("LAX", "HNL"));

  test.each(["LA", "Honolulu"])(
    "to %s's zone that a rebooking left behind is marked, and takes me nowhere",
    (zone) => {
      const events = [
        lunch,
        stay("room", "3 15:00 Seoul", "6 18:00 Seoul"),
        flight("onward", "5 20:00 LA", `5 23:00 ${zone}`, between("LAX", "XYZ")),
        pickup("far van", `5 23:40 ${zone}`),
        stay("far hotel", `5 23:55 ${zone}`, `8 11:00 ${zone}`),
        rebooked,
      ];
      const tour = tourOf(events);
      expect(marked(events)).toEqual(["onward", "far van"]);
      for (let now = at("5 22:00 Seoul"); now < at("6 18:00 Seoul"); now += 20 * MINUTE) {
        const { next, underWay } = journeyCardOf(tour, now);
        const hotel = hotelOf(tour, todayOf(tour, now), now).stay.title;
        expect([next.event, underWay, myZone(tour, now), hotel]).toEqual([
          rebooked,
          [],
          "Asia/Seoul",
          "room",
        ]);
      }
      const landed = at("6 16:00 LA");
      expect(journeyCardOf(tour, landed).underWay.map(({ event }) => event.title)).not.toContain("onward");
      expect(myZone(tour, landed)).toBe(onward.timezone);
    },
  );

  test.each([
    ["is still in the air", flight("rebooked", "6 09:30 Seoul", "6 03:30 LA", between("ICN", "LAX"))],
    ["is cancelled", reported(first, "cancelled")],
  ])("is marked if the flight before it %s", (_, feeder) => {
    expect([first, feeder].map((one) => marked([lunch, one, onward]))).toEqual([[], ["onward"]]);
  });

  const domestic = (from, to) => flight("feeder", `${from} LA`, `${to} LA`, between("SFO", "LAX"));
  test.each([
    ["is delayed past it", reported(first, "delayed", "6 09:30 Seoul"), "6 09:00 LA", "America/Los_Angeles"],
    ["is rebooked within one zone", domestic("6 12:00", "6 13:30"), "6 15:00 LA", "America/Los_Angeles"],
    ["is cancelled", reported(first, "cancelled"), "6 20:00 Seoul", "Asia/Seoul"],
  ])("does not take me on if the flight before it %s", (_, feeder, time, zone) => {
    const tour = tourOf([
      call("lunch", "5 09:00 Seoul", null, { timezone: feeder.timezone }),
      feeder,
      onward,
      pickup("far van", "5 23:50 Honolulu"),
    ]);
    expect([myZone(tour, at(time)), journeyCardOf(tour, at(time)).underWay]).toEqual([zone, []]);
  });

  test("leaves me in my room if the flight before it is cancelled", () => {
    const room = stay("room", "3 15:00 Seoul", "7 11:00 Seoul");
    const farHotel = stay("far hotel", "5 23:55 Honolulu", "8 11:00 Honolulu");
    const tour = tourOf([room, reported(first, "cancelled"), onward, farHotel]);
    expect([5, 6].map((day) => hotelOf(tour, march(day)).stay)).toEqual([room, room]);
  });

  test.each(["LA", "Honolulu"])(
    "to %s's zone leads to no hotel after a rebooking, until it is rebooked too",
    (zone) => {
      const LATER = { updatedAt: "2027-03-05T12:00:00.000Z" };
      const feeder = flight("rebooked", "6 14:00 Seoul", "6 08:00 LA", {
        ...between("ICN", "LAX"),
        ...LATER,
      });
      const onwardOn = (day) =>
        flight("onward", `${day} 20:00 LA`, `${day} 23:00 ${zone}`, between("LAX", "XYZ"));
      const [left, moved] = [5, 6].map((day) => [
        onwardOn(day),
        stay("far hotel", `${day} 23:55 ${zone}`, `8 11:00 ${zone}`),
      ]);
      const inn = stay("airport inn", "6 16:00 LA", "7 11:00 LA", LATER);
      const bedWith = (events) => hotelOf(tourOf([lunch, feeder, ...events]), march(6))?.stay.title;
      expect([left, [...left, inn], moved].map(bedWith)).toEqual([undefined, "airport inn", "far hotel"]);
    },
  );

  test("keeps the lead and its countdown, with its rides, if journeys that nobody entered could get me to it", () => {
    const steps = [
      pickup("van", "4 09:00 LA"),
      flight("out", "4 12:00 LA", "5 17:00 Osaka", between("LAX", "KIX")),
      pickup("far van", "5 18:00 Osaka"),
    ];
    const tour = tourOf([show("last trip", "1 20:00 Seoul"), ...steps, rebooked]);
    const starts = ["4 09:00 LA", "4 12:00 LA", "5 18:00 Osaka"].map(at);
    expect(starts.map((start) => journeyCardOf(tour, start - 20 * MINUTE).next)).toMatchObject(
      steps.map((event, index) => ({ event, start: starts[index] })),
    );
  });

  test("gives up the lead to a flight of two days later that replaces the cancelled one", () => {
    const later = flight("later", "7 23:50 Seoul", "7 17:50 LA", between("ICN", "LAX"));
    const tour = tourOf([lunch, { ...first, cancelled: true }, onward, later]);
    expect(journeyCardOf(tour, at("6 10:00 Seoul")).next.event).toBe(later);
  });

  test("does not take me from the room where I wait after missing it", () => {
    const inn = stay("airport inn", "5 15:00 LA", "7 11:00 LA");
    const tour = tourOf([reported(first, "delayed", "6 09:30 Seoul"), onward, inn]);
    expect(hotelOf(tour, march(6), at("6 04:30 LA"))?.stay).toBe(inn);
  });

  test("is not marked if an earlier flight from another airport takes the place of the cancelled one", () => {
    const earlier = flight("earlier", "5 20:00 Seoul", "5 14:00 LA", between("GMP", "LAX"));
    expect(marked([lunch, earlier, reported(first, "cancelled"), onward])).toEqual([]);
  });

  test.each([
    ["no arrival", flight("out", "4 12:00 LA", null, between("LAX", "GMP"))],
    ["an arrival in the wrong zone", flight("out", "4 12:00 LA", "4 23:00 LA", between("LAX", "ICN"))],
  ])("is not seen in a flight out with %s, whose call has the next leg's zone", (_, out) => {
    expect(marked([call("lobby call", "4 09:00 Seoul"), out, rebooked])).toEqual([]);
  });

  test.each([
    ["there and back", "Seoul", []],
    ["by way of a show", "Osaka", [show("show", "5 20:00 Osaka")]],
    ["by way of a ferry", "Osaka", [ground("ferry", "5 20:00 Osaka", "6 08:00 Seoul")]],
  ])("is not seen in the way out of a round trip, %s", (_, zone, rest) => {
    const out = flight("out", "4 12:00 LA", `5 17:00 ${zone}`, between("LAX", "XYZ"));
    expect(marked([show("last trip", "1 20:00 Seoul"), out, ...rest, rebooked])).toEqual([]);
  });
});

test("the van for a cancelled flight within one zone is marked, also on the day after I flew into that zone", () => {
  const events = [
    flight("in", "4 20:00 Seoul", "4 14:00 LA", between("ICN", "LAX")),
    reported(flight("hop", "5 12:00 LA", "5 13:30 LA", between("LAX", "SFO")), "cancelled"),
    pickup("far van", "5 14:00 LA", null, { locationName: "Port (SFO)" }),
  ];
  expect(marked(events)).toEqual(["far van"]);
});

describe("between near zones, with no ride from the arrival airport", () => {
  const THERE = { legId: uuid(30) };
  const HALL = { ...THERE, locationName: "Namba Hall" };
  const lastShow = show("last show", "4 20:00 Seoul");
  const farEnd = [
    call("radio", "5 13:00 Osaka", null, THERE),
    call("soundcheck", "5 15:00 Osaka", null, HALL),
    show("show", "5 19:00 Osaka", null, HALL),
    call("press", "7 11:00 Osaka", null, THERE),
  ];
  const flightOn = (day) =>
    flight("flight", `${day} 20:00 Seoul`, `${day} 22:00 Osaka`, between("ICN", "KIX"));

  test("far-end events before the flight's day are all marked, and on that day only those at the venue", () => {
    expect([6, 5].map((day) => marked([lastShow, ...farEnd, flightOn(day)]))).toEqual([
      ["radio", "soundcheck", "show"],
      ["soundcheck", "show"],
    ]);
  });

  test("the ride to the airport and its call are never marked, though they have the next leg's zone", () => {
    const lobby = { ...THERE, locationName: "Hotel Maru" };
    const events = [
      pickup("far van", "5 12:00 Osaka", null, { ...THERE, locationName: "Port (KIX)" }),
      call("lobby call", "6 16:45 Osaka", null, lobby),
      pickup("van", "6 17:00 Osaka", null, { ...lobby, destinationName: "Port (ICN)" }),
    ];
    expect(marked([lastShow, ...events, flightOn(6)])).toEqual(["far van"]);
  });

  test("a town over the border is not marked, nor a trip whose shows were all given the zone of home", () => {
    const overTheBorder = show("show", "5 19:00 Osaka", null, { legId: uuid(31) });
    expect(marked([lastShow, overTheBorder, flightOn(6), farEnd.at(-1)])).toEqual([]);
    const out = flight("out", "4 09:00 Osaka", "4 11:00 Seoul");
    expect(marked([out, ...farEnd, flightOn(6)])).toEqual([]);
  });
});
