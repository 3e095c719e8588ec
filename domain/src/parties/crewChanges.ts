import { withMembers } from "./moves";
import { except } from "./roster";
import type { Stamped } from "../edits/merge";
import type { Party } from "../schemas/party";

// What a change in the crew does to its parties. Each returns only the parties that change.

type Parties = Stamped<Party>[];
/** `cursor` is the tour's after this write. */
type Moment = { now: number; cursor: string };

const stampAt = ({ now, cursor }: Moment) => ({
  madeAt: now,
  writtenAt: Date.parse(cursor),
  sessionId: "",
  name: null,
});

const holding = (parties: Parties, userId: string) =>
  parties.filter(({ record }) => record.userIds.includes(userId));

/** `isBack`: they had left the tour, and also return to the parties in which nobody has replaced them. */
export type Newcomer = { userId: string; partyIds: string[]; isBack?: boolean };

export function joinParties(
  parties: Parties,
  { userId, partyIds, isBack }: Newcomer,
  moment: Moment,
): Parties {
  return parties
    .filter(({ record }) => (record.userIds.includes(userId) ? isBack : partyIds.includes(record.id)))
    .map(({ record, stamps }) => {
      const others = except(record.userIds, [userId]);
      return withMembers(
        { record: { ...record, userIds: others }, stamps },
        [...others, userId],
        stampAt(moment),
      );
    });
}

export function leaveParties(parties: Parties, userId: string, moment: Moment): Parties {
  return holding(parties, userId).map((party) =>
    withMembers(party, except(party.record.userIds, [userId]), stampAt(moment)),
  );
}

/** An account takes the place of the id that stood for it, which is no move. */
export function passParties(parties: Parties, from: string, to: string): Parties {
  return holding(parties, from).map(({ record, stamps }) => ({
    record: { ...record, userIds: [...new Set(record.userIds.map((id) => (id === from ? to : id)))] },
    stamps,
  }));
}
