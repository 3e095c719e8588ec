import { LIMITS } from "../limits";
import { Refusal } from "../refusal";
import { type ExtractedField, extractedFieldSchema } from "../schemas/document";
import type { DocumentReading } from "../schemas/import";
import { cut } from "./language/text";
import { isDoubtful, type Line } from "./layout/lines";
import { readBoardingPass } from "./ticket/boardingPass";
import { printedFields } from "./ticket/printedFields";

const DATES: ExtractedField[] = ["date", "checkIn", "checkOut"];
/** No dictionary helps the recogniser with these, and it is often sure of a wrong letter. */
const CODES: ExtractedField[] = ["flightNumber", "seat", "bookingReference"];

/**
 * The fields of a ticket or voucher dated about `around`. A barcode outranks the print. Of several flights it takes
 * the one with `flightNumber`, or else the first.
 */
export function readTicket(
  pages: Line[][],
  barcodes: string[],
  around: string,
  flightNumber?: string | null,
): DocumentReading {
  const passes = barcodes.flatMap((barcode) => readBoardingPass(barcode, around));
  const pass = passes.find((other) => other.flightNumber === flightNumber) ?? passes[0] ?? {};
  const printed = printedFields(pages, around, pass.flightNumber ?? flightNumber);
  // The time of one flight says nothing of the next.
  if (passes.length > 1 && printed.fields.flightNumber !== pass.flightNumber) printed.fields.time = null;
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
