import type { Logger } from "pino";

import { ALL_JOBS } from "../app/allJobs";
import { openDatabase } from "../app/database";
import { openJobs } from "../platform/jobs";

/** An embedded database with every table and queue, and no rows. */
export async function writeEmptyDatabase(dataDir: string, log: Logger): Promise<void> {
  const database = await openDatabase({ dataDir, databaseUrl: null }, log);
  await (await openJobs(database, ALL_JOBS, log)).stop();
  await database.close();
}
