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

const beginsCell = (word?: Word) => !word || /[\n\t]/.test(word.gap);
const isInCapitals = (word?: Word) => !!word && /^\p{Lu}+$/u.test(word.text);

/** Whether a cell holds only what may be names in capitals, and `most` of them at most. A colon makes it a label. */
function holdsOnlyNames(words: Word[], first: number, most: number): boolean {
  const [word, next] = [words[first], words[first + 1]];
  if (most === 0 || !word || !mayBeName(word) || !isInCapitals(word) || /[:/]/.test(next?.gap ?? ""))
    return false;
  return beginsCell(next) || isTitleAfterName(next) || holdsOnlyNames(words, first + 1, most - 1);
}

/**
 * Whether the next line may have the rest of a name, as in "KIM/MIN" over "JUN". Under a name with no slash, two words
 * are the next person of a list.
 */
export function goesOnBelow(words: Word[], last: number, hasSlash: boolean): boolean {
  if (!beginsCell(words[last + 1])) return false;
  const first = words.findIndex(({ gap }, at) => at > last && gap.includes("\n"));
  const below = words[first];
  if (!below || !mayBeName(below)) return false;
  if (hasSlash && (isTitleAfterName(words[first + 1]) || WITH_TITLE_RUN_ON.test(below.text))) return true;
  return isInCapitals(words[last]) && holdsOnlyNames(words, first, hasSlash ? 2 : 1);
}

/** Whether a word on a name's second line ends it. Alone, HAN may be an airport, JUN a month and Y a class. */
export function endsBrokenName(words: Word[], last: number): boolean {
  const [own, next] = [words[last], words[last + 1]];
  return isTitleAfterName(next) || (beginsCell(next) && !!own && own.text.length > LONGEST_CODE);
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
