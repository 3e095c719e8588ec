import { build } from "esbuild";
import { cp, readFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { listFiles } from "./files.js";
import { inRoot, ROOT } from "./paths.js";

const SERVER = inRoot("server");
/** The zone data and the numbering plans are inside, so that they are the app's own. Any other package that gets in is missing from `dependencies`. */
const BUNDLED =
  /^(server|domain\/src|node_modules\/(moment|moment-timezone|date-fns-tz|libphonenumber-js))\/|^package\.json/;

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
 * Bundles dev/serve.ts, which then starts seconds sooner than through tsx. Answers with the script to run.
 * @param {string} folder inside the project, where its packages can be found
 */
export async function buildLocalServer(folder) {
  await build({
    ...(await optionsForNode()),
    entryPoints: [inRoot("dev/serve.ts")],
    outdir: folder,
    splitting: true,
    plugins: [keepModuleUrls((file) => JSON.stringify(pathToFileURL(file)))],
  });
  return path.join(folder, "serve.js");
}

async function optionsForNode() {
  const { dependencies } = JSON.parse(await readFile(inRoot("package.json"), "utf8"));
  return /** @satisfies {import("esbuild").BuildOptions} */ ({
    absWorkingDir: ROOT,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    charset: "utf8",
    external: Object.keys(dependencies),
  });
}

/**
 * @param {string} entry
 * @param {string} outfile
 */
async function bundle(entry, outfile) {
  const { metafile } = await build({
    ...(await optionsForNode()),
    entryPoints: [entry],
    outfile,
    metafile: true,
    plugins: [
      keepModuleUrls((file) => {
        const place = path.relative(path.dirname(entry), file).replace(/ts$/, "js");
        return `new URL(${JSON.stringify(place)}, import.meta.url).href`;
      }),
    ],
  });
  const strangers = Object.keys(metafile.inputs).filter(
    (input) => !BUNDLED.test(input) || input.includes("/testing/"),
  );
  if (strangers.length > 0) throw new Error(`These do not belong in a release:\n${strangers.join("\n")}`);
}

/**
 * Gives each bundled module the `import.meta.url` of its own place, so that it finds the files beside it.
 * @param {(file: string) => string} codeOfUrl
 * @returns {import("esbuild").Plugin}
 */
function keepModuleUrls(codeOfUrl) {
  return {
    name: "keep-module-urls",
    setup(bundler) {
      bundler.onLoad({ filter: /\.ts$/ }, async (module) => {
        const source = await readFile(module.path, "utf8");
        return { loader: "ts", contents: source.replaceAll("import.meta.url", codeOfUrl(module.path)) };
      });
    },
  };
}
