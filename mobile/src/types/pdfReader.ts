import type { Bytes } from "./fileStore";

export type ReadPdf = {
  pageCount: number;
  /** The text of each page. Empty for a file that is too long to look through. */
  texts: string[];
  /** A page as a PNG. */
  takePicture(page: number): Promise<Bytes>;
};

/** Opens a PDF out of sight, for as long as `work` takes. Null if it is locked or damaged. */
export type PdfReader = <T>(
  load: () => Promise<Uint8Array>,
  work: (pdf: ReadPdf) => T | Promise<T>,
) => Promise<T | null>;
