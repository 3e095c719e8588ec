import { describe, expect, test } from "vitest";

import { copyEventTo } from "./copyEvents";
import { blankLeg, legFor, zonesAt, zonesOfDay } from "./plan";
import { placeFields, placesUsed, suggestPlaces, travellerGroups } from "./usedBefore";
import { aLeg, aMember, anEvent, uuid } from "../testing/records";

const seoul = aLeg();
const berlin = aLeg({
  id: uuid(20),
  city: "Berlin",
  timezone: "Europe/Berlin",
  startDate: "2027-03-26",
  endDate: "2027-03-29",
  sortIndex: 4,
});
const legs = [berlin, seoul];
const [mina, theo, promoter] = [aMember(), aMember(), aMember({ role: "promoter" })];
const members = [mina, theo, promoter];

describe("legs", () => {
  test("a date finds its leg, else the one to come, else the last", () => {
    const cities = ["2027-03-05", "2027-03-10", "2027-05-01"].map((date) => legFor(date, legs).city);
    expect(cities).toEqual(["Seoul", "Berlin", "Berlin"]);
  });

  test("a new leg follows on from the last one", () => {
    const first = { date: "2027-01-07", timezone: "Asia/Seoul" };
    expect(blankLeg(legs, first)).toMatchObject({
      startDate: "2027-03-30",
      endDate: "2027-03-30",
      sortIndex: 5,
    });
    expect(blankLeg([], first)).toMatchObject({ startDate: "2027-01-07", sortIndex: 0 });
  });

  test("a leg's first day also offers the zone that the party comes from, and any day those of its events", () => {
    const events = [anEvent({ date: "2027-03-27", timezone: "Europe/London" })];
    expect(zonesOfDay("2027-03-26", { legs, events })).toEqual(["Asia/Seoul", "Europe/Berlin"]);
    expect(zonesOfDay("2027-03-27", { legs, events })).toEqual(["Europe/London", "Europe/Berlin"]);
  });
});

describe("the tour's zone at a time", () => {
  const [SEOUL, TOKYO, PACIFIC] = ["Asia/Seoul", "Asia/Tokyo", "America/Los_Angeles"];
  const on5th = (time) => time && `2027-03-05T${time}`;
  const hop = (from, timezone, to, endTimezone) =>
    anEvent({ type: "journey_flight", startLocal: on5th(from), timezone, endLocal: on5th(to), endTimezone });
  const direct = [hop("14:30", SEOUL, "08:30", PACIFIC)];

  test.each([
    ["is its leg's on a day without a journey", [], "20:00", [SEOUL]],
    ["is the old one before the flight", direct, "07:00", [SEOUL]],
    ["is the new one after it", direct, "20:00", [PACIFIC]],
    ["is either where the date line repeats the hour", direct, "10:00", [SEOUL, PACIFIC]],
    ["is either for an event without a time", direct, null, [SEOUL, PACIFIC]],
    [
      "is either while a second party has yet to fly",
      [...direct, hop("22:00", SEOUL, "16:00", PACIFIC)],
      "20:00",
      [SEOUL, PACIFIC],
    ],
    [
      "is not that of a stopover that it has left",
      [hop("09:00", SEOUL, "11:30", TOKYO), hop("17:00", TOKYO, "10:00", PACIFIC)],
      "20:00",
      [PACIFIC],
    ],
  ])("%s", (_, events, time, zones) => {
    expect(zonesAt({ date: "2027-03-05", startLocal: on5th(time) }, { legs, events })).toEqual(zones);
  });
});

describe("a copy", () => {
  const show = anEvent({
    type: "show",
    startLocal: "2027-03-02T22:00",
    endLocal: "2027-03-03T02:30",
    locationName: "별빛홀",
    address: "올림픽로 424",
    connectedUserIds: [mina.userId, promoter.userId],
  });
  const copyTo = (date, options) => copyEventTo(date, show, { legs, members }, options);

  test("within its leg keeps everything but the dates", () => {
    expect(copyTo("2027-03-04").fields).toMatchObject({
      date: "2027-03-04",
      startLocal: "2027-03-04T22:00",
      endLocal: "2027-03-05T02:30",
      address: "올림픽로 424",
      connectedUserIds: show.connectedUserIds,
      unconfirmedFields: [],
    });
  });

  test("in another leg takes its zone, and leaves the last city's places and promoter behind", () => {
    expect(copyTo("2027-03-26").fields).toMatchObject({
      legId: berlin.id,
      startLocal: "2027-03-26T22:00",
      timezone: "Europe/Berlin",
      locationName: null,
      unconfirmedFields: ["address"],
      connectedUserIds: [mina.userId],
    });
    expect(copyTo("2027-03-26", { keepDetails: true }).fields.locationName).toBe("별빛홀");
  });

  test("of a date-line flight in another leg keeps its length, with the arrival unconfirmed and no warning", () => {
    const flight = anEvent({
      type: "journey_flight",
      title: "LAX행 KE17",
      flightNumber: "KE17",
      destinationName: "Los Angeles International Airport (LAX)",
      startLocal: "2027-03-05T14:30",
      endLocal: "2027-03-05T08:30",
      endTimezone: "America/Los_Angeles",
    });
    expect(copyEventTo("2027-03-29", flight, { legs, members })).toMatchObject({
      lostTime: false,
      fields: { title: "항공편", endLocal: "2027-03-30T01:30", unconfirmedFields: ["endLocal", "address"] },
    });
    expect(copyEventTo("2027-03-29", flight, { legs, members }, { keepDetails: true })).toMatchObject({
      lostTime: false,
      fields: { timezone: "Asia/Seoul", endLocal: "2027-03-29T08:30", endTimezone: "America/Los_Angeles" },
    });
  });

  test("leaves out a time that the clocks skip, and says so", () => {
    expect(copyTo("2027-03-27")).toMatchObject({
      lostTime: true,
      fields: { startLocal: "2027-03-27T22:00", endLocal: null },
    });
  });
});

describe("used before", () => {
  const larkin = { locationName: "The Larkin Hotel", address: "3420 Wilshire Blvd" };
  const events = [
    anEvent({ date: "2027-03-27", locationName: "Kesselhaus" }),
    anEvent({ date: "2027-03-01", type: "hotel_checkin", ...larkin }),
    anEvent({ date: "2027-02-01", ...larkin, lat: 34.06, lng: 0 }),
    anEvent({ date: "2027-03-03", locationName: "별빛홀", destinationName: "The Larkin Hotel" }),
  ];
  const places = placesUsed("2027-03-04", { legs, events });
  const names = (typed) => suggestPlaces(places, typed, 5).map(({ name }) => name);

  test("tonight's hotel and the places of the days around are offered before anything is typed", () => {
    expect(names("")).toEqual(["The Larkin Hotel", "별빛홀"]);
  });

  test("any place is found by any word of its name, and fills its address and pin", () => {
    expect(names("kessel")).toEqual(["Kesselhaus"]);
    expect(placeFields("start", suggestPlaces(places, "lark", 5)[0])).toEqual({
      ...larkin,
      localAddress: null,
      lat: 34.06,
      lng: 0,
    });
  });

  test("groups of travellers come most used first, without promoters or people who have left", () => {
    const groups = [[mina], [theo, mina, promoter], [mina, theo, { userId: uuid(99) }], [promoter], []];
    const travelled = groups.map((group) => anEvent({ connectedUserIds: group.map(({ userId }) => userId) }));
    expect(travellerGroups({ events: travelled, members })).toEqual([
      [mina.userId, theo.userId],
      [mina.userId],
    ]);
  });
});
