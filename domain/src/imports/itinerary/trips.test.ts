import { expect, test } from "vitest";

import { draftOf, eventsIn, startsIn } from "../testing/typed";

test("a trip between small towns starts in the one that it leaves, and ends there", () => {
  const text = `Contest, 9 October 2027
8:00 am Load the trailer
8:30 am Leave Hallettsville
9:15 am Arrive in Schulenburg
11:00 am Performance
2:00 pm Head for home
3:00 pm Unload`;
  expect(eventsIn(text)).toEqual([
    "10-09T08:00 call_time Hallettsville / - city:from_a_name",
    "10-09T08:30 journey_ground Hallettsville / Hallettsville city:from_a_name",
    "10-09T09:15 call_time Schulenburg / - city:small_town",
    "10-09T11:00 show Schulenburg / - city:from_another_line",
    "10-09T14:00 journey_ground Schulenburg / - city:from_another_line",
    "10-09T15:00 call_time Hallettsville / - city:from_a_name",
  ]);
  expect(new Set(draftOf(text).events.map(({ timezone }) => timezone))).toEqual(new Set(["America/Chicago"]));
});

test("what happens before the ride out and after the ride back is not at the venue that heads the day", () => {
  expect(
    eventsIn(`9 October 2027
Location: Harbour Stadium, Dayton, OH

9:30 am Rehearsal
1:00 pm Leave EHS
4:30 pm Perform in the stadium
9:30 pm Arrive at Elkhollow High School`),
  ).toEqual([
    "10-09T09:30 call_time ? / - city:unknown_city",
    "10-09T13:00 journey_ground ? / EHS city:unknown_city",
    "10-09T16:30 show Dayton / Harbour Stadium",
    "10-09T21:30 call_time ? / Elkhollow High School city:unknown_city",
  ]);
});

test("a trip's title gives its town, and a show is where the party last arrived, both flagged", () => {
  expect(
    eventsIn(
      "Nashville Band Trip\n\n9 October 2027\n6:00 am Leave EHS\n1:00 pm Arrive at Harbour Hall\n4:30 pm Performance",
    ).slice(2),
  ).toEqual([
    "10-09T16:30 show Nashville / Harbour Hall city:from_another_line locationName:from_another_line",
  ]);
});

test.each([
  ["Snack on the bus", "call_time", null],
  ["Tidy up. You may leave when all is stowed", "call_time", null],
  ["Walk back to band room", "call_time", null],
  ["Travel to the gate", "call_time", null],
  ["Pick up your packed lunch", "call_time", null],
  ["Parade block", "call_time", null],
  ["Students check in at the choir room", "call_time", "choir room"],
  ["Band Hall opens", "call_time", "Band Hall"],
  ["Harbour Hall – rehearsal", "call_time", "Harbour Hall"],
  ["Tour of Harbour Hall", "call_time", "Harbour Hall"],
  ["Arrive at the world famous Harbour Hall", "call_time", "Harbour Hall"],
  ["Arrival to Elkhollow HS/unload", "call_time", "Elkhollow HS"],
  ["Dinner at Paducah, KY", "call_time", null],
])("in a schedule, “%s” is a %s at %s", (line, type, locationName) => {
  const { events } = draftOf(`Dayton, OH, 9 October 2027\n9:00 am Rehearsal\n1:00 pm ${line}`);
  expect(events.at(-1)).toMatchObject({ type, locationName });
});

test("a meal at a place in a small town is in that town", () => {
  expect(eventsIn("9 October 2027\n9:00 am Rehearsal\n1:00 pm Lunch at Mia's in Schulenburg").at(-1)).toBe(
    "10-09T13:00 call_time Schulenburg / Mia's city:small_town",
  );
});

test("a tour's day that lists only times and schools has a show in each, flagged", () => {
  expect(
    eventsIn("Spring tour 2027\n\n5 March\n\n10:00 am – Waco High School\n\n7:00 pm – Killeen High School"),
  ).toEqual([
    "03-05T10:00 show Waco / Waco High School type:by_default city:from_a_name",
    "03-05T19:00 show Killeen / Killeen High School type:by_default city:from_a_name",
  ]);
});

const timesIn = (schedule) =>
  startsIn(`Dayton, OH, 9 October 2027\n${schedule}`).map((start) => start.slice(8, 16));

test("times without am or pm may overlap a little, and a day may open at midnight", () => {
  expect(timesIn("9:30 Warm-up\n9:15 Unload\n1:50 Lunch\n1:45 Clinic")).toEqual([
    "09 09:30",
    "09 09:15",
    "09 13:50",
    "09 13:45",
  ]);
  expect(timesIn("12:00 Depart\n5:30am Breakfast\n8:30am Performance")).toEqual([
    "09 00:00",
    "09 05:30",
    "09 08:30",
  ]);
});

test("a remark in brackets neither hides its line nor adds an event", () => {
  expect(
    timesIn(
      "Breakfast @ 8:15am\nLeave for the hall @ 9:00am (the stands for parents open at 9:30am, and it is wise to be there early)\nLights out at 10:00pm (asleep by 10:30pm)",
    ),
  ).toEqual(["09 08:15", "09 09:00", "09 22:00"]);
});

test("an act after the doors is a show, though it is named like a vehicle", () => {
  expect(eventsIn("Leeds, 9 October 2027\n19:00 Doors\n21:00–22:00 Ghost Train").at(-1)).toBe(
    "10-09T21:00 show Leeds / - type:by_default",
  );
});

test("a Korean sheet that names no town is on Korea's clocks until the reviewer names one", () => {
  const [event] = draftOf("2027년 3월 5일\n17:00 리허설\n19:30 연주회").events;
  expect(event).toMatchObject({
    timezone: "Asia/Seoul",
    unconfirmedFields: expect.arrayContaining(["timezone"]),
  });
});

test.each(["Van to Camden", "Walk to Richmond"])("“%s” and a van to Heathrow do not leave London", (line) => {
  const { legs } = draftOf(`London, 5 March 2027\n12:00 ${line}\n20:00 Show\n23:00 Van to Heathrow`);
  expect(legs).toMatchObject([{ city: "London", timezone: "Europe/London" }]);
});

test("a trip that is headed by the town of its hotel does not set off from there", () => {
  expect(
    eventsIn("Orlando, Florida\n1 April 2027\n6:00 am Depart EHS\n6:00 pm Check in at Palm Inn"),
  ).toEqual([
    "04-01T06:00 journey_ground ? / EHS city:unknown_city",
    "04-01T18:00 hotel_checkin Orlando / Palm Inn",
  ]);
});
