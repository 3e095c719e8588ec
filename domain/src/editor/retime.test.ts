import fc from "fast-check";
import { describe, expect, test } from "vitest";

import {
  afternoonEnd,
  lengthOf,
  movedToThatNight,
  nextPossibleEndDate,
  shiftsBetween,
  withEndDate,
  withEndTime,
  withNightBefore,
  withStartDate,
  withStartTime,
} from "./retime";
import { timeProblem } from "../edits/eventRules";
import { anEvent } from "../testing/records";
import { HOUR, MINUTE, shiftDate } from "../time/dates";
import { toInstant, toLocal } from "../time/zones";

const show = anEvent({ startLocal: "2027-03-05T20:00", endLocal: "2027-03-05T22:00" });
const flight = (startLocal, timezone, endTimezone) => anEvent({ startLocal, timezone, endTimezone });

describe("a new start time", () => {
  test("says what it means", () => {
    expect(shiftsBetween(show, withStartTime(show, "19:30"))).toEqual({
      startLocal: -30 * MINUTE,
      endLocal: 0,
    });
  });

  test("retyped across midnight takes the date nearest the old time, and stays on its day's list", () => {
    const later = withStartTime(anEvent({ startLocal: "2027-03-05T23:30" }), "00:30");
    expect(later).toMatchObject({ startLocal: "2027-03-06T00:30", date: "2027-03-05" });
    const earlier = withStartTime(anEvent({ startLocal: "2027-03-06T00:30" }), "23:30");
    expect(earlier).toMatchObject({ startLocal: "2027-03-05T23:30", date: "2027-03-05" });
  });

  test("that corrects a slip before the first save stays on its day", () => {
    const slip = anEvent({ startLocal: "2027-03-05T01:30" });
    expect(withStartTime(slip, "13:45", { wasSaved: false }).startLocal).toBe("2027-03-05T13:45");
  });

  test("moved from the evening to the morning keeps its date", () => {
    expect(withStartTime(show, "07:00").startLocal).toBe("2027-03-05T07:00");
  });

  test("leaves the end alone, unless it would pass it: then the length is kept", () => {
    expect(withStartTime(show, "21:00").endLocal).toBe("2027-03-05T22:00");
    expect(withStartTime(show, "23:00").endLocal).toBe("2027-03-06T01:00");
  });

  test("cleared leaves the event on its day", () => {
    const bus = anEvent({ date: "2027-03-05", startLocal: "2027-03-06T01:30" });
    expect(withStartTime(bus, null)).toMatchObject({ date: "2027-03-05", startLocal: null });
  });
});

test("changing the date moves the end by as many days, and keeps the night before", () => {
  const bus = anEvent({ date: "2027-03-05", startLocal: "2027-03-06T01:30", endLocal: "2027-03-06T14:00" });
  expect(withStartDate(bus, "2027-04-01")).toMatchObject({
    date: "2027-03-31",
    startLocal: "2027-04-01T01:30",
    endLocal: "2027-04-01T14:00",
  });
});

test("a 01:30 call can be listed under the night before, or moved to the night of its day", () => {
  const call = anEvent({ startLocal: "2027-03-05T01:30" });
  expect(withNightBefore(call, true)).toMatchObject({ date: "2027-03-04", startLocal: "2027-03-05T01:30" });
  expect(movedToThatNight(call)).toMatchObject({ date: "2027-03-05", startLocal: "2027-03-06T01:30" });
});

describe("a new end time", () => {
  test("earlier than the start offers the next day", () => {
    const typed = withEndTime({ ...show, endLocal: null }, "01:00");
    expect(timeProblem(typed).code).toBe("end_before_start");
    expect(nextPossibleEndDate(typed)).toBe("2027-03-06");
  });

  test.each([
    ["10:30", "22:30"],
    ["08:00", null],
    ["01:00", null],
    ["00:30", null],
    ["15:00", null],
  ])("of %s after a start at 20:00 may be meant as %s", (typed, meant) => {
    expect(afternoonEnd(withEndTime({ ...show, endLocal: null }, typed))).toBe(meant);
  });

  test("retyped across midnight takes the nearest date", () => {
    expect(withEndTime(show, "00:30").endLocal).toBe("2027-03-06T00:30");
  });

  test("that corrects an impossible one stays on its date", () => {
    expect(withEndTime({ ...show, endLocal: "2027-03-05T01:00" }, "23:00").endLocal).toBe("2027-03-05T23:00");
  });

  test("may read earlier than the take-off of an eastbound Pacific flight, but not be earlier", () => {
    const landed = withEndTime(flight("2027-04-10T17:00", "Asia/Seoul", "America/Los_Angeles"), "11:30");
    expect(lengthOf(landed)).toBe(10.5 * HOUR);
    expect(timeProblem(withEndTime(landed, "00:30")).code).toBe("end_before_start");
  });

  test("lands the day before from Auckland in Honolulu", () => {
    const landed = withEndTime(flight("2027-03-05T10:00", "Pacific/Auckland", "Pacific/Honolulu"), "19:45");
    expect(landed.endLocal).toBe("2027-03-04T19:45");
  });

  test("is offered two dates later from Los Angeles at 23:30 to Seoul", () => {
    const landed = withEndTime(flight("2027-03-05T23:30", "America/Los_Angeles", "Asia/Seoul"), "05:30");
    expect(nextPossibleEndDate(landed)).toBe("2027-03-07");
  });
});

describe("for any journey", () => {
  const zones = fc.constantFrom("Asia/Seoul", "America/Los_Angeles", "Pacific/Kiritimati", "Asia/Kathmandu");
  const times = fc.nat(1439).map((minutes) => toLocal(minutes * MINUTE, "UTC").slice(11));
  const journeys = fc
    .tuple(fc.nat(90), times, zones, zones, fc.nat(1200))
    .map(([day, time, from, to, minutes]) => {
      const start = `${shiftDate("2027-05-01", day)}T${time}`;
      return { ...flight(start, from, to), endLocal: toLocal(toInstant(start, from) + minutes * MINUTE, to) };
    });
  const always = (check) => fc.assert(fc.property(journeys, times, check), { seed: 3, numRuns: 300 });

  test("a retyped start shows the typed time, moves less than a day, and leaves it valid", () => {
    always((journey, time) => {
      const after = withStartTime(journey, time);
      expect(after.startLocal.slice(11)).toBe(time);
      expect(Math.abs(shiftsBetween(journey, after).startLocal)).toBeLessThan(24 * HOUR);
      expect(timeProblem(after)).toBeNull();
    });
  });

  test("a first end time, with the date that is offered, gives a length under a day", () => {
    always((journey, time) => {
      const typed = withEndTime({ ...journey, endLocal: null }, time);
      const offer = nextPossibleEndDate(typed);
      expect(lengthOf(offer ? withEndDate(typed, offer) : typed)).toBeLessThan(24 * HOUR);
    });
  });
});
