import { LIMITS } from "@lobbycall/domain/limits";
import { DAY } from "@lobbycall/domain/time/dates";
import { lt } from "drizzle-orm";

import type { Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";
import { restorables } from "../../tour/tables";

export const restorableSweep: Job = {
  name: "sweep-restorables",
  cron: "57 3 * * *",
  async run({ db, now }) {
    await db.delete(restorables).where(lt(restorables.deletedAt, toIso(now() - LIMITS.restorableDays * DAY)));
  },
};
