type Point = { x: number; y: number };

/** The map is wider than it is high, so a step to the side counts as nearer than one up or down. */
const UPWARD_COST = 1.7;

/** For each marker, the smallest shift in pixels, in steps of its `size`, at which it covers no earlier one. */
export function spreadApart(points: Point[], size: number): Point[] {
  // A marker blocks at most four steps of another, so there is always a free one within this reach.
  const reach = Math.ceil(Math.sqrt(points.length));
  const steps = Array.from({ length: 2 * reach + 1 }, (_, index) => (index - reach) * size);
  const costOf = ({ x, y }: Point) => Math.hypot(x, y * UPWARD_COST);
  const shifts = steps.flatMap((x) => steps.map((y) => ({ x, y }))).sort((a, b) => costOf(a) - costOf(b));

  const taken: Point[] = [];
  const isFree = (x: number, y: number) =>
    taken.every((other) => Math.abs(other.x - x) >= size || Math.abs(other.y - y) >= size);
  return points.map(({ x, y }) => {
    const shift = shifts.find((step) => isFree(x + step.x, y + step.y)) ?? { x: 0, y: 0 };
    taken.push({ x: x + shift.x, y: y + shift.y });
    return shift;
  });
}
