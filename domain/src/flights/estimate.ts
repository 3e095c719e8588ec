import type { EventFields } from "../schemas/event";
import { dateOf, HOUR, shiftDate } from "../time/dates";
import { toInstant, toLocal } from "../time/zones";

/** A flight leaves little before its time, but can leave many hours after it. */
const MOST_EARLY = 3 * HOUR;

/** The local date and time that a departure board means by "00:40". */
export function estimateFor(
  { date, startLocal, timezone }: Pick<EventFields, "date" | "startLocal" | "timezone">,
  time: string,
): string {
  if (!startLocal) return `${date}T${time}`;
  const earliest = toLocal(toInstant(startLocal, timezone) - MOST_EARLY, timezone);
  const sameDay = `${dateOf(earliest)}T${time}`;
  return sameDay >= earliest ? sameDay : `${shiftDate(dateOf(earliest), 1)}T${time}`;
}
