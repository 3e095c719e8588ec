import { lte } from "drizzle-orm";

import { SESSION_IDLE_MS } from "./sessions";
import { allowances, sessions, signInCodes } from "./tables";
import { toIso } from "../db/columns";
import type { Job } from "../jobs/jobs";

export const signInSweep: Job = {
  name: "sign-in-sweep",
  cron: "7 * * * *",
  async run({ db, now }) {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, toIso(now())));
    await db.delete(allowances).where(lte(allowances.renewsAt, toIso(now())));
    await db.delete(sessions).where(lte(sessions.lastUsedAt, toIso(now() - SESSION_IDLE_MS)));
  },
};
