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
