import type { SeenMarks } from "@lobbycall/domain/changes/seen";

import { countByOthers } from "./queries";
import type { Db } from "../../platform/db/db";
import type { Access, BriefAccess } from "../access";
import type { TourRow } from "../tables";

/** The number on a badge. For the crew it costs no query, since their known entries are kept count of. */
export const countUnseenByCrew = ({ tour, viewer }: BriefAccess) => tour.entryCount - viewer.knownEntries;

export function countUnseenByPromoter(db: Db, { tour, viewer }: Access): Promise<number> {
  return countByOthers(db, { tourId: tour.id, userId: viewer.userId, promoterId: viewer.userId }, viewer);
}

/** `knownEntries` for new seen marks. It is of the whole tour for a promoter too, whose role may change. */
export async function countKnown(db: Db, tour: TourRow, userId: string, marks: SeenMarks): Promise<number> {
  return tour.entryCount - (await countByOthers(db, { tourId: tour.id, userId }, marks));
}
