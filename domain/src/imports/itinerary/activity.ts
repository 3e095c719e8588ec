import type { Item } from "./entry";
import { readListing } from "./listing";
import { matchesIn } from "../../matchesIn";
import { findWhere } from "../language/addresses";
import { isActivity, typeOf } from "../language/eventTypes";
import { findTown } from "../language/findTown";
import { hasPlaceWord, isName, openingPlace } from "../language/names";
import { regionsNamed } from "../language/regions";
import { findRoute, groundPlace, type WrittenPlace } from "../language/routes";
import { remarksAt } from "../language/sentences";
import { smallTown } from "../language/smallTowns";
import { blankedOut, segmentsOf, tidy } from "../language/text";
import { AIRPORT_WORDS, HOTEL_WORDS, SALES_TALK, UNDECIDED } from "../language/vocabulary";

export type Activity = Pick<Item, "type" | "title" | "town" | "place" | "destination" | "notes">;

/** "Lunch in Elm Hall", but not "Poet in Residence". */
const BEFORE_PLACE =
  /@|\b(?:at|from|into|(?:report|go|move|transit|arriv(?:es?|al)) to|(?<sight>tour of|visit(?: to)?)|arriv(?:es?|al)(?: back)?(?! at| in| to| from| ?[/&+])|(?<inside>in(?! residence(?! hall| inn))|on))\b/gi;
