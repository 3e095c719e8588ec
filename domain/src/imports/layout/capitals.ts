import { type Line, textOf } from "./lines";
import { opensWithDate } from "../language/sentences";

const SHORTEST_LIST = 3;
const MOST_WORDS = 14;
const FIRST_LETTER = /(?<![\p{L}\d'’.])(?!(?:at|in|of|on|to|and|for|from|with|w|[ap]\.?m)\b)\p{Ll}/gu;

/** Names are known by their capitals, so a list that has none is given them: "3/5 - leeds - the blue door". */
export function withCapitals(pages: Line[][]): Line[][] {
  const isLowerCase = (text: string) =>
    /\p{Ll}{4}/u.test(text) && !/\p{Lu}/u.test(text) && text.split(" ").length <= MOST_WORDS;
  const listed = new Set(
    pages.flat().filter((line) => isLowerCase(textOf(line)) && opensWithDate(textOf(line))),
  );
  if (listed.size < SHORTEST_LIST) return pages;
  const capitalise = (text: string) => text.replace(FIRST_LETTER, (letter) => letter.toUpperCase());
  return pages.map((page) =>
    page.map((line) =>
      listed.has(line)
        ? { ...line, cells: line.cells.map((cell) => ({ ...cell, text: capitalise(cell.text) })) }
        : line,
    ),
  );
}
