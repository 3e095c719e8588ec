import { isHeader, joinHeaders } from "./header";
import { heightOf, type Line, textOf } from "./lines";
import { unfoldPanels } from "./panels";
import { splitListedDays, unfoldGrids } from "./severalDays";
import { readTable } from "./table";
import { findDates, type FoundDate } from "../language/calendar";
import { type Role, roleOf, splitAtColon } from "../language/labels";
import { without } from "../language/text";
import { writesMilitaryTime } from "../language/times";
import { ASIDE_WORDS } from "../language/vocabulary";

type Labelled = { label: string; role: Role | null; text: string };

/** A value with its column's heading or its "Label:", if it has one. Its dates are taken out of `text`. */
export type Field = Labelled & { dates: FoundDate[] };

/** One statement of the file: a line, or a table's row. */
export type Row = Pick<Line, "scanned" | "doubtfulWords"> & {
  fields: Field[];
  source: string;
  height: number;
  inTable: boolean;
  /** Whether it is about the paper or the audience ("Issued on…"), so that its dates are no events. */
  isAside: boolean;
  /** Whether four digits may be a time here. */
  military: boolean;
};

type Statement = { line: Line; fields: Labelled[]; inTable: boolean };

/** Nobody plans to the second. */
const TIMESTAMP = /\d:\d\d:(?!00)\d\d/;
const PAGE_NUMBER = /(?:^|\t)\d\d? ?\/ ?\d\d?$/;
const MAIL_HEAD = /^(?:from|to|date|sent|(?:보낸 ?)?날짜) ?:/i;
const MAIL_SUBJECT = /^(?:subject|제목) ?:/i;
const MAIL_HEAD_LINES = 5;
const NEXT_LABEL = /(?: [|/·•] |[,;] )(?=[\p{L} -]{2,15}:\s)/u;

export function isDoubtful({ doubtfulWords }: Pick<Row, "doubtfulWords">, text: string): boolean {
  const words = text.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word));
  return words.some((word) => doubtfulWords.some((doubtful) => doubtful.includes(word)));
}

/** A label holds for the cells after it. Without a colon it counts only at the start of a line. */
function labelCells(line: Line): Labelled[] {
  const fields: Labelled[] = [];
  for (const text of line.cells.flatMap((cell) => cell.text.split(NEXT_LABEL))) {
    const last = fields.at(-1);
    const { label, value } = splitAtColon(text) ?? { label: last ? "" : text, value: "" };
    const role = roleOf(label);
    if (role) fields.push({ label, role, text: value });
    else if (last) last.text = `${last.text}\t${text}`.trim();
    else fields.push({ label: "", role: null, text });
  }
  return fields;
}

function statementsOf(pages: Line[][]): Statement[] {
  const sections: { header?: Line; body: Line[] }[] = [];
  for (const page of pages) {
    const printed = page.filter((line) => line !== page.at(-1) || !PAGE_NUMBER.test(textOf(line)));
    const lines = unfoldPanels(unfoldGrids(joinHeaders(printed))).flatMap(splitListedDays);
    const header = sections.at(-1)?.header;
    const runsOn =
      header && lines.slice(0, 3).some(({ cells }) => cells.length >= Math.max(3, header.cells.length - 2));
    sections.push({ header: runsOn ? header : undefined, body: [] });
    for (const line of lines) {
      if (isHeader(line)) sections.push({ header: line, body: [] });
      else sections.at(-1)?.body.push(line);
    }
  }
  const plain = (line: Line) => ({ line, fields: labelCells(line), inTable: false });
  return sections.flatMap(({ header, body }) => {
    if (!header) return body.map(plain);
    return readTable(header, body).map(({ line, values }) => {
      if (!values) return plain(line);
      const fields = header.cells.map(({ text: label }, index) => ({
        label,
        role: roleOf(label),
        text: values[index] ?? "",
      }));
      return { line, fields: fields.filter(({ text }) => text), inTable: true };
    });
  });
}

/** A weekday and its date, or a city and its state, may have a column each. */
function joinColumns(fields: Labelled[]): Labelled[] {
  const joined: Labelled[] = [];
  for (const field of fields) {
    const last = joined.at(-1);
    if (last?.role === "date" && field.role === "date") last.text += `\t${field.text}`;
    else if (last?.role === "city" && field.role === "region") last.text += `, ${field.text}`;
    else joined.push({ ...field });
  }
  return joined;
}

function isAside({ line, inTable }: Statement, index: number, all: Statement[]): boolean {
  const text = textOf(line);
  const neighbours = all.slice(Math.max(0, index - MAIL_HEAD_LINES), index + MAIL_HEAD_LINES);
  if (MAIL_HEAD.test(text) && neighbours.some((other) => MAIL_SUBJECT.test(textOf(other.line)))) return true;
  const isItem =
    /^[^\p{L}]*(?:\p{L}{3,9}\W+){0,2}\d/u.test(text.slice(0, text.search(ASIDE_WORDS))) &&
    line.cells.length > 1;
  return !inTable && ((ASIDE_WORDS.test(text) && !isItem) || TIMESTAMP.test(text));
}

export function toRows(pages: Line[][], today: string): Row[] {
  const statements = statementsOf(pages).map((statement, index, all) => ({
    ...statement,
    fields: joinColumns(statement.fields),
    aside: isAside(statement, index, all),
  }));
  const mayHoldDates = ({ role }: Labelled) => role !== "notes" && role !== "address" && role !== "other";
  const texts = statements.flatMap(({ fields, aside }) =>
    fields.map((field) => (!aside && mayHoldDates(field) ? field.text : "")),
  );
  const datesByField = findDates(texts, today).values();
  const military = writesMilitaryTime(texts);

  return statements.map(({ line, fields, inTable, aside }) => ({
    fields: fields.map((field) => {
      const dates = (datesByField.next().value ?? []).map((found) => ({
        ...found,
        unsure: found.unsure || isDoubtful(line, field.text.slice(found.start, found.end)),
      }));
      return { ...field, dates, text: without(field.text, dates) };
    }),
    source: textOf(inTable ? { cells: fields } : line).replaceAll("\t", "  "),
    height: heightOf(line),
    scanned: line.scanned,
    doubtfulWords: line.doubtfulWords,
    isAside: aside,
    inTable,
    military,
  }));
}
