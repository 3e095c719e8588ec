import { hash } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

import { listFiles } from "./files.js";
import { bundleScript } from "./framePage.js";
import { inRoot } from "./paths.js";

/** Expo names such a file by its content, so the name alone tells whether it has changed. */
const HASHED_NAME = /[0-9a-f]{32}/;

/**
 * Turns Expo's export into what the server serves.
 * @param {string} folder
 * @param {{ compressed: boolean }} options compressing takes seconds, and gains nothing on loopback
 */
export async function finishWebBuild(folder, { compressed }) {
  await rm(path.join(folder, "metadata.json"), { force: true });
  await writeServiceWorker(folder);
  const texts = listFiles(folder).filter((file) => /\.(js|css|html|svg|ttf|json|wasm)$/.test(file));
  if (compressed) await Promise.all(texts.map(compress));
  await writeScriptHashes(folder);
}

/** @param {string} folder */
async function writeServiceWorker(folder) {
  const files = await Promise.all(
    listFiles(folder).map(async (file) => {
      const url = path.relative(folder, file).replaceAll(path.sep, "/");
      const digest = hash("sha256", await readFile(file), "base64");
      // With `integrity`, a maintenance page that answers in a file's place fails the install, and is not kept.
      return { url, revision: HASHED_NAME.test(url) ? null : digest, integrity: `sha256-${digest}` };
    }),
  );
  const script = await bundleScript(inRoot("mobile/serviceWorker.ts"));
  await writeFile(path.join(folder, "sw.js"), `const APP_FILES = ${JSON.stringify(files)};\n${script}`);
}

/** @param {string} file */
async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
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
    .map(([, script = ""]) => `'sha256-${hash("sha256", script, "base64")}'`);
  await writeFile(path.join(folder, "script-hashes.json"), JSON.stringify(hashes));
}
