import fc from "fast-check";
import { expect, test } from "vitest";

import { lossesOf, mendedRecord, rollbackAfter, stateOf } from "./losses";
import { rollbackBetween } from "./rollback";
import { memberAsSeenBy } from "../access/visibility";
import { NOBODY_ID } from "../crew/nobody";
import { aDocument, aMember, anEvent } from "../testing/records";
import { listsOf } from "../tours/kinds";

const [BEFORE, BACKUP, LATER, AFTER_RESTORE] = [1, 2, 3, 4].map((hour) => `2027-03-01T0${hour}:00:00.000Z`);

const copyOf = (cursor, lists, role = "owner") => ({
  ...listsOf(() => []),
  cursor,
  tour: { role },
  changes: [],
  earlierChanges: [],
  ...lists,
});
const call = anEvent({ id: "call", startLocal: "2027-03-05T08:00", updatedAt: BEFORE });
const moved = { ...call, startLocal: "2027-03-05T06:30", updatedAt: LATER };
const inBrief = (losses) => losses.map((loss) => `${loss.id} ${stateOf(loss)}`).sort();

test("all that happened between the backup and the restore is listed, and nothing that happened afterwards", () => {
  const fate = fc.record({ what: fc.constantFrom("missing", "back", "changed"), isLost: fc.boolean() });
  fc.assert(
    fc.property(fc.array(fate), (fates) => {
      const [held, restored] = [
        copyOf(LATER, { events: [] }),
        copyOf(AFTER_RESTORE, { events: [], changes: [] }),
      ];
      for (const [index, { what, isLost }] of fates.entries()) {
        const id = String(index);
        const [withIt, withoutIt] = isLost ? [held, restored] : [restored, held];
        if (what !== "back") withIt.events.push({ ...moved, id, updatedAt: withIt.cursor });
        if (what !== "missing") withoutIt.events.push({ ...call, id });
        if (!isLost) restored.changes.push({ eventId: id, documentId: null, changedAt: AFTER_RESTORE });
      }
      const expected = fates.flatMap(({ what, isLost }, index) => (isLost ? `${index} ${what}` : []));
      expect(inBrief(lossesOf(rollbackBetween(held, restored, BACKUP), restored))).toEqual(expected.sort());
    }),
    { seed: 1 },
  );
});

test("an event that was edited since the restore is not chosen by itself, and keeps that edit if it is", () => {
  const rollback = rollbackBetween(
    copyOf(LATER, { events: [moved] }),
    copyOf(BEFORE, { events: [call] }),
    BACKUP,
  );
  const copy = copyOf(AFTER_RESTORE, { events: [{ ...call, notes: "Side door", updatedAt: AFTER_RESTORE }] });
  const [loss] = lossesOf(rollback, copy);
  expect(loss).toMatchObject({ fields: ["startLocal"], mayBeNewer: true });
  expect(mendedRecord(loss, rollback, copy)).toMatchObject({
    startLocal: moved.startLocal,
    notes: "Side door",
  });
});

test("an event of people who joined after the backup goes to their invite, or else to nobody, never to everyone", () => {
  const members = [
    aMember({ userId: "ana", formerIds: ["invited"], invitedAt: BEFORE }),
    aMember({ userId: "tom", invitedAt: LATER }),
  ];
  const events = ["ana", "tom"].map((id) => ({ ...moved, id: `van of ${id}`, connectedUserIds: [id] }));
  const copy = copyOf(BEFORE, {
    members: [aMember({ userId: "invited", status: "invited", invitedAt: BEFORE })],
  });
  const rollback = rollbackBetween(copyOf(LATER, { members, events }), copy, BACKUP);
  const losses = lossesOf(rollback, copy);
  expect(inBrief(losses)).toEqual(["ana missing", "tom missing", "van of ana missing", "van of tom missing"]);
  const vans = losses.filter(({ kind }) => kind === "events");
  expect(vans.map((loss) => mendedRecord(loss, rollback, copy).connectedUserIds)).toEqual([
    ["invited"],
    [NOBODY_ID],
  ]);
});

