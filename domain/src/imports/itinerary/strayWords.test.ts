import { expect, test } from "vitest";

import { plannedLeg } from "../../review/corrections";
import { withLeg } from "../../review/days";
import { draftOf, eventsIn, startsIn } from "../testing/typed";

test.each([
  ["Workshop with Ada Brook, Poet in Residence", "call_time Chicago / -"],
  ["Workshop:\nAda Brook, Poet in Residence", "call_time Chicago / -"],
  ["Workshop in Residence Hall", "call_time Chicago / Residence Hall"],
  ["Proceed to performance site", "call_time Chicago / - type:by_default"],
  ["Banquet and farewell concert", "call_time Chicago / - type:by_default"],
  ["Unload and change for the concert", "call_time Chicago / -"],
  ["Arrive, unload, choir goes to supper (TBA)", "call_time Chicago / - startLocal:tentative"],
  ["Concert at the\nTin Roof, where all of our hosts will be waiting for us", "show Chicago / Tin Roof"],
])("in a schedule, %j is %s", (line, event) => {
  expect(eventsIn(`5 March 2027 – Chicago, IL\n12:00 Lunch\n16:00 ${line}`).slice(1)).toEqual([
    `03-05T16:00 ${event}`,
  ]);
});

test.each([
  ["16:00경 도착", "call_time 서울 / - startLocal:tentative"],
  ["오후 4시쯤 한빛홀 도착", "call_time 서울 / 한빛홀 startLocal:tentative"],
  ["16:00 경기장 도착", "call_time 서울 / 경기장"],
  ["한빛홀 앞:16:00발(솔숲 온천 17:30착)", "journey_ground 서울 / 한빛홀 앞 type:by_default"],
  ["한빛홀 16:00발 버스", "journey_ground 서울 / 한빛홀 city:travel_day"],
])("in a Korean schedule, %s is %s", (line, event) => {
  expect(eventsIn(`2027년 3월 5일 서울\n12:00 점심\n${line}`).slice(1)).toEqual([`03-05T16:00 ${event}`]);
});

test.each([
  "Issued:\n2027-01-04 12:40",
  "주문 일시 :\n2027-01-04 12:40",
  "Office hours: Mon-Fri 09:00-18:00\nSaturday 10:00-14:00\nSunday 11:00-13:00",
  "상담 시간: 평일 09:00~18:00\n(주말) 10:00~14:00",
  "단풍 시기: 10월 20일 시작 / 10월 28일 절정",
])("%j gives no event", (aside) => {
  expect(eventsIn(`5 March 2027 – Chicago, IL\n12:00 Lunch\n${aside}\n20:00 Show`)).toEqual([
    "03-05T12:00 call_time Chicago / -",
    "03-05T20:00 show Chicago / -",
  ]);
});

test.each([
  ["18:00\nDinner\n20:00\nShow", ["18:00 Dinner", "20:00 Show"]],
  ["Dinner\n18:00\nShow\n20:00", ["18:00 Dinner", "20:00 Show"]],
  ["Dinner\n18:00\nShow\n20:00\nLoad out", ["18:00? Show", "20:00? Load out"]],
])("times on lines of their own, as in %j, give %j", (lines, starts) => {
  expect(startsIn(`5 March 2027 – Chicago, IL\n${lines}`).map((start) => start.slice(11))).toEqual(starts);
});

test("a title printed beside a list of dates is no sure venue", () => {
  const poster =
    "          1 March 2027   Austin, TX\nECHOES    2 March 2027   Dallas, TX\n          4 March 2027   Tulsa, OK";
  expect(eventsIn(poster)[1]).toBe("03-02 show Dallas / ECHOES locationName:unclear_layout");
});

test("a form's labels are not the ends of its journey", () => {
  const ticket = `Coach reservation
From              MILL CORNER       To                ELMBY GREEN
Pickup Point      MILL CORNER       Date of Travel    05-Mar-2027
Pickup Address    OLD BAKERY 12     Depart On         05-Mar-2027 21:15
No. of Seats      1                 Arrival On        06-Mar-2027 05:30`;
  expect(draftOf(ticket).events).toMatchObject([
    { locationName: "MILL CORNER", destinationName: "ELMBY GREEN" },
  ]);
});

test("a check-in's label may end in a bracket", () => {
  const voucher = `Booking confirmation
Elm Court Hotel      Check-in (local)      Check-out (local)
                     12                    14
                     March                 March`;
  expect(draftOf(voucher).events).toMatchObject([
    { type: "hotel_checkin", date: "2027-03-12", locationName: "Elm Court Hotel" },
  ]);
});

test("a town without its state is said to be one of several, and one correction mends the whole stay", () => {
  const draft = draftOf("5 March 2027\n12:00 Arrive in Auburn\n14:00 Rehearsal\n6 March 2027\n19:00 Concert");
  const cityDoubts = ({ events }) =>
    events.map(({ doubts }) => doubts.find(({ field }) => field === "city")?.reason);
  expect(cityDoubts(draft)).toEqual(Array(3).fill("several_cities"));
  const [leg] = draft.legs;
  const mended = withLeg(draft, leg, { ...plannedLeg(leg), timezone: "America/New_York" });
  expect(leg.timezone).not.toBe("America/New_York");
  expect(mended.events.map(({ timezone }) => timezone)).toEqual(Array(3).fill("America/New_York"));
  expect(cityDoubts(mended)).toEqual(Array(3).fill(undefined));
});
