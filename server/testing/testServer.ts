import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";

import { clientOf, ok } from "./client";
import { createTestDatabase, POSTGRES_URL, type TestDatabase, testLog } from "./databases";
import { borrowDatabase } from "./workerDatabase";
import { type AppOptions, buildApp } from "../app/buildApp";
import { openContext } from "../app/openContext";
import type { Job } from "../platform/context";
import type { Mail } from "../platform/mail/mailer";
import { readSettings, type Settings } from "../platform/settings";
import { openStorage } from "../platform/storage/storage";

type Options = AppOptions & {
  settings?: Partial<Settings>;
  /** To share one between servers, or keep it across a restart. It is then the test's to remove. */
  database?: TestDatabase;
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type Person = Awaited<ReturnType<TestServer["signIn"]>>;

/** It stands still until the test moves it. */
function createClock() {
  let time = Date.parse("2027-03-01T00:00:00Z");
  return {
    now: () => time,
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (ms: number) => void (time += ms),
  };
}

export async function startTestServer({ settings: overrides, database: shared, ...options }: Options = {}) {
  const { remove, open, ...database } = shared ?? (await createTestDatabase());
  const defaults = readSettings({ SMTP_URL: "smtp://127.0.0.1", ADMIN_TOKEN: randomUUID() });
  const settings = { ...defaults, ...database, ...overrides };
  const clock = createClock();
  const mails: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void mails.push(mail) };
  const storage = await openStorage(settings);
  const ctx = await openContext({ settings, mailer, storage, log: testLog, now: clock.now }, open);
  const app = await buildApp(ctx, options);
  const anonymous = clientOf(app);

  /** A new account each time, unless its address is given. */
  async function signIn(name = "Mina", email = `${randomUUID().slice(0, 13)}@example.com`) {
    await ok(anonymous.post("/auth/email/code", { email }));
    const address = email.trim().toLowerCase();
    const code = mails.findLast((mail) => mail.to === address)?.subject.match(/\d{6}/)?.[0];
    const { token, user } = await ok(anonymous.post("/auth/email/session", { email, code }));
    const client = clientOf(app, token);
    if (user.displayName !== name) await ok(client.patch("/me", { displayName: name }));
    return { ...client, id: user.id as string, email: address, name, token: token as string };
  }

  /** Runs what is queued for a job. A job on a schedule runs once. */
  async function runJobs<Data extends object>(job: Job<Data>) {
    const taken = "delete from pgboss.job where name = $1 and state = 'created' returning data";
    const { rows } = await ctx.db.$client.query(taken, [job.name]);
    for (const { data } of job.cron && rows.length === 0 ? [{ data: {} }] : rows) await job.run(ctx, data);
  }

  async function stop() {
    await app.close();
    await ctx.close();
    if (!shared) await remove();
  }

  const admin = clientOf(app, settings.adminToken ?? undefined);
  const listen = () => app.listen({ host: "127.0.0.1", port: 0 });
  return { app, ctx, clock, mails, anonymous, admin, signIn, runJobs, listen, stop };
}

/** One server for all the tests of a file. */
export function setUpServer(options?: Omit<Options, "database">): TestServer {
  const server = {} as TestServer;
  let database: TestDatabase;
  beforeAll(async () => {
    database = await (POSTGRES_URL ? createTestDatabase() : borrowDatabase());
    Object.assign(server, await startTestServer({ ...options, database }));
  });
  afterAll(async () => {
    await server.stop?.();
    await database?.remove();
  });
  return server;
}
