import type { FastifyBaseLogger } from "fastify";

import { openDatabase } from "./db/database";
import type { PooledDb } from "./db/db";
import { ALL_JOBS } from "./jobs/allJobs";
import { type Jobs, openJobs } from "./jobs/jobs";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings";
import type { Storage } from "./storage/storage";
import { openWaker, type Waker } from "./tours/waker";

type Services = {
  settings: Settings;
  mailer: Mailer;
  storage: Storage;
  log: FastifyBaseLogger;
  /** The time, in epoch milliseconds. */
  now(): number;
};

/** Everything that routes and jobs reach the world through. */
export type Context = Services & { db: PooledDb; jobs: Jobs; waker: Waker; close(): Promise<void> };

export async function openContext(services: Services): Promise<Context> {
  const database = await openDatabase(services.settings, services.log);
  try {
    const waker = await openWaker(database);
    const jobs = await openJobs(database, ALL_JOBS, services.log);
    return { ...services, db: database.db, jobs, waker, close: () => jobs.stop().finally(database.close) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
