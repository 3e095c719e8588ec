import * as z from "zod";

import { LIMITS } from "../limits";
import { cleanPhone, phoneProblem } from "../phones/phone";
import { cleanText, cleanLine } from "../schemas/fields";
import { findZone } from "../time/zones";

// Input schemas clean what people type and name each failure by its refusal code.
// They stand apart from the records that a launch reads, which would otherwise build them all.

const string = () => z.string({ error: ({ input }) => (input == null ? "required" : "invalid") });

export const requiredLine = (max: number) =>
  string().overwrite(cleanLine).min(1, "required").max(max, "too_long");

export function isBlank(value: unknown): boolean {
  return value === null || (typeof value === "string" && !cleanText(value));
}

/** Reads null and a blank text as `meaning`. */
export function blankAs<Schema extends z.ZodType>(meaning: z.input<Schema>, schema: Schema) {
  return z.preprocess((value: z.input<Schema>) => (isBlank(value) ? meaning : value), schema);
}

/** A field that may be left out, null or blank, which all mean the same. */
export const omissible = <Schema extends z.ZodType>(schema: Schema) =>
  blankAs(undefined, schema.optional()).optional();

/** Reads an empty or blank text as null. */
export function optional<T>(schema: z.ZodType<T, string>) {
  return string()
    .nullable()
    .transform((text) => (isBlank(text) ? null : text))
    .pipe(schema.nullable());
}

export const optionalLine = (max: number) => optional(requiredLine(max));
export const optionalText = (max: number) => optional(string().overwrite(cleanText).max(max, "too_long"));

/** Keeps a mistyped year, such as 0027, out of the itinerary. */
const PLAUSIBLE_YEAR = /^(19[7-9]|20\d)\d-/;

export const idInput = string().toLowerCase().check(z.guid("invalid"));
export const dateInput = string()
  .trim()
  .check(z.iso.date("invalid_date"))
  .regex(PLAUSIBLE_YEAR, "invalid_date");
export const localTimeInput = string()
  .trim()
  .check(z.iso.datetime({ local: true, precision: -1, error: "invalid_time" }))
  .length(16, "invalid_time")
  .regex(PLAUSIBLE_YEAR, "invalid_time");
export const instantInput = string()
  .check(z.iso.datetime({ offset: true, error: "invalid" }))
  .regex(/^[1-9]/, "invalid")
  .transform((text) => new Date(text).toISOString())
  .pipe(z.iso.datetime("invalid"));
export const zoneInput = string()
  .overwrite((name) => findZone(name) ?? name)
  .refine((name) => findZone(name) !== null, "unknown_timezone");
export const countryInput = string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "unknown_country");
export const emailInput = string()
  .overwrite((text) => cleanText(text).normalize("NFKC").toLowerCase())
  .min(1, "required")
  .max(254, "too_long")
  .check(z.email("invalid_email"));
export const phoneInput = requiredLine(LIMITS.phone)
  .overwrite(cleanPhone)
  .superRefine((phone, issues) => {
    const problem = phoneProblem(phone);
    if (problem) issues.addIssue({ code: "custom", message: problem });
  });
export const latitudeInput = z.number("invalid_position").min(-90).max(90);
export const longitudeInput = z.number("invalid_position").min(-180).max(180);
