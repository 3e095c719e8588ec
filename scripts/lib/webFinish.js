import { createHash } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { generateSW } from "workbox-build";

import { listFiles } from "./files.js";

/**
 * Turns Expo's export into what server/web.ts serves.
 * @param {string} folder
 * @param {{ smallest: boolean }} options whether to spend seconds on the last few percent of size
 */
export async function finishWebBuild(folder, { smallest }) {
  await rm(path.join(folder, "metadata.json"), { force: true });
  await writeServiceWorker(folder);
  const texts = listFiles(folder).filter((file) => /\.(js|css|html|svg|ttf|json|wasm)$/.test(file));
  await Promise.all(texts.map((file) => compress(file, smallest)));
  await writeScriptHashes(folder);
}

/** @param {string} folder */
async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    swDest: path.join(folder, "sw.js"),
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join("\n")}`);
}

/**
 * @param {string} file
 * @param {boolean} smallest
 */
async function compress(file, smallest) {
  const bytes = await readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: smallest ? 11 : 5 };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

/**
 * A page shown through `srcdoc` inherits the app's content security policy, which must list its scripts.
 * @param {string} folder
 */
async function writeScriptHashes(folder) {
  const pages = listFiles(folder).filter((file) => file.endsWith(".html"));
  const hashes = (await Promise.all(pages.map((page) => readFile(page, "utf8"))))
    .flatMap((html) => [...html.matchAll(/<script(?: type="module")?>(.*?)<\/script>/gs)])
    .map(([, script = ""]) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`);
  await writeFile(path.join(folder, "script-hashes.json"), JSON.stringify(hashes));
}
