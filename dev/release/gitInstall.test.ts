import { pathToFileURL } from "node:url";
import { expect, test } from "vitest";

import { installGlobally, serveAndUse } from "./installed";
import { ROOT } from "../../scripts/lib/paths.js";

test("installed from a git URL, the last commit builds itself and serves a tour", async () => {
  const { server, tour } = await serveAndUse(
    await installGlobally("--install-links", `git+${pathToFileURL(ROOT)}`),
  );
  expect((await tour.read()).events).toHaveLength(1);
  await server.close();
});
