import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

test("before a flight the party is still at last night's hotel, which is flagged as a guess", () => {
  const events = eventsIn(`
    2 March 2027 – Dublin
    Hotel: The Quay
    20:45 Show
    3 March 2027 – Berlin
    Hotel: Amano
    05:45 Lobby call
    06:00 Van from hotel to Dublin Airport
    08:50 Flight EI330 DUB – BER
    15:00 Hotel check-in`);
  expect(events.slice(2)).toEqual([
    "03-03T05:45 call_time Dublin / The Quay city:travel_day locationName:travel_day",
    "03-03T06:00 journey_ground Dublin / The Quay city:travel_day locationName:travel_day",
    "03-03T08:50 journey_flight Dublin / Dublin Airport (DUB)",
    "03-03T15:00 hotel_checkin Berlin / Amano",
  ]);
});

test("a day across the date line begins in one zone and ends in the other, and a time may name its own", () => {
  const { legs, events } = draftOf(`
    March 5, 2027 – Seoul to Los Angeles
    Hotel: The Palms
    11:00 AM Van from hotel to Incheon Airport
    2:30 PM Flight KE017 ICN – LAX, arrives 8:30 AM
    10:00 AM Pickup at LAX
    March 6, 2027 – Los Angeles
    9:00 AM ET Interview`);
  expect(legs.map(({ city }) => city)).toEqual(["Seoul", "Los Angeles"]);
  expect(events.filter(({ startLocal }) => startLocal)).toMatchObject([
    { timezone: "Asia/Seoul", locationName: "hotel" },
    { timezone: "Asia/Seoul" },
    { timezone: "America/Los_Angeles", doubts: [] },
    { timezone: "America/New_York" },
  ]);
});

test("a city from the day before, and a type that no word tells, are flagged", () => {
  expect(
    eventsIn("5 March 2027 Berlin\n20:00 Show\n6 March 2027\n12:00 Lunch\n15:00 Pow-wow").slice(1),
  ).toEqual([
    "03-06T12:00 call_time Berlin / - city:from_another_line",
    "03-06T15:00 call_time Berlin / - type:by_default city:from_another_line",
  ]);
});

test.each([
  ["Venue: Bay Hall, 2-1-10 Aomi, Koto-ku, Tokyo\n19:00 Show", "Bay Hall"],
  ["Bay Hall, 2-1-10 Aomi, Koto-ku, Tokyo\n19:00 Show", "Bay Hall"],
  ["19:00 Show (rescheduled from 12 November 2026)", "-"],
])("what looks like a date in %j does not change the day", (lines, place) => {
  expect(eventsIn(`5 March 2027 – Tokyo\n${lines}\n23:00 Bus call`)).toEqual([
    `03-05T19:00 show Tokyo / ${place}`,
    "03-05T23:00 call_time Tokyo / -",
  ]);
});

test("a figure dash joins two times, and a train's number is no part of its station", () => {
  expect(
    draftOf("5 March 2027 \u2012 Prague\n07:16 \u2012 11:35 Train EC 171 Berlin Hbf to Praha hl.n.").events,
  ).toMatchObject([{ endLocal: "2027-03-05T11:35", locationName: "Berlin Hbf", startCity: "Berlin" }]);
});

test("a group's trip leaves a home that has no name, and is then where its ride went", () => {
  expect(
    eventsIn(`
    Friday, March 5, 2027
    8:30 am Meet in the band room
    8:45 am Load bus – concert wear
    9:00 am Board coaches and depart for Tulsa, OK
    4:00 pm Bus Two Depart Union Station for Central HS with the choir
    7:00 pm Performance @Central HS. Be backstage by 6:45.`),
  ).toEqual([
    "03-05T08:30 call_time ? / band room city:unknown_city",
    "03-05T08:45 call_time ? / - city:unknown_city",
    "03-05T09:00 journey_ground ? / - city:unknown_city",
    "03-05T16:00 journey_ground Tulsa / Union Station city:from_another_line",
    "03-05T19:00 show Tulsa / Central HS city:from_another_line",
  ]);
});

test("a tour programme in sentences gives its concerts, also across the margin", () => {
  expect(
    eventsIn(`Tour 2027
March 5 – walking tour of the old town; travel on through the hills for a 19.30 concert at
Norwich Cathedral
March 6 – sight-seeing in London, including the Tower
March 7 – morning free; 17.00 evensong at St. Paul’s Cathedral`),
  ).toEqual([
    "03-05T19:30 show Norwich / Norwich Cathedral city:from_a_name",
    "03-07T17:00 show London / St. Paul’s Cathedral city:from_another_line",
  ]);
});

test("a day of a programme is no show by itself, and takes its date from the trip's", () => {
  expect(
    eventsIn(`
    June 1-5, 2027
    Day 2 – Rome
    After breakfast at the hotel we have a guided walk and the evening is free.
    Friday – Bologna
    There is free time in the old town, followed by a concert in San Michele Church.`),
  ).toEqual(["06-04 show Bologna / San Michele Church"]);
});
