import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { type Picture, toImage, turn } from "./picture";

/** PDF417 is read only within about two degrees of level. */
const TILTS = [0, 4, -4, 8, -8];

/** Without the binary in hand, the library would download it. */
const wasm = await readFile(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export async function findBarcodes(picture: Picture): Promise<string[]> {
  for (const degrees of TILTS) {
    const png = await toImage(await turn(picture, degrees))
      .toColourspace("b-w")
      .png({ compressionLevel: 1 })
      .toBuffer();
    const found = await readBarcodes(png, {
      formats: ["PDF417", "Aztec", "QRCode", "DataMatrix"],
      textMode: "Plain",
    });
    if (found.length > 0) return found.map(({ text }) => text);
  }
  return [];
}
