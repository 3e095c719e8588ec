import { cleanLine } from "../../schemas/fields";

export type Span = { start: number; end: number };

export const spanOf = (match: RegExpExecArray): Span => ({
  start: match.index,
  end: match.index + match[0].length,
});

export const hasHangul = (text: string): boolean => /[가-힣]/.test(text);
export const hasWords = (text: string): boolean => /\p{L}{2}|\p{Lu}\d/u.test(text);

/** The text with a cell break in place of each span. The spans must be in order. */
export function without(text: string, spans: Span[]): string {
  return [...spans, null].map((span, index) => text.slice(spans[index - 1]?.end, span?.start)).join("\t");
}

/** The text with these spans overwritten by cell breaks, so that all else keeps its position. */
export function blankedOut(text: string, spans: Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + "\t".repeat(end - start) + rest.slice(end),
    text,
  );
}

const EMPTY_BRACKETS = /\([^\p{L}\p{N}()]*\)|\[[^\p{L}\p{N}[\]]*\]/gu;
const LEADING_MARKS = /^[^\p{L}\p{N}(["“‘'<]+/u;
/** The ! of "Tin Roof !" points to a footnote. */
const TRAILING_MARKS = /(?:[^\p{L}\p{N})\]"”’'!?>]|(?:^|\s)(?:at|from|on|is|by|and|!))+$/u;

/** One line, without the bullets, brackets and dashes that are left when a date or time is taken out. */
export function tidy(text: string): string {
  const line = text.replace(/\s+/g, " ").replace(EMPTY_BRACKETS, "");
  const isBalanced = /[([]/.test(line) === /[)\]]/.test(line);
  return (isBalanced ? line : line.replace(/[()[\]]/g, ""))
    .replace(LEADING_MARKS, "")
    .replace(TRAILING_MARKS, "")
    .replace(/^[([]([^()[\]]*)[)\]]$/, "$1")
    .replace(/ {2,}/g, " ");
}

/** Between cells, and the parts that people separate within a cell: "Berlin – Lido", "Seoul / Olympic Hall". */
export const SEPARATOR = /[\t\n|·•ᆞ—–;~]|(?:^| )-+|-+(?: |$)|--+| \/+ |\/\/|\.{3,}|::|(?<=^\s*\[[^\]]+\])/;

export const segmentsOf = (text: string): string[] =>
  text
    .split(SEPARATOR)
    .map((segment) => segment.trim())
    .filter(hasWords);

/** One line that fits its field, or null. */
export const cut = (text: string | null | undefined, max: number): string | null =>
  cleanLine(cleanLine(text ?? "").slice(0, max)) || null;
