import { LIMITS } from "@lobbycall/domain/limits";
import { aCopy, anEntry, anEvent } from "@lobbycall/domain/testing/records";
import { expect, test } from "vitest";

import { applyRead } from "./applyRead";

const pickup = anEvent();
const moved = anEntry(pickup, {
  field: "startLocal",
  oldValue: "2027-03-05T08:00",
  newValue: "2027-03-05T07:30",
});

test("a moved pickup keeps its entry after a page of newer ones", () => {
  let copy = aCopy({ events: [pickup], changes: [moved, anEntry(pickup)] });
  for (let upload = 0; upload <= LIMITS.changesPerPage; upload++) {
    const cursor = new Date(Date.parse(copy.cursor) + 1).toISOString();
    const changes = [anEntry(pickup, { field: "document", changedAt: cursor })];
    copy = applyRead(copy, { ...aCopy({ cursor, changes }), full: false, removed: [] });
  }
  expect([copy.changes.length, copy.earlierChanges]).toEqual([LIMITS.changesPerPage, [moved]]);
});

test("a full answer replaces the copy, also with an older one after a restore, and keeps what is equal", () => {
  const copy = aCopy({ cursor: "2027-02-01T00:00:00.000Z", events: [anEvent(), pickup], changes: [moved] });
  const restored = structuredClone(aCopy({ events: [pickup] }));
  const after = applyRead(copy, { ...restored, full: true, removed: [] });
  expect(after).toEqual(restored);
  expect(after.events[0]).toBe(pickup);
  expect(after.legs).toBe(copy.legs);
});
