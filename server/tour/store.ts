import { promoterIds } from "./members/queries";
import type { TourRow } from "./tables";
import type { TourWrite } from "./writing/tourWrite";

type Details = Partial<Pick<TourRow, "name" | "defaultTimezone" | "status" | "ownerId">>;
type Summary = Partial<Pick<TourRow, "startDate" | "endDate" | "memberCount">>;

export async function storeTour(write: TourWrite, details: Details): Promise<void> {
  await write.updateTour({ ...details, updatedAt: write.cursor });
  write.tellPromoters(await promoterIds(write.tx, write.tour.id));
}

/** The crew's figures. Promoters have their own, so they hear nothing of this, not even through `updatedAt`. */
export async function storeSummary(write: TourWrite, summary: Summary): Promise<void> {
  const isSame = Object.entries(summary).every(([key, value]) => write.tour[key as keyof Summary] === value);
  if (!isSame) await write.updateTour(summary);
}
