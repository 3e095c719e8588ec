import type { Stamped } from "@lobbycall/domain/edits/merge";
import type { Leg } from "@lobbycall/domain/schemas/leg";

import { peopleInLegs } from "../events/queries";
import type { TourWrite } from "../writing/tourWrite";

export async function storeLegs(write: TourWrite, legs: Stamped<Leg>[]): Promise<void> {
  if (legs.length === 0) return;
  const rows = legs.map(({ record, stamps }) => ({ ...record, stamps }));
  await write.put("legs", rows);
  const ids = rows.map(({ id }) => id);
  write.tellPromoters(await peopleInLegs(write.tx, { tourId: write.tour.id, ids }));
}
