import { Refusal } from "@lobbycall/domain/refusal";
import { and, eq, isNotNull, type SQL, sum } from "drizzle-orm";

import { documents } from "./documents/tables";
import { importJobs } from "./imports/tables";
import { tours } from "./tables";
import type { Db } from "../platform/db/db";
import { lockName } from "../platform/db/lockName";
import type { Settings } from "../platform/settings";

export async function sumFileBytes(db: Db, whichTours: SQL): Promise<number> {
  const [files] = await db
    .select({ bytes: sum(documents.sizeBytes) })
    .from(documents)
    .innerJoin(tours, eq(tours.id, documents.tourId))
    .where(whichTours);
  return Number(files?.bytes ?? 0);
}

async function sumOpenImports(db: Db, userId: string): Promise<number> {
  const [open] = await db
    .select({ bytes: sum(importJobs.sourceBytes) })
    .from(importJobs)
    .where(and(eq(importJobs.userId, userId), isNotNull(importJobs.sourcePath)));
  return Number(open?.bytes ?? 0);
}

/**
 * Refuses unless an account has room for `bytes` more, beside its tours' documents and its open imports. Call it in
 * the transaction that adds them, before it does: simultaneous claims for one owner then wait for each other.
 */
export async function claimStorage(
  tx: Db,
  { storageBytesPerAccount }: Settings,
  ownerId: string,
  bytes: number,
): Promise<void> {
  if (bytes <= 0) return;
  await lockName(tx, `storage:${ownerId}`);
  const held = (await sumFileBytes(tx, eq(tours.ownerId, ownerId))) + (await sumOpenImports(tx, ownerId));
  if (held + bytes <= storageBytesPerAccount) return;
  const message = `An account holds at most ${storageBytesPerAccount / 2 ** 20} MB of files. A tour's count against its owner.`;
  throw new Refusal("storage_full", { message });
}
