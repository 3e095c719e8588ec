import { Refusal } from "@lobbycall/domain/refusal";
import { Worker } from "node:worker_threads";

import type { Report, Results, Task } from "./task";

/** Pictures and WebAssembly lie outside V8's heap limit, and can keep this thread busy, so another watches. */
const MEMORY_WATCH = `setInterval(() => {
  if (process.memoryUsage.rss() > Number(process.argv.at(-1))) process.kill(process.pid, "SIGKILL");
}, 50)`;

export const report = (message: Report): void => void process.send?.(message);

/** Makes this process the other end of `runReader`: it does one task, within the memory that it was given. */
export function serveTask<T extends Task>(work: (task: T) => Promise<Results[T["kind"]]>): void {
  new Worker(MEMORY_WATCH, { eval: true, execArgv: [], argv: process.argv.slice(2) }).unref();
  process.once("disconnect", () => process.exit());
  process.once("message", async (task: T) => {
    try {
      report({ result: await work(task) });
    } catch (error) {
      report(error instanceof Refusal ? { refusal: error.code } : { fault: String(error) });
    }
  });
}
