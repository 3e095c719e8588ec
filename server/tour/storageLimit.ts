import { Refusal } from "@lobbycall/domain/refusal";
import { eq, type SQL, sum } from "drizzle-orm";

import { documents } from "./documents/tables";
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

export const lockStorage = (tx: Db, ownerId: string) => lockName(tx, `storage:${ownerId}`);

/**
 * Refuses unless an account has room for `bytes` more, beside the documents of its tours. Call it in the transaction
 * that adds them, before it does: simultaneous claims for one owner then wait for each other.
 */
export async function claimStorage(
  tx: Db,
  { storageBytesPerAccount }: Settings,
  ownerId: string,
  bytes: number,
): Promise<void> {
  if (bytes <= 0) return;
  await lockStorage(tx, ownerId);
  if ((await sumFileBytes(tx, eq(tours.ownerId, ownerId))) + bytes <= storageBytesPerAccount) return;
  const message = `An account holds at most ${storageBytesPerAccount / 2 ** 20} MB of files. A tour's count against its owner.`;
  throw new Refusal("storage_full", { message });
}
