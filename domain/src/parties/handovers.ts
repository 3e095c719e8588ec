import { except } from "./roster";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import { isOver } from "../day/over";
import type { Party } from "../schemas/party";
import type { TourCopy } from "../schemas/tourRead";

// A party has no dates, so a replacement from a later day is in it at once. Only its events show who travels until then.

/** `outgoing` are with the party up to `lastDate`, and `incoming` from `firstDate`. It has no event in between. */
type Handover = { lastDate: string; firstDate: string; outgoing: string[]; incoming: string[] };
type Tour = Pick<TourCopy, "events" | "legs" | "parties" | "members">;

export type PartiesOn = (date: string) => Party[];

function handoversOf(party: Party, { events, legs, members }: Tour, now: number): Handover[] {
  // A stay can have both people, and another party can bring either.
  const coming = events
    .filter(
      ({ partyIds, type }) => partyIds.length === 1 && partyIds[0] === party.id && type !== "hotel_checkin",
    )
    .filter((event) => !isOver(event, legs, now));
  const dates = [...new Set(coming.map(({ date }) => date))].sort();
  const listsWhere = (counts: (date: string) => boolean) =>
    coming.filter(({ date }) => counts(date)).map(({ connectedUserIds }) => connectedUserIds);

  const atFirst = listsWhere((date) => date === dates[0])[0] ?? [];
  let onAllSoFar = except(atFirst, [...party.userIds, ...promoterIdsOf(members), NOBODY_ID]);
  let onNoneSoFar = party.userIds;
  return dates.flatMap((lastDate, index) => {
    const firstDate = dates[index + 1];
    if (!firstDate || onAllSoFar.length === 0 || onNoneSoFar.length === 0) return [];
    const lists = listsWhere((date) => date === lastDate);
    onAllSoFar = onAllSoFar.filter((id) => lists.every((list) => list.includes(id)));
    onNoneSoFar = except(onNoneSoFar, lists.flat());
    const nextDay = listsWhere((date) => date === firstDate).flat();
    const incoming = onNoneSoFar.filter((id) => nextDay.includes(id));
    const outgoing =
      incoming.length > 0 ? except(onAllSoFar, listsWhere((date) => date > lastDate).flat()) : [];
    return outgoing.length > 0 ? { lastDate, firstDate, outgoing, incoming } : [];
  });
}

/**
 * Gives the parties as they travel on a day, with those whose replacement has yet to start. A day that could be
 * either one's has both, so that neither misses a call.
 */
export function partiesByDay(tour: Tour, now: number): PartiesOn {
  const all = tour.parties.map((party) => ({ party, handovers: handoversOf(party, tour, now) }));
  return (date) =>
    all.map(({ party, handovers }) => {
      const ahead = handovers.filter(({ firstDate }) => date < firstDate);
      const incoming = ahead.flatMap((one) => (date <= one.lastDate ? one.incoming : []));
      return {
        ...party,
        userIds: [...except(party.userIds, incoming), ...ahead.flatMap((one) => one.outgoing)],
      };
    });
}
