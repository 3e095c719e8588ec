import { expect, test } from "vitest";

import { MINA, reviewOf } from "./testing/sheetReview";

test("a flight list's names are its passengers, and its trains are no flights", () => {
  const { events } = reviewOf(`Name|Date|Airline|Flight|From|Depart|To|Arrive
Mina Park|2027-03-18|Lufthansa|713|Seoul|12:25|Frankfurt|18:40
Mina Park|2027-03-20|DB|IC 148|Berlin Hbf|09:31|Amsterdam Centraal|15:47`);
  expect(events).toMatchObject([
    { type: "journey_flight", flightNumber: "LH713", connectedUserIds: [MINA] },
    { type: "journey_ground", flightNumber: null },
  ]);
});

test("a title may hold a flight's number and its ends, or only where it goes", () => {
  const { events } = reviewOf(`Date|Time|Event|Place
2027-03-05|09:35|KE723 인천 → 오사카|
2027-03-16|09:00|Flight to London|BER`);
  expect(events.map(({ type, timezone }) => `${type} ${timezone}`)).toEqual([
    "journey_flight Asia/Seoul",
    "journey_flight Europe/Berlin",
  ]);
});

test("an agent's marks are understood: a hold, CXL and an available day", () => {
  const { events } = reviewOf(`Date|City|Venue|Status
2027-03-05|Berlin|HOLD - Lido|
2027-03-06|Hamburg|Docks|CXL
2027-03-07|Bremen|Available|`);
  expect(events).toMatchObject([
    { locationName: "Lido", doubts: [{ field: "date", reason: "tentative" }] },
    { locationName: "Docks", cancelled: true },
  ]);
});

test("a curfew at 12 is at midnight, and a town that our table lacks keeps its venue", () => {
  const { events } = reviewOf("Date|City|Venue|Show|Curfew\n2027-03-05|Little Snoring|Corn Barn|9pm|12");
  expect(events).toMatchObject([
    { startLocal: "2027-03-05T21:00", locationName: "Corn Barn" },
    { startLocal: "2027-03-06T00:00" },
  ]);
});

test("a date may have a column for each of its parts", () => {
  const { events } = reviewOf(`Year|Month|Day|City|Venue
2027|March|5|Berlin|Lido
||6|Hamburg|Docks
|4|2|Paris|Trabendo`);
  expect(events.map(({ date }) => date)).toEqual(["2027-03-05", "2027-03-06", "2027-04-02"]);
});
