import { isClosed } from "./moves";
import { except } from "./roster";
import { NOBODY_ID, promoterIdsOf } from "../crew/nobody";
import type { TourEvent } from "../schemas/event";
import type { Party } from "../schemas/party";
import type { TourCopy } from "../schemas/tourRead";
import { dateOf } from "../time/dates";
import { toLocal } from "../time/zones";

// A party has no dates, so a replacement from a later day is in it at once. Only its events show who travels until then.

/** `outgoing` are with the party up to `lastDate`, and `incoming` from `firstDate`. It has no event in between. */
type Handover = { lastDate: string; firstDate: string; outgoing: string[]; incoming: string[] };
type Tour = Pick<TourCopy, "events" | "legs" | "parties" | "members">;

export type PartiesOn = (date: string) => Party[];

type Outing = Pick<TourEvent, "date" | "connectedUserIds">;

const FROM_NOW_ON = "9999-12-31";

function handoversIn(outings: Outing[], party: Party, members: Tour["members"]): Handover[] {
  const dates = [...new Set(outings.map(({ date }) => date))].sort();
  const listsWhere = (counts: (date: string) => boolean) =>
    outings.filter(({ date }) => counts(date)).map(({ connectedUserIds }) => connectedUserIds);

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

function handoversOf(party: Party, { events, legs, members }: Tour, now: number) {
  // A stay can have both people, and another party can bring either.
  const own = events.filter(
    ({ partyIds, type }) => partyIds.length === 1 && partyIds[0] === party.id && type !== "hotel_checkin",
  );
  const coming = own.filter((event) => !isClosed(event, legs, now));
  const past = own.filter(({ date, timezone }) => date < dateOf(toLocal(now, timezone)));
  const stillThere = new Set([...party.userIds, ...coming.flatMap((event) => event.connectedUserIds)]);
  return {
    planned: handoversIn(coming, party, members),
    done: handoversIn([...past, { date: FROM_NOW_ON, connectedUserIds: [...stillThere] }], party, members),
  };
}

/**
 * Gives the parties as they travel on a day, with those whose replacement has yet to start. A day that could be
 * either one's has both, so that neither misses a call. A past day also has those replaced since.
 */
export function partiesByDay(tour: Tour, now: number): PartiesOn {
  const all = tour.parties.map((party) => ({ party, ...handoversOf(party, tour, now) }));
  return (date) =>
    all.map(({ party, planned, done }) => {
      const ahead = planned.filter(({ firstDate }) => date < firstDate);
      const since = done.filter(({ lastDate }) => date <= lastDate);
      const incoming = ahead.flatMap((one) => (date <= one.lastDate ? one.incoming : []));
      return {
        ...party,
        userIds: [...except(party.userIds, incoming), ...[...since, ...ahead].flatMap((one) => one.outgoing)],
      };
    });
}
