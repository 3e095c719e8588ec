import { expect, test } from "vitest";

import { findTimes } from "./times";

const timesIn = (text: string) =>
  findTimes(text)
    .map(({ from, until }) =>
      [from, until].flatMap((clock) => (clock ? clock.time + "+".repeat(clock.addedDays) : [])).join("–"),
    )
    .join(" ");

test.each([
  "19:30",
  "19.30",
  "19h30",
  "19H30",
  "1930 hrs",
  "19:30 Uhr",
  "7:30 PM",
  "7.30pm",
  "7:30p",
  "7:30 p.m.",
  "PM 7:30",
  "오후 7:30",
  "오후 7시 30분",
  "저녁 7시 반",
  "19시30분",
])("%s is half past seven in the evening", (written) =>
  expect(timesIn(`Show ${written} sharp`)).toBe("19:30"),
);

test.each([
  ["14:00~16:00", "14:00–16:00"],
  ["14.00-16.00", "14:00–16:00"],
  ["4:00 – 5:00 PM", "16:00–17:00"],
  ["11:00-1:00pm", "11:00–13:00"],
  ["6-9PM", "18:00–21:00"],
  ["11pm to 1am", "23:00–01:00"],
  ["오후 2시~4시", "14:00–16:00"],
  ["오후 2~4시", "14:00–16:00"],
  ["23:30 - 05:10+1", "23:30–05:10+"],
  ["25:30", "01:30+"],
  ["12 noon", "12:00"],
])("%s is %s", (written, meant) => expect(timesIn(written)).toBe(meant));

test.each([
  "€12.50",
  "12.50 EUR",
  "2시간 40분",
  "UTC+09:00",
  "Room 1930",
  "Seat 7A",
  "19:75",
  "3 amps",
  "The Midnight Riders",
])("%s holds no time", (written) => expect(timesIn(written)).toBe(""));
