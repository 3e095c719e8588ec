import { searchKey } from "@lobbycall/domain/places/searchKey";
import type { PageViewport, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs";

type Matrix = [number, number, number, number, number, number];
export type Piece = { str: string; hasEOL: boolean; width: number; height: number; transform: Matrix };

/** Reads the stream by hand, because `getTextContent` iterates it in a way that WebKit lacks. */
export async function readPieces(page: PDFPageProxy): Promise<Piece[]> {
  const reader: ReadableStreamDefaultReader<{ items: Piece[] }> = page.streamTextContent().getReader();
  const pieces: Piece[] = [];
  for (let part = await reader.read(); !part.done; part = await reader.read())
    pieces.push(...part.value.items);
  return pieces;
}

/** A gap wider than the type is high lies between two columns, and becomes a tab, so that it ends a name. */
export function textOf(pieces: Piece[]): string {
  return pieces
    .map(({ str, hasEOL, width, transform: [a, b] }) => {
      const text = str === " " && width > Math.hypot(a, b) ? "\t" : str;
      return hasEOL ? `${text}\n` : text;
    })
    .join("");
}

/** Goes over each piece that holds one of the keys, as a highlighter would. */
export function highlight(
  canvas: HTMLCanvasElement,
  viewport: PageViewport,
  pieces: Piece[],
  keys: string[],
): void {
  const pen = canvas.getContext("2d");
  if (!pen) return;
  pen.globalCompositeOperation = "multiply";
  pen.fillStyle = "yellow";
  for (const { str, width, height, transform } of pieces) {
    if (!keys.some((key) => searchKey(str).includes(key))) continue;
    const [a, b, , , x, y] = transform;
    pen.setTransform(new DOMMatrix(viewport.transform));
    pen.translate(x, y);
    pen.rotate(Math.atan2(b, a));
    pen.fillRect(0, -height / 4, width, height * 1.25);
  }
}
