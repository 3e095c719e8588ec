import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { whichAreFound } from "./findEvents";
import { rowsByLeg } from "./planRows";
import { toDoOf } from "./toDo";
import { NOBODY_ID } from "../crew/nobody";
import { dayKindsOf } from "../day/dayKinds";
import {
  at,
  call,
  COLLEAGUE,
  flight,
  ground,
  march,
  ME,
  pickup,
  PROMOTER,
  reported,
  show,
  stay,
  tourOf,
  ZONES,
} from "../day/testing/tours";
import { shelfOf } from "../documents/shelf";
import { blankEventAfter } from "../editor/nextEvent";
import { fieldsWhere } from "../events/fields";
import { aDocument, aLeg, aMember, LEG_ID, TOUR_ID, uuid } from "../testing/records";

const PLACED = { address: "1 Stadium Way" };
const losAngeles = aLeg({
  id: uuid(20),
  city: "Los Angeles",
  timezone: ZONES.LA,
  startDate: march(5),
  endDate: march(8),
});

describe("To do", () => {
  const toDo = (events, documents = []) =>
    toDoOf(shelfOf(tourOf(events), documents), march(5), at("5 06:00 Seoul"));
  const titles = (items) => items.map(({ event }) => event.title);
  const ke17 = flight("KE17", "5 12:00 Seoul", "5 14:00 Osaka", PLACED);

  test("lists what is unconfirmed, nobody's or overlapping, unless it is over or cancelled", () => {
    const { coming } = toDo([
      call("Yesterday's", "4 12:00 Seoul"),
      call("Called off", "6 ? Seoul", null, { cancelled: true }),
      stay("Hotel", "3 15:00 Seoul", "5 11:00 Seoul"),
      reported(ke17, "delayed", "5 13:00 Seoul"),
      pickup("Van", "5 14:30 Osaka", null, PLACED),
      call("Press", "6 ? Osaka", null, { ...PLACED, connectedUserIds: [NOBODY_ID, PROMOTER] }),
      show("Settled", "6 20:00 Osaka", null, PLACED),
    ]);
    expect(coming.map(({ event, gaps }) => [event.title, ...gaps.map(({ kind }) => kind)])).toEqual([
      ["Hotel", "unconfirmed"],
      ["Van", "overlap"],
      ["Press", "nobody", "unconfirmed"],
    ]);
  });

  test("spans two weeks from the next event, and keeps the rest for later", () => {
    const { coming, later } = toDo([10, 23, 24].map((day) => show(`${day} March`, `${day} ? Seoul`)));
    expect([titles(coming), titles(later)]).toEqual([["10 March", "23 March"], ["24 March"]]);
  });

  const former = { formerFlightNumber: "KE11" };
  test.each([
    ["no ticket at all", [], undefined],
    ["one file for the whole party", [{}], undefined],
    ["a ticket each", [{ forUserId: ME }, { forUserId: COLLEAGUE }], undefined],
    [
      "only my ticket",
      [{ forUserId: ME }, { forUserId: COLLEAGUE, kind: "other" }],
      { userIds: [COLLEAGUE], unnamedFiles: 0 },
    ],
    [
      "my ticket and one in nobody's name",
      [{ forUserId: ME }, {}],
      { userIds: [COLLEAGUE], unnamedFiles: 1 },
    ],
    ["only the passes from before it was rebooked", [former], { userIds: [ME, COLLEAGUE], unnamedFiles: 0 }],
    ["a new file for the party after it was rebooked", [{ forUserId: ME, ...former }, {}], undefined],
  ])("knows who lacks a ticket on a flight with %s", (_, tickets, gap) => {
    const documents = tickets.map((ticket) => aDocument({ eventId: ke17.id, ...ticket }));
    expect(toDo([ke17], documents).coming[0]?.gaps).toEqual(gap && [{ kind: "tickets", ...gap }]);
  });

  test("takes a party's file to hold everyone who was not booked apart", () => {
    const members = [ME, COLLEAGUE, uuid(77)].map((userId) => aMember({ userId }));
    const itinerary = tourOf([ke17], { members });
    const documents = [ME, null].map((forUserId) => aDocument({ eventId: ke17.id, forUserId }));
    const listed = (files) => toDoOf(shelfOf(itinerary, files), march(5), at("5 06:00 Seoul")).coming.length;
    expect([listed(documents), listed(documents.slice(0, 1))]).toEqual([0, 1]);
  });
});

