import { ALL_JOBS } from "./allJobs";
import { openDatabase } from "./database";
import type { Services } from "../platform/context";
import { openJobs } from "../platform/jobs";
import { type ContextWithWaker, openWaker } from "../tour/waker";

export async function openContext(services: Services, open = openDatabase): Promise<ContextWithWaker> {
  const database = await open(services.settings, services.log);
  try {
    const waker = await openWaker(database);
    const jobs = await openJobs(database, ALL_JOBS, services.log);
    return { ...services, db: database.db, jobs, waker, close: () => jobs.stop().finally(database.close) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
