import { expect, test } from "vitest";

import { textOf, toLines } from "./lines";
import { draftOf, startsIn } from "../testing/typed";

test("a table's blank date cells mean the date above, also on the next page", () => {
  const first = `
    Date         Start   End     Activity     Location
    2027-03-05   14:00   15:00   Soundcheck   Lido
                 20:00           Show         Lido`;
  const second = `
                 23:00           Load-out     Lido
    2027-03-06   09:00           Lobby call   Hotel Amano`;
  expect(startsIn(first, second)).toEqual([
    "2027-03-05 14:00 Soundcheck",
    "2027-03-05 20:00 Show",
    "2027-03-05 23:00 Load-out",
    "2027-03-06 09:00 Lobby call",
  ]);
  expect(draftOf(first, second).events).toMatchObject([
    { endLocal: "2027-03-05T15:00" },
    {},
    { locationName: "Lido" },
    {},
  ]);
});

test("a date that heads a group of a table's rows holds for them", () => {
  expect(
    startsIn(`
    시간     내용        장소
    2027년 3월 5일 (금)
    14:00    리허설      올림픽홀
    미정     공연        올림픽홀
    2027년 3월 6일 (토)
    18:00    공연        올림픽홀`),
  ).toEqual(["2027-03-05 14:00 리허설", "2027-03-05 공연", "2027-03-06 18:00 공연"]);
});

test("a merged date cell, printed at its middle, holds for the rows above it too", () => {
  expect(
    startsIn(`
    Date         Time    Event
                 12:00   Load-in
    2027-03-05   19:00   Doors
                 20:00   Show
                 13:00   Get-in
    2027-03-06   16:00   Soundcheck
                 21:00   Concert`).map((start) => start.slice(8, 16)),
  ).toEqual(["05 12:00", "05 19:00", "05 20:00", "06 13:00", "06 16:00", "06 21:00"]);
});

test("a wrapped cell stays with its row", () => {
  const { events } = draftOf(`
    Date         City      Venue               Show
    2027-03-05   London    Royal Festival      19:30
                           Hall
    2027-03-06   Glasgow   Barrowland          20:00`);
  expect(events.map(({ locationName }) => locationName)).toEqual(["Royal Festival Hall", "Barrowland"]);
});

test("a routing table without times gives a show a row, and none for a day off", () => {
  const { legs, events } = draftOf(`
    Day   Date       City       State   Venue
    Fri   3/5/27     Portland   ME      State Theatre
    Sat   3/6/27     OFF
    Sun   3/7/27     Boston     MA      Royale`);
  expect(legs).toMatchObject([
    { city: "Portland", timezone: "America/New_York", unconfirmed: false },
    { city: "Boston" },
  ]);
  expect(events).toMatchObject([
    { type: "show", date: "2027-03-05", title: "State Theatre" },
    { title: "Royale" },
  ]);
});

test("two days printed side by side are read one after the other", () => {
  expect(
    startsIn(`
    Friday 5 March 2027       Saturday 6 March 2027
    14:00 Load-in             10:00 Lobby call
    20:00 Show                21:00 Concert`),
  ).toEqual([
    "2027-03-05 14:00 Load-in",
    "2027-03-05 20:00 Show",
    "2027-03-06 10:00 Lobby call",
    "2027-03-06 21:00 Concert",
  ]);
});

test("a grid with a column for each date gives each date its calls", () => {
  expect(
    startsIn(`
    Spring tour 2027
                 Fri 5 Mar    Sat 6 Mar
    City         Leeds        Bristol
    Load-in      14:00        13:00
    Show         20:00        21:00`),
  ).toEqual([
    "2027-03-05 14:00 Load-in",
    "2027-03-05 20:00 Show",
    "2027-03-06 13:00 Load-in",
    "2027-03-06 21:00 Show",
  ]);
});

