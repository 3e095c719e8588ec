import { LIMITS } from "@lobbycall/domain/limits";
import { aCopy, anEvent, TOUR_ID, uuid } from "@lobbycall/domain/testing/records";
import fc from "fast-check";
import { expect, test } from "vitest";

import { applyRead } from "./applyRead";
import { createTourCache } from "./tourCache";
import { memoryStorage } from "../device/memoryStorage";
import { newId } from "../device/newId";

const tourOf = (length: number, fields = {}) =>
  aCopy({ events: Array.from({ length }, () => anEvent(fields)) });

let writes = 0;
function delta(fields) {
  const cursor = new Date(++writes).toISOString();
  return { ...aCopy({ cursor, legs: [], members: [] }), tour: null, full: false, removed: [], ...fields };
}

test("an edit and a deletion rewrite as few pieces of 6,000 events as of 600", async () => {
  async function piecesWritten(copy) {
    const stored = new Map();
    const cache = createTourCache(memoryStorage(stored), newId);
    await cache.save({ copy, updatedAt: 0 });
    const before = new Set(stored.keys());
    const news = delta({
      events: [{ ...copy.events[300], notes: "Side door" }],
      removed: [copy.events[0].id],
    });
    await cache.save({ copy: applyRead(copy, news), updatedAt: 1 });
    expect(stored.size).toBe(before.size);
    return [...stored.keys()].filter((key) => !before.has(key)).length;
  }
  expect([await piecesWritten(tourOf(600)), await piecesWritten(tourOf(6000))]).toEqual([3, 3]);
});

test("no row passes Android's 2 MB, even with the longest events in Korean", async () => {
  const stored = new Map();
  const connectedUserIds = Array.from({ length: LIMITS.membersPerTour }, (_, index) => uuid(index));
  const address = "가".repeat(LIMITS.address);
  const copy = tourOf(100, {
    notes: "가".repeat(LIMITS.notes),
    address,
    destinationAddress: address,
    connectedUserIds,
  });
  await createTourCache(memoryStorage(stored), newId).save({ copy, updatedAt: 0 });
  expect(Math.max(...[...stored.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(2_000_000);
});

test("a few Korean words leave a piece at one byte a character", async () => {
  const stored = new Map();
  const copy = tourOf(3, { title: "로비 집합 🎤" });
  await createTourCache(memoryStorage(stored), newId).save({ copy, updatedAt: 0 });
  stored.delete(`${TOUR_ID}/head`);
  expect([...stored.values()].join()).toMatch(/^[ -~]+$/);
});

test("a tour of any length comes back in its order, whatever its letters", async () => {
  const notes = fc.string({
    unit: fc.constantFrom(...'a\\u"\né가🎤\u2028\ufeff', "\ud83c"),
    maxLength: 300,
    size: "max",
  });
  const property = fc.asyncProperty(fc.nat(2000), notes, async (length, notes) => {
    const [storage, cached] = [memoryStorage(), { copy: tourOf(length, { notes }), updatedAt: 0 }];
    await createTourCache(storage, newId).save(cached);
    expect(await createTourCache(storage, newId).load(TOUR_ID)).toEqual(cached);
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

test("whichever of two tabs writes, and wherever a write is cut short, the stored tour is one whole copy", async () => {
  const step = fc.record({ tab: fc.nat(1), edited: fc.nat(60), removed: fc.nat(60), writesLeft: fc.nat(8) });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
    const storage = memoryStorage();
    let writesLeft = Infinity;
    async function write(entries) {
      for (const entry of entries)
        await (writesLeft-- > 0 ? storage.write([entry]) : Promise.reject(new Error("Cut short")));
    }
    const tabs = [0, 1].map(() => createTourCache({ ...storage, write }, newId));
    let lastWhole = { copy: tourOf(70), updatedAt: 0 };
    await tabs[0].save(lastWhole);
    const copies = [lastWhole.copy, (await tabs[1].load(TOUR_ID)).copy];

    for (const { tab, edited, removed, ...fault } of steps) {
      const { events } = copies[tab];
      copies[tab] = applyRead(
        copies[tab],
        delta({ events: [{ ...events[edited], notes: newId() }], removed: [events[removed].id] }),
      );
      const cached = { copy: copies[tab], updatedAt: writes };
      writesLeft = fault.writesLeft;
      lastWhole = await tabs[tab].save(cached).then(
        () => cached,
        () => lastWhole,
      );
      expect(await createTourCache(storage, newId).load(TOUR_ID)).toEqual(lastWhole);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
