import { expect, test } from "vitest";

import { saved } from "../sheets/testing/sheetReview";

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
