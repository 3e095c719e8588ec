import { bytesSource, checkFile } from "@lobbycall/domain/documents/fileType";
import { type Line, toLines, type Word } from "@lobbycall/domain/imports/layout/lines";
import { Refusal } from "@lobbycall/domain/refusal";

import { drawPage, hasPictures, openPdf, printedWords } from "./pdf";
import { atReadingSize, type Picture } from "./picture";
import { openPicture } from "../../../platform/storage/picture";

export type Page = { draw(): Promise<Picture>; read(onStep: () => void): Promise<Line[]> };

/** A scanner's stamp or a page number is all the text that a scanned page has. */
const STAMP_LENGTH = 120;

/** Some PDFs do not say which letters their shapes are. */
const isGarbled = (words: Word[]) =>
  words.filter(({ text }) => /[\0\uFFFD]/.test(text)).length > words.length / 20;

/** Most PDFs need no recogniser, and are read sooner without loading it. */
async function readPicture(picture: Picture, onStep: () => void): Promise<Line[]> {
  return (await import("./ocr")).readPicture(picture, onStep);
}

function refuseAsDamaged(): never {
  throw new Refusal("damaged_file");
}

export async function openPages(bytes: Uint8Array): Promise<Page[]> {
  const type = await checkFile(bytesSource(bytes));
  if (type !== "application/pdf") {
    const picture = await atReadingSize(await openPicture(bytes, type)).catch(refuseAsDamaged);
    return [{ draw: async () => picture, read: (onStep) => readPicture(picture, onStep) }];
  }
  return (await openPdf(bytes)).map((page) => {
    const draw = () => drawPage(page).catch(refuseAsDamaged);
    return {
      draw,
      async read(onStep) {
        const words = await printedWords(page).catch(refuseAsDamaged);
        const isScan =
          words.map(({ text }) => text).join("").length < STAMP_LENGTH && (await hasPictures(page));
        return isScan || isGarbled(words) ? readPicture(await draw(), onStep) : toLines(words);
      },
    };
  });
}
