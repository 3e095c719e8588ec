// The web app's Pretendard, in its maker's slices, of which a browser fetches only those that a page uses.
import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { inRoot } from "../lib/paths.js";

const source = new URL(
  import.meta.resolve("pretendard/dist/web/variable/pretendardvariable-dynamic-subset.css"),
);
const folder = inRoot("mobile/public/generated/fonts");

rmSync(folder, { recursive: true, force: true });
mkdirSync(folder, { recursive: true });

/**
 * For each size and weight, Chromium prepares every slice of a family that it reaches. The 92 slices run from the
 * rarest letters to the commonest: the last has the Latin ones, and the 20 before it nearly all else that the app says.
 * @param {number} slice
 */
function familyOf(slice) {
  if (slice === 91) return "PretendardLatin";
  return slice < 71 ? "PretendardRare" : "Pretendard";
}
let slices = 0;

const css = readFileSync(source, "utf8")
  .replaceAll("'Pretendard Variable'", () => familyOf(slices++))
  .replace(/url\((.+?)\)/g, (_, slice) => {
    const bytes = readFileSync(new URL(slice, source));
    const name = `pretendard.${createHash("md5").update(bytes).digest("hex")}.woff2`;
    writeFileSync(path.join(folder, name), bytes);
    return `url(${name})`;
  });
writeFileSync(path.join(folder, "pretendard.css"), css);
