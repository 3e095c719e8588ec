import { GUESTS, type Part, partsOf, WHERE } from "./listingParts";
import { matchesIn } from "../../matchesIn";
import { findWhere, isBareStreet } from "../language/addresses";
import { isActivity, typeOf } from "../language/eventTypes";
import { hasPlaceWord, isName, openingPlace } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { type Region, regionsNamed } from "../language/regions";
import type { WrittenPlace } from "../language/routes";
import { blankedOut, hasHangul, hasWords, spanOf, tidy } from "../language/text";
import type { TownFind } from "../language/towns";
import { FESTIVAL_WORDS, HEADING_WORDS, SALES_TALK, UNDECIDED } from "../language/vocabulary";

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
  /** The only part beside the town, if it does not look like a name: "l'usine", "1720", "Quarry open air", "Headliners". */
  oddName: string | null;
  notes: string[];
  /** Whether there are words that no rule accounts for. */
  hasOtherWords: boolean;
};

const DAY_COUNT = /\b(?:day|show) #?\d+(?: of \d+)?\b:?|제? ?\d+ ?일차/gi;
const NO_VENUE =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|on|venue|today|tomorrow)$|^\w+ day$|^the$| (?:choirs?|chorus|bands?|orchestra|ensemble|team|trip|department)$/i;
const SIDE_ROOM =
  /^(?:(?:front|back|main|small|big|large) (?:room|hall|stage)|(?:room|hall) \w\d?|(?:up|down)stairs)$/i;
const BRITISH_POSTCODE = /\b[A-Z]{1,2}\d\w? \d[A-Z]{2}\b(?<![AP]M)/;
/** Two names whose merits differ by less are as likely as each other. */
const CLEAR_LEAD = 1.5;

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
  const text = written.replace(SALES_TALK, "\t").replace(DAY_COUNT, "\t").replace(" w. ", " w/ ");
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
        [NO_VENUE, HEADING_WORDS].some((other) => other.test(words)) ||
        !words.replace(BRITISH_POSTCODE, ""));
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
    const isSideRoom = SIDE_ROOM.test(name);
    const isDistrict = index === at - 1 && part.kind === "plain" && citiesNamed(name).length > 0;
    const merit =
      marks +
      nearness -
      3 * Number(isBareStreet(name)) -
      2 * Number(isDistrict) -
      4 * Number(isSideRoom) -
      4 * Number(recurring?.has(name) ?? false);
    return { part, index, name, marks, merit };
  });
  const [best, second] = [...names].sort((a, b) => b.merit - a.merit);
  const activity = parts.find(
    (part) => part.kind === "plain" && part !== best?.part && isActivity(part.text),
  );
  const others = parts.filter((part) => part.kind !== "where" && part !== best?.part && part !== activity);
  // "Lakeside Theatre @ Northfields"
  const isOnGrounds =
    best?.part.kind === "afterAt" &&
    !hasPlaceWord(best.name) &&
    second &&
    hasPlaceWord(second.name) &&
    !SIDE_ROOM.test(second.name);
  const isOpen =
    best &&
    !isPlace &&
    (isOnGrounds ||
      / \+ (?!.*['’]s)/.test(best.name) ||
      (second ? best.merit - second.merit < CLEAR_LEAD : recurring?.has(best.name) && !best.marks));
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
            name: best?.name ?? null,
            address: address?.text ?? null,
            town: isAddressTown ? found.town : null,
            doubt: isOpen ? "several_names" : null,
          }
        : null,
    isPlainPlace: Boolean(address ?? best?.marks),
    isTownFirst: at >= 0 && at < (best?.index ?? 0),
    names: names.map(({ name }) => name),
    oddName: isOddName ? odd.text : !odd && activity && isNamedLikeShow(activity.text) ? activity.text : null,
    notes: others.map((part) => part.text),
    hasOtherWords: others.some(({ kind }) => kind !== "aside"),
  };
}
