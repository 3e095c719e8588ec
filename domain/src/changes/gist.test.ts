import { expect, test } from "vitest";

import { eventEntries, removalEntry } from "./entries";
import { groupIntoFeed } from "./feed";
import { gistOf, mineFirst } from "./gist";
import { call, COLLEAGUE, ME, pickup, show, tourOf } from "../day/testing/tours";
import { moveByTime, moveToAnotherDay } from "../moves/move";
import { DAY, MINUTE } from "../time/dates";

const SAVE = {
  editId: "slip",
  changedAt: "2027-03-13T20:00:00.000Z",
  author: { userId: COLLEAGUE, name: "Theo" },
};
// The clocks go forward during this night.
const NIGHT = [
  call("load-in", "13 14:00 LA", null, { connectedUserIds: [COLLEAGUE] }),
  call("doors", "13 19:00 LA"),
  show("show", "13 20:00 LA", "13 22:00 LA"),
  pickup("my van", "14 01:30 LA", null, { date: "2027-03-13", connectedUserIds: [ME] }),
].map((event) => ({ ...event, unconfirmedFields: [...event.unconfirmedFields, "title" as const] }));

function saved(change) {
  const events = NIGHT.map((event, index) => ({ ...event, ...change(event, index) }));
  const [item] = groupIntoFeed(
    events.flatMap((after, index) => eventEntries(NIGHT[index], after, SAVE)).reverse(),
  );
  const tour = tourOf(events);
  const titles = Object.values(mineFirst(item, tour)).map((items) =>
    items.map(({ head }) => head.eventTitle),
  );
  return { ...gistOf(item, tour.byId), titles };
}

test.each([
  ["moved", 45 * MINUTE, (event) => moveByTime(event, 45 * MINUTE).set],
  ["moved", DAY, (event) => moveToAnotherDay(event, 1).set],
  ["moved", null, (event, index) => moveByTime(event, (index + 1) * MINUTE).set],
  ["cancelled", null, () => ({ cancelled: true })],
  ["people", null, () => ({ connectedUserIds: [ME, COLLEAGUE] })],
  ["confirmed", null, () => ({ unconfirmedFields: ["address"] })],
  ["changed", null, (event, index) => (index === 0 ? { cancelled: true } : moveByTime(event, MINUTE).set)],
])("a save of many events is told as %s, with the shift %s", (kind, shift, change) => {
  expect(saved(change)).toMatchObject({ kind, shift, count: 4 });
});

test("a card lists the events that name me, then everyone's, then other people's", () => {
  expect(saved((event) => moveByTime(event, 45 * MINUTE).set).titles).toEqual([
    ["my van"],
    ["doors", "show"],
    ["load-in"],
  ]);
});

test("an event that I was taken off, or one of mine that was deleted, is not folded away", () => {
  expect(saved(() => ({ connectedUserIds: [COLLEAGUE] })).titles).toEqual([
    ["doors", "show", "my van"],
    [],
    [],
  ]);
  const [removal] = groupIntoFeed(NIGHT.map((event) => ({ ...removalEntry(event, SAVE), id: event.id })));
  const { named, everyone } = mineFirst(removal, tourOf([]));
  expect([gistOf(removal, new Map()).kind, named.length + everyone.length]).toEqual(["removed", 3]);
});
