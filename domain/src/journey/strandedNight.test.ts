import { describe, expect, test } from "vitest";

import { journeyCardOf } from "./nextJourney";
import { dayOf, eventsPlannedFor } from "../day/day";
import { hotelOf } from "../day/hotel";
import { flightBefore } from "../day/route";
import { daySheetsOf } from "../day/sheet";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  march,
  pickup,
  reported,
  show,
  stay,
  tourOf,
} from "../day/testing/tours";
import { timelineOf } from "../day/timeline";
import { myZone, todayOf } from "../day/today";
import { expectedStartLocal } from "../flights/status";
import { aLeg, uuid } from "../testing/records";
import { MINUTE } from "../time/dates";

const FAR_LEG = { legId: uuid(30) };
const legs = [aLeg({ endDate: march(5) }), aLeg({ id: uuid(30), startDate: march(5), endDate: march(9) })];
const ROUTE = { locationName: "Here (AAA)", destinationName: "There (BBB)" };

function seenAt(tour, now) {
  const today = todayOf(tour, now);
  const lead = journeyCardOf(tour, now).next?.event.title;
  return { today, zone: myZone(tour, now), lead, hotel: hotelOf(tour, today, now)?.stay.title };
}

describe.each([
  ["Seoul", "LA", "5 17:50", "5 18:30", "6 08:30"],
  ["Auckland", "Honolulu", "5 09:30", "5 10:10", "6 00:10"],
  ["LA", "Seoul", "7 05:50", "7 06:30", "7 20:30"],
  ["Berlin", "London", "5 23:55", "5 23:59", "6 14:35"],
])("the 23:50 from %s to %s leaves at 14:30 the next day", (here, there, landing, meeting, newLanding) => {
  const planned = flight("flight", `5 23:50 ${here}`, `${landing} ${there}`, ROUTE);
  const rebooked = flight("new flight", `6 14:30 ${here}`, `${newLanding} ${there}`, {
    ...ROUTE,
    updatedAt: new Date(at(`5 23:10 ${here}`)).toISOString(),
  });
  const ways = {
    "given a new start": [rebooked],
    "cancelled, and another added": [reported(planned, "cancelled", null, `5 23:00 ${here}`), rebooked],
    "reported as delayed": [reported(planned, "delayed", `6 14:30 ${here}`, `5 23:00 ${here}`)],
  };
  const lastRoom = stay("last room", `3 15:00 ${here}`, `5 12:00 ${here}`);
  const rooms = {
    "my room kept for a night": [stay("room", `3 15:00 ${here}`, `6 12:00 ${here}`)],
    "a room from before midnight": [lastRoom, stay("room", `5 23:45 ${here}`)],
    "a room from after midnight": [lastRoom, stay("room", `6 00:30 ${here}`, `6 12:00 ${here}`)],
  };
  const nights = Object.keys(ways).flatMap((way) => Object.keys(rooms).map((room) => [way, room]));

  test.each(nights)("%s, with %s: I am on this side until I fly, and then on the other", (way, room) => {
    const van = pickup("van", `6 11:30 ${here}`, null, { destinationName: ROUTE.locationName });
    const leftAsPlanned = [
      pickup("far van", `${meeting} ${there}`, null, { ...FAR_LEG, locationName: ROUTE.destinationName }),
      stay("far hotel", `${landing[0]} 15:00 ${there}`, null, FAR_LEG),
    ];
    const events = [call("lunch", `5 13:00 ${here}`), ...ways[way], ...rooms[room], van, ...leftAsPlanned];
    const tour = tourOf(events, { legs });
    for (let now = at(`6 01:00 ${here}`); now < at(`6 11:30 ${here}`); now += 10 * MINUTE)
      expect(seenAt(tour, now)).toEqual({ today: march(6), zone: van.timezone, lead: "van", hotel: "room" });
    expect(seenAt(tour, at(`6 14:00 ${here}`)).lead).toMatch(/flight/);
    expect(seenAt(tour, at(`5 23:20 ${here}`)).hotel).not.toBe("far hotel");
    for (const moment of [newLanding, "8 12:00"])
      expect(seenAt(tour, at(`${moment} ${there}`)).hotel).toBe("far hotel");
  });
});

