import * as z from "zod";

import { date, id, instant } from "./fields";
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
