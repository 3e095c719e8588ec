import { expect, test } from "vitest";

import { eventsIn, startsIn } from "../testing/typed";

const SHOWS = ["03-19 show Leeds / Blue Door", "03-20 show York / Old Mill", "04-02 show Bristol / Tin Roof"];

test.each([
  ["day and month with a dash", "19-3 Leeds, Blue Door\n20-3 York, Old Mill\n2-4 Bristol, Tin Roof"],
  ["month and day with a dash", "3-19 Leeds, Blue Door\n3-20 York, Old Mill\n4-02 Bristol, Tin Roof"],
  [
    "years of two digits",
    "19 Mar 27 Leeds, Blue Door\n20 Mar 27 York, Old Mill\n02 Apr 27 Bristol, Tin Roof",
  ],
  [
    "a month only when it changes",
    "19th March Leeds, Blue Door\n20th York, Old Mill\n2nd April Bristol, Tin Roof",
  ],
  ["days in brackets", "Leeds, Blue Door (March 19)\nYork, Old Mill (20)\nBristol, Tin Roof (April 2)"],
  [
    "marks around its months",
    "MARCH:\n19 – Leeds, Blue Door\n20 – York, Old Mill\n— April shows —\n2 – Bristol, Tin Roof",
  ],
  ["all on one line", "19 March Leeds, Blue Door • 20 March York, Old Mill • 2 April Bristol, Tin Roof"],
  ["no capitals", "3/19 - leeds - blue door\n3/20 - york - old mill\n4/2 - bristol - tin roof"],
])("a list may have %s", (_, list) => {
  expect(eventsIn(`Tour dates 2027:\n\n${list}`)).toEqual(SHOWS);
});

test.each(["3/19-20", "19.-20.03.", "19./20.03."])("%s is two nights", (dates) => {
  expect(startsIn(`Tour 2027\n${dates} Blue Door Club, Leeds`).map((start) => start.slice(5, 10))).toEqual([
    "03-19",
    "03-20",
  ]);
});

test("spans of hours are no dates", () => {
  expect(
    startsIn("Leeds, 19 March 2027\n9-11 Rehearsal\n11-1 Workshop\n3-5 Rehearsal\n7:30 pm Concert"),
  ).toEqual(["2027-03-19 19:30 Concert"]);
});

test("days that start over under one month are flagged, since a heading may have been missed", () => {
  expect(
    eventsIn("Tour 2027\nMARCH\n19 – Leeds, Blue Door\n20 – York, Old Mill\n2 – Bristol, Tin Roof").at(0),
  ).toBe("03-02 show Bristol / Tin Roof date:unclear_layout");
});

test("a fraction in a venue's name is no second date", () => {
  expect(eventsIn("Tour 2027\n19 March – Leeds – 1/2 Moon Club\n20 March – York – Old Mill")).toEqual([
    "03-19 show Leeds / 1/2 Moon Club",
    SHOWS[1],
  ]);
});

test("a Korean notice's dates share their label and their venue, and its sales periods are no shows", () => {
  const shows = ["03-06T18:00 show 부산 / 바다아트홀", "03-07T17:00 show 부산 / 바다아트홀"];
  expect(
    eventsIn(`밤배 콘서트
- 공연 일시 : 2027년 3월 6일 (토) 오후 6시
2027년 3월 7일 (일) 오후 5시
- 공연 장소 : 부산 바다아트홀
- 관람 시간 : 100분
- 응모 기간 : 2027년 1월 15일 (금) 오후 2시`),
  ).toEqual(shows);
  expect(eventsIn("2027 밤배 콘서트\n[부산] 3월 6일(토) 오후 6시, 7일(일) 오후 5시 / 바다아트홀")).toEqual(
    shows,
  );
});

test("a date under the day's number holds for the whole of their cell", () => {
  expect(
    eventsIn(`2027 연주 일정
날짜        지역      시간      세부일정
제1일       부산      10:00     바다 아트홀 리허설
3/12(금)              12:00     중식
                      19:00     바다 아트홀 공연
제2일       대구      09:00     조식
3/13(토)              12:00     중식
                      14:00     공연`),
  ).toEqual([
    "03-12T10:00 call_time 부산 / 바다 아트홀",
    "03-12T12:00 call_time 부산 / -",
    "03-12T19:00 show 부산 / 바다 아트홀",
    "03-13T09:00 call_time 대구 / -",
    "03-13T12:00 call_time 대구 / -",
    "03-13T14:00 show 대구 / -",
  ]);
});
