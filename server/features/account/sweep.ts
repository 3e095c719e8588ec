import { lte } from "drizzle-orm";

import { endSessions, SESSION_IDLE_MS } from "../../identity/sessions";
import { allowances, sessions, signInCodes } from "../../identity/tables";
import type { Job } from "../../platform/context";
import { toIso } from "../../platform/db/columns";

export const signInSweep: Job = {
  name: "sign-in-sweep",
  cron: "7 * * * *",
  async run({ db, now }) {
    await db.delete(signInCodes).where(lte(signInCodes.expiresAt, toIso(now())));
    await db.delete(allowances).where(lte(allowances.renewsAt, toIso(now())));
    await db.transaction((tx) => endSessions(tx, lte(sessions.lastUsedAt, toIso(now() - SESSION_IDLE_MS))));
  },
};
