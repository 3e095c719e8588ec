import { GUESTS, type Part, partsOf, WHERE, withPlainTowns } from "./listingParts";
import { doubtOfName, weighName } from "./venueChoice";
import { matchesIn } from "../../matchesIn";
import { findWhere } from "../language/addresses";
import { monthOfHeading } from "../language/dateMentions";
import { isActivity, typeOf } from "../language/eventTypes";
import { hasPlaceWord, isName, openingPlace } from "../language/names";
import { type Region, regionsNamed } from "../language/regions";
import type { WrittenPlace } from "../language/routes";
import { blankedOut, hasHangul, hasWords, spanOf, tidy } from "../language/text";
import type { TownFind } from "../language/towns";
import { HEADING_WORDS, SALES_TALK, UNDECIDED } from "../language/vocabulary";

/** What the words beside a date say: "Lido, Berlin", "Austin, TX @ Mohawk w/ Trees", "Concert at St Mary's". */
export type Listing = {
  /** The words that say what happens, if any do. */
  activity: string;
  found: TownFind | null;
  /** The words that were taken out for the town, in case the list shows them to be the venue's. */
  townWords: string;
  /** What a text without a town says instead: "Kilbi Festival, Switzerland". */
  region: Region | null;
  place: WrittenPlace | null;
  /** Whether more than its position marks the place as one: an "at", an address, or a word such as Hall. */
  isPlainPlace: boolean;
  isTownFirst: boolean;
  /** Every part that is set like a name, in their order. */
  names: string[];
  /** The only part beside the town, if it is in brackets or unlike a name: "l'usine", "1720", "Quarry open air", "Headliners". */
  oddName: string | null;
  notes: string[];
  /** Whether there are words that no rule accounts for. */
  hasOtherWords: boolean;
};

const DAY_COUNT = /\b(?:day|show) #?\d+(?: of \d+)?\b:?|제? ?\d+ ?일차/gi;
const NO_VENUE =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|on|venue|today|tomorrow)$|^\w+ day$|^the$| (?:choirs?|chorus|bands?|orchestra|ensemble|team|trip|department)$/i;
/** "Row F Seat 12", "B구역 3열 10번" */
const SEAT = /\bseats? \d|\d열 ?\d+번/i;
const BRITISH_POSTCODE = /\b[A-Z]{1,2}\d\w? \d[A-Z]{2}\b(?<![AP]M)/;

/** "Manchester Arena", "Roskilde Festival" and "at Ely Cathedral" keep their town. "Glasgow O2 Academy" does not. */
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
    (!rest.includes(" ") && (hasPlaceWord(rest) || /^fest(?:ival)?$/i.test(rest)))
  );
}

const isNamedLikeShow = (text: string) =>
  typeOf(text) === "show" &&
  isName(text) &&
  !/show|concert|gig|perform|recital|worship|^live$|^festival$|[가-힣]/i.test(text);

type Hints = {
  /** Names that recur from town to town, as an artist's does. */
  recurring?: Set<string>;
  /** Whether the text is known to be a place's name, which a town of the same name does not change. */
  isPlace?: boolean;
};

