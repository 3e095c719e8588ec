import { may } from "@lobbycall/domain/access/permissions";
import type { SeenMarks } from "@lobbycall/domain/changes/seen";

import { countByOthers } from "./queries";
import type { Db } from "../../platform/db/db";
import type { MembershipRow } from "../members/tables";
import type { TourRow } from "../tables";

type CountedTour = Pick<TourRow, "id" | "entryCount">;
type CountedMember = Pick<MembershipRow, "userId" | "role" | "knownEntries"> & SeenMarks;

/** The number on a member's badge. For the crew it costs no query, since their known entries are kept count of. */
export async function countUnseen(
  db: Db,
  { tour, viewer }: { tour: CountedTour; viewer: CountedMember },
): Promise<number> {
  const { userId, role, knownEntries } = viewer;
  if (may(role, "seeEverything")) return tour.entryCount - knownEntries;
  return countByOthers(db, { tourId: tour.id, userId, promoterId: userId }, viewer);
}

/** `knownEntries` for new seen marks. It is of the whole tour for a promoter too, whose role may change. */
export async function countKnown(
  db: Db,
  tour: CountedTour,
  userId: string,
  marks: SeenMarks,
): Promise<number> {
  return tour.entryCount - (await countByOthers(db, { tourId: tour.id, userId }, marks));
}
