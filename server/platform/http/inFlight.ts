import { MINUTE } from "@lobbycall/domain/time/dates";
import type { ServerResponse } from "node:http";
import { finished } from "node:stream";

// An answer stays in memory until its slowest receiver has it. So large ones are counted, and the next is built only
// when there is room. Each counts against a holder, so that no single one can take the room of all the others.

const MB = 2 ** 20;
const MOST_BYTES = 128 * MB;
const MOST_BYTES_PER_HOLDER = 48 * MB;
const BUILT_AT_ONCE = 2;

/** A connection's own buffers are of this size, so a part that is smaller neither counts nor waits. */
const UNCOUNTED_BYTES = 64 * 1024;

/** A receiver that takes nothing for this long is cut off. */
const STALL_MS = MINUTE;

type Sized = { bytes: number };

const held = new Map<Sized, { holder: string; receivers: number }>();
const bytesByHolder = new Map<string, number>();
let bytesInAll = 0;
const building = new Set<string>();
const waiting: (() => void)[] = [];

const wakeWaiting = () => waiting.splice(0).forEach((resume) => resume());

function count(holder: string, bytes: number): void {
  bytesInAll += bytes;
  const theirs = (bytesByHolder.get(holder) ?? 0) + bytes;
  if (theirs > 0) bytesByHolder.set(holder, theirs);
  else bytesByHolder.delete(holder);
}

export const isLarge = ({ bytes }: Sized) => bytes > UNCOUNTED_BYTES;

export function hasRoom(holder: string): boolean {
  return bytesInAll < MOST_BYTES && (bytesByHolder.get(holder) ?? 0) < MOST_BYTES_PER_HOLDER;
}

/** A part counts once, however many responses are sending it. */
export function holdUntilSent(response: ServerResponse, holder: string, parts: Sized[]): void {
  if (parts.some(isLarge)) response.setTimeout(STALL_MS, () => response.destroy());
  for (const part of parts.filter(isLarge)) {
    const holding = held.get(part) ?? { holder, receivers: 0 };
    held.set(part, holding);
    if (holding.receivers++ === 0) count(holder, part.bytes);
    finished(response, () => {
      if (--holding.receivers > 0) return;
      held.delete(part);
      count(holding.holder, -part.bytes);
      wakeWaiting();
    });
  }
}

/** A holder builds one answer at a time. Call it outside any transaction, and `holdUntilSent` inside `build`. */
export async function buildInTurn<T>(holder: string, build: () => Promise<T>): Promise<T> {
  while (!hasRoom(holder) || building.has(holder) || building.size >= BUILT_AT_ONCE)
    await new Promise<void>((resume) => waiting.push(resume));
  building.add(holder);
  try {
    return await build();
  } finally {
    building.delete(holder);
    wakeWaiting();
  }
}
