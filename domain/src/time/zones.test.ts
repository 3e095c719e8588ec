import fc from "fast-check";
import packed from "moment-timezone/data/packed/latest.json" with { type: "json" };
import moment from "moment-timezone/moment-timezone.js";
import { describe, expect, test } from "vitest";

import { daysBetween, HOUR, MINUTE, shiftDate } from "./dates";
import { endInstant, startInstant } from "./eventTimes";
import {
  clockQuirk,
  countriesOfZone,
  countryCodes,
  findZone,
  offsetMinutes,
  toInstant,
  toLocal,
  zoneLabel,
  zoneNames,
  zonesCalled,
  zonesOfCountry,
} from "./zones";
import { onEveryDevice } from "../day/testing/tours";
import { dateInput } from "../inputs/fields";

onEveryDevice(() => {
  test.each([
    ["2027-03-05T05:45", "America/Vancouver", "2027-03-05T12:45", "MST"],
    ["2027-04-10T17:00", "Asia/Seoul", "2027-04-10T08:00", "KST"],
    ["2027-04-10T11:30", "America/Los_Angeles", "2027-04-10T18:30", "PDT"],
    ["2027-03-13T22:00", "America/New_York", "2027-03-14T03:00", "EST"],
    ["2027-03-14T04:00", "America/New_York", "2027-03-14T08:00", "EDT"],
    ["2027-06-05T09:00", "Asia/Seoul", "2027-06-05T00:00", "KST"],
    // A device in Los Angeles has no 02:30 on this date.
    ["2027-03-14T02:30", "Europe/Berlin", "2027-03-14T01:30", "CET"],
    ["2027-03-05T12:00", "Asia/Dubai", "2027-03-05T08:00", "UTC+4"],
    ["2027-03-05T12:00", "Asia/Kathmandu", "2027-03-05T06:15", "UTC+5:45"],
    ["2027-03-05T12:00", "America/Sao_Paulo", "2027-03-05T15:00", "UTC−3"],
    ["2019-07-01T12:00", "Europe/Berlin", "2019-07-01T10:00", "CEST"],
    ["2045-07-01T12:00", "Europe/Berlin", "2045-07-01T10:00", "CEST"],
  ])("%s in %s is %s UTC, and is shown as typed with %s", (local, zone, utc, label) => {
    const instant = toInstant(local, zone);
    expect(instant).toBe(Date.parse(`${utc}Z`));
    expect([toLocal(instant, zone), zoneLabel(instant, zone)]).toEqual([local, label]);
  });

  test("a flight's length compares instants, however its clock times read", () => {
    const hours = (startLocal, endLocal) => {
      const flight = { startLocal, endLocal, timezone: "Asia/Seoul", endTimezone: "America/Los_Angeles" };
      return (endInstant(flight) - startInstant(flight)) / HOUR;
    };
    expect(hours("2027-03-05T14:30", "2027-03-05T08:30")).toBe(11);
    expect(hours("2027-04-10T17:00", "2027-04-10T11:30")).toBe(10.5);
    expect(hours("2027-04-10T17:00", "2027-04-10T00:30")).toBe(-0.5);
  });

  test("a show through the night that the clocks go forward lasts an hour less than it reads", () => {
    const times = { startLocal: "2027-03-13T22:00", endLocal: "2027-03-14T04:00" };
    const show = { ...times, timezone: "America/New_York", endTimezone: null };
    expect(endInstant(show) - startInstant(show)).toBe(5 * HOUR);
  });

  test.each([
    ["2027-03-28T02:30", "Europe/Berlin", "2027-03-28T03:30"],
    ["2027-03-14T02:30", "America/New_York", "2027-03-14T03:30"],
    ["2027-10-03T02:15", "Australia/Lord_Howe", "2027-10-03T02:45"],
  ])("the clocks skip %s in %s, and %s is offered", (local, zone, suggestion) => {
    expect(clockQuirk(local, zone)).toEqual({ kind: "skipped", suggestion });
  });

  test("a time that the clocks repeat means the first", () => {
    expect(toInstant("2027-10-31T02:30", "Europe/Berlin")).toBe(Date.parse("2027-10-31T00:30Z"));
    const kinds = ["01:59", "02:00", "02:59", "03:00"].map(
      (time) => clockQuirk(`2027-10-31T${time}`, "Europe/Berlin")?.kind,
    );
    expect(kinds).toEqual([undefined, "repeated", "repeated", undefined]);
  });

  test("dates are counted in whole days across clock changes and leap days", () => {
    expect(shiftDate("2027-03-13", 2)).toBe("2027-03-15");
    expect(shiftDate("2028-03-01", -1)).toBe("2028-02-29");
    expect(daysBetween("2027-11-08", "2027-11-06")).toBe(-2);
  });
});

