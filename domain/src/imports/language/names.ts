import { isActivity, typeOf } from "./eventTypes";
import { hasHangul, tidy } from "./text";
import { HOTEL_WORDS, UNDECIDED, VENUE_WORDS } from "./vocabulary";

const PARTICLE =
  /^(?:of|the|and|&|\+|at|on|in|upon|d[aeiou]|de[lnrs]|l[ae]s?|am|im|an|van|von|aux?|y|n|[dl]['’].*)$/;
const ENDS_A_NAME = /^(?:for|to|with|w\/.*|after|before|via|at|on|by|from|in|if|then|until|is|will|or)$/i;
const ENDS_A_PHRASE = /[\t\n,;(|•!*–—→]|: | [-/+] |[-/] |(?<!\b(?:St|Mt|Ft|Dr|Jr|Ste|Co|\p{Lu}))\. /u;
const EVERYDAY_PLACE = /^(?:venue|lobby|lot|door|campus|office|dock)$/i;
/** The first words of "the world famous Wigmore Hall". */
const PRAISE =
  /^(?:the )?(?:(?:world|famous|renowned|historic|beautiful|legendary|iconic|nearby|new)[ -])+(?=\p{Lu})/u;
const LONGEST_NAME = 10;

const isCapitalised = (word = "") => /^["“'‘]?(?!\p{Ll})[\p{L}\p{N}]|\p{Ll}\p{Lu}/u.test(word);

export const hasPlaceWord = (text: string): boolean =>
  VENUE_WORDS.test(text) ||
  HOTEL_WORDS.test(text) ||
  text.split(" ").some((word) => EVERYDAY_PLACE.test(word));

/** "Church of the Holy Cross" and "Abiding Savior church" are set like names. "Bring your passports" is not. */
export function isName(text: string): boolean {
  const words = text.split(" ").filter((word) => !PARTICLE.test(word));
  const plain = words.filter((word) => /\p{L}/u.test(word) && !isCapitalised(word));
  const longest = hasHangul(text) ? LONGEST_NAME / 2 : LONGEST_NAME;
  return isCapitalised(words[0]) && plain.length < 2 && words.length <= longest;
}

/** The place that a text begins with: "Mariner HS" of "Mariner HS with the choir", "band room" of "the band room". */
export function openingPlace(text: string): string | null {
  // A slash ends the name in "Garrett HS/unload", but not in "Exit/In".
  const [phrase = ""] = text
    .trim()
    .replace(/\/[^/]*/g, (rest) => (typeOf(rest) ? `\t${rest}` : rest))
    .split(ENDS_A_PHRASE);
  const all = tidy(phrase.replace(PRAISE, "").replace(/^(?:the|our|your|their) /, "")).split(" ");
  const stop = all.findIndex(
    (word, index) =>
      ENDS_A_NAME.test(word) ||
      (/^(?:and|&)$/i.test(word) && typeOf(all.slice(index + 1, index + 3).join(" "))),
  );
  const words = stop < 0 ? all : all.slice(0, stop);
  const plain = words.findIndex((word) => !isCapitalised(word) && !PARTICLE.test(word));
  const named = (plain < 0 ? words : words.slice(0, plain)).findLastIndex((word) => isCapitalised(word)) + 1;
  const following = words.slice(named, named + 3);
  const nouns = following.some((word) => PARTICLE.test(word)) ? following.slice(0, 1) : following;
  const name = words.slice(0, named + nouns.findLastIndex(hasPlaceWord) + 1).join(" ");
  const isPlace =
    /\p{L}/u.test(name) &&
    !UNDECIDED.test(name) &&
    // "Be in your room", "Ends at 4pm"
    !/^(?:rooms?|[\d:]+ ?[ap]m)$/i.test(name) &&
    (hasPlaceWord(name) || !(isActivity(name) || /warm[ -]?up$/i.test(name)));
  return isPlace ? name : null;
}
