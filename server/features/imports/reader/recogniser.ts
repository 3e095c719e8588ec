import type { Word } from "@lobbycall/domain/imports/layout/lines";
import { createWorker, type Line, OEM, type PSM, type Rectangle, type Worker } from "tesseract.js";

import { packageFile } from "./packageFile";
import { type Picture, toImage } from "./picture";

type Language = "eng" | "kor";
export type RecognisedWord = Required<Word>;

/** Workers live as long as the reader's process, which ends with its file. */
const workers: Partial<Record<Language, Promise<Worker>>> = {};

async function startWorker(language: Language): Promise<Worker> {
  const worker = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: packageFile(`@tesseract.js-data/${language}`, "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({ preserve_interword_spaces: "1", user_defined_dpi: "200" });
  return worker;
}

/** Korean comes a syllable at a time, and only the line's text tells where its spaces are. */
function wordsOf({ text, words: pieces, bbox }: Line): RecognisedWord[] {
  const words: RecognisedWord[] = [];
  let end = 0;
  for (const piece of pieces) {
    const start = text.indexOf(piece.text, end);
    const last = words.at(-1);
    if (last && start === end) {
      last.text = `${last.text.trimEnd()}${piece.text} `;
      last.right = Math.max(last.right, piece.bbox.x1);
      last.confidence = Math.min(last.confidence, piece.confidence);
    } else {
      const left = Math.max(piece.bbox.x0, last ? last.left + 1 : 0);
      const box = { left, right: piece.bbox.x1, top: bbox.y0, bottom: bbox.y1 };
      words.push({ ...box, text: `${piece.text} `, confidence: piece.confidence });
    }
    end = start + piece.text.length;
  }
  return words;
}

export async function recognise(
  picture: Picture,
  language: Language,
  layout: PSM,
  rectangle?: Rectangle,
): Promise<RecognisedWord[]> {
  const [worker, png] = await Promise.all([
    (workers[language] ??= startWorker(language)),
    toImage(picture).toColourspace("b-w").png({ compressionLevel: 1 }).toBuffer(),
  ]);
  await worker.setParameters({ tessedit_pageseg_mode: layout });
  const { data } = await worker.recognize(png, rectangle && { rectangle }, { text: false, blocks: true });
  return (data.blocks ?? []).flatMap((block) =>
    block.paragraphs.flatMap(({ lines }) => lines.flatMap(wordsOf)),
  );
}
