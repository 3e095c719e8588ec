import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import { groupedBy } from "@lobbycall/domain/review/grouped";
import { detect } from "chardet";
import iconv from "iconv-lite";
import { isUtf8 } from "node:buffer";
import Papa from "papaparse";

/** The limit, with room for a title, headings and a footer. */
export const MOST_LINES = LIMITS.sheetRows + 500;

const DELIMITERS = ["\t", ";", ",", "|"];

/** How many cells lie in the rows of the commonest width. Papa's own guess is misled by a title over the headings. */
function regularity(text: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(text.slice(0, 50_000), {
    delimiter,
    preview: 60,
    skipEmptyLines: "greedy",
  });
  const widths = groupedBy(
    data.filter(({ length }) => length > 1),
    ({ length }) => length,
  );
  return Math.max(0, ...[...widths].map(([width, rows]) => rows.length * 1000 + width));
}

/** A syllable in Korean Excel's encoding. Accented letters have such bytes too, but within a word: ESTAÇÃO. */
const KOREAN_SYLLABLE = /[\xa1-\xc8][\xa1-\xfe](?!(?<=[A-Za-z]..)[A-Za-z])/g;

/** chardet goes by statistics, for which a few Korean words among English ones are too little. */
function encodingOf(bytes: Buffer): string {
  const head = bytes.subarray(0, 2 ** 20);
  const syllables = head.toString("latin1").match(KOREAN_SYLLABLE)?.length ?? 0;
  // The bytes of 홀 are also UTF-8, for a letter that nobody writes.
  const isUnicode = isUtf8(bytes) && /[\u0080-\u01e0\u0200-\u0220\u0240-\uffff]/.test(head.toString());
  const isKorean = !isUnicode && 2 * syllables > 0.75 * head.filter((byte) => byte > 127).length;
  return isKorean ? "cp949" : (detect(head) ?? "utf8");
}

/** The cells of a .csv, or of rows that were copied from a spreadsheet. */
export function readTextTable(bytes: Buffer): string[][] {
  const text = iconv.decode(bytes, encodingOf(bytes)).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw new Refusal("unsupported_file");
  const [delimiter] = [...DELIMITERS].sort((a, b) => regularity(text, b) - regularity(text, a));
  const parse = (quoteChar: string) =>
    Papa.parse<string[]>(text, { delimiter, quoteChar, skipEmptyLines: "greedy" });
  const quoted = parse('"');
  // A quote that never closes would swallow the rows below it. Copied cells keep their own quotes as they are.
  if (quoted.errors.length > 0 && delimiter !== "\t") throw new Refusal("damaged_file");
  const { data } = quoted.errors.length > 0 ? parse("\0") : quoted;
  if (data.length > MOST_LINES) throw new Refusal("too_many_rows");
  return data;
}
