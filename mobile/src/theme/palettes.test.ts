import { readFileSync } from "node:fs";
import { describe, expect, test, vi } from "vitest";

import { tones } from ".";
import { palettes, textShadeOf } from "./palettes";

vi.mock("react-native", () => ({ Platform: { select: () => "Pretendard" } }));

/** As WCAG 2 defines it. */
function luminanceOf(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const part = parseInt(hex, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOf(...colors) {
  const [darker, lighter] = colors.map(luminanceOf).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pair = (colors, grounds) => colors.flatMap((color) => grounds.map((ground) => [color, ground]));

const { ink, ...tinted } = tones;
const TEXT = [
  ...Object.values(tinted).flatMap(({ color, tint }) => [
    ...pair([color, "ink", "muted"], ["ground", "card", "wash", "fill"]),
    ...pair([color, "ink", "body", "muted", "primary"], [tint]),
  ]),
  ["ink", "sky"],
  ["primary", "thumb"],
  ...pair(["white"], ["primary", "danger", "changed", "muted"]),
  ...pair([ink.color, "brass", "mutedOnInk", "savedOnInk"], [ink.tint, "inkRaised", "stage"]),
].map(([color, ground]) => [textShadeOf(color), ground]);
const EDGES = pair(["control", "primary", "danger", "unconfirmedEdge"], ["ground", "card"]);

test("contrast is 21 for black on white, and 4.48 for #777777", () => {
  expect(["#000000", "#777777"].map((color) => contrastOf(color, "#FFFFFF").toFixed(2))).toEqual([
    "21.00",
    "4.48",
  ]);
});

describe.each(Object.entries(palettes))("in the %s", (_, palette) => {
  const below = (least, pairs) =>
    pairs.filter(([color, ground]) => contrastOf(palette[color], palette[ground]) < least);

  test("text has a contrast of 4.5 on every ground that it lies on", () =>
    expect(below(4.5, TEXT)).toEqual([]));

  test("the edge of a control has a contrast of 3", () => expect(below(3, EDGES)).toEqual([]));

  test("paper is white", () => expect(palette.white).toBe("#FFFFFF"));

  test("the web page has the ground's colour before its script runs", () => {
    const page = readFileSync(new URL("../../public/index.html", import.meta.url), "utf8");
    expect(page).toContain(`background: ${palette.ground.toLowerCase()}`);
  });
});
