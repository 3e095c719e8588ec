import { expect, test } from "vitest";

import { matchesIn } from "./matchesIn";

test("each match keeps its named groups, wherever the pattern last stopped", () => {
  const pattern = Object.assign(new RegExp(String.raw`(?<hour>\d+):\d\d`, "g"), { lastIndex: 5 });
  expect(matchesIn("9:30 to 11:00", pattern).map(({ groups }) => groups.hour)).toEqual(["9", "11"]);
});

test("an empty match is found once at each character", () => {
  expect(matchesIn("a🎫", /x?/gu).map(({ index }) => index)).toEqual([0, 1, 3]);
});
