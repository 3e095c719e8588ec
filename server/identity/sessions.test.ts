import { DAY, HOUR, MINUTE } from "@lobbycall/domain/time/dates";
import { eq } from "drizzle-orm";
import { expect, test, vi } from "vitest";

import { allowances, sessions, signInCodes } from "./tables";
import { signInSweep } from "../features/account/sweep";
import { clientOf, ok, outcome } from "../testing/client";
import { setUpServer } from "../testing/testServer";
import { planTour } from "../testing/tours";

const server = setUpServer();
const sessionsOf = ({ id }) => server.ctx.db.select().from(sessions).where(eq(sessions.userId, id));

test("a token is stored hashed, and what is stored signs nobody in", async () => {
  const mina = await server.signIn();
  const [stored] = await sessionsOf(mina);
  expect(JSON.stringify(stored)).not.toContain(mina.token);
  expect(await outcome(clientOf(server.app, stored.tokenHash).get("/me"))).toBe("401 unauthorized");
});

test("a session lasts 90 days from its last use", async () => {
  const mina = await server.signIn();
  for (const idle of [59 * MINUTE, 90 * DAY, 90 * DAY]) {
    server.clock.advance(idle);
    expect(await outcome(mina.get("/me"))).toBe("200");
  }
  server.clock.advance(90 * DAY + HOUR);
  expect(await outcome(mina.get("/me"))).toBe("401 unauthorized");
});

test("using a session again within the hour writes nothing", async () => {
  const mina = await server.signIn();
  const before = await sessionsOf(mina);
  server.clock.advance(59 * MINUTE);
  await ok(mina.get("/me"));
  expect(await sessionsOf(mina)).toEqual(before);
});

test("a session look-up that is stuck holds up nobody else's request", async () => {
  const [mina, joon] = [await server.signIn("Mina"), await server.signIn("Joon")];
  const pool = server.ctx.db.$client;
  const query = pool.query.bind(pool);
  let unstick;
  vi.spyOn(pool, "query").mockImplementation(async (statement, ...rest) => {
    if (statement.name === "sessions_by_token" && !unstick)
      await new Promise((resolve) => (unstick = resolve));
    return query(statement, ...rest);
  });

  const minas = outcome(mina.get("/me"));
  await vi.waitUntil(() => unstick, { timeout: 20_000 });
  expect(await outcome(joon.get("/me"))).toBe("200");
  unstick();
  expect(await minas).toBe("200");
});

test("signing out ends that token and the user's location shares, and no other device's session", async () => {
  const tour = await planTour(server);
  const phone = await tour.join("member", "Joon");
  const tablet = await server.signIn("Joon", phone.email);
  for (const person of [phone, tour.owner]) {
    await ok(person.put(`${tour.path}/location`, { lat: 37.5, lng: 127, accuracyM: 10, expiresAt: null }));
  }
  expect(await outcome(phone.delete("/auth/session"))).toBe("204");
  expect(await outcome(phone.get("/me"))).toBe("401 unauthorized");
  expect((await ok(tablet.get(`${tour.path}/locations`))).locations).toMatchObject([
    { userId: tour.owner.id },
  ]);
});

test("the sweep removes lapsed sessions, codes and counts, and nothing that still holds", async () => {
  await server.signIn();
  await ok(server.anonymous.post("/auth/email/code", { email: "old@example.com" }));
  server.clock.advance(91 * DAY);
  const mina = await server.signIn();
  await ok(server.anonymous.post("/auth/email/code", { email: mina.email }));
  await server.runJobs(signInSweep);

  const { db } = server.ctx;
  expect(await db.select().from(sessions)).toMatchObject([{ userId: mina.id }]);
  expect(await db.select().from(signInCodes)).toMatchObject([{ email: mina.email }]);
  const counted = (await db.select().from(allowances)).map(({ key }) => key.split(":")[0]);
  expect(counted.sort()).toEqual(["codes", "codes-a-day", "network-codes", "network-tries"]);
});
