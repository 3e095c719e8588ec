import { and, eq } from "drizzle-orm";

import type { Receipt } from "./tourWrite";
import type { MemberWrite } from "./writeTour";
import { given, prepared } from "../../platform/db/prepared";
import { alsoInTour } from "../conditions";
import { writes } from "../tables";

const receipt = prepared("edit_receipt", (db) =>
  db
    .select({ conflicts: writes.conflicts, results: writes.results })
    .from(writes)
    .where(and(eq(writes.editId, given("editId")), eq(writes.userId, given("userId")), alsoInTour(writes))),
);

/** The first answer, if the writer has sent this `editId` before. */
export async function findReceipt(
  { tx, tour, viewer }: MemberWrite,
  editId: string | null,
): Promise<Receipt | undefined> {
  const [first] = await receipt(tx, { tourId: tour.id, userId: viewer.userId, editId });
  return first;
}
