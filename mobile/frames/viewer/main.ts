import { fromBase64 } from "../base64";
import { listenToApp, sendToApp } from "../bridge";
import { embedded } from "./embedded";
import { logError } from "./logError";
import type { FromViewer, OpenMessage, ToViewer } from "./messages";
import type { Pdf } from "./pdf";
import { openPicture } from "./picture";
import { type Sheets, type SheetSource, showSheets } from "./sheets";
import { enableZoom } from "./zoom";

/** A longer file is no party's tickets, and looking through it would keep its first page waiting. */
const MOST_PAGES_READ = 200;

const send: (message: FromViewer) => void = sendToApp;

const scroller = document.body.appendChild(document.createElement("div"));
const column = scroller.appendChild(document.createElement("div"));
scroller.className = "scroller";
scroller.tabIndex = 0;
column.className = "column";

const chunks: Uint8Array<ArrayBuffer>[] = [];
let source: SheetSource | undefined;
let pdf: Pdf | undefined;
let sheets: Sheets | undefined;
let tryPassword: ((password: string) => void) | undefined;
const zoomBy = enableZoom(scroller, column, () => sheets?.sharpen());

// Loading pdf.js is most of the wait. Its worker starts first, so that the two halves load side by side.
const worker = new Worker(
  URL.createObjectURL(new Blob([embedded("pdf.worker.js")], { type: "text/javascript" })),
);
const allBlocksRead = new Promise((resolve) => document.addEventListener("DOMContentLoaded", resolve));

async function readPdf(file: Blob): Promise<Pdf> {
  await allBlocksRead;
  const { openPdf } = await import("./pdf");
  return openPdf(file, worker, (answer, wasWrong) => {
    tryPassword = answer;
    send({ type: "locked", wasWrong });
  });
}

async function open({ mimeType, name, page }: OpenMessage): Promise<void> {
  const file = new Blob(chunks.splice(0), { type: mimeType });
  await pdf?.close();
  pdf = undefined;
  if (mimeType === "application/pdf") pdf = await readPdf(file);
  source = pdf ?? (await openPicture(file, name));
  send({ type: "opened", pageCount: source.count });
  if (page !== null) goTo(page);
}

function goTo(page: number): void {
  if (source) sheets ??= showSheets({ scroller, column, source, send });
  sheets?.goTo(page);
}

async function sendText(): Promise<void> {
  send({ type: "text", texts: pdf && pdf.count <= MOST_PAGES_READ ? await pdf.readTexts() : [] });
}

async function search(text: string): Promise<void> {
  if (!pdf || !sheets) return;
  const hits = await pdf.search(text);
  const [first] = hits.pages;
  if (first && !hits.pages.includes(sheets.currentPage())) goTo(first);
  sheets.redraw();
  send({ type: "hits", ...hits });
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
      return goTo(message.page);
    case "readText":
      return sendText();
    case "search":
      return search(message.text);
    case "takePicture":
      return pdf?.takePicture(message.page).then((base64) => send({ type: "picture", base64 }), logError);
    case "zoom":
      return zoomBy(message.factor);
  }
});
