import fc from "fast-check";
import { expect, test } from "vitest";

import { isOutsideItsLeg, moveByTime, moveToAnotherDay } from "./move";
import { at, call, flight, ground, march, show, stay, ZONES } from "../day/testing/tours";
import { lengthOf } from "../editor/retime";
import { mayBelongToNightBefore, timeProblem } from "../edits/eventRules";
import { eventTypeSchema } from "../schemas/event";
import { aLeg, anEvent } from "../testing/records";
import { dateOf, DAY, daysBetween, HOUR, MINUTE, shiftDate, timeOf } from "../time/dates";
import { endZone, startInstant } from "../time/eventTimes";
import { clockQuirk, toInstant, toLocal } from "../time/zones";

const CLOCK_CHANGES = [
  [ZONES.LA, "2027-03-14T10:00Z"],
  [ZONES.LA, "2027-11-07T09:00Z"],
  [ZONES.Berlin, "2027-03-28T01:00Z"],
  [ZONES.Auckland, "2027-04-03T14:00Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["America/Santiago", "2027-09-05T04:00Z"],
];
const minutes = (min, max) => fc.integer({ min, max }).map((count) => count * MINUTE);

/** An event within two days of a change of the clocks. */
const events = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    after: fc.oneof(minutes(-180, 180), minutes(-2880, 2880)),
    length: fc.option(fc.oneof(minutes(0, 180), minutes(0, 3000))),
    type: fc.constantFrom(...eventTypeSchema.options),
    endTimezone: fc.option(fc.constantFrom(ZONES.LA, ZONES.Seoul), { freq: 2 }),
    isNight: fc.boolean(),
  })
  .map(({ change: [timezone, changesAt], after, length, isNight, ...fields }) => {
    const start = Date.parse(changesAt) + after;
    const startLocal = toLocal(start, timezone);
    const date = shiftDate(dateOf(startLocal), isNight && mayBelongToNightBefore(startLocal) ? -1 : 0);
    const endLocal = length === null ? null : toLocal(start + length, fields.endTimezone ?? timezone);
    return anEvent({ ...fields, timezone, date, startLocal, endLocal });
  })
  .filter((event) => !timeProblem(event));
const shifts = fc.oneof(minutes(-180, 180), minutes(-3000, 3000));
const holds = (other, check) => fc.assert(fc.property(events, other, check), { seed: 45, numRuns: 3000 });

/** In the second pass of an hour that the clocks repeat, which no event can name. */
const isRepeat = (instant, zone) => toInstant(toLocal(instant, zone), zone) !== instant;

function expectSameLength(event, moved) {
  expect(timeProblem(moved)).toBeNull();
  if (event.endLocal === null || event.type === "hotel_checkin") return;
  const longer = lengthOf(moved) - lengthOf(event);
  const most = isRepeat(startInstant(moved) + lengthOf(event), endZone(event)) ? HOUR : 0;
  expect(longer >= 0 && longer <= most).toBe(true);
}

test("a move by minutes is time that really passes, and keeps the event's length and its night", () => {
  holds(shifts, (event, shift) => {
    const moved = { ...event, ...moveByTime(event, shift).set };
    const wanted = startInstant(event) + shift;
    const further = (startInstant(moved) - wanted) * Math.sign(shift);
    expect(further >= 0 && further <= (isRepeat(wanted, event.timezone) ? HOUR : 0)).toBe(true);
    expectSameLength(event, moved);
    const isStillThatDay =
      event.date <= moved.startLocal && moved.startLocal < `${shiftDate(event.date, 1)}T06:00`;
    if (Math.abs(shift) < DAY / 2 && isStillThatDay) expect(moved.date).toBe(event.date);
  });
});

test("events that move together keep their order", () => {
  holds(fc.tuple(shifts, minutes(0, 120)), (event, [shift, gap]) => {
    const startLocal = toLocal(startInstant(event) + gap, event.timezone);
    const pair = [event, anEvent({ timezone: event.timezone, startLocal })];
    const [first, second] = pair
      .sort((a, b) => startInstant(a) - startInstant(b))
      .map((one) => startInstant({ ...one, ...moveByTime(one, shift).set }));
    expect(first).toBeLessThanOrEqual(second);
  });
});

