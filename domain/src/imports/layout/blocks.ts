import { type Line, textOf } from "./lines";
import { findTown } from "../language/findTown";
import { opensWithLabel } from "../language/labels";
import { hasTime, isProse, opensWithDate } from "../language/sentences";

// A list of blocks, each with its date on a line of its own, though not always on the first:
//
//   The Fillmore
//   San Francisco, CA
//   March 5, 2027

const LONGEST_BLOCK = 7;
const LONGEST_LEAD = 3;
/** In text heights. A gap that is wider by this much than the others parts two blocks. */
const WIDER = 0.4;

/** How many of the lines between two dates belong to the second, if the gaps tell. */
function leadByGaps(between: Line[], dated: Line): number | null {
  const gaps = [...between, dated].flatMap(({ gap }) => gap ?? []);
  const [widest = 0, next = Infinity] = [...gaps].sort((a, b) => b - a);
  return gaps.length > between.length && widest - next > WIDER ? between.length - gaps.indexOf(widest) : null;
}

const isTown = (line: Line) => findTown(textOf(line))?.stands === "apart";

/** Moves each date to the head of its block, if the gaps show that the list's blocks begin above their dates. */
export function withDatesFirst(lines: Line[]): Line[] {
  const at = lines.flatMap((line, index) => (opensWithDate(textOf(line)) ? index : []));
  const isDetail = (line: Line) =>
    !hasTime(textOf(line)) && !isProse(textOf(line)) && !opensWithLabel(textOf(line));
  const blocks = at.flatMap((index, place) => {
    const [dated, above] = [lines[index], lines.slice((at[place - 1] ?? -1) + 1, index)];
    const isListed =
      place > 0 && above.length > 0 && above.length < LONGEST_BLOCK && above.slice(-1).every(isDetail);
    return dated ? { dated, index, above, isListed, lead: isListed ? leadByGaps(above, dated) : null } : [];
  });
  const listed = blocks.filter(({ isListed }) => isListed);
  if (listed.length < Math.max(1, (blocks.length - 1) * 0.7)) return lines;

  const leads = listed.flatMap(({ lead }) => lead ?? []).sort((a, b) => a - b);
  const [firstAbove = [], lastBelow] = [blocks[0]?.above.slice(-LONGEST_LEAD), lines.slice(at.at(-1))];
  // With even gaps, a town above the first date and none under the last is the only hint.
  const isUnclear =
    leads.length === 0 &&
    firstAbove.some(isTown) &&
    !lastBelow.slice(0, LONGEST_BLOCK).some(isTown) &&
    listed.every(({ above }) => above.some(isTown));
  const usual = isUnclear
    ? Math.max(1, (listed[0]?.above.length ?? 0) - (lastBelow.length - 1))
    : (leads[leads.length >> 2] ?? 0);
  if (usual === 0 || usual > LONGEST_LEAD) return lines;

  const ordered = [...lines];
  for (const { dated, index, above, lead } of blocks) {
    const own = above.slice(Math.max(0, above.length - Math.min(lead ?? usual, LONGEST_LEAD)));
    const moved = [{ ...dated, isUnclear }, ...own].map((line) => ({ ...line, gap: null }));
    ordered.splice(index - own.length, moved.length, ...moved);
  }
  return ordered;
}
