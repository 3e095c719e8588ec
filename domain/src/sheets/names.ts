import { remembering } from "./cells";
import { LIMITS } from "../limits";
import { crewIdsOf, withParties, type Attendance } from "../parties/roster";
import { wordsOf } from "../places/searchKey";
import { groupedBy } from "../review/grouped";
import type { TourCopy } from "../schemas/tourRead";

/** `isStated` is false where no name was understood, so that nothing is known of who is on the event. */
export type Who = Attendance & { unknownNames: string[]; isStated: boolean };

const EVERYONE = /^(?:all|all part(?:y|ies)|every(?:one|body)|both|전체|전원|모두|공통)$/i;
const SEPARATOR = /([\n,;/&+·]| and )/i;
const PARTY_WORDS = /\b(?:party|team|group|mrs?|ms)\b|(?<=\S) ?[팀조]$/gi;
/** "Smith, Jones & Co" is one name of three parts. */
const MOST_PARTS = 4;

/** "PARK/MINA" is Mina Park. */
const keyOf = (name: string) => wordsOf(name).sort().join("") || name.trim();
/** "A" is the A party. */
const shortKeyOf = (name: string) => keyOf(name.trim().replace(PARTY_WORDS, ""));

/** Reads a cell of names as the tour's parties and people. A name that two people have means neither. */
export function createNameReader(roster: Pick<TourCopy, "parties" | "members">): (text: string) => Who {
  const crew = crewIdsOf(roster.members);
  const parties = roster.parties.map(({ id, name }) => ({ id, name, isParty: true }));
  const people = roster.members
    .filter(({ userId }) => crew.has(userId))
    .flatMap(({ userId: id, displayName, ticketName, email }) =>
      [displayName, ticketName, email].flatMap((name) => (name ? { id, name, isParty: false } : [])),
    );
  const indexes = [keyOf, shortKeyOf].flatMap((key) =>
    [parties, people].map((named) => ({ key, byKey: groupedBy(named, ({ name }) => key(name)) })),
  );

  function lookUp(name: string) {
    const found = indexes.map(({ key, byKey }) => byKey.get(key(name))).find(Boolean);
    return found?.every(({ id }) => id === found[0].id) ? found[0] : undefined;
  }

  return remembering((text) => {
    // The names stand at the even places, with their separators between them.
    const pieces = text.split(SEPARATOR);
    const [partyIds, userIds, unknown] = [new Set<string>(), new Set<string>(), new Set<string>()];
    let isEveryones = false;
    for (let at = 0; at < pieces.length; at += 2) {
      const name = pieces[at]?.trim() ?? "";
      if (!name) continue;
      const tries = Array.from({ length: MOST_PARTS }, (_, more) =>
        at + 2 * more < pieces.length ? lookUp(pieces.slice(at, at + 2 * more + 1).join("")) : undefined,
      );
      const more = tries.findLastIndex(Boolean);
      const found = tries[more];
      if (found) (found.isParty ? partyIds : userIds).add(found.id);
      else if (EVERYONE.test(name)) isEveryones = true;
      else unknown.add(name.slice(0, LIMITS.name));
      at += 2 * Math.max(0, more);
    }
    if (isEveryones) return { partyIds: [], connectedUserIds: [], unknownNames: [], isStated: true };
    const attendance = withParties({ partyIds: [], connectedUserIds: [...userIds] }, [...partyIds], roster);
    return { ...attendance, unknownNames: [...unknown], isStated: partyIds.size + userIds.size > 0 };
  });
}
