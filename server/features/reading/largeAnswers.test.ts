import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";
import { gunzipSync } from "node:zlib";
import { expect, onTestFinished, test, vi } from "vitest";

import { holdUntilSent } from "../../platform/http/inFlight";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { PICKUP, planTour } from "../../testing/tours";

const server = setUpServer();

function addEvents(t, length, fields = {}) {
  const set = { ...PICKUP, legId: t.legId, ...fields };
  const edits = Array.from({ length }, () => ({ kind: "event", id: randomUUID(), set }));
  return ok(t.owner.post(`${t.path}/edits`, { editId: randomUUID(), edits }));
}

test("while an owner's answers fill their room, their next large one waits, and neither deltas nor other owners do", async () => {
  const [t, other] = [await planTour(server), await planTour(server)];
  for (const tour of [t, other]) await addEvents(tour, 260, { notes: "로비 집합 🚌 ".repeat(40) });
  const { cursor, events } = await t.read();
  await ok(t.edit(t.owner, events[0].id, { title: "Van" }));
  const stalled = Object.assign(new PassThrough(), { setTimeout() {} });
  holdUntilSent(stalled, t.owner.id, [{ bytes: 48 * 2 ** 20 }]);
  onTestFinished(() => void stalled.destroy());

  const answered = vi.fn((answer) => answer);
  const waiting = t.owner.send("GET", t.path, undefined, { "accept-encoding": "gzip" }).then(answered);
  expect((await other.read()).events).toHaveLength(260);
  expect((await t.read(t.owner, cursor)).events).toMatchObject([{ title: "Van" }]);
  expect(answered).not.toHaveBeenCalled();

  stalled.destroy();
  expect(JSON.parse(String(gunzipSync((await waiting).bytes)))).toEqual(await t.read());
});

test("an author's deleted account resets only those who hold one of their entries", async () => {
  const t = await planTour(server);
  const [early, late, promoter] = [await t.join("editor"), await t.join("editor"), await t.join("promoter")];
  const van = await t.addEvent();
  await t.addEvent({ connectedUserIds: [promoter.id] });
  await ok(t.edit(early, van.id, { notes: "Side door" }));
  await addEvents(t, 200);

  const { cursor } = await t.read();
  await ok(early.delete("/me"));
  expect(await t.read(t.owner, cursor)).toMatchObject({
    full: false,
    removed: [early.id],
    events: [{ id: van.id, updatedBy: null }],
  });
  expect((await ok(t.owner.get(`${t.path}/changes?eventId=${van.id}`))).changes[0].changedBy).toBeNull();

  await ok(t.edit(late, van.id, { notes: "Front door" }));
  await ok(t.owner.patch(`${t.path}/members/${late.id}`, { role: "member" }));
  const copies = [await t.read(), await t.read(promoter)];
  await ok(late.delete("/me"));
  expect((await t.read(t.owner, copies[0].cursor)).full).toBe(true);
  expect((await t.read(promoter, copies[1].cursor)).full).toBe(false);
});
