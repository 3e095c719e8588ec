import fc from "fast-check";
import { expect, test } from "vitest";

import { exportRows } from "./exportRows";
import { ROUTING, scheduleOf } from "./testing/sampleSheets";
import { BAND, EMPTY_TOUR, MINA, reviewOf, saved, THEO } from "./testing/sheetReview";
import { eventEntries } from "../changes/entries";
import { NOBODY_ID } from "../crew/nobody";
import { endAfter, movedByDays } from "../editor/retime";
import { withAutomaticFlags } from "../edits/eventRules";
import { pick } from "../edits/merge";
import { EVENT_FIELD_NAMES } from "../events/fields";
import { except } from "../parties/roster";
import { checksOf } from "../review/checks";
import { compare } from "../review/compare";
import { withEvent, withNameMeaning } from "../review/corrections";
import { eventTypeSchema } from "../schemas/event";
import { aLeg, anEvent, uuid } from "../testing/records";

/** All that is not the same. */
function news(sheet, tour) {
  const { verdicts, lacking, legs } = compare(reviewOf(sheet, tour), tour);
  return [
    ...verdicts
      .filter(({ state }) => state !== "same")
      .map(({ state, after, changed }) => `${state} ${after.title} ${changed}`.trim()),
    ...legs.filter(({ before, after }) => before !== after).map(({ after }) => `leg ${after.city}`),
    ...lacking.map(({ title }) => `lacking ${title}`),
  ];
}

test("a routing and then its schedule make one tour, in which neither changes anything again", () => {
  const tour = saved(scheduleOf(204), saved(ROUTING));
  expect([tour.legs.length, tour.events.length]).toEqual([12, 204]);
  expect(checksOf(compare(reviewOf(scheduleOf(204)), EMPTY_TOUR))).toEqual([]);
  expect(news(scheduleOf(204), tour)).toEqual([]);
  expect(news(ROUTING, tour).filter((line) => !line.startsWith("lacking"))).toEqual([]);
});

test("the next version changes what changed, adds what is new, and only lists what it lacks", () => {
  const next = scheduleOf(34);
  next[5][1] = "13:45";
  next[7][2] = "Radio interview";
  next[8][4] = "";
  next[12][1] = "TBA";
  next.splice(9, 1, ["2027-04-02", "11:00", "Rehearsal", "London", "Koko", "Band"]);
  expect(news(next, saved(scheduleOf(34)))).toEqual([
    "new Rehearsal",
    "changed Lobby call startLocal",
    "changed Radio interview title",
    "lacking Photo shoot",
  ]);
});

test("a show that moves to another day or city is the same show, and its old address is put in doubt", () => {
  const routing = (...rows) => `Date|City|Venue|Address\n2027-03-15|Berlin|Lido|\n${rows.join("\n")}`;
  const tour = saved(routing("2027-03-17|Paris|Trabendo|211 Avenue Jean Jaurès", "2027-03-19|Lyon|Sucre|"));
  expect(news(routing("2027-03-17|London|Koko|", "2027-03-20|Lyon|Sucre|"), tour)).toEqual([
    "changed Koko legId,title,timezone,locationName,unconfirmedFields",
    "changed Sucre date",
    "leg London",
    "leg Lyon",
  ]);
});

test("an older sheet does not double an event that was moved to a day beyond it", () => {
  const sheet = scheduleOf(17);
  const tour = saved(sheet);
  const save = {
    editId: uuid(90),
    changedAt: "2027-03-01T00:00:00.000Z",
    author: { userId: MINA, name: "Mina" },
  };
  tour.events.forEach((event, at) => {
    const moved = { ...event, ...movedByDays(event, 5) };
    const later = { ...tour, events: tour.events.with(at, moved), changes: eventEntries(event, moved, save) };
    expect(news(sheet, later)).toEqual([expect.stringMatching(`^changed ${event.title} date`)]);
  });
});

test("an older sheet does not double a flight that was rebooked for another day under another number", () => {
  const sheet = "Date|Flight|From|To|Departs\n2027-04-02|BA982|LHR|BER|08:45";
  const tour = saved(sheet);
  const [flight] = tour.events;
  const rebooked = { ...movedByDays(flight, 1), flightNumber: "BA990" };
  const changes = eventEntries(flight, rebooked, { editId: "", changedAt: "", author: null });
  expect(news(sheet, { ...tour, events: [rebooked], changes })).toEqual([expect.stringMatching(/^changed/)]);
});

