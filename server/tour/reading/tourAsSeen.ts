import { may } from "@lobbycall/domain/access/permissions";
import { type ListedTour, type Tour, tourSchema } from "@lobbycall/domain/schemas/tour";
import { asc, eq } from "drizzle-orm";

import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { type Access, type BriefAccess, cursorOf, selectAccess } from "../access";
import { memberships } from "../members/tables";
import { tours } from "../tables";
import { readPromoterView } from "./promoterView";

type Summary = Pick<Tour, "startDate" | "endDate" | "memberCount">;

export function toTour({ tour, viewer }: BriefAccess, summary?: Summary): Tour {
  return tourSchema.parse({ ...tour, ...summary, role: viewer.role });
}

export async function tourAsSeen(db: Db, access: Access): Promise<Tour> {
  if (may(access.viewer.role, "seeEverything")) return toTour(access);
  return toTour(access, (await readPromoterView(db, access)).summary);
}

const toursOfUser = prepared("tours_of_user", (db) =>
  selectAccess(db, eq(memberships.userId, given("userId"))).orderBy(asc(tours.createdAt), asc(tours.id)),
);

export async function listTours(db: Db, userId: string): Promise<ListedTour[]> {
  const listed: ListedTour[] = [];
  for (const access of await toursOfUser(db, { userId })) {
    listed.push({ ...(await tourAsSeen(db, access)), cursor: cursorOf(access) });
  }
  return listed;
}
