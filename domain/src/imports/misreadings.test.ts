import { expect, test } from "vitest";

import { draftOf, eventsIn } from "./testing/typed";

const withoutDoubts = (...pages) => eventsIn(...pages).map((event) => event.replace(/ \w+:[a-z_]+/g, ""));

test("a venue is read whole, though its name is a town, a number or an activity", () => {
  expect(
    eventsIn(`Tour 2027
5 Mar Exeter – Phoenix
6 Mar Bristol – Thekla (Main Room)
7 Mar Newcastle – Boiler Shop
9 Mar Leeds – Centre for the Performing Arts
10 Mar Glasgow @ 1830`),
  ).toEqual([
    "03-05 show Exeter / Phoenix",
    "03-06 show Bristol / Thekla",
    "03-07 show Newcastle upon Tyne / Boiler Shop",
    "03-09 show Leeds / Centre for the Performing Arts",
    "03-10 show Glasgow / 1830",
  ]);
});

test("a day needs no comma under its month, and a year-first date may be a span", () => {
  expect(withoutDoubts("Tour 2027\nMARCH\n5 Leeds Stylus\n6 Bristol Thekla\n7 Glasgow Stereo")).toEqual([
    "03-05 show Leeds / Stylus",
    "03-06 show Bristol / Thekla",
    "03-07 show Glasgow / Stereo",
  ]);
  expect(withoutDoubts("Tour\n2027.03.05-06 Seoul, Olympic Hall")).toEqual([
    "03-05 show Seoul / Olympic Hall",
    "03-06 show Seoul / Olympic Hall",
  ]);
});

test("the time of the doors is not the show's, and takes nothing from its place", () => {
  expect(withoutDoubts("Tour\n13 March 2027 - Corn Hall, London (doors 7.30pm)")).toEqual([
    "03-13T19:30 call_time London / Corn Hall",
    "03-13 show London / Corn Hall",
  ]);
});

test("two long lines, or two blocks of one date, stay two shows", () => {
  expect(
    withoutDoubts(`The Lantern Wind Ensemble Concert, Friday, March 5, 2027, 8 p.m., Elm Auditorium, Ann Arbor, MI
Glass Orchard Anniversary Concert, Sunday, March 7, 2027, 4 p.m., Trinity Chapel, Ann Arbor, MI`),
  ).toEqual(["03-05T20:00 show Ann Arbor / Elm Auditorium", "03-07T16:00 show Ann Arbor / Trinity Chapel"]);
  expect(
    withoutDoubts(`2027 Tour
March 7 | 9:30 a.m. worship service
Grace Church
Madison, Wisconsin

March 7 | 4 p.m.
Elm Hall
Milwaukee, Wisconsin`),
  ).toEqual(["03-07T09:30 show Madison / Grace Church", "03-07T16:00 show Milwaukee / Elm Hall"]);
});

test("in a band's calendar an opponent is no city, and a word is no town on another continent", () => {
  const { legs, events } = draftOf(`2027 Calendar
Sept. 1     Concert      Akron, OH        7:00 PM
Sept. 3     FB Home      Twinsburg        4:30 PM
Sept. 10    Fruit Sale                    8:00 AM
Sept. 17    Concert      Toledo, OH       7:00 PM
Sept. 24    Concert      Dayton, OH       7:00 PM`);
  expect(legs.flatMap(({ city }) => city ?? [])).toEqual(["Akron", "Toledo", "Dayton"]);
  const hasDoubtedCity = events.map(({ doubts }) => doubts.some(({ field }) => field === "city"));
  expect(hasDoubtedCity).toEqual([false, true, true, false, false]);
});

test("a day trip begins at home, and a walk across the grounds is no journey", () => {
  expect(
    withoutDoubts(`Saturday, October 16, 2027
Lincoln High School, 12 Elm Road, Fort Wayne, IN
9:15 am Depart Oak HS
9:35 am Arrive at Lincoln HS
11:00 am Leave for warm-up area
12:15 pm Performance`),
  ).toEqual([
    "10-16T09:15 journey_ground ? / Oak HS",
    "10-16T09:35 call_time Fort Wayne / Lincoln HS",
    "10-16T11:00 call_time Fort Wayne / -",
    "10-16T12:15 show Fort Wayne / Lincoln High School",
  ]);
});

