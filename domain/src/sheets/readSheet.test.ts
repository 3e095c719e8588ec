import { expect, test } from "vitest";

import { scheduleOf } from "./testing/sampleSheets";
import { BAND, CREW, EMPTY_TOUR, MINA, reviewOf, saved, THEO } from "./testing/sheetReview";
import { NOBODY_ID } from "../crew/nobody";

/** Each event as "start type title, city / place", and then what is doubted and why. */
function eventsIn(...args: Parameters<typeof reviewOf>) {
  const { legs, events } = reviewOf(...args);
  return events.map(({ startLocal, date, type, title, startCity, legId, locationName, doubts }) => {
    const doubted = doubts
      .filter(({ field }) => field !== "timezone")
      .map(({ field, reason }) => ` ${field}:${reason}`);
    return `${startLocal ?? date} ${type} ${title}, ${startCity ?? legs.find(({ id }) => id === legId).city} / ${locationName ?? "-"}${doubted.join("")}`;
  });
}

const CLEAN = [
  "2027-03-15T16:00 call_time Soundcheck, Berlin / Lido",
  "2027-03-15T20:30 show Show, Berlin / Lido",
  "2027-03-17T21:00 show Show, Paris / Trabendo",
];
const lines = (date1, date2, ...times) =>
  `${date1}|${times[0] ?? "16:00"}|Soundcheck|Berlin|Lido\n${date1}|${times[1] ?? "20:30"}|Show|Berlin|Lido\n${date2}|${times[2] ?? "21:00"}|Show|Paris|Trabendo`;
const HEAD = "Date|Time|Event|City|Venue";
const BODY = lines("2027-03-15", "2027-03-17");

test.each([
  ["nothing else", `${HEAD}\n${BODY}`],
  [
    "a title, empty rows and a footer",
    `Spring tour\nUpdated|3/1/2026\n\n${HEAD}\n||\n${BODY}\n${HEAD}\nTotal|3\nPrinted 9 Jan 2027 10:00\n||Show times may change`,
  ],
  ["its newest row first", `${HEAD}\n${BODY.split("\n").reverse().join("\n")}`],
  ["no headings", BODY],
  [
    "headings in another language",
    `Datum|Uhrzeit|Was|Stadt|Ort\n${BODY.replaceAll("Lido", "Lido Club").replace("Trabendo", "Trabendo Club")}`,
  ],
  [
    "Korean headings and dates",
    `날짜|시간|일정|도시|장소\n${lines("27.3.15", "27. 3. 17.", "오후 4시", "오후 8:30:00", "21시")}`,
  ],
  ["the month first", `${HEAD}\n${lines("3/15/27", "3/17/27", "4pm", "8:30 PM", "9:00:00 p.m.")}`],
  ["Excel's own numbers", `${HEAD}\n${lines("46461", "20270317", "0.666666667", "2030", "21.00")}`],
  [
    "each date and city written once",
    `${HEAD}\n15 Mar 2027|16:00|Soundcheck|Berlin|Lido\n|20:30|Show||"\n17 Mar 2027|21:00|Show|Paris|Trabendo`,
  ],
  [
    "a heading for each day",
    "Monday 15 March 2027 – Berlin\nTime|Event|Venue\n16:00|Soundcheck|Lido\n20:30|Show|Lido\nWed 17 March – Paris\n21:00|Show|Trabendo",
  ],
  ["date and time in one cell", `Start|Event|City|Venue\n${BODY.replace(/\|(?=\d\d:)/g, "T")}`],
  [
    "its year in the title and a day off",
    `Tour 2027\n${HEAD}\n${lines("15/03", "17/03")}\n18/03||Day off|Paris|`,
  ],
])("a sheet with %s gives the same events", (_, sheet) => {
  expect(eventsIn(sheet).map((event) => event.replace(" Club", ""))).toEqual(CLEAN);
});

test("a row a day gives an event for each timed column, and a stay for each new hotel", () => {
  const sheet = `Date|Day|City|Venue|Drive time|Load-in|Doors|Show time|Bus call|Hotel|Fee
15/03/2027|Mon|Berlin|Lido|4:30|14:00|TBA|20:30 (TBC)||Michelberger|1200
16/03/2027|Tue|Berlin|OFF||||||Michelberger|
17/03/2027|Wed|Paris|Trabendo|9:00|after lunch|-|21:00|01:30||900
18/03/2027|Thu|Travel||||||||`;
  expect(eventsIn(sheet)).toEqual([
    "2027-03-15T14:00 call_time Load-in, Berlin / Lido",
    "2027-03-15 call_time Doors, Berlin / Lido",
    "2027-03-15T20:30 show Show, Berlin / Lido startLocal:tentative",
    "2027-03-15 hotel_checkin Michelberger, Berlin / Michelberger",
    "2027-03-17 call_time Load-in, Paris / Trabendo startLocal:unreadable",
    "2027-03-17T21:00 show Show, Paris / Trabendo",
    "2027-03-18T01:30 call_time Bus call, Paris / - startLocal:after_midnight",
  ]);
  expect(reviewOf(sheet).events.flatMap(({ notes }) => notes ?? [])).toEqual(["after lunch"]);
  expect(reviewOf(sheet).unreadLines).toHaveLength(2);
});

