import { LIMITS } from "@lobbycall/domain/limits";
import { totalSizeOf } from "@lobbycall/domain/tours/size";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";

import { tours } from "./tables";
import { MIGRATIONS_FOLDER } from "../app/database";
import { ok, outcome } from "../testing/client";
import { setUpServer } from "../testing/testServer";
import { anEdit, aTicket, planTour } from "../testing/tours";

const server = setUpServer();

const sizeOfTour = async ({ id }) =>
  (await server.ctx.db.select().from(tours).where(eq(tours.id, id)))[0].sizeBytes;
const leaveRoom = ({ id }, bytes) =>
  server.ctx.db
    .update(tours)
    .set({ sizeBytes: LIMITS.tourBytes - bytes })
    .where(eq(tours.id, id));

test("whatever is written, a tour's size is that of its events and documents, and an upgrade comes close to it", async () => {
  const t = await planTour(server);
  const joon = await t.join("editor");
  const party = await t.addParty("A party", [t.owner.id]);
  const event = await t.addEvent({ notes: "로비 집합 🚌", partyIds: [party.id] });
  const document = await t.upload({ eventId: event.id, forUserId: joon.id }, joon);
  const writes = [
    () => t.owner.put(`${t.path}/parties/${party.id}`, anEdit({ userIds: [t.owner.id, joon.id] })),
    () => t.owner.patch(`/documents/${document.id}`, { extracted: { seat: "12A" }, forUserId: null }),
    () => t.edit(joon, event.id, { notes: null }),
    () => t.owner.patch(`${t.path}/members/${joon.id}`, { role: "promoter" }),
    () => joon.delete("/me"),
    () => t.owner.delete(`${t.path}/legs/${t.legId}`),
    () => t.owner.post(`${t.path}/events/${event.id}/restore`),
    () => t.owner.post(`${t.path}/documents`, aTicket()),
    () => t.owner.delete(`/documents/${document.id}`),
  ];
  for (const write of writes) {
    await ok(write());
    const { events, documents } = await t.read();
    expect(await sizeOfTour(t), String(write)).toBe(totalSizeOf([...events, ...documents]));
  }

  const counted = await sizeOfTour(t);
  await server.ctx.db.$client.query(
    readFileSync(path.join(MIGRATIONS_FOLDER, "0001_second.sql"), "utf8").split("breakpoint").at(-1),
  );
  expect((await sizeOfTour(t)) / counted).toBeCloseTo(1, 1);
});

test("in a full tour an edit that adds to it is refused and leaves no trace, and one that follows a deletion fits", async () => {
  const t = await planTour(server);
  const joon = await t.join("member");
  const party = await t.addParty("A party", [t.owner.id]);
  const [van, spare] = [await t.addEvent({ partyIds: [party.id] }), await t.addEvent()];
  const ticket = await t.upload({ eventId: van.id });
  await leaveRoom(t, 10);
  expect(await outcome(t.edit(t.owner, van.id, { notes: "Meet at the side door" }))).toBe(
    "400 tour_too_large",
  );
  expect(await outcome(t.owner.post(`${t.path}/documents`, aTicket()))).toBe("400 tour_too_large");

  const edits = [
    { kind: "party", id: party.id, set: { userIds: [t.owner.id, joon.id] } },
    { kind: "event", id: van.id, set: { startLocal: "2027-03-05T06:30" } },
    { kind: "event", id: van.id, set: { startLocal: "2027-03-06T08:00", notes: "Meet at the side door" } },
    { kind: "event", id: spare.id, delete: true },
    { kind: "event", id: van.id, set: { notes: "Meet in the hotel's lobby" } },
  ];
  const { results } = await ok(t.owner.post(`${t.path}/edits`, { editId: randomUUID(), edits }));
  expect(results.map(({ error }) => error?.code ?? "saved").join()).toBe(
    "tour_too_large,saved,tour_too_large,saved,saved",
  );
  expect(await t.read()).toMatchObject({
    parties: [party],
    documents: [ticket],
    events: [
      { startLocal: "2027-03-05T06:30", notes: "Meet in the hotel's lobby", connectedUserIds: [t.owner.id] },
    ],
  });
});

test("a tour that is over the limit can shrink, be retimed, and hear that its flight is cancelled", async () => {
  const t = await planTour(server);
  const { id } = await t.addEvent({
    type: "journey_flight",
    flightNumber: "KE17",
    notes: "Gate 24, then a bus",
  });
  await leaveRoom(t, -1_000_000);
  const answers = [
    await outcome(t.edit(t.owner, id, { notes: "Gate 24", startLocal: "2027-03-05T09:00" })),
    await outcome(t.owner.put(`${t.path}/flights`, { eventId: id, status: "cancelled" })),
    await outcome(t.edit(t.owner, id, { cancelled: true }, { reason: "The airport is closed" })),
    await outcome(t.edit(t.owner, id, { cancelled: false })),
    await outcome(t.owner.delete(`${t.path}/events/${id}`)),
  ];
  expect(answers).toEqual(["200", "204", "200", "200", "204"]);
});
