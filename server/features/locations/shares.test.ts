import { HOUR } from "@lobbycall/domain/time/dates";
import { eq } from "drizzle-orm";
import { readFileSync } from "node:fs";
import { expect, test } from "vitest";

import { locationSweep } from "./shares";
import { ok, outcome } from "../../testing/client";
import { setUpServer } from "../../testing/testServer";
import { planTour } from "../../testing/tours";
import { locationShares } from "../../tour/members/tables";

const server = setUpServer();
const HERE = { lat: 37.5, lng: 127, accuracyM: 10, expiresAt: null };

/** Mina has two tours and two devices. Her phone shares with the first tour. */
async function sharing() {
  const phone = await server.signIn("Mina");
  const tablet = await server.signIn("Mina", phone.email);
  const [a, b] = [await planTour(server, phone), await planTour(server, phone)];
  await ok(phone.put(`${a.path}/location`, HERE));
  const countsSeenOn = (device) =>
    Promise.all([a, b].map(async ({ path }) => (await ok(device.get(`${path}/locations`))).locations.length));
  return { phone, tablet, a, b, countsSeenOn };
}

test("an account has one share, which any of its devices can read and only the last to start can move", async () => {
  const { phone, tablet, b, countsSeenOn } = await sharing();
  await ok(tablet.put(`${b.path}/location`, HERE));
  expect(await countsSeenOn(phone)).toEqual([0, 1]);
  expect(await outcome(phone.patch(`${b.path}/location`, { ...HERE, lat: 1 }))).toBe("404 not_found");
  await ok(phone.delete(`${b.path}/location?onlyThisDevice=true`));
  expect((await ok(phone.get("/me/location"))).location).toEqual({
    ...HERE,
    tourId: b.id,
    userId: phone.id,
    updatedAt: expect.any(String),
  });
  await ok(phone.delete(`${b.path}/location`));
  expect(await ok(tablet.get("/me/location"))).toEqual({ location: null });
});

test("the server forgets a position once it is 12 hours old, even if its share goes on", async () => {
  const { phone, a, countsSeenOn } = await sharing();
  server.clock.advance(12 * HOUR - 1);
  await ok(phone.patch(`${a.path}/location`, HERE));
  server.clock.advance(12 * HOUR - 1);
  expect(await countsSeenOn(phone)).toEqual([1, 0]);
  server.clock.advance(1);
  expect(await countsSeenOn(phone)).toEqual([0, 0]);
  await server.runJobs(locationSweep);
  expect(await server.ctx.db.$count(locationShares, eq(locationShares.userId, phone.id))).toBe(0);
});

test("signing out my other devices ends their sessions and their share, and nothing of mine or anyone else's", async () => {
  const { phone, tablet, countsSeenOn } = await sharing();
  const joon = await server.signIn("Joon");
  expect(await outcome(phone.delete("/auth/sessions"))).toBe("204");
  expect(await outcome(tablet.get("/me"))).toBe("401 unauthorized");
  expect([await countsSeenOn(phone), await outcome(joon.get("/me"))]).toEqual([[1, 0], "200"]);

  const laptop = await server.signIn("Mina", phone.email);
  await ok(laptop.delete("/auth/sessions"));
  expect(await countsSeenOn(laptop)).toEqual([0, 0]);
});

test("signing out my other devices also ends a share that release 1.0 stored, whose device is not known", async () => {
  const { phone, tablet, countsSeenOn } = await sharing();
  await server.ctx.db
    .update(locationShares)
    .set({ sessionId: null })
    .where(eq(locationShares.userId, phone.id));
  await ok(tablet.delete("/auth/sessions"));
  expect(await countsSeenOn(tablet)).toEqual([0, 0]);
});

test.each([
  ["ends", "", 0],
  ["with onlyThisDevice spares", "?onlyThisDevice=true", 1],
])("signing out %s the share of another device", async (_, query, left) => {
  const { phone, tablet, countsSeenOn } = await sharing();
  await ok(tablet.delete(`/auth/session${query}`));
  expect(await countsSeenOn(phone)).toEqual([left, 0]);
});

test("of two shares that release 1.0 stored, the upgrade keeps the later, which its device can go on moving", async () => {
  const { phone, tablet, b, countsSeenOn } = await sharing();
  const { db } = server.ctx;
  await db.execute("alter table location_shares drop constraint location_shares_user");
  const updatedAt = new Date(server.clock.now() + 1).toISOString();
  await db.insert(locationShares).values({ ...HERE, userId: phone.id, tourId: b.id, updatedAt });
  const migration = new URL("../../app/migrations/0001_second.sql", import.meta.url);
  const statements = readFileSync(migration, "utf8").split("--> statement-breakpoint");
  for (const statement of statements.filter((sql) => sql.includes('"location_shares"')).slice(-2))
    await db.execute(statement);

  expect(await countsSeenOn(phone)).toEqual([0, 1]);
  expect(await outcome(tablet.patch(`${b.path}/location`, HERE))).toBe("204");
});
