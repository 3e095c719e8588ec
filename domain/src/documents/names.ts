import { endsBrokenName, goesOn, goesOnBelow, roleBefore } from "./nameContext";
import { splitIntoWords, TITLES, type Word } from "./nameWords";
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
  /** Labelled so, or written with a slash, as airlines write a passenger. */
  isPassenger: boolean;
  /** Labelled as someone else than the passenger, such as the person who booked. */
  isBystander: boolean;
};

/** `joints` counts the letters before each part of the name but the first. */
type Index = { aliases: Map<string, (Alias & { joints: number[] })[]>; beginnings: Set<string> };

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
function keysOf(parts: string[]): { key: string; joints: number[] }[] {
  const words = parts.map(splitIntoWords);
  return [0, 1].flatMap((way) => {
    const spelt = words.map((part) => part.map(({ spellings }) => spellings[way]).join(""));
    return spelt.map((_, first) => {
      const turned = [...spelt.slice(first), ...spelt.slice(0, first)];
      const joints = turned.map((_, at) => turned.slice(0, at).join("").length).slice(1);
      return { key: turned.join(""), joints };
    });
  });
}

type Name = [by: Alias["by"], parts: string[]];

function formsOf(parts: string[]): Name[] {
  const joined = parts.join("");
  if (parts.length < 2 && !NAME_WITHOUT_SPACES.test(joined)) return [["nickname", parts]];
  // A family name alone is too often another word, as in "Hyde Park".
  return [
    ["name", parts],
    ["givenName", KOREAN_NAME.test(joined) ? [joined.slice(-2)] : parts.slice(0, 1)],
  ];
}

function namesOf({ displayName, email, ticketName }: Named): Name[] {
  const parts = partsOf(displayName ?? email?.replace(/\d*@.*/, "") ?? "");
  // "김민준 Minjun Kim" is one name in two scripts, and the lone word of "김민준 FOH" is none.
  const byScript = [true, false].map((wanted) => parts.filter((part) => /\p{Lo}/u.test(part) === wanted));
  const inEachScript = byScript.every(({ length }) => length > 0) ? byScript.flatMap(formsOf) : [];
  const halves = (ticketName ?? "").split("/").map(partsOf);
  return [
    ["ticketName", halves.length > 1 ? halves.map((half) => half.join(" ")) : halves.flat()],
    ...formsOf(parts),
    ...inEachScript.filter(([by]) => by !== "nickname"),
  ];
}

const indexes = new WeakMap<Named[], Index>();

function indexOf(people: Named[]): Index {
  const known = indexes.get(people);
  if (known) return known;
  const index: Index = { aliases: new Map(), beginnings: new Set() };
  for (const person of people) {
    for (const [by, parts] of namesOf(person)) {
      for (const { key, joints } of keysOf(parts).filter((one) => one.key.length > 1)) {
        index.aliases.set(key, [...(index.aliases.get(key) ?? []), { userId: person.userId, by, joints }]);
        for (let length = 1; length <= key.length; length++) index.beginnings.add(key.slice(0, length));
      }
    }
  }
  indexes.set(people, index);
  return index;
}

/** Lin An and LI/NAN have the same letters, and are two people. */
function isPartedAt(joints: number[], written: Word[], way: number): boolean {
  const breaks = written.slice(1).map(({ gap }, at) => ({
    isSlash: gap.includes("/"),
    letters: written
      .slice(0, at + 1)
      .map(({ spellings }) => spellings[way])
      .join("").length,
  }));
  const telling = breaks.some(({ isSlash }) => isSlash) ? breaks.filter(({ isSlash }) => isSlash) : breaks;
  return (
    joints.length === 0 || breaks.length === 0 || telling.some(({ letters }) => joints.includes(letters))
  );
}

function mentionsFrom(words: Word[], from: number, { aliases, beginnings }: Index): Mention[] {
  const mentions: Mention[] = [];
  let runs = ["", ""];
  let gaps = "";
  for (let to = from, word; (word = words[to]); to++) {
    const { spellings, gap } = word;
    runs = runs.map((run, way) => run + spellings[way]);
    if (to > from) gaps += gap;
    for (const [way, run] of [...new Set(runs)].entries()) {
      const exact = aliases.get(run);
      const named = exact ?? aliases.get(run.replace(TITLE_AT_END, ""))?.filter(isFullName);
      if (!named) continue;
      // Without a slash before the break, the two lines may as well be two passengers.
      const mayBeTwo = gaps.includes("\n") && !(/^[^\n]*\//.test(gaps) && endsBrokenName(words, to));
      const isLonger = exact && (goesOn(words, to, 1) || goesOnBelow(words, to, gaps.includes("/")));
      const isOpen = goesOn(words, from, -1) || isLonger || mayBeTwo;
      const role = roleBefore(words, from) ?? (gaps.includes("/") ? "passenger" : null);
      const roles = { isPassenger: role === "passenger", isBystander: role === "bystander" };
      for (const { joints, ...alias } of named)
        if (isPartedAt(joints, words.slice(from, to + 1), way))
          mentions.push({ ...alias, ...roles, from, to, isWhole: !isOpen });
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

/** A traveller's full name that ends where it should, and that nobody else goes by. */
export function isCertain(mention: Mention, all: Mention[]): boolean {
  const isNamesake = ({ userId, from }: Mention) => userId !== mention.userId && from === mention.from;
  return isFullName(mention) && mention.isWhole && !mention.isBystander && !all.some(isNamesake);
}
