import { countedTours, requireTourSlot } from "@lobbycall/domain/plans/entitlement";
import { eq } from "drizzle-orm";

import { tours } from "./tables";
import { readEntitlement } from "../identity/entitlements";
import type { Db } from "../platform/db/db";
import { lockName } from "../platform/db/lockName";

/**
 * Refuses unless one more tour may become the owner's and active. Call it in the transaction that makes it so:
 * simultaneous claims for one owner then wait for each other.
 */
export async function claimTourSlot(tx: Db, ownerId: string, now: number): Promise<void> {
  await lockName(tx, `tour-slot:${ownerId}`);
  const owned = await tx
    .select({ ownerId: tours.ownerId, status: tours.status })
    .from(tours)
    .where(eq(tours.ownerId, ownerId));
  requireTourSlot(await readEntitlement(tx, ownerId, now), countedTours(owned, ownerId), now);
}
