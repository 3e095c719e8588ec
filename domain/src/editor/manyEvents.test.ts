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
