import { createHash } from "node:crypto";
import { PDFDocument, PDFHexString, PDFName, PDFString } from "pdf-lib";

/** One blank page behind a password: AES-256 at revision 5, whose check is a salted SHA-256. */
export async function lockedPdf(password: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage([200, 200]);
  const zeros = (bytes: number) => PDFHexString.of("00".repeat(bytes));
  const check = createHash("sha256").update(password).update(Buffer.alloc(8)).digest("hex");
  const keys = {
    U: PDFHexString.of(check + "00".repeat(16)),
    O: zeros(48),
    UE: zeros(32),
    OE: zeros(32),
    Perms: zeros(16),
  };
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: "Standard",
    V: 5,
    CF: {},
    R: 5,
    Length: 256,
    P: -4,
    ...keys,
  });
  return pdf.save({ useObjectStreams: false });
}

/** Korean as older airline systems write it: no font inside, and letters that only a character map explains. */
export async function koreanPdf(text: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage([300, 100]);
  const BaseFont = "HYGoThic-Medium";
  const glyphs = {
    Type: "Font",
    Subtype: "CIDFontType0",
    BaseFont,
    CIDSystemInfo: { Registry: PDFString.of("Adobe"), Ordering: PDFString.of("Korea1"), Supplement: 1 },
    FontDescriptor: { Type: "FontDescriptor", FontName: BaseFont, Flags: 4 },
  };
  const font = {
    Type: "Font",
    Subtype: "Type0",
    BaseFont,
    Encoding: "UniKS-UCS2-H",
    DescendantFonts: [glyphs],
  };
  node.setFontDictionary(PDFName.of("F"), pdf.context.register(pdf.context.obj(font)));
  const codes = Buffer.from(text, "utf16le").swap16().toString("hex");
  node.addContentStream(pdf.context.register(pdf.context.stream(`BT /F 24 Tf 20 40 Td <${codes}> Tj ET`)));
  return pdf.save();
}
