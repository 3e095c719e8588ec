import { maySeeEvent } from "@lobbycall/domain/access/visibility";
import { isRemoval } from "@lobbycall/domain/changes/feed";

import type { Db } from "../../platform/db/db";
import type { Access } from "../../tour/access";
import { readChanges } from "../../tour/changes/queries";
import type { urgentNotices } from "../../tour/changes/tables";
import { findEvent } from "../../tour/events/queries";

export type UrgentNotice = typeof urgentNotices.$inferSelect;

/** How much of its event a mail may tell: all, its title and day, or nothing but that there was one. */
export type Disclosure = "all" | "title" | "nothing";

/**
 * Judges a notice by what the promoter may see as the mail leaves, not when the notice was made.
 * `unseen` are all their notices that still wait, oldest first. Null if this one is not to be mailed.
 */
export async function disclosureToPromoter(
  db: Db,
  { tour, viewer }: Access,
  notice: UrgentNotice,
  unseen: UrgentNotice[],
): Promise<Disclosure | null> {
  const { eventId, news } = notice;
  const event = await findEvent(db, tour.id, eventId);
  if (event && maySeeEvent(viewer, event)) return news.urgency === "lost" ? null : "all";

  // Someone who has yet to hear that an event is theirs need not hear that it is not.
  const first = unseen.find((other) => other.eventId === eventId)?.news.urgency;
  if (first === "added" || first === "gained") return null;
  if (news.urgency !== "removed") return news.urgency === "lost" ? "nothing" : null;
  const { changes } = await readChanges(db, { tourId: tour.id, promoterId: viewer.userId, eventId });
  return changes.some(isRemoval) ? "title" : null;
}
