import type { Stamped } from "@lobbycall/domain/edits/merge";
import type { Party } from "@lobbycall/domain/schemas/party";

import { peopleWithParties } from "../events/queries";
import type { TourWrite } from "../writing/tourWrite";

/** `before` is needed where the name may have changed, which is all that a promoter knows of a party. */
export async function storeParties(
  write: TourWrite,
  versions: (Stamped<Party> & { before?: Party | null })[],
): Promise<void> {
  const rows = versions.map(({ record, stamps }) => ({ ...record, stamps }));
  await write.put("parties", rows);

  const ids = versions.flatMap(({ before, record }) =>
    before && before.name !== record.name ? record.id : [],
  );
  if (ids.length === 0) return;
  write.tellPromoters(await peopleWithParties(write.tx, { tourId: write.tour.id, ids }));
}
