import { describe, expect, test } from "vitest";

import { dayOf } from "./day";
import { hotelOf } from "./hotel";
import { itineraryOf } from "./itinerary";
import { aCopy, aLeg, anEvent, uuid } from "../testing/records";
import {
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  ME,
  onEveryDevice,
  pickup,
  PROMOTER,
  show,
  stay,
  tourOf,
} from "./testing/tours";
import { busyDates, citiesOf, isTourOver } from "./tourDates";

const rowsOn = (tour, date, scope?) =>
  dayOf(tour, date, scope).rows.map(({ kind, event }) =>
    kind === "start" ? event.title : `${kind} ${event.title}`,
  );

onEveryDevice(() => {
  test("a pickup at 07:30 is listed before a flight at 09:00", () => {
    const tour = tourOf([flight("flight", "5 09:00 Seoul"), pickup("pickup", "5 07:30 Seoul")]);
    expect(rowsOn(tour, march(5))).toEqual(["pickup", "flight"]);
  });

  test("a flight across the Pacific is listed before the pickup whose clock time reads earlier", () => {
    const tour = tourOf([pickup("pickup", "20 12:30 LA"), flight("flight", "20 17:00 Seoul", "20 11:30 LA")]);
    expect(rowsOn(tour, march(20))).toEqual(["flight", "pickup"]);
  });

  test("an event at midnight UTC keeps its time and its day", () => {
    const tour = tourOf([show("show", "5 19:00 Seoul"), call("call", "5 09:00 Seoul")]);
    expect(rowsOn(tour, march(5))).toEqual(["call", "show"]);
    expect(dayOf(tour, march(4)).isEmpty).toBe(true);
  });

  test("Canadian cities that stopped changing their clocks are ordered by today's rules", () => {
    const events = Object.entries({
      Los_Angeles: "08:30",
      Vancouver: "09:00",
      Edmonton: "09:00",
      Winnipeg: "09:00",
    }).map(([title, time]) =>
      anEvent({ title, startLocal: `2027-01-22T${time}`, timezone: `America/${title}` }),
    );
    const { rows } = dayOf(tourOf(events), "2027-01-22");
    expect(rows.map(({ event, at }) => `${event.title} ${new Date(at).toISOString().slice(11, 16)}`)).toEqual(
      ["Winnipeg 14:00", "Edmonton 15:00", "Vancouver 16:00", "Los_Angeles 16:30"],
    );
  });
});

test("events at the same instant are listed by id, and those without a time apart", () => {
  const tour = tourOf([
    call("interview", "5 ? Seoul"),
    pickup("second", "5 09:00 Berlin", null, { id: uuid(21) }),
    pickup("first", "5 08:00 London", null, { id: uuid(20) }),
  ]);
  expect(rowsOn(tour, march(5))).toEqual(["first", "second"]);
  expect(dayOf(tour, march(5)).untimed).toMatchObject([{ title: "interview" }]);
});

test("a journey or stay that ends on another date shows there too, placed by its end, and a show does not", () => {
  const tour = tourOf([
    stay("hotel", "4 ? Berlin", "6 11:00 Berlin"),
    show("show", "5 22:00 Berlin", "6 00:30 Berlin"),
    ground("bus", "6 01:30 Berlin", "6 14:00 Berlin", { date: march(5) }),
    call("lunch", "6 12:00 Berlin"),
  ]);
  expect(rowsOn(tour, march(5))).toEqual(["show", "bus"]);
  expect(rowsOn(tour, march(6))).toEqual(["checkOut hotel", "lunch", "arrival bus"]);
  expect(dayOf(tour, march(5)).underWay).toEqual([]);
});

test("a flight that lands the day before shows its arrival on that day", () => {
  const tour = tourOf([flight("flight", "6 10:00 Auckland", "5 19:45 Honolulu")]);
  expect([rowsOn(tour, march(5)), rowsOn(tour, march(6))]).toEqual([["arrival flight"], ["flight"]]);
});

test("a date that a journey wholly spans shows it as under way", () => {
  const tour = tourOf([flight("flight", "5 23:30 LA", "7 05:30 Seoul")]);
  expect([5, 6, 7].map((day) => dayOf(tour, march(day)).underWay.length)).toEqual([0, 1, 0]);
  expect(dayOf(tour, march(6)).isEmpty).toBe(false);
});

