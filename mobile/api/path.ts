/** A template whose values each stay one path segment, even if they came from a link or a keyboard. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}
