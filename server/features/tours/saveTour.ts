import { requirePermission } from "@lobbycall/domain/access/permissions";
import { outlineOf } from "@lobbycall/domain/batch/steps";
import { checkEdit } from "@lobbycall/domain/edits/checks";
import { editTour } from "@lobbycall/domain/edits/editTour";
import type { TourEdit } from "@lobbycall/domain/inputs/tour";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { Tour, TourStatus } from "@lobbycall/domain/schemas/tour";
import { eq } from "drizzle-orm";

import { type LateChecked, validBody } from "../../platform/http/validation";
import { locationShares } from "../../tour/members/tables";
import { tourAsSeen } from "../../tour/reading/tourAsSeen";
import { storeTour } from "../../tour/store";
import { tours } from "../../tour/tables";
import { claimTourSlot } from "../../tour/tourLimit";
import { findReceipt } from "../../tour/writing/receipts";
import { arrivalOf, type MemberWrite } from "../../tour/writing/writeTour";

export async function saveTour(
  write: MemberWrite,
  request: LateChecked<TourEdit>,
): Promise<{ tour: Tour; conflicts: Conflict[] }> {
  const { tx, tour, viewer } = write;
  const { editId, fields } = outlineOf(request.body);
  const first = await findReceipt(write, editId);
  const attempt = { role: viewer.role, tourStatus: tour.status, fields, isRepeat: first !== undefined };
  checkEdit({ kind: "tour", presence: "present", ...attempt });
  if (first) return { tour: await tourAsSeen(tx, write), conflicts: first.conflicts };

  const edit = validBody(request);
  const current = { record: write.tour, stamps: write.tour.stamps };
  const { record, stamps, changed, conflicts } = editTour({ current, edit, ...arrivalOf(write) });
  await tx.update(tours).set({ stamps }).where(eq(tours.id, write.tour.id));
  write.remember(edit.editId, { conflicts });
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
