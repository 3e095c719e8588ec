import { compareEvents } from "../day/order";
import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { dateOf } from "../time/dates";

function dayBefore({ field, oldValue, newValue, alsoReplaced }: ChangeEntry): string | null {
  if (field !== "startLocal") return field === "date" ? oldValue : null;
  // An entry of release 1.0 has only the two starts, and a night bus is not listed under the day of its start.
  const isOtherDay = oldValue && newValue && dateOf(oldValue) !== dateOf(newValue);
  return alsoReplaced?.date ?? (isOtherDay ? dateOf(oldValue) : null);
}

/** The events that were on a day and are now on another, in order. */
export function movedAwayFrom(
  date: string,
  entries: ChangeEntry[],
  byId: ReadonlyMap<string, TourEvent>,
): TourEvent[] {
  const moved = entries
    .filter((entry) => dayBefore(entry) === date)
    .flatMap(({ eventId }) => byId.get(eventId ?? "") ?? []);
  return [...new Set(moved)].filter((event) => event.date !== date).sort(compareEvents);
}
