import { expect, test } from "vitest";

import { draftOf, eventsIn } from "../testing/typed";

const FLIGHTS = [
  {
    number: "TP432",
    date: "12 May 2027",
    from: "Lisbon (LIS)",
    to: "Paris (ORY)",
    leaves: "09:35",
    lands: "13:10",
  },
  {
    number: "TP439",
    date: "15 May 2027",
    from: "Paris (ORY)",
    to: "Lisbon (LIS)",
    leaves: "17:05",
    lands: "18:40",
  },
];

test.each([
  "date     leaves from     lands to\n               number operated by TAP Air Portugal",
  "number  date\nleaves          2h 35m          lands\nfrom                    to",
  "Flight: number\nDate: date\nDeparture: leaves from\nDate: date\nArrival: lands to\nDuration: 02:35",
  "Departure   leaves, date, from\nArrival   lands, date, to\nAirline   number",
  "from to to\nnumber\nDeparts: date leaves\nArrives: date lands\nBag drop closes: date 06:20",
  "편명   number\n출발   from   date   leaves\n도착   to   date   lands\n비행시간   02:35",
])("a confirmation gives its flights, and no other event: %j", (layout) => {
  const printed = FLIGHTS.map((flight) =>
    layout.replace(/\b(?:number|date|from|leaves|lands|to(?! to))\b/g, (name) => flight[name]),
  ).join("\n\n");
  const page = `Your booking QX7T2M\nBooked on 2 January 2027, 14:50\n\n${printed}`;
  // The second page repeats them for another passenger.
  expect(draftOf(page, page).events).toMatchObject([
    {
      flightNumber: "TP432",
      startLocal: "2027-05-12T09:35",
      timezone: "Europe/Lisbon",
      endLocal: "2027-05-12T13:10",
      doubts: [],
    },
    {
      flightNumber: "TP439",
      startLocal: "2027-05-15T17:05",
      timezone: "Europe/Paris",
      endLocal: "2027-05-15T18:40",
      doubts: [],
    },
  ]);
});

test("a connection stands under the date of the train before it", () => {
  expect(
    eventsIn(
      "Booking 1234\nFriday 5 March 2027\n08:00  Berlin Hbf\n09:50  Hamburg Hbf\n10:20  Hamburg Hbf\n11:35  Kiel Hbf",
    ),
  ).toEqual([
    "03-05T08:00 journey_ground Berlin / Berlin Hbf",
    "03-05T10:20 journey_ground Hamburg / Hamburg Hbf",
  ]);
});

test("a voucher's address is the hotel's, and not the agency's", () => {
  const voucher = `
    Hotel Voucher
    Comet Travel
    12 Teheran-ro, Gangnam-gu, Seoul
    Hotel        Hotel Aoba
    Address      2-14-1 Kabukicho, Shinjuku-ku, Tokyo
    Check-in     January 10, 2027
    Check-out    January 12, 2027`;
  expect(draftOf(voucher).events).toMatchObject([
    {
      title: "Hotel Aoba",
      address: "2-14-1 Kabukicho, Shinjuku-ku, Tokyo",
      timezone: "Asia/Tokyo",
      doubts: [],
    },
  ]);
});

test("dates that are stacked in boxes are read, and so is the address that wraps beside them", () => {
  const voucher = `
    Booking confirmation
    Hotel Amano                        CHECK-IN      CHECK-
    Address: Auguststr. 43, Mitte,     3             OUT
    10119 Berlin, Germany              MARCH         5
    Phone: +49 30 1234567              from 15:00    MARCH
                                                     until 12:00`;
  expect(draftOf(voucher).events).toMatchObject([
    {
      startLocal: "2027-03-03T15:00",
      endLocal: "2027-03-05T12:00",
      address: "Auguststr. 43, Mitte, 10119 Berlin, Germany",
      doubts: expect.arrayContaining([{ field: "date", reason: "no_year" }]),
    },
  ]);
});

test("a day sheet that quotes a booking keeps its calls", () => {
  expect(
    draftOf("5 March 2027 Berlin\n09:00-11:50 BA982 LHR-BER, booking QX7T2M\n16:00 Soundcheck").events,
  ).toHaveLength(2);
});

test("a date that heads the next flight is not that of the flight above it", () => {
  const flight = (day, number, from, to) => `DEPARTURE: ${day} MARCH 2027
${number}      ${from}            ${to}
Economy
            Departing At:  Arriving At:
            7:59am         10:44am`;
  const { events } = draftOf(
    `Reservation QX7K2P\n${flight(12, "UA 339", "BOS", "DEN")}\n${flight(15, "UA 240", "DEN", "SEA")}`,
  );
  expect(events.map(({ date }) => date)).toEqual(["2027-03-12", "2027-03-15"]);
});

test("a town with a terminal or the word Intl is its airport", () => {
  const { events } = draftOf(
    "Booking QX7K2P\nFlight LH 755, 12 March 2027\nDeparture: Bengaluru (T2)  03:05\nArrival: Frankfurt Intl  08:30",
  );
  expect(events).toMatchObject([
    { locationName: expect.stringContaining("(BLR)"), destinationName: expect.stringContaining("(FRA)") },
  ]);
});

test("a train may leave from a small town", () => {
  expect(eventsIn("Your train booking\nFriday 12 March 2027\n16:45 Hebden Bridge\n17:33 Leeds")).toEqual([
    "03-12T16:45 journey_ground Hebden Bridge / Hebden Bridge",
  ]);
});

test("a hotel's name may run over two lines, and is never that of the room", () => {
  expect(
    eventsIn(`Booking confirmation
Harbour Lofts Nord -
adults only
Address: Hafenstrasse 7, 8005 Zürich
Check-in: 12 March 2027
Check-out: 14 March 2027
Two Bedroom Apartment`),
  ).toEqual([
    "03-12 hotel_checkin Zürich / Harbour Lofts Nord - adults only locationName:from_another_line address:from_another_line",
  ]);
});

test("a stay may be given as one span of days", () => {
  const { events } = draftOf(`예약 확정
숙소명 : 바다 호텔
주소 : 부산광역시 해운대구 해변로 20
이용기간 : 2027.03.12(금) ~ 2027.03.14(일)
체크인 15:00 / 체크아웃 11:00`);
  expect(events).toMatchObject([
    { type: "hotel_checkin", startLocal: "2027-03-12T15:00", endLocal: "2027-03-14T11:00" },
  ]);
});
