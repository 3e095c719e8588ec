import { describe, expect, test } from "vitest";

import { blankEvent } from "./eventForm";
import { afternoonEnd, lengthOf, nextPossibleEndDate, shiftsBetween } from "./retime";
import { aForm, enterTime } from "./testing/aForm";
import {
  acceptEndDate,
  acceptStartDate,
  listUnderNightBefore,
  moveToThatNight,
  offeredStartDates,
  pickDate,
  pickEndDate,
  removeEnd,
} from "./timeActions";
import { aLeg, anEvent } from "../testing/records";
import { HOUR, MINUTE } from "../time/dates";

const march = (dayAndTime) => dayAndTime && `2027-03-${dayAndTime}`;
const saved = (from, to = null, fields = {}) =>
  aForm(anEvent({ startLocal: march(from), endLocal: march(to), ...fields }));
const added = (type, day = "05") => aForm(blankEvent(type, aLeg(), march(day)));
const start = (text) => enterTime("start", text);
const end = (text) => enterTime("destination", text);
/** The day that lists it, its start and its end, all in March. */
const timesOf = ({ saved: { date, startLocal, endLocal } }) =>
  [date, startLocal, endLocal].map((time) => time?.slice(8) ?? null);

const show = saved("05T20:00", "05T22:00");
const bus = saved("05T01:30", null, { date: march("04") });

describe("a retyped start", () => {
  test("says what it means", () => {
    expect(shiftsBetween(show.saved, show.act(start("1930")).saved)).toEqual({
      startLocal: -30 * MINUTE,
      endLocal: 0,
    });
  });

  test.each([
    ["05T05:40", "6 pm", "05T18:00", []],
    ["05T18:00", "0540", "05T05:40", []],
    ["05T20:00", "7", "05T07:00", []],
    ["05T23:30", "0030", "06T00:30", ["05"]],
    ["05T00:30", "2330", "05T23:30", ["04"]],
    ["05T23:30", "0630", "05T06:30", ["06"]],
  ])("stays under its day: %s retyped as %s is %s, with an offer of %j", (from, text, meant, offers) => {
    const form = saved(from).act(start(text));
    expect(timesOf(form)).toEqual(["05", meant, null]);
    expect(offeredStartDates(form.values)).toEqual(offers.map(march));
  });

  test("of a night's bus stays in that night, and asks for the day once it is morning", () => {
    expect(timesOf(bus.act(start(""), start("0145")))).toEqual(["04", "05T01:45", null]);
    expect(timesOf(bus.act(start("2330")))).toEqual(["04", "04T23:30", null]);
    const morning = bus.act(start("0630"));
    expect(morning.problems).toEqual(["startText: date_mismatch"]);
    expect(offeredStartDates(morning.values)).toEqual(["04", "05"].map(march));
    expect(timesOf(morning.act(acceptStartDate(march("05"))))).toEqual(["05", "05T06:30", null]);
  });

  test("that corrects a slip before the first save stays on its day", () => {
    expect(timesOf(added("pickup").act(start("1:30"), start("1:45 pm")))).toEqual(["05", "05T13:45", null]);
  });

  test("leaves the end alone, except while it lies past it: then the length is kept", () => {
    expect(timesOf(show.act(start("2100")))).toEqual(["05", "05T21:00", "05T22:00"]);
    expect(timesOf(show.act(start("2300")))).toEqual(["05", "05T23:00", "06T01:00"]);
    expect(timesOf(show.act(start("2300"), start("1930")))).toEqual(["05", "05T19:30", "05T22:00"]);
  });

  test("never moves an end that was just typed", () => {
    expect(show.act(end("2130"), start("2300")).problems).toEqual(["endText: end_before_start"]);
  });

  test("cleared leaves the event on its day", () => {
    expect(timesOf(bus.act(start("")))).toEqual(["04", null, null]);
  });
});

test.each([
  ["04T05:30", "04T09:00", "1800", "2130", "04T18:00", "04T21:30"],
  ["04T01:30", "04T05:00", "1800", "2130", "04T18:00", "04T21:30"],
  ["04T05:30", "04T09:00", "2200", "0130", "04T22:00", "05T01:30"],
  ["04T22:00", "05T08:00", "0600", "1600", "04T06:00", "04T16:00"],
  ["04T10:00", "05T09:00", "1000", "1030", "04T10:00", "05T10:30"],
  ["02T08:00", "04T08:00", "0900", "2100", "02T09:00", "04T21:00"],
])(
  "%s to %s retyped as %s to %s is %s to %s, whichever is typed first",
  (from, to, first, last, ...meant) => {
    expect(timesOf(saved(from, to).act(start(first), end(last))).slice(1)).toEqual(meant);
    expect(timesOf(saved(from, to).act(end(last), start(first))).slice(1)).toEqual(meant);
  },
);

