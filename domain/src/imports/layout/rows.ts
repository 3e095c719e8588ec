import { isDoubtful } from "./lines";
import type { Labelled, Statement } from "./statements";
import { findDates, type FoundDate } from "../language/calendar";
import { findDateMentions } from "../language/dateMentions";
import { typeOf } from "../language/eventTypes";
import { findTown } from "../language/findTown";
import type { LabelRole } from "../language/labels";
import { hasDate, isProse, opensWithDate, opensWithTime, undatedWords } from "../language/sentences";
import { blankedOut, hasWords, without } from "../language/text";
import { findTimes, writesMilitaryTime } from "../language/times";
import { ASIDE_WORDS, SALES_TALK } from "../language/vocabulary";

/** Its dates are taken out of `text`. */
export type Field = Labelled & { dates: FoundDate[] };

/** A statement, with its dates read. */
export type Row = Omit<Statement, "fields"> & {
  fields: Field[];
  /** Whether it is about the paper or the audience ("Issued on…"), so that its dates are no events. */
  isAside: boolean;
  /** Whether it is running text that opens with no date or time. */
  isProse: boolean;
  /** Whether four digits may be a time here. */
  military: boolean;
  /** Whether its time stood alone between two lines, and may belong to either. */
  sharesTime?: boolean;
};

