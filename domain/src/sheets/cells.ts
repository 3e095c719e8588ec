import { findDateMentions } from "../imports/language/dateMentions";
import { hasWords, tidy, without } from "../imports/language/text";
import { findTimes, type FoundTime } from "../imports/language/times";
import { TENTATIVE, UNDECIDED } from "../imports/language/vocabulary";
import type { DoubtReason } from "../schemas/doubt";
import { cleanText } from "../schemas/fields";
import { DAY, MINUTE, shiftDate, timeOf } from "../time/dates";

/** What people and formulas put in a cell that has no value. */
const NO_VALUE = /^(?:[-–—.?]+|n\/?a|none|null|없음|#(?:n\/a|ref!|value!|name\?|div\/0!))$/i;
const MOST_REMEMBERED = 10_000;

/** A sheet repeats its cells many times over, so each text is read once. */
export function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, { value: T }>();
  return (text) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    const found = known.get(text) ?? { value: read(text) };
    known.set(text, found);
    return found.value;
  };
}

export function cleanCell(text: string): string {
  const clean = text && cleanText(text);
  return NO_VALUE.test(clean) ? "" : clean;
}

export const withoutTba = (text: string): string =>
  UNDECIDED.test(text) ? tidy(text.replace(UNDECIDED, "")) : text;

/** A cell that has lost its format shows Excel's own number: days since 1900, or a share of the day. */
function fromSerial(text: string): string {
  if (!/^(?:[3-6]\d{4}(?:[.,]\d+)?|0[.,](?:\d{3,}|5|75))$/.test(text)) return text;
  const serial = Number(text.replace(",", "."));
  const time = timeOf(new Date(Math.round(((serial % 1) * DAY) / MINUTE) * MINUTE).toISOString());
  return serial < 1 ? time : `${shiftDate("1899-12-30", Math.floor(serial))}${serial % 1 ? ` ${time}` : ""}`;
}

/** The dates and times that only programs write, as people do: 46451, 20270305, 2027-03-05T19:30:00Z. */
export function spelledOut(text: string): string {
  return fromSerial(text.normalize("NFKC").replace(/^'/, "").replace(/\s+/g, " "))
    .replace(/^(20\d\d)([01]\d)([0-3]\d)$/, "$1-$2-$3")
    .replace(
      /(?<=\d)T(\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(?:(Z|\+00:?00)|[+-]\d\d:?\d\d)?/,
      (_, time, utc) => ` ${time}${utc ? " UTC" : ""}`,
    );
}

/** A time cell may hold its date too. */
export const fullDatesIn = remembering((text) =>
  findDateMentions(spelledOut(text)).filter(({ read }) => read("dmy").year),
);

/** `remark` is what else the cell says. */
type TimeCell = { times: FoundTime[]; doubt: DoubtReason | null; remark: string };

/** A cell that is known to hold a time, so that "1930" and "8" are times too. */
export const readTimeCell = remembering((written): TimeCell => {
  const text = without(spelledOut(written), fullDatesIn(written))
    .trim()
    .replace(/^\d\d?[ap]$/i, "$&m")
    .replace(/^(\d\d?)([0-5]\d)?(?=$| ?\+\d$)/, (_, hour, minutes = "00") => `${hour}:${minutes}`)
    .replace(/(?<=\d:\d\d):\d\d(?:\.\d+)?/g, "");
  const times = findTimes(text, true);
  const rest = without(text, times);
  const remark = tidy(withoutTba(rest));
  if (times.length === 0) return { times, doubt: remark ? "unreadable" : null, remark };
  const isTentative = UNDECIDED.test(rest) || TENTATIVE.test(rest) || /[~?]|ish\b|\bor\b|쯤|경/.test(rest);
  return { times, doubt: isTentative ? "tentative" : null, remark: hasWords(remark) ? remark : "" };
});
