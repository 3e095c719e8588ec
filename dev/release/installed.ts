import path from "node:path";
import { expect } from "vitest";

import { runNpm } from "../../scripts/lib/run.js";
import { paper } from "../demo/papers";
import { importFile } from "../enterTour";
import { checkFiles, smallTour } from "../faults/fault";
import { scratchFolder } from "../processes";
import { startServerProcess } from "../serverProcess";

/** Installs the package as an operator would, outside the checkout, and answers with the path of its command. */
export async function installGlobally(...source: string[]): Promise<string> {
  const prefix = scratchFolder();
  await runNpm(["install", "--global", "--prefix", prefix, "--prefer-offline", "--no-audit", ...source], {
    cwd: prefix,
    quiet: true,
  });
  return path.join(prefix, "bin/lobbycall");
}

/** Tries a new installation as its first user would, from signing in to importing. Leaves the server running. */
export async function serveAndUse(lobbycall: string) {
  const cwd = scratchFolder();
  const server = await startServerProcess({
    command: [lobbycall, "serve"],
    cwd,
    settings: { DATA_DIR: path.join(cwd, "data"), LOG_LEVEL: "trace" },
  });

  const page = await (await fetch(server.url)).text();
  expect(page).toContain("<script");
  for (const [, file] of page.matchAll(/(?:src|href)="(.+?)"/g))
    expect((await fetch(server.url + file, { method: "HEAD" })).status, file).toBe(200);

  const tour = await smallTour(await server.signUp("Mina", { premium: true }));
  await tour.saveOne();
  await tour.uploadOne();
  await checkFiles(server, tour);

  const bytes = await paper("Spring Tour 2027", [
    { "": "5 March 2027  Berlin, Columbiahalle" },
    { "": "7 March 2027  London, Roundhouse" },
  ]);
  const { draft, error } = await importFile(tour.owner, { fileName: "dates.pdf", bytes });
  expect(error ?? draft?.legs.map(({ city }) => city)).toEqual(["Berlin", "London"]);
  return { server, tour };
}
