import { type Span, spanOf } from "./text";
import { readTypedTime } from "../../editor/typedTime";
import { matchesIn } from "../../matchesIn";

/** `eitherHalf`: written as 7:30, which may be morning or evening. `zoneLetters`: the ET of "9:00 ET". */
export type Clock = { time: string; eitherHalf: boolean; addedDays: number; zoneLetters?: string };
export type FoundTime = Span & { from: Clock; until: Clock | null };

const ZONES_BY_LETTERS = Object.entries({
  "E[SD]?T": "America/New_York",
  "C[SD]?T": "America/Chicago",
  "M[SD]?T": "America/Denver",
  "P[SD]?T": "America/Los_Angeles",
  "GMT|BST": "Europe/London",
  "CES?T": "Europe/Berlin",
  KST: "Asia/Seoul",
  JST: "Asia/Tokyo",
  "AE[SD]T": "Australia/Sydney",
  UTC: "UTC",
});

export const zoneOfLetters = (written: string): string | undefined =>
  ZONES_BY_LETTERS.find(([letters]) => new RegExp(`^(?:${letters})$`).test(written))?.[1];

const raw = String.raw;
const KOREAN_HALF = "(?:오전|오후|새벽|아침|낮|저녁|밤)";
const ENGLISH_HALF = raw`(?: ?[ap]\.?m\b\.?|[ap]\b(?<=[:.]\d\d.))`;
const FREE = raw`(?<![\w$€£#]|\d[:.,]|(?:UTC|GMT) ?[+-])`;
const FORMS = [
  raw`(?:${KOREAN_HALF} ?)?(?<!\d)\d\d? ?시(?!간|즌)(?: ?\d\d? ?분| ?반(?!입|출)| [0-5]0(?!\d))?`,
  raw`${FREE}\d\d?(?:[:.]?[0-5]\d(?::00)?)?${ENGLISH_HALF}`,
  raw`(?:${KOREAN_HALF} ?|\b[ap]m ?|${FREE})\d\d?(?: ?: ?|h)\d\d(?!\d| ?min(?:ute)?s?\b)(?::00)?(?: ?(?:h|hrs?|uhr|noon)\b)?`,
  raw`${FREE}\d\d?\.[0-5]\d(?![.,]?\d|[가-힣]| ?(?:[%€$£]|km|mi\b|kg|eur\b|usd|gbp))(?: ?(?:h|hrs?|uhr)\b)?`,
  raw`${FREE}(?:(?:1\d|2[0-3])h|\d{4} ?(?:h|hrs))\b`,
  raw`(?:\b12 |(?<!the |after ))\b(?:noon|midnight)\b(?! (?:saloon|sun|oil))|정오|자정`,
];
/** 0730, where nothing else could be meant: alone in a cell, or opening a line. */
const FOUR_DIGITS = raw`(?<=^|\t|\d{4} ?[-–] ?|\b(?:dep|arr)\w*\.? )(?:[01]\d|2[0-3])[0-5][05](?=$|\s|[-–+])`;
const ADDED_DAYS = raw`(?: ?\(?\+ ?(?<days>[12])(?!\d)(?: ?(?:days?|일))?\)?| \(?(?<nextDay>next day|익일)\)?)?`;

const ZONE = raw`(?: \(?(?<zone>${ZONES_BY_LETTERS.map(([letters]) => letters).join("|")})\b(?![+-]\d)\)?)?`;

/** What makes a time rough: "8:30ish", "15:00경", "3시쯤". The 경 of "15:00 경기" opens another word. */
export const ABOUT = /-?ish\b| ?[경쯤](?=에|부터|까지|[^가-힣]|$)/i;

/** Washington's 9:30 Club is no time, nor is the length of a drive: "215 miles / 4h30". */
const pattern = (forms: string[]) =>
  new RegExp(
    `(?!9:30 club|(?<=(?:miles|km)\\W{1,4})\\d\\d?h)(?<clock>${forms.join("|")})(?:${ABOUT.source})?${ZONE}${ADDED_DAYS}`,
    "gi",
  );
