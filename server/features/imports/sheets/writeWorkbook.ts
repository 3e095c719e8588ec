import { EXPORTED_COLUMNS } from "@lobbycall/domain/sheets/exportRows";
import writeExcelFile from "write-excel-file/node";

/** Every cell but the date is of the type Text, so "=1+1" and "+82 10…" stay as they are, also when they are retyped. */
const asText = (value: string) => ({ value, type: String, format: "@" });

export function writeWorkbook([headings = [], ...rows]: string[][]): Promise<Buffer> {
  const data = [
    headings.map((heading) => ({ ...asText(heading), fontWeight: "bold" as const })),
    ...rows.map(([date = "", ...texts]) => [
      { value: new Date(date), type: Date, format: "yyyy-mm-dd" },
      ...texts.map(asText),
    ]),
  ];
  const columns = Object.values(EXPORTED_COLUMNS).map((width) => ({ width }));
  return writeExcelFile(data, { sheet: "Lobbycall", columns, stickyRowsCount: 1 }).toBuffer();
}
