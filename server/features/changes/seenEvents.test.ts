import { MOST_SEEN_EVENTS } from "@lobbycall/domain/changes/seen";
import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";

import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { PICKUP, planTour } from "../../testing/tours";

const server = setUpServer();

const see = (t, person, body) =>
  ok(person.put(`${t.path}/changes/seen`, { changedAt: "2099-01-01T00:00:00Z", ...body }));
const rowOf = ({ members }, { id }) => members.find(({ userId }) => userId === id);

test.each(["member", "promoter"])(
  "a %s's mark of one event clears its entries alone, and no later one",
  async (role) => {
    const t = await planTour(server);
    const [joon, hana] = [await t.join(role), await t.join("member")];
    const connectedUserIds = [joon.id];
    const [, van] = [await t.addEvent({ connectedUserIds }), await t.addEvent({ connectedUserIds })];
    const before = await t.read();
    await see(t, joon, { eventId: van.id });

    const marks = { seenAt: rowOf(before, joon).seenAt, seenEvents: { [van.id]: van.updatedAt } };
    expect(rowOf(await t.read(t.owner, before.cursor), joon)).toMatchObject(marks);
    expect(rowOf(await t.read(joon), joon)).toMatchObject(marks);
    expect(rowOf(await t.read(hana), joon)).toMatchObject({ seenAt: null, seenEvents: null });
    expect((await t.read(joon)).unseenChanges).toBe(1);

    await ok(t.edit(t.owner, van.id, { notes: "Late" }));
    expect((await t.read(joon)).unseenChanges).toBe(2);
    await see(t, joon, {});
    const after = await t.read(joon);
    expect([after.unseenChanges, rowOf(after, joon).seenEvents]).toEqual([0, {}]);
  },
);

test("someone who opens event after event keeps a small row, and catches up after an edit in under 1 kB", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const ids = Array.from({ length: MOST_SEEN_EVENTS + 10 }, () => randomUUID());
  const edits = ids.map((id) => ({ kind: "event", id, set: { ...PICKUP, legId: t.legId } }));
  await ok(t.owner.post(`${t.path}/edits`, { editId: "many", edits }));
  await see(t, joon, { eventIds: ids.slice(1) });
  await see(t, joon, { eventId: ids[0] });

  const read = await t.read(joon);
  const marked = Object.keys(rowOf(read, joon).seenEvents);
  expect([marked.length, marked.includes(ids[0]), read.unseenChanges]).toEqual([MOST_SEEN_EVENTS, true, 10]);
  await ok(t.edit(t.owner, ids[0], { startLocal: "2027-03-05T07:30" }));
  for (const person of [joon, t.owner])
    expect(gzipSync(JSON.stringify(await t.read(person, read.cursor))).length).toBeLessThan(1000);
});
