import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import { type ExtractedField, extractedFieldSchema } from "../schemas/document";
import type { DocumentReading } from "../schemas/import";
import { cut } from "./language/text";
import type { Line } from "./layout/lines";
import { isDoubtful } from "./layout/rows";
import { readBoardingPass } from "./ticket/boardingPass";
import { printedFields } from "./ticket/printedFields";

const DATES: ExtractedField[] = ["date", "checkIn", "checkOut"];
/** No dictionary helps the recogniser with these, and it is often sure of a wrong letter. */
const CODES: ExtractedField[] = ["flightNumber", "seat", "bookingReference"];

/** The fields of a ticket or voucher dated about `around`. A barcode outranks the print. */
export function readTicket(pages: Line[][], barcodes: string[], around: string): DocumentReading {
  const printed = printedFields(pages, around);
  const pass = barcodes.map((barcode) => readBoardingPass(barcode, around)).find(Boolean) ?? {};
  const printHasTheYear = printed.fields.date?.slice(5) === pass.date?.slice(5);
  const coded = printHasTheYear ? { ...pass, date: null } : pass;
  const doubtfulWords = pages.flat().flatMap((line) => line.doubtfulWords);
  const isScanned = pages.flat().some(({ scanned }) => scanned);

  const reading: DocumentReading = { fields: {}, unconfirmedFields: [] };
  for (const field of extractedFieldSchema.options) {
    const value = cut(coded[field] || printed.fields[field], LIMITS.address);
    if (!value) continue;
    const isMisread = isDoubtful({ doubtfulWords }, value) || (isScanned && CODES.includes(field));
    const isUnsure = coded[field]
      ? field === "date"
      : DATES.includes(field)
        ? printed.hasUnsureDates
        : isMisread;
    reading.fields[field] = value;
    if (isUnsure) reading.unconfirmedFields.push(field);
  }
  if (Object.keys(reading.fields).length === 0) throw new Refusal("nothing_found");
  return reading;
}
