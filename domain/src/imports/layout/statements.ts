import { joinBands } from "./bands";
import { withDatesFirst } from "./blocks";
import { isHeader, joinHeaders } from "./header";
import { heightOf, type Line, textOf } from "./lines";
import { unfoldPanels } from "./panels";
import { splitListedDays, unfoldGrids } from "./severalDays";
import { readTable } from "./table";
import { joinWraps } from "./wraps";
import { typeOf } from "../language/eventTypes";
import { type LabelRole, roleOf, splitAtColon } from "../language/labels";
import { hasTime, opensWithDate, opensWithTime, undatedWords } from "../language/sentences";
import { hasWords } from "../language/text";

/** A value with its column's heading or its "Label:", if it has one. */
export type Labelled = { label: string; role: LabelRole | null; text: string };

/** A line, or a table's row. The rules from here on need no positions, so any rows of cells can be read. */
export type Statement = Pick<Line, "scanned" | "doubtfulWords" | "isUnclear"> & {
  fields: Labelled[];
  source: string;
  inTable: boolean;
  /** The size of its print. */
  height: number;
  /** Whether there is more space above it than above the line before. */
  opensParagraph: boolean;
};

const NEXT_LABEL = /(?: [|/·•] |[,;] )(?=[\p{L} -]{2,15}:\s)/u;
const PARAGRAPH_GAP = 0.6;

/** A label holds for the cells after it. Without a colon it counts only at the start of a line. */
function labelCells(line: Line): Labelled[] {
  const fields: Labelled[] = [];
  for (const text of line.cells.flatMap((cell) => cell.text.split(NEXT_LABEL))) {
    const last = fields.at(-1);
    const { label, value } = splitAtColon(text) ?? {
      label: last && (last.text || last.role !== "venue" || roleOf(text) !== "other") ? "" : text,
      value: "",
    };
    // In "6:00 pm  Check in: Hotel Amano" the label is what happens at that time.
    const isActivity = last && !last.role && opensWithTime(last.text) && typeOf(label) && !hasTime(value);
    const role = isActivity ? null : roleOf(label);
    if (role) fields.push({ label, role, text: value });
    else if (last) last.text = `${last.text}\t${text}`.trim();
    else fields.push({ label: "", role: null, text });
  }
  return fields;
}

function toStatement(line: Line, above: Line | undefined, columns?: Labelled[]): Statement {
  return {
    fields: columns ?? labelCells(line),
    source: textOf(columns ? { cells: columns } : line).replaceAll("\t", "  "),
    inTable: columns !== undefined,
    height: heightOf(line),
    opensParagraph: (line.gap ?? 0) > (above?.gap ?? Infinity) + PARAGRAPH_GAP,
    scanned: line.scanned,
    doubtfulWords: line.doubtfulWords,
    isUnclear: line.isUnclear,
  };
}

/** Under "Dates: 5 March, 8pm", the line "6 March, 6pm" has the same label. */
function withFurtherDates(statements: Statement[]): Statement[] {
  let above: Labelled | undefined;
  return statements.map((statement) => {
    const [field, another] = statement.fields;
    const isFurther =
      above?.role === "date" &&
      field &&
      !field.role &&
      !another &&
      opensWithDate(field.text) &&
      !hasWords(undatedWords(field.text));
    above = isFurther ? { ...field, role: "date" } : statement.fields.at(-1);
    return isFurther && above ? { ...statement, fields: [above] } : statement;
  });
}

/** The lines under one header, or under none, page by page. */
type Section = { header?: Line; pages: Line[][] };

function sectionsOf(pages: Line[][]): Section[] {
  const sections: Section[] = [];
  for (const page of pages) {
    const lines = unfoldPanels(unfoldGrids(joinHeaders(page))).flatMap(splitListedDays);
    const last = sections.at(-1);
    const columns = Math.max(3, (last?.header?.cells.length ?? 0) - 2);
    const runsOn = last && (!last.header || lines.slice(0, 3).some(({ cells }) => cells.length >= columns));
    if (runsOn) last.pages.push([]);
    else sections.push({ pages: [[]] });
    for (const line of lines) {
      if (isHeader(line)) sections.push({ header: line, pages: [[]] });
      else sections.at(-1)?.pages.at(-1)?.push(line);
    }
  }
  return sections;
}

export function toStatements(pages: Line[][]): Statement[] {
  return sectionsOf(pages).flatMap(({ header, pages: bodies }) => {
    if (!header) {
      const lines = withDatesFirst(bodies.flatMap((body) => joinBands(joinWraps(body))));
      return withFurtherDates(lines.map((line, index) => toStatement(line, lines[index - 1])));
    }
    return bodies
      .flatMap((body) => readTable(header, body))
      .map(({ line, values }, index, all) => {
        const columns = header.cells.map(({ text: label }, column) => ({
          label,
          role: roleOf(label),
          text: values?.[column] ?? "",
        }));
        return toStatement(
          line,
          all[index - 1]?.line,
          values ? columns.filter(({ text }) => text) : undefined,
        );
      });
  });
}
