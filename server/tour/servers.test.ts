import { cpSync } from "node:fs";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { lockAccess } from "./access";
import { createApi } from "../../dev/api";
import { startPostgres } from "../../dev/postgres";
import { scratchFolder } from "../../dev/processes";
import { findProgram } from "../../scripts/lib/programs.js";
import { lockName } from "../platform/db/lockName";
import { clientOf, ok, outcome } from "../testing/client";
import { createTestDatabase, runSql } from "../testing/databases";
import { startWaiting } from "../testing/holding";
import { startTestServer } from "../testing/testServer";
import { planTour } from "../testing/tours";

test("stopping releases held requests, and a phone that saw more than a restored backup corrects itself", async () => {
  const database = await createTestDatabase(null);
  const backup = { ...database, dataDir: scratchFolder() };
  const first = await startTestServer({ database });
  const t = await planTour(first);
  const kept = await t.addEvent();
  cpSync(database.dataDir, backup.dataDir, { recursive: true });
  const { updatedAt: cursor } = await t.addEvent({ title: "Lost with the disk" });

  const watch = vi.spyOn(first.ctx.waker, "watch");
  const held = createApi(await first.listen(), t.owner.token).get(`${t.path}?since=${cursor}&wait=25`);
  await vi.waitUntil(() => watch.mock.calls.length > 0, { timeout: 20_000 });
  const stopped = first.stop();
  await expect
    .poll(() => Promise.race([held, "waiting"]), { timeout: 20_000 })
    .toMatchObject({ cursor, events: [] });
  await stopped.then(database.remove);

  const restored = await startTestServer({ database: backup });
  restored.clock.advance(60_000);
  const phone = clientOf(restored.app, t.owner.token);
  const { event } = await ok(t.edit(phone, kept.id, { notes: "After the restore" }));
  expect(await t.read(phone, cursor)).toMatchObject({ full: true, events: [event] });
  await restored.stop();
});

describe.skipIf(!findProgram("postgres"))("two servers, started at once on one PostgreSQL", () => {
  let postgres, database, here, there;
  const onBoth = ({ token }) => [here, there].map(({ app }) => clientOf(app, token));

  beforeAll(async () => {
    postgres = await startPostgres();
    database = await createTestDatabase(postgres.url);
    [here, there] = await Promise.all([startTestServer({ database }), startTestServer({ database })]);
  });
  afterAll(() => Promise.all([here.stop(), there.stop()]).then(database.remove).then(postgres.stop));

  test("with eight writers on one tour, the readers on both get every change once, in order", async () => {
    const t = await planTour(here);
    const { id, updatedAt } = await t.addEvent();
    const phones = onBoth(t.owner);

    async function follow(phone) {
      const told = [];
      for (let cursor = updatedAt; told.length < 80;) {
        const answer = await ok(phone.get(`${t.path}?since=${cursor}&wait=25`));
        told.unshift(...answer.changes);
        cursor = answer.cursor;
      }
      return told;
    }
    async function write(_, writer) {
      for (let save = 0; save < 10; save++)
        await ok(t.edit(phones[writer % 2], id, { notes: `${writer}.${save}` }));
    }
    const [toldHere, toldThere] = await Promise.all([
      ...phones.map(follow),
      ...Array.from({ length: 8 }, write),
    ]);

    expect(toldThere).toEqual(toldHere);
    expect(new Set(toldHere.map(({ newValue }) => newValue)).size).toBe(80);
    expect(toldHere.map(({ oldValue }) => oldValue)).toEqual([
      ...toldHere.slice(1).map(({ newValue }) => newValue),
      null,
    ]);
  });

  test("a save made while a server was not listening reaches its readers once it listens again", async () => {
    const t = await planTour(here);
    const { answer } = await startWaiting(there, t, onBoth(t.owner)[1]);
    const cut = "select pg_terminate_backend(pid, 5000) from pg_stat_activity where query like 'listen %'";
    expect((await runSql(postgres.url, cut)).rowCount).toBe(2);
    const event = await t.addEvent();
    expect((await ok(answer)).events).toEqual([event]);
  });

  test("two transactions that wait for each other both end well", async () => {
    let holding = 0;
    const lockBoth = ({ ctx }, first, second) =>
      ctx.db.transaction(async (tx) => {
        await tx.$client.query("set local deadlock_timeout = 20");
        await lockName(tx, first);
        holding++;
        await vi.waitUntil(() => holding >= 2, { timeout: 20_000 });
        await lockName(tx, second);
      });
    await Promise.all([lockBoth(here, "a", "b"), lockBoth(there, "b", "a")]);
    expect(holding).toBe(3);
  });

  test("saves that wait for one busy tour leave the server free for the others", async () => {
    const [busy, other] = [await planTour(here), await planTour(here)];
    let saves;
    await there.ctx.db.transaction(async (tx) => {
      await lockAccess(tx, busy.owner.id, busy.id);
      saves = Promise.all(Array.from({ length: 30 }, () => busy.addEvent()));
      for (let read = 0; read < 3; read++) expect((await other.read()).legs).toHaveLength(1);
    });
    expect(await saves).toHaveLength(30);
  });

  test("wrong invite codes count across both", async () => {
    const phones = onBoth(await here.signIn());
    const guess = (nth) => outcome(phones[nth % 2].post("/invites/accept", { inviteCode: "WRONG" }));
    for (let nth = 0; nth < 10; nth++) expect(await guess(nth)).toBe("404 invalid_invite");
    expect(await guess(10)).toBe("429 too_often");
  });

  test("while PostgreSQL is down they answer 503, and then recover by themselves", async () => {
    const t = await planTour(here);
    const { answer } = await startWaiting(there, t, onBoth(t.owner)[1]);
    await postgres.stop();
    expect(await outcome(here.anonymous.get("/health"))).toBe("503 unavailable");
    expect(await outcome(t.owner.get(t.path))).toBe("503 unavailable");
    await postgres.start();
    const event = await t.addEvent();
    expect((await ok(answer)).events).toEqual([event]);
  });
});
