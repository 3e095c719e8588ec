export const CODE_LENGTH = 6;

/** The digits of what was typed or pasted. After a full code, which was refused, more digits start a new one. */
export function readTypedCode(text: string, before: string): string {
  const digits = text.normalize("NFKC").replace(/\D/g, "");
  const startsAnew =
    before.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(before);
  return digits.slice(startsAnew ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
}
