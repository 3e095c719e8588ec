import fc from "fast-check";
import { expect, test } from "vitest";

import { timeProblem } from "../edits/eventRules";
import { reviewedDraftInput } from "../schemas/import";
import { roleOf } from "./language/labels";
import { readStatements } from "./readItinerary";
import { anOccasion, draftOf, startsIn } from "./testing/typed";

test.each([
  ["Lobby call", "call_time"],
  ["Load-in", "call_time"],
  ["Sound check", "call_time"],
  ["Bus call", "call_time"],
  ["Airport check-in", "call_time"],
  ["리허설", "call_time"],
  ["공연장 도착", "call_time"],
  ["Airport pick-up", "pickup"],
  ["숙소 앞 픽업", "pickup"],
  ["Van to the show", "journey_ground"],
  ["공연장으로 이동", "journey_ground"],
  ["Hotel check-in", "hotel_checkin"],
  ["호텔 체크인", "hotel_checkin"],
  ["Night Ferry on stage", "show"],
  ["본 공연", "show"],
])("%s is an event of the type %s", (title, type) => {
  expect(draftOf(`2027-03-05 Seoul\n15:00 ${title}`).events).toMatchObject([{ title, type }]);
});

test("a run of days in one city is a leg, with its country and zone", () => {
  const { legs } = draftOf(
    "2027-03-05 부산\n19:00 공연\n2027-03-06\n18:00 공연\n2027-03-09 München\n20:00 Show",
  );
  expect(legs).toMatchObject([
    {
      city: "부산",
      countryCode: "KR",
      timezone: "Asia/Seoul",
      startDate: "2027-03-05",
      endDate: "2027-03-06",
    },
    { countryCode: "DE", timezone: "Europe/Berlin", startDate: "2027-03-09", endDate: "2027-03-09" },
  ]);
});

test("a city that could be two is marked unconfirmed, and so is its events' zone", () => {
  const { legs, events } = draftOf("2027-03-05  Portland  Roseland\n2027-03-09  London  Koko");
  expect(legs.map(({ unconfirmed }) => unconfirmed)).toEqual([true, false]);
  expect(events.map(({ unconfirmedFields }) => unconfirmedFields.includes("timezone"))).toEqual([
    true,
    false,
  ]);
});

test("no city is made up for a show in an unknown place", () => {
  const { legs } = draftOf(
    "2027-03-05 @ Lido, Berlin\n2027-03-06 @ Waldbühne Hintertal\n2027-03-07 @ Vega, Copenhagen",
  );
  expect(legs.map(({ city }) => city)).toEqual(["Berlin", null, "Copenhagen"]);
});

test.each([
  "Doors 19:00 / Show 20:30",
  "Doors: 7pm   Show: 8.30pm",
  "19:00 Doors, 20:30 Show",
  "Doors ........ 19:00\nShow ........ 20:30",
  "19:00\nDoors\n20:30\nShow",
  "• Doors at 7 PM\n• Show at 8:30 PM",
  "１９：００ Doors\n20:30\u00a0Show",
])("%j gives doors and a show", (text) => {
  expect(startsIn(`5 March 2027 Berlin\n${text}`)).toEqual([
    "2027-03-05 19:00 Doors",
    "2027-03-05 20:30 Show",
  ]);
});

test("a sheet may write its times as four digits", () => {
  expect(startsIn("5 March 2027 Berlin\n0730 Lobby call\n1400-1500 Soundcheck\n2030 Show")).toEqual([
    "2027-03-05 07:30 Lobby call",
    "2027-03-05 14:00 Soundcheck",
    "2027-03-05 20:30 Show",
  ]);
});

test("times without am or pm follow the day's order, and are marked unconfirmed", () => {
  expect(
    startsIn("5 March 2027 Austin, TX\n10:30 Lobby call\n2:00 Load-in\n9:00 Show\n1:00 Bus call"),
  ).toEqual([
    "2027-03-05 10:30? Lobby call",
    "2027-03-05 14:00? Load-in",
    "2027-03-05 21:00? Show",
    "2027-03-06 01:00? Bus call",
  ]);
});

test("a bus call after midnight is listed under the night before", () => {
  const [, busCall] = draftOf("5 March 2027 Berlin\n21:00 Show\n01:30 Bus call").events;
  expect(busCall).toMatchObject({ date: "2027-03-05", startLocal: "2027-03-06T01:30" });
});