test("the list outlasts a second restore, and goes once it is put right, erased, or no longer one's to see", () => {
  const restored = copyOf(BEFORE, { events: [call] });
  const first = rollbackBetween(copyOf(LATER, { events: [moved] }), restored, BACKUP);
  const rollback = rollbackBetween(restored, restored, BACKUP, first);
  expect(rollbackAfter(rollback, restored)).toEqual(first);

  const erasure = { field: "erased", eventId: call.id, changedAt: AFTER_RESTORE };
  expect(rollbackAfter(rollback, copyOf(AFTER_RESTORE, { events: [moved] }))).toBeNull();
  expect(rollbackAfter(rollback, { ...restored, changes: [erasure] })).toBeNull();
  expect(rollbackAfter(rollback, copyOf(AFTER_RESTORE, { events: [call] }, "promoter"))).toBeNull();
});

const at = (time, updatedAt) => ({ ...call, startLocal: `2027-03-05T${time}`, updatedAt });
const OLDER_BACKUP = "2027-03-01T00:30:00.000Z";
const oldest = at("09:00", "2027-03-01T00:00:00.000Z");
const show = anEvent({ id: "show", updatedAt: BEFORE });
const backups = {
  older: [OLDER_BACKUP, copyOf(oldest.updatedAt, { events: [oldest] })],
  newer: [BACKUP, copyOf(BEFORE, { events: [call, show] })],
  "one without the tour": [OLDER_BACKUP, null],
};

test.each([
  ["older", "newer", ["call changed"]],
  ["newer", "older", ["call changed", "show missing"]],
  ["newer", "one without the tour", ["call missing", "show missing"]],
])(
  "after restoring the %s backup and then the %s, the list has the latest time still",
  (one, other, lost) => {
    const [[firstAt, once], [secondAt, twice]] = [backups[one], backups[other]];
    const earlier = rollbackBetween(copyOf(LATER, { events: [moved, show] }), once, firstAt);
    const [present, ...others] = once.events;
    const noted = { ...present, notes: "Side door", updatedAt: AFTER_RESTORE };
    const between = copyOf(AFTER_RESTORE, { events: [noted, ...others] });

    const losses = lossesOf(rollbackBetween(between, twice, secondAt, earlier), twice ?? undefined);
    expect(inBrief(losses)).toEqual(lost);
    expect(losses.find(({ id }) => id === "call").held).toMatchObject({
      startLocal: moved.startLocal,
      notes: "Side door",
    });
  },
);

test("a device that knew only the older backup is not offered to undo what the newer one brings", () => {
  const entryOf = ({ id, updatedAt }) => ({ eventId: id, documentId: null, changedAt: updatedAt });
  const van = anEvent({ id: "van", updatedAt: LATER });
  const held = copyOf(LATER, { events: [oldest, van], changes: [van, oldest].map(entryOf) });
  const copy = copyOf(BEFORE, {
    events: [call, show],
    parties: [{ id: "band", name: "Band", userIds: [] }],
    changes: [call, show, oldest].map(entryOf),
  });
  expect(inBrief(lossesOf(rollbackBetween(held, copy, BACKUP), copy))).toEqual(["van missing"]);
});

test("a document that is uploaded again, and someone who is invited again, leave the list", () => {
  const copyAt = (at) =>
    copyOf(at, {
      documents: [aDocument({ id: `ticket ${at}`, createdAt: at })],
      members: [aMember({ userId: at, email: "tom@example.com", status: "invited", invitedAt: at })],
    });
  const rollback = rollbackBetween(copyAt(LATER), copyOf(BEFORE, {}), BACKUP);
  expect(lossesOf(rollback, copyOf(BEFORE, {}))).toHaveLength(2);
  expect(lossesOf(rollback, copyAt(AFTER_RESTORE))).toEqual([]);
});

