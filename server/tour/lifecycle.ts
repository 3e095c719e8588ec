import { firstStamps, stampOf } from "@lobbycall/domain/edits/merge";
import type { NewTourFields } from "@lobbycall/domain/inputs/tour";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import { selectAccess } from "./access";
import { lockAccount } from "../identity/accountLock";
import type { Caller } from "../identity/sessions";
import type { Context } from "../platform/context";
import { discardTourFiles } from "./documents/cleanup";
import { tourFolder } from "./documents/paths";
import { newMembership } from "./members/store";
import { memberships } from "./members/tables";
import { tourAsSeen } from "./reading/tourAsSeen";
import { type TourRow, tours, writes } from "./tables";
import { claimTourSlot } from "./tourLimit";
import { wakeReaders } from "./waker";
import { authorOf } from "./writing/writeTour";
import { toIso } from "../platform/db/columns";
import type { Db } from "../platform/db/db";
import { awaitsRemoval } from "../platform/storage/files";

/** A repeated `id` answers with the first tour. */
export async function createTour(
  tx: Db,
  caller: Caller,
  { id = randomUUID(), ...fields }: NewTourFields,
  now: number,
): Promise<Tour> {
  await lockAccount(tx, caller.userId);
  const [first] = await selectAccess(tx, eq(tours.id, id), eq(memberships.userId, caller.userId));
  if (first?.viewer.role === "owner") return tourAsSeen(tx, first);
  await claimTourSlot(tx, caller.userId, now);
  const cursor = toIso(now);
  const tour: TourRow = {
    ...fields,
    id,
    ownerId: caller.userId,
    status: "active",
    createdAt: cursor,
    updatedAt: cursor,
    startDate: null,
    endDate: null,
    memberCount: 1,
    entryCount: 0,
    sizeBytes: 0,
    stamps: firstStamps(stampOf({ author: authorOf(caller), arrivedAt: now, changedAt: cursor })),
    cursor,
    partsChangedAt: {},
  };
  const viewer = newMembership({ tour, cursor }, { userId: caller.userId, role: "owner" });
  const { rowCount } = await tx.insert(tours).values(tour).onConflictDoNothing();
  // The folder of a tour that was deleted goes a little later, and would take the files of this one along.
  if (rowCount === 0 || (await awaitsRemoval(tx, tourFolder(id))))
    throw new Refusal("invalid", { field: "id", message: "Something else has this id." });
  await tx.insert(memberships).values(viewer);
  await tx.insert(writes).values({ tourId: tour.id, cursor, conflicts: [] });
  return tourAsSeen(tx, { tour, viewer });
}

/** For a tour that `tx` has locked. Its waiting readers are woken, to find it gone. */
export async function deleteTour(ctx: Context, tx: Db, tourId: string): Promise<void> {
  await discardTourFiles(ctx, tx, tourId);
  await tx.delete(tours).where(eq(tours.id, tourId)).returning({ woken: wakeReaders });
}
