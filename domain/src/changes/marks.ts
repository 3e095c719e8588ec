import { isUnseen, type FeedReader } from "./feed";
import { netChanges } from "./net";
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

/**
 * How an event differs from what I last knew, and any time or place that changed at short notice. What went back to
 * where it began is in `undone`, with its value in between, which I may have read without opening the event.
 */
export function marksOf(
  event: TourEvent,
  newestFirst: ChangeEntry[],
  reader: FeedReader,
  now: number,
): { marks: Marks; undone: Marks } {
  const entries = newestFirst.filter(({ eventId, field }) => eventId === event.id && field !== "erased");
  // After 08:00, 06:30 and 07:00, "30 min later" would make someone late who only ever knew 08:00.
  const wasLater = ({ field, oldValue }: ChangeEntry) =>
    field === "startLocal" && (oldValue ?? "") > (event.startLocal ?? "");
  const marks: Marks = {};
  const undone: Marks = {};
  for (const field of new Set(entries.map((entry) => entry.field))) {
    const steps = entries.filter((entry) => entry.field === field);
    const known = steps.findIndex((entry) => !isUnseen(entry, reader));
    const [unseen] = netChanges(known < 0 ? steps : steps.slice(0, known));
    const recent = steps.filter((entry) => isShortNotice(entry, event, now));
    const [late] = netChanges(recent.slice(0, 2));
    const change = unseen ?? late;
    // My own edit has no entry until it reaches the server.
    const isMovedOn = (field === "startLocal" || field === "date") && event[field] !== change?.newValue;
    if (change?.isBack && isMovedOn) marks[field] = change.newValue;
    else if (change?.isBack) undone[field] = change.lastOther;
    else if (change) marks[field] = (unseen ?? recent.find(wasLater) ?? recent[0] ?? change).oldValue;
  }
  return { marks, undone };
}
