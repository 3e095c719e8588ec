import { expect, test } from "vitest";

import { draftOf } from "../testing/typed";

test.each([
  "5 March 2027\n14:30 Flight KE 017 ICN → LAX, arrives 08:30",
  "5 March 2027\nKE017 ICN-LAX 14:30-08:30",
  "5 March 2027  KE17  ICN 14:30  LAX 08:30",
  "KE 017 Y 05MAR27 ICNLAX HK1 1430 0830",
  "5 March 2027\nFlight KE17\nDepart 2:30 PM Seoul Incheon\nArrive 8:30 AM Los Angeles (LAX)",
  "2027년 3월 5일\n14:30 인천 출발 (KE017) 08:30 로스앤젤레스 도착",
  "2027년 3월 5일\n항공편: KE017 인천(ICN) 14:30 → 로스앤젤레스(LAX) 08:30",
  "Date         Flight   From   To    Dep     Arr\n2027-03-05   KE017    ICN    LAX   14:30   08:30",
])("a flight leaves in one zone and lands in another: %j", (text) => {
  const { legs, events } = draftOf(text);
  expect(legs).toMatchObject([{ countryCode: "US", timezone: "America/Los_Angeles" }]);
  expect(events).toMatchObject([
    {
      type: "journey_flight",
      flightNumber: "KE17",
      locationName: text.includes("인천") ? "인천국제공항 (ICN)" : "Incheon International Airport (ICN)",
      startLocal: "2027-03-05T14:30",
      timezone: "Asia/Seoul",
      endLocal: "2027-03-05T08:30",
      endTimezone: "America/Los_Angeles",
    },
  ]);
});

test("a westbound Pacific flight lands two dates later", () => {
  expect(draftOf("5 March 2027\n23:30 - 05:50 KE12 LAX to ICN").events).toMatchObject([
    { endLocal: "2027-03-07T05:50" },
  ]);
});

test("the pickup for a flight keeps the time of where it leaves, whichever city heads the day", () => {
  const { events } = draftOf("5 March 2027 – Berlin\n06:00 Pickup\n09:00 BA982 LHR-BER\n15:00 Load-in");
  expect(events.map(({ timezone }) => timezone)).toEqual(["Europe/London", "Europe/London", "Europe/Berlin"]);
});

test("BUS and VAN are no airports, and a room's number is no flight", () => {
  const { events } = draftOf("5 March 2027 Berlin\n09:00 BUS to VAN depot\n12:00 Lunch in room B2 14");
  expect(events).toMatchObject([
    { type: "journey_ground", flightNumber: null },
    { type: "call_time", flightNumber: null },
  ]);
});

test("no airport is chosen for a city that has several", () => {
  expect(draftOf("5 March 2027\n12:00 Flight Paris to New York").events).toMatchObject([
    { locationName: "Paris", address: null, timezone: "Europe/Paris", endTimezone: "America/New_York" },
  ]);
});

test("a flight number read from a picture is marked unconfirmed", () => {
  const [flight] = draftOf("Tour¿\n5 March 2027\n09:00 BA982 LHR-BER").events;
  expect(flight.unconfirmedFields).toEqual(["flightNumber"]);
});

test("a hotel stay gets its city from its address, and no times that the file does not give", () => {
  const { legs, events } = draftOf(
    "Hotel: Amano\nAddress: Auguststraße 43, 10119 Berlin\nCheck-in: 5 March 2027\nCheck-out: 8 March 2027",
  );
  expect(legs).toMatchObject([{ city: "Berlin", startDate: "2027-03-05", endDate: "2027-03-08" }]);
  expect(events).toMatchObject([
    {
      type: "hotel_checkin",
      title: "Amano",
      address: "Auguststraße 43, 10119 Berlin",
      startLocal: null,
      endLocal: null,
      notes: "Check-out: 2027-03-08",
    },
  ]);
});

test("a day's hotel becomes a stay once, though the file gives no check-in", () => {
  const day = (date: string) => `${date} Berlin\nHotel: Amano\n20:00 Show`;
  const { events } = draftOf(day("5 March 2027"), day("6 March 2027"));
  expect(events.filter(({ type }) => type === "hotel_checkin")).toMatchObject([
    { date: "2027-03-05", title: "Amano", startLocal: null },
  ]);
});

test("a ride from the hotel to the venue gets the addresses of both", () => {
  const { events } = draftOf(`
    5 March 2027 Chicago, IL
    Venue: Thalia Hall, 1807 S Allport St
    Hotel: The Wexford, 200 N Green St
    14:00 Van from hotel to venue`);
  expect(events[0]).toMatchObject({ address: "200 N Green St", destinationAddress: "1807 S Allport St" });
});
