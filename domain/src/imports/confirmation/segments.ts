import type { LabelledEnd, Piece } from "./pieces";
import type { Clock } from "../language/times";

export type PrintedTime = { clock: Clock; piece: Piece; written: string; kind: LabelledEnd };

/** A departure and its arrival. `first` and `last` are the rows that they stand on. */
export type Segment = { leaves: PrintedTime; arrives: PrintedTime | null; first: number; last: number };

/** How many rows from its times a journey's other facts may stand. */
const REACH = 8;

/** Confirmations differ in every way but one: the times come in pairs, the departure first. */
export function pairTimes(rows: Piece[][], flightCount: number): Segment[] {
  const stamps = rows.flat().flatMap((piece) =>
    piece.times.flatMap(({ from, until, kind, start, end }): PrintedTime[] => {
      const own = { piece, written: piece.text.slice(start, end) };
      return until
        ? [
            { ...own, clock: from, kind: "from" },
            { ...own, clock: until, kind: "to" },
          ]
        : [{ ...own, clock: from, kind }];
    }),
  );
  // A pass with two flights may print no arrivals.
  const hasArrivals = flightCount < 2 || stamps.length > flightCount;
  const segments: Segment[] = [];
  for (const stamp of stamps) {
    const { row } = stamp.piece;
    const open = segments.filter(({ arrives, first }) => !arrives && row - first <= REACH + 2);
    const closed =
      stamp.kind === "to"
        ? open.find(({ first }) => first === open.at(-1)?.first)
        : !stamp.kind && hasArrivals
          ? open.at(-1)
          : null;
    if (closed) Object.assign(closed, { arrives: stamp, last: row });
    else if (stamp.kind !== "to") segments.push({ leaves: stamp, arrives: null, first: row, last: row });
  }
  const isWhole = ({ leaves, arrives }: Segment) => arrives !== null || leaves.kind === "from";
  return segments.some(isWhole) ? segments.filter(isWhole) : segments;
}

export type Near<Value> = { value: Value; distance: number };

/**
 * Finds one fact for each segment, such as its flight's number. `read` looks so many rows away from the times.
 * Whether the fact stands above or below them is decided once, by which way serves more segments, and then sooner.
 */
export function findNear<Value>(
  segments: Segment[],
  read: (segment: Segment, offset: number) => Value | null | undefined,
): (Near<Value> | null)[] {
  const look = (step: number) =>
    segments.map((segment, index) => {
      const [before = -Infinity, after = Infinity] = [segments[index - 1]?.last, segments[index + 1]?.first];
      const length = segment.last - segment.first;
      for (let distance = 0; distance <= REACH + (step > 0 ? length : 0); distance++) {
        const row = segment.first + step * distance;
        if (distance > 0 && (row <= before || row >= after)) break;
        const value = read(segment, step * distance);
        if (value) return { value, distance };
      }
      return null;
    });
  const cost = (finds: (Near<Value> | null)[]) =>
    finds.reduce((sum, find) => sum + (find?.distance ?? 3 * REACH), 0);
  const [above, below] = [look(-1), look(1)];
  return cost(below) < cost(above) ? below : above;
}
