import type { RecognisedWord } from "./recogniser";

/** Below this, a scrap of one or two characters is a speck, a bullet or the edge of the paper. */
const SCRAP_CONFIDENCE = 60;
const NOISE_CONFIDENCE = 20;
const CLEARLY_SURER = 12;
/** In pixels. Anything flatter is what is left of a ruled line. */
const SMALLEST_PRINT = 11;

const lengthOf = ({ text }: RecognisedWord) => text.trim().length;

export function meanConfidence(words: RecognisedWord[]): number {
  const length = words.reduce((sum, word) => sum + lengthOf(word), 0);
  return words.reduce((sum, word) => sum + (word.confidence * lengthOf(word)) / length, 0);
}

export function withoutNoise(words: RecognisedWord[]): RecognisedWord[] {
  return words.filter((word) => {
    if (word.bottom - word.top < SMALLEST_PRINT) return false;
    if (/\d\W?\d|^(?:[→>~–—-]|[ap]m) $/i.test(word.text)) return true;
    return word.confidence >= (lengthOf(word) > 2 ? NOISE_CONFIDENCE : SCRAP_CONFIDENCE);
  });
}

function overlap(a: RecognisedWord, b: RecognisedWord): boolean {
  const height = Math.min(a.bottom - a.top, b.bottom - b.top);
  return (
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > height / 2 &&
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > Math.min(a.right - a.left, b.right - b.left) / 2
  );
}

/** The words, and those of the others that stand where none of them does. */
export function fillGaps(words: RecognisedWord[], others: RecognisedWord[]): RecognisedWord[] {
  return [...words, ...others.filter((other) => !words.some((word) => overlap(word, other)))];
}

/** Of two readings of the same print, the first, but for each word that the second has clearly better. */
export function takeSurer(first: RecognisedWord[], second: RecognisedWord[]): RecognisedWord[] {
  const winners = second.flatMap((word) => {
    const rivals = first.filter((rival) => overlap(word, rival));
    const { top, bottom } = rivals[0] ?? word;
    // The recogniser is surer of "or" and "ocr" than of the 01 and OCT that are printed in small capitals.
    const isLookAlike =
      /^[a-z]{1,3} $/.test(word.text) && rivals.some(({ text }) => /^[A-Z\d]{1,3} $/.test(text));
    return !isLookAlike &&
      word.confidence > Math.max(meanConfidence(rivals) + CLEARLY_SURER, SCRAP_CONFIDENCE)
      ? { ...word, top, bottom }
      : [];
  });
  return fillGaps(winners, first);
}

/**
 * The Korean model knows no Latin letters, and reads KE1811 as 61811; the English one makes nonsense of Hangul.
 * So an English word replaces what the Korean model saw in its place where it is the likelier reading.
 */
export function mergeReadings(english: RecognisedWord[], korean: RecognisedWord[]): RecognisedWord[] {
  const winners = english.filter((word) => {
    const rivals = korean.filter((rival) => overlap(word, rival));
    const isCode = /[A-Z]{2}\d{2}/.test(word.text) && word.confidence > NOISE_CONFIDENCE;
    const isHangul = rivals.some((rival) => /[가-힣]/.test(rival.text));
    const headStart = isCode ? 25 : isHangul ? -15 : /[A-Za-z]{2}/.test(word.text) ? 15 : 0;
    return word.confidence + headStart > meanConfidence(rivals);
  });
  return fillGaps(winners, korean);
}
