import { describe, expect, test } from "vitest";

import { backOn } from "./backOn";
import { eventsWithLeg } from "./legEvents";
import { missedJourneys, remediesOf } from "./missedJourneys";
import { eventsAfter, revisionOf, withProposals } from "./plannedSave";
import { restOfDay } from "./restOfDay";
import { NOBODY_ID } from "../crew/nobody";
import { hotelOf } from "../day/hotel";
import {
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  ME,
  pickup,
  PROMOTER,
  reported,
  show,
  stay,
  tourOf,
  ZONES,
} from "../day/testing/tours";
import { overlapsOf } from "../journey/overlaps";
import { aCopy, aLeg } from "../testing/records";

const { members } = tourOf([]);
const only = (...connectedUserIds) => ({ connectedUserIds });
const local = (text) => `${march(Number(text.split(" ")[0]))}T${text.split(" ")[1]}`;
const saving = (events, title, set) => ({
  copy: aCopy({ events, members }),
  events: [
    revisionOf(
      events.find((event) => event.title === title),
      set,
    ),
  ],
});
const times = (start, end?) => ({
  date: local(start).slice(0, 10),
  startLocal: local(start),
  ...(end && { endLocal: local(end) }),
});
const told = (proposals) =>
  proposals.map(
    ({ event, set, isTickedAtFirst }) =>
      `${isTickedAtFirst ? "☑" : "☐"} ${event.title} ${(set.startLocal ?? set.endLocal).slice(11)}`,
  );

const TRAVEL_DAY = [
  show("radio", "5 06:30 Seoul"),
  call("lobby", "5 08:15 Seoul"),
  pickup("van", "5 08:30 Seoul", "5 09:30 Seoul"),
  flight("flight", "5 12:00 Seoul", "5 14:00 Osaka"),
  pickup("bus", "5 14:15 Osaka", "5 15:15 Osaka"),
  stay("hotel", "5 15:30 Osaka"),
  call("dinner", "5 19:00 Osaka"),
];

