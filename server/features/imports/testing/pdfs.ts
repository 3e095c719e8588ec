import { PDFDocument, PDFHexString, StandardFonts } from "pdf-lib";

export const EUROPE = `Europe tour, autumn 2027

Tuesday 12 October - London
Hotel: The Fleet, 18 Princess Street
15:00   Hotel check-in

Wednesday 13 October - London
Venue: Tanner's Hall, 4 Market Road
16:00   Soundcheck (TBC)
20:30   Live at Tanner's Hall

Thursday 14 October - Berlin
10:50   Flight BA984 LHR-BER, arrives 13:40
21:00   Live at Kranhalle Ost

Per diems are paid on Mondays.`;

async function typeset(pages: string[]) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pages)
    pdf.addPage([420, 420]).drawText(text, { x: 30, y: 380, size: 12, lineHeight: 20, font });
  return pdf;
}

export const pdfOf = async (...pages: string[]) => (await typeset(pages)).save();

/** Its empty password does not match, which is all that a reader ever learns of a locked file. */
export async function lockedPdf() {
  const pdf = await typeset([EUROPE]);
  const hash = PDFHexString.of("ab".repeat(32));
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: "Standard",
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return pdf.save({ useObjectStreams: false });
}

export async function scannedPdf(png: Uint8Array) {
  const pdf = await PDFDocument.create();
  const picture = await pdf.embedPng(png);
  const { width, height } = picture.scale(72 / 200);
  pdf.addPage([width, height]).drawImage(picture, { width, height });
  return pdf.save();
}
