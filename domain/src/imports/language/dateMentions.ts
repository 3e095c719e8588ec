import { type Span, spanOf } from "./text";
import { matchesIn } from "../../matchesIn";

export const ORDERS = ["dmy", "mdy", "ymd"] as const;
export type Order = (typeof ORDERS)[number];
export type DateParts = { year?: number; month?: number; day: number };

/** A date as it is written. What 03/04 means is settled for the whole file, so it has a reading per order. */
export type DateMention = Span & { read: (order: Order) => DateParts; weekday: number | null };

const MONTHS = [
  "jan",
  "feb",
  "mar mär",
  "apr",
  "may mai",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct okt",
  "nov",
  "dec dez",
];
const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"];
const KOREAN_WEEKDAYS = "일월화수목금토";

const raw = String.raw;
const MONTH = raw`(?<![a-z])(?<name>jan(?:uary?)?|feb(?:ruary?)?|mar(?:ch)?|märz|apr(?:il)?|ma[yi]|jun[ei]?|jul[yi]?|aug(?:ust)?|sep(?:t|tember)?|o[ck]t(?:ober)?|nov(?:ember)?|de[cz](?:ember)?)(?![a-z])\.?`;
const WEEKDAY = raw`(?<![a-z])(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)(?![a-z])\.?`;
const YEAR = raw`(?<year>(?:19|20)\d\d)(?!\d)`;
const FREE = raw`(?<![\d$€£#+]|\d[:./-]|\b(?:day|page|week|gate|terminal) )`;
const NO_TIME = raw`(?!\d|[:.h]\d| ?[ap]\.?m\b| ?[시분명층인])`;
const DAY = raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
/** Not the start of a name, as in "May 5 – 7th St Entry" or "May 5 – 40 Watt Club". */
const LAST_DAY = raw`(?:(?! [-–] \d+(?:st|nd|rd|th) (?:st|ave|&|and))(?<link> ?[-–~&/+] ?| and )(?<lastDay>[0-2]?\d|3[01])(?:st|nd|rd|th)?${NO_TIME})?`;
/** A block in a Japanese address: ", 1-1-10 Aomi," or "1-19-1 Kabukicho, Shinjuku-ku". */
const NO_BLOCK = raw`(?!(?<=[a-z]{4}(?<!day), )\d-\d\d?-\d\d? [a-z]+,|[\d-]+ [a-z]+, [a-z]+-(?:ku|shi)\b)`;
const BRACKETED_WEEKDAY = raw` ?\( ?(?:${WEEKDAY}|[${KOREAN_WEEKDAYS}](?:요일)?) ?\)`;

/** The 27th of "March 27th-April 2nd" is March's. */
const NO_MONTH_BEFORE = raw`(?<!(?<!(?:\d|st|nd|rd|th|of)\.? ?)${MONTH.replace("?<name>", "?:")} )`;

const dayFirst = (gap: string) =>
  raw`${FREE}${NO_MONTH_BEFORE}${DAY}${LAST_DAY}(?:\.? of |\.?${gap})${MONTH}(?:,?[ /-]?${YEAR}|(?:[-/]| ?['’]|(?<=\d[a-z]{3})| (?=[123]\d(?:\t|$|,? \d\d?:)))(?<year2>\d\d)${NO_TIME})?`;

