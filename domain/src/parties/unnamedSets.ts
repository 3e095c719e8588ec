import { crewIdsOf } from "./roster";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import type { TourEvent } from "../schemas/event";
import type { TourCopy } from "../schemas/tourRead";

export type UnnamedSet = {
  userIds: string[];
  /** Those on all its events who have left the tour. A party keeps their places, for whoever replaces them. */
  vacantIds: string[];
  events: TourEvent[];
};

/** The sets of crew that events name one by one, the most used first. */
export function unnamedSets({ events, members }: Pick<TourCopy, "events" | "members">): UnnamedSet[] {
  const crew = crewIdsOf(members);
  const known = new Set([NOBODY_ID, ...crew, ...promoterIdsOf(members)]);
  const sets = new Map<string, UnnamedSet>();
  for (const event of events) {
    const { partyIds, connectedUserIds } = event;
    if (partyIds.length > 0 || connectedUserIds.length === 0) continue;
    const userIds = connectedUserIds.filter((id) => crew.has(id)).sort();
    if (userIds.length === 0) continue;
    const key = userIds.join();
    const set = sets.get(key) ?? {
      userIds,
      vacantIds: connectedUserIds.filter((id) => !known.has(id)),
      events: [],
    };
    set.vacantIds = set.vacantIds.filter((id) => connectedUserIds.includes(id));
    set.events.push(event);
    sets.set(key, set);
  }
  return [...sets.values()].sort((a, b) => b.events.length - a.events.length);
}
