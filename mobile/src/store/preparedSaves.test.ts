import { eventsAfter } from "@lobbycall/domain/offers/plannedSave";
import { aCopy, aLeg, anEvent, OWNER_ID, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import fc from "fast-check";
import { expect, test } from "vitest";

import { createSeededStore } from "./seededStore";

const events = [31, 32, 33].map((number) => anEvent({ id: uuid(number) }));
const aRevision = fc
  .tuple(fc.constantFrom(...events), fc.constantFrom("title", "notes", "address"), fc.constantFrom("A", "B"))
  .map(([before, field, text]) => ({
    kind: "event",
    id: before.id,
    before,
    after: { ...before, [field]: text },
  }));
const someRevisions = fc.uniqueArray(aRevision, { selector: ({ id }) => id });

async function save(revisions, meanwhile, { isPrepared }) {
  const copies = [aCopy({ legs: [aLeg()], events })];
  const { actions, getState } = createSeededStore({ me: { user: { id: OWNER_ID } }, copies, now: () => 0 });
  const untouched = getState();
  if (isPrepared) for (const revision of revisions) actions.prepareSave(TOUR_ID, revision);
  expect(getState()).toBe(untouched);
  await actions.save(TOUR_ID, meanwhile);
  const undo = await actions.save(TOUR_ID, revisions);
  return { undo, copies: getState().copies, sent: getState().outbox.map(({ change }) => change) };
}

test("a prepared save shows, sends and undoes the same as any other, whatever is saved in between", () =>
  fc.assert(
    fc.asyncProperty(someRevisions, someRevisions, async (revisions, meanwhile) => {
      const plain = await save(structuredClone(revisions), structuredClone(meanwhile), { isPrepared: false });
      expect(await save(revisions, meanwhile, { isPrepared: true })).toEqual(plain);
    }),
    { seed: 1, numRuns: 50 },
  ));

test("a save that was previewed before the tour changed is previewed like a new one", () =>
  fc.assert(
    fc.property(someRevisions, someRevisions, (revisions, meanwhile) => {
      const first = aCopy({ legs: [aLeg()], events });
      eventsAfter({ copy: first, events: revisions });
      const copy = { ...first, events: eventsAfter({ copy: first, events: meanwhile }) };
      const fresh = eventsAfter({ copy, events: structuredClone(revisions) });
      expect(eventsAfter({ copy, events: revisions })).toEqual(fresh);
    }),
    { seed: 1, numRuns: 50 },
  ));
