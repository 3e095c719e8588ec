import { heldEntries } from "./concern";
import { LIMITS } from "../limits";
import { isRemoval } from "./feed";
import { TIME_AND_PLACE_FIELDS } from "./marks";
import { firstEntries } from "./page";
import type { ChangeEntry } from "../schemas/change";
import type { TourCopy } from "../schemas/tourRead";
import { dateOf, shiftDate } from "../time/dates";

/** The first date whose events can still lie ahead, in any zone and when listed under the night before. */
export function firstOpenDate(cursor: string): string {
  return shiftDate(dateOf(cursor), -1);
}

/** For each event, the entry that cancelled it, unless a newer one of these took that back. */
function standingCancellations(newestFirst: ChangeEntry[]): ChangeEntry[] {
  const latest = new Map<string | null, ChangeEntry>();
  for (const entry of newestFirst)
    if (entry.field === "cancelled" && !latest.has(entry.eventId)) latest.set(entry.eventId, entry);
  return [...latest.values()].filter(({ newValue }) => newValue === "true");
}

export const byNewest = (a: ChangeEntry, b: ChangeEntry) => Date.parse(b.changedAt) - Date.parse(a.changedAt);

const isMarking = (entry: ChangeEntry) =>
  TIME_AND_PLACE_FIELDS.includes(entry.field) || isRemoval(entry) || entry.restoredFrom !== null;

/**
 * Of the entries behind the newest page, those that a device still needs: a moved pickup must keep its
 * "was 08:00" although the manager went on to upload 200 tickets, and a cancelled show its reason.
 * Newest first, in and out.
 */
export function stillMarking(behindThePage: ChangeEntry[], cursor: string): ChangeEntry[] {
  const from = firstOpenDate(cursor);
  const marking = behindThePage
    // From an erasure, a device that was away learns what to clear from its outbox.
    .filter((entry) => (entry.eventDate >= from && isMarking(entry)) || entry.field === "erased");
  return [
    ...firstEntries(marking, LIMITS.changesPerPage),
    ...firstEntries(standingCancellations(behindThePage), LIMITS.earlierCancellations),
  ].sort(byNewest);
}

/**
 * Who cancelled an event, when and why, also if that was before it was deleted and restored. A promoter who was
 * connected to it afterwards has no such entry.
 */
export function cancellationOf(
  copy: Pick<TourCopy, "changes" | "earlierChanges">,
  eventId: string,
): ChangeEntry | undefined {
  const ofEvent = heldEntries(copy).filter((entry) => entry.eventId === eventId);
  const formerId = ofEvent.find(({ restoredFrom }) => restoredFrom)?.restoredFrom;
  if (formerId && !ofEvent.some(({ field }) => field === "cancelled")) return cancellationOf(copy, formerId);
  return standingCancellations(ofEvent.sort(byNewest))[0];
}
