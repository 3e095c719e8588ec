import * as z from "zod";

import { LIMITS } from "../limits";
import { dateInput, idInput, optional, optionalLine } from "./fields";
import { documentKindSchema, extractedFieldSchema, type ExtractedField } from "../schemas/document";

export const documentDetailsInput = z.object({
  date: dateInput,
  kind: documentKindSchema,
  eventId: optional(idInput).optional(),
  forUserId: optional(idInput).optional(),
});
export type DocumentDetails = z.infer<typeof documentDetailsInput>;

/** With the year first, a date can be typed in any usual way: 2027-03-05, 2027. 3. 5. or 20270305. */
const typedDateInput = z
  .string()
  .overwrite((text) =>
    text
      .trim()
      .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
      .replace(/^(\d{4})\D+(\d\d?)\D+(\d\d?)[.일]?$/, (_, year, month, day) =>
        [year, month, day].map((part) => part.padStart(2, "0")).join("-"),
      ),
  )
  .pipe(dateInput);
const keptLine = optionalLine(LIMITS.address);

export const extractedInput = z
  .object({
    ...(Object.fromEntries(extractedFieldSchema.options.map((field) => [field, keptLine])) as Record<
      ExtractedField,
      typeof keptLine
    >),
    date: optional(typedDateInput),
    checkIn: optional(typedDateInput),
    checkOut: optional(typedDateInput),
  })
  .partial()
  .refine(({ checkIn, checkOut }) => !checkIn || !checkOut || checkIn <= checkOut, {
    path: ["checkOut"],
    error: "end_before_start",
  });

export const documentPatchInput = documentDetailsInput
  .extend({
    extracted: extractedInput.nullable(),
    /** The `sha256` of the file that `extracted` was read from. */
    readFrom: z.string(),
    /** Says that a ticket holds for the flight as it is today. */
    formerFlightNumber: z.null(),
  })
  .partial();
export type DocumentPatch = z.infer<typeof documentPatchInput>;
