import * as z from "zod";

import { LIMITS } from "../limits";
import { date, dateInput, id, idInput, instant, optional, optionalLine } from "./fields";
import { unknownAs } from "./otherVersions";

export const documentKindSchema = unknownAs("other", z.enum(["ticket", "voucher", "other"]));
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** What can be read from a ticket or voucher, in the order in which it is shown. */
export const extractedFieldSchema = z.enum([
  "passenger",
  "flightNumber",
  "from",
  "to",
  "date",
  "time",
  "seat",
  "hotel",
  "address",
  "checkIn",
  "checkOut",
  "bookingReference",
]);
export type ExtractedField = z.infer<typeof extractedFieldSchema>;

export const extractedSchema = z.partialRecord(extractedFieldSchema, z.string().nullable());
export type Extracted = z.infer<typeof extractedSchema>;

export const documentSchema = z.object({
  id,
  tourId: id,
  eventId: id.nullable(),
  date,
  kind: documentKindSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  sha256: z.string(),
  storagePath: z.string(),
  forUserId: id.nullable(),
  /** The people of the deleted event that it was attached to. With no holder, it stays theirs. */
  formerTravellerIds: z.array(id),
  /** The number that a ticket's flight had before it was rebooked, with its date if only the day changed. */
  formerFlightNumber: z.string().nullable(),
  extracted: extractedSchema.nullable(),
  uploadedBy: id.nullable(),
  createdAt: instant,
});
export type TourDocument = z.infer<typeof documentSchema>;

/** What a document has none of when it is uploaded. */
export const AS_UPLOADED = {
  extracted: null,
  formerTravellerIds: [],
  formerFlightNumber: null,
} satisfies Partial<TourDocument>;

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
