import { expect, test } from "vitest";

import { changePeople, confirmAll, reviseEach } from "./manyEvents";
import { NOBODY_ID } from "../crew/nobody";
import { COLLEAGUE, ME, PROMOTER, tourOf } from "../day/testing/tours";
import { anEvent } from "../testing/records";

test.each([
  ["putting someone on everyone's event leaves it everyone's", [], "putOn", [ME], []],
  ["putting someone on nobody's event makes it theirs", [NOBODY_ID], "putOn", [ME], [ME]],
  [
    "taking someone off everyone's event names the others",
    [PROMOTER],
    "takeOff",
    [ME],
    [COLLEAGUE, PROMOTER],
  ],
  ["taking off the last traveller leaves it nobody's", [ME], "takeOff", [ME], [NOBODY_ID]],
  ["choosing the travellers anew leaves the promoter connected", [ME, PROMOTER], "only", [], [PROMOTER]],
])("%s", (_, connectedUserIds, way, userIds, expected) => {
  const event = anEvent({ connectedUserIds });
  const changed = { ...event, ...changePeople(event, { way, userIds } as never, tourOf([]).members) };
  expect(changed.connectedUserIds).toEqual(expected);
});

test("marking events confirmed leaves an empty field unconfirmed, and skips an event with nothing to confirm", () => {
  const doubted = anEvent({ startLocal: "2027-03-05T08:00", unconfirmedFields: ["startLocal", "title"] });
  expect(reviseEach([doubted, anEvent()], confirmAll)).toMatchObject([
    { id: doubted.id, after: { unconfirmedFields: ["address"] } },
  ]);
});

test("a party is put on several events, taken off them, or made their only one", () => {
  const parties = [
    { id: "a", userIds: [ME] },
    { id: "b", userIds: [COLLEAGUE] },
  ];
  const ofA = anEvent({ partyIds: ["a"], connectedUserIds: [ME] });
  const after = (event, way, partyId) =>
    changePeople(event, { way, userIds: [], partyIds: [partyId] }, tourOf([]).members, parties);
  expect(after(ofA, "putOn", "b")).toEqual({ partyIds: ["a", "b"], connectedUserIds: [ME, COLLEAGUE] });
  expect(after(ofA, "only", "b")).toEqual({ partyIds: ["b"], connectedUserIds: [COLLEAGUE] });
  expect(after(ofA, "takeOff", "a")).toEqual({ partyIds: [], connectedUserIds: [NOBODY_ID] });
  expect(after(anEvent(), "takeOff", "a").connectedUserIds).toEqual([COLLEAGUE]);
});