const PATTERNS = { usual: pattern(FORMS), military: pattern([...FORMS, FOUR_DIGITS]) };

const HALF = new RegExp(`${KOREAN_HALF}|[ap]\\.?m|[ap]$`, "i");
const RANGE_LINK = /^\s*(?:[-–—~→]|to|until|till|부터)?\s*$/i;
const BARE_HOUR_BEFORE = new RegExp(raw`((?:${KOREAN_HALF} ?)?(?<![\w:./-])\d\d?) ?(?:[-–—~]|to) ?$`);

/** The same time in the other half of the day. */
export function otherHalf(time: string): string {
  return `${String((Number(time.slice(0, 2)) + 12) % 24).padStart(2, "0")}${time.slice(2)}`;
}

function readClock(written: string, addedDays = 0): Clock | null {
  // A sheet's day runs on past midnight as 24:00 and 25:30.
  const lateHour = /^(2[4-7])(?=[:시])/.exec(written)?.[1];
  if (lateHour) return readClock(`0${Number(lateHour) - 24}${written.slice(2)}`, 1);
  const reading = readTypedTime(written.replace(/^12 (?=[nm])|(?<=:\d\d) ?noon/i, ""));
  if (!("time" in reading)) return null;
  return {
    time: reading.time,
    eitherHalf: /^(?:[1-9]|1[01])\D/.test(written) && !HALF.test(written),
    addedDays,
  };
}

/** "4:00–5:00 PM" and "오후 2시~4시" name their half of the day once. */
function asRange(from: Clock, until: Clock): Pick<FoundTime, "from" | "until"> {
  if (from.eitherHalf && !until.eitherHalf) {
    const later = otherHalf(from.time);
    const isLater = later <= until.time || until.time < from.time;
    return { from: { ...from, time: isLater ? later : from.time, eitherHalf: false }, until };
  }
  const endsLater = until.eitherHalf && until.time < from.time && otherHalf(until.time) > from.time;
  return { from, until: endsLater ? { ...until, time: otherHalf(until.time), eitherHalf: false } : until };
}

/** Whether a file writes its times as 0730. */
export function writesMilitaryTime(texts: string[]): boolean {
  const found = texts.flatMap((text) => text.match(new RegExp(FOUR_DIGITS, "gi")) ?? []);
  const usual = texts.flatMap((text) => findTimes(text));
  return found.length > Math.max(2, usual.length) && found.some((time) => /^0|(15|30|45)$/.test(time));
}

/** The times and spans of time in a text whose dates have been taken out. */
export function findTimes(text: string, military = false): FoundTime[] {
  const found: FoundTime[] = [];
  for (const match of matchesIn(text, PATTERNS[military ? "military" : "usual"])) {
    const { clock: written = "", days, nextDay, zone } = match.groups ?? {};
    const clock = readClock(written, nextDay ? 1 : Number(days ?? 0));
    if (!clock) continue;
    if (zone) clock.zoneLetters = zone.toUpperCase();
    const [{ start, end }, last] = [spanOf(match), found.at(-1)];
    const before = text.slice(last?.end, start);
    const bareHour = /[ap시]/i.test(written) ? BARE_HOUR_BEFORE.exec(before) : null;
    const opening = bareHour && readClock(`${bareHour[1]}:00`);
    if (last && !last.until && RANGE_LINK.test(before)) {
      const namesHalf = HALF.test(text.slice(last.start, end)) || (last.from.eitherHalf && clock.eitherHalf);
      Object.assign(last, namesHalf ? asRange(last.from, clock) : { until: clock }, { end });
    } else if (opening) {
      found.push({ start: start - bareHour[0].length, end, ...asRange(opening, clock) });
    } else {
      // "8:00 & 10:30 a.m."
      if (last && !last.until && HALF.test(written) && /^ ?(?:&|and) ?$/.test(before))
        last.from = asRange(last.from, clock).from;
      found.push({ start, end, from: clock, until: null });
    }
  }
  return found;
}
