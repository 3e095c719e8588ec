import { movedSeenMark } from "@lobbycall/domain/tours/cursor";

import { cursorOf } from "../../tour/access";
import { storeSeenMark } from "../../tour/members/store";
import type { MemberWrite } from "../../tour/writing/writeTour";

export async function markSeen(write: MemberWrite, changedAt: string): Promise<void> {
  const { viewer } = write;
  const seenAt = movedSeenMark(viewer.seenAt, changedAt, cursorOf(write));
  if (seenAt !== viewer.seenAt) await storeSeenMark(write, viewer.userId, seenAt);
}
