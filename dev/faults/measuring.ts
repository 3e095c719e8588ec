import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import type { Crowd } from "./crowd";
import { createWire, timed } from "../wire";

// Linux keeps each process's CPU time and peak of memory, so neither depends on how busy the machine is.

const TICKS_PER_SECOND = 100;

function statusMb(pid: number | undefined, field: string): number {
  const [, kb] = new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, "utf8")) ?? [];
  return Math.round(Number(kb) / 1024);
}

function readStat(pid: string): number[] {
  try {
    return readFileSync(`/proc/${pid}/stat`, "utf8")
      .replace(/\(.*\)/, "name")
      .split(" ")
      .map(Number);
  } catch {
    // It has ended meanwhile.
    return [];
  }
}

/** Of these processes and their children, as PostgreSQL has one for each connection. */
function cpuSecondsOf(pids: (number | undefined)[]): number {
  const stats = readdirSync("/proc").filter(Number).map(readStat);
  const theirs = stats.filter(([pid = 0, , , parent = 0]) => pids.includes(pid) || pids.includes(parent));
  return (
    theirs.flatMap((stat) => stat.slice(13, 17)).reduce((sum, ticks) => sum + ticks, 0) / TICKS_PER_SECOND
  );
}

/** What the work costs the server: CPU time with its database's, and the peak of its own memory. Zero off Linux. */
export async function measureCost({ server, processIds }: Crowd, work: () => Promise<unknown>) {
  if (process.platform !== "linux") return work().then(() => ({ cpuSeconds: 0, peakMb: 0, addedMb: 0 }));
  writeFileSync(`/proc/${server.pid()}/clear_refs`, "5");
  const [idleMb, cpuBefore] = [statusMb(server.pid(), "VmRSS"), cpuSecondsOf(processIds)];
  await work();
  const peakMb = statusMb(server.pid(), "VmHWM");
  return {
    cpuSeconds: Number((cpuSecondsOf(processIds) - cpuBefore).toFixed(2)),
    peakMb,
    addedMb: peakMb - idleMb,
  };
}

/** The longest that a read of another tour takes during the work, in milliseconds. */
export async function timeBystander(
  { server, bystander }: Crowd,
  work: () => Promise<unknown>,
): Promise<number> {
  const wire = createWire(server.url);
  const read = () => wire.send(bystander.owner, bystander.path);
  let isDone = false;
  let longest = 0;
  async function keepReading(): Promise<void> {
    for (; !isDone; await sleep(50)) longest = Math.max(longest, await timed(read));
  }
  await Promise.all([keepReading(), work().finally(() => (isDone = true))]);
  wire.close();
  return Math.round(longest);
}
