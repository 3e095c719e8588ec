import { movedSeenMark } from "@lobbycall/domain/tours/cursor";

import { cursorOf } from "../../tour/access";
import { countUnseen } from "../../tour/changes/queries";
import { isMembership } from "../../tour/members/queries";
import { memberships } from "../../tour/members/tables";
import type { MemberWrite } from "../../tour/writing/writeTour";

export async function markSeen(write: MemberWrite, changedAt: string): Promise<void> {
  const { tx, tour, viewer } = write;
  const seenAt = movedSeenMark(viewer.seenAt, changedAt, cursorOf(write));
  if (seenAt === viewer.seenAt) return;

  // Counted over the whole tour for a promoter too, so that the badge is right if their role changes.
  const unseen = await countUnseen(tx, { tourId: tour.id, userId: viewer.userId, since: seenAt });
  await tx
    .update(memberships)
    .set({ seenAt, seenChangedAt: write.cursor, knownEntries: tour.entryCount - unseen })
    .where(isMembership(tour.id, viewer.userId));
  write.touch("members");
  write.tellPromoters([viewer.userId]);
}
