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

export type Cell = { text: string; left: number; right: number };

/** One printed line, cut into cells at its wide gaps. */
export type Line = {
  cells: Cell[];
  top: number;
  bottom: number;
  scanned: boolean;
  doubtfulWords: string[];
};

export const SURE_CONFIDENCE = 85;

/** Gaps, as shares of the text's height. */
const SPACE_GAP = 0.18;
const CELL_GAP = 0.85;

export const heightOf = ({ top, bottom }: Pick<Line, "top" | "bottom">): number => bottom - top;
export const middleOf = ({ top, bottom }: Pick<Line, "top" | "bottom">): number => (top + bottom) / 2;
export const textOf = ({ cells }: { cells: { text: string }[] }): string =>
  cells.map((cell) => cell.text).join("\t");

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
      cells.push({ text: word.text, left: word.left, right: word.right });
    } else {
      cell.text += gap > SPACE_GAP ? ` ${word.text}` : word.text;
      cell.right = Math.max(cell.right, word.right);
    }
  });
  const mean = (edge: "top" | "bottom") => words.reduce((sum, word) => sum + word[edge], 0) / words.length;
  const plain = (text: string) => cleanLine(text.normalize("NFKC"));
  return {
    cells: cells.map((cell) => ({ ...cell, text: plain(cell.text) })),
    top: mean("top"),
    bottom: mean("bottom"),
    scanned: words.some((word) => word.confidence !== undefined),
    doubtfulWords: words
      .filter(({ confidence = 100 }) => confidence < SURE_CONFIDENCE)
      .map((word) => plain(word.text)),
  };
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
  return chains.map((chain) => toLine(chain, cellGap)).sort((a, b) => middleOf(a) - middleOf(b));
}
