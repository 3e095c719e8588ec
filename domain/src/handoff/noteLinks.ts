import { callLink } from "../phones/phone";

export type NotePiece = { text: string; link?: string };

const WEB_LINK = /https:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”]/;
/** Past its tenth digit it goes on only as numbers are grouped, so that "4 rooms" or "(24 h)" is not dialled with it. */
const INTERNATIONAL_NUMBER =
  /\+\d(?:(?:[ .-]| ?\(|\)[ -]?)?\d){6,9}(?:(?:[.-]|(?<!\d{4}) (?=\d\d)| (?=\d{4}))?\d){0,5}/;
/** With a leading zero, or North American: never a date, a time or a bare booking number. */
const NATIONAL_NUMBER =
  /\(?\b0\d{1,4}\)?[ -]\d{3,4}[ -]?\d{3,4}|(?:\b1[.-])?\(?\b\d{3}\)?[ .-]\d{3}[.-]\d{4}/;
const LINK = new RegExp(
  `(${WEB_LINK.source}|(?:${INTERNATIONAL_NUMBER.source}|${NATIONAL_NUMBER.source})(?![\\d]|:\\d))`,
);

const linkOf = (text: string) => (text.startsWith("https:") ? text : callLink(text));

/** Splits notes into plain text and the phone numbers and https links that can be tapped. */
export function notePieces(notes: string): NotePiece[] {
  return notes
    .split(LINK)
    .map((text, index) => (index % 2 === 1 ? { text, link: linkOf(text) } : { text }))
    .filter(({ text }) => text !== "");
}
