import type { FastifyBaseLogger } from "fastify";
import type { Pool, PoolClient, QueryResult } from "pg";
import PgBoss from "pg-boss";

import type { Job, Jobs } from "./context";
import type { Database } from "./db/engine";
import { loggable } from "./db/failures";

const STOP_TIMEOUT_MS = 5_000;
const EXPIRE_IN_SECONDS = 300;
const RETRY_DELAY_SECONDS = 5;

const through = (client: Pool | PoolClient): PgBoss.Db => ({
  executeSql: (text, values) => client.query(text, values),
});

export async function openJobs(database: Database, jobs: Job[], log: FastifyBaseLogger): Promise<Jobs> {
  const noteOutage = ({ message }: Error) =>
    log.warn({ reason: message }, "the job queue could not be reached");
  const background = through(database.pool);
  const boss = new PgBoss({ db: background }).on("error", noteOutage);
  await database.alone(async () => {
    await boss.start();
    for (const { name, cron } of jobs) {
      await boss.createQueue(name, { name, policy: cron ? "stately" : "standard" });
    }
  });
  // pg-boss does not await its note that a job has ended, so an outage just then would end the process.
  // It takes a result without rows in its stride, and runs that job again later.
  background.executeSql = (text, values) =>
    database.pool.query(text, values).catch((error: Error) => {
      noteOutage(error);
      return {} as QueryResult;
    });
  const workers = new Map<string, string>();

  function wake({ name }: Pick<Job, "name">): void {
    const worker = workers.get(name);
    if (worker) boss.notifyWorker(worker);
  }

  return {
    async send(
      { name, retryLimit = 2, expireInSeconds = EXPIRE_IN_SECONDS },
      data,
      { tx = database.db } = {},
    ) {
      const retries = { retryLimit, retryDelay: RETRY_DELAY_SECONDS, retryBackoff: true, expireInSeconds };
      await boss.send(name, data, { ...retries, db: through(tx.$client) });
      wake({ name });
    },

    wake,

    async work(ctx) {
      for (const job of jobs) {
        const run = ({ data }: PgBoss.Job<object>) =>
          job.run(ctx, data).catch((error: unknown) => {
            log.error({ job: job.name, err: loggable(error) }, "a job failed");
            throw loggable(error);
          });
        workers.set(job.name, await boss.work<object>(job.name, (batch) => Promise.all(batch.map(run))));
        const { name, cron, expireInSeconds = EXPIRE_IN_SECONDS } = job;
        if (cron) await boss.schedule(name, cron, {}, { retryLimit: 0, expireInSeconds });
      }
    },

    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
