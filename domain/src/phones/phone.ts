/** A phone's address book copies a number between marks of writing direction, and a web page with its scheme. */
const PASTED_WITH_IT = /\p{Cf}|^(?:tel|phone|전화)[.:]* ?/giu;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
/** Most countries dial abroad with 00. In 001, 002, 00365 and 00700, what follows names a Korean carrier, not a country. */
const EXIT_CODE = /^00 ?(?!365|700)(?=[2-9]\d)/;
const NUMBER = /^(\+?[\d ()./-]+?)(?:[ ,;(]*(?:ext(?:ension)?|x|#|,|내선)[ .:=]*(\d{1,6})\)?)?$/i;
/**
 * In "+44 (0)20…" and "+82 010…", the zero is dialled only from within the country.
 * Italy, San Marino, Côte d'Ivoire, Benin, Gabon and Congo keep theirs.
 */
const HOME_ZERO = /^(\+(?!39|378|22[59]|24[12])(?:82|\d{1,3}(?=\D)))\D*0/;
/** With the country code. */
const DIGITS = { fewest: 7, most: 15 };

/** Keeps the writer's own grouping, in characters that every phone knows. */
export function cleanPhone(text: string): string {
  return text
    .normalize("NFKC")
    .replace(PASTED_WITH_IT, "")
    .replace(DASHES, "-")
    .trim()
    .replace(/^\(\+(\d+)\) ?/, "+$1 ")
    .replace(EXIT_CODE, "+")
    .replace(/^\+ /, "+");
}

export function readPhone(phone: string): { dialled: string; extension?: string } {
  const [, number = "", extension] = NUMBER.exec(phone) ?? [];
  return { dialled: number.replace(HOME_ZERO, "$1").replace(/[^+\d]/g, ""), extension };
}

/** Why a cleaned number would not ring from every country. */
export function phoneProblem(phone: string): "invalid_phone" | "phone_needs_country" | null {
  const { dialled } = readPhone(phone);
  const { length } = dialled.replace("+", "");
  if (length < DIGITS.fewest || dialled.startsWith("+0")) return "invalid_phone";
  if (!dialled.startsWith("+")) return "phone_needs_country";
  return length > DIGITS.most ? "invalid_phone" : null;
}

/** At the comma, a phone waits for the line to answer before it dials the extension. */
export function callLink(phone: string): string {
  const { dialled, extension } = readPhone(phone);
  return `tel:${dialled}${extension ? `,${extension}` : ""}`;
}

export function messageLink(phone: string): string {
  return `sms:${readPhone(phone).dialled}`;
}
