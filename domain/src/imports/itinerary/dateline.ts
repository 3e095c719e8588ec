import { datesOf, freeTextOf } from "./fields";
import { findWhere } from "../language/addresses";
import { hasTime, opensWithTime, undatedWords } from "../language/sentences";
import { hasWords } from "../language/text";
import { HEADING_WORDS } from "../language/vocabulary";
import type { Row } from "../layout/rows";

/** Over running text, "07/10/2027 - 1:59 pm" is when it was posted. */
const ODD_MINUTE = /\d:\d[1-46-9]/;

const isDated = (row: Row) => !row.isAside && datesOf(row).length > 0;
const hasYear = ({ source }: Row) => /\b(?:19|20)\d\d\b/.test(source);
const saysMore = (row: Row) => hasWords(undatedWords(freeTextOf(row)));

/** A label, a time, an address or "Lido, Berlin". The title "Night Ferry Live in Berlin" has none of these. */
function tellsOfEvent(row: Row): boolean {
  const { address, found } = findWhere(freeTextOf(row));
  return (
    row.fields.some(({ role }) => role) ||
    hasTime(row.source) ||
    Boolean(address) ||
    found?.stands === "apart"
  );
}

/**
 * Sets aside the day on which a post or a letter was written: "Monday, March 1, 2027" over a title and running text.
 * The next date must be of another sort, in a list or over a schedule, since a programme's days are all set that way.
 */
export function withoutDateline(rows: Row[]): Row[] {
  const [first, next] = rows.filter(isDated);
  if (!first || !next || !hasYear(first) || datesOf(first).length > 1) return rows;
  const between = rows.slice(rows.indexOf(first) + 1, rows.indexOf(next));
  const headsSchedule = opensWithTime(rows[rows.indexOf(next) + 1]?.source ?? "");
  const isUnlike = saysMore(first) ? !hasYear(next) && !saysMore(next) : saysMore(next) || headsSchedule;
  const isPost =
    isUnlike &&
    !between[0]?.isProse &&
    between.some(({ isProse, source }) => isProse || HEADING_WORDS.test(source)) &&
    ![first, ...between].some((row) => !row.isProse && !row.isAside && tellsOfEvent(row));
  const isStamp = !saysMore(first) && ODD_MINUTE.test(first.source) && between[0]?.isProse;
  return isPost || isStamp ? rows.map((row) => (row === first ? { ...row, isAside: true } : row)) : rows;
}
