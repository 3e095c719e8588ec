import fc from "fast-check";
import { StyleSheet, unstable_createElement } from "react-native-web";
import { expect, test } from "vitest";

import { cssOf } from "./cssOf.web";

const sheet = StyleSheet.create({
  small: { width: 1, marginTop: 1 },
  large: { width: 2, opacity: 0.5 },
  spaced: { marginTop: 3 },
});
const oneStyle = fc.constantFrom(...Object.values(sheet), { width: 4 }, { opacity: 1 }, false, undefined);
const someStyles = fc.array(fc.oneof(oneStyle, fc.array(oneStyle, { maxLength: 2 })), { maxLength: 4 });

test("styles give the CSS that react-native-web gives them, whichever were asked for before", () => {
  fc.assert(
    fc.property(someStyles, (style) => {
      expect(cssOf(style)).toEqual(unstable_createElement("div", { style }).props);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("the same styles are worked out once, however they are nested", () => {
  expect(cssOf([sheet.small, false, [sheet.large]])).toBe(cssOf([[sheet.small], sheet.large]));
});
