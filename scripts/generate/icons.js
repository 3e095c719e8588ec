// Every icon and the splash picture, drawn from the one logo.
import { Buffer } from "node:buffer";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

import { inRoot } from "../lib/paths.js";

const PHONE = inRoot("mobile/src/assets/generated/icons");
const WEB = inRoot("mobile/public/generated/icons");

const logo = await readFile(inRoot("mobile/src/assets/logo.svg"), "utf8");
/** iOS rounds the corners itself. */
const square = logo.replace(' rx="22"', "");
const bell = logo.replace(/<rect width="96".*?\/>/, "");
/** Android shows only the middle two thirds of an adaptive icon. */
const adaptive = bell.replace('viewBox="0 0 96 96"', 'viewBox="-28 -27 152 152"');
/** Themed and status-bar icons are drawn from their outline alone. */
const outline = (/** @type {string} */ svg) => svg.replace(/#[0-9A-F]{3,6}/g, "#FFF");

const draw = (/** @type {string} */ svg, /** @type {number} */ size) =>
  sharp(Buffer.from(svg), { density: 800 }).resize(size, size);

await Promise.all([PHONE, WEB].map((folder) => mkdir(folder, { recursive: true })));
await Promise.all([
  draw(square, 1024).removeAlpha().toFile(path.join(PHONE, "icon.png")),
  draw(adaptive, 1024).toFile(path.join(PHONE, "adaptive.png")),
  draw(outline(adaptive), 1024).toFile(path.join(PHONE, "monochrome.png")),
  draw(outline(bell), 96).toFile(path.join(PHONE, "notification.png")),
  draw(logo, 512).toFile(path.join(PHONE, "splash.png")),
  draw(square, 180).toFile(path.join(WEB, "touch.png")),
  draw(logo, 192).toFile(path.join(WEB, "192.png")),
  draw(logo, 512).toFile(path.join(WEB, "512.png")),
  draw(logo, 64).toFile(path.join(WEB, "tab.png")),
  draw(logo, 288).toFile(path.join(WEB, "splash.png")),
]);
