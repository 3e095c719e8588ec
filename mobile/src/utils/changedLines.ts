/** A line that stands twice in `text` and once in `other` is left once. */
function linesMissingFrom(other: string, text: string): string {
  const unmatched = other.split("\n");
  const missing = text.split("\n").filter((line) => {
    const index = unmatched.indexOf(line);
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0 && line.trim() !== "";
  });
  return missing.join("\n");
}

/** The lines that went and those that came. Null if that is the whole text, or if only their order changed. */
export function changedLines(before: string, after: string) {
  const [gone, come] = [linesMissingFrom(after, before), linesMissingFrom(before, after)];
  if (gone + come === "" || (gone === before && come === after)) return null;
  return { before: gone || undefined, after: come, whole: { before, after } };
}
