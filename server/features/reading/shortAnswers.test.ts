import { eq, getTableColumns } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { Client } from "pg";
import { afterEach, expect, test, vi } from "vitest";

import { selectJson } from "../../platform/db/json";
import { ok } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { anEdit, PICKUP, planTour } from "../../testing/tours";
import { changes } from "../../tour/changes/tables";
import { STORED_KINDS } from "../../tour/kinds";
import { SHORT_LIST } from "../../tour/reading/news";

const server = setUpServer();
afterEach(() => vi.restoreAllMocks());

test("a short delta takes two statements whatever has changed, and finding no news takes one", async () => {
  const t = await planTour(server);
  const [van, spare] = [await t.addEvent(), await t.addEvent()];
  const joon = await t.join("member");
  const party = await t.addParty("A party", [joon.id]);
  const ticket = await t.upload({ eventId: van.id });
  const { leg } = await ok(t.owner.put(`${t.path}/legs/${t.legId}`, anEdit({ city: "Busan" })));
  const { event } = await ok(t.edit(t.owner, van.id, { title: "Bus", notes: "Side door" }));
  await ok(t.owner.delete(`${t.path}/events/${spare.id}`));
  const { changes } = await t.read();

  const query = vi.spyOn(Client.prototype, "query");
  const delta = await t.read(t.owner, spare.updatedAt);
  await t.read(t.owner, delta.cursor);
  expect(delta).toMatchObject({
    legs: [leg],
    members: [{ userId: joon.id }],
    parties: [party],
    events: [event],
    documents: [ticket],
    changes: changes.slice(0, 4),
    removed: [spare.id],
  });
  // The job queue looks for work every few seconds.
  const names = query.mock.calls
    .filter(([statement]) => !String(statement).includes("pgboss"))
    .map(([{ name }]) => name)
    .filter((name) => name !== "sessions_by_token");
  expect(names).toEqual(["tours_with_viewers", "list_beginnings", "tours_with_viewers"]);
});

test("a save that falls between those two statements is in the answer together with its cursor and badge", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const { cursor } = await t.read();
  const van = await t.addEvent();
  const pool = server.ctx.db.$client;
  const query = pool.query.bind(pool);
  let saved;
  vi.spyOn(pool, "query").mockImplementation(async (statement, ...rest) => {
    if (statement.name === "list_beginnings") saved = await ok(t.edit(t.owner, van.id, { title: "Bus" }));
    return query(statement, ...rest);
  });
  const delta = await t.read(joon, cursor);
  expect(delta).toMatchObject({
    full: false,
    cursor: saved.event.updatedAt,
    events: [saved.event],
    unseenChanges: 2,
  });
});

test.each([SHORT_LIST, SHORT_LIST + 2])(
  "a delta of %i events has them all, with their entries in order",
  async (length) => {
    const t = await planTour(server);
    const { cursor } = await t.read();
    const ids = Array.from({ length }, () => randomUUID());
    const edits = ids.map((id) => ({ kind: "event", id, set: { ...PICKUP, legId: t.legId } }));
    await ok(t.owner.post(`${t.path}/edits`, { editId: randomUUID(), edits }));
    const { events, changes } = await t.read(t.owner, cursor);
    expect([events.length, changes.map(({ eventId }) => eventId)]).toEqual([length, ids]);
  },
);

test("a row that the database writes as JSON is the same row, in whichever zone the database is", async () => {
  const t = await planTour(server);
  const event = await t.addEvent({ notes: '로비 "집합" \\ 🚌', lat: 37.566535123456, lng: -0.1 });
  await t.upload({ eventId: event.id });
  await t.addParty("A party", [t.owner.id]);
  await server.ctx.db.transaction(async (tx) => {
    await tx.$client.query("set local time zone 'Asia/Kathmandu'");
    for (const table of [changes, ...Object.values(STORED_KINDS).map((kind) => kind.table)]) {
      const isOfTour = eq(table.tourId, t.id);
      const asJson = await selectJson(tx, getTableColumns(table)).from(table).where(isOfTour);
      const rows = await tx.select().from(table).where(isOfTour);
      expect(rows).not.toEqual([]);
      expect(new Set(asJson.map(({ json }) => json))).toEqual(new Set(rows));
    }
  });
});
