import { hasDate, hasTime } from "@lobbycall/domain/imports/language/sentences";
import { type Line, SURE_CONFIDENCE, textOf, toLines } from "@lobbycall/domain/imports/layout/lines";
import { withPlainDates } from "@lobbycall/domain/imports/layout/shortDates";
import { PSM } from "tesseract.js";

import { isBlank, straighten } from "./cleaning";
import { fillGaps, meanConfidence, mergeReadings, takeSurer, withoutNoise } from "./mergeReadings";
import { type Picture, turn } from "./picture";
import { recognise, type RecognisedWord } from "./recogniser";

/** A page that the English model reads this surely has no Korean on it. */
const ALL_ENGLISH_CONFIDENCE = 91;
/** More words than this are prose, which the reading by columns gets whole. */
const SPARSE_WORDS = 300;
const LEGIBLE_WORDS = 8;
const SHORTEST_LIST = 3;

const LOOK_ALIKES: Record<string, string> = { O: "0", o: "0", I: "1", l: "1", S: "5", "§": "5", $: "5" };

const NUMBER = /^(?=.*\d|OI )(?:[\dOoIlS§]{1,4}|\$(?=\/))(?:[:./-][\dOoIlS§]{2,4})* $/;
const SLASH_BEFORE_WEEKDAY = /(?<=^(?:0?\d|1[0-2]))[17](?=[0-3]\d\(.\))/;

/** O1, 2§ and l9:3O are numbers, and 6112(토) is 6/12. Mended, they still count as doubtful. */
function mendDigits(word: RecognisedWord): RecognisedWord {
  const text = NUMBER.test(word.text)
    ? word.text
        .replace(/^(?:O0|0O)(?=\d )/, "O")
        .replace(/[OoIlS§$]/g, (letter) => LOOK_ALIKES[letter] ?? letter)
    : word.text.replace(SLASH_BEFORE_WEEKDAY, "/");
  return text === word.text
    ? word
    : { ...word, text, confidence: Math.min(word.confidence, SURE_CONFIDENCE - 1) };
}

const sure = (words: RecognisedWord[], pattern: RegExp) =>
  words.filter(({ text, confidence }) => confidence >= SURE_CONFIDENCE && pattern.test(text));

/**
 * On a poster the artwork breaks up the lines, so the part with the dates is read again by itself, as one block.
 * Cleaning smears the lines at the edge of a coloured panel, so that part is also read as it was.
 */
async function withListReread(
  picture: Picture,
  plain: Picture,
  words: RecognisedWord[],
): Promise<RecognisedWord[]> {
  const listed = withPlainDates([toLines(withoutNoise(words))])
    .flat()
    .filter((line) => hasDate(textOf(line)) && /\p{L}{4}/u.test(textOf(line)));
  const [first, last] = [listed[0], listed.at(-1)];
  if (!first || !last || listed.length < SHORTEST_LIST) return words;
  const cells = listed.flatMap((line) => line.cells).filter(({ text }) => text.length > 3);
  const pitch = (last.bottom - first.top) / listed.length;
  const [left, top] = [Math.min(...cells.map((cell) => cell.left)) - pitch, first.top - 2 * pitch].map(
    (edge) => Math.max(0, Math.round(edge)),
  ) as [number, number];
  const right = Math.min(picture.width, Math.round(Math.max(...cells.map((cell) => cell.right)) + pitch));
  const bottom = Math.min(picture.height, Math.round(last.bottom + 2 * pitch));
  const list = { left, top, width: right - left, height: bottom - top };
  let surest = words;
  for (const version of new Set([picture, plain]))
    surest = takeSurer(surest, await recognise(version, "eng", PSM.SINGLE_BLOCK, list));
  return surest;
}

async function wordsOn(picture: Picture, plain: Picture): Promise<RecognisedWord[]> {
  const english = await recognise(picture, "eng", PSM.SPARSE_TEXT);
  if (meanConfidence(english.filter(({ text }) => /\w/.test(text))) > ALL_ENGLISH_CONFIDENCE) return english;
  // Looking for sparse text tears Korean syllables in two, but finds the lone cells that columns miss.
  const inColumns = await recognise(picture, "kor", PSM.SINGLE_COLUMN);
  if (sure(inColumns, /[가-힣]{2}/).length < 2) return withListReread(picture, plain, english);
  const scattered = inColumns.length < SPARSE_WORDS ? await recognise(picture, "kor", PSM.SPARSE_TEXT) : [];
  return mergeReadings(english, fillGaps(withoutNoise(inColumns), scattered));
}

const isDated = (line: Line) => hasDate(textOf(line)) || hasTime(textOf(line));

/** Reads a picture, cleaned. Only if that gives next to nothing is it tried as it is, and on its other sides. */
export async function readPicture(picture: Picture, onStep: () => void): Promise<Line[]> {
  let best = { lines: [] as Line[], merit: 0 };
  for (const degrees of [0, 90, 270, 180]) {
    const { cleaned, plain } = await straighten(await turn(picture, degrees));
    if (isBlank(cleaned)) break;
    for (const version of degrees === 0 ? [cleaned, plain] : [cleaned]) {
      onStep();
      const words = withoutNoise((await wordsOn(version, plain)).map(mendDigits));
      const lines = toLines(words);
      const upright = words.filter(({ left, right, top, bottom }) => right - left > bottom - top);
      const merit = sure(upright, /\w{4}|[가-힣]{2}/).length * (lines.some(isDated) ? 2 : 1);
      if (merit > best.merit) best = { lines, merit };
      if (merit >= LEGIBLE_WORDS) return best.lines;
    }
  }
  return best.lines;
}
