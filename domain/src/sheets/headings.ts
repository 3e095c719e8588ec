import { remembering } from "./cells";
import { columnLabel, isLabel } from "./labels";
import { findDateMentions } from "../imports/language/dateMentions";
import { typeOf } from "../imports/language/eventTypes";
import { type LabelRole, roleOf } from "../imports/language/labels";
import { findTimes } from "../imports/language/times";
import { type ColumnRole, columnRoleSchema } from "../schemas/sheet";

/** Headings that a sheet has and a printed itinerary lacks, or that mean more in a sheet. */
const OWN_HEADINGS: Partial<Record<ColumnRole, string>> = {
  ignored:
    "(drive|driving|travel|flight|running|set)(length|hours|duration)|(drive|driving|travel|running)time|drive|length|year|month|연도|년|월|miles|km|이동시간|러닝타임|.*(onsale|announce|deadline|updated|created).*",
  date: "startdate|시작일",
  weekday: "dow|dayofweek",
  endDate: "arr(ival)?date|도착일자?",
  timezone: "(time)?zone|tz",
  title: "(event|activity)name|subject|agenda|행사명?|일정명",
  type: "(event|day)?type|kind|category|구분|유형",
  region: "province|region|stateprov(ince)?|statecountry|나라",
  origin: "(from|dep|departure|origin)(airport|city|station)",
  destinationName: "(to|arr|arrival|destination)(airport|city|station)|dest|목적지",
  hotelAddress: "(숙소|호텔)주소",
  partyIds: "(travel|touring)?(part(y|ies)|group)|team|who|대상|조|그룹|파티",
  connectedUserIds: "(passenger|travell?er|guest)s?(names?)?|names|pax|탑승[자객]|참석자|성명",
  without: "except|excluding|제외",
  contactName: "(venue|local)contact|contactname|driver",
  contactPhone: "(contacts?)?(phone|tel|telephone|mobile)(no|number)?|연락처|전화(번호)?",
  cancelled: "status|cancell?ed|상태|취소(여부)?",
};
const PATTERNS = columnRoleSchema.options.flatMap((role) =>
  OWN_HEADINGS[role] ? { role, pattern: new RegExp(`^(?:${OWN_HEADINGS[role]})$`) } : [],
);

const AS_COLUMN: Record<LabelRole, ColumnRole> = {
  date: "date",
  time: "startLocal",
  end: "endLocal",
  city: "city",
  region: "region",
  venue: "locationName",
  place: "locationName",
  address: "address",
  hotel: "hotel",
  title: "title",
  notes: "notes",
  flight: "flightNumber",
  carrier: "carrier",
  from: "origin",
  to: "destinationName",
  route: "route",
  checkIn: "date",
  checkOut: "endDate",
  other: "ignored",
};

function roleOfWords(words: string): ColumnRole | undefined {
  const key = words.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
  const general = roleOf(words);
  return (
    columnRoleSchema.options.find((role) => isLabel(words.trim(), columnLabel(role))) ??
    PATTERNS.find(({ pattern }) => pattern.test(key))?.role ??
    (general ? AS_COLUMN[general] : undefined)
  );
}

/** Also of "Time (local)" and "날짜 / Date". */
export const roleOfHeading = remembering((written): ColumnRole | undefined => {
  const heading = written.normalize("NFKC");
  return roleOfWords(heading) ?? roleOfWords(heading.split(/[(/\n]/)[0] ?? "");
});

/** A title, a logo and a block of contacts may come first. */
const DEEPEST_HEADER = 30;

const isValue = (cell: string) =>
  /^[\d.,]{3,}$/.test(cell) || findDateMentions(cell).length + findTimes(cell).length > 0;

function countHeadings(row: string[] = []): number {
  if (row.some(isValue)) return 0;
  return new Set(row.filter((cell) => cell.length < 40 && (roleOfHeading(cell) ?? typeOf(cell)))).size;
}

/** `above` is the rows over the headings. A sheet without headings has none of either. */
export type Parts = { above: string[][]; headings: string[]; body: string[][] };

export function splitAtHeader(rows: string[][]): Parts {
  const top = rows.slice(0, DEEPEST_HEADER);
  const counts = top.map((row) => (row.some(roleOfHeading) ? countHeadings(row) : 0));
  const isWide = (row: string[] = []) => row.filter(Boolean).length > 1;
  // Headings that we do not know are the row of words over the first row of values.
  const index =
    Math.max(...counts) > 1
      ? counts.indexOf(Math.max(...counts))
      : top.findIndex((row) => isWide(row) && row.some(isValue)) - 1;
  const [upper = [], lower = []] = [rows[index], rows[index + 1]];
  if (!isWide(upper)) return { above: [], headings: [], body: rows };

  // "Times" may span Load-in, Doors and Show on the line below.
  const isStacked = countHeadings(lower) > 1 && !lower[upper.findIndex(Boolean)];
  const headings = isStacked
    ? Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => lower[at] || upper[at] || "")
    : upper;
  const body = rows.slice(index + (isStacked ? 2 : 1));
  const isRepeat = (row: string[]) => row.every((cell, at) => cell === (upper[at] ?? ""));
  return { above: rows.slice(0, index), headings, body: body.filter((row) => !isRepeat(row)) };
}
