import { withOwnIds } from "./concern";
import { isRemoval } from "./feed";
import type { Scope } from "../day/day";
import type { Itinerary } from "../day/itinerary";
import { compareEvents, compareText } from "../day/order";
import type { ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";
import { dateOf } from "../time/dates";

type Moving = Pick<ChangeEntry, "field" | "oldValue" | "newValue" | "alsoReplaced">;

/** The day from which an entry moved its event, if it did. */
export function dayBefore({ field, oldValue, newValue, alsoReplaced }: Moving): string | null {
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

/** The entries of a day's deleted events that are not back: mine first, each in its order. */
export function removedFrom(
  date: string,
  entries: ChangeEntry[],
  { isMine, members }: Pick<Itinerary, "isMine" | "members">,
  scope: Scope,
): ChangeEntry[] {
  const restored = new Set(entries.flatMap(({ restoredFrom }) => restoredFrom ?? []));
  const removals = entries
    .filter((entry) => isRemoval(entry) && entry.eventDate === date && !restored.has(entry.eventId ?? ""))
    .sort((a, b) => compareText(a.alsoReplaced?.startLocal ?? "", b.alsoReplaced?.startLocal ?? ""));
  if (removals.length === 0) return [];
  const toOwnIds = withOwnIds(members);
  // A promoter's entry, or one of release 1.0, names no people and so counts as everyone's.
  const wasMine = ({ alsoReplaced }: ChangeEntry) =>
    isMine({ connectedUserIds: toOwnIds(alsoReplaced?.connectedUserIds ?? []) });
  return [
    ...removals.filter(wasMine),
    ...removals.filter((entry) => scope === "everyone" && !wasMine(entry)),
  ];
}
