import { LIMITS } from "../limits";
import { isRemoval } from "./feed";
import { TIME_AND_PLACE_FIELDS } from "./marks";
import type { ChangeEntry } from "../schemas/change";
import { dateOf, shiftDate } from "../time/dates";

/** The first date whose events can still lie ahead, in any zone and when listed under the night before. */
export function firstOpenDate(cursor: string): string {
  return shiftDate(dateOf(cursor), -1);
}

/**
 * Of the entries behind the newest page, those that a device still needs: a moved pickup must keep its
 * "was 08:00" although the manager went on to upload 200 tickets. Newest first, in and out.
 */
export function stillMarking(behindThePage: ChangeEntry[], cursor: string): ChangeEntry[] {
  const from = firstOpenDate(cursor);
  return behindThePage
    .filter(
      (entry) => entry.eventDate >= from && (TIME_AND_PLACE_FIELDS.includes(entry.field) || isRemoval(entry)),
    )
    .slice(0, LIMITS.changesPerPage);
}
