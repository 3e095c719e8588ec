import { Refusal } from "@lobbycall/domain/refusal";
import type { FastifyBaseLogger } from "fastify";
import { fork } from "node:child_process";

import { type Progress, type Report, type Results, STEP_MS, type Task } from "./task";
import { childEntry } from "../../../platform/childEntry";

type Options = {
  /** Ends a reading that nobody waits for any more. */
  signal?: AbortSignal;
  limitMs: number;
  log: Pick<FastifyBaseLogger, "warn">;
  onProgress?: (progress: Progress) => void;
  memoryBytes?: number;
};

/** Each program loads only the libraries that its task needs, and so starts sooner. */
const PROGRAMS: Record<Task["kind"], string> = {
  itinerary: "./reader.child",
  ticket: "./reader.child",
  sheet: "../sheets/sheet.child",
  export: "../sheets/export.child",
};

/** Enough for a HEIC at the limit of pixels, whose decoder holds the picture twice. */
const MEMORY_BYTES = 1.5 * 2 ** 30;

/**
 * Reads a file in a process of its own, so that no file can slow or crash the server.
 * Rejects with a `Refusal`; for `reading_failed`, the log tells the operator why.
 */
export function runReader<T extends Task>(
  task: T,
  { signal, limitMs, log, onProgress, memoryBytes = MEMORY_BYTES }: Options,
): Promise<Results[T["kind"]]> {
  const { path, execArgv } = childEntry(PROGRAMS[task.kind], import.meta.url);
  const child = fork(path, [String(memoryBytes)], {
    execArgv,
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
    signal,
    timeout: limitMs,
    killSignal: "SIGKILL",
  });
  let deadline: NodeJS.Timeout | undefined;

  return new Promise<Results[T["kind"]]>((resolve, reject) => {
    const fail = (reason: string) => {
      if (!signal?.aborted) log.warn({ reason }, "a file could not be read");
      reject(new Refusal("reading_failed"));
    };
    const allow = (ms: number) => {
      clearTimeout(deadline);
      deadline = setTimeout(fail, ms, `One step took over ${ms} ms.`);
    };
    child.on("error", (error) => fail(error.message));
    child.on("close", (code, exitSignal) => fail(`The reader ended with ${exitSignal ?? code}.`));
    child.on("message", (report: Report) => {
      if ("result" in report) return resolve(report.result as Results[T["kind"]]);
      if ("refusal" in report) return reject(new Refusal(report.refusal));
      if ("fault" in report) return fail(report.fault);
      allow(report.allowMs);
      onProgress?.(report.progress);
    });
    allow(STEP_MS);
    child.send(task);
  }).finally(() => {
    clearTimeout(deadline);
    child.removeAllListeners("message").removeAllListeners("close").kill("SIGKILL");
  });
}