test("whoever has to join again is still shown the call that went back, and nothing else", () => {
  const show = anEvent({ id: "show", updatedAt: BEFORE });
  const missing = rollbackBetween(copyOf(LATER, { events: [moved, show] }, "member"), null, BACKUP);
  const copy = copyOf(AFTER_RESTORE, { events: [call, show] }, "member");
  expect(inBrief(lossesOf(rollbackAfter(missing, copy), copy))).toEqual(["call changed"]);
});

test("a promoter who is an editor again is not offered to delete all that they could not see", () => {
  const copy = copyOf(BEFORE, { events: [call, anEvent({ id: "flight", updatedAt: BEFORE })] }, "editor");
  const rollback = rollbackBetween(copyOf(LATER, { events: [moved] }, "promoter"), copy, BACKUP);
  expect(inBrief(lossesOf(rollback, copy))).toEqual(["call changed"]);
});

test("a crew's details that one of someone's two roles hides are neither listed as lost nor kept", () => {
  const tom = aMember({
    userId: "tom",
    phone: "+82 10 5555 0101",
    ticketName: "REID/THOMAS",
    invitedAt: BEFORE,
  });
  const seenAs = (role, cursor, details) =>
    copyOf(
      cursor,
      { members: [memberAsSeenBy({ userId: "me", role }, { ...tom, role: "member", ...details })] },
      role,
    );
  for (const [held, restored] of [
    ["editor", "member"],
    ["member", "editor"],
    ["promoter", "member"],
  ]) {
    const copy = seenAs(restored, BEFORE);
    expect(rollbackAfter(rollbackBetween(seenAs(held, LATER), copy, BACKUP), copy), held).toBeNull();
  }

  const withJob = rollbackBetween(
    seenAs("editor", LATER, { job: "Drums" }),
    seenAs("editor", BEFORE),
    BACKUP,
  );
  const demoted = seenAs("member", AFTER_RESTORE);
  expect(lossesOf(rollbackAfter(withJob, demoted), demoted)).toMatchObject([{ fields: ["job"] }]);
  expect(JSON.stringify(rollbackAfter(withJob, demoted))).not.toContain("REID");
});

test("a tour's name that one restore took is still listed after the next, unless it was renamed in between", () => {
  const named = (name) => ({ ...copyOf(BEFORE, {}), tour: { role: "owner", name } });
  const earlier = rollbackBetween(named("Spring Tour"), named("Draft"), BACKUP);
  const listedAfter = (name) => rollbackBetween(named(name), named("Draft"), BACKUP, earlier).tour.name;
  expect(["Draft", "Summer Tour"].map(listedAfter)).toEqual(["Spring Tour", "Summer Tour"]);
});

test("a planner is told of each erasure that a restore took back, until it is made again, and the crew of none", () => {
  const erasure = (eventId, newValue, changedAt = LATER) => ({
    field: "erased",
    eventId,
    newValue,
    changedAt,
  });
  const older = erasure("call", "title", BEFORE);
  const van = { field: "event", eventId: "van", oldValue: null, restoredFrom: null, changedAt: LATER };
  const entries = {
    changes: [erasure("call", "notes"), erasure("van", "event"), van],
    earlierChanges: [erasure("deleted", "event"), erasure("call", "notes"), older],
  };
  function listedFor(role, madeAgain = []) {
    const restored = copyOf(BEFORE, { events: [call], changes: [older] }, role);
    const first = rollbackBetween(copyOf(LATER, { events: [call], ...entries }, role), restored, BACKUP);
    const second = rollbackBetween(restored, restored, BACKUP, first);
    const left = rollbackAfter(second, { ...restored, changes: [...madeAgain, older] });
    return left?.erasures.map(({ eventId, field }) => `${eventId} ${field}`).sort();
  }
  const again = [erasure("call", "notes", AFTER_RESTORE), erasure("deleted", "event", AFTER_RESTORE)];
  expect(listedFor("editor")).toEqual(["call notes", "deleted null"]);
  expect(listedFor("editor", again.slice(1))).toEqual(["call notes"]);
  expect([listedFor("editor", again), listedFor("member")]).toEqual([undefined, undefined]);
});
