import { expect, it } from "vitest";

import { parseOrRefuse } from "./fields";
import { readFlightNumber } from "./flight";
import { readInviteCode } from "./member";
import { eventEditInput } from "../inputs/event";
import { emailInput } from "../inputs/fields";
import { tourFieldsInput } from "../inputs/tour";
import { profileInput } from "../inputs/user";

const read = (set) => parseOrRefuse(eventEditInput, { editId: "e", set }).set;

it("text is read the same however it was typed or pasted", () => {
  expect(
    read({
      title: ` ${"로비콜".normalize("NFD")}\u00A0 call\u0000\n`,
      address: "\uFEFF1 High St\r\nLondon ",
    }),
  ).toEqual({
    title: "로비콜 call",
    address: "1 High St\nLondon",
  });
  expect(read({ notes: "🎸 \uD83C" })).toEqual({ notes: "🎸" });
  expect(read({ timezone: " asia/seoul " })).toEqual({ timezone: "Asia/Seoul" });
  expect(parseOrRefuse(emailInput, " Mina.Park@Example.com ")).toBe("mina.park@example.com");
});

it("a blank field is null, and an unknown key is ignored", () => {
  expect(read({ notes: "  ", startLocal: "", endTimezone: null, colour: "red" })).toEqual({
    notes: null,
    startLocal: null,
    endTimezone: null,
  });
});

it.each([
  [{ title: " " }, "required"],
  [{ title: null }, "required"],
  [{ title: "x".repeat(201) }, "too_long"],
  [{ address: "x".repeat(501) }, "too_long"],
  [{ date: "2027-02-29" }, "invalid_date"],
  [{ date: "0027-03-05" }, "invalid_date"],
  [{ startLocal: "2027-03-05T25:00" }, "invalid_time"],
  [{ startLocal: "2027-03-05T07:30Z" }, "invalid_time"],
  [{ timezone: "Mars/Olympus" }, "unknown_timezone"],
  [{ lat: 91 }, "invalid_position"],
  [{ legId: "7" }, "invalid"],
  [{ unconfirmedFields: ["colour"] }, "invalid"],
])("%j is refused as %s, beside its field", (set, code) => {
  expect(() => read(set)).toThrow(expect.objectContaining({ code, field: Object.keys(set)[0], status: 400 }));
});

it("an overlong name is refused with the limit", () => {
  const tour = { name: "x".repeat(81), defaultTimezone: "UTC" };
  expect(() => parseOrRefuse(tourFieldsInput, tour)).toThrow("At most 80 characters.");
});

it.each([
  ["ke 017", "KE17"],
  ["ＫＥ０１７", "KE17"],
  ["4U-8462", "4U8462"],
  ["u2 0100", "U2100"],
  ["KE", null],
  ["1234", null],
])("the flight number %s reads as %s", (typed, number) => {
  expect(readFlightNumber(typed)).toBe(number);
});

it.each(["abcd 2345", " ABCD-2345\n", "Join us: https://tour.example/join/ABCD2345."])(
  "the invite code in %j is read",
  (typed) => {
    expect(readInviteCode(typed)).toBe("ABCD2345");
  },
);

it("a text of characters that draw nothing is blank, and an emoji keeps those that join it", () => {
  for (const text of [
    "\u3164",
    " \u3164\u00A0\uFFA0",
    "\u115F\u1160",
    "\u2800",
    "\u200D\u2060\u202E\uFE0F",
  ]) {
    expect(() => parseOrRefuse(profileInput, { displayName: text })).toThrow("A value is required.");
    expect(read({ notes: text })).toEqual({ notes: null });
  }
  const displayName = "\u{1F469}\u200D\u{1F3A4}";
  expect(parseOrRefuse(profileInput, { displayName })).toEqual({ displayName });
});