describe("after a start is changed", () => {
  const SHOW_DAY = [
    call("load-in", "5 14:00 Seoul", "5 15:00 Seoul", only(ME, PROMOTER)),
    call("interview", "5 15:00 Seoul", null, only(COLLEAGUE, PROMOTER)),
    stay("hotel", "5 16:00 Seoul"),
    call("off", "5 17:00 Seoul", null, { cancelled: true }),
    call("open", "5 ? Seoul"),
    call("nobody's", "5 18:00 Seoul", null, only(NOBODY_ID)),
    show("show", "5 20:00 Seoul"),
    ground("bus", "6 01:30 Seoul", null, { date: march(5) }),
    call("tomorrow", "6 09:00 Seoul"),
  ];

  test("the day's later events are offered, ticked if they share a traveller, and so is the event's own end", () => {
    const save = saving(SHOW_DAY, "load-in", times("5 14:45"));
    const { end, later, earlier, shift } = restOfDay(save);
    expect([shift, told(end), earlier]).toEqual([45 * 60_000, ["☑ load-in 15:45"], []]);
    expect(told(later)).toEqual([
      "☐ interview 15:45",
      "☐ hotel 16:45",
      "☐ nobody's 18:45",
      "☑ show 20:45",
      "☑ bus 02:15",
    ]);
    expect(withProposals(save, end).events).toMatchObject([
      { before: SHOW_DAY[0], after: times("5 14:45", "5 15:45") },
    ]);
  });

  test("nothing is offered for the day's last event, for other fields, or for a corrected zone", () => {
    expect(restOfDay(saving(SHOW_DAY, "bus", { startLocal: local("6 02:00") }))).toBeNull();
    expect(restOfDay(saving(SHOW_DAY, "load-in", { notes: "Dock 2" }))).toBeNull();
    expect(restOfDay(saving(SHOW_DAY, "load-in", { timezone: ZONES.LA }))).toBeNull();
  });

  test("what follows a rebooked flight moves with its landing, and its lobby call and van are listed", () => {
    const { end, later, earlier } = restOfDay(saving(TRAVEL_DAY, "flight", times("5 13:00", "5 16:00")));
    expect([end, told(earlier), told(later)]).toEqual([
      [],
      ["☐ lobby 09:15", "☐ van 09:30"],
      ["☑ bus 16:15", "☐ hotel 17:30", "☑ dinner 21:00"],
    ]);
  });

  test("for a flight that leaves earlier, the way to it is ticked, each party's", () => {
    const events = [
      call("my call", "5 08:00 Seoul", null, only(ME)),
      pickup("my van", "5 08:10 Seoul", null, only(ME)),
      call("their call", "5 09:00 Seoul", null, only(COLLEAGUE)),
      flight("flight", "5 12:00 Seoul"),
    ];
    expect(told(restOfDay(saving(events, "flight", times("5 11:00"))).earlier)).toEqual([
      "☑ my call 07:00",
      "☑ my van 07:10",
      "☑ their call 08:00",
    ]);
  });

  test("the dawn call for a flight that is put off until the morning is listed under that morning", () => {
    const events = [call("lobby", "5 20:00 Seoul"), flight("flight", "5 23:00 Seoul")];
    expect(restOfDay(saving(events, "flight", times("6 08:00"))).earlier[0].set).toMatchObject(
      times("6 05:00"),
    );
  });

  test("nobody is left with a van to the airport on the day that their flight has left", () => {
    const leadUp = (events, start) => told(restOfDay(saving(events, "flight", times(start))).earlier);
    expect(leadUp(TRAVEL_DAY, "6 09:00")).toEqual(["☑ lobby 05:15", "☑ van 05:30"]);
    const lateNight = [call("lobby", "5 20:00 Seoul"), flight("flight", "5 23:30 Seoul")];
    expect(leadUp(lateNight, "6 00:30")).toEqual(["☐ lobby 21:00"]);
  });

  test("a cancelled flight that gets a new start is put back on, with the rest of its day", () => {
    const events = TRAVEL_DAY.map((event) => ({ ...event, cancelled: event.title === "flight" }));
    const save = saving(events, "flight", times("5 13:00", "5 15:00"));
    expect(backOn(save)).toMatchObject([{ set: { cancelled: false }, isTickedAtFirst: true }]);
    expect(told(restOfDay(save).later)).toContain("☑ bus 15:15");
    expect(backOn(saving(events, "flight", { notes: "Refund asked for" }))).toEqual([]);

    const movingAll = (start) =>
      backOn({ ...save, events: events.map((event) => revisionOf(event, times(start))), isSelection: true });
    expect([movingAll("5 20:00"), movingAll("6 20:00")]).toMatchObject([[], [{ isTickedAtFirst: false }]]);
  });

  test("a flight that stays holds what comes after it, and the way to it unless that is what changed", () => {
    const ticked = (title, start) =>
      told(restOfDay(saving(TRAVEL_DAY, title, times(start))).later).filter((row) => row.startsWith("☑"));
    expect(ticked("radio", "5 07:00")).toEqual([]);
    expect(ticked("lobby", "5 08:00")).toEqual(["☑ van 08:15"]);
  });
});

describe("a journey that starts before its people have arrived", () => {
  const warned = (events, title, set) => told(remediesOf(saving(events, title, set)));

  test("is offered the wait that it had, which ends the warning", () => {
    const save = saving(TRAVEL_DAY, "flight", { endLocal: local("5 15:20") });
    const remedies = remediesOf(save);
    expect(told(remedies)).toEqual(["☑ bus 15:35"]);
    expect(missedJourneys(withProposals(save, remedies))).toEqual([]);
  });

  test("is found when the flight has not even left by then", () => {
    expect(warned(TRAVEL_DAY, "flight", times("5 18:00", "5 20:00"))).toEqual(["☑ bus 20:15"]);
  });

  test("is not moved unasked if it is a flight, or if its time was just typed", () => {
    expect(warned(TRAVEL_DAY, "flight", times("5 09:00", "5 11:00"))).toEqual(["☑ van 05:30"]);
    expect(warned(TRAVEL_DAY, "bus", times("5 13:30"))).toEqual(["☐ bus 14:00"]);
  });

  test("is no warning if it is other people's or cancelled, or if the save did not touch its times", () => {
    const late = { endLocal: local("5 15:20") };
    const withBus = (fields) =>
      TRAVEL_DAY.map((event) => (event.title === "bus" ? { ...event, ...fields } : event));
    expect(warned(withBus(only(COLLEAGUE)), "flight", { ...late, ...only(ME) })).toEqual([]);
    expect(warned(withBus({ cancelled: true }), "flight", late)).toEqual([]);
    expect(warned(withBus(times("5 13:00")), "flight", { notes: "Gate 12" })).toEqual([]);
  });

  test("is no warning when a van that was not the way to it goes to another day", () => {
    const events = [...TRAVEL_DAY, pickup("arena van", "5 10:00 Seoul")];
    expect(warned(events, "arena van", times("6 10:00"))).toEqual([]);
    expect(warned(TRAVEL_DAY, "van", times("6 08:30", "6 09:30"))).toContain("☐ van 08:30");
  });

  test("is among a tour's overlaps once a delay is reported", () => {
    const events = TRAVEL_DAY.map((event) =>
      event.title === "flight" ? reported(event, "delayed", "5 13:20 Seoul") : event,
    );
    expect(overlapsOf({ events: TRAVEL_DAY, members })).toEqual([]);
    expect(overlapsOf({ events, members })).toMatchObject([
      { from: { event: { title: "flight" } }, to: { event: { title: "bus" } }, userIds: [ME, COLLEAGUE] },
    ]);
  });
});

