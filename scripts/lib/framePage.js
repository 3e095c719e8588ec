import { build } from "esbuild";
import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";

import { inRoot } from "./paths.js";

/**
 * One classic script, for the oldest WebViews that the app runs in.
 * @param {string} entry a file that exports nothing
 */
export async function bundleScript(entry) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    // With no function around it, which V8 would parse again in full the first time a polyfill throws.
    format: "cjs",
    target: ["safari16.4", "chrome100"],
    logLevel: "error",
  });
  return outputFiles.map((file) => file.text).join("");
}

/** @typedef {Record<string, string>} Blocks texts that a page reads by id */

/** @param {Blocks} blocks */
const tagsOf = (blocks) =>
  Object.entries(blocks).map(([id, text]) => `<script type="text/plain" id="${id}">${text}</script>`);

/**
 * Builds `mobile/frames/NAME/` (main.ts and style.css) into one page for HtmlFrame, with a policy that allows it no network.
 * @param {string} name
 * @param {{ blocks?: Blocks, lateBlocks?: Blocks, imageSources?: string }} options the script starts before `lateBlocks` are read
 */
export async function writeFramePage(name, { blocks = {}, lateBlocks = {}, imageSources = "blob: data:" }) {
  const script = await bundleScript(inRoot("mobile/frames", name, "main.ts"));
  if ([script, ...Object.values({ ...blocks, ...lateBlocks })].some((text) => /<\/?script/i.test(text))) {
    throw new Error(`A script of the ${name} page holds a script tag, which would end it early.`);
  }
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}' 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    "worker-src blob:",
    "font-src data:",
    `img-src ${imageSources}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  const page = [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>Lobbycall</title><style>${readFileSync(inRoot("mobile/frames", name, "style.css"), "utf8")}</style>`,
    "</head><body>",
    ...tagsOf(blocks),
    `<script>${script}</script>`,
    ...tagsOf(lateBlocks),
    "</body></html>",
  ];
  mkdirSync(inRoot("mobile/src/assets/generated"), { recursive: true });
  writeFileSync(inRoot("mobile/src/assets/generated", `${name}.html`), page.join("\n"));
}
