/** Letters that do not come apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: "ss", ø: "o", ł: "l", đ: "d", ı: "i", æ: "ae", œ: "oe" };
const SHORT_WORDS = new Map([
  ["saint", "st"],
  ["fort", "ft"],
  ["mount", "mt"],
]);

/** Hangul comes apart into its letters, so that a half-typed syllable (서우) already finds 서울. */
export function wordsOf(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[ßøłđıæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\u0300-\u036f'’]/g, "")
    .split(/[^\p{L}\p{N}\p{M}]+/u)
    .filter(Boolean)
    .map((word) => SHORT_WORDS.get(word) ?? word);
}

/** A name without its case, accents, spacing and punctuation. */
export function searchKey(text: string): string {
  return wordsOf(text).join("");
}

/** The keys of a name from each of its words on, so that "Heathrow" finds London Heathrow Airport. */
export function keysFromEachWord(text: string): string[] {
  return wordsOf(text).map((_, index, words) => words.slice(index).join(""));
}

/** The first character of a key in a table's index, which tells what the key is of. */
export const KEY_MARKS = { name: "N", spelling: "S", laterWord: "W", code: "C", city: "T" };

export type Keyed<T> = { item: T; keys: string[] };

/** The first `limit` items with a key that begins with the typed text, in the order given. */
export function itemsStartingWith<T>(entries: Keyed<T>[], text: string, limit: number): T[] {
  const typed = searchKey(text);
  const found: T[] = [];
  for (const { item, keys } of entries) {
    if (found.length === limit) break;
    if (keys.some((key) => key.startsWith(typed))) found.push(item);
  }
  return found;
}
