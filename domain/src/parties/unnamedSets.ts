import { crewIdsOf, except } from "./roster";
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
  const noTravellers = [NOBODY_ID, ...promoterIdsOf(members)];
  const sets = new Map<string, UnnamedSet>();
  for (const event of events) {
    const { partyIds, connectedUserIds } = event;
    const userIds = partyIds.length > 0 ? [] : connectedUserIds.filter((id) => crew.has(id)).sort();
    if (userIds.length === 0) continue;
    const key = userIds.join();
    const set = sets.get(key) ?? {
      userIds,
      vacantIds: except(connectedUserIds, [...userIds, ...noTravellers]),
      events: [],
    };
    set.vacantIds = set.vacantIds.filter((id) => connectedUserIds.includes(id));
    set.events.push(event);
    sets.set(key, set);
  }
  return [...sets.values()].sort((a, b) => b.events.length - a.events.length);
}
