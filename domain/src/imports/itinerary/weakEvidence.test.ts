import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

test.each([
  ["Tulsa, OK @ Levee Festival – The Foundry", "Tulsa / Levee Festival locationName:several_names"],
  ["Tulsa, OK @ Levee Festival – Foundry Hall", "Tulsa / Foundry Hall locationName:several_names"],
  ["Tulsa, OK @ Levee Festival", "Tulsa / Levee Festival"],
  ["Tulsa, OK – Levee Festival @ The Foundry", "Tulsa / The Foundry"],
  ["Tulsa, OK – Deluxe @ The Foundry", "Tulsa / The Foundry locationName:several_names"],
  ["Tulsa, OK – Stay tuned", "Tulsa / Stay tuned locationName:from_a_name"],
  ["Tulsa, OK (Tin Roof)", "Tulsa / Tin Roof locationName:from_a_name"],
  ["Tulsa, OK (TBA)", "Tulsa / -"],
  ["Tulsa, OK – Tin Roof !", "Tulsa / Tin Roof"],
  ["@ Elm Theater, Joliet (Chicago), IL", "Joliet / Elm Theater"],
  ["– Joliet (Ill.) Grace Church", "Joliet / Joliet Grace Church"],
  ["– Grace Church of Joliet (Ill.)", "Joliet / Grace Church of Joliet"],
  ["– Grace Church hosted by Elm Arts, Joliet, Ill.", "Joliet / Grace Church"],
  ["– Grace Church, Elmby, Iowa", "Elmby / Grace Church city:unknown_city"],
  ["– Quarry Sessions, Texas", "Quarry Sessions / - locationName:several_names city:unknown_city"],
])("in a list of dates, %s is %s", (line, where) => {
  const list = `Tour 2027\nMarch 1 Austin, TX @ Blue Door\nMarch 2 Dallas, TX @ Old Mill\nMarch 4 ${line}`;
  expect(eventsIn(list).slice(2)).toEqual([`03-04 show ${where}`]);
});

test.each([
  ["Arrive at Elm Hall. Luke, Tyler, and Sam unload the truck.", "call_time Chicago / Elm Hall"],
  ["After the last performance, change out of uniform", "call_time Chicago / -"],
  ["Game begins. Be ready to perform", "show Chicago / - type:by_default"],
  ["Guard report. Hair is done at Elm Hall", "call_time Chicago / Elm Hall locationName:from_a_name"],
  ["Concert in the nave of Grace Church", "show Chicago / Grace Church locationName:from_a_name"],
  ["Perform Elm Hall", "show Chicago / Elm Hall"],
  ["Run the show", "call_time Chicago / -"],
  ["Band is dismissed to go home", "call_time Chicago / -"],
  ["Lights out in your rooms", "call_time Chicago / -"],
  ["Uniforms go on your bus", "call_time Chicago / - type:by_default"],
  ["Return to front gate", "journey_ground Chicago / - type:by_default"],
  ["Final check-in", "hotel_checkin Chicago / - type:by_default"],
  ["Luggage check-in", "call_time Chicago / -"],
  ["Dinner at the hotel – Lakeside Inn", "call_time Chicago / Lakeside Inn"],
  ["솔숲 카페 거리에서 점심", "call_time Chicago / 거리 locationName:from_a_name"],
  ["석식 / 호텔식", "call_time Chicago / -"],
])("in a schedule, %s is %s", (line, event) => {
  const page = `Saturday 6 March 2027, Chicago, IL\n1:00 pm Show\n3:00 pm ${line}`;
  expect(eventsIn(page).slice(1)).toEqual([`03-06T15:00 ${event}`]);
});

test("under the heading Venue, a room and its house are one name", () => {
  const table = `DATE            CITY          VENUE
March 1, 2027   Austin, TX    Pine Room @ The Foundry
March 2, 2027   Dallas, TX    Old Mill`;
  expect(eventsIn(table)[0]).toBe("03-01 show Austin / Pine Room @ The Foundry");
});

test("a span of days under a month's heading is read", () => {
  expect(eventsIn("Tour 2027\nMarch\n3–4 - Elm Theatre, Leeds\n6 - Old Mill, York")).toEqual([
    "03-03 show Leeds / Elm Theatre date:one_of_several_days",
    "03-04 show Leeds / Elm Theatre date:one_of_several_days",
    "03-06 show York / Old Mill",
  ]);
});

test("neither a seat nor a month is a venue", () => {
  expect(eventsIn("서울 한빛홀\n2027.03.06 오후 6시\nS석 B구역 3열 10번").join()).toContain("/ 한빛홀");
  expect(eventsIn("March 2027 - Paris\n6 March 2027\n20:00 Concert")).toEqual(["03-06T20:00 show Paris / -"]);
});

