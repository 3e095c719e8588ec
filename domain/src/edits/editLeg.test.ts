import { expect, it } from "vitest";

import { legEditBetween } from "./editBetween";
import { editLeg } from "./editLeg";
import { editTour } from "./editTour";
import { previewEvent } from "./preview";
import { aLeg, anEvent, aTour, LEG_ID, TOUR_ID } from "../testing/records";

const by = (name, arrivedAt) => ({
  author: { userId: name, sessionId: name, name },
  arrivedAt,
  changedAt: new Date(arrivedAt).toISOString(),
});
const leg = aLeg({ startDate: "2027-03-01", endDate: "2027-03-09" });
const defaults = { timezone: "Europe/Berlin", sortIndex: 4 };

function save(current, name, at, edit) {
  return editLeg({
    id: LEG_ID,
    tourId: TOUR_ID,
    current,
    defaults,
    edit: { editId: name, ...edit },
    ...by(name, at),
  });
}

it("a new leg takes the tour's zone, and may not end before it starts", () => {
  const set = { city: "Köln", countryCode: "DE", startDate: "2027-05-22", endDate: "2027-05-22" };
  expect(save(null, "Mina", 1, { set }).record).toMatchObject({ ...set, ...defaults });
  expect(() => save(null, "Mina", 1, { set: { ...set, endDate: "2027-05-21" } })).toThrow(
    expect.objectContaining({ code: "end_before_start", field: "endDate" }),
  );
});

it("two people's dates that would turn a leg backwards become those of the later edit", () => {
  const first = save(
    { record: leg, stamps: {} },
    "Theo",
    1,
    legEditBetween(leg, { ...leg, endDate: "2027-03-03" }),
  );
  const second = save(first, "Mina", 2, legEditBetween(leg, { ...leg, startDate: "2027-03-05" }));
  expect(second.record).toMatchObject({ startDate: "2027-03-05", endDate: "2027-03-09" });
  expect(second.conflicts).toMatchObject([{ kept: "yours", changedByName: "Theo" }]);
});

it("a tour renamed on a plane does not undo a later name", () => {
  const current = { record: aTour(), stamps: {} };
  const later = editTour({ current, edit: { editId: "a", set: { name: "Summer" } }, ...by("Theo", 9000) });
  const earlier = editTour({
    current: later,
    edit: { editId: "b", ageMs: 5000, set: { name: "May" } },
    ...by("Mina", 10_000),
  });
  expect(earlier).toMatchObject({
    record: { name: "Summer" },
    changed: false,
    conflicts: [{ yours: "May" }],
  });
});

it("a queued edit shows at once, unless the rules refuse it", () => {
  const event = anEvent({ startLocal: "2027-03-05T08:00" });
  const preview = (set) =>
    previewEvent({ tour: aTour(), legs: [leg] }, event, {
      id: event.id,
      edit: { editId: "a", set },
      userId: "Mina",
      madeAt: 1,
    });
  expect(preview({ notes: "Early" }).notes).toBe("Early");
  expect(preview({ endLocal: "2027-03-05T07:00" })).toBe(event);
});
