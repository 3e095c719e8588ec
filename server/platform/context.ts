import type { FastifyBaseLogger } from "fastify";

import type { Db, PooledDb } from "./db/db";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./settings";
import type { Storage } from "./storage/storage";

export type Services = {
  settings: Settings;
  mailer: Mailer;
  storage: Storage;
  log: FastifyBaseLogger;
  /** The time, in epoch milliseconds. */
  now(): number;
};

/** Everything that routes and jobs reach the world through. */
export type Context = Services & { db: PooledDb; jobs: Jobs; close(): Promise<void> };

export type Job<Data extends object = object> = {
  name: string;
  run(ctx: Context, data: Data): Promise<void>;
  /** Runs it on this schedule, in UTC, and never twice at once, however many servers there are. */
  cron?: string;
  retryLimit?: number;
  /** A run that takes longer counts as failed, as does one whose server died. */
  expireInSeconds?: number;
};

/** With `tx`, the job exists only if that transaction commits. */
type SendOptions = { tx?: Db };

export type Jobs = {
  send<Data extends object>(job: Job<Data>, data: Data, options?: SendOptions): Promise<void>;
  /** Starts a job that was sent in a transaction now that it has committed, and not at the next poll. */
  wake(job: Pick<Job, "name">): void;
  /** Makes this server run jobs and schedules until it stops. */
  work(ctx: Context): Promise<void>;
  stop(): Promise<void>;
};
