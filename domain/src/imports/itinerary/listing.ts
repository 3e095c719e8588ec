import { matchesIn } from "../../matchesIn";
import { findWhere, isBareStreet } from "../language/addresses";
import { isActivity } from "../language/eventTypes";
import { hasPlaceWord, isName, openingPlace } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { type Region, regionsNamed } from "../language/regions";
import type { WrittenPlace } from "../language/routes";
import { blankedOut, hasHangul, hasWords, SEPARATOR, spanOf, tidy } from "../language/text";
import type { TownFind } from "../language/towns";
import { FESTIVAL_WORDS, HEADING_WORDS, SALES_TALK, UNDECIDED } from "../language/vocabulary";

/** What the words beside a date say: "Lido, Berlin", "Austin, TX @ Mohawk w/ Trees", "Concert at St Mary's". */
export type Listing = {
  /** The words that say what happens, if any do. */
  activity: string;
  found: TownFind | null;
  /** What a text without a town says instead: "Kilbi Festival, Switzerland". */
  region: Region | null;
  place: WrittenPlace | null;
  /** Whether more than its position marks the place as one: an "at", an address, or a word such as Hall. */
  isPlainPlace: boolean;
  isTownFirst: boolean;
  /** Every part that is set like a name, in their order. */
  names: string[];
  notes: string[];
  /** Whether there are words that no rule accounts for. */
  hasOtherWords: boolean;
};

type Part = { text: string; line: number; kind: "where" | "afterAt" | "aside" | "plain" };

/** Stands where the town or the address was. */
const WHERE = "\0";
const GUESTS =
  /(?:\bw\/|\b(?:with|feat|featuring|supporting|opening for|special guests?|presented by)\b|(?<=^|\s)\+ (?=\p{L})).*?(?=[,\t\n@|(]| at | in | [-–—] |$)/giu;
const DAY_COUNT = /\b(?:day|show) #?\d+(?: of \d+)?\b:?|제? ?\d+ ?일차/gi;
const NO_VENUE =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|on|venue|today|tomorrow)$|^\w+ day$|^the$| (?:choirs?|chorus|bands?|orchestra|ensemble|team|trip)$/i;
/** Two names whose merits differ by less are as likely as each other. */
const CLEAR_LEAD = 1.5;

/** "Concert at the Lido" is two parts. "The Pavilion at Star Lake" is one name. */
function splitAtPlace(text: string, followsTown: boolean): [string, string] | [string] {
  const link = /@/.exec(text) ?? /(?:^| )(?:at|AT|At)\b/.exec(text) ?? / in (?=the |\p{Lu})/u.exec(text);
  if (!link) return [text];
  const [before, after] = [text.slice(0, link.index), text.slice(link.index + link[0].length)];
  const lastWords = tidy(before.split(",").at(-1) ?? "");
  const isOneName =
    link[0] === " in "
      ? !isActivity(lastWords)
      : isName(lastWords) && !isActivity(lastWords) && (followsTown || hasPlaceWord(lastWords));
  return link[0] !== "@" && isOneName ? [text] : [before, after.replace(/^ ?the /, "")];
}

/** In brackets, "Sala Apolo" is a place. "Halle", "Main Room" and "MS & HS Bands" only say more of another. */
function isOwnPlace(text: string): boolean {
  const words = text.split(" ");
  if (hasHangul(text)) return hasPlaceWord(text);
  const isPartOfOne = /^(?:(?:in|main|small|big|large|upper|lower) |(?:halle?|club|studio|bar)$)/i.test(text);
  return !isPartOfOne && hasPlaceWord(`${words[0]} ${words.slice(-2).join(" ")}`);
}

function partsOf(text: string, line: number): Part[] {
  const brackets = /\([^()\0]*\)|\[[^[\]\0]*\]/g;
  const parts = (words: string, kind: Part["kind"]): Part[] =>
    words.split(/,|: /).map((part, index) => ({
      text: tidy(part.replace(/(?:^| )(?:in|located)\s*$/, "")),
      line,
      kind: kind === "afterAt" && index > 0 ? "plain" : kind,
    }));
  const own = text
    .replace(brackets, "\t")
    .split(SEPARATOR)
    .flatMap((segment, place, segments): Part[] => {
      if (segment.includes(WHERE)) return [{ text: "", line, kind: "where" }];
      return splitAtPlace(
        segment,
        segments.slice(0, place).some((other) => other.includes(WHERE)),
      ).flatMap((half, index) => {
        const guests = half.search(GUESTS);
        const named = parts(guests < 0 ? half : half.slice(0, guests), index > 0 ? "afterAt" : "plain");
        return guests < 0 ? named : [...named, { text: half.slice(guests).trim(), line, kind: "aside" }];
      });
    });
  const asides = (text.match(brackets) ?? []).map((words): Part => ({
    text: tidy(words),
    line,
    kind: isOwnPlace(tidy(words)) ? "plain" : "aside",
  }));
  return [...own, ...asides].filter(
    (part) =>
      part.kind === "where" ||
      hasWords(part.text) ||
      (part.kind === "afterAt" ? /^\d{3,4}$/ : /^\d{3}$/).test(part.text),
  );
}

