/** A failure that whoever runs the server can mend. Its message is printed alone, without a stack. */
export class OperatorError extends Error {
  override readonly name = "OperatorError";
}
