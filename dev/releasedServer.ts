import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { type ServerProcess, startServerProcess } from "./serverProcess";
import { inRoot } from "../scripts/lib/paths.js";
import { buildServer } from "../scripts/lib/serverBuild.js";
import type { Environment } from "../server/platform/settings";

/** The server as released, without the app: for measuring, since running from source costs time and memory. */
export async function startReleasedServer(settings?: Environment): Promise<ServerProcess> {
  const folder = inRoot(".build/released");
  await buildServer(join(folder, "server"));
  await mkdir(join(folder, "web"), { recursive: true });
  await writeFile(join(folder, "web/script-hashes.json"), "[]");
  return startServerProcess({
    settings,
    command: [process.execPath, join(folder, "server/cli.js"), "serve"],
  });
}
