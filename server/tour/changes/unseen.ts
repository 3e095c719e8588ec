import { may } from "@lobbycall/domain/access/permissions";

import { countByOthers } from "./queries";
import type { Db } from "../../platform/db/db";
import { THE_BEGINNING } from "../conditions";
import type { MembershipRow } from "../members/tables";
import type { TourRow } from "../tables";

type CountedTour = Pick<TourRow, "id" | "entryCount">;
type CountedMember = Pick<MembershipRow, "userId" | "role" | "seenAt" | "knownEntries">;

/** The number on a member's badge. For the crew it costs no query, since their known entries are kept count of. */
export async function countUnseen(
  db: Db,
  { tour, viewer }: { tour: CountedTour; viewer: CountedMember },
): Promise<number> {
  const { userId, role, seenAt, knownEntries } = viewer;
  if (may(role, "seeEverything")) return tour.entryCount - knownEntries;
  return countByOthers(db, { tourId: tour.id, userId, promoterId: userId, since: seenAt ?? THE_BEGINNING });
}

/** `knownEntries` for a new seen mark. It is of the whole tour for a promoter too, whose role may change. */
export async function countKnown(db: Db, tour: CountedTour, userId: string, seenAt: string): Promise<number> {
  return tour.entryCount - (await countByOthers(db, { tourId: tour.id, userId, since: seenAt }));
}
