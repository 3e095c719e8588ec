/** A phone's address book copies a number between marks of writing direction, and a web page with its scheme. */
const PASTED_WITH_IT = /\p{Cf}|^(?:tel|phone|전화)[.:]* ?/giu;
const DASHES = /[\u2010-\u2015\u2212\u30FC]/g;
/** Most countries dial abroad with 00. In 001, 002, 00365 and 00700, what follows names a Korean carrier, not a country. */
const EXIT_CODE = /^00 ?(?!365|700)(?=[2-9]\d)/;
const NUMBER = /^(\+?[\d ()./-]+?)(?:[ ,;(]*(?:ext(?:ension)?|x|#|,|내선)[ .:=]*(\d{1,6})\)?)?$/i;
/** No country code begins another, so one is found without a space after it. */
const COUNTRY_CODE =
  /[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|(?:2[1-69]|3[578]|42|5[09]|6[7-9]|8[58]|9[679])\d/;
/**
 * In "+44 (0)20…" and "+82 010…", the zero is dialled only from within the country.
 * Italy, San Marino, Côte d'Ivoire, Burkina Faso, Benin, Gabon and Congo keep theirs.
 */
const HOME_ZERO = new RegExp(`^(\\+(?!39|378|22[569]|24[12])(?:${COUNTRY_CODE.source}))\\D*0`);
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
