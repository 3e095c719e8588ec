import { listenToApp, sendToApp } from "../bridge";
import { embedded, fromBase64 } from "./embedded";
import { logError } from "./logError";
import type { FromViewer, OpenMessage, ToViewer } from "./messages";
import { openPicture } from "./picture";
import { type Sheets, type SheetSource, showSheets } from "./sheets";
import { enableZoom } from "./zoom";

const send: (message: FromViewer) => void = sendToApp;

const scroller = document.body.appendChild(document.createElement("div"));
const column = scroller.appendChild(document.createElement("div"));
scroller.className = "scroller";
scroller.tabIndex = 0;
column.className = "column";

const chunks: Uint8Array<ArrayBuffer>[] = [];
let sheets: Sheets | undefined;
let tryPassword: ((password: string) => void) | undefined;
const zoomBy = enableZoom(scroller, column, () => sheets?.sharpen());

// Loading pdf.js is most of the wait. Its worker starts first, so that the two halves load side by side.
const worker = new Worker(
  URL.createObjectURL(new Blob([embedded("pdf.worker.js")], { type: "text/javascript" })),
);
const allBlocksRead = new Promise((resolve) => document.addEventListener("DOMContentLoaded", resolve));

async function readPdf(file: Blob): Promise<SheetSource> {
  await allBlocksRead;
  const { openPdf } = await import("./pdf");
  return openPdf(file, worker, (answer, wasWrong) => {
    tryPassword = answer;
    send({ type: "locked", wasWrong });
  });
}

async function open({ mimeType, name, page }: OpenMessage): Promise<void> {
  const file = new Blob(chunks.splice(0), { type: mimeType });
  const source = mimeType === "application/pdf" ? await readPdf(file) : await openPicture(file, name);
  sheets = showSheets({ scroller, column, source, send });
  sheets.goTo(page);
}

listenToApp<ToViewer>((message) => {
  switch (message.type) {
    case "chunk":
      return chunks.push(fromBase64(message.base64));
    case "open":
      return open(message).catch((error: unknown) => {
        logError(error);
        send({ type: "damaged" });
      });
    case "password":
      return tryPassword?.(message.password);
    case "goTo":
      return sheets?.goTo(message.page);
    case "zoom":
      return zoomBy(message.factor);
  }
});
