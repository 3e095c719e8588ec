import { roleOf } from "../language/labels";
import { tidy } from "../language/text";
import { overlapOf } from "../layout/header";
import type { Line } from "../layout/lines";

const OTHER_LABELS =
  /^(?:gate|seat|zone|class|group|terminal|room|nights|guests?|passenger|name|(?:booking|confirmation) \D+|탑승구|좌석|객실|성명|예약 ?번호)$|:$/i;

const isLabel = (text: string) => roleOf(text) !== null || OTHER_LABELS.test(text);

/** Every value that a ticket prints after, beside or under one of these labels, the likeliest first. */
export function labelledValues(lines: Line[], labels: string): string[] {
  const label = new RegExp(
    `^[^\\p{L}]*(?:[가-힣 ]+[ /(]+(?=[a-z]))?(?:${labels})(?!\\p{L})\\.?(?:[ /(]+(?:${labels})\\)?)?(?<mark>[\\s*#]*:?)(?<rest>.*)$`,
    "iu",
  );
  return lines.flatMap(({ cells }, row) =>
    cells.flatMap((cell, column) => {
      const { mark, rest } = label.exec(cell.text)?.groups ?? {};
      if (rest === undefined) return [];
      if (tidy(rest)) return /[:*#]/.test(mark ?? "") || !/^\p{Ll}/u.test(rest) ? tidy(rest) : [];
      const below = lines
        .slice(row + 1, row + 3)
        .flatMap((line) => line.cells.filter((other) => overlapOf(cell, other) > 0));
      const runOn = column > 0 && !cells[column + 1] ? lines[row + 1]?.cells[0] : undefined;
      return [cells[column + 1], below[0], runOn].flatMap((other) =>
        other && !isLabel(other.text) ? tidy(other.text) : [],
      );
    }),
  );
}
