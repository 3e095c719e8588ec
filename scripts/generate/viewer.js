// The document viewer: one page that holds pdf.js and all that it would otherwise fetch.
import { readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { listFiles } from "../lib/files.js";
import { bundleScript, writeFramePage } from "../lib/framePage.js";
import { inRoot } from "../lib/paths.js";

const pdfjs = path.dirname(fileURLToPath(import.meta.resolve("pdfjs-dist/package.json")));

// Of the standard fonts, pdf.js reads only these two in a browser, and takes the others from the device.
const EMBEDDED = [
  "cmaps",
  "standard_fonts/FoxitSymbol.pfb",
  "standard_fonts/FoxitDingbats.pfb",
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
];

await writeFramePage("viewer", {
  blocks: {
    "pdf.worker.js": await bundleScript(inRoot("mobile/frames/viewer/worker.ts")),
  },
  lateBlocks: Object.fromEntries(
    EMBEDDED.flatMap((entry) => listFiles(path.join(pdfjs, entry))).map((file) => [
      path.basename(file),
      readFileSync(file, "base64"),
    ]),
  ),
});