test("a search looks through every field of free text", () => {
  const missed = fieldsWhere("isFreeText", true).filter((field) => {
    const event = call("Call", "5 15:00 Seoul", null, { [field]: "5555 0101" });
    return !whichAreFound(tourOf([event]), "0101")(event);
  });
  expect(missed).toEqual([]);
});

test("a search finds each word in an event's texts, city or party, however it is typed", () => {
  const party = { id: uuid(30), tourId: TOUR_ID, name: "Riggers", userIds: [COLLEAGUE] };
  const events = [
    flight("Flight", "5 12:00 Seoul", null, { flightNumber: "KE 17" }),
    call("사운드체크", "5 15:00 Seoul", null, { locationName: "Café Müller", connectedUserIds: [ME] }),
    call("Load-in", "6 09:00 LA", null, {
      legId: losAngeles.id,
      partyIds: [party.id],
      connectedUserIds: [COLLEAGUE],
    }),
  ];
  const tour = tourOf(events, { legs: [aLeg(), losAngeles], parties: [party] });
  const found = (typed, ofParty?) =>
    events.filter(whichAreFound(tour, typed, ofParty)).map(({ title }) => title);
  expect(found("ke17")).toEqual(["Flight"]);
  expect([found("사우"), found("MULLER  cafe")]).toEqual([["사운드체크"], ["사운드체크"]]);
  expect([found("angeles load in"), found("riggers"), found("seoul load")]).toEqual([
    ["Load-in"],
    ["Load-in"],
    [],
  ]);
  expect([found("", party), found("seoul", party)]).toEqual([["Flight", "Load-in"], ["Flight"]]);
});

test("every event is in its leg once, under its own day and in order, and every day of the tour has a heading", () => {
  const legs = [losAngeles, aLeg()];
  const anyEvent = fc
    .tuple(fc.integer({ min: 1, max: 10 }), fc.constantFrom("?", "09:00", "23:30"), fc.constantFrom(...legs))
    .map(([day, time, leg]) => call("Call", `${day} ${time} Seoul`, null, { legId: leg.id }));
  const holds = fc.property(fc.array(anyEvent), (events) => {
    const lists = legs.map(({ id }) => rowsByLeg({ legs, events }, id, true));
    for (const rows of lists) expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    const [listed, headings] = [[], []];
    let latest = "";
    for (const row of lists.flat()) {
      if (row.kind === "day") headings.push((latest = row.date));
      if (row.kind !== "event") continue;
      const start = row.event.startLocal ?? "untimed";
      expect([row.event.date, start >= latest]).toEqual([headings.at(-1), true]);
      latest = start;
      listed.push(row.event.id);
    }
    expect(listed.sort()).toEqual(events.map(({ id }) => id).sort());
    expect(headings).toEqual(expect.arrayContaining([1, 2, 3, 4, 5, 6, 7, 8].map(march)));
  });
  fc.assert(holds, { seed: 7, numRuns: 200 });
});

test("the calendar tells show days from travel days, and a ride across town is no travel", () => {
  const kinds = dayKindsOf([
    show("Show", "1 20:00 Seoul"),
    ground("To the hall", "1 15:00 Seoul", "1 15:40 Seoul"),
    ground("Back to the hotel", "1 23:00 Seoul"),
    show("Show", "2 20:00 Seoul", "3 00:30 Seoul"),
    ground("Night bus", "2 23:30 Seoul", "3 05:00 Seoul"),
    flight("Flight", "4 ? Seoul"),
    show("Called off", "6 20:00 Osaka", null, { cancelled: true }),
  ]);
  expect([1, 2, 3, 4, 5, 6].map((day) => kinds.get(march(day)))).toEqual([
    ["show"],
    ["show", "travel"],
    ["travel"],
    ["travel"],
    undefined,
    [],
  ]);
});

test("Save, add another stays on the day with no details, and follows a flight into its new zone", () => {
  const next = (event) => blankEventAfter(event, [aLeg(), losAngeles]);
  expect(
    next(call("Load-out", "5 01:00 Seoul", null, { ...PLACED, date: march(4), connectedUserIds: [ME] })),
  ).toMatchObject({
    type: "call_time",
    title: "",
    date: march(4),
    legId: LEG_ID,
    startLocal: null,
    address: null,
    connectedUserIds: [],
  });
  expect(next(flight("KE17", "5 14:30 Seoul", "5 08:30 LA"))).toMatchObject({
    type: "pickup",
    date: march(5),
    legId: losAngeles.id,
    timezone: ZONES.LA,
    endTimezone: null,
  });
});
