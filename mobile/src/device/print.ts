import { exportedFileName } from "@lobbycall/domain/documents/fileName";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";

import { shareFile } from "./shareFile";
import { type Printable, wholePage } from "../types/printable";

const PDF = "application/pdf";

/** iOS takes its margins from here, and Android from the page's own style. */
function optionsFor(printable: Printable) {
  const { width, height, margin } = printable;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Android would otherwise enlarge the type by the phone's text size.
  return { html: wholePage(printable), width, height, margins, textZoom: 100 };
}

export async function printPages(printable: Printable): Promise<void> {
  await printAsync(optionsFor(printable)).catch((error: unknown) => {
    // This is how iOS says that its dialog was closed.
    if (Object(error).code !== "ERR_PRINT_INCOMPLETE") throw error;
  });
}

export async function sharePages(printable: Printable): Promise<void> {
  const file = new File((await printToFileAsync(optionsFor(printable))).uri);
  const bytes = await file.bytes();
  file.delete();
  await shareFile(exportedFileName(`${printable.title}.pdf`, PDF), PDF, bytes);
}

/** Names what the browser's own Print command prints, until the result is called. A phone has no such command. */
export function answerPrintCommand(_getPrintable: () => Printable): () => void {
  return () => {};
}