test("a list that stacks date, venue and city gives a show for each", () => {
  const { legs, events } = draftOf(
    "March 5, 2027\nThe Fillmore\nSan Francisco, CA\n\nMarch 7, 2027\nCrystal Ballroom\nPortland, OR",
  );
  expect(legs.map(({ city }) => city)).toEqual(["San Francisco", "Portland"]);
  expect(events.map(({ title }) => title)).toEqual(["The Fillmore", "Crystal Ballroom"]);
});

test("blocks that name their city before their date keep both together", () => {
  const { legs, events } = draftOf(`
    [서울 공연]
    일시: 2027년 3월 5일(금) 오후 8시 / 6일(토) 오후 6시
    장소: 블루스퀘어
    [대구 공연]
    장소: 엑스코
    일시: 2027년 3월 13일(토) 오후 2시, 7시`);
  expect(legs.map(({ city }) => city)).toEqual(["서울", "대구"]);
  expect(events.map(({ type, startLocal, locationName }) => `${type} ${startLocal} ${locationName}`)).toEqual(
    [
      "show 2027-03-05T20:00 블루스퀘어",
      "show 2027-03-06T18:00 블루스퀘어",
      "show 2027-03-13T14:00 엑스코",
      "show 2027-03-13T19:00 엑스코",
    ],
  );
});

test("pages that name their venue above their date keep both together", () => {
  const page = (venue: string, date: string) =>
    `Venue: ${venue}\nDate: ${date}\nLoad-in: 14:00\nShow: 20:00\n1/2`;
  const { events } = draftOf(
    page("Lido, Berlin", "15 March 2027"),
    page("Vega, Copenhagen", "16 March 2027"),
  );
  expect(events.map(({ date, locationName, timezone }) => `${date} ${locationName} ${timezone}`)).toEqual([
    ...Array(2).fill("2027-03-15 Lido Europe/Berlin"),
    ...Array(2).fill("2027-03-16 Vega Europe/Copenhagen"),
  ]);
});

test("a city's heading with a span of dates holds for the days under it", () => {
  const { legs, events } = draftOf(`
    Edinburgh, 5–6 March 2027
    Venue: Festival Theatre
    Fri 5 March   7.30pm   Performance
    Sat 6 March   2.30pm & 7.30pm`);
  expect(legs).toMatchObject([{ city: "Edinburgh", startDate: "2027-03-05", endDate: "2027-03-06" }]);
  expect(events).toMatchObject(Array(3).fill({ type: "show", locationName: "Festival Theatre" }));
});

test("a day's number over its date is one merged cell", () => {
  expect(
    startsIn(`
    Date         Time    Event
                 11:00   Interview
    Day 1        14:00   Rehearsal
    2027-07-09   19:00   Show
                 21:30   Dinner`).map((start) => start.slice(8, 16)),
  ).toEqual(["09 11:00", "09 14:00", "09 19:00", "09 21:30"]);
});

test("a line of a photo stays whole though its far end has drifted upwards", () => {
  const word = (text, left, top) => ({ text, left, right: left + 80, top, bottom: top + 22, confidence: 95 });
  const words = [word("21:00", 0, 0), word("Show", 700, 0), word("22:45", 0, 60), word("Van", 700, 48)];
  expect(toLines(words).map(textOf)).toEqual(["21:00\tShow", "22:45\tVan"]);
});

test("a centred venue over a narrow schedule is no panel beside it", () => {
  const day = (date, venue) =>
    `${date} March 2027 Berlin\n${" ".repeat(40)}Venue: ${venue}\n19:00 Doors\n20:00 Show\n`;
  const { events } = draftOf(day(5, "Lido") + day(6, "Astra"));
  expect(events.map(({ locationName }) => locationName)).toEqual(["Lido", "Lido", "Astra", "Astra"]);
});

test("in a picture, a time without words puts the day's other times in doubt", () => {
  expect(startsIn("Sheet¿\n5 March 2027 Berlin\n11:15\n13:30 Lobby call")[1]).toBe(
    "2027-03-05 13:30? Lobby call",
  );
});
