import { Refusal } from "@lobbycall/domain/refusal";
import type { SheetDraft } from "@lobbycall/domain/schemas/sheet";
import { readSheet } from "@lobbycall/domain/sheets/readSheet";
import { randomUUID } from "node:crypto";

import { readTextTable } from "./textTable";
import { openWorkbook, type Table } from "./workbook";
import type { SheetTask } from "../reader/task";

/** Reads the chosen sheet. With no choice, it is the first whose headings give events, or else the one with most. */
export async function readSheetFile(
  bytes: Buffer,
  { format, tour, choices, fileName, today }: Omit<SheetTask, "kind" | "path">,
): Promise<SheetDraft> {
  const tables: Table[] =
    format === "xlsx" ? openWorkbook(bytes) : [{ name: "", read: async () => readTextTable(bytes) }];
  const sheetNames = tables.map(({ name }) => name);
  let best: SheetDraft | undefined;
  let refusal: Refusal | undefined;
  for (const [sheet, table] of tables.entries()) {
    if (sheet !== (choices.sheet ?? sheet)) continue;
    try {
      const occasion = { fileName, today, newId: randomUUID };
      const draft = readSheet(await table.read(), tour, choices, occasion, table.findStruckRows?.());
      const isPlain = draft.events.length > 0 && !draft.layout.columns.some(({ isGuessed }) => isGuessed);
      if (isPlain || draft.events.length > (best?.events.length ?? -1))
        best = { ...draft, layout: { ...draft.layout, sheetNames, sheet } };
      if (isPlain) break;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (!refusal || refusal.code === "no_dated_rows") refusal = error;
    }
  }
  if (!best) throw refusal ?? new Refusal("invalid");
  return best;
}
