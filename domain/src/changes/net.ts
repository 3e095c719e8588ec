import { isCancelled } from "../flights/status";
import type { ChangedField, ChangeEntry } from "../schemas/change";
import type { TourEvent } from "../schemas/event";

type Step = Pick<ChangeEntry, "field" | "oldValue" | "newValue" | "changedAt">;

/**
 * What some entries of one field add up to. `isBack`: it ends as it began, and was something else for `awayMs`.
 * `lastOther` is the value before the present one.
 */
export type NetChange = Omit<Step, "changedAt"> & {
  isBack: boolean;
  awayMs: number;
  lastOther: string | null;
};

/** For the entries of one event, newest first. */
export function netChanges(entries: Step[]): NetChange[] {
  const net = new Map<ChangedField, NetChange>();
  const replacedAt = new Map<ChangedField, number>();
  for (const { field, oldValue, newValue, changedAt } of entries) {
    const change = net.get(field);
    const madeAt = Date.parse(changedAt);
    if (change) {
      change.oldValue = oldValue;
      // Adding one file and deleting another also leads from nothing to nothing.
      change.isBack = oldValue === change.newValue && field !== "document";
      if (newValue !== change.newValue) change.awayMs += (replacedAt.get(field) ?? madeAt) - madeAt;
    } else net.set(field, { field, oldValue, newValue, isBack: false, awayMs: 0, lastOther: oldValue });
    replacedAt.set(field, madeAt);
  }
  return [...net.values()];
}

/** A flight's status goes without an entry when its event becomes another flight, so the last entry may be of the old one. */
export function isOfFormerFlight(
  { field, newValue }: Pick<Step, "field" | "newValue">,
  present: TourEvent | undefined,
): boolean {
  return (
    field === "flightStatus" &&
    JSON.parse(newValue ?? "{}").status !== (present?.flightStatus?.status ?? "unknown")
  );
}

/** Whether an entry gives a start or a status that its event no longer has. */
export function isOutdated(entry: Step, present: TourEvent): boolean {
  const { field, newValue } = entry;
  if (field === "cancelled") return newValue !== String(present.cancelled);
  if (field === "startLocal" || field === "date") return newValue !== present[field] || isCancelled(present);
  return isOfFormerFlight(entry, present);
}

/** For the entries of one event, newest first: the saves that a later one took back, whose reasons would mislead. */
export function savesTakenBack(entries: Step[]): Set<string> {
  const undone = netChanges(entries).flatMap(({ field, newValue, isBack }) =>
    isBack || field === "cancelled"
      ? entries.filter((entry) => entry.field === field && entry.newValue !== newValue)
      : [],
  );
  return new Set(undone.map(({ changedAt }) => changedAt));
}

/** Entries, newest first, by their event. One that was deleted and restored is the same event under its new id. */
export function byPresentEvent<Entry extends Pick<ChangeEntry, "eventId"> & { restoredFrom?: string | null }>(
  entries: Entry[],
): Map<string, Entry[]> {
  const presentIds = new Map<string, string>();
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    if (entry.eventId === null) continue;
    const id = presentIds.get(entry.eventId) ?? entry.eventId;
    if (entry.restoredFrom) presentIds.set(entry.restoredFrom, id);
    const group = groups.get(id) ?? [];
    group.push(entry);
    groups.set(id, group);
  }
  return groups;
}
