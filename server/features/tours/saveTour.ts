import { requirePermission } from "@lobbycall/domain/access/permissions";
import { editTour } from "@lobbycall/domain/edits/editTour";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { Tour, TourEdit, TourStatus } from "@lobbycall/domain/schemas/tour";
import { eq } from "drizzle-orm";

import { type LateChecked, validBody } from "../../platform/http/validation";
import { locationShares } from "../../tour/members/tables";
import { tourAsSeen } from "../../tour/reading/tourAsSeen";
import { storeTour } from "../../tour/store";
import { tours } from "../../tour/tables";
import { claimTourSlot } from "../../tour/tourLimit";
import { admitEdit } from "../../tour/writing/edits";
import type { MemberWrite } from "../../tour/writing/writeTour";

export async function saveTour(
  write: MemberWrite,
  request: LateChecked<TourEdit>,
): Promise<{ tour: Tour; conflicts: Conflict[] }> {
  const { tx, author } = write;
  const { firstConflicts } = await admitEdit(write, { kind: "tour", presence: "present" }, request.body);
  if (firstConflicts) return { tour: await tourAsSeen(tx, write), conflicts: firstConflicts };

  const edit = validBody(request);
  const current = { record: write.tour, stamps: write.tour.stamps };
  const { record, stamps, changed, conflicts } = editTour({ current, edit, author, arrivedAt: write.now });
  await tx.update(tours).set({ stamps }).where(eq(tours.id, write.tour.id));
  write.remember(edit.editId, conflicts);
  if (changed) await storeTour(write, record);
  return { tour: await tourAsSeen(tx, write), conflicts };
}

export async function setTourStatus(write: MemberWrite, status: TourStatus): Promise<Tour> {
  const { tx, tour, viewer } = write;
  requirePermission(viewer.role, "editTour");
  if (status === tour.status) return tourAsSeen(tx, write);
  if (status === "active") await claimTourSlot(tx, tour.ownerId, write.now);
  // Nobody opens an archived tour to turn their sharing off.
  else await tx.delete(locationShares).where(eq(locationShares.tourId, tour.id));
  await storeTour(write, { status });
  return tourAsSeen(tx, write);
}
