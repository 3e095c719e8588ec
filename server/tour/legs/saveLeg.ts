import { may, requireActive, requirePermission } from "@lobbycall/domain/access/permissions";
import { editLeg } from "@lobbycall/domain/edits/editLeg";
import type { Stamped } from "@lobbycall/domain/edits/merge";
import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { Leg, LegEdit } from "@lobbycall/domain/schemas/leg";
import { spanOf } from "@lobbycall/domain/tours/summary";
import { and, eq } from "drizzle-orm";

import { legOutlines, stampedLeg } from "./queries";
import { type LateChecked, validBody } from "../../platform/http/validation";
import { findEvents } from "../events/queries";
import { storeSummary } from "../store";
import { legs } from "./tables";
import { removeEvents } from "../events/store";
import { events } from "../events/tables";
import { firstConflicts, outlineOf } from "../writing/edits";
import { requireFreeId, requireNeverUsed, requireWasDeleted } from "../writing/recordIds";
import type { MemberWrite } from "../writing/writeTour";

const LAST_SORT_INDEX = 2 ** 31 - 1;

const eventsOfLeg = ({ tx, tour }: MemberWrite, id: string) => findEvents(tx, tour.id, eq(events.legId, id));

async function peopleInLeg(write: MemberWrite, id: string): Promise<string[]> {
  return (await eventsOfLeg(write, id)).flatMap((event) => event.connectedUserIds);
}

async function visibleLeg(write: MemberWrite, id: string): Promise<Stamped<Leg> | null> {
  const { tx, tour, viewer } = write;
  const [current] = await stampedLeg(tx, { tourId: tour.id, id });
  if (!current) return null;
  const mayKnow = may(viewer.role, "seeEverything") || (await peopleInLeg(write, id)).includes(viewer.userId);
  if (!mayKnow) throw new Refusal("not_found");
  return current;
}

async function placeForNewLeg({ tx, tour }: MemberWrite): Promise<number> {
  const others = await legOutlines(tx, { tourId: tour.id });
  if (others.length >= LIMITS.legsPerTour) throw new Refusal("too_many_legs");
  return Math.min(Math.max(-1, ...others.map((leg) => leg.sortIndex)) + 1, LAST_SORT_INDEX);
}

async function storeSpan(write: MemberWrite): Promise<void> {
  await storeSummary(write, spanOf(await legOutlines(write.tx, { tourId: write.tour.id })));
}

export async function saveLeg(
  write: MemberWrite,
  id: string,
  request: LateChecked<LegEdit>,
): Promise<{ leg: Leg; conflicts: Conflict[] }> {
  const { tx, tour, viewer, author, cursor } = write;
  const { editId, set } = outlineOf(request.body);
  const current = await visibleLeg(write, id);
  if (!current) await requireNeverUsed(write, id, { isAdding: "city" in set, ifDeleted: "leg_deleted" });

  const repeated = await firstConflicts(write, editId);
  if (repeated && current) return { leg: current.record, conflicts: repeated };
  if (repeated) throw new Refusal("not_found");

  requirePermission(viewer.role, "plan");
  requireActive(tour.status);
  const edit = validBody(request);
  if (!current) await requireFreeId(write, id);
  const sortIndex = current?.record.sortIndex ?? (await placeForNewLeg(write));
  const defaults = { timezone: tour.defaultTimezone, sortIndex };
  const decision = editLeg({ id, tourId: tour.id, current, defaults, edit, author, arrivedAt: write.now });
  const { record, stamps, changed, conflicts } = decision;

  const row = { ...record, stamps, changedAt: cursor };
  await tx
    .insert(legs)
    .values(row)
    .onConflictDoUpdate({ target: [legs.id, legs.tourId], set: changed ? row : { stamps } });
  write.remember(edit.editId, conflicts);
  if (changed) {
    write.touch("legs");
    if (current) write.tellPromoters(await peopleInLeg(write, id));
    await storeSpan(write);
  }
  return { leg: record, conflicts };
}

export async function deleteLeg(write: MemberWrite, id: string): Promise<void> {
  const current = await visibleLeg(write, id);
  if (!current) await requireWasDeleted(write, id);
  requirePermission(write.viewer.role, "plan");
  if (!current) return;
  requireActive(write.tour.status);
  await removeEvents(write, await eventsOfLeg(write, id));
  await write.tx.delete(legs).where(and(eq(legs.tourId, write.tour.id), eq(legs.id, id)));
  await write.markDeleted([id]);
  await storeSpan(write);
}
