import path from "node:path";
import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";

import { installGlobally, serveAndUse } from "./installed";
import { version } from "../../package.json";
import { ROOT } from "../../scripts/lib/paths.js";
import { runNpm } from "../../scripts/lib/run.js";
import { scratchFolder } from "../processes";

test("installed from a git URL, the last commit builds itself and serves a tour", async () => {
  const cwd = scratchFolder();
  await runNpm(["pack", "--prefer-offline", `git+${pathToFileURL(ROOT)}`], { cwd, quiet: true });
  const lobbycall = await installGlobally(path.join(cwd, `lobbycall-${version}.tgz`));
  const { server, tour } = await serveAndUse(lobbycall);
  expect((await tour.read()).events).toHaveLength(1);
  await server.close();
});