test("any instant's clock time leads back to it, or to its first occurrence", () => {
  const minutes = fc.integer({ min: 29_000_000, max: 33_000_000 });
  fc.assert(
    fc.property(fc.constantFrom(...zoneNames()), minutes, (zone, minute) => {
      const local = toLocal(minute * MINUTE, zone);
      const isSame = toInstant(local, zone) === minute * MINUTE;
      expect(isSame || clockQuirk(local, zone)?.kind === "repeated").toBe(true);
    }),
    { seed: 3, numRuns: 2000 },
  );
});

describe("the list of zones", () => {
  test("finds a zone whatever its case and outer spaces, and nothing else", () => {
    expect([" asia/SEOUL ", "utc", "Asia/Calcutta"].map(findZone)).toEqual([
      "Asia/Seoul",
      "UTC",
      "Asia/Calcutta",
    ]);
    expect(["", "Seoul", "KST", "constructor", "__proto__"].map(findZone)).toEqual(Array(5).fill(null));
  });

  test("has the library's every name, with its rules in every year that a date can be in", () => {
    const years = Array.from({ length: 9000 }, (_, index) => 1000 + index).filter(
      (year) => dateInput.safeParse(`${year}-01-01`).success,
    );
    const [first, last] = [Date.UTC(years[0], 0, -30), Date.UTC(years.at(-1), 12, 30)];
    const whole = new Map(packed.zones.map((text) => [text.split("|")[0], new moment.tz.Zone(text)]));
    for (const [target, name] of packed.links.map((link) => link.split("|")))
      whole.set(name, whole.get(target));

    const wrong = [...whole].filter(([name, rules]) => {
      const changes = rules.untils.filter((instant) => first < instant && instant < last);
      const instants = [first, last, ...changes, ...changes.map((instant) => instant - 1)];
      const isSameAt = (instant) =>
        offsetMinutes(instant, name) === -rules.utcOffset(instant) &&
        (/^[+-]/.test(rules.abbr(instant)) || zoneLabel(instant, name) === rules.abbr(instant));
      return findZone(name.toUpperCase()) !== name || !instants.every(isSameAt);
    });
    expect(whole.size).toBeGreaterThan(590);
    expect(wrong.map(([name]) => name)).toEqual([]);
  });

  test("counts offsets east of Greenwich as positive", () => {
    const winter = Date.parse("2027-01-10T00:00Z");
    expect(["Asia/Seoul", "UTC", "America/Chicago"].map((zone) => offsetMinutes(winter, zone))).toEqual([
      540, 0, -360,
    ]);
  });

  test("gives every country its own zones, the most populous first", () => {
    expect(countryCodes().filter((code) => zonesOfCountry(code).length === 0)).toEqual([]);
    expect(zonesOfCountry("NO")).toEqual(["Europe/Oslo"]);
    expect(["AU", "BR"].map((code) => zonesOfCountry(code)[0])).toEqual([
      "Australia/Sydney",
      "America/Sao_Paulo",
    ]);
    expect(countriesOfZone("Asia/Tokyo")[0]).toBe("JP");
  });
});

test.each(["2027-01-15", "2027-07-15"])("every zone is found by what it is called on %s", (date) => {
  const instant = Date.parse(date);
  for (const label of new Set(zoneNames().map((zone) => zoneLabel(instant, zone))))
    expect(zonesCalled(label, instant)).toEqual(
      zoneNames().filter((zone) => zoneLabel(instant, zone) === label),
    );
});