/** "Manchester Arena" and "at Ely Cathedral" keep their town. "Glasgow O2 Academy" does not. */
function isPartOfName({ stands, isFaint, start, end }: TownFind, text: string): boolean {
  if (isFaint) return true;
  if ((hasHangul(text) && !/^[가-힣]/.test(text.slice(end))) || stands === "apart") return false;
  if (stands === "inSentence") return /to $/i.test(text.slice(0, start));
  const [rest = ""] = text
    .slice(end)
    .trim()
    .split(/[,\t\n]| [-–—] /);
  return (
    stands === "inName" ||
    /(?:@|\bat(?: the)?) *$/i.test(text.slice(0, start)) ||
    (!rest.includes(" ") && hasPlaceWord(rest))
  );
}

type Hints = {
  /** Names that recur from town to town, as an artist's does. */
  recurring?: Set<string>;
  /** Whether the text is known to be a place's name, which a town of the same name does not change. */
  isPlace?: boolean;
};

export function readListing(written: string, { recurring, isPlace = false }: Hints = {}): Listing {
  const text = written.replace(SALES_TALK, "\t").replace(DAY_COUNT, "\t");
  const where = findWhere(blankedOut(text, matchesIn(text, GUESTS).map(spanOf)));
  const { address } = where;
  const isOwnName =
    isPlace &&
    !address &&
    !hasHangul(text) &&
    (where.found?.stands !== "apart" || !hasWords(text.slice(0, where.found.start)));
  const found = isOwnName ? null : where.found;
  const spans = [address, found && !isPartOfName(found, text) ? found : null].flatMap((span) => span ?? []);
  const marked = spans.reduce(
    (rest, { start }) => `${rest.slice(0, start + 1)}${WHERE}${rest.slice(start + 2)}`,
    blankedOut(text, spans),
  );
  const isOwnRegion = (part: Part) =>
    part.kind === "plain" &&
    !isPlace &&
    regionsNamed(part.text).some(({ countryCode }) => !found || found.town.countryCode === countryCode);
  const parts = marked
    .replaceAll(WHERE, `${WHERE}\t`)
    .split("\n")
    .flatMap(partsOf)
    .filter(
      (part) =>
        !isOwnRegion(part) &&
        (part.kind === "where" || tidy(part.text.replace(UNDECIDED, "").replace(/^venue/i, ""))),
    );

  const at = parts.findIndex(({ kind }) => kind === "where");
  const nameIn = ({ kind, text: words }: Part) => {
    if (kind === "afterAt")
      return isName(words) && !/ (?:with|for|after|before|at \d)/.test(words)
        ? words
        : (openingPlace(words) ?? (found && words));
    const isSetAsName = isPlace || isName(words) || (found && !/\p{Lu}/u.test(text));
    const isOther = !isPlace && (isActivity(words) || NO_VENUE.test(words) || HEADING_WORDS.test(words));
    return kind === "plain" && isSetAsName && !isOther ? words : null;
  };
  const names = parts.flatMap((part, index) => {
    const name = nameIn(part);
    if (!name) return [];
    const marks =
      6 * Number(part.kind === "afterAt") + 2.5 * Number(hasPlaceWord(name)) ||
      Number(FESTIVAL_WORDS.test(name));
    const nearness =
      at < 0 || isPlace
        ? -index
        : 2 / Math.abs(index - at) + 0.3 * Number(index < at) + 2 * Number(part.line === parts[at]?.line);
    // "Slowdown – Front Room", "Half Moon, Putney, London"
    const isSideRoom = /^(?:front|back|main|small|big|large) (?:room|hall)$/i.test(name);
    const isDistrict = index === at - 1 && part.kind === "plain" && citiesNamed(name).length > 0;
    const merit =
      marks +
      nearness -
      3 * Number(isBareStreet(name)) -
      2 * Number(isDistrict || isSideRoom) -
      4 * Number(recurring?.has(name) ?? false);
    return { part, index, name, marks, merit };
  });
  const [best, second] = [...names].sort((a, b) => b.merit - a.merit);
  const activity = parts.find(
    (part) => part.kind === "plain" && part !== best?.part && isActivity(part.text),
  );
  const others = parts.filter((part) => part.kind !== "where" && part !== best?.part && part !== activity);
  const isOpen =
    best &&
    !isPlace &&
    (second ? best.merit - second.merit < CLEAR_LEAD : recurring?.has(best.name) && !best.marks);
  const isAddressTown = address && found && found.start >= address.start && found.end <= address.end + 1;
  return {
    activity:
      activity && best?.part.kind === "afterAt" ? `${activity.text} at ${best.name}` : (activity?.text ?? ""),
    found,
    region: regionsNamed(tidy(/, ([^,\t\n/]{2,})/.exec(text)?.[1] ?? "")).at(-1) ?? null,
    place:
      best || address
        ? {
            name: best?.name ?? null,
            address: address?.text ?? null,
            town: isAddressTown ? found.town : null,
            doubt: isOpen ? "several_names" : null,
          }
        : null,
    isPlainPlace: Boolean(address ?? best?.marks),
    isTownFirst: at >= 0 && at < (best?.index ?? 0),
    names: names.map(({ name }) => name),
    notes: others.map((part) => part.text),
    hasOtherWords: others.some(({ kind }) => kind !== "aside"),
  };
}