test("what the rest of the tour does at the far end is marked, and does not take me there", () => {
  const tour = tourOf([
    call("lunch", "5 13:00 Seoul"),
    call("their dinner", "5 19:00 LA"),
    pickup("their bus", "5 20:30 LA"),
    flight("flight", "6 14:30 Seoul", "6 08:30 LA"),
  ]);
  expect(tour.events.map((event) => !!flightBefore(tour, event))).toEqual([false, true, true, false]);
  expect(seenAt(tour, at("6 13:00 Seoul"))).toEqual({ today: march(6), zone: "Asia/Seoul", lead: "flight" });
});

test.each([
  ["the ride to the airport has the next leg's zone", "Osaka", [call("lunch", "5 13:00 Seoul")]],
  ["I have been there since, by a way that nobody entered", "LA", [show("show", "4 20:00 LA")]],
])("nothing is marked as beyond a flight if %s", (_, there, earlier) => {
  const events = [pickup("van", `5 14:00 ${there}`), flight("flight", "6 14:30 Seoul", `6 16:30 ${there}`)];
  const whole = tourOf([...earlier, ...events]);
  expect(whole.events.filter((event) => flightBefore(whole, event))).toEqual([]);
});

test("when the flight just after midnight is cancelled, tonight's hotel beyond it is not mine", () => {
  const cancelled = reported(flight("flight", "6 00:30 Seoul", "5 18:30 LA"), "cancelled");
  const tour = tourOf([cancelled, stay("far hotel", "5 20:00 LA", null, FAR_LEG)], { legs });
  expect(seenAt(tour, at("5 23:10 Seoul")).hotel).toBeUndefined();
});

test("a night that I spend twice, on both sides of the date line, has the hotel of the side that I am on", () => {
  const events = [
    stay("room", "3 15:00 Auckland", "6 07:00 Auckland"),
    flight("flight", "6 10:00 Auckland", "5 19:40 Honolulu"),
    stay("far hotel", "5 21:00 Honolulu", null, FAR_LEG),
  ];
  const hotelAt = (moment) => seenAt(tourOf(events, { legs }), at(moment)).hotel;
  expect(["6 05:40 Auckland", "5 20:00 Honolulu"].map(hotelAt)).toEqual(["room", "far hotel"]);
});

describe("the day after a night flight's", () => {
  const planned = flight("flight", "5 23:50 LA", "7 05:50 Seoul");
  function listed(event, day) {
    const { underWay, rows } = dayOf(tourOf([event]), march(day));
    return [...underWay.map(() => "under way all day"), ...rows.map(({ kind, local }) => `${kind} ${local}`)];
  }

  test("is not spent under way if the flight is cancelled", () => {
    expect(listed(planned, 6)).toEqual(["under way all day"]);
    expect(listed(reported(planned, "cancelled"), 6)).toEqual([]);
  });

  test("lists the flight at its estimate, if it is delayed until then", () => {
    const short = flight("flight", "5 23:50 LA", "6 01:20 LA");
    for (const event of [planned, short])
      expect(listed(reported(event, "delayed", "6 09:30 LA"), 6)).toEqual(["start 2027-03-06T09:30"]);
  });

  test("has the estimate as the flight's time on the card, and the plan if there is none", () => {
    const starts = ["6 09:30 LA", null].map((estimate) =>
      expectedStartLocal(reported(planned, "delayed", estimate)),
    );
    expect(starts).toEqual(["2027-03-06T09:30", planned.startLocal]);
  });
});

test("the change of clocks is told on the day that a delayed flight lands", () => {
  const tour = tourOf([
    reported(flight("flight", "5 23:50 Seoul", "5 17:50 LA"), "delayed", "6 09:30 Seoul"),
  ]);
  const kindsOn = (day) =>
    timelineOf(tour, dayOf(tour, march(day)), march(4), at("4 12:00 Seoul")).map(({ kind }) => kind);
  expect([5, 6].map(kindsOn)).toEqual([["row"], ["row", "clockChange"]]);
});