test("times that start over under one date put that date in doubt", () => {
  expect(
    startsIn("5 March 2027 Berlin\n14:00 Load-in\n20:00 Show\nThe day after\n09:00 Lobby call").at(-1),
  ).toBe("2027-03-05? 09:00 Lobby call");
});

test("what was recognised with doubt, or is to be confirmed, is marked unconfirmed", () => {
  expect(startsIn("5¿ March 2027 Berlin\n14:00¿ Load-in\n19:00 Doors\n20:00 Show (TBC)")).toEqual([
    "2027-03-05? 14:00? Load-in",
    "2027-03-05? 19:00 Doors",
    "2027-03-05? 20:00? Show",
  ]);
});

test("a time that the clocks skip is left open, beside its line", () => {
  expect(draftOf("28 March 2027 Berlin\n02:30 Bus call").events).toMatchObject([
    { startLocal: null, source: "02:30 Bus call" },
  ]);
});

test("lines that were not understood are listed, and the date of issue is no event", () => {
  const draft = draftOf(
    "Spring Tour\nIssued 2 January 2027\n5 March 2027 Berlin\n20:00 Show\nBring your passports.",
  );
  expect(draft).toMatchObject({
    name: "Spring Tour",
    events: [{ title: "Show" }],
    unreadLines: ["Issued 2 January 2027", "Bring your passports."],
  });
});

test("a file without a dated event is refused", () => {
  expect(() => draftOf("Dear all,\n20:00 Show")).toThrow(expect.objectContaining({ code: "nothing_found" }));
});

test("whatever the lines say, the draft can be saved once its cities are named", () => {
  const pieces = [
    "2027-03-28",
    "3/4",
    "Oct 12-14",
    "3월 5일(금)",
    "02:30",
    "7:30",
    "23:00-01:00+2",
    "25:00",
    "TBC",
    "Berlin",
    "서울",
    "Show",
    "이동",
    "KE017",
    "ICN → LAX",
    "Venue:",
    "Hotel:",
    "Check-in:",
    "Departure:",
    "Arrival:",
    "Date",
    "Time",
    "City",
    "(",
    "@",
    "x".repeat(600),
    " ",
    "\n",
    "\n",
  ];
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof({ arbitrary: fc.constantFrom(...pieces), weight: 9 }, fc.string({ unit: "binary" })),
        { maxLength: 40, size: "max" },
      ),
      (words) => {
        const draft = draftOf("1 March 2027 Paris\n20:00 Show", words.join(" "));
        const legs = draft.legs.map((leg) => ({
          ...leg,
          city: leg.city ?? "Bern",
          countryCode: leg.countryCode ?? "CH",
        }));
        expect(reviewedDraftInput.safeParse({ ...draft, legs }).error).toBeUndefined();
        expect(draft.events.map(timeProblem).filter(Boolean)).toEqual([]);
      },
    ),
    { seed: 8, numRuns: 150 },
  );
});

test("the head of a printed email is no event", () => {
  const mail =
    "From: Sam\nDate: 9 August 2027 at 4:12 PM\nTo: Band\nSubject: Times\nSept 16, 2027 Houston\nLoad in 3pm, set time TBA";
  expect(startsIn(mail)).toEqual(["2027-09-16 15:00 Load in", "2027-09-16 set time"]);
});

test("an end whose start could not be read is marked unconfirmed", () => {
  expect(startsIn("2027년 9월 4일 전주\n1S:OO ~ 16:30 공연")).toEqual([expect.stringContaining("16:30?")]);
});

test("a show that a sheet's head and its schedule both give is one event", () => {
  const sheet =
    "Date: 5 March 2027\nShow time: 21:30\nVenue: Cigale\nCity: Paris\nVenue name: La Cigale\n19:00 Doors\n21:30 Show";
  expect(startsIn(sheet)).toEqual(["2027-03-05 19:00 Doors", "2027-03-05 21:30 Show"]);
});

test("rows of cells are read without a page", () => {
  const cells = {
    Date: "2027-03-05",
    City: "Frisco",
    State: "CO",
    Venue: "Blue Door",
    Doors: "7pm",
    Show: "8pm",
  };
  const fields = Object.entries(cells).map(([label, text]) => ({ label, role: roleOf(label), text }));
  const row = { fields, source: Object.values(cells).join("  "), inTable: true, doubtfulWords: [] };
  expect(readStatements([row], anOccasion()).events).toMatchObject([
    { type: "call_time", startLocal: "2027-03-05T19:00" },
    { type: "show", timezone: "America/Denver", locationName: "Blue Door" },
  ]);
});
