import fc from "fast-check";
import { expect, test } from "vitest";

import { afterSeeing, seenUpTo } from "./seen";

const at = (minute) => `2027-03-05T02:0${minute}:00.000Z`;
const EVENTS = ["van", "flight", "show"];

test("an entry is seen exactly if some mark covered it, in whichever order the marks arrive", () => {
  const sighting = fc.record({
    changedAt: fc.nat(9).map(at),
    eventIds: fc.option(fc.subarray(EVENTS), { nil: undefined }),
  });
  const rule = fc.property(fc.array(sighting), (sightings) => {
    const marks = sightings.reduce((held, one) => afterSeeing(held, one, at(8)) ?? held, {
      seenAt: at(0),
      seenEvents: {},
    });
    for (const eventId of [...EVENTS, null]) {
      const covering = sightings.filter(({ eventIds }) => eventIds?.includes(eventId) ?? true);
      const furthest = [at(0), ...covering.map(({ changedAt }) => changedAt)].sort().at(-1);
      expect(seenUpTo(marks, eventId)).toBe(furthest > at(8) ? at(8) : furthest);
    }
    expect(Object.values(marks.seenEvents).filter((mark) => mark <= marks.seenAt)).toEqual([]);
  });
  fc.assert(rule, { seed: 7 });
});

test("no mark of one event goes to a server that would take it for the whole feed", () => {
  expect(
    afterSeeing({ seenAt: at(0), seenEvents: null }, { changedAt: at(1), eventIds: ["van"] }, at(1)),
  ).toBeNull();
});
