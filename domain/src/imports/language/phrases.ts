import type { Span } from "./text";
import { matchesIn } from "../../matchesIn";

/** A run of words with no punctuation inside, which may be the name of a town or a region. */
export type Phrase = Span & { text: string; words: number; before: string; after: string };

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*(?:\.\p{L}(?!\p{L}))*/gu;
const WITHIN_A_NAME = /^(?: |-|\. ?)$/;
const LONGEST_NAME = 4;

const mayEdgeName = (word: string) => !/\d|^\p{Ll}/u.test(word);

/** "St. Louis MO" has six: St, St. Louis, St. Louis MO, Louis, and so on. Each begins and ends with a capital. */
export function phrasesOf(text: string): Phrase[] {
  const words = matchesIn(text, WORD);
  return words.flatMap(({ 0: first, index: start }, place) => {
    const phrases: Phrase[] = [];
    let end = start;
    for (const [count, word] of words.slice(place, mayEdgeName(first) ? place + LONGEST_NAME : 0).entries()) {
      if (count > 0 && !WITHIN_A_NAME.test(text.slice(end, word.index))) break;
      end = word.index + word[0].length;
      const around = { before: text.slice(0, start), after: text.slice(end) };
      if (mayEdgeName(word[0]))
        phrases.push({ start, end, text: text.slice(start, end), words: count + 1, ...around });
    }
    return phrases;
  });
}

/** After punctuation or a postcode: ", Berlin", "10243 Berlin", "1017 PH Amsterdam". */
export const opensPart = ({ before }: Phrase): boolean =>
  /(?:^|[^\p{L}\p{N} .'’&-]|[ \t]-|- |\d{3}(?: [A-Z]{2})? |\p{L}{4}\. |^[.-]|\b[A-Z]{1,2}-) *$/u.test(
    before.slice(-12),
  );

/** Before punctuation or a postcode: "Berlin, ", "Tokyo 160-8466", "London NW5 1JY", "Dublin 12". */
export const closesPart = ({ text, after }: Phrase): boolean =>
  (/^(?:dublin|paris|prague|praha)$/i.test(text) && /^ \d\d? ?(?:$|[,(\t\n])/.test(after)) ||
  /^\.? *(?:$|[^\p{L}\p{N} .'’&-]|-(?!\p{L})|(?<= )-|\d{3}|[A-Z]{1,2}\d\w? \d[A-Z])|^\. /u.test(after);
