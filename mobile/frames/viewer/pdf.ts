import {
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  type PDFPageProxy,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { embedded, fromBase64 } from "./embedded";
import { logError } from "./logError";
import type { SheetSource } from "./sheets";

/** iOS draws nothing on a canvas of over 16.7 million pixels. An A4 page still gets 400 dots an inch. */
const MAX_CANVAS_PIXELS = 16_000_000;
const MAX_CANVAS_SIDE = 16_000;

class EmbeddedCMaps {
  async fetch({ name }: { name: string }) {
    return { cMapData: fromBase64(embedded(`${name}.bcmap`)), isCompressed: true };
  }
}

class EmbeddedFiles {
  async fetch({ filename }: { filename: string }) {
    return fromBase64(embedded(filename));
  }
}

type AskPassword = (answer: (password: string) => void, wasWrong: boolean) => void;

export async function openPdf(file: Blob, worker: Worker, askPassword: AskPassword): Promise<SheetSource> {
  GlobalWorkerOptions.workerPort = worker;
  const loading = getDocument({
    data: await file.arrayBuffer(),
    CMapReaderFactory: EmbeddedCMaps,
    StandardFontDataFactory: EmbeddedFiles,
    WasmFactory: EmbeddedFiles,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  loading.onPassword = (answer: (password: string) => void, reason: number) =>
    askPassword(answer, reason === PasswordResponses.INCORRECT_PASSWORD);
  const pdf = await loading.promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return {
    count: pdf.numPages,
    ratio: width / height,
    draw: async (page, pixelWidth) => drawPage(await pdf.getPage(page), pixelWidth),
  };
}

async function drawPage(page: PDFPageProxy, pixelWidth: number) {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    pixelWidth / width,
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  await page.render({ canvas, viewport }).promise;

  // What stands inside a canvas is what a screen reader reads. The picture does not wait for it, or fail with it.
  textOf(page)
    .then((text) => canvas.append(text))
    .catch(logError)
    .finally(() => page.cleanup());
  return { element: canvas, ratio: width / height };
}

/** Reads the stream by hand, because `getTextContent` iterates it in a way that WebKit lacks. */
async function textOf(page: PDFPageProxy): Promise<string> {
  const reader: ReadableStreamDefaultReader<{ items: { str: string; hasEOL: boolean }[] }> = page
    .streamTextContent()
    .getReader();
  let text = "";
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    for (const { str, hasEOL } of part.value.items) text += hasEOL ? `${str}\n` : str;
  }
  return text;
}