test("a curfew after midnight is in the night after the show, in whatever order the columns stand", () => {
  expect(
    eventsIn("Curfew|Set time|Load-in|Venue|City|Date\n12:00 AM|10:00 PM|4 PM|Ｌｉｄｏ|Berlin|2027-03-15"),
  ).toEqual([
    "2027-03-15T22:00 show Set time, Berlin / Lido",
    "2027-03-15T16:00 call_time Load-in, Berlin / Lido",
    "2027-03-16T00:00 call_time Curfew, Berlin / Lido startLocal:after_midnight",
  ]);
});

test("a state's column says which town is meant, and a cancelled row is no live show", () => {
  const { legs, events } = reviewOf(
    "date|venue|city|state\n9/28/2027|Barn|Portland|ME\n9/30/2027|Shed (CANCELLED)|Frisco CO|CO",
  );
  expect(legs.map(({ timezone }) => timezone)).toEqual(["America/New_York", "America/Denver"]);
  expect(events).toMatchObject([
    { title: "Barn", cancelled: false },
    { title: "Shed", cancelled: true },
  ]);
});

test("a flight list has one event for each flight, in its airports' zones, with its passengers", () => {
  const sheet = `Passenger|Date|Flight|From|To|Dep|Arr
PARK/MINA|15 Mar 2027|KE 017|ICN|LAX|14:30|08:32
Theo|15 Mar 2027|KE 017|ICN|LAX|14:30|08:32`;
  expect(reviewOf(sheet).events).toMatchObject([
    {
      type: "journey_flight",
      flightNumber: "KE17",
      timezone: "Asia/Seoul",
      endLocal: "2027-03-15T08:32",
      endTimezone: "America/Los_Angeles",
      connectedUserIds: [MINA, THEO],
      doubts: [],
    },
  ]);
});

test("a party's name connects it, and a name that the tour lacks is kept to be asked about", () => {
  const rows = ["band", "Band & Crew", "All", "Dancers"].map(
    (who, at) => `2027-03-15|1${at + 3}:00|Lunch|Berlin|${who}`,
  );
  const { events } = reviewOf(`Date|Time|Event|City|Who\n${rows.join("\n")}`);
  expect(
    events.map(({ partyIds, connectedUserIds, row }) => [partyIds, connectedUserIds, row.unknownNames]),
  ).toEqual([
    [[BAND], [MINA], []],
    [[BAND, CREW], [MINA, THEO], []],
    [[], [], []],
    [[], [NOBODY_ID], ["Dancers"]],
  ]);
});

test("one party's flight does not carry off the other, and each city is one leg", () => {
  const sheet = `Date|Time|Event|City|Party
2027-03-15|09:00|Flight BA983 BER-LHR|Berlin|Crew
2027-03-15|13:00|Lunch|Berlin|Band
2027-03-15|19:00|Load-in|London|Crew`;
  expect(reviewOf(sheet).events.map(({ timezone }) => timezone.slice(7))).toEqual([
    "Berlin",
    "Berlin",
    "London",
  ]);
  expect(
    reviewOf(sheet)
      .legs.map(({ city }) => city)
      .sort(),
  ).toEqual(["Berlin", "London"]);
});

test("03/04 is asked about once, unless the answer or the tour's legs settle it", () => {
  const sheet = "Date|City|Venue\n03/04/2027|Berlin|Lido\n03/05/2027|Paris|Trabendo";
  expect(reviewOf(sheet).layout.openDate).toEqual({
    written: "03/04/2027",
    dmy: "2027-04-03",
    mdy: "2027-03-04",
  });
  expect(eventsIn(sheet).every((event) => event.includes("date:day_or_month"))).toBe(true);
  expect(eventsIn(sheet, EMPTY_TOUR, { dateOrder: "dmy" })[0]).toBe("2027-04-03 show Lido, Berlin / Lido");
  const tour = saved("Date|City|Venue\n4 Mar 2027|Berlin|Lido\n5 Mar 2027|Paris|Trabendo");
  expect(eventsIn(sheet, tour)[0]).toBe("2027-03-04 show Lido, Berlin / Lido");
});

test("a date that cannot be read gives no event, and a gap in a full column is flagged", () => {
  expect(
    eventsIn(
      `${HEAD}\n${BODY}\n|22:00|Curfew||Trabendo\n2027-02-30|20:00|Show|Lyon|Sucre\n|23:00|Curfew||Sucre`,
    ).slice(3),
  ).toEqual(["2027-03-17T22:00 call_time Curfew, Paris / Trabendo date:from_another_line"]);
});

test("a row without a city is in the tour's leg of that day", () => {
  expect(eventsIn("Date|Time|Event\n2027-03-17|15:00|Interview", saved(`${HEAD}\n${BODY}`))).toEqual([
    "2027-03-17T15:00 call_time Interview, Paris / -",
  ]);
});

test("the planner's columns outrank the reader's", () => {
  const sheet = "Date|City|Promoter\n2027-03-15|Berlin|Lido";
  expect(eventsIn(sheet)).toEqual(["2027-03-15 show Berlin, Berlin / - type:by_default"]);
  expect(eventsIn(sheet, EMPTY_TOUR, { columns: ["date", "city", "locationName"] })).toEqual([
    "2027-03-15 show Lido, Berlin / Lido",
  ]);
});

test("2,000 rows are read, one more is refused, and so is a sheet with no date", () => {
  expect(reviewOf(scheduleOf(2000)).events).toHaveLength(2000);
  expect(() => reviewOf(scheduleOf(2001))).toThrow("At most 2000 rows");
  expect(() => reviewOf("Name|Size\nMina|M")).toThrow("No row");
});
