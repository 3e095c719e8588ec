import { expect, test } from "vitest";

import { findDates } from "./calendar";
import { TODAY } from "../testing/typed";

const datesIn = (...texts: string[]) =>
  findDates(texts, TODAY)
    .flat()
    .map(({ date, doubt }) => (doubt ? `${date}?` : date))
    .join(" ");

test.each([
  "2027-03-05",
  "2027.03.05",
  "2027. 3. 5.(금)",
  "2027/3/5",
  "2027년 3월 5일 금요일",
  "27년 3월5일",
  "March 5, 2027",
  "Friday, March 5th 2027",
  "Fri. Mar. 5 2027",
  "5 March 2027",
  "Friday the 5th of March, 2027",
  "05MAR27",
  "5-Mar-27",
  "5 Mar ’27",
  "5. March 2027",
  "FRI\t05\tMAR 2027",
  "Fri 05/03/2027",
  "Fri 3/5/27",
  "27.03.05 (금)",
])("%s is the fifth of March", (written) => {
  expect(datesIn(written)).toBe("2027-03-05");
});

test("03/04 is marked unconfirmed while nothing in the file settles its order", () => {
  expect(datesIn("03/04/2027", "05/04/2027")).toBe("2027-04-03? 2027-04-05?");
  expect(datesIn("04/03/2027", "04/05/2027")).toBe("2027-04-03? 2027-04-05?");
});

test("one date that can only be read one way settles the order for all", () => {
  expect(datesIn("22.5.27", "01.6.27")).toBe("2027-05-22 2027-06-01");
  expect(datesIn("5/22/27", "6/1/27")).toBe("2027-05-22 2027-06-01");
});

test("a Korean file puts the month first", () => {
  expect(datesIn("2027 전국 투어", "3/4 서울", "5일(금) 부산")).toBe("2027-03-04 2027-03-05");
});

test("a year in the title holds for the dates, and turns over at New Year", () => {
  expect(datesIn("Season 2027-2028", "Dec 30", "Jan 2")).toBe("2027-12-30 2028-01-02");
  expect(datesIn("Winter 2027/28", "Dec 30", "Jan 2")).toMatch(/^2027-12-30 2028-01-02/);
});

test("a year that the file does not give is the coming one, marked unconfirmed", () => {
  expect(datesIn("Oct. 19")).toBe("2027-10-19?");
  expect(datesIn("Dec 30", "Jan 12")).toBe("2026-12-30? 2027-01-12?");
  expect(datesIn("Fri 3 March")).toBe("2028-03-03?");
});

test("a flight's number is not taken for the year", () => {
  expect(datesIn("Oct 19", "Flight KE 2030")).toBe("2027-10-19?");
});

test("a weekday that contradicts its date marks it unconfirmed", () => {
  expect(datesIn("Thursday 5 March 2027")).toBe("2027-03-05?");
  expect(datesIn("5 March 2027 Sun Studio")).toBe("2027-03-05");
});

test.each([
  "5–7 March 2027",
  "March 5-7, 2027",
  "2027년 3월 5일~7일",
  "2027.03.05(금) ~ 03.07(일)",
  "2027.3.5 ~ 3.7",
  "2027년 3월 5일(금), 7일(일)",
])("%s gives its first and last day", (written) => expect(datesIn(written)).toBe("2027-03-05 2027-03-07"));

test("days under a month's heading belong to that month", () => {
  expect(datesIn("March 2027", "5\tLeeds", "Sat 6\tYork", "APRIL", "2nd Bath")).toBe(
    "2027-03-05 2027-03-06 2027-04-02",
  );
});

test("10.12 is a date in a list of dates, and a time in a schedule", () => {
  expect(datesIn("Tour 2027", "10.12 Wien", "14.12 Graz")).toBe("2027-12-10 2027-12-14");
  expect(datesIn("5 March 2027", "10.12 Train", "19.00 Doors")).toBe("2027-03-05");
});

test.each([
  "30 February 2027",
  "+49 30 12.34.56.78",
  "Open 24/7",
  "Page 1/2",
  "010-1234-5678",
  "1/2 hour call",
  "You may 2x check",
])("%s holds no date", (written) => expect(datesIn(written)).toBe(""));