test("a name after the doors is an act, and the length of a drive is no time", () => {
  expect(
    eventsIn(`9 March 2027
Leeds, UK
Venue: Corn Hall
19:00 Doors
20:45 The Lanterns
23:00 Curfew
Drive to Glasgow 215 miles / 4h30`),
  ).toEqual([
    "03-09T19:00 call_time Leeds / Corn Hall",
    "03-09T20:45 show Leeds / Corn Hall type:by_default",
    "03-09T23:00 call_time Leeds / Corn Hall",
  ]);
});

test("a programme is followed from its airport, through a night flight, to the end of a day's route", () => {
  const cities = withoutDoubts(`Saturday, March 13, 2027
3:00 PM Meet at LaGuardia Airport
6:05 PM Flight AZ 603 departs
Sunday, March 14 - Rome
9:20 AM Arrive Rome Fiumicino
3:00 PM   Check in: Hotel Aurora
Tuesday, March 16 - Rome - Venice
8:30 AM Board coach and travel to Venice
6:45 PM Concert at San Vidal`).map((event) => event.slice(12).split(" / ")[0]);
  expect(cities).toEqual([
    "call_time New York City",
    "journey_flight New York City",
    "call_time Rome",
    "hotel_checkin Rome",
    "journey_ground Rome",
    "show Venice",
  ]);
});

test("a Korean notice's well-known venue gives its city, in doubt", () => {
  expect(eventsIn("공연 안내\n일시: 2027. 3. 5.(금) 19:30\n장소: 올림픽공원 올림픽홀")).toEqual([
    "03-05T19:30 show 서울 / 올림픽공원 올림픽홀 city:from_a_name",
  ]);
});

test("in an agency's table a departure between two airports is a flight, and the day's bus is no event", () => {
  const { events } = draftOf(`일본 연주여행 일정표 (2027년)
일자         지역      교통편     시간     세부일정
3/5(금)      인천      KE723      07:00    인천공항 집결
                                  09:35    인천 출발
             오사카               11:20    간사이공항 도착
3/6(토)      오사카    전용버스   10:00    리허설`);
  expect(events.map(({ type, timezone }) => `${type} ${timezone}`)).toEqual([
    "call_time Asia/Seoul",
    "journey_flight Asia/Seoul",
    "call_time Asia/Tokyo",
    "call_time Asia/Tokyo",
  ]);
});

test("a confirmation's own date is not its flight's, and Coach is a class on a plane", () => {
  const [flight] = draftOf(`Confirmation date: 01/04/2027
PASSENGER  Mina Park
Flight 1: Monday, 03/15/2027
DEPARTS            ARRIVES
AUS 06:00AM        DEN 07:15AM
Economy / Coach`).events;
  expect(flight).toMatchObject({ type: "journey_flight", startLocal: "2027-03-15T06:00" });
});

test("a hotel's city is its address's, and its dates may stand over their labels", () => {
  expect(
    withoutDoubts(`Reservation Confirmation
Maple Inn
170 4th Avenue North Nashville Tennessee 37219
Fri, Mar 05, 2027                 Sun, Mar 07, 2027
Check In: 3:00 PM                 Check Out: 11:00 AM`),
  ).toEqual(["03-05T15:00 hotel_checkin Nashville / Maple Inn"]);
});

test("an outbound and a return flight side by side keep their own times", () => {
  const { events } = draftOf(`Booking ABCDEF
Outbound                    Return
Flight DY 1302              Flight DY 1311
Fri 5 Mar 2027              Mon 8 Mar 2027
07:50 Oslo (OSL)            19:20 London (LGW)
09:10 London (LGW)          22:25 Oslo (OSL)`);
  expect(events.map(({ flightNumber, startLocal }) => `${flightNumber} ${startLocal}`)).toEqual([
    "DY1302 2027-03-05T07:50",
    "DY1311 2027-03-08T19:20",
  ]);
});

test("an arrival is no departure, whether it names its flight or is called a return", () => {
  const { events } = draftOf(`10 June 2027, Dublin
8:15 am Arrive Dublin Airport on flight EI 104
8:00 pm Concert
10:00 pm Leave hall
10:45 pm Return to campus`);
  expect(events.map(({ type }) => type)).toEqual(["call_time", "show", "journey_ground", "call_time"]);
});
