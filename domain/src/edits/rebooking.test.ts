import { expect, test } from "vitest";

import { eventEditBetween } from "./editBetween";
import { editEvent } from "./editEvent";
import { flight } from "../day/testing/tours";
import { TOUR_ID } from "../testing/records";
import { MINUTE } from "../time/dates";

const NOW = Date.parse("2027-03-05T15:00Z");
const planned = flight("flight", "5 23:20 Seoul", "5 17:20 LA", { flightNumber: "KE11" });
const REBOOKED = {
  flightNumber: "KE15",
  date: "2027-03-06",
  startLocal: "2027-03-06T09:30",
  endLocal: "2027-03-06T03:30",
};
const RETIMED = { startLocal: "2027-03-05T23:55", endLocal: "2027-03-05T17:55" };

/** Both authors saw the flight as planned. The edits arrive in this order. */
function merged(...edits) {
  return edits.reduce(
    (current, [name, set, minutesAgo]) =>
      editEvent({
        id: planned.id,
        tourId: TOUR_ID,
        current,
        edit: {
          editId: name,
          ageMs: minutesAgo * MINUTE,
          ...eventEditBetween(planned, { ...planned, ...set }),
        },
        author: { userId: name, sessionId: name, name },
        arrivedAt: NOW,
        changedAt: new Date(NOW).toISOString(),
      }),
    { record: planned, stamps: {} },
  );
}

test.each([10, 30])(
  "a rebooking of 20 minutes ago keeps its times against those typed for the old flight %i minutes ago",
  (minutesAgo) => {
    const [mina, theo] = [
      ["Mina", REBOOKED, 20],
      ["Theo", RETIMED, minutesAgo],
    ];
    expect([merged(mina, theo), merged(theo, mina)]).toMatchObject([
      { record: REBOOKED, conflicts: [{ kept: "theirs", changedByName: "Mina" }] },
      { record: REBOOKED, conflicts: [{ kept: "yours", changedByName: "Theo" }] },
    ]);
  },
);

test("a corrected number and someone else's new times both stand", () => {
  const { record, conflicts } = merged(["Mina", { flightNumber: "KE011" }, 20], ["Theo", RETIMED, 10]);
  expect([record, conflicts]).toMatchObject([{ flightNumber: "KE011", ...RETIMED }, []]);
});
