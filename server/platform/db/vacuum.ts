import { sql } from "drizzle-orm";

import type { Job } from "../context";

/** The embedded database has none of PostgreSQL's background processes, which would do this. */
export const vacuumJob: Job = {
  name: "vacuum",
  cron: "17 * * * *",
  async run({ db, settings }) {
    if (settings.databaseUrl) return;
    await db.execute(sql`vacuum (analyze)`);
    await db.execute(sql`checkpoint`);
  },
};