test("Mine holds the events that I am on, and those that nobody but promoters is on", () => {
  const tour = tourOf([
    call("everyone", "5 08:00 Seoul"),
    show("promoted", "5 09:00 Seoul", null, { connectedUserIds: [PROMOTER] }),
    flight("ours", "5 10:00 Seoul", null, { connectedUserIds: [ME, COLLEAGUE] }),
    flight("theirs", "5 11:00 Seoul", "6 06:00 Berlin", { connectedUserIds: [COLLEAGUE] }),
    flight("of one who left", "5 12:00 Seoul", null, { connectedUserIds: [uuid(99)] }),
    show("all", "7 20:00 Seoul"),
  ]);
  expect(rowsOn(tour, march(5))).toHaveLength(5);
  expect(rowsOn(tour, march(5), "mine")).toEqual(["everyone", "promoted", "ours"]);
  expect(dayOf(tour, march(6), "mine")).toMatchObject({ isEmpty: true, hasOthers: true });
  expect(dayOf(tour, march(7)).hasOthers).toBe(false);
  expect(busyDates(tour, "mine")).toEqual([5, 7].map(march));
  expect(busyDates(tour, "everyone")).toEqual([5, 6, 7].map(march));
});

describe("tonight's hotel", () => {
  const hotelsOn = (days, stays) => {
    const tour = tourOf(stays, { legs: [aLeg({ startDate: march(1), endDate: march(5) })] });
    return days
      .map((day) => hotelOf(tour, march(day)))
      .map((hotel) => hotel && `${hotel.isCheckOutDay ? "leaving " : ""}${hotel.stay.title}`);
  };

  test("is on every day of my stay", () => {
    const stays = [stay("Maru", "2 15:00 Seoul", "4 11:00 Seoul")];
    expect(hotelsOn([1, 2, 3, 4, 5], stays)).toEqual([null, "Maru", "Maru", "leaving Maru", null]);
  });

  test("is the new one on the day of a move", () => {
    const stays = [stay("Larkin", "4 15:00 LA"), stay("Maru", "2 15:00 Seoul", "4 11:00 Seoul")];
    expect(hotelsOn([3, 4], stays)).toEqual(["Maru", "Larkin"]);
  });

  test("without a check-out lasts to the leg's end, or to my next check-in", () => {
    const maru = stay("Maru", "2 ? Seoul");
    expect(hotelsOn([2, 5, 6], [maru])).toEqual(["Maru", "Maru", null]);
    const hanok = stay("Hanok", "3 15:00 Seoul", "4 11:00 Seoul");
    expect(hotelsOn([2, 3, 5], [maru, hanok])).toEqual(["Maru", "Hanok", null]);
  });

  test("is the room that I kept, after a night away", () => {
    const stays = [
      stay("Maru", "1 15:00 Seoul", "5 11:00 Seoul"),
      stay("Busan", "2 15:00 Seoul", "3 11:00 Seoul"),
    ];
    expect(hotelsOn([1, 2, 3], stays)).toEqual(["Maru", "Busan", "Maru"]);
  });

  test("is never someone else's", () => {
    expect(hotelsOn([2], [stay("Crew", "2 15:00 Seoul", null, { connectedUserIds: [COLLEAGUE] })])).toEqual([
      null,
    ]);
  });
});

test("the day of a move names both cities in the order of travel", () => {
  const legs = [aLeg({ id: uuid(30), city: "Los Angeles", startDate: march(5), endDate: march(8) }), aLeg()];
  const tour = tourOf([], { legs });
  expect([4, 5, 9].map((day) => citiesOf(tour, march(day)))).toEqual([
    ["Seoul"],
    ["Seoul", "Los Angeles"],
    [],
  ]);
});

test("a tour is over after its last event and its last leg, and one without events never is", () => {
  const tour = tourOf([show("show", "3 20:00 Seoul")]);
  expect([5, 6].map((day) => isTourOver(tour, march(day)))).toEqual([false, true]);
  expect(isTourOver(tourOf([]), march(20))).toBe(false);
});

test("a promoter is not told that the tour is over after their own last day", () => {
  const theirs = tourOf([show("show", "3 20:00 Seoul")]);
  expect(isTourOver({ ...theirs, tour: { ...theirs.tour, role: "promoter" } }, march(6))).toBe(false);
});

test("a tour is indexed again only when its records or its reader change", () => {
  const copy = aCopy({ events: [pickup("van", "5 07:30 Seoul", null, { connectedUserIds: [ME] })] });
  expect(itineraryOf({ ...copy, unseenChanges: 1 }, ME)).toBe(itineraryOf(copy, ME));
  expect(itineraryOf({ ...copy, legs: [] }, ME).legs).toEqual([]);
  expect(copy.events.filter(itineraryOf(copy, COLLEAGUE).isMine)).toEqual([]);
});
