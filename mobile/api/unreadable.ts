/** Our server did what was asked, but this version of the app cannot read its answer. */
export class Unreadable extends Error {
  readonly code = "needs_update";
  readonly answer: unknown;

  constructor(answer: unknown, cause?: unknown) {
    super("The server's answer could not be read.", { cause });
    this.name = "Unreadable";
    this.answer = answer;
  }
}
