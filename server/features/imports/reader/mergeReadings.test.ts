import { expect, test } from "vitest";

import { takeSurer } from "./mergeReadings";

const reading = (text, confidence) =>
  text.split(" ").map((word, index) => ({
    text: `${word} `,
    confidence,
    left: 100 * index,
    right: 100 * index + 80,
    top: 0,
    bottom: 20,
  }));

test("a surer reading mends a word, but does not make small words of a date in capitals", () => {
  const words = takeSurer(reading("OCT 01 Lecds", 60), reading("ocr or Leeds", 90)).sort(
    (a, b) => a.left - b.left,
  );
  expect(words.map(({ text }) => text).join("")).toBe("OCT 01 Leeds ");
});
