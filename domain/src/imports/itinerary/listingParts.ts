import { isActivity } from "../language/eventTypes";
import { hasPlaceWord, isName } from "../language/names";
import { citiesNamed } from "../language/placeNames";
import { liesIn, regionsNamed } from "../language/regions";
import { smallTownsNamed } from "../language/smallTowns";
import { hasHangul, hasWords, SEPARATOR, tidy } from "../language/text";

export type Part = { text: string; line: number; kind: "where" | "afterAt" | "aside" | "number" | "plain" };

/** Marks the spot in a line from which its town or address was cut. */
export const WHERE = "\0";
/** "w/ Trees", "+ Night Ferry". The plus of "Sam + Ella's" joins two words of one name. */
export const GUESTS =
  /(?:\bw\/|\b(?:with|feat|featuring|supporting|opening for|special guests?|(?:presented|hosted|sponsored) by)\b|(?<=^|\s)(?!(?<=(?:^|[^\p{L} ]) ?\p{L}+ )\+ (?!support|guests?\b)\p{L}+(?:['’]s\b|(?= ?(?:$|[^\p{L} ]))))\+ (?=\p{L})).*?(?=[,\t\n@|(]| at | in | [-–—] |$)/giu;
/** "Concert at the Lido", "Stay at Hotel Amano" and "한빛홀에서 음악회" are two parts. "The Pavilion at Star Lake" is one name. */
function splitAtPlace(text: string, followsTown: boolean): [string, string] | [string] {
  const link = /@/.exec(text) ?? /(?:^| )(?:at|AT|At)\b/.exec(text) ?? / in (?=the |\p{Lu})/u.exec(text);
  if (!link) {
    const [, place = "", activity = ""] = /^\s*(?:부터 |에 )?(.+)에서 (.+)/.exec(text) ?? [];
    return hasPlaceWord(place) ? [activity, place] : [text];
  }
  const [before, after] = [text.slice(0, link.index), text.slice(link.index + link[0].length)];
  const lastWords = tidy(before.split(",").at(-1) ?? "");
  const isOneName =
    link[0] === " in "
      ? !isActivity(lastWords)
      : isName(lastWords) && !isActivity(lastWords) && (followsTown || hasPlaceWord(lastWords));
  const isStay = /\b(?:stay(?:ing)?|overnight)$/i.test(lastWords);
  return link[0] !== "@" && isOneName && !isStay ? [text] : [before, after.replace(/^ ?the /, "")];
}

/** In brackets, "Sala Apolo" is a place. "Halle", "Pink Room" and "MS & HS Bands" only say more of another. */
function isOwnPlace(text: string): boolean {
  const words = text.split(" ");
  if (hasHangul(text)) return hasPlaceWord(text);
  const isPartOfOne =
    /^(?:(?:in|main|small|big|large|upper|lower) |(?:halle?|club|studio|bar|\S+ room)$)/i.test(text);
  return !isPartOfOne && hasPlaceWord(`${words[0]} ${words.slice(-2).join(" ")}`);
}

/** "Waukegan (Chicago), IL" is in Waukegan. "Metro (Chicago), IL" is a venue and its town. */
const withoutNearbyCity = (text: string): string =>
  text.replace(
    /(?<=^|[\t,@–-]) ?([\p{L}. ]{3,30}) \(([^()]+)\)(?=, ([A-Z]{2})\b)/gu,
    (all, own: string, near: string, state: string) => {
      const isTown = [...citiesNamed(own), ...smallTownsNamed(own)].some((town) =>
        liesIn(town, regionsNamed(state)),
      );
      return isTown && citiesNamed(near).length > 0 ? all.replace(` (${near})`, "") : all;
    },
  );

const STATE_IN_NAME =
  /(?<=^|[\t,@–] ?|- | (of) )(\p{Lu}[\p{L}.]+(?: \p{Lu}\p{L}+){0,2}) \(([\p{L}. ]{2,14})\)((?: \p{Lu}[\p{L}'’-]+)*)(?=$|[\t\n,]| \()/gu;

/** Newspapers put the state into the name: "Metamora (Ill.) Academy", "Mennonite Church of Normal (Ill.)". */
const withTownAfterName = (text: string): string =>
  text.replace(STATE_IN_NAME, (all, of: string | undefined, town: string, state: string, rest: string) =>
    (of ?? (hasPlaceWord(rest) && /[a-z.]/.test(state))) &&
    regionsNamed(state).some((region) => region.state && region.countryCode === "US")
      ? `${town}${rest}, ${town}, ${state}`
      : all,
  );

export const withPlainTowns = (text: string): string => withTownAfterName(withoutNearbyCity(text));

export function partsOf(text: string, line: number): Part[] {
  const brackets = /\([^()\0]*\)|\((?=[a-z])[^()\0]*$|\[[^[\]\0]*\]/g;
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
  return [...own, ...asides].flatMap((part): Part[] => {
    const isNumberedVenue = (part.kind === "afterAt" ? /^\d{3,4}$/ : /^\d{3}$/).test(part.text);
    if (part.kind === "where" || hasWords(part.text.replaceAll(".", "")) || isNumberedVenue) return [part];
    return part.kind !== "aside" && /^(?!20\d\d$)\d[\d:]+$/.test(part.text)
      ? [{ ...part, kind: "number" }]
      : [];
  });
}
