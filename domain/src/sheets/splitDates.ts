import type { Parts } from "./headings";
import { monthOfHeading } from "../imports/language/dateMentions";

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const DAY_OF_MONTH = /^([0-3]?\d)(?:st|nd|rd|th|일|\.)?$/i;

/** Where Year, Month and Day have a column each, writes the whole date under Day. A year or month holds until the next. */
export function withWholeDates(parts: Parts): Parts {
  const { headings, body } = parts;
  const [yearAt, monthAt, dayAt] = [
    headings.findIndex((heading) => /^(?:year|연도|년)$/i.test(heading)),
    headings.findIndex((heading) => /^(?:month|월)$/i.test(heading)),
    [/^(?:date|날짜|일자)$/i, /^(?:day|일)$/i]
      .map((words) => headings.findIndex((heading) => words.test(heading)))
      .find((at) => body.some((row) => /\d/.test(row[at] ?? ""))),
  ];
  if (monthAt < 0 || dayAt === undefined) return parts;

  let [year, month] = ["", 0];
  const dated = body.map((row) => {
    year = /\d{4}/.exec(row[yearAt] ?? row[monthAt] ?? "")?.[0] ?? year;
    month = monthOfHeading(row[monthAt] ?? "") ?? (Number(row[monthAt]) || month);
    const day = DAY_OF_MONTH.exec(row[dayAt] ?? "")?.[1];
    const name = MONTH_NAMES[month - 1];
    return row.map((cell, at) => (at === dayAt && day && name ? `${day} ${name} ${year}`.trim() : cell));
  });
  return { ...parts, body: dated };
}
