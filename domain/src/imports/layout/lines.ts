import { cleanLine } from "../../schemas/fields";

/** A piece of text and its box on the page. A space at its end sets it apart from a touching neighbour. */
export type Word = {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** From 0 to 100, for text that was recognised in a picture. */
  confidence?: number;
};

/** `middle` may differ a little from its line's. */
export type Cell = { text: string; left: number; right: number; middle?: number };

/** One printed line, cut into cells at its wide gaps. */
export type Line = {
  cells: Cell[];
  top: number;
  bottom: number;
  scanned: boolean;
  doubtfulWords: string[];
  /** The space above it, in text heights. Null at the head of a page, and once lines have changed places. */
  gap: number | null;
  /** Whether the layout leaves open which date it belongs to. */
  isUnclear: boolean;
};

export const SURE_CONFIDENCE = 85;

/** Gaps, as shares of the text's height. */
const SPACE_GAP = 0.18;
const CELL_GAP = 0.85;

export const heightOf = ({ top, bottom }: Pick<Line, "top" | "bottom">): number => bottom - top;
export const middleOf = ({ top, bottom }: Pick<Line, "top" | "bottom">): number => (top + bottom) / 2;
export const textOf = ({ cells }: { cells: { text: string }[] }): string =>
  cells.map((cell) => cell.text).join("\t");

/** Whether any of these words was recognised with doubt. */
export function isDoubtful({ doubtfulWords }: Pick<Line, "doubtfulWords">, text: string): boolean {
  const words = text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return words.some((word) => doubtfulWords.some((doubtful) => doubtful.includes(word)));
}

/** Fonts have many dashes that look alike, such as the figure dash of "20:45 ‒ 22:15". */
const plain = (text: string) =>
  cleanLine(text.normalize("NFKC"))
    .replace(/\u2010/g, "-")
    .replace(/[\u2012\u2015\u2212]/g, "–");

/** How well `word` carries on from `last`: the share of their height that they have in common. */
function fit(last: Word, word: Word): number {
  const height = Math.min(heightOf(last), heightOf(word));
  const shared = Math.min(last.bottom, word.bottom) - Math.max(last.top, word.top);
  return shared < height * 0.55 ? 0 : shared / Math.max(heightOf(last), heightOf(word));
}

/** Word processors fake bold type by printing it twice. */
const isOverprint = (last: Word, word: Word) =>
  last.text === word.text && word.left - last.left < heightOf(word) * SPACE_GAP;

const gapBetween = (last: Word, word: Word) =>
  (word.left - last.right) / Math.max(heightOf(last), heightOf(word));

/** Recognised text comes word by word, and in a fixed-width font one space is as wide as a gap between cells. */
function cellGapOf(chains: Word[][]): number {
  const spaces = chains
    .flatMap((words) =>
      words.map((word, index) => (word.confidence ? gapBetween(words[index - 1] ?? word, word) : 0)),
    )
    .filter((gap) => gap > SPACE_GAP && gap < 1.5 * CELL_GAP)
    .sort((a, b) => a - b);
  return Math.max(CELL_GAP, 1.9 * (spaces[spaces.length >> 2] ?? 0));
}

function toLine(words: Word[], cellGap: number): Line {
  const cells: Cell[] = [];
  words.forEach((word, index) => {
    const [last, cell] = [words[index - 1], cells.at(-1)];
    if (last && isOverprint(last, word)) return;
    const gap = last && cell ? gapBetween({ ...last, right: cell.right }, word) : Infinity;
    if (!cell || gap > cellGap) {
      cells.push({ text: word.text, left: word.left, right: word.right, middle: middleOf(word) });
    } else {
      cell.text += gap > SPACE_GAP ? ` ${word.text}` : word.text;
      cell.right = Math.max(cell.right, word.right);
    }
  });
  const mean = (edge: "top" | "bottom") => words.reduce((sum, word) => sum + word[edge], 0) / words.length;
  return {
    cells: cells.map((cell) => ({ ...cell, text: plain(cell.text) })),
    top: mean("top"),
    bottom: mean("bottom"),
    gap: null,
    isUnclear: false,
    scanned: words.some((word) => word.confidence !== undefined),
    doubtfulWords: words
      .filter(({ confidence = 100 }) => confidence < SURE_CONFIDENCE)
      .map((word) => plain(word.text)),
  };
}

/** In a photo the far end of a line may have drifted by half its height. It is joined if nothing else could be meant. */
function joinDrifted(chains: Word[][]): Word[][] {
  const runsInto = (left: Word[], [start]: Word[]) => {
    const end = left.at(-1);
    if (!end?.confidence || !start || start.left < end.right) return false;
    return Math.abs(middleOf(end) - middleOf(start)) < 0.75 * Math.min(heightOf(end), heightOf(start));
  };
  const partnersOf = (chain: Word[]) =>
    chains.filter((other) => runsInto(chain, other) || runsInto(other, chain));
  const ends = new Map<Word[], Word[]>();
  for (const chain of chains) {
    const [partner, another] = partnersOf(chain);
    if (partner && !another && runsInto(chain, partner) && partnersOf(partner).length === 1)
      ends.set(chain, partner);
  }
  const joined = new Set(ends.values());
  return chains.filter((chain) => !joined.has(chain)).map((chain) => [...chain, ...(ends.get(chain) ?? [])]);
}

/** Rebuilds a page's lines from positions. Each grows from its last word, so it follows a slanting photo. */
export function toLines(words: Word[]): Line[] {
  const chains: Word[][] = [];
  for (const word of words.filter(({ text }) => cleanLine(text)).sort((a, b) => a.left - b.left)) {
    let best: { chain?: Word[]; fit: number } = { fit: 0 };
    for (const chain of chains) {
      const chainFit = fit(chain.at(-1) ?? word, word);
      if (chainFit > best.fit) best = { chain, fit: chainFit };
    }
    if (best.chain) best.chain.push(word);
    else chains.push([word]);
  }
  const cellGap = cellGapOf(chains);
  const lines = joinDrifted(chains)
    .map((chain) => toLine(chain, cellGap))
    .sort((a, b) => middleOf(a) - middleOf(b));
  const height = lines.map(heightOf).sort((a, b) => a - b)[lines.length >> 1] ?? 1;
  return lines.map((line, index) => {
    const above = lines[index - 1];
    return above ? { ...line, gap: (line.top - above.bottom) / height } : line;
  });
}
