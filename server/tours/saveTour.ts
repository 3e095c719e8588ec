import { requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { editTour } from "@lobbycall/domain/edits/editTour";
import { firstStamps, stampOf } from "@lobbycall/domain/edits/merge";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { Tour, TourEdit, TourFields, TourStatus } from "@lobbycall/domain/schemas/tour";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import { lockAccount } from "../accounts/accountLock";
import type { Caller } from "../accounts/sessions";
import type { Context } from "../context";
import { firstConflicts, outlineOf } from "./edits";
import { newMembership } from "../crew/store";
import { locationShares, memberships } from "../crew/tables";
import { toIso } from "../db/columns";
import type { Db } from "../db/db";
import { discardTourFiles } from "../documents/cleanup";
import { type LateChecked, validBody } from "../http/validation";
import { claimTourSlot } from "../plans/tourLimit";
import { tourAsSeen } from "./reading/tourAsSeen";
import { storeTour } from "./store";
import { type TourRow, tours, writes } from "./tables";
import { wakeReaders } from "./waker";
import { authorOf, type MemberWrite } from "./writeTour";

export async function createTour(tx: Db, caller: Caller, fields: TourFields, now: number): Promise<Tour> {
  await lockAccount(tx, caller.userId);
  await claimTourSlot(tx, caller.userId, now);
  const cursor = toIso(now);
  const tour: TourRow = {
    ...fields,
    id: randomUUID(),
    ownerId: caller.userId,
    status: "active",
    createdAt: cursor,
    updatedAt: cursor,
    startDate: null,
    endDate: null,
    memberCount: 1,
    entryCount: 0,
    stamps: firstStamps(stampOf(authorOf(caller), now)),
    cursor,
    partsChangedAt: {},
  };
  const viewer = newMembership({ tour, cursor }, { userId: caller.userId, role: "owner" });
  await tx.insert(tours).values(tour);
  await tx.insert(memberships).values(viewer);
  await tx.insert(writes).values({ tourId: tour.id, cursor, conflicts: [] });
  return tourAsSeen(tx, { tour, viewer });
}

export async function saveTour(
  write: MemberWrite,
  request: LateChecked<TourEdit>,
): Promise<{ tour: Tour; conflicts: Conflict[] }> {
  const { tx, viewer, author } = write;
  const repeated = await firstConflicts(write, outlineOf(request.body).editId);
  if (repeated) return { tour: await tourAsSeen(tx, write), conflicts: repeated };

  requirePermission(viewer.role, "editTour");
  requireActive(write.tour.status);
  const edit = validBody(request);
  const current = { record: write.tour, stamps: write.tour.stamps };
  const { record, stamps, changed, conflicts } = editTour({ current, edit, author, arrivedAt: write.now });
  await tx.update(tours).set({ stamps }).where(eq(tours.id, write.tour.id));
  write.remember(edit.editId, conflicts);
  const tour = changed ? await storeTour(write, record) : write.tour;
  return { tour: await tourAsSeen(tx, { tour, viewer }), conflicts };
}

export async function setTourStatus(write: MemberWrite, status: TourStatus): Promise<Tour> {
  const { tx, tour, viewer } = write;
  requirePermission(viewer.role, "editTour");
  if (status === tour.status) return tourAsSeen(tx, write);
  if (status === "active") await claimTourSlot(tx, tour.ownerId, write.now);
  // Nobody opens an archived tour to turn their sharing off.
  else await tx.delete(locationShares).where(eq(locationShares.tourId, tour.id));
  return tourAsSeen(tx, { tour: await storeTour(write, { status }), viewer });
}

/** For a tour that `tx` has locked. Its waiting readers are woken, to find it gone. */
export async function deleteTour(ctx: Context, tx: Db, tourId: string): Promise<void> {
  await discardTourFiles(ctx, tx, tourId);
  await tx.delete(tours).where(eq(tours.id, tourId)).returning({ woken: wakeReaders });
}
