import type { PageWords } from "./pageWords";

/** In points, like every length here. */
export const MARGIN = 32;
/** The width of A4 and the height of Letter, so that one layout fits both. */
const [WIDTH, HEIGHT] = [595 - 2 * MARGIN, 792 - 2 * MARGIN];
const SHARES = { when: 0.16, what: 0.33, where: 0.37, who: 0.14 };
const TYPE_SIZES = [10.5, 10, 9.5, 9, 8.5, 8, 7.5, 7];
/** A day that fits at no size runs on to a second page, and may as well be easy to read. */
const SIZE_FOR_TWO_PAGES = 9;
const LEADING = 1.25;
const SMALL = 0.88;
/** iOS prints a CSS pixel as 0.8 points, where browsers make it 0.75. */
const LARGEST_SCALE = 0.8 / 0.75;

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** No script runs while a phone prints, so the height is estimated from the letters, of which Korean ones are wider. */
function estimateHeight({ boxes, rows, phones }: PageWords, size: number): number {
  function linesOf(text: string, share: number): number {
    const wide = text.match(/[\u2e80-\ud7ff]/g)?.length ?? 0;
    return Math.ceil(((text.length * 0.54 + wide * 0.42) * size) / (WIDTH * share - size));
  }
  const ofBoxes = boxes.map(
    ({ label, name, lines, doubt }) =>
      sum([label, name, doubt, ...lines].map((text) => linesOf(text, 0.47))) + 2,
  );
  const ofRows = rows.map(({ when, title, news, doubts, where, who, remark }) => {
    const cells = [
      linesOf(when, SHARES.when),
      linesOf(`${title} ${news} ${doubts}`, SHARES.what),
      linesOf(where, SHARES.where),
      linesOf(who, SHARES.who),
    ];
    return Math.max(...cells) + SMALL * linesOf(remark, (1 - SHARES.when) / SMALL) + 0.45;
  });
  const ofPhones = phones.map(({ name, phone }) => (SMALL * linesOf(`${name} ${phone}`, 1 / 3 / SMALL)) / 3);
  const headings = 8;
  return (
    (headings + Math.max(0, ...ofBoxes) * Math.ceil(boxes.length / 2) + sum(ofRows) + sum(ofPhones)) *
    LEADING *
    size
  );
}

/** The largest type with which the day stays on one page. */
export function typeSizeFor(page: PageWords): number {
  return (
    TYPE_SIZES.find((size) => estimateHeight(page, size * LARGEST_SCALE) <= HEIGHT) ?? SIZE_FOR_TWO_PAGES
  );
}

/** Lines and weights only: printers leave backgrounds out, and a venue's has no colour. */
export const PAGE_STYLE = `
@page { margin: ${MARGIN}pt }
.day-sheet { font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; line-height: ${LEADING}; color: black; background: white;
  word-break: keep-all; overflow-wrap: anywhere; font-variant-numeric: tabular-nums; -webkit-text-size-adjust: none }
.day-sheet + .day-sheet { page-break-before: always }
.day-sheet * { margin: 0; box-sizing: border-box }
.day-sheet .ends { display: flex; justify-content: space-between; align-items: baseline; gap: 1em }
.day-sheet .ends > :last-child { text-align: right }
.day-sheet h1 { font-size: 2em; margin-bottom: .3em }
.day-sheet h2, .day-sheet th { font-size: .8em; letter-spacing: .04em; text-transform: uppercase; text-align: left }
.day-sheet .boxes { display: flex; flex-wrap: wrap; gap: .7em; margin-bottom: .7em }
.day-sheet .boxes > * { flex: 1 1 40%; padding: .5em .7em; border: 1pt solid; border-radius: 5pt }
.day-sheet table { width: 100%; table-layout: fixed; border-collapse: collapse; font: inherit }
.day-sheet thead { border-bottom: 1.5pt solid }
.day-sheet tbody { border-bottom: .5pt solid gray; page-break-inside: avoid }
.day-sheet th, .day-sheet td { padding: .25em .6em .25em 0; vertical-align: baseline }
${Object.values(SHARES)
  .map((share, index) => `.day-sheet th:nth-child(${index + 1}) { width: ${share * 100}% }`)
  .join("\n")}
.day-sheet td.remark { padding-top: 0; font-size: ${SMALL}em; line-height: 1.1 }
.day-sheet .mark { padding: 0 .3em; border: 1.2pt solid; border-radius: 2pt; font-size: .8em; font-weight: bold; display: inline-block }
.day-sheet .doubt { border: .8pt dashed; font-weight: normal }
.day-sheet footer { margin-top: .9em; page-break-inside: avoid }
.day-sheet .phones { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 1.6em; font-size: ${SMALL}em }
.day-sheet .phones span { white-space: nowrap }
`;
