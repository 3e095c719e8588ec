import { expect, test } from "vitest";

import { followParties } from "./moves";
import { planTakeover } from "./takeover";
import { editOf, holdTour } from "../batch/testing/holdTour";
import { at, COLLEAGUE, flight, ground, march, ME, reported, show, stay } from "../day/testing/tours";
import { moveByTime } from "../moves/move";
import { aCopy, aMember, TOUR_ID, uuid } from "../testing/records";
import { HOUR } from "../time/dates";

const NEWCOMER = uuid(13);
const members = [ME, COLLEAGUE, NEWCOMER].map((userId) => aMember({ userId }));
const party = { id: uuid(40), tourId: TOUR_ID, name: "B party", userIds: [ME, COLLEAGUE] };
const OURS = { partyIds: [party.id], connectedUserIds: party.userIds };
const SWAPPED = [ME, NEWCOMER];
const toLA = flight("flight", "5 20:00 Seoul", "5 14:00 LA", OURS);

test.each([
  ["a flight in the air", false, toLA],
  ["a bus on the road", false, ground("bus", "5 20:00 Seoul", "6 02:00 Seoul", OURS)],
  ["a late flight that has departed", false, reported(toLA, "departed", "5 23:00 Seoul", "5 20:50 Seoul")],
  ["a flight whose time was ten minutes ago", true, flight("flight", "5 20:50 Seoul", "5 14:50 LA", OURS)],
  ["a short drive that has arrived", false, ground("cart", "5 20:45 Seoul", "5 20:55 Seoul", OURS)],
  ["a flight that is delayed until later", true, reported(toLA, "delayed", "5 23:00 Seoul")],
  ["a flight that waits with no estimate", true, reported(toLA, "delayed")],
  ["a cancelled flight", true, reported(toLA, "cancelled")],
  ["a flight with no time yet", true, flight("flight", "5 ? Seoul", null, OURS)],
  ["a running stay", true, stay("room", "4 15:00 Seoul", "7 11:00 Seoul", OURS)],
  ["a running show", true, show("show", "5 20:00 Seoul", "5 22:00 Seoul", OURS)],
])("at 21:00, %s follows its party and a replacement: %s", (_, follows, event) => {
  const [copy, now] = [aCopy({ members, parties: [party], events: [event] }), at("5 21:00 Seoul")];
  const [followed] = followParties({ ...copy, parties: [{ ...party, userIds: SWAPPED }] }, [party], now);
  expect(followed.connectedUserIds).toEqual(follows ? SWAPPED : party.userIds);

  const takeover = { way: "replace", fromId: COLLEAGUE, toId: NEWCOMER, date: null } as const;
  const { gained, revisions } = planTakeover(copy, takeover, { now, today: march(5) });
  expect([gained, revisions.length]).toEqual([Number(follows), 1]);
});

function swappedAfterItsTime(event) {
  const tour = holdTour({ members, parties: [party], events: [event] });
  tour.send("Mina", at("5 20:40 Seoul"), [{ kind: "party", id: party.id, set: { userIds: SWAPPED } }]);
  return (time, set) => {
    tour.send("Mina", at(`5 ${time} Seoul`), [editOf(tour.events()[0], set)]);
    return tour.events()[0].connectedUserIds;
  };
}
const REBOOKED = moveByTime(toLA, 14 * HOUR).set;

test.each([{ notes: "Gate 12" }, { cancelled: true }])(
  "a flight that had not left after all catches up with its party when it is rebooked, after %j",
  (first) => {
    const edit = swappedAfterItsTime(toLA);
    edit("20:50", first);
    expect(edit("21:00", { ...REBOOKED, cancelled: false })).toEqual(SWAPPED);
  },
);

test("a rebooking does not bring back someone who joined the party and was then taken off the flight", () => {
  const edit = swappedAfterItsTime(reported(toLA, "cancelled"));
  edit("20:50", { connectedUserIds: [ME] });
  expect(edit("21:00", REBOOKED)).toEqual([ME]);
});