/** Where two overlap, the earlier wins. */
const PATTERNS = [
  raw`${FREE}${YEAR} ?[-./] ?(?<month>\d\d?) ?[-./] ?(?<day>\d\d?)(?!\d)(?:(?<link>[-–]| ?~ ?)(?<lastDay>[0-3]?\d)${NO_TIME}(?![/-]|\. ?\d| ?월))?\.?`,
  raw`(?<=\d{4}\. ?\d\d?\. ?\d\d?[^~–\d]{0,6}[~–-] ?)(?<month>\d\d?)\. ?(?<day>\d\d?)(?![\d:])\.?`,
  raw`(?:(?:${YEAR}|(?<year2>\d\d)) ?년\s?)?(?<month>\d\d?) ?월\s?(?<day>\d\d?)${LAST_DAY} ?일(?![정차])`,
  dayFirst("[ /-]?"),
  raw`${MONTH}[\s-]?${DAY}(?![a-z])${NO_TIME}${LAST_DAY}(?:,? ?${YEAR})?`,
  dayFirst(raw`\t`),
  // 12.-13.10.2027, 12./13.10.
  raw`${FREE}(?<day>\d\d?)\.(?<link> ?[-–/&+] ?)(?<lastDay>\d\d?)\.(?<month>\d\d?)\.(?:${YEAR})?(?!\d)`,
  raw`${FREE}${NO_BLOCK}(?<a>\d\d?)(?<mark>[-./]|\. (?=\d\d?\. \d{4}))(?<b>\d\d?)\k<mark>(?:${YEAR}|(?<c>\d\d)(?![\d:]|[-./]\d))`,
  raw`${FREE}(?<![a-z])(?!24/7)(?<a>\d\d?)/(?<b>\d\d?)(?![\d/:]| ?(?:hours?|hr|pages?)\b)(?:(?<link>[-–])(?<lastDay>[0-3]?\d)${NO_TIME}(?![/a-z]))?`,
  raw`${FREE}(?<a>\d\d?)\. ?(?<b>\d\d?)(?:\.(?=\s|$)|\.?(?=${BRACKETED_WEEKDAY}| ?${WEEKDAY}))`,
  raw`${FREE}(?<day>\d\d?)(?: ?일?(?=${BRACKETED_WEEKDAY})|(?<=[일)] ?[-–~,] ?\d\d?)일)`,
  raw`(?<=^${WEEKDAY},?\s(?:the )?)${DAY}${NO_TIME}`,
].map((pattern) => new RegExp(pattern, "gi"));

/** 10.12 may as well be a time, so it counts only where the whole file says so. "2.5 hours" is neither. */
export const DOTTED_PAIR = new RegExp(
  raw`${FREE}(?<a>\d\d?)\.(?<b>\d\d?)(?![\d.%]| ?(?:[ap]\.?m|hours?|hrs?|miles?|km)\b)`,
  "gi",
);
/** The day that starts a line under a month's heading: "16 - Sofia", "17–18 - Varna", "26 Foundry, Torquay", but not "12 Hill Road". */
export const BARE_DAY = new RegExp(
  raw`^${DAY}(?:(?<link>[-–]| ?& ?)(?<lastDay>[0-3]?\d)(?:st|nd|rd|th)?)?일?(?=\t|$|(?<=[a-z일]) | ${WEEKDAY}| ?[-–—:.|] | (?![ap]\.?m\b|[^,]* (?:st|street|road|rd|ave|avenue|lane)\b)[a-z].*[,–-])`,
  "gi",
);
/** "27 Leeds Stylus" has no punctuation to go by, so it counts only right under its month or another such day. */
export const LISTED_DAY =
  /^(?<day>[0-3]?\d)(?= (?![AP]M\b|.* (?:St|Street|Road|Rd|Ave|Avenue|Lane|Way|Place|Square|Drive)\b)\p{Lu}\S+ \S)/gu;
/** "18th Stylus, Leeds" under "17th March Thekla, Bristol", but not "2nd Performance". */
export const NEXT_ORDINAL =
  /^(?<day>[0-3]?\d)(?:st|nd|rd|th)(?=[\s,:]+(?!(?:street|ave|avenue|grade|hour|period|performance|floor|half|set|show|act|call|bus|annual)\b)\S+\s\S)/gi;
/** "Leeds Stylus (18)" under "Bristol Thekla (March 17)". */
export const BRACKETED_DAY = /(?<=\()(?<day>[0-3]?\d)(?:st|nd|rd|th)?(?=\)\W*$)/g;

