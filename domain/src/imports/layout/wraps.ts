import { joinWrapped } from "./header";
import { type Cell, heightOf, type Line, textOf } from "./lines";
import { DEPARTURE_WORDS } from "../language/eventTypes";
import { opensWithLabel } from "../language/labels";
import { hasDate, hasTime, isProse, opensWithDate, opensWithTime } from "../language/sentences";

/** A shorter line has not been broken by the page's margin, even if it is the page's longest. */
const FULL_LINE_LETTERS = 70;
const UNFINISHED = /\b(?:at|on|of|the|an?|and|to|for|from|by|in|until)$/;

/** Whether the first word of `lower` had no room at the end of `upper`, in a column that ends at `margin`. */
export function hadNoRoom(upper: Cell, lower: Cell, margin: number): boolean {
  const letterWidth = (lower.right - lower.left) / lower.text.length;
  return upper.right + (`${lower.text} `.indexOf(" ") + 2) * letterWidth * 1.15 > margin;
}

function carriesOn(whole: Line, upper: Line, lower: Line, margin: number): boolean {
  const [end, [start, another]] = [upper.cells.at(-1), lower.cells];
  if (!end || !start || another || textOf(upper).length < FULL_LINE_LETTERS) return false;
  const height = heightOf(upper);
  const isNextLine =
    lower.top > upper.top &&
    lower.top - upper.bottom < height &&
    Math.abs(heightOf(lower) - height) < height / 5;
  if (!isNextLine || !hadNoRoom(end, start, margin)) return false;
  if (UNFINISHED.test(end.text) || /^\p{Ll}/u.test(start.text)) return true;
  // A heading after a paragraph whose last line happens to be full.
  const followsFullStop =
    /\p{Ll}{3}[.!?]$/u.test(end.text) && !isProse(start.text) && !/[.!?]$/.test(start.text);
  const opensAnew =
    followsFullStop ||
    opensWithDate(start.text) ||
    [end, start].every(({ text }) => hasDate(text) && hasTime(text) && !isProse(text)) ||
    opensWithTime(start.text) ||
    /^(?:[•*※■○]|- )/.test(start.text) ||
    opensWithLabel(start.text) ||
    (DEPARTURE_WORDS.test(end.text) && DEPARTURE_WORDS.test(start.text));
  return !opensAnew && [hasDate, hasTime, isProse].some((holds) => holds(textOf(whole)));
}

/** Joins the lines of a sentence that the page's margin broke: "… a 19.30 concert at" and "St. Nicholas Church". */
export function joinWraps(lines: Line[]): Line[] {
  const margin = Math.max(...lines.flatMap(({ cells }) => cells.at(-1)?.right ?? []));
  const joined: Line[] = [];
  lines.forEach((line, index) => {
    const [whole, upper] = [joined.at(-1), lines[index - 1]];
    const end = whole?.cells.at(-1);
    if (!whole || !upper || !end || !carriesOn(whole, upper, line, margin)) return void joined.push(line);
    joined[joined.length - 1] = {
      ...whole,
      cells: [...whole.cells.slice(0, -1), { ...end, text: joinWrapped(end.text, textOf(line)) }],
      doubtfulWords: [...whole.doubtfulWords, ...line.doubtfulWords],
    };
  });
  return joined;
}
