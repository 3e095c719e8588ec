import { afterSeeing } from "@lobbycall/domain/changes/seen";
import type { Sighting } from "@lobbycall/domain/schemas/change";

import { cursorOf } from "../../tour/access";
import { storeSeenMarks } from "../../tour/members/store";
import type { MemberWrite } from "../../tour/writing/writeTour";

export async function markSeen(write: MemberWrite, sighting: Sighting): Promise<void> {
  const marks = afterSeeing(write.viewer, sighting, cursorOf(write));
  if (marks) await storeSeenMarks(write, write.viewer.userId, marks);
}