const WEEKDAY_BEFORE = new RegExp(raw`(${WEEKDAY})[\s,|·–-]*(?:the )?$`, "i");
const WEEKDAY_AFTER = new RegExp(
  raw`^(?:\s?\( ?(${WEEKDAY}|.요일|[^()\t]{1,3}?) ?\)|[\s,]*(${WEEKDAY}(?<!sun(?= [a-z]))|[${KOREAN_WEEKDAYS}](?:요일|(?![가-힣]))))`,
  "i",
);
/** "MARCH 2027:", "— March shows —", "3월 일정" */
const MONTH_HEADING = new RegExp(
  raw`^[-–—*=#[(<■\s]*(?:(?:\d{4} )?${MONTH}(?:,? \d{4}| ['’]\d\d)?(?: (?:tour )?(?:dates|shows|gigs))?|(?:\d{4}년 ?)?(?<month>\d\d?)월(?: 일정)?)[-–—*=#\])>:\s]*$`,
  "i",
);

type Groups = Partial<Record<string, string>>;

const numberIn = (text?: string) => (text ? Number(text) : undefined);
const monthIn = ({ name, month }: Groups) =>
  name ? MONTHS.findIndex((month) => month.includes(name.slice(0, 3).toLowerCase())) + 1 : numberIn(month);

function partsOf(groups: Groups, order: Order): DateParts {
  const shortYear = groups.year2 ?? groups.c;
  const year = numberIn(groups.year ?? (shortYear && `20${shortYear}`));
  if (!groups.a) return { year, month: monthIn(groups), day: Number(groups.day) };
  const [a, b] = [Number(groups.a), Number(groups.b)];
  if (order === "ymd" && groups.c) return { year: 2000 + a, month: b, day: Number(groups.c) };
  return order === "dmy" ? { year, month: b, day: a } : { year, month: a, day: b };
}

export function weekdayOf(word = "?"): number | null {
  const index = Math.max(
    WEEKDAYS.indexOf(word.slice(0, 3).toLowerCase()),
    KOREAN_WEEKDAYS.indexOf(word.charAt(0)),
  );
  return index < 0 ? null : index;
}

export function monthOfHeading(text: string): number | undefined {
  return monthIn(MONTH_HEADING.exec(text)?.groups ?? {});
}

/** `link` is what stands between a date and the one before it. "12–14 Oct" gives two dates. */
export function findDateMentions(
  text: string,
  extraPatterns: RegExp[] = [],
): (DateMention & { link: string })[] {
  if (!/\d/.test(text)) return [];
  const matches: (Span & { groups: Groups })[] = [];
  for (const match of [...PATTERNS, ...extraPatterns].flatMap((pattern) => matchesIn(text, pattern))) {
    const span = spanOf(match);
    const isTaken = matches.some(({ start, end }) => span.start < end && start < span.end);
    if (!isTaken) matches.push({ ...span, groups: match.groups ?? {} });
  }
  let lastEnd = 0;
  return matches
    .sort((a, b) => a.start - b.start)
    .flatMap(({ groups, ...span }) => {
      const before = WEEKDAY_BEFORE.exec(text.slice(lastEnd, span.start));
      const after = before ? null : WEEKDAY_AFTER.exec(text.slice(span.end));
      const [start, end] = [span.start - (before?.[0].length ?? 0), span.end + (after?.[0].length ?? 0)];
      const link = text.slice(lastEnd, start);
      lastEnd = end;
      const read = (order: Order) => partsOf(groups, order);
      if (!groups.link)
        return [{ start, end, link, read, weekday: weekdayOf(before?.[1] ?? after?.[1] ?? after?.[2]) }];
      const readLast = (order: Order) => ({ ...read(order), day: Number(groups.lastDay) });
      return [
        { start, end, link, read, weekday: null },
        { start: end, end, link: groups.link, read: readLast, weekday: null },
      ];
    });
}
