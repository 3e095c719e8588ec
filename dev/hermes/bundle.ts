import { transformAsync } from "@babel/core";
import { build, type Plugin } from "esbuild";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { fingerprint } from "../../scripts/lib/files.js";
import { inRoot, ROOT } from "../../scripts/lib/paths.js";

const CACHE = inRoot("node_modules/.cache/hermes");
const RUNNER = "./dev/hermes/testing/runner.ts";

/** What Metro tells Expo's preset when it makes a release for a phone. */
const CALLER = {
  name: "metro",
  bundler: "metro",
  platform: "ios",
  engine: "hermes",
  isDev: false,
  supportsStaticESM: true,
};

/** Babel takes most of a build's time, so each file's result is kept until the file or a package changes. */
const expoPreset: Plugin = {
  name: "expo-preset",
  async setup(bundler) {
    const settings = fingerprint([inRoot("package-lock.json")], CALLER);
    await mkdir(CACHE, { recursive: true });
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path: filename }) => {
      const kept = path.join(CACHE, fingerprint([filename], settings));
      if (!existsSync(kept)) {
        const result = await transformAsync(await readFile(filename, "utf8"), {
          filename,
          cwd: ROOT,
          configFile: false,
          babelrc: false,
          sourceType: "unambiguous",
          envName: "production",
          presets: ["babel-preset-expo"],
          caller: CALLER,
        });
        await writeFile(kept, result?.code ?? "");
      }
      return { contents: await readFile(kept), loader: "js" };
    });
  },
};

/** Writes one script that runs these test files, given by their paths from the root, on a device set to `zone`. */
export async function bundleTests(files: string[], zone: string, outfile: string): Promise<void> {
  const loaders = files.map(
    (file) => `${JSON.stringify(file)}: () => require(${JSON.stringify(`./${file}`)})`,
  );
  await build({
    stdin: { contents: `import { runFiles } from "${RUNNER}"; runFiles({ ${loaders} });`, resolveDir: ROOT },
    absWorkingDir: ROOT,
    outfile,
    bundle: true,
    alias: { vitest: RUNNER },
    conditions: ["react-native"],
    mainFields: ["react-native", "browser", "main"],
    define: { DEVICE_ZONE: JSON.stringify(zone) },
    // Hermes shares one `let` between the turns of a loop. Babel has rewritten all but the bundler's own.
    supported: { "const-and-let": false },
    plugins: [expoPreset],
    logLevel: "error",
  });
}
