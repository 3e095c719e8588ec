import {
  BARE_DAY,
  BRACKETED_DAY,
  DOTTED_PAIR,
  findDateMentions,
  LISTED_DAY,
  monthOfHeading,
  NEXT_ORDINAL,
} from "./dateMentions";
import { isActivity, typeOf } from "./eventTypes";
import { hasWords, type Span } from "./text";
import { dateInput } from "../../inputs/fields";
import { matchesIn } from "../../matchesIn";

export type Mention = ReturnType<typeof findDateMentions>[number] & {
  headingMonth?: number;
  /** Whether days without a month have gone back, as from 28 to 2, so that their month is a guess. */
  hasStartedOver: boolean;
};

export function dateFrom(year: number, month: number, day: number): string | null {
  const date = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return dateInput.safeParse(date).data ?? null;
}

/** "10.10 Load in" and "12-30 Lunch" open with times, whatever else their numbers could be. */
export function isSchedule(lines: string[]): boolean {
  const activities = lines.map((line) => line.replace(/^[\d\s.:–-]+/, "")).filter(isActivity);
  return activities.length > lines.length / 2 && activities.some((words) => typeOf(words) !== "show");
}

/** Dotted pairs are dates if every one of them can be: a single 19.00 or 14.30 makes them all times. */
export function writesDottedDates(texts: string[]): boolean {
  const pairs = texts.flatMap((text) =>
    matchesIn(text, DOTTED_PAIR).map(([pair]) => pair.split(".").map(Number)),
  );
  const hasOtherDates = texts.some((text) => findDateMentions(text).length > 0);
  const lines = texts.filter((text) => matchesIn(text, DOTTED_PAIR).length > 0);
  if (hasOtherDates && (pairs.every(([, minutes = 0]) => minutes % 15 === 0) || isSchedule(lines)))
    return false;
  return (
    pairs.every(([month = 0, day = 0]) => dateFrom(2028, month, day)) ||
    pairs.every(([day = 0, month = 0]) => dateFrom(2028, month, day))
  );
}

/** How the line after this one may write a day without its month. */
function shortFormsAfter(text: string, dates: Span[]): RegExp[] {
  if (dates.some(({ end }) => /^\d+(?:st|nd|rd|th)/i.test(text) && hasWords(text.slice(end))))
    return [NEXT_ORDINAL];
  return dates.some(({ end }) => /^\)\W*$/.test(text.slice(end))) ? [BRACKETED_DAY] : [];
}

/** The dates of each text, with those that only the lines around them show to be dates. */
export function mentionsIn(texts: string[]): Mention[][] {
  const dotted = writesDottedDates(texts) ? [DOTTED_PAIR] : [];
  let heading: { month: number; lastDay: number; hasStartedOver: boolean } | undefined;
  let isInList = false;
  let shortForms: RegExp[] = [];
  let [lastDay, goesBack] = [0, false];
  return texts.map((text) => {
    const month = monthOfHeading(text);
    if (month) heading = { month, lastDay: 0, hasStartedOver: false };
    const bare = isInList ? [BARE_DAY, LISTED_DAY] : [BARE_DAY];
    const mentions = findDateMentions(text, [...dotted, ...(heading ? bare : shortForms)]);
    const { day = lastDay, month: ownMonth } = mentions[0]?.read("dmy") ?? {};
    // "1st Scout Hall" under "20th March" is as likely a name as the first of April.
    goesBack = !ownMonth && (goesBack || (!heading && shortForms.length > 0 && day < lastDay));
    lastDay = day;
    if (/\S\s+\S/.test(text)) shortForms = shortFormsAfter(text, mentions);
    const monthless = mentions.find(({ read, end }) => !read("dmy").month && end < text.length)?.read("dmy");
    isInList = month !== undefined || monthless !== undefined;
    if (heading && monthless) {
      heading.hasStartedOver ||= monthless.day < heading.lastDay - 7;
      heading.lastDay = monthless.day;
    }
    return mentions.map((mention) => ({
      ...mention,
      headingMonth:
        mentions.length > 1 && mentions.some(({ read }) => read("dmy").month) ? undefined : heading?.month,
      hasStartedOver: goesBack || Boolean(monthless && heading?.hasStartedOver),
    }));
  });
}
