import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { Worker } from "node:worker_threads";

import type { Crowd } from "./crowd";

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

/**
 * The longest that a read of another tour takes during the work, in milliseconds. It is timed on a thread of its own,
 * since this one is as busy making the work as the server is doing it.
 */
export async function timeBystander(
  { server, bystander }: Crowd,
  work: () => Promise<unknown>,
): Promise<number> {
  const workerData = { url: `${server.url}/api/v1${bystander.path}`, token: bystander.owner.token };
  const reader = new Worker(new URL("./bystander.js", import.meta.url), { workerData });
  await once(reader, "message");
  const [[longest]] = await Promise.all([
    once(reader, "message"),
    work().finally(() => reader.postMessage("stop")),
  ]);
  return Math.round(longest);
}
