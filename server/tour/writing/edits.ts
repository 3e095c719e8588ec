import { type Conflict, editInput } from "@lobbycall/domain/schemas/edit";
import { and, eq } from "drizzle-orm";
import * as z from "zod";

import { alsoInTour } from "../conditions";
import { writes } from "../tables";
import type { MemberWrite } from "./writeTour";
import { given, prepared } from "../../platform/db/prepared";

// An edit is checked in the order 404, 410, repeated `editId`, 403, 409, 400.

/** As much of a body as the checks before its validation need. Whatever is malformed reads as absent. */
const outlineSchema = z
  .object({
    editId: editInput(z.object()).shape.editId.nullable().catch(null),
    set: z.looseObject({}).catch({}),
  })
  .catch({ editId: null, set: {} });

export const outlineOf = (body: unknown) => outlineSchema.parse(body);

const receipt = prepared("edit_receipt", (db) =>
  db
    .select({ conflicts: writes.conflicts })
    .from(writes)
    .where(and(eq(writes.editId, given("editId")), eq(writes.userId, given("userId")), alsoInTour(writes))),
);

/** If this user has sent this edit before, the conflicts of its first answer. */
export async function firstConflicts(
  write: MemberWrite,
  editId: string | null,
): Promise<Conflict[] | undefined> {
  const [found] = await receipt(write.tx, { tourId: write.tour.id, userId: write.viewer.userId, editId });
  return found?.conflicts;
}
