import fc from "fast-check";
import { expect, test } from "vitest";

import { EXPORTED_COLUMNS, exportRows } from "./exportRows";
import { BAND, EMPTY_TOUR, MINA, reviewOf, saved, THEO } from "./testing/sheetReview";
import { NOBODY_ID } from "../crew/nobody";
import { reported } from "../day/testing/tours";
import { checksOf } from "../review/checks";
import { compare } from "../review/compare";
import { withNameMeaning } from "../review/corrections";
import { aLeg, aMember, anEvent, uuid } from "../testing/records";

test.each([
  ["en", "Cancelled"],
  ["ko", "취소됨"],
])(
  "in %s, a flight that its airline cancelled is exported as %s, and reads back the same",
  (locale, word) => {
    const planned = saved("Date|Time|What|City|Flight\n2027-03-05|23:50|Flight to Jeju|Seoul|KE11");
    const tour = { ...planned, events: planned.events.map((event) => reported(event, "cancelled")) };
    const rows = exportRows(tour, locale);
    expect(rows[1]).toContain(word);
    expect(compare(reviewOf(rows, tour), tour).verdicts).toMatchObject([{ state: "same" }]);
  },
);

const CREW_IDS = [1, 2, 3, 4].map((at) => uuid(50 + at));
const NAMES = ["Band", "Mina", "All", "전체", "TBA", "None", "Nobody", "Jo & All", 'Al "Doc" Lee', "🎸"];
const anyCrew = fc.record({
  members: fc.tuple(
    ...CREW_IDS.map((userId, at) =>
      fc
        .constantFrom(...NAMES)
        .map((displayName) => aMember({ userId, displayName, email: `${at}@example.com` })),
    ),
  ),
  parties: fc
    .subarray(NAMES, { maxLength: 2 })
    .chain((names) =>
      fc.tuple(
        ...names.map((name, at) =>
          fc.subarray(CREW_IDS).map((userIds) => ({ id: uuid(60 + at), name, userIds })),
        ),
      ),
    ),
});
const anyTour = anyCrew.chain((crew) =>
  fc
    .tuple(
      fc.subarray(crew.parties.map(({ id }) => id)),
      fc.subarray(CREW_IDS),
      fc.constantFrom(NOBODY_ID, uuid(59)),
    )
    .map(([partyIds, people, gone]) => ({
      ...crew,
      legs: [aLeg()],
      events: [anEvent({ partyIds, connectedUserIds: people.length > 0 ? people : [gone] })],
    })),
);

test("in another tour, an exported event has those of its people who are there, nobody else, and never everyone", () => {
  fc.assert(
    fc.property(anyTour, fc.subarray(CREW_IDS), fc.constantFrom("en", "ko"), (tour, joined, locale) => {
      const rows = exportRows(tour, locale);
      expect(compare(reviewOf(rows, tour), tour).verdicts).toMatchObject([{ state: "same" }]);

      function peopleWith(crew) {
        const other = { ...EMPTY_TOUR, ...crew };
        const read = reviewOf(rows, other);
        const ignoring = read.events[0].row.unknownNames.reduce(
          (draft, name) => withNameMeaning(draft, name, null),
          read,
        );
        const [unanswered, answered] = [read, ignoring].map(
          (draft) => compare(draft, other).verdicts[0].after,
        );
        expect(answered).toEqual(unanswered);
        return [...answered.connectedUserIds].sort();
      }
      const among = (ids) => {
        const people = ids.filter((id) => tour.events[0].connectedUserIds.includes(id));
        return people.length > 0 ? people : [NOBODY_ID];
      };
      const { members, parties } = tour;
      expect(peopleWith({ members, parties })).toEqual(among(CREW_IDS));
      expect(
        peopleWith({ members: members.filter(({ userId }) => joined.includes(userId)), parties }),
      ).toEqual(among(joined));
      expect(peopleWith({ members: [], parties: [] })).toEqual([NOBODY_ID]);
    }),
    { seed: 23, numRuns: 100 },
  );
});

test("someone to leave out who has yet to join is pointed out, and left out when the sheet is added again", () => {
  const sheet = "Date|Time|Event|City|Party|Without\n2027-04-02|16:00|Soundcheck|London|Band|Theo";
  const band = (...userIds) => [{ ...EMPTY_TOUR.parties[0], userIds }];
  const early = { ...EMPTY_TOUR, members: EMPTY_TOUR.members.slice(0, 1), parties: band(MINA) };
  expect(checksOf(compare(reviewOf(sheet, early), early))).toMatchObject([
    { kind: "absentee", name: "Theo" },
  ]);

  const { legs, events } = saved(sheet, early);
  const joined = {
    ...EMPTY_TOUR,
    legs,
    parties: band(MINA, THEO),
    events: [{ ...events[0], connectedUserIds: [MINA, THEO] }],
  };
  expect(saved(sheet, joined).events).toMatchObject([{ partyIds: [BAND], connectedUserIds: [MINA] }]);
});

test("a row for TBA, or for someone who left while it was under review, is nobody's", () => {
  const { members } = EMPTY_TOUR;
  for (const name of ["TBA", "Theo"]) {
    const review = reviewOf(`Date|Flight|From|To|Departs|Name\n2027-04-02|BA982|LHR|BER|08:45|${name}`);
    const [{ after }] = compare(review, { ...EMPTY_TOUR, members: members.slice(0, 1) }).verdicts;
    expect(after.connectedUserIds, name).toEqual([NOBODY_ID]);
  }
});

test.each(["locationName", "address", "localAddress", "city"])(
  "an exported row whose %s is edited leaves its pin behind",
  (role) => {
    const [head, row] = exportRows(
      { ...EMPTY_TOUR, legs: [aLeg()], events: [anEvent({ lat: 37.5, lng: 127 })] },
      "en",
    );
    const edited = row.with(Object.keys(EXPORTED_COLUMNS).indexOf(role), "Busan");
    expect([row, edited].map((one) => saved([head, one]).events[0].lat)).toEqual([37.5, null]);
  },
);

test("the next export brings a new address to another tour with its pin", () => {
  const exported = (place) => exportRows({ ...EMPTY_TOUR, legs: [aLeg()], events: [anEvent(place)] }, "en");
  const other = saved(exported({ address: "1 Old St", lat: 37.5, lng: 127 }));
  const moved = { address: "2 New St", lat: 37.6, lng: 127.1 };
  expect(saved(exported(moved), other).events).toMatchObject([moved]);
});

test.each([
  ["All, Dancers", []],
  ["Company, Dancers", [["Company", "everyone"]]],
])("a row for %s stays everyone's when Dancers turns out to be a party", (who, answers) => {
  const review = [...answers, ["Dancers", BAND]].reduce(
    (draft, [name, meaning]) => withNameMeaning(draft, name, meaning),
    reviewOf(`Date|Time|Event|City|Party\n2027-04-02|16:00|Soundcheck|London|${who}`),
  );
  expect(compare(review, EMPTY_TOUR).verdicts[0].after).toMatchObject({ partyIds: [], connectedUserIds: [] });
});
