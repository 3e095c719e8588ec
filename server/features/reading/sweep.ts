import { and, isNull, lte } from "drizzle-orm";

import type { Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { CURSORS_KEPT_MS } from "../../tour/reading/cursors";
import { writes } from "../../tour/tables";

/**
 * Every seen mark issues a cursor. A phone that comes back with a swept one reads the tour afresh.
 * An edit's row stays, since its repeat may wait in a queue for any time.
 */
export const cursorSweep: Job = {
  name: "sweep-cursors",
  cron: "53 3 * * *",
  async run({ db, now }) {
    await db
      .delete(writes)
      .where(and(isNull(writes.editId), lte(writes.cursor, toIso(now() - CURSORS_KEPT_MS))));
  },
};
