import { expect, test } from "vitest";

import { checksOf } from "./checks";
import { compare } from "./compare";
import { withMatch, withOldAddress, withReverts } from "./corrections";
import { eventEntries, removalEntry } from "../changes/entries";
import { movedByDays } from "../editor/retime";
import { exportRows } from "../sheets/exportRows";
import { CREW, MINA, reviewOf, saved, THEO } from "../sheets/testing/sheetReview";

const SHEET = `Date|Time|Event|City|Place|Address|To|Flight|Party|Notes|Status
2027-03-15|13:00|Check-in|Berlin|Michelberger|Warschauer Str. 3|||||
2027-03-15|14:00|Load-in|Berlin|Lido||||Band|Dock 1|
2027-03-15|20:00|Show|Berlin|Lido||||||Confirmed
2027-03-16|08:45|Morning flight||BER||LHR|BA983|Mina Park, Theo||`;
const PLANNED = saved(SHEET);
const [STAY, LOAD_IN, SHOW, FLIGHT] = PLANNED.events;
const SAVE = { editId: "", changedAt: "", author: null };
const RIGHT_DOOR = {
  address: "Warschauer Str. 39",
  localAddress: "Warschauer Straße 39",
  lat: 52.5,
  lng: 13.4,
};

function edited(event, set) {
  const after = { ...event, ...set };
  const events = PLANNED.events.map((other) => (other === event ? after : other));
  return { ...PLANNED, events, changes: eventEntries(event, after, SAVE) };
}
const blocking = (review, tour) => checksOf(compare(review, tour)).filter(({ blocks }) => blocks);
const changesOf = (review, tour) =>
  compare(review, tour).verdicts.flatMap(({ state, changed }) => (state === "new" ? state : changed));

test.each([
  ["a corrected address", STAY, RIGHT_DOOR],
  ["another hotel", STAY, { ...RIGHT_DOOR, locationName: "Nhow" }],
  ["a new time", SHOW, { startLocal: "2027-03-15T21:00" }],
  ["a new day", SHOW, movedByDays(SHOW, 5)],
  ["a cancellation", SHOW, { cancelled: true }],
  ["a new title and time", LOAD_IN, { title: "Get-in", startLocal: "2027-03-15T12:00" }],
  ["a note", LOAD_IN, { notes: "Dock 2, code 4471" }],
  ["another party", LOAD_IN, { partyIds: [CREW], connectedUserIds: [THEO] }],
  ["a rebooking", FLIGHT, { flightNumber: "BA991", startLocal: "2027-03-16T15:00" }],
  ["a passenger less", FLIGHT, { connectedUserIds: [MINA] }],
])("a sheet that has not heard of %s undoes it only if the planner says so", (_, event, set) => {
  const tour = edited(event, set);
  const review = reviewOf(SHEET, tour);
  const checks = blocking(review, tour);
  expect(checks).toMatchObject([{ kind: "revert", about: [{ before: { id: event.id } }] }]);

  const [declined, accepted] = [false, true].map((answer) => withReverts(review, checks[0].about, answer));
  expect([changesOf(declined, tour), blocking(declined, tour), blocking(accepted, tour)]).toEqual([
    [],
    [],
    [],
  ]);
  expect(event).toMatchObject(compare(accepted, tour).verdicts.find(({ state }) => state !== "same").after);
});

test("an old export keeps its one edit when the planner keeps what was changed since", () => {
  const tour = edited(STAY, { ...RIGHT_DOOR, legId: FLIGHT.legId });
  const [head, stay, ...others] = exportRows(PLANNED, "en");
  const review = reviewOf([head, stay.with(1, "12:15"), ...others], tour);
  expect(changesOf(withReverts(review, blocking(review, tour)[0].about, false), tour)).toEqual([
    "startLocal",
  ]);
});

test("a value that the event never had needs no question", () => {
  const tour = edited(SHOW, { startLocal: "2027-03-15T21:00" });
  const review = reviewOf(SHEET.replace("20:00", "20:30"), tour);
  expect([blocking(review, tour), changesOf(review, tour)]).toEqual([[], ["startLocal"]]);
});

test("a deleted event comes back only if the planner says so", () => {
  const tour = { ...PLANNED, events: [STAY, SHOW, FLIGHT], changes: [removalEntry(LOAD_IN, SAVE)] };
  const review = reviewOf(`${SHEET}\n2027-03-17|14:00|Load-in|London|Koko`, tour);
  const checks = blocking(review, tour);
  expect(checks).toMatchObject([{ kind: "deleted", about: [{ after: { date: "2027-03-15" } }] }]);
  expect(blocking(withMatch(review, checks[0].about[0].row.id, null), tour)).toEqual([]);
});

test("another place without an address asks whether the old address and pin still hold", () => {
  const tour = edited(STAY, RIGHT_DOOR);
  const review = reviewOf(SHEET.replace("Michelberger|Warschauer Str. 3", "Nhow|"), tour);
  const asked = (draft) => checksOf(compare(draft, tour)).filter(({ kind }) => kind === "oldAddress");
  const [kept, cleared] = [true, false].map((holds) =>
    withOldAddress(review, asked(review)[0].about, "start", holds),
  );
  expect([kept, cleared].map((draft) => compare(draft, tour).verdicts[0].after)).toMatchObject([
    { ...RIGHT_DOOR, unconfirmedFields: [] },
    { locationName: "Nhow", address: null, localAddress: null, lat: null, lng: null },
  ]);
  expect([kept, cleared].flatMap(asked)).toEqual([]);
});
