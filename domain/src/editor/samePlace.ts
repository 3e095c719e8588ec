import { airportCodeIn } from "../places/airportCode";
import { wordsOf } from "../places/searchKey";

/** In a shorter word one letter is the whole difference: Hall A is not Hall B. */
const SHORTEST_MISSPELT_WORD = 4;

/** Hangul letters that are mixed up because they sound alike: ㅐ and ㅔ, ㅙ, ㅚ and ㅞ, and the final ㄷ, ㅅ, ㅆ, ㅈ, ㅊ and ㅌ. */
const SOUND_ALIKES = [/[\u1162\u1166]/g, /[\u116b\u116c\u1170]/g, /[\u11ae\u11ba\u11bb\u11bd\u11be\u11c0]/g];
const soundOf = (word: string) =>
  SOUND_ALIKES.reduce((sound, letters, index) => sound.replace(letters, `<${index}>`), word);

/**
 * One Latin letter more, fewer or different, or two swapped. In a number or in another script, one letter makes another
 * name: Terminal 1 is not Terminal 2, and 신촌 is not 신천.
 */
function isSpellingOf(a: string, b: string): boolean {
  if (soundOf(a) === soundOf(b)) return true;
  if (/[^a-z]/.test(a + b) || Math.max(a.length, b.length) < SHORTEST_MISSPELT_WORD) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const endsAlike = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && endsAlike(2, 2);
  return isSwap || endsAlike(1, 1) || endsAlike(1, 0) || endsAlike(0, 1);
}

/** "Lotte Hotel, side door" and "… (ICN) Terminal 2" add a remark, but "Lotte Hotel World" is across town. */
function addsRemark(name: string, longer: string): boolean {
  if (!longer.startsWith(name)) return false;
  const rest = longer.slice(name.trimEnd().length);
  return /^\s*[,(·:/–—]|^\s+-/.test(rest) || (airportCodeIn(name) !== null && /^\s/.test(rest));
}

/** In doubt it is another place: a cleared address is one tap from coming back, and a wrong one sends a van astray. */
export function isSamePlace(a: string | null, b: string | null): boolean {
  if (a === null || b === null) return a === b;
  const wordsIn = (name: string) => wordsOf(name).filter((word) => word !== "the");
  const [these, those] = [wordsIn(a), wordsIn(b)];
  if (these.join("") === those.join("") || addsRemark(a, b) || addsRemark(b, a)) return true;
  return (
    these.length === those.length && these.every((word, index) => isSpellingOf(word, those[index] ?? ""))
  );
}
