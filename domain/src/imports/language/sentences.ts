import { findDateMentions } from "./dateMentions";
import { hasWords, type Span, without } from "./text";
import { findTimes } from "./times";

/** What may stand before the date or time that a line is about: "On", "Approx.", "Day 2", "제1일". */
const LEAD_IN = /^\W*(?:on|at|by|from|approx\w*|about|around|ca|day \w+)\b|제? ?\d+ ?일차?/i;
const GRAMMAR =
  /\b(?:the|a|an|is|are|was|will|be|has|have|we|you|our|your|their|they|this|that|and|of|to|for|if|please)\b/g;
const KOREAN_SENTENCE = /(?:니다|세요|시오|[했한된이있]다)(?:[.!\s]|$)/;

const opensWith = (text: string, [first]: Span[]) =>
  first !== undefined && !hasWords(text.slice(0, first.start).replace(LEAD_IN, ""));

export const opensWithDate = (text: string): boolean => opensWith(text, findDateMentions(text));
export const opensWithTime = (text: string): boolean => opensWith(text, findTimes(text));
export const hasDate = (text: string): boolean => findDateMentions(text).length > 0;
export const hasTime = (text: string): boolean => findTimes(without(text, findDateMentions(text))).length > 0;

/** A text without its dates and times. */
export function undatedWords(text: string): string {
  const undated = without(text, findDateMentions(text));
  return without(undated, findTimes(undated));
}

/** Running text, as opposed to a heading, a name or a line of a schedule. */
export function isProse(text: string): boolean {
  if (KOREAN_SENTENCE.test(text)) return true;
  const plainWords = text.match(/(?<= )\p{Ll}+/gu)?.length ?? 0;
  return plainWords >= 9 || (plainWords >= 6 && (text.match(GRAMMAR)?.length ?? 0) >= 2);
}

/** Where the remarks begin in "Perform. Keep your chin up" or "Grace Church (meets at Elm School)". */
export const remarksAt = (text: string): number =>
  /(?<=[\p{Ll})]{4}|\p{Lu}{3}|\bup)(?<!Calif)[.!]\s+(?=\p{Lu}.* \p{Ll})| \(\p{Ll}+ [^ ()]+ [^()]+\)\s*$/u.exec(
    text,
  )?.index ?? text.length;

/** Cuts at semicolons and full stops, but not after "St." or "p.m.". */
export const sentencesOf = (text: string): string[] =>
  text.split(/; |(?<=[\p{Ll}\d)]{4}|[AP]M)(?<!Calif)[.!] (?=\p{Lu})/u);
