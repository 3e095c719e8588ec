import { isUnseen, type FeedReader } from "./feed";
import { entryNamesOf, fieldsWhere } from "../events/fields";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { DAY, HOUR, MINUTE } from "../time/dates";
import { endInstant } from "../time/eventTimes";
import { toInstant } from "../time/zones";

export const PLACE_FIELDS: ChangedField[] = entryNamesOf(fieldsWhere("urgent", "place"));
export const TIME_AND_PLACE_FIELDS: ChangedField[] = entryNamesOf(fieldsWhere("urgent", "time", "place"));

/** Someone who glanced at the feed at midnight still has the old time in their head at dawn. */
const SHORT_NOTICE = 48 * HOUR;
/** The mark lasts as long as a late person may still be reading the card. */
const AFTERMATH = 30 * MINUTE;

/** For each marked field, the value that it had. A new event is marked under `event`. */
export type Marks = Partial<Record<ChangedField, string | null>>;

function isShortNotice(entry: ChangeEntry, event: TourEvent, now: number): boolean {
  if (!TIME_AND_PLACE_FIELDS.includes(entry.field)) return false;
  const start = toInstant(event.startLocal ?? `${event.date}T00:00`, event.timezone);
  const end = endInstant(event) ?? (event.startLocal ? start : start + DAY);
  return now < end + AFTERMATH && Date.parse(entry.changedAt) >= start - SHORT_NOTICE;
}

/** What to mark on an event: all that I have not seen, and a time or place changed at short notice. */
export function marksOf(
  event: TourEvent,
  newestFirst: ChangeEntry[],
  reader: FeedReader,
  now: number,
): Marks {
  const marks: Marks = {};
  const present: Marks = {};
  for (const entry of newestFirst) {
    if (entry.eventId !== event.id || entry.field === "erased") continue;
    const { field, oldValue, newValue } = entry;
    const isLatest = !(field in present);
    if (isLatest) present[field] = newValue;
    // Going back through the unseen entries ends on the value that I last saw.
    const isMarked = isUnseen(entry, reader) || (isLatest && isShortNotice(entry, event, now));
    if (isMarked && (isLatest || oldValue !== present[field])) marks[field] = oldValue;
  }
  return marks;
}