test("another party's sheet, another list and another week change nothing that the tour has", () => {
  const tour = saved(scheduleOf(17));
  const head = "Date|Time|Event|City|Place|Party";
  for (const row of [
    "2027-04-02|09:30|Breakfast|London||Band",
    "2027-04-02|17:30|Press|London|Koko|",
    "2027-04-03|16:00|Soundcheck|London|Koko|",
  ])
    expect(news(`${head}\n${row}`, tour)[0]).toMatch(/^new/);
});

test("what the planner has settled is not undone by the same vague cell, but a correction in the review is saved", () => {
  const sheet = "Date|Time|Event|City\n2027-03-15|7:30|Lobby call|Berlin";
  const first = saved(sheet);
  const tour = {
    ...first,
    events: [{ ...first.events[0], startLocal: "2027-03-15T19:30", notes: "Bags down" }],
  };
  expect(news(sheet, tour)).toEqual([]);
  const review = reviewOf(sheet, tour);
  const [{ row, after }] = compare(review, tour).verdicts;
  expect(
    compare(withEvent(review, row.id, { ...after, notes: null }, after), tour).verdicts[0].changed,
  ).toEqual(["notes"]);
});

const LEGS = [
  aLeg({
    id: uuid(41),
    city: "서울",
    countryCode: "KR",
    timezone: "Asia/Seoul",
    startDate: "2027-03-03",
    endDate: "2027-03-05",
  }),
  aLeg({
    id: uuid(42),
    city: "Portland",
    countryCode: "US",
    timezone: "America/New_York",
    startDate: "2027-03-05",
    endDate: "2027-03-06",
  }),
  aLeg({
    id: uuid(43),
    city: "The ranch (TBC)",
    countryCode: "US",
    timezone: "America/Los_Angeles",
    startDate: "2027-03-06",
    endDate: "2027-03-06",
  }),
];
const WORDS = [
  "=1+1",
  "Day off",
  "Show (cancelled)",
  "ICN",
  "TBA",
  "Lobby call",
  "호텔 → 공항",
  "03/04",
  "Hotel",
  "🎸",
];
const line = fc.constantFrom(null, ...WORDS);
const text = fc.constantFrom(null, "1 Main St\nParis", 'a,  "b"', ...WORDS);
const zone = fc.constantFrom("Asia/Seoul", "America/Los_Angeles", "Pacific/Honolulu", "UTC");
const anyEvent = fc
  .record({
    legId: fc.constantFrom(...LEGS.map(({ id }) => id)),
    type: fc.constantFrom(...eventTypeSchema.options),
    title: fc.constantFrom(...WORDS),
    start: fc.constantFrom(
      ["04", null],
      ["04", "04T07:30"],
      ["04", "05T01:30"],
      ["05", "05T00:00"],
      ["05", "05T01:30"],
      ["05", "05T10:05"],
      ["06", "06T23:59"],
    ),
    hours: fc.constantFrom(null, 0, 2, 11, 30, 80),
    timezone: zone,
    endTimezone: fc.option(zone),
    locationName: line,
    address: text,
    localAddress: text,
    destinationName: line,
    destinationAddress: text,
    destinationLocalAddress: text,
    carrier: line,
    flightNumber: fc.constantFrom(null, "KE 017", "CHARTER"),
    contactName: line,
    contactPhone: fc.constantFrom(null, "+82 10-1234-5678"),
    notes: text,
    cancelled: fc.boolean(),
    flags: fc.subarray(["date", "startLocal", "locationName", "destinationAddress"]),
    who: fc.constantFrom(
      {},
      { connectedUserIds: [THEO] },
      { partyIds: [BAND], connectedUserIds: [MINA, THEO] },
      { connectedUserIds: [NOBODY_ID] },
    ),
    pins: fc.constantFrom(
      {},
      { lat: 37.5, lng: 127.0000001 },
      { destinationLat: -1e-7, destinationLng: -70 },
    ),
  })
  .map(({ start: [day, start], hours, flags, who, pins, ...fields }) => {
    const event = anEvent({
      ...fields,
      ...who,
      lat: null,
      lng: null,
      ...pins,
      date: `2027-03-${day}`,
      startLocal: start && `2027-03-${start}`,
    });
    if (event.endTimezone === event.timezone) event.endTimezone = null;
    return {
      ...event,
      endLocal: hours === null ? null : endAfter(event, hours * 3_600_000),
      unconfirmedFields: withAutomaticFlags(flags, event),
    };
  });
