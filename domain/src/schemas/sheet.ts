import * as z from "zod";

import { date } from "./fields";
import { draftSchema, reviewSchema } from "./import";
import { unknownAs } from "./otherVersions";
import { omissible } from "../inputs/fields";

/** What a column of a spreadsheet holds. Most are named after the field of an event that they fill. */
export const columnRoleSchema = unknownAs(
  "ignored",
  z.enum([
    "ignored",
    "date",
    "startLocal",
    "endLocal",
    "title",
    "timed", // its heading names an event and its cells give the time, as under Doors
    "city",
    "region",
    "locationName",
    "address",
    "hotel",
    "hotelAddress",
    "partyIds",
    "connectedUserIds",
    "without", // those who stay off an event of their party
    "notes",
    "type",
    "flightNumber",
    "carrier",
    "origin",
    "destinationName",
    "route",
    "departure",
    "arrival",
    "endDate",
    "weekday",
    "timezone",
    "endTimezone",
    "localAddress",
    "destinationAddress",
    "destinationLocalAddress",
    "contactName",
    "contactPhone",
    "cancelled",
    "unconfirmedFields",
    "pins",
    "id",
  ]),
);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

const dateOrderSchema = z.enum(["dmy", "mdy"]);

/** What the planner says about a file, in the fields of its form. Whatever is left out is found by the reader. */
export const sheetChoicesInput = z.object({
  sheet: omissible(z.coerce.number().int().min(0)).describe("Which sheet of a workbook, counting from 0"),
  columns: omissible(
    z
      .string()
      .transform((roles) => roles.split(","))
      .pipe(z.array(columnRoleSchema)),
  ).describe("The role of each column, between commas"),
  dateOrder: omissible(dateOrderSchema).describe("Whether 03/04 has its day or its month first"),
});
export type SheetChoices = z.infer<typeof sheetChoicesInput>;

/** How the file was read. */
const layoutSchema = z.object({
  sheetNames: z.array(z.string()),
  sheet: z.number(),
  columns: z.array(
    z.object({
      heading: z.string(),
      examples: z.array(z.string()),
      role: columnRoleSchema,
      /** Its role comes from its cells, not from its heading. */
      isGuessed: z.boolean(),
    }),
  ),
  /** A date whose order nothing settles, with its two readings. */
  openDate: z.object({ written: z.string(), dmy: date, mdy: date }).nullable(),
});
export type SheetLayout = z.infer<typeof layoutSchema>;

export const sheetDraftSchema = draftSchema.extend({
  layout: layoutSchema,
  formerValues: reviewSchema.shape.formerValues,
});
export type SheetDraft = z.infer<typeof sheetDraftSchema>;

export const sheetReviewSchema = reviewSchema.extend({ layout: layoutSchema });
export type SheetReview = z.infer<typeof sheetReviewSchema>;

export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";