test("with no room for the wait, the far hotel is the one after my flight until that has left", () => {
  const tour = tourOf(
    [
      stay("room", "3 15:00 Seoul", "5 12:00 Seoul"),
      stay("far hotel", "5 15:00 LA", null, FAR_LEG),
      flight("flight", "6 09:30 Seoul", "6 03:30 LA"),
    ],
    { legs },
  );
  const hotels = ["6 01:00", "6 05:40", "6 09:30"].map((time) =>
    hotelOf(tour, march(6), at(`${time} Seoul`)),
  );
  expect(hotels.map(({ isAfterFlight }) => isAfterFlight)).toEqual([true, true, false]);
});

test("on a day trip by air, my room is the hotel after my flight only once I have flown out", () => {
  const tour = tourOf([
    stay("room", "3 15:00 Seoul", "8 11:00 Seoul"),
    flight("out", "5 09:00 Seoul", "5 11:00 Osaka"),
    flight("back", "5 19:00 Osaka", "5 21:00 Seoul"),
  ]);
  const hotels = ["06:00", "12:00"].map((time) => hotelOf(tour, march(5), at(`5 ${time} Seoul`)));
  expect(hotels.map(({ isAfterFlight }) => isAfterFlight)).toEqual([false, true]);
});

describe("what is listed under the night before", () => {
  const NIGHT = { date: march(5) };
  const morningOf = (events) =>
    daySheetsOf(tourOf(events), [march(6)], { whose: "everyone", isForVenue: false })[0].entries.map(
      ({ kind, event }) => `${kind} ${event.title}`,
    );

  test("is on the morning's list and sheet too, if it is a call or a journey from 03:00 on", () => {
    const events = [
      call("bus call", "6 01:30 Seoul", null, NIGHT),
      show("club set", "6 03:30 Seoul", null, NIGHT),
      call("lobby call", "6 05:40 Seoul", null, NIGHT),
      pickup("van", "6 05:55 Seoul", "6 07:00 Seoul", NIGHT),
    ];
    expect(morningOf(events)).toEqual(["start lobby call", "start van"]);
    expect(dayOf(tourOf(events), march(5)).rows).toHaveLength(4);
  });

  test("keeps the date at yesterday for a bus call, and not for a call that I get up for", () => {
    const tour = tourOf(["01:30", "05:40"].map((time) => call("call", `6 ${time} Seoul`, null, NIGHT)));
    expect(["01:20", "05:30"].map((time) => todayOf(tour, at(`6 ${time} Seoul`)))).toEqual([5, 6].map(march));
  });

  test("can be selected with that morning, unlike a flight that only a delay has brought there", () => {
    const tour = tourOf([
      show("show", "6 ? Seoul"),
      pickup("van", "6 05:00 Seoul"),
      call("lobby call", "6 05:40 Seoul", null, NIGHT),
      reported(flight("flight", "5 23:50 Seoul"), "delayed", "6 09:30 Seoul"),
      stay("room", "3 15:00 Seoul", "6 11:00 Seoul"),
    ]);
    expect(eventsPlannedFor(dayOf(tour, march(6))).map(({ title }) => title)).toEqual([
      "van",
      "lobby call",
      "show",
    ]);
  });

  test("is not in my own day for someone else's early flight", () => {
    const tour = tourOf([
      call("bus call", "6 01:30 Seoul", null, NIGHT),
      flight("flight", "6 06:00 Seoul", null, { connectedUserIds: [COLLEAGUE] }),
    ]);
    expect(dayOf(tour, march(6), "mine")).toMatchObject({ rows: [], hasOthers: true });
  });

  test("is there from midnight on before an early flight, also one that was delayed until then", () => {
    const lobby = call("lobby call", "6 02:00 Seoul", null, NIGHT);
    const delayed = reported(flight("flight", "5 23:50 Seoul"), "delayed", "6 05:00 Seoul");
    for (const early of [flight("flight", "6 06:00 Seoul"), delayed])
      expect(morningOf([lobby, early])).toEqual(["start lobby call", "start flight"]);
  });
});