test("changing the date moves the end by as many days, and keeps the night before", () => {
  const drive = saved("05T01:30", "05T14:00", { date: march("04") });
  expect(timesOf(drive.act(pickDate(march("03"))))).toEqual(["02", "03T01:30", "03T14:00"]);
});

test("a 01:30 call can be listed under the night before, or moved to the night of its day", () => {
  const call = added("call_time").act(start("0130"), end("0200"));
  expect(timesOf(call.act(listUnderNightBefore(true)))).toEqual(["04", "05T01:30", "05T02:00"]);
  expect(timesOf(call.act(moveToThatNight))).toEqual(["05", "06T01:30", "06T02:00"]);
});

describe("a typed end", () => {
  const flight = (from, timezone, endTimezone) => saved(from, null, { timezone, endTimezone });

  test("earlier than the start offers the next day, and comes back if it is retyped", () => {
    const typed = saved("05T20:00").act(end("0100"));
    expect(typed.problems).toEqual(["endText: end_before_start"]);
    const accepted = typed.act(acceptEndDate(nextPossibleEndDate(typed.values)));
    expect(accepted.saved.endLocal).toBe(march("06T01:00"));
    expect(accepted.act(end("2300")).saved.endLocal).toBe(march("05T23:00"));
  });

  test.each([
    ["10:30", "22:30"],
    ["08:00", null],
    ["01:00", null],
    ["00:30", null],
    ["15:00", null],
  ])("of %s after a start at 20:00 may be meant as %s", (typed, meant) => {
    expect(afternoonEnd(saved("05T20:00").act(end(typed)).values)).toBe(meant);
  });

  test("crosses midnight to the nearest date, unless its date was chosen", () => {
    expect(show.act(end("0030")).saved.endLocal).toBe(march("06T00:30"));
    expect(show.act(pickEndDate(march("06")), end("2300")).saved.endLocal).toBe(march("06T23:00"));
  });

  test("may read earlier than the take-off of an eastbound Pacific flight, but not be earlier", () => {
    const landed = flight("05T17:00", "Asia/Seoul", "America/Los_Angeles").act(end("1030"));
    expect(lengthOf(landed.saved)).toBe(10.5 * HOUR);
    expect(landed.act(start("1800"), end("0030")).problems).toEqual(["endText: end_before_start"]);
  });

  test("lands the day before from Auckland in Honolulu", () => {
    expect(flight("05T10:00", "Pacific/Auckland", "Pacific/Honolulu").act(end("1945")).saved.endLocal).toBe(
      march("04T19:45"),
    );
  });

  test("is offered two dates later from Los Angeles at 23:30 to Seoul", () => {
    const landed = flight("05T23:30", "America/Los_Angeles", "Asia/Seoul").act(end("0530"));
    expect(nextPossibleEndDate(landed.values)).toBe(march("07"));
  });
});

describe("a stay", () => {
  const stay = saved("05T15:00", "07T12:00", { type: "hotel_checkin", address: "31 Sowol-ro" });

  test("keeps its check-out when the check-in moves, and its nights when the check-in passes it", () => {
    expect(timesOf(stay.act(pickDate(march("04"))))).toEqual(["04", "04T15:00", "07T12:00"]);
    expect(timesOf(stay.act(pickDate(march("07"))))).toEqual(["07", "07T15:00", "09T12:00"]);
    expect(timesOf(stay.act(pickDate(march("07")), pickDate(march("06"))))).toEqual([
      "06",
      "06T15:00",
      "07T12:00",
    ]);
  });

  test.each([
    ["01", "1500", "05T11:00"],
    ["05", "1500", "06T11:00"],
    ["05", "0030", "05T11:00"],
  ])("from the %s at %s ends with its leg, or on the first morning: %s", (day, time, checkOut) => {
    const form = added("hotel_checkin", day);
    expect(form.act(start(time), end("11")).saved.endLocal).toBe(march(checkOut));
    expect(form.act(end("11"), start(time)).saved.endLocal).toBe(march(checkOut));
  });

  test("keeps a check-out date without a time, as unconfirmed until a time is typed", () => {
    const dated = { endLocal: march("07T23:59"), unconfirmedFields: ["endLocal"] };
    const open = stay.act(removeEnd).saved;
    expect(open).toMatchObject({ endLocal: null, unconfirmedFields: [] });
    expect(aForm(open).act(pickEndDate(march("07"))).saved).toMatchObject(dated);
    const emptied = stay.act(end("")).saved;
    expect(emptied).toMatchObject(dated);
    expect(aForm(emptied).act(start("1600")).saved).toMatchObject(dated);
    expect(aForm(emptied).act(end("11")).saved).toMatchObject({
      endLocal: march("07T11:00"),
      unconfirmedFields: [],
    });
    expect(aForm(emptied).act(pickDate(march("07"))).saved.endLocal).toBe(march("09T23:59"));
  });
});
