import { and, eq } from "drizzle-orm";
import * as z from "zod";

import { given, prepared } from "../db/prepared";
import { inTour, isRecord } from "./conditions";
import { tombstones, writes } from "./tables";
import type { TourWrite } from "./tourWrite";
import type { MemberWrite } from "./writeTour";
import { Refusal } from "@lobbycall/domain/refusal";
import { type Conflict, editInput } from "@lobbycall/domain/schemas/edit";

// An edit is checked in the order 404, 410, repeated `editId`, 403, 409, 400.

/** As much of a body as the checks before its validation need. Whatever is malformed reads as absent. */
const outlineSchema = z
  .object({
    editId: editInput(z.object()).shape.editId.nullable().catch(null),
    set: z.looseObject({}).catch({}),
  })
  .catch({ editId: null, set: {} });

export const outlineOf = (body: unknown) => outlineSchema.parse(body);

const tombstone = prepared("tombstone", (db) =>
  db.select({ id: tombstones.id }).from(tombstones).where(isRecord(tombstones)),
);

export async function wasDeleted({ tx, tour }: TourWrite, id: string): Promise<boolean> {
  return (await tombstone(tx, { tourId: tour.id, id })).length > 0;
}

/** A deletion may be repeated, but not aimed at what never was. */
export async function requireWasDeleted(write: TourWrite, id: string): Promise<void> {
  if (!(await wasDeleted(write, id))) throw new Refusal("not_found");
}

const receipt = prepared("edit_receipt", (db) =>
  db
    .select({ conflicts: writes.conflicts })
    .from(writes)
    .where(and(eq(writes.editId, given("editId")), eq(writes.userId, given("userId")), inTour(writes))),
);

/** If this user has sent this edit before, the conflicts of its first answer. */
export async function firstConflicts(
  write: MemberWrite,
  editId: string | null,
): Promise<Conflict[] | undefined> {
  const [found] = await receipt(write.tx, { tourId: write.tour.id, userId: write.viewer.userId, editId });
  return found?.conflicts;
}
