import { desc } from "drizzle-orm";

import type { Db } from "./db";
import { restores } from "./tables";

/** Newest first. */
export const listRestores = (db: Db) => db.select().from(restores).orderBy(desc(restores.restoredAt));
