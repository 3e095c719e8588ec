import * as z from "zod";

import { LIMITS } from "../limits";
import type { RefusalCode } from "../refusal";
import { extractedFieldSchema, extractedSchema } from "./document";
import { doubtSchema } from "./doubt";
import { eventSchema } from "./event";
import { id, instant } from "./fields";
import { legSchema } from "./leg";
import { eventFieldsInput } from "../inputs/event";
import { idInput, requiredLine } from "../inputs/fields";
import { legFieldsInput } from "../inputs/leg";

/** The line of the file that an item was read from. */
const source = z.string();

const draftLegSchema = legSchema.omit({ tourId: true }).extend({
  /** Null, as is the country, where the file names no known city: the reviewer must give one. */
  city: z.string().nullable(),
  countryCode: z.string().nullable(),
  /** Whether the city is a guess, such as the larger of two Portlands. */
  unconfirmed: z.boolean(),
  source,
});
export type DraftLeg = z.infer<typeof draftLegSchema>;

const fieldNames = z.array(eventFieldsInput.keyof());

const draftEventSchema = eventSchema
  .omit({ tourId: true, flightStatus: true, updatedBy: true, updatedAt: true })
  .extend({
    source,
    /** Where it starts, if that is not its leg's city: a journey is filed under the city that it reaches. */
    startCity: z.string().nullable(),
    /** The city that its address names. */
    addressCity: z.string().nullable(),
    doubts: z.array(doubtSchema),
    /** The event of the tour that this is, where that is settled. Null: none of them. */
    eventId: id.nullable().optional(),
    /** Only an event from a spreadsheet has this. */
    row: z
      .object({
        /** The fields that its own cells give. No other may change an event that the tour has. */
        stated: fieldNames,
        /** It is a row of our own export, so its cells are taken to the letter. */
        isExact: z.boolean(),
        /** Those on it who are neither a party nor a member of the tour. */
        unknownNames: z.array(z.string()),
        /** The people in the row's Without column, and the names there that the tour lacks. */
        without: z.object({ userIds: z.array(id), unknownNames: z.array(z.string()) }).optional(),
        /** The zones of an exported flight's airports, whatever its own cells say. */
        airportZones: z
          .object({ start: z.string().nullable(), destination: z.string().nullable() })
          .optional(),
      })
      .optional(),
    /** The fields that the reviewer has set by hand. */
    corrected: fieldNames.optional(),
    /** The fields in which it repeats what its event once was, and which the reviewer wants back, or not. */
    accepted: fieldNames.optional(),
    declined: fieldNames.optional(),
  });
export type DraftEvent = z.infer<typeof draftEventSchema>;

export const draftSchema = z.object({
  name: z.string(),
  legs: z.array(draftLegSchema),
  events: z.array(draftEventSchema),
  /** The lines that gave no leg and no event, in the file's order. */
  unreadLines: z.array(z.string()),
});
export type Draft = z.infer<typeof draftSchema>;

/** A value that an event of the tour once had, as text. The event may have been deleted since. */
const formerValueSchema = z.object({ eventId: id, field: z.string(), value: z.string() });
export type FormerValue = z.infer<typeof formerValueSchema>;

/** A draft under review, with what its reviewer has decided. The device keeps it until it is saved. */
export const reviewSchema = draftSchema.extend({
  fileName: z.string(),
  /** The tour that it is added to. Null: it becomes a new one. */
  tourId: id.nullable(),
  /** The events of that tour which the reviewer wants gone. */
  removedIds: z.array(id),
  newParties: z.array(z.object({ id, name: z.string() })),
  formerValues: z.array(formerValueSchema).optional(),
});
export type Review = z.infer<typeof reviewSchema>;

export const importJobSchema = z.object({
  id,
  userId: id,
  status: z.enum(["uploading", "analyzing", "review", "saved", "failed", "discarded"]),
  fileName: z.string(),
  /** Null once the file is deleted, which saving and discarding both do. */
  sourcePath: z.string().nullable(),
  pagesRead: z.number(),
  /** Null until the job's turn has come and the file is open. */
  pageCount: z.number().nullable(),
  draft: draftSchema.nullable(),
  error: (z.string() as z.ZodType<RefusalCode>).nullable(),
  /** The tour that it was saved as. */
  tourId: id.nullable(),
  createdAt: instant,
});
export type ImportJob = z.infer<typeof importJobSchema>;

/** A draft as its reviewer left it. A new tour has no crew yet, so nobody can be connected. */
export const reviewedDraftInput = z.object({
  name: requiredLine(LIMITS.name),
  legs: z
    .array(legFieldsInput.partial({ sortIndex: true }).extend({ id: idInput }))
    .min(1, "required")
    .max(LIMITS.legsPerTour, "too_many_legs"),
  events: z
    .array(eventFieldsInput.omit({ connectedUserIds: true, partyIds: true }).partial())
    .max(LIMITS.eventsPerTour, "too_many_events"),
});
export type ReviewedDraft = z.infer<typeof reviewedDraftInput>;

const documentReadingSchema = z.object({
  fields: extractedSchema,
  /** The fields that were guessed, or read from a picture with doubt. */
  unconfirmedFields: z.array(extractedFieldSchema),
});
export type DocumentReading = z.infer<typeof documentReadingSchema>;

/** `sha256` is that of the file which was read. */
export const fileReadingSchema = documentReadingSchema.extend({ sha256: z.string().optional() });
export type FileReading = z.infer<typeof fileReadingSchema>;
