import { build } from "esbuild";
import { cp, readFile } from "node:fs/promises";
import path from "node:path";

import { listFiles } from "./files.js";
import { inRoot, ROOT } from "./paths.js";

const SERVER = inRoot("server");
/** The zone data is inside, so that it is the app's own. Any other package that gets in is missing from `dependencies`. */
const BUNDLED = /^(server|domain\/src|node_modules\/(moment|moment-timezone|date-fns-tz))\/|^package\.json/;

/**
 * Bundles the command and each child process, with `domain` inside, into the same places that they have in server/.
 * @param {string} folder
 */
export async function buildServer(folder) {
  const files = listFiles(SERVER, /^testing$/).map((file) =>
    path.relative(SERVER, file).replaceAll(path.sep, "/"),
  );
  for (const file of files) {
    const [from, to] = [path.join(SERVER, file), path.join(folder, file)];
    if (file === "cli.ts" || file.endsWith(".child.ts")) await bundle(from, to.replace(/ts$/, "js"));
    else if (/\/(migrations|generated)\//.test(file)) await cp(from, to);
  }
}

/**
 * @param {string} entry
 * @param {string} outfile
 */
async function bundle(entry, outfile) {
  const { dependencies } = JSON.parse(await readFile(inRoot("package.json"), "utf8"));
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    charset: "utf8",
    external: Object.keys(dependencies),
    metafile: true,
    plugins: [keepModuleUrls(entry)],
  });
  const strangers = Object.keys(metafile.inputs).filter(
    (input) => !BUNDLED.test(input) || input.includes("/testing/"),
  );
  if (strangers.length > 0) throw new Error(`These do not belong in a release:\n${strangers.join("\n")}`);
}

/**
 * Gives each bundled module the `import.meta.url` of its own place, so that it finds the files beside it.
 * @param {string} entry
 * @returns {import("esbuild").Plugin}
 */
function keepModuleUrls(entry) {
  return {
    name: "keep-module-urls",
    setup(bundler) {
      bundler.onLoad({ filter: /\.ts$/ }, async (module) => {
        const place = path.relative(path.dirname(entry), module.path).replace(/ts$/, "js");
        const source = await readFile(module.path, "utf8");
        const url = `new URL(${JSON.stringify(place)}, import.meta.url).href`;
        return { loader: "ts", contents: source.replaceAll("import.meta.url", url) };
      });
    },
  };
}
