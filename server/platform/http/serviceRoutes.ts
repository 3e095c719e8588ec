import { sql } from "drizzle-orm";
import * as z from "zod";

import type { Routes } from "./routes";

export const serviceRoutes: Routes = async (app, { db }) => {
  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: { summary: "Whether the database answers", response: { 200: z.object({ ok: z.boolean() }) } },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  );

  app.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
};