export function readListing(written: string, { recurring, isPlace = false }: Hints = {}): Listing {
  const text = withPlainTowns(written)
    .replace(SALES_TALK, "\t")
    .replace(DAY_COUNT, "\t")
    .replace(" w. ", " w/ ");
  const where = findWhere(blankedOut(text, matchesIn(text, GUESTS).map(spanOf)));
  const { address } = where;
  const isOwnName =
    isPlace &&
    !address &&
    !hasHangul(text) &&
    (where.found?.stands !== "apart" || !hasWords(text.slice(0, where.found.start)));
  const found = isOwnName ? null : where.found;
  const taken = found && !isPartOfName(found, text) ? found : null;
  const spans = [address, taken].flatMap((span) => span ?? []);
  const marked = spans.reduce(
    (rest, { start }) => `${rest.slice(0, start + 1)}${WHERE}${rest.slice(start + 2)}`,
    blankedOut(text, spans),
  );
  const isOwnRegion = (part: Part) =>
    part.kind === "plain" &&
    !isPlace &&
    regionsNamed(part.text).some(({ countryCode }) => !found || found.town.countryCode === countryCode);
  const all = marked.replaceAll(WHERE, `${WHERE}\t`).split("\n").flatMap(partsOf);
  const parts = all.filter(
    (part) =>
      part.kind !== "number" &&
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
    const isOther =
      !isPlace &&
      (isActivity(words) ||
        [NO_VENUE, HEADING_WORDS, SEAT].some((other) => other.test(words)) ||
        (/\d/.test(words) && monthOfHeading(words)) ||
        !words.replace(BRITISH_POSTCODE, ""));
    return kind === "plain" && isSetAsName && !isOther ? words : null;
  };
  const names = parts.flatMap((part, index) => {
    const name = nameIn(part);
    if (!name) return [];
    const nearness =
      at < 0 || isPlace
        ? -index
        : 2 / Math.abs(index - at) + 0.3 * Number(index < at) + 2 * Number(part.line === parts[at]?.line);
    return weighName({ part, index, name, recurs: recurring?.has(name) ?? false }, nearness, at);
  });
  const [best, second] = [...names].sort((a, b) => b.merit - a.merit);
  const activity = parts.find(
    (part) => part.kind === "plain" && part !== best?.part && isActivity(part.text),
  );
  const others = parts.filter((part) => part.kind !== "where" && part !== best?.part && part !== activity);
  const [odd, another] = [...others, ...all.filter(({ kind }) => kind === "number")].filter(
    ({ kind }) => kind !== "aside",
  );
  const isOddName =
    odd &&
    !another &&
    !activity &&
    !UNDECIDED.test(text) &&
    /^\S+(?: \S+){0,2}$/.test(odd.text) &&
    !NO_VENUE.test(odd.text);
  // "Buffalo, NY (Tin Roof)"
  const [{ text: aside = "" } = {}] = odd || activity ? [] : others;
  const isInBrackets =
    text.includes(`(${aside})`) &&
    isName(aside) &&
    !typeOf(aside) &&
    ![NO_VENUE, UNDECIDED].some((words) => words.test(aside)) &&
    regionsNamed(aside).length === 0;
  const showLikeName = !odd && activity && isNamedLikeShow(activity.text) ? activity.text : null;
  // Under the heading Venue, "Pine Room @ The Foundry" is one name.
  const inComplex = `${second?.name} @ ${best?.name}`;
  const isAddressTown = address && found && found.start >= address.start && found.end <= address.end + 1;
  const regionNames = [
    BRITISH_POSTCODE.test(text) ? "GB" : "",
    /, ([^,\t\n/]{2,})/.exec(text)?.[1],
    all.find((part) => part.line === 0 && isOwnRegion(part))?.text,
  ];
  return {
    activity:
      activity && best?.part.kind === "afterAt" && !hasHangul(activity.text)
        ? `${activity.text} at ${best.name}`
        : (activity?.text ?? ""),
    found,
    townWords: taken ? text.slice(taken.start, taken.end) : "",
    region: regionNames.flatMap((name) => regionsNamed(tidy(name ?? "")).slice(-1))[0] ?? null,
    place:
      best || address
        ? {
            name: (isPlace && text.includes(inComplex) ? inComplex : best?.name) ?? null,
            address: address?.text ?? null,
            town: isAddressTown ? found.town : null,
            doubt: best && !isPlace ? doubtOfName(best, second) : null,
          }
        : null,
    isPlainPlace: Boolean(address ?? best?.marks),
    isTownFirst: at >= 0 && at < (best?.index ?? 0),
    names: names.map(({ name }) => name),
    oddName: isOddName ? odd.text : isInBrackets ? aside : showLikeName,
    notes: others.map((part) => part.text),
    hasOtherWords: others.some(({ kind }) => kind !== "aside"),
  };
}
