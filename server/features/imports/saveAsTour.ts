import { savingStep } from "@lobbycall/domain/batch/steps";
import { Refusal } from "@lobbycall/domain/refusal";
import type { ReviewedDraft } from "@lobbycall/domain/schemas/import";
import { randomUUID } from "node:crypto";

import { closeImport, type ImportRow, requireImport } from "./queries";
import type { Caller } from "../../identity/sessions";
import type { Context } from "../../platform/context";
import type { Db } from "../../platform/db/db";
import { saveAllOrNone } from "../../tour/batch/saveAllOrNone";
import { createTour } from "../../tour/lifecycle";
import { writeWithin } from "../../tour/writing/writeTour";

/** Each leg and event takes the road of one typed by hand, and so meets the same rules. */
async function createFromDraft(
  tx: Db,
  caller: Caller,
  { name, legs, events }: ReviewedDraft,
  now: number,
): Promise<string> {
  const tour = await createTour(tx, caller, { name, defaultTimezone: legs[0]?.timezone ?? "UTC" }, now);
  const editId = randomUUID();
  const steps = [
    ...legs.map(({ id, ...set }) => savingStep("legs", id, { editId, set })),
    ...events.map((set) => savingStep("events", randomUUID(), { editId, set })),
  ];
  await writeWithin(tx, caller, tour.id, now, (write) => saveAllOrNone(write, steps, { editId }));
  return tour.id;
}

/** Saving again, as after a lost answer, makes no second tour. */
export function saveAsTour(
  ctx: Context,
  caller: Caller,
  id: string,
  draft: ReviewedDraft,
): Promise<ImportRow> {
  return ctx.db.transaction(async (tx) => {
    const job = await requireImport(tx, caller.userId, id);
    if (job.status === "saved") return job;
    if (job.status !== "review") throw new Refusal("import_not_ready");
    const tourId = await createFromDraft(tx, caller, draft, ctx.now());
    return closeImport(ctx, tx, job, { status: "saved", tourId });
  });
}
