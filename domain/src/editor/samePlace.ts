import { airportCodeIn } from "../places/airportCode";
import { wordsOf } from "../places/searchKey";

/** In a shorter word one letter is the whole difference: Hall A is not Hall B. */
const SHORTEST_MISSPELT_WORD = 4;

/** One letter more, fewer or different, or two swapped. A number is never misspelt: Terminal 1 is not Terminal 2. */
function isSpellingOf(a: string, b: string): boolean {
  if (a === b) return true;
  if (/\d/.test(a + b) || Math.max(a.length, b.length) < SHORTEST_MISSPELT_WORD) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const endsAlike = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && endsAlike(2, 2);
  return isSwap || endsAlike(1, 1) || endsAlike(1, 0) || endsAlike(0, 1);
}

/** "Lotte Hotel, side door" and "… (ICN) Terminal 2" add a remark, but "Lotte Hotel World" is across town. */
function addsRemark(name: string, longer: string): boolean {
  if (!longer.startsWith(name)) return false;
  return airportCodeIn(name) !== null || /^\s*[,(·:/–—]|^\s+-/.test(longer.slice(name.length));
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