test("a leg that moves takes its events along, so its open stay covers no gap, and one that grows leaves them", () => {
  const before = aLeg({ startDate: march(4), endDate: march(6) });
  const copy = aCopy({
    legs: [before],
    events: [stay("hotel", "4 15:00 Seoul"), show("show", "5 ? Seoul")],
    members,
  });
  const moving = (first, last) => ({
    copy,
    events: [],
    leg: {
      kind: "leg" as const,
      id: before.id,
      before,
      after: { ...before, startDate: march(first), endDate: march(last) },
    },
  });
  const save = moving(11, 13);
  const tour = tourOf(eventsAfter(withProposals(save, eventsWithLeg(save).proposals)), {
    legs: [save.leg.after],
  });
  expect(tour.events.map(({ date }) => date)).toEqual([march(11), march(12)]);
  expect([8, 12].map((day) => hotelOf(tour, march(day))?.stay.title)).toEqual([undefined, "hotel"]);
  expect([save, moving(3, 6)].map((one) => eventsWithLeg(one).proposals[0].isTickedAtFirst)).toEqual([
    true,
    false,
  ]);
  expect(eventsWithLeg(moving(4, 8))).toBeNull();
});

describe("an offer says where a change of the clocks gives an event another time than was meant:", () => {
  const night = (event, start, end?) => ({
    ...event,
    date: "2027-10-30",
    startLocal: `2027-10-31T${start}`,
    endLocal: end ? `2027-10-31T${end}` : null,
  });
  const detours = (proposals) =>
    proposals.flatMap(({ event, detours }) =>
      detours.map(
        ({ field, meant, given }) => `${event.title} ${field} ${meant.slice(11)} ${given.slice(11)}`,
      ),
    );

  test("to the later events, and to the event's own end", () => {
    const events = [
      night(call("load-out", "5 ? Berlin"), "00:30", "02:10"),
      night(ground("bus", "5 ? Berlin"), "02:30"),
      night(call("border", "5 ? Berlin"), "04:00"),
    ];
    const { end, later } = restOfDay(saving(events, "load-out", { startLocal: "2027-10-31T01:30" }));
    expect(detours([...end, ...later])).toEqual([
      "load-out endLocal 02:10 03:00",
      "bus startLocal 02:30 03:00",
    ]);
  });

  test("to a journey that would be missed", () => {
    const events = [
      night(ground("train", "5 ? Berlin"), "00:10", "01:30"),
      night(pickup("van", "5 ? Berlin"), "02:00"),
    ];
    const remedies = remediesOf(saving(events, "train", { endLocal: "2027-10-31T02:45" }));
    expect(detours(remedies)).toEqual(["van startLocal 02:15 03:00"]);
  });

  test("to a leg's event, whose time the new night skips", () => {
    const before = aLeg({ startDate: march(20), endDate: march(20) });
    const leg = { id: before.id, before, after: { ...before, startDate: march(27), endDate: march(27) } };
    const copy = aCopy({ events: [ground("bus", "21 02:30 Berlin", null, { date: march(20) })] });
    expect(detours(eventsWithLeg({ copy, events: [], leg }).proposals)).toEqual([
      "bus startLocal 02:30 03:30",
    ]);
  });
});
