import { areWrittenAsOne, isSyllable, mayBeName, TITLES, type Word } from "./nameWords";

/** The labels that say what the person after them is to a ticket, written without spaces. */
const ROLES = {
  passenger: /^(?:passengers?|guest|travell?er|승객|탑승[객자]|투숙객)(?:name|명)?$/,
  bystander:
    /^(?:by|with|attn|attention|contact|agent|booker|payer|cardholder|companion|(?:bill|billed|invoice|sent)to|(?:예약|결제|주문|동반)자|(?:담당|수신)자?)(?:name|person|명)?$/,
};
const LONGEST_LABEL = 4;
const LONGEST_CODE = 3;
/** JUNMR, but not the airport AMS. */
const WITH_TITLE_RUN_ON = /..(?:MRS?|MS)$/;

function joinsOn(words: Word[], edge: number, step: 1 | -1): boolean {
  const [own, neighbour] = [words[edge], words[edge + step]];
  if (!own || !neighbour || !mayBeName(neighbour)) return false;
  return step === 1 ? areWrittenAsOne(own, neighbour) : areWrittenAsOne(neighbour, own);
}

/** Whether a name goes on past one of its ends, if only to a family name set apart: "Park, Jun Seo" or "Jun Seo PARK". */
export function goesOn(words: Word[], edge: number, step: 1 | -1): boolean {
  if (joinsOn(words, edge, step)) return true;
  const [own, neighbour] = [words[edge], words[edge + step]];
  if (!own || !neighbour || !mayBeName(neighbour) || [own, neighbour].some(isSyllable)) return false;
  const { gap } = step === 1 ? neighbour : own;
  const isSetApart =
    gap === " " ? neighbour.text === neighbour.text.toUpperCase() : step === -1 && /^ ?[,/] ?$/.test(gap);
  return isSetApart && !joinsOn(words, edge + step, step);
}

const isTitleAfterName = (word?: Word) => word?.gap === " " && TITLES.includes(word.text.toLowerCase());

/** Whether the next line has the rest of a name, as in "KIM/MIN" over "JUN MR". Only the title tells it from an airport. */
export function goesOnBelow(words: Word[], last: number): boolean {
  const below = words[last + 1];
  if (below?.gap !== "\n" || !mayBeName(below)) return false;
  return isTitleAfterName(words[last + 2]) || WITH_TITLE_RUN_ON.test(below.text);
}

/** Whether a word on a name's second line ends it. Alone, HAN may be an airport, JUN a month and Y a class. */
export function endsBrokenName(words: Word[], last: number): boolean {
  const [own, next] = [words[last], words[last + 1]];
  const endsItsCell = !next || /[\n\t]/.test(next.gap);
  return isTitleAfterName(next) || (endsItsCell && !!own && own.text.length > LONGEST_CODE);
}

/** What the label before a name, such as "Booked by", makes of the person. */
export function roleBefore(words: Word[], from: number): keyof typeof ROLES | null {
  const before = words
    .slice(Math.max(from - LONGEST_LABEL, 0), from)
    .filter(({ isCode }) => !isCode)
    .map(({ text }) => text.toLowerCase())
    .filter((text) => !TITLES.includes(text));
  const endsIn = (label: RegExp) => before.some((_, at) => label.test(before.slice(at).join("")));
  return endsIn(ROLES.bystander) ? "bystander" : endsIn(ROLES.passenger) ? "passenger" : null;
}
