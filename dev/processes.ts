import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { findProgram } from "../scripts/lib/programs.js";
import { OperatorError } from "../server/platform/operatorError";

const READY_WITHIN_MS = 240_000;
const KEPT_OUTPUT = 2_000_000;

/** What must not outlive this process. The newest goes first, so that a program ends before its folder does. */
const cleanUps: (() => unknown)[] = [];
process.once("exit", () => cleanUps.toReversed().forEach((cleanUp) => cleanUp()));

/** An empty folder that is removed when this process ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "lobbycall-"));
  cleanUps.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export function requireProgram(name: string): string {
  const program = findProgram(name);
  if (!program) throw new OperatorError(`This needs \`${name}\` on the PATH: see docs/contributing.md.`);
  return program;
}

/** Starts a program, and waits until `isReady` says so. If it ends first, the error holds its output. */
export async function startProgram(...how: Parameters<typeof launch>) {
  let running = await launch(...how);
  return {
    pid: () => running.child.pid,
    output: () => running.output(),
    /** Answers with the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      running.child.kill(signal);
      return (await running.ended)[0];
    },
    /** Starts it again after `stop`. */
    async start(): Promise<void> {
      running = await launch(...how);
    },
  };
}

async function launch(
  [command = "", ...args]: string[],
  isReady: () => Promise<boolean>,
  options: SpawnOptions = {},
) {
  const child = spawn(command, args, { ...options, stdio: ["ignore", "pipe", "pipe"] });
  cleanUps.push(() => child.kill(options.killSignal ?? "SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output = (output + text).slice(-KEPT_OUTPUT)));
  }
  await once(child, "spawn");
  const ended = once(child, "exit");

  const deadline = Date.now() + READY_WITHIN_MS;
  while (!(await isReady().catch(() => false))) {
    if ((child.exitCode ?? child.signalCode) !== null || Date.now() > deadline)
      throw new Error(`${command} did not start:\n${output}`);
    await sleep(50);
  }
  return { child, ended, output: () => output };
}