/** "Arrive in Sedbergh" and "Lunch at Mia's in Yakima" name a town, however small. */
const ARRIVAL_IN = /\b(?:[Aa]rriv\w+(?: back)?|at \p{Lu}[^,.(]*) in(?:to)? (.+)/u;
/** "Concert at St. Mary's Church, Killarney" names a town after its venue. */
const AFTER_VENUE = /\bat (?:the )?\p{Lu}[^,(]*(?:,| in) ([^,(]+)(?:\(|$)/u;
const KOREAN_PLACE = /(\S+?)에서|^(\S+(?: \S*터미널| 앞| 로비)?) (?:도착|집합|집결)/;

/** "Carnegie Hall – rehearsal", "Museum of Art", "Band Hall opens", "Perform Elm Hall", "교토 콘서트홀 공연" */
function leadingPlace(text: string): string | null {
  const [, korean = ""] = /^(\S+(?: \S+)?) (?:공연|연주회?|리허설|도착|집[합결])$/.exec(text) ?? [];
  if (hasPlaceWord(korean) || AIRPORT_WORDS.test(korean)) return korean;
  const name = text
    .replace(/^(?:perform(?:ance)?|warm[ -]?up|clinic|rehears(?:e|al)) (?=\S+ \S)/i, "")
    .replace(/ (?:is )?open(?:s|ed)?(?:\. .*)?$/i, "");
  const noun = name.split(" of ")[0]?.split(" ").at(-1) ?? "";
  return hasPlaceWord(noun) && isName(name) && name === openingPlace(name) && !typeOf(name) ? name : null;
}

/** "Dinner at Mia's Table", "Meet in the band room", "Soundcheck – Thalia Hall", "Hotel check-in, The Ramble". */
function placeIn(text: string, type: Item["type"]): string | null {
  const [first = "", ...others] = segmentsOf(text.replace(/[,(]|: /g, "\t")).map(tidy);
  for (const { 0: word, index, groups } of matchesIn(text, BEFORE_PLACE)) {
    const name = openingPlace(text.slice(index + word.length));
    const isOrigin = /from/i.test(word) && type !== "pickup";
    // "Tour of Ryman Auditorium", but not "Tour of Dublin".
    const isTown = groups?.sight && name && findTown(name)?.stands === "apart";
    // "Arrive at the hotel – Lakeside Inn"
    const hotel =
      /^hotel$/i.test(name ?? "") &&
      !isOrigin &&
      others.find((part) => isName(part) && HOTEL_WORDS.test(part) && !typeOf(part));
    if (hotel) return hotel;
    if (name && !isOrigin && !isTown && (!groups?.inside || hasPlaceWord(name))) return name;
  }
  const isExpected = type === "hotel_checkin" || type === "pickup";
  const named = others.find(
    (part) =>
      isName(part) && !isActivity(part) && part === openingPlace(part) && (isExpected || hasPlaceWord(part)),
  );
  return named ?? leadingPlace(first) ?? KOREAN_PLACE.exec(first)?.slice(1).find(Boolean) ?? null;
}

/** "Concert in the sanctuary of Grace Lutheran Church" names its venue with no "at" before it. */
function venueWithin(text: string): string | null {
  const names = text.match(/(?<= \p{Ll}+ )\p{Lu}[\p{L}'’.]*(?: \p{Lu}[\p{L}'’]*)+/gu) ?? [];
  return names.findLast((name) => leadingPlace(name)) ?? null;
}

/** Of "Crew – Load-in – side door", the part with a touring word is the title, and the others are notes. */
function titleOf(text: string): { title: string; notes: string[] } {
  const segments = segmentsOf(text.replace(SALES_TALK, (words) => (/\d|ages|free/i.test(words) ? "" : words)))
    .map((segment) => tidy(segment.replace(UNDECIDED, "")))
    .filter(Boolean);
  const title = segments.find(typeOf) ?? segments[0] ?? "";
  return { title, notes: segments.filter((segment) => segment !== title) };
}

/** "Depart Lido for Heathrow". An address on the line is that of where the ride goes. */
function readRide(text: string, where: WrittenPlace | null): Pick<Activity, "place" | "destination"> {
  const [route] = segmentsOf(text)
    .filter(typeOf)
    .flatMap((segment) => findRoute(segment) ?? []);
  const ends = (route?.to ? route : null) ?? findRoute(text.trim()) ?? route;
  // "Walk to Chelsea" stays in town.
  const isWalk = /\b(?:walk|subway|tube)\b/i.test(text);
  const [place = null, goal = null] = [ends?.from, ends?.to]
    .map((end) => groundPlace(end ?? ""))
    .map((end) => (end && isWalk ? { ...end, town: null } : end));
  if (!where?.address) return { place, destination: goal };
  if (!goal && place) return { place: { ...where, name: place.name }, destination: null };
  return { place, destination: { ...where, name: goal?.name ?? null } };
}

/** In "Arrive at school. Luke, Tyler, and Sam unload", Tyler is no town. In "… We stay in Tyler" it is. */
export function findOwnWhere(words: string): ReturnType<typeof findWhere> {
  const { address, found } = findWhere(words);
  const mayBePerson =
    !address && found?.town.lacksRegion && found.stands !== "inSentence" && found.start > remarksAt(words);
  return { address, found: mayBePerson ? null : found };
}

/**
 * Sorts the words that go with a time into what happens and where. In a schedule "Dinner with Austin" is no change
 * of city, so a town counts only if it is set apart, or if the line has a date of its own.
 */
export function readActivity(words: string, isDated: boolean): Activity {
  const { address, found } = findOwnWhere(words);
  const remarks = remarksAt(words);
  const text = address ? blankedOut(words, [address]) : words;
  // "Live Music Hall" and "Coach House" say nothing of what happens there.
  const isVenue = (part: string) =>
    isName(part) &&
    hasPlaceWord(part.split(" ").at(-1) ?? "") &&
    !/ (?:at|to|for|in|from) |@|: |^(?:arriv|depart|leav|check)|s hotel$/i.test(part);
  const type = typeOf(
    text
      .split(/(?=[\t,(])/)
      .filter((part) => !isVenue(tidy(part)) || !(found || isDated))
      .join(""),
  );
  const { title, notes } = titleOf(text);
  const isAddressTown = address && found && found.start >= address.start;
  const where = address && { name: null, address: address.text, town: isAddressTown ? found.town : null };
  if (type === "journey_ground" || (type === "pickup" && / to |→/.test(title) && /\bfrom\b|→/.test(title)))
    return { type, title, notes, town: null, ...readRide(text, where) };

  const isPlainTown =
    found && (found.stands === "apart" || found.stands === "inSentence") && found.town.doubt !== "small_town";
  const isStay = !type && /^\s*(?:hotel|호텔|숙소)\t+\S/i.test(text);
  const isListed = !isStay && (type ?? "show") === "show" && (isDated || found?.stands === "apart");
  const listed = isListed ? readListing(words) : null;
  const marked =
    listed && (listed.isPlainPlace || isPlainTown) ? (listed.place?.name ?? null) : placeIn(text, type);
  const written = marked ?? (type === "show" ? venueWithin(text.slice(0, remarks)) : null);
  // A place in a remark, or the 거리 of "카페 거리에서", may be another's or only part of a name.
  const isWeak =
    written &&
    (!marked ||
      words.indexOf(written) > remarks ||
      (words.includes(` ${written}에서`) && !hasPlaceWord(written)));
  // "Dinner at Paducah, KY" names a town and no place.
  const isTownOnly = found && words.slice(found.start, found.end).startsWith(`${written}, `);
  const reached = openingPlace(
    (ARRIVAL_IN.exec(words) ?? (type === "show" ? AFTER_VENUE.exec(words) : null))?.[1] ?? "",
  );
  const reachedTown = reached ? smallTown(reached, "small_town") : null;
  const name = isTownOnly ? null : written && reachedTown ? written.replace(` in ${reached}`, "") : written;
  return {
    type: isStay ? "hotel_checkin" : type,
    title: (type && listed?.activity) || title,
    town:
      found &&
      (isPlainTown || (isDated && !found.isFaint)) &&
      !AIRPORT_WORDS.test(name ?? "") &&
      !/\bto $/i.test(words.slice(0, found.start))
        ? found.town
        : reached && !hasPlaceWord(reached) && regionsNamed(reached).length === 0
          ? found?.stands === "inSentence"
            ? found.town
            : reachedTown
          : null,
    place:
      name || where
        ? { address: null, town: null, ...where, name, doubt: isWeak ? "from_a_name" : listed?.place?.doubt }
        : null,
    destination: null,
    notes: notes.filter((note) => !name || !note.startsWith(name)),
  };
}
