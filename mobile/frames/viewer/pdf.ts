import { searchKey, wordsOf } from "@lobbycall/domain/places/searchKey";
import {
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  type PDFPageProxy,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { fromBase64 } from "../base64";
import { embedded } from "./embedded";
import { logError } from "./logError";
import type { Hits } from "./messages";
import { highlight, readPieces, textOf } from "./pageText";
import type { SheetSource } from "./sheets";

/** iOS draws nothing on a canvas of over 16.7 million pixels. An A4 page still gets 400 dots an inch. */
const MAX_CANVAS_PIXELS = 16_000_000;
const MAX_CANVAS_SIDE = 16_000;
/** As many pixels as the widest phones have. */
const PICTURE_WIDTH = 1280;

export type Pdf = SheetSource & {
  readTexts(): Promise<string[]>;
  /** Pages that are drawn from here on have the words highlighted. */
  search(text: string): Promise<Hits>;
  /** A PNG, in base64. */
  takePicture(page: number): Promise<string>;
  close(): Promise<void>;
};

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

export async function openPdf(file: Blob, worker: Worker, askPassword: AskPassword): Promise<Pdf> {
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
  let reading: Promise<string[]> | undefined;
  let pageKeys: string[] | undefined;
  let sought: string[] = [];

  async function readText(page: number): Promise<string> {
    // A page whose text is broken can still be drawn.
    return textOf((await pdf.getPage(page).then(readPieces).catch(logError)) ?? []);
  }
  const readTexts = () =>
    (reading ??= Promise.all(Array.from({ length: pdf.numPages }, (_, index) => readText(index + 1))));

  return {
    count: pdf.numPages,
    ratio: width / height,
    draw: async (page, pixelWidth) => drawPage(await pdf.getPage(page), pixelWidth, sought),
    readTexts,
    close: () => loading.destroy(),

    async search(text) {
      sought = wordsOf(text);
      pageKeys ??= (await readTexts()).map(searchKey);
      const holdsAll = (key: string) => sought.length > 0 && sought.every((word) => key.includes(word));
      return {
        pages: pageKeys.flatMap((key, index) => (holdsAll(key) ? index + 1 : [])),
        hasText: pageKeys.some(Boolean),
      };
    },

    async takePicture(page) {
      // Drawing for display waits for animation frames, which a page that nobody sees may never get.
      const { canvas } = await paint(await pdf.getPage(page), PICTURE_WIDTH, "print");
      const address = canvas.toDataURL("image/png");
      canvas.width = canvas.height = 0;
      return address.slice(address.indexOf(",") + 1);
    },
  };
}

async function paint(page: PDFPageProxy, pixelWidth: number, intent: "display" | "print") {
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
  await page.render({ canvas, viewport, intent }).promise;
  return { canvas, viewport };
}

async function drawPage(page: PDFPageProxy, pixelWidth: number, sought: string[]) {
  const { canvas, viewport } = await paint(page, pixelWidth, "display");
  // What stands inside a canvas is what a screen reader reads. The picture does not wait for it, or fail with it.
  readPieces(page)
    .then((pieces) => {
      canvas.append(textOf(pieces));
      highlight(canvas, viewport, pieces, sought);
    })
    .catch(logError)
    .finally(() => page.cleanup());
  return { element: canvas, ratio: viewport.width / viewport.height };
}
