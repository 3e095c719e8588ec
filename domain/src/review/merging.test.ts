import { expect, test } from "vitest";

import { exportRows } from "../sheets/exportRows";
import { BAND, MINA, saved, THEO } from "../sheets/testing/sheetReview";

const flightList = (cells) =>
  `Date|From|To|Flight|Departs|Status\n2027-03-05|GMP|PUS|${cells}\n2027-03-08|PUS|FUK|KE783|09:00|`;

test.each([
  ["goes back on under another number", "KE1809|18:00|", false],
  ["stays cancelled when the list only repeats it", "KE 1801|12:00|", true],
  ["stays cancelled when its new number is cancelled too", "KE1809|18:00|Cancelled", true],
])("a cancelled flight %s", (_name, cells, cancelled) => {
  const tour = saved(flightList("KE1801|12:00|"));
  const events = tour.events.map((event) => ({ ...event, cancelled: true }));
  expect(saved(flightList(cells), { ...tour, events }).events).toMatchObject([
    { id: events[0].id, cancelled },
    { id: events[1].id, cancelled: true },
  ]);
});

test.each([
  ["keeps the show's length if the row gives no end", "20:30|", "22:30"],
  ["leaves the end that the row gives", "20:30|21:00", "21:00"],
])("a new start %s", (_name, cells, end) => {
  const schedule = (times) => `Date|Event|City|Start|End\n2027-03-05|Show|Seoul|${times}`;
  expect(saved(schedule(cells), saved(schedule("19:00|21:00"))).events).toMatchObject([
    { startLocal: "2027-03-05T20:30", endLocal: `2027-03-05T${end}` },
  ]);
});

const passengers = (mina, theo = mina) =>
  `Date|From|To|Flight|Departs|Name\n2027-03-17|BER|LHR|${mina}|Mina Park\n2027-03-17|BER|LHR|${theo}|Theo`;

test("the same people on another flight that day were rebooked, and the title drops the old number", () => {
  const tour = saved(passengers("BA983|08:45"));
  expect(saved(passengers("BA991|15:00"), tour).events).toMatchObject([
    { id: tour.events[0].id, title: "BA991 to LHR" },
  ]);
});

test("a passenger who is listed on a later flight comes off the first", () => {
  expect(
    saved(passengers("BA983|08:45", "BA991|15:00"), saved(passengers("BA983|08:45"))).events,
  ).toMatchObject([
    { flightNumber: "BA983", connectedUserIds: [MINA] },
    { flightNumber: "BA991", connectedUserIds: [THEO] },
  ]);
});

test("another airport in an exported row brings its own zone", () => {
  const tour = saved("Date|From|To|Flight|Departs|Arrives\n2027-03-17|BER|LHR|BA983|08:45|11:30");
  const [head, row] = exportRows(tour, "en");
  expect(saved([head, row.with(head.indexOf("To"), "JFK")], tour).events).toMatchObject([
    { timezone: "Europe/Berlin", endLocal: "2027-03-17T11:30", endTimezone: "America/New_York" },
  ]);
});

const routing = (...days) =>
  ["Date|City|Venue|Hotel", ...days.map((day) => `2027-03-${day}|Berlin|Lido|Michelberger`)].join("\n");
const staysIn = ({ events }) => events.filter(({ type }) => type === "hotel_checkin");

test("a routing that begins in the middle of a stay does not check in again", () => {
  const tour = saved(routing(15, 16));
  expect(staysIn(saved(routing(16, 17), tour))).toEqual(staysIn(tour));
});

test("an earlier check-in leaves the check-out, and a stay on other nights takes it along", () => {
  const first = saved(routing(15, 16));
  const tour = { ...first, events: [{ ...staysIn(first)[0], endLocal: "2027-03-17T11:00" }] };
  const [head, row] = exportRows(tour, "en").map((cells) => [
    ...cells.slice(0, 2),
    ...cells.slice(3, 7),
    cells.at(-1),
  ]);
  const checkOutFrom = (date) => saved([head, row.with(0, date)], tour).events[0].endLocal;
  expect(["2027-03-14", "2027-03-20"].map(checkOutFrom)).toEqual(["2027-03-17T11:00", "2027-03-22T11:00"]);
});

test("a party's old name doubles none of its events", () => {
  const sheet = "Date|Time|Event|City|Party\n2027-03-15|14:00|Lobby call|Berlin|Band";
  const tour = saved(sheet);
  const parties = tour.parties.map((party) => (party.id === BAND ? { ...party, name: "Artists" } : party));
  expect(saved(sheet, { ...tour, parties }).events).toEqual(tour.events);
});
