import * as z from "zod";

import { isRefusalCode, Refusal } from "../refusal";

// Record schemas describe what is stored, and neither clean nor refuse.

/** PostgreSQL cannot store NUL or half a surrogate pair, and no one means to type other control codes. */
const UNSTORABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

/** Such as the Hangul filler U+3164, which is how people type a name that looks empty. */
const DRAWS_NOTHING = /^[\s\u2800\p{Default_Ignorable_Code_Point}]*$/u;

export function cleanText(text: string): string {
  const clean = text.replace(/\r\n?/g, "\n").replace(UNSTORABLE, "").normalize("NFC").trim();
  return DRAWS_NOTHING.test(clean) ? "" : clean;
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, " ");
}

export const id = z.string().meta({ format: "uuid" });
export const date = z.string().meta({ format: "date" });
export const localTime = z.string().meta({ description: "Wall-clock time, such as 2027-03-05T07:30" });
export const instant = z.string().meta({ format: "date-time" });

/** The refusal for a failed parse: its first issue, beside the field that caused it. */
export function refusalOf(error: z.ZodError): Refusal {
  const [issue] = error.issues;
  const field = issue?.path.filter((key) => typeof key === "string").at(-1);
  const code = isRefusalCode(issue?.message) ? issue.message : "invalid";
  const isOverlong = code === "too_long" && issue?.code === "too_big";
  return new Refusal(code, {
    field,
    message: isOverlong ? `At most ${issue.maximum} characters.` : undefined,
  });
}

export function parseOrRefuse<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOf(result.error);
  return result.data;
}
