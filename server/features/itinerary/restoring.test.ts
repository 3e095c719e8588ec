import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { DAY } from "@lobbycall/domain/time/dates";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { restorableSweep } from "./sweep";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { restorables } from "../../tour/tables";

const server = setUpServer();

const remove = (t, { id }) => ok(t.owner.delete(`${t.path}/events/${id}`));
const restore = (t, { id }, by = t.owner) => by.post(`${t.path}/events/${id}/restore`);

test("an event comes back once, under a new id, with the people who still fit and the documents still unattached", async () => {
  const t = await planTour(server);
  const people = [];
  for (const role of ["member", "promoter", "member", "promoter", "member"] as const)
    people.push(await t.join(role));
  const [stays, pia, nowPromoter, nowCrew, leaves] = people;
  const van = await t.addEvent({ notes: "Gate 3", connectedUserIds: people.map(({ id }) => id) });
  const other = await t.addEvent();
  const [ticket, moved] = [await t.upload({ eventId: van.id }), await t.upload({ eventId: van.id })];
  await remove(t, van);
  await ok(t.owner.patch(`/documents/${moved.id}`, { eventId: other.id }));
  await ok(t.owner.patch(`${t.path}/members/${nowPromoter.id}`, { role: "promoter" }));
  await ok(t.owner.patch(`${t.path}/members/${nowCrew.id}`, { role: "member" }));
  await ok(t.owner.delete(`${t.path}/members/${leaves.id}`));
  const { cursor } = await t.read();

  const { event } = await ok(restore(t, van));
  expect(event.id).not.toBe(van.id);
  expect(event).toMatchObject({ notes: "Gate 3", legId: t.legId, connectedUserIds: [stays.id, pia.id] });
  expect(await ok(restore(t, van))).toEqual({ event });
  expect(await t.read(t.owner, cursor)).toMatchObject({
    events: [event],
    documents: [{ id: ticket.id, eventId: event.id }],
    changes: [{ field: "event", eventId: event.id, restoredFrom: van.id }],
  });
  expect([await outcome(restore(t, van, pia)), await outcome(restore(t, van, stays))]).toEqual([
    "404 not_found",
    "403 forbidden",
  ]);
  expect(await outcome(restore(t, other))).toBe("409 not_deleted");
  expect(await outcome(restore(t, { id: randomUUID() }))).toBe("404 not_found");
});

test("a deleted leg comes back with its first restored event, and one whose travellers have left is nobody's", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const deleted = [await t.addEvent({ connectedUserIds: [joon.id] }), await t.addEvent()];
  await ok(t.owner.delete(`${t.path}/legs/${t.legId}`));
  await ok(t.owner.delete(`${t.path}/members/${joon.id}`));
  const restored = [];
  for (const event of deleted) restored.push((await ok(restore(t, event))).event);

  const { legs, tour } = await t.read();
  expect([legs, tour.startDate]).toMatchObject([[{ city: "Seoul" }], "2027-03-04"]);
  expect(restored).toMatchObject([
    { legId: legs[0].id, connectedUserIds: [NOBODY_ID] },
    { legId: legs[0].id, connectedUserIds: [] },
  ]);
});

test("after 30 days an event cannot be restored, and its copy is swept", async () => {
  const t = await planTour(server);
  const [early, late] = [await t.addEvent(), await t.addEvent()];
  for (const event of [early, late]) await remove(t, event);
  server.clock.advance(29 * DAY);
  await server.runJobs(restorableSweep);
  expect(await outcome(restore(t, early))).toBe("200");
  server.clock.advance(2 * DAY);
  expect(await outcome(restore(t, late))).toBe("410 not_restorable");
  await server.runJobs(restorableSweep);
  expect(await server.ctx.db.$count(restorables)).toBe(0);
});