const anyTour = fc.array(anyEvent, { minLength: 1, maxLength: 6 }).map((events) => ({
  ...EMPTY_TOUR,
  legs: LEGS,
  events: events.map((event, at) => ({ ...event, id: uuid(100 + at) })),
}));
const forAnyExport = (check) =>
  fc.assert(
    fc.property(anyTour, fc.constantFrom("en", "ko"), (tour, locale) =>
      check(tour, exportRows(tour, locale)),
    ),
    { seed: 23, numRuns: 60 },
  );

test("an export that is read back changes nothing, and makes its events whole in a tour that lacks them", () => {
  forAnyExport((tour, rows) => {
    expect(news(rows, tour)).toEqual([]);
    function fieldsOf({ eventId, doubts }) {
      const event = pick(
        tour.events.find(({ id }) => id === eventId),
        EVENT_FIELD_NAMES,
      );
      // The review doubts a ride that leaves after its flight, wherever it was read from.
      const doubted = doubts.flatMap(({ field, reason }) => (reason === "after_its_flight" ? field : []));
      return {
        ...event,
        unconfirmedFields: withAutomaticFlags([...event.unconfirmedFields, ...doubted], event),
      };
    }
    const { verdicts, legs } = compare(reviewOf(rows, tour), { ...tour, events: [] });
    const withCity = (event) => ({
      ...event,
      legId: legs.find(({ after }) => after.id === event.legId).after.city,
    });
    for (const { row, after } of verdicts) expect(withCity(after)).toEqual(withCity(fieldsOf(row)));

    // A new tour makes its own legs, and asks about a city that it cannot place.
    const inNewTour = compare(reviewOf(rows), EMPTY_TOUR).verdicts;
    const withoutCity = ({ legId, unconfirmedFields, ...fields }) => [
      fields,
      except(unconfirmedFields, ["timezone"]),
    ];
    expect(inNewTour).toHaveLength(tour.events.length);
    for (const { row, after } of inNewTour) expect(withoutCity(after)).toEqual(withoutCity(fieldsOf(row)));
  });
});

test("with one time edited it changes that event's times, and a copied row is one new event", () => {
  forAnyExport((tour, [head, first, ...others]) => {
    const edited = first.with(1, "06:45");
    expect(news([head, edited, ...others], tour)).toEqual([
      expect.stringMatching(/^changed .* startLocal(,endLocal)?(,unconfirmedFields)?$/),
    ]);
    expect(news([head, edited, first, ...others], tour).filter((line) => !line.startsWith("leg"))).toEqual([
      `new ${first[3]}`,
    ]);
  });
});

test("a new start just before the clocks go back leaves no end before it", () => {
  const head = "Date|Start|End|Event|City";
  const tour = saved(`${head}\n2027-10-31|01:00|01:45|Load-out|Berlin`);
  const [{ after }] = compare(reviewOf(`${head}\n2027-10-31|02:30||Load-out|Berlin`, tour), tour).verdicts;
  expect([after.startLocal, after.endLocal]).toEqual(["2027-10-31T02:30", "2027-10-31T03:00"]);
});

test("the flight of someone who has yet to join is nobody's, and theirs in the next version", () => {
  const sheet = "Date|Flight|From|To|Departs|Name\n2027-04-02|BA982|LHR|BER|08:45|Theo";
  const early = { ...EMPTY_TOUR, members: EMPTY_TOUR.members.slice(0, 1), parties: [] };
  const tour = saved(sheet, early);
  expect(tour.events[0].connectedUserIds).toEqual([NOBODY_ID]);
  expect(saved(sheet, { ...tour, members: EMPTY_TOUR.members }).events[0].connectedUserIds).toEqual([THEO]);
  const peopleIfItMeans = (meaning) =>
    compare(withNameMeaning(reviewOf(sheet, early), "Theo", meaning), early).verdicts[0].after
      .connectedUserIds;
  expect([null, "everyone"].map(peopleIfItMeans)).toEqual([[NOBODY_ID], []]);
});