test("a Korean word that also names a Chinese city confirms no city", () => {
  expect(eventsIn("한중 우정의 밤\n2027년 3월 6일\n19:00 공연").join()).toContain("city:");
});

test("a trip whose times stand above their lines is a schedule, though it speaks of passengers", () => {
  const page = `Saturday, March 6, 2027, Chicago, IL
1:00 PM
Two 56 passenger coaches arrive at Elm Hall and wait there for all of the band to come out.
3:00 PM
Concert
8:30 PM
Dinner for all (9pm seating)`;
  expect(eventsIn(page)).toEqual([
    "03-06T13:00 call_time Chicago / Elm Hall",
    "03-06T15:00 show Chicago / Elm Hall locationName:from_another_line",
    "03-06T20:30 call_time Chicago / -",
  ]);
});

test("of a day's bullet points without times, only rehearsals and shows are events", () => {
  const page = `Saturday, March 6, 2027, Chicago, IL
- Breakfast at the hotel
- Visit to Lincoln Park
- Afternoon rehearsal
- Concert dress
- Performance at Elm Hall`;
  expect(eventsIn(page)).toEqual(["03-06 call_time Chicago / -", "03-06 show Chicago / Elm Hall"]);
});

test("the town of a trip's hotel is not confirmed for its days", () => {
  const page = `March 5-7, 2027\nHotel: Lakeside Inn, 12 Elm Street, Evanston, IL 60201\nSaturday, March 6, 2027\n3:00 PM Concert`;
  expect(eventsIn(page)).toContain("03-06T15:00 show Evanston / - city:from_another_line");
});

test.each([
  [
    "in a sentence",
    "6 March 2027\nOur flight KE17 leaves Seoul (ICN) for Los Angeles (LAX) at 2:30 pm and we hope that you are on it.",
  ],
  ["with a padded number", "2027\n1. KE   17 Y  06MAR ICNLAX HK1  1430  #0830"],
])("a flight %s is read", (_, page) => {
  expect(eventsIn(page)).toEqual([expect.stringMatching(/^03-06T14:30 journey_flight Seoul .*\(ICN\)/)]);
});

test.each([
  ["Flight leaves at 3:45 PM", "Orlando / - city:travel_day"],
  ["Flight leaves at 3:45 PM and arrives at Orlando Airport at 6:25 PM", "? / - city:unknown_city"],
])("before the first flight, a trip is not yet in the town of its heading: %s", (flight, where) => {
  const page = `Orlando, Florida, March 5-7, 2027\nFriday, March 5\n11:00 AM Report\n\n${flight}`;
  expect(eventsIn(page)[0]).toBe(`03-05T11:00 call_time ${where}`);
});

test("the town that a ride leaves holds until then, marked", () => {
  const page = "March 5, 2027\n11:30 am Load buses\n12:00 pm Buses leave Wichita for our hotel";
  expect(eventsIn(page)[0]).toBe("03-05T11:30 call_time Wichita / - city:travel_day");
});

test("a school that shares a far town's name keeps the trip's clocks", () => {
  const page =
    "Date: March 5, 2027\nLocation: Elm Hall, Norfolk, NE\n2:30 PM Buses leave Burke\n5:45 PM Perform";
  expect(new Set(draftOf(page).events.map(({ timezone }) => timezone))).toEqual(new Set(["America/Chicago"]));
});

test("a town that only the last arrival names gives the day its clocks", () => {
  const page =
    "March 5, 2027\n11:15 AM Depart Neosho HS\n1:30 PM Perform\n6:30 PM Depart\n8:00 PM Arrive in Neosho";
  expect(new Set(draftOf(page).events.map(({ timezone }) => timezone))).toEqual(new Set(["America/Chicago"]));
});

test("AM in a day's heading is no country", () => {
  const page = "Orlando, Florida, March 5-7, 2027\nSaturday, March 6 - Seapark (AM)\n3:00 pm Concert";
  expect(draftOf(page).events.map(({ timezone }) => timezone)).toEqual(["America/New_York"]);
});

test("a ticket's station is taken from behind its town", () => {
  const page = `Reservation Number: 7Q2K1A\nTrain 12\nFri, Mar 5, 2027
Depart: Boston, MA - South Station 7:05 AM\nArrive: Providence, RI - Union Station 7:50 AM`;
  expect(eventsIn(page)).toEqual(["03-05T07:05 journey_ground Boston / South Station"]);
});

test("leaving an airport with no vehicle and no goal may be a flight", () => {
  expect(eventsIn("2027년 3월 6일\n08:35 인천공항 출발").join()).toContain("type:by_default");
});
