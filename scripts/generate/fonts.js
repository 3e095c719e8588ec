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

/** The slices run from the rarest letters to the commonest. From this one on, they hold nearly all that the app says. */
const FIRST_COMMON_SLICE = 71;
let slices = 0;

const css = readFileSync(source, "utf8")
  // For each size and weight Chromium prepares every slice of a family, so the rare ones are a family of their own.
  .replaceAll("'Pretendard Variable'", () =>
    slices++ < FIRST_COMMON_SLICE ? "PretendardRare" : "Pretendard",
  )
  .replace(/url\((.+?)\)/g, (_, slice) => {
    const bytes = readFileSync(new URL(slice, source));
    const name = `pretendard.${createHash("md5").update(bytes).digest("hex")}.woff2`;
    writeFileSync(path.join(folder, name), bytes);
    return `url(${name})`;
  });
writeFileSync(path.join(folder, "pretendard.css"), css);
