import { expect, test } from "vitest";

import { spreadApart } from "./spread";

test("people who stand apart stay put, and three in a lobby stand side by side", () => {
  const lobby = { x: 100, y: 100 };
  expect(spreadApart([lobby, { x: 300, y: 20 }, lobby, lobby], 44).map(Object.values)).toEqual([
    [0, 0],
    [0, 0],
    [-44, 0],
    [44, 0],
  ]);
});

test.each([1, 30, 200])("of 25 people within %i pixels, no marker covers another", (room) => {
  const points = Array.from({ length: 25 }, (_, n) => ({ x: (n * n * 37) % room, y: (n * 53) % room }));
  const placed = spreadApart(points, 44).map(({ x, y }, n) => ({ x: x + points[n].x, y: y + points[n].y }));
  const covered = placed.filter((a) =>
    placed.some((b) => a !== b && Math.abs(a.x - b.x) < 44 && Math.abs(a.y - b.y) < 44),
  );
  expect(covered).toEqual([]);
});