test("on another day an event has the same time and length, and a stay the same nights", () => {
  holds(fc.integer({ min: -3, max: 3 }), (event, days) => {
    const moved = { ...event, ...moveToAnotherDay(event, days).set };
    const sameTime = `${shiftDate(dateOf(event.startLocal), days)}T${timeOf(event.startLocal)}`;
    const quirk = clockQuirk(sameTime, event.timezone);
    expect(moved.startLocal).toBe(quirk?.kind === "skipped" ? quirk.suggestion : sameTime);
    expect(daysBetween(event.date, moved.date)).toBe(days);
    expectSameLength(event, moved);
    if (event.type === "hotel_checkin" && lengthOf(event) > 2 * HOUR)
      expect(daysBetween(dateOf(event.endLocal), dateOf(moved.endLocal))).toBe(days);
  });
});

test.each([
  ["a bus that slips past midnight stays on its night", ground("", "5 23:30 Seoul"), 45, [5, "06T00:15"]],
  ["a dawn call stays on its morning", call("", "5 06:15 Seoul"), -45, [5, "05T05:30"]],
  [
    "a later check-in leaves the check-out",
    stay("", "5 15:00 Seoul", "7 11:00 Seoul"),
    45,
    [5, "05T15:45", "07T11:00"],
  ],
  [
    "a show is as long when the clocks go forward",
    show("", "13 23:30 LA", "14 01:30 LA"),
    45,
    [13, "14T00:15", "14T03:15"],
  ],
  [
    "a flight lands as much later",
    flight("", "5 14:30 Seoul", "5 08:30 LA"),
    120,
    [5, "05T16:30", "05T10:30"],
  ],
])("%s", (_, event, shift, [day, start, end]) => {
  expect(moveByTime(event, shift * MINUTE).set).toEqual({
    date: march(day as number),
    startLocal: `2027-03-${start}`,
    endLocal: end ? `2027-03-${end}` : null,
  });
});

test("a flight on a day after the clocks have changed at one end lands at another time", () => {
  const moved = moveToAnotherDay(flight("", "13 14:30 Seoul", "13 08:30 LA"), 2).set;
  expect(toInstant(moved.endLocal, ZONES.LA)).toBe(at("15 09:30 LA"));
});

test("a move names each start or end that is not as it was meant, and no other", () => {
  holds(fc.tuple(shifts, fc.integer({ min: -3, max: 3 })), (event, [shift, days]) => {
    const moves = [
      [moveByTime(event, shift), (moved) => startInstant(moved) === startInstant(event) + shift],
      [moveToAnotherDay(event, days), (moved) => timeOf(moved.startLocal) === timeOf(event.startLocal)],
    ] as const;
    for (const [{ set, detours }, startsAsMeant] of moves) {
      const moved = { ...event, ...set };
      const isNamed = (name) => detours.some(({ field, given }) => field === name && given === moved[name]);
      expect(isNamed("startLocal")).toBe(!startsAsMeant(moved));
      const keepsLength = lengthOf(moved) === lengthOf(event);
      if (event.type !== "hotel_checkin") expect(isNamed("endLocal")).toBe(!keepsLength);
      else if (!keepsLength)
        expect(isNamed("endLocal") || timeOf(moved.endLocal) === timeOf(event.endLocal)).toBe(true);
    }
  });
});

test("a move out of an event's leg is warned of, by days or by minutes", () => {
  const leg = aLeg({ startDate: "2027-03-04", endDate: "2027-03-05" });
  const event = anEvent({ legId: leg.id, date: "2027-03-05", startLocal: "2027-03-05T22:00" });
  const moves = [
    moveByTime(event, 3 * HOUR).set,
    moveByTime(event, 10 * HOUR).set,
    moveToAnotherDay(event, 1).set,
  ];
  expect(moves.map((times) => isOutsideItsLeg({ ...event, ...times }, [leg]))).toEqual([false, true, true]);
});
