import { areWrittenAsOne, mayBeName, splitIntoWords, TITLES, type Word } from "./nameWords";
import type { Member } from "../schemas/member";

export type Named = Pick<Member, "userId" | "displayName" | "email" | "ticketName">;

/** `nickname` is a name of one word, and `givenName` the first word of a longer one. */
type Alias = { userId: string; by: "ticketName" | "name" | "nickname" | "givenName" };

/** One place in a text that names someone. `from` and `to` count words. */
export type Mention = Alias & {
  from: number;
  to: number;
  /** False where the name seems to go on, as "KIM/MIN" does in "KIM/MIN JUN". */
  isWhole: boolean;
  /** Written with a slash, as airlines write a passenger, and nobody writes the person who booked. */
  isPassenger: boolean;
};

type Index = { aliases: Map<string, Alias[]>; beginnings: Set<string> };

const KOREAN_NAME = /^[가-힣]{3,4}$/;
const NAME_WITHOUT_SPACES = /^\p{Lo}{3,}$/u;
const TITLE_AT_END = new RegExp(`(${TITLES.join("|")})$`);

export const isFullName = ({ by }: Alias) => by === "ticketName" || by === "name";

function partsOf(name: string): string[] {
  const parts = name
    .normalize("NFKC")
    .replace(/\(.*?\)/g, " ")
    .split(/[\s/,._]+/);
  return parts.filter((part) => /\p{L}/u.test(part) && !TITLES.includes(part.toLowerCase()));
}

/** Without spaces, starting from each part in turn, so that the family name may come first or last. */
function keysOf(parts: string[]): string[] {
  return parts.flatMap((_, first) => {
    const words = splitIntoWords([...parts.slice(first), ...parts.slice(0, first)].join(" "));
    return [0, 1].map((way) => words.map(({ spellings }) => spellings[way]).join(""));
  });
}

function namesOf({ displayName, email, ticketName }: Named): [Alias["by"], string[]][] {
  const parts = partsOf(displayName ?? email?.replace(/\d*@.*/, "") ?? "");
  const joined = parts.join("");
  const onTickets: [Alias["by"], string[]] = ["ticketName", partsOf(ticketName ?? "")];
  if (parts.length < 2 && !NAME_WITHOUT_SPACES.test(joined)) return [onTickets, ["nickname", parts]];
  // A family name alone is too often another word, as in "Hyde Park".
  return [
    onTickets,
    ["name", parts],
    ["givenName", KOREAN_NAME.test(joined) ? [joined.slice(-2)] : parts.slice(0, 1)],
  ];
}

const indexes = new WeakMap<Named[], Index>();

function indexOf(people: Named[]): Index {
  const known = indexes.get(people);
  if (known) return known;
  const index: Index = { aliases: new Map(), beginnings: new Set() };
  for (const person of people) {
    for (const [by, parts] of namesOf(person)) {
      for (const key of new Set(keysOf(parts).filter(({ length }) => length > 1))) {
        index.aliases.set(key, [...(index.aliases.get(key) ?? []), { userId: person.userId, by }]);
        for (let length = 1; length <= key.length; length++) index.beginnings.add(key.slice(0, length));
      }
    }
  }
  indexes.set(people, index);
  return index;
}

function goesOn(words: Word[], edge: number, step: 1 | -1): boolean {
  const [own, neighbour] = [words[edge], words[edge + step]];
  if (!own || !neighbour || !mayBeName(neighbour)) return false;
  return step === 1 ? areWrittenAsOne(own, neighbour) : areWrittenAsOne(neighbour, own);
}

function mentionsFrom(words: Word[], from: number, { aliases, beginnings }: Index): Mention[] {
  const mentions: Mention[] = [];
  let runs = ["", ""];
  let gaps = "";
  for (let to = from, word; (word = words[to]); to++) {
    const { spellings, gap } = word;
    runs = runs.map((run, way) => run + spellings[way]);
    if (to > from) gaps += gap;
    for (const run of new Set(runs)) {
      const exact = aliases.get(run);
      const named = exact ?? aliases.get(run.replace(TITLE_AT_END, ""))?.filter(isFullName);
      if (!named) continue;
      const isOpen = goesOn(words, from, -1) || (exact && goesOn(words, to, 1)) || gaps.includes("\n");
      const place = { from, to, isWhole: !isOpen, isPassenger: gaps.includes("/") };
      mentions.push(...named.map((alias) => ({ ...alias, ...place })));
    }
    if (!runs.some((run) => beginnings.has(run))) break;
  }
  return mentions;
}

/**
 * Whom a page or a file's name names. Case, accents, spacing, titles and the order of family and given name make no
 * difference, but every letter must be there and no more: KIM/MINJUNG is not Minjun Kim. Nothing is romanised.
 */
export function findMentions(text: string, people: Named[]): Mention[] {
  const index = indexOf(people);
  const words = splitIntoWords(text);
  const all = words.flatMap((_, from) => mentionsFrom(words, from, index));
  const isWithin = (inner: Mention, outer: Mention) =>
    outer.from <= inner.from && inner.to <= outer.to && outer.to - outer.from > inner.to - inner.from;
  return all.filter((one) => !all.some((other) => other.userId !== one.userId && isWithin(one, other)));
}

/** A full name that ends where it should, and that nobody else goes by. */
export function isCertain(mention: Mention, all: Mention[]): boolean {
  const isNamesake = ({ userId, from }: Mention) => userId !== mention.userId && from === mention.from;
  return isFullName(mention) && mention.isWhole && !all.some(isNamesake);
}
