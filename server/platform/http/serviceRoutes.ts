import { Refusal } from "@lobbycall/domain/refusal";
import { sql } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import * as z from "zod";

import type { Routes } from "./routes";

const HEALTH_WITHIN_MS = 3_000;

export const serviceRoutes: Routes = async (app, { db }) => {
  /** Shared, so that the checks of a database that hangs do not take one connection after another. */
  let probe: Promise<unknown> | undefined;

  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: { summary: "Whether the database answers", response: { 200: z.object({ ok: z.boolean() }) } },
    },
    async () => {
      probe ??= db.execute(sql`select 1`).finally(() => (probe = undefined));
      if (!(await Promise.race([probe, sleep(HEALTH_WITHIN_MS, null, { ref: false })])))
        throw new Refusal("unavailable");
      return { ok: true };
    },
  );

  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
};
