import { expect, test } from "vitest";

import { readTypedCode } from "./signInCode";

test.each(["048 207", "048-207", "０４８２０７", "048207 is your Lobbycall sign-in code"])(
  "pasting %j fills all six boxes",
  (text) => {
    expect(readTypedCode(text, "")).toBe("048207");
  },
);

test("digits typed after a refused code start a new one, and deleting one corrects it", () => {
  expect(readTypedCode("1111112", "111111")).toBe("2");
  expect(readTypedCode("111111048207", "111111")).toBe("048207");
  expect(readTypedCode("11111", "111111")).toBe("11111");
});
