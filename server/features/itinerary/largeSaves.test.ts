import { LIMITS } from "@lobbycall/domain/limits";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test, vi } from "vitest";

import { ok } from "../../testing/client";
import { idsOf, planParties } from "../../testing/parties";
import { setUpServer } from "../../testing/testServer";
import { PICKUP, planTour } from "../../testing/tours";

const server = setUpServer();

const save = async (t, edits) =>
  (await ok(t.owner.post(`${t.path}/edits`, { editId: randomUUID(), edits }))).results;

test("once a batch's parties have reached too many events, their further edits are refused and leave no trace", async () => {
  const limit = vi.spyOn(LIMITS, "partyEventsPerBatch", "get").mockReturnValue(5 as never);
  onTestFinished(() => limit.mockRestore());
  const { a, ana, cleo, dae, whoIsIn, whoIsOn, ...t } = await planParties(server);
  const [event] = [await t.addEvent({ partyIds: idsOf(a) }), await t.addEvent({ partyIds: idsOf(a) })];
  const results = await save(t, [
    ...[ana, cleo, dae].map((person) => ({ kind: "party", id: a.id, set: { userIds: idsOf(person) } })),
    { kind: "party", id: a.id, delete: true },
    { kind: "event", id: event.id, set: { title: "Bus" } },
  ]);
  expect(results.map(({ error }) => error?.code)).toEqual([
    undefined,
    undefined,
    "too_many_edits",
    "too_many_edits",
    undefined,
  ]);
  expect([await whoIsIn(a), await whoIsOn(event)]).toEqual(["cleo", "cleo"]);
});

test("a page of the feed holds each entry of a long save once and in order, and so does a delta", async () => {
  const t = await planTour(server);
  const { cursor } = await t.read();
  const ids = Array.from({ length: 1010 }, () => randomUUID());
  await save(
    t,
    ids.map((id) => ({ kind: "event", id, set: { ...PICKUP, legId: t.legId } })),
  );
  const later = await t.addEvent();
  for (const path of [`${t.path}/changes`, `${t.path}?since=${cursor}`])
    expect((await ok(t.owner.get(path))).changes.map(({ eventId }) => eventId)).toEqual([later.id, ...ids]);
});
