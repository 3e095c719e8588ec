import fc from "fast-check";
import { expect, test } from "vitest";

import { checksOf } from "./checks";
import { compare } from "./compare";
import { withMatch, withOldAddress, withoutItem, withReverts } from "./corrections";
import { eventEntries, removalEntry } from "../changes/entries";
import { movedByDays } from "../editor/retime";
import { exportRows } from "../sheets/exportRows";
import { CREW, MINA, reviewOf, saved, THEO } from "../sheets/testing/sheetReview";
import { nextId } from "../testing/records";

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

test.each([
  ["hotel", STAY, { ...RIGHT_DOOR, title: "Nhow", locationName: "Nhow" }],
  ["flight", FLIGHT, { flightNumber: "BA991", startLocal: "2027-03-16T15:00" }],
])("the row of a deleted %s is not taken for the one that was entered in its place", (_, event, set) => {
  const events = PLANNED.events.map((other) =>
    other === event ? { ...event, ...set, id: nextId() } : other,
  );
  const tour = { ...PLANNED, events, changes: [removalEntry(event, SAVE)] };
  expect(blocking(reviewOf(SHEET, tour), tour)).toMatchObject([{ kind: "deleted" }]);
});

test("a new row with a hotel's old address gets the corrected one that the planner keeps", () => {
  const tour = edited(STAY, RIGHT_DOOR);
  const review = reviewOf(`${SHEET}\n2027-03-15|23:00|Interview|Berlin|Michelberger|Warschauer Str. 3`, tour);
  const { verdicts } = compare(withReverts(review, blocking(review, tour)[0].about, false), tour);
  expect(verdicts.find(({ state }) => state === "new").after).toMatchObject(RIGHT_DOOR);
});

const EDITS = {
  retime: ({ date }) => ({ startLocal: `${date}T16:10` }),
  move: (event) => movedByDays(event, 1),
  rename: () => ({ title: "Renamed" }),
  relocate: () => ({ ...RIGHT_DOOR, locationName: "Astra" }),
  cancel: () => ({ cancelled: true }),
  annotate: () => ({ notes: "Side door" }),
  regroup: () => ({ partyIds: [CREW], connectedUserIds: [THEO] }),
};

function afterStep(tour, [name, index]) {
  const event = tour.events[index % tour.events.length];
  const others = tour.events.filter((other) => other !== event);
  if (name === "delete")
    return { ...tour, events: others, changes: [removalEntry(event, SAVE), ...tour.changes] };
  if (name === "copy")
    return { ...tour, events: [...tour.events, { ...movedByDays(event, 7), id: nextId() }] };
  const after = { ...event, ...EDITS[name](event) };
  return {
    ...tour,
    events: [after, ...others],
    changes: [...eventEntries(event, after, SAVE), ...tour.changes],
  };
}

test("after any edits by hand, the same sheet or export changes nothing once the tour's side is kept", () => {
  const sheet = `${SHEET}\n2027-03-16|14:00|Load-in|London|Koko||||Band\n2027-03-16|20:00|Show|London|Koko`;
  const planned = saved(sheet);
  const step = fc.tuple(fc.constantFrom(...Object.keys(EDITS), "delete", "copy"), fc.nat(5));
  const file = fc.constantFrom("sheet", "export");
  fc.assert(
    fc.property(fc.array(step, { maxLength: 5 }), file, (steps, kind) => {
      const tour = steps.reduce(afterStep, { ...planned, changes: [] });
      const review = reviewOf(kind === "sheet" ? sheet : exportRows(planned, "en"), tour);
      const answered = blocking(review, tour).reduce(
        (draft, { kind, about }) =>
          kind === "deleted"
            ? withoutItem(draft, ...about.map(({ row }) => row.id))
            : withReverts(draft, about, false),
        review,
      );
      expect(changesOf(answered, tour)).toEqual([]);
    }),
    { seed: 14, numRuns: 200 },
  );
});
