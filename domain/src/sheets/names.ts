import { cleanCell, remembering, withoutTba } from "./cells";
import { isLabel, NOBODY_LABEL } from "./labels";
import { NOBODY_ID } from "../crew/nobody";
import { LIMITS } from "../limits";
import { crewIdsOf, withParties, type Attendance } from "../parties/roster";
import { wordsOf } from "../places/searchKey";
import { groupedBy } from "../review/grouped";
import type { TourCopy } from "../schemas/tourRead";

/** `isStated` is false where no name was understood: a new event is then nobody's, and a known one keeps its people. */
export type Who = Attendance & { unknownNames: string[]; isStated: boolean };

const EVERYONE = /^(?:all|all part(?:y|ies)|every(?:one|body)|both|전체|전원|모두|공통)$/i;
const SEPARATOR = /([\n,;/&+·]| and )/i;
/** A name in quotes is taken to the letter, as a party that is called "All" has to be. */
const QUOTED = /(?:^|\n|, )"(.+?)"(?=,|\n|$)/;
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

  type Meaning = NonNullable<ReturnType<typeof lookUp>> | { unknown: string } | "everyone";

  function meaningsIn(text: string): Meaning[] {
    // The names stand at the even places, with their separators between them.
    const pieces = text.split(SEPARATOR);
    const meanings: Meaning[] = [];
    for (let at = 0; at < pieces.length; at += 2) {
      const name = withoutTba(pieces[at] ?? "").trim();
      if (!name) continue;
      const tries = Array.from({ length: MOST_PARTS }, (_, more) =>
        at + 2 * more < pieces.length
          ? lookUp(withoutTba(pieces.slice(at, at + 2 * more + 1).join("")))
          : undefined,
      );
      const more = tries.findLastIndex(Boolean);
      const found = tries[more];
      if (found) meanings.push(found);
      else if (EVERYONE.test(name)) meanings.push("everyone");
      else if (!isLabel(name, NOBODY_LABEL)) meanings.push({ unknown: name });
      at += 2 * Math.max(0, more);
    }
    return meanings;
  }

  return remembering((text) => {
    const meanings = text
      .split(QUOTED)
      .flatMap((part, at) => (at % 2 ? [lookUp(part) ?? { unknown: part }] : meaningsIn(part)));
    const [partyIds, userIds, unknown] = [new Set<string>(), new Set<string>(), new Set<string>()];
    for (const meaning of meanings.filter((one) => one !== "everyone"))
      if ("unknown" in meaning) unknown.add(meaning.unknown.slice(0, LIMITS.name));
      else (meaning.isParty ? partyIds : userIds).add(meaning.id);

    const unknownNames = [...unknown];
    if (meanings.includes("everyone"))
      return { partyIds: [], connectedUserIds: [], unknownNames, isStated: true };
    const isStated = partyIds.size + userIds.size > 0;
    const connectedUserIds = isStated || !text ? [...userIds] : [NOBODY_ID];
    return {
      ...withParties({ partyIds: [], connectedUserIds }, [...partyIds], roster),
      unknownNames,
      isStated,
    };
  });
}

const readWithoutCrew = createNameReader({ parties: [], members: [] });

/** A name as it must stand in a cell to be read as itself, also in a tour that lacks it. */
export function asOneName(name: string): string {
  const isPlain = readWithoutCrew(cleanCell(name)).unknownNames[0] === name && wordsOf(name).length > 0;
  return isPlain ? name : `"${name}"`;
}
