import { matchesIn } from "../matchesIn";
import { searchKey } from "../places/searchKey";

export type Word = {
  text: string;
  /** What stands between it and the word before it. */
  gap: string;
  /** Müller is MULLER on one ticket and MUELLER on the next. */
  spellings: [plain: string, spelledOut: string];
  /** A number, or the letters of a code such as KE703 or 34A. */
  isCode: boolean;
};

/** Korean runs a name into the words around it, so in scripts without capitals each syllable counts as a word. */
const WORD = /\p{Lo}\p{M}*|\p{Lu}?\p{Ll}+|\p{Lu}+(?!\p{Ll})|\d+/gu;
const SPELLED_OUT: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

export const TITLES = ["mrs", "mr", "ms", "miss", "mstr", "mx", "dr"];

/** What stands next to a name on a ticket, or in its file's name, without being part of it. */
const LABELS = new Set([
  ...TITLES,
  ..."님 씨 name passenger pax guest traveller traveler adult adt dear for and".split(" "),
  ..."boarding pass passes ticket tickets eticket electronic receipt itinerary voucher".split(" "),
  ..."booking confirmation flight train hotel seat economy business class scan img copy final".split(" "),
  ..."from date gate terminal departure origin destination room".split(" "),
]);

export const isSyllable = ({ text }: Word) => /^\p{Lo}/u.test(text);
export const mayBeName = (word: Word) => !word.isCode && !LABELS.has(word.text.toLowerCase());

function spell(text: string): Word["spellings"] {
  const spelledOut = text.toLowerCase().replace(/[äöüøå]/g, (letter) => SPELLED_OUT[letter] ?? letter);
  return [searchKey(text), searchKey(spelledOut)];
}

/** "JiwooHan_KE017" has the words Jiwoo, Han, KE and 017. */
export function splitIntoWords(typed: string): Word[] {
  const whole = typed.normalize("NFKC");
  const known = new Map<string, Word["spellings"]>();
  let end = 0;
  return matchesIn(whole, WORD).map(({ 0: text, index }) => {
    const gap = whole.slice(end, index);
    end = index + text.length;
    const spellings = known.get(text) ?? spell(text);
    known.set(text, spellings);
    const isCode = /\d/.test(text.length <= 2 ? whole.slice(Math.max(index - 1, 0), end + 1) : text);
    return { text, gap, spellings, isCode };
  });
}

function lettering({ text }: Word): string {
  return text === text.toUpperCase() ? "capitals" : text === text.toLowerCase() ? "small" : "mixed";
}

/** Whether two neighbours are written as the parts of one name are, like MIN and JUN in "KIM/MIN JUN". */
export function areWrittenAsOne(first: Word, second: Word): boolean {
  const pair = [first, second];
  if (pair.some(isSyllable)) return pair.every(isSyllable) && second.gap === "";
  if (second.gap === "-") return true;
  const isAlike = lettering(first) === lettering(second) || pair.some(({ text }) => /^[A-Z]$/.test(text));
  return isAlike && /^[ _/]?$/.test(second.gap);
}
