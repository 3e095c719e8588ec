import { KEY_MARKS, searchKey } from "./searchKey";

type KeyKind = keyof typeof KEY_MARKS;

/** Rows come in the table's order, and a row is the same object each time. */
type IndexedTable<Row> = {
  find: (kinds: KeyKind[], text: string) => Row[];
  findStarting: (kinds: KeyKind[], text: string, limit: number) => Row[];
};

/** Parses a small generated table when it is first needed, so that loading the data costs nothing until then. */
export function lazyTable<Row>(text: string, readRow: (cells: string[]) => Row): () => Row[] {
  let rows: Row[] | undefined;
  return () =>
    (rows ??= text
      .trimEnd()
      .split("\n")
      .map((line) => readRow(line.split("\t"))));
}

const lineAt = (text: string, start: number) => text.slice(start, text.indexOf("\n", start));

/** Where the first line begins that does not sort before `wanted`. */
function firstLineFrom(index: string, wanted: string): number {
  let [low, high] = [0, index.length];
  while (low < high) {
    const start = index.lastIndexOf("\n", Math.floor((low + high) / 2) - 1) + 1;
    const line = lineAt(index, start);
    if (line < wanted) low = start + line.length + 1;
    else high = start;
  }
  return low;
}

/** Parsing a large table would freeze a phone, so its sorted index is searched as text, and only the rows found are read. */
export function indexedTable<Row>(
  table: { rows: string; index: string },
  readRow: (cells: string[]) => Row,
): IndexedTable<Row> {
  const rows = new Map<number, Row>();
  function rowAt(start: number): Row {
    const row = rows.get(start) ?? readRow(lineAt(table.rows, start).split("\t"));
    rows.set(start, row);
    return row;
  }

  function rowsOfLines(kinds: KeyKind[], beginning: string, limit?: number): Row[] {
    const { index } = table;
    const starts = new Set<number>();
    for (const kind of kinds) {
      const wanted = KEY_MARKS[kind] + beginning;
      const lines = index.slice(firstLineFrom(index, wanted), firstLineFrom(index, `${wanted}\uffff`));
      for (const start of lines.match(/\t\w+/g) ?? []) starts.add(parseInt(start, 36));
    }
    // Hermes makes an empty typed array of a Set.
    return Array.from(new Uint32Array([...starts]).sort().subarray(0, limit), rowAt);
  }

  return {
    find: (kinds, text) => rowsOfLines(kinds, `${searchKey(text)}\t`),
    findStarting: (kinds, text, limit) => (searchKey(text) ? rowsOfLines(kinds, searchKey(text), limit) : []),
  };
}

export function listIn(cell: string): string[] {
  return cell ? cell.split(",") : [];
}