/** Nobody plans to the second. */
const TIMESTAMP = /\d:\d\d:(?!00)\d\d/;
/** "Leave for the pool at 9am (…)" is a line of a schedule, however long the remark. */
const REMARK_AFTER_TIME = /(?<=\d ?[ap]\.?m\.? )\(.*/i;
const MAIL_HEAD = /^(?:from|to|date|sent|(?:보낸 ?)?날짜) ?:/i;
const MAIL_SUBJECT = /^(?:subject|제목) ?:/i;
const MAIL_HEAD_LINES = 5;
const WEEK_LINES = 7;
const ASIDE_LABEL = new RegExp(`(?:${ASIDE_WORDS.source})\\s*:$`, "i");
const WEEKLY_HOURS =
  /^[^\p{L}\d]*(?:(?:(?:mon|tue|wed|thu|fri|sat|sun|week)[a-z]*|[월화수목금토일]요일|평일|주말|공휴일)[^\p{L}\d]+)+\d[\d:. apm]*[-–~][\d:. apm]+$/iu;
const DATELESS_ROLES: (LabelRole | null)[] = ["notes", "address", "venue", "hotel", "other"];
const BEFORE_ANOTHER_DATE =
  /\b(?:by|was|since|originally|(?:rescheduled|moved|postponed) from|instead of|replaces|sale)\W*$/i;

/** A weekday and its date, or a city and its state, may have a column each. */
function joinColumns(fields: Labelled[]): Labelled[] {
  const joined: Labelled[] = [];
  for (const field of fields) {
    const [last, city] = [joined.at(-1), joined.find(({ role }) => role === "city")];
    if (last?.role === "date" && field.role === "date") last.text += `\t${field.text}`;
    else if (city && field.role === "region") city.text += `, ${field.text}`;
    else if (last?.role === "region" && field.role === "city")
      Object.assign(last, field, { text: `${field.text}, ${last.text}` });
    else joined.push({ ...field });
  }
  return joined;
}

/** The date under "Issued:", or "Saturday 10:00–14:00" under "Office hours". */
function continuesAside(text: string, above: string[]): boolean {
  if (WEEKLY_HOURS.test(text))
    return ASIDE_WORDS.test(above.findLast((other) => !WEEKLY_HOURS.test(other)) ?? "");
  return ASIDE_LABEL.test(above.at(-1) ?? "") && !hasWords(undatedWords(text));
}

/** The head of a printed mail, and lines such as "Issued 2 January", but not "5 March Lido, Berlin (on sale soon)". */
export function isAside(text: string, index: number, texts: string[]): boolean {
  const neighbours = texts.slice(Math.max(0, index - MAIL_HEAD_LINES), index + MAIL_HEAD_LINES);
  if (MAIL_HEAD.test(text) && neighbours.some((other) => MAIL_SUBJECT.test(other))) return true;
  if (continuesAside(text, texts.slice(Math.max(0, index - WEEK_LINES), index))) return true;
  if (!ASIDE_WORDS.test(text)) return TIMESTAMP.test(text);
  const lead = text.slice(0, text.search(ASIDE_WORDS)).replace(SALES_TALK, "");
  const undated = without(lead, findDateMentions(lead));
  return !((opensWithDate(lead) || opensWithTime(lead)) && hasWords(without(undated, findTimes(undated))));
}

/** Hides dates that are not the row's own: "20:00 Show (rescheduled from 12 November)", "Reply by 9/10". */
function withOwnDates(text: string, rowText: string): string {
  const mentioned = findDateMentions(text).filter(({ start }) => {
    const before = rowText.slice(0, rowText.indexOf(text) + start);
    const type = opensWithTime(before) && !opensWithDate(rowText) ? typeOf(before) : null;
    // "5 March – Leeds – 1/2 Moon": the row has had its date and its town.
    const isInName =
      /\p{L}.*\p{L}/u.test(before) &&
      (opensWithDate(before) || /^\d\d? [-–] /.test(before)) &&
      !/\t|:|→| to /.test(rowText) &&
      findTown(without(before, findDateMentions(before)))?.stands === "apart";
    return (
      isInName ||
      BEFORE_ANOTHER_DATE.test(before) ||
      (type && type !== "journey_flight" && /\(|\bfor /.test(before))
    );
  });
  return blankedOut(text, mentioned);
}

/** Reads the dates of all statements together, since one may settle the year or the order of day and month for all. */
export function toRows(statements: Statement[], today: string): Row[] {
  const sources = statements.map(({ source }) => source.replaceAll("  ", "\t"));
  const firstTimed = sources.findIndex(opensWithTime);
  const lacksHeading = !sources
    .slice(0, firstTimed + 1)
    .some((text) => hasDate(text) && !isProse(text) && !ASIDE_WORDS.test(text));
  const rows = statements.map((statement, index) => {
    const [text = "", next = ""] = sources.slice(index, index + 2);
    const isLoose =
      !statement.inTable && !statement.fields[0]?.role && !opensWithDate(text) && !opensWithTime(text);
    const row = {
      ...statement,
      fields: joinColumns(statement.fields),
      isAside: !statement.inTable && isAside(text, index, sources),
      isProse:
        isLoose && isProse(text.replace(REMARK_AFTER_TIME, "")) && !text.split("\t").some(opensWithTime),
    };
    // "Here is the plan for Saturday, 6 March:" heads the times under it.
    const isDated =
      !row.isAside &&
      (!row.isProse ||
        ((opensWithTime(next) || (lacksHeading && index < firstTimed)) &&
          findDateMentions(text).length === 1));
    const texts = row.fields.map((field) =>
      isDated && !DATELESS_ROLES.includes(field.role) ? withOwnDates(field.text, text) : "",
    );
    return { row, texts };
  });
  const texts = rows.flatMap((row) => row.texts);
  const [datesByField, military] = [findDates(texts, today).values(), writesMilitaryTime(texts)];

  return rows.map(({ row }) => ({
    ...row,
    military,
    fields: row.fields.map((field) => {
      const dates = (datesByField.next().value ?? []).map((found): FoundDate => {
        const isMisread = isDoubtful(row, field.text.slice(found.start, found.end));
        return {
          ...found,
          doubt: row.isUnclear
            ? "unclear_layout"
            : isMisread
              ? "hard_to_read"
              : (found.doubt ?? (row.isProse ? "from_another_line" : null)),
        };
      });
      return { ...field, dates, text: without(field.text, dates) };
    }),
  }));
}
