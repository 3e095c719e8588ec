import { eq } from "drizzle-orm";

import { promoterIds } from "./members/queries";
import { type TourRow, tours } from "./tables";
import type { TourWrite } from "./writing/tourWrite";

type Details = Partial<Pick<TourRow, "name" | "defaultTimezone" | "status" | "ownerId">>;
type Summary = Partial<Pick<TourRow, "startDate" | "endDate" | "memberCount">>;

export async function storeTour(write: TourWrite, details: Details): Promise<TourRow> {
  const { tx, tour } = write;
  const set = { ...details, updatedAt: write.cursor };
  await tx.update(tours).set(set).where(eq(tours.id, tour.id));
  write.touch("tour");
  write.tellPromoters(await promoterIds(tx, tour.id));
  return { ...tour, ...set };
}

/** The crew's figures. Promoters have their own, so they hear nothing of this, not even through `updatedAt`. */
export async function storeSummary(write: TourWrite, summary: Summary): Promise<void> {
  const { tx, tour } = write;
  if (Object.entries(summary).every(([key, value]) => tour[key as keyof Summary] === value)) return;
  await tx.update(tours).set(summary).where(eq(tours.id, tour.id));
  Object.assign(tour, summary);
  write.touch("tour");
}
