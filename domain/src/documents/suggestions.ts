import { splitFileName } from "./fileName";
import { searchKey } from "../places/searchKey";
import type { DocumentKind } from "../schemas/document";
import { type EventType, isJourney } from "../schemas/event";
import type { Member } from "../schemas/member";

type Person = Pick<Member, "userId" | "displayName" | "email">;

const KOREAN_NAME = /^[가-힣]{3,4}$/;
const WHOLE_NAME = 2;
const GIVEN_NAME = 1;

/** "JiwooHan_KE017" has the words Jiwoo, Han and KE. */
function wordsOf(text: string): string[] {
  const spaced = text.normalize("NFC").replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  return spaced.match(/[가-힣]+|(?:(?![가-힣])\p{L})+/gu) ?? [];
}

function strengthOfMatch(fileWords: string[], { displayName, email }: Person): number {
  const nameWords = wordsOf(displayName ?? email?.split("@")[0] ?? "");
  const joined = nameWords.join("");
  // Korean runs a name into the words around it, and puts the family name first.
  if (KOREAN_NAME.test(joined) && fileWords.join("").includes(joined)) return WHOLE_NAME;
  const keys = new Set(fileWords.map((word) => searchKey(word.replace(/[님씨]$/, ""))));
  const has = (word: string) => keys.has(searchKey(word));
  const isWhole = nameWords.every(has) || has(joined) || has([...nameWords].reverse().join(""));
  if (nameWords.length > 1 && isWhole) return WHOLE_NAME;
  // A family name alone is too often another word, as in "Hyde Park".
  const given = KOREAN_NAME.test(joined) ? joined.slice(-2) : (nameWords[0] ?? "");
  return given.length > 1 && has(given) ? GIVEN_NAME : 0;
}

/** Whose a file is, going by its name. Null unless it names one person more clearly than any other. */
export function suggestHolder(fileName: string, people: Person[]): string | null {
  const fileWords = wordsOf(splitFileName(fileName).stem);
  const strengths = people.map((person) => strengthOfMatch(fileWords, person));
  const best = Math.max(GIVEN_NAME, ...strengths);
  const [first, second] = people.filter((_, index) => strengths[index] === best);
  return first && !second ? first.userId : null;
}

export function suggestKind(fileName: string, eventType: EventType | null): DocumentKind {
  const name = fileName.normalize("NFC");
  if (/ticket|boarding|탑승권|항공권|승차권|티켓/i.test(name)) return "ticket";
  if (/voucher|바우처/i.test(name) || eventType === "hotel_checkin") return "voucher";
  if (eventType !== null && isJourney(eventType)) return "ticket";
  return /hotel|호텔|숙소/i.test(name) ? "voucher" : "other";
}
