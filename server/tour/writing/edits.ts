import { checkEdit, type EditAttempt } from "@lobbycall/domain/edits/checks";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import type { Decision } from "@lobbycall/domain/edits/request";
import { type Conflict, editInput } from "@lobbycall/domain/schemas/edit";
import { idInput } from "@lobbycall/domain/schemas/fields";
import type { EditedKind, KINDS, RecordOf } from "@lobbycall/domain/tours/kinds";
import { and, eq } from "drizzle-orm";
import * as z from "zod";

import { wasDeleted } from "./recordIds";
import type { MemberWrite } from "./writeTour";
import type { Db } from "../../platform/db/db";
import { given, prepared } from "../../platform/db/prepared";
import { alsoInTour } from "../conditions";
import { writes } from "../tables";

export type EditOf<K extends EditedKind> = z.output<(typeof KINDS)[K]["edits"]["input"]>;

/** All that differs between the kinds of record that are changed by edits. */
export type Editing<K extends EditedKind> = {
  find(db: Db, values: { tourId: string; id: string }): Promise<Stamped<RecordOf<K>>[]>;
  isSeenByPromoter(write: MemberWrite, record: RecordOf<K>): boolean | Promise<boolean>;
  /** How many the tour holds. Below the kind's limit, an upper bound will do. */
  count(write: MemberWrite): Promise<number>;
  /** Lets the rules decide an edit that has passed its checks, and stores the record if they changed it. */
  apply(
    write: MemberWrite,
    id: string,
    current: Stamped<RecordOf<K>> | null,
    edit: EditOf<K>,
  ): Promise<Decision<RecordOf<K>>>;
  remove(write: MemberWrite, record: RecordOf<K>): Promise<void>;
};

/** As much of a body as the checks before its validation need. Whatever is malformed reads as absent. */
const outlineSchema = z
  .object({
    editId: editInput(z.object()).shape.editId.nullable().catch(null),
    set: z.looseObject({}).catch({}),
  })
  .catch({ editId: null, set: {} });

const receipt = prepared("edit_receipt", (db) =>
  db
    .select({ conflicts: writes.conflicts })
    .from(writes)
    .where(and(eq(writes.editId, given("editId")), eq(writes.userId, given("userId")), alsoInTour(writes))),
);

/** Looks up what `checkEdit` needs to know, and runs it. For a repeated edit, returns its first answer's conflicts. */
export async function admitEdit(
  write: MemberWrite,
  target: Pick<EditAttempt, "kind" | "presence">,
  body: unknown,
): Promise<{ firstConflicts?: Conflict[] }> {
  const { tx, tour, viewer } = write;
  const { editId, set } = outlineSchema.parse(body);
  const { data: legId } = idInput.optional().safeParse(set.legId);
  const [first] = await receipt(tx, { tourId: tour.id, userId: viewer.userId, editId });
  checkEdit({
    ...target,
    role: viewer.role,
    tourStatus: tour.status,
    fields: Object.keys(set),
    isLegDeleted: legId !== undefined && (await wasDeleted(write, legId)),
    isRepeat: first !== undefined,
  });
  return { firstConflicts: first?.conflicts };
}
