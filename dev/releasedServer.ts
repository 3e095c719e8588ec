import { execFile } from "node:child_process";
import { rmSync } from "node:fs";
import { cp, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { NO_SETTINGS, type ServerProcess, startServerProcess } from "./serverProcess";
import { inRoot } from "../scripts/lib/paths.js";
import { buildServer } from "../scripts/lib/serverBuild.js";
import type { Environment } from "../server/platform/settings";

let built: Promise<string> | undefined;

/** Resolves to the script of the `lobbycall` command. */
async function build(): Promise<string> {
  const folder = inRoot(".build/released", String(process.pid));
  process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
  await buildServer(join(folder, "server"));
  await mkdir(join(folder, "web"), { recursive: true });
  await writeFile(join(folder, "web/script-hashes.json"), "[]");
  return join(folder, "server/cli.js");
}

/** The server as released, for measuring: running from source costs time and memory. With no `webFolder` it has no app. */
export async function startReleasedServer(
  settings?: Environment,
  nodeOptions: string[] = [],
  webFolder?: string,
): Promise<ServerProcess> {
  const script = await (built ??= build());
  if (webFolder) await cp(webFolder, join(script, "../../web"), { recursive: true });
  const command = [process.execPath, ...nodeOptions, script, "serve"];
  return startServerProcess({ settings, command });
}

/** Runs `lobbycall` with these settings alone, and resolves to what it printed. */
export async function runCommand(args: string[], settings: Environment): Promise<string> {
  const env = { ...process.env, ...NO_SETTINGS, ...settings };
  // Optimising the embedded database's WebAssembly takes longer than a small backup could win back.
  const command = ["--liftoff-only", await (built ??= build()), ...args];
  return (await promisify(execFile)(process.execPath, command, { env })).stdout;
}
