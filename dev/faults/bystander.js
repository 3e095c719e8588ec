// Reads a tour again and again until it is told to stop, and then reports the longest read in milliseconds.
import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { parentPort, workerData } from "node:worker_threads";

async function timeRead() {
  const start = performance.now();
  const answer = await fetch(workerData.url, { headers: { authorization: `Bearer ${workerData.token}` } });
  assert.ok(answer.ok, await answer.text());
  return performance.now() - start;
}

let isDone = false;
let longest = 0;
parentPort?.once("message", () => (isDone = true));

// The first read also loads `fetch`.
await timeRead();
parentPort?.postMessage("ready");
for (; !isDone; await sleep(20)) longest = Math.max(longest, await timeRead());
parentPort?.postMessage(longest);
