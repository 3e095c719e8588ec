import { customAlphabet } from "nanoid";

const hex = customAlphabet("0123456789abcdef");
const variant = customAlphabet("89ab", 1);

/** A version 4 UUID. Neither Hermes nor a plain-http page has `crypto.randomUUID`. */
export function newId(): string {
  return `${hex(8)}-${hex(4)}-4${hex(3)}-${variant()}${hex(3)}-${hex(12)}`;
}
