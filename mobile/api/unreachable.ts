import type { RefusalCode } from "@lobbycall/domain/refusal";

/** Our server did not answer: no network, a time-out, a 5xx, or someone else's page in its place. */
export class Unreachable extends Error {
  /** The code of our own 5xx, which says what is down, or that a proxy found the request too large. */
  readonly code: RefusalCode | "offline";
  /** The HTTP status of whatever did answer. */
  readonly status?: number;

  constructor(code: RefusalCode | "offline" = "offline", status?: number) {
    super("The server did not answer.");
    this.name = "Unreachable";
    this.code = code;
    this.status = status;
  }
}
