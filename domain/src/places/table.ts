/** Parses a generated table when it is first needed, so that loading the data costs nothing until then. */
export function lazyTable<Row>(text: string, readRow: (cells: string[]) => Row): () => Row[] {
  let rows: Row[] | undefined;
  return () => (rows ??= text.split("\n").map((line) => readRow(line.split("\t"))));
}

export function listIn(cell: string): string[] {
  return cell ? cell.split(",") : [];
}
