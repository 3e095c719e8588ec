import type { Word } from "@lobbycall/domain/imports/layout/lines";
import { LIMITS } from "@lobbycall/domain/limits";
import { Refusal } from "@lobbycall/domain/refusal";
import { createCanvas } from "@napi-rs/canvas";
import { getDocument, OPS, type PDFPageProxy, Util, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";
import sharp from "sharp";

import { packageFile } from "./packageFile";
import { MAX_PIXELS, type Picture, toPicture } from "./picture";

const DRAWING_SCALE = 200 / 72;
const PICTURE_OPERATIONS = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];

const dataFolder = (name: string) => `${packageFile("pdfjs-dist", name)}/`;

export async function openPdf(bytes: Uint8Array): Promise<PDFPageProxy[]> {
  try {
    const pdf = await getDocument({
      data: new Uint8Array(bytes),
      cMapUrl: dataFolder("cmaps"),
      standardFontDataUrl: dataFolder("standard_fonts"),
      wasmUrl: dataFolder("wasm"),
      maxImageSize: LIMITS.importPixels,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    }).promise;
    if (pdf.numPages > LIMITS.importPages) throw new Refusal("too_many_pages");
    return await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isLocked = error instanceof Error && error.name === "PasswordException";
    throw new Refusal(isLocked ? "locked_file" : "damaged_file");
  }
}

/** The page's own text, turned the way that most of it runs. Slanted stamps and watermarks are left out. */
export async function printedWords(page: PDFPageProxy): Promise<Word[]> {
  const items = (await page.getTextContent()).items.filter((item) => "str" in item);
  const readings = [0, 90, 180, 270].map((rotation) => {
    const viewport = page.getViewport({ scale: 1, rotation });
    return items.flatMap(({ str: text, transform, width }): Word[] => {
      const [across, rise, , down, left, baseline] = Util.transform(viewport.transform, transform);
      if (!text.trim() || Math.abs(rise) >= across / 10) return [];
      const size = Math.abs(down);
      return [
        { text, left, right: left + width, top: baseline - size * 0.75, bottom: baseline + size * 0.05 },
      ];
    });
  });
  return readings.reduce((most, words) => (words.length > most.length ? words : most));
}

export async function hasPictures(page: PDFPageProxy): Promise<boolean> {
  const { fnArray } = await page.getOperatorList();
  return fnArray.some((operation) => PICTURE_OPERATIONS.includes(operation));
}

export async function drawPage(page: PDFPageProxy): Promise<Picture> {
  const size = page.getViewport({ scale: 1 });
  const scale = Math.min(DRAWING_SCALE, Math.sqrt(MAX_PIXELS / (size.width * size.height)));
  const viewport = page.getViewport({ scale });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  page.cleanup();
  // A copy, since `canvas.data()` is a view that the garbage collector can free while sharp reads it.
  const { data } = canvas.getContext("2d").getImageData(0, 0, width, height);
  return toPicture(sharp(data, { raw: { width, height, channels: 4 } }));
}
