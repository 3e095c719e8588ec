// The guided practice's boarding pass, drawn once in each language. It loads with the app, and one ink keeps it small.
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { createHash } from "node:crypto";
import { mkdirSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

import { inRoot } from "../lib/paths.js";

const WORDS = {
  en: {
    title: "Boarding pass",
    cities: ["Seoul Incheon", "Los Angeles"],
    facts: { Flight: "KE017", Boarding: "13:50", Gate: "248", Seat: "34A" },
    foot: "Sample only. Not valid for travel.",
  },
  ko: {
    title: "탑승권",
    cities: ["서울 인천", "로스앤젤레스"],
    facts: { 편명: "KE017", "탑승 시간": "13:50", 탑승구: "248", 좌석: "34A" },
    foot: "연습용 샘플이에요. 탑승할 수 없어요.",
  },
};
const [WIDTH, HEIGHT, MARGIN, SCALE] = [360, 400, 22, 3];
const [INK, PAPER] = ["black", "white"];

GlobalFonts.registerFromPath(
  fileURLToPath(import.meta.resolve("pretendard/dist/public/static/Pretendard-ExtraBold.otf")),
  "Ticket",
);

/** @param {(typeof WORDS)[keyof typeof WORDS]} words */
function draw({ title, cities, facts, foot }) {
  const canvas = createCanvas(WIDTH * SCALE, HEIGHT * SCALE);
  const pen = canvas.getContext("2d");
  pen.scale(SCALE, SCALE);
  /** @type {(color: string, x: number, y: number, width: number, height: number) => void} */
  const box = (fillStyle, ...area) => Object.assign(pen, { fillStyle }).fillRect(...area);
  /** @type {(text: string, size: number, color: string, x: number, y: number, align?: string) => void} */
  const write = (text, size, fillStyle, x, y, textAlign = "left") =>
    Object.assign(pen, { font: `${size}px Ticket`, fillStyle, textAlign }).fillText(text, x, y);

  box(PAPER, 0, 0, WIDTH, HEIGHT);
  box(INK, 0, 0, WIDTH, 52);
  write(title, 18, PAPER, MARGIN, 33);
  write("→", 28, INK, WIDTH / 2, 120, "center");
  cities.forEach((city, index) => {
    const [x, align] = index === 0 ? [MARGIN, "left"] : [WIDTH - MARGIN, "right"];
    write(city, 13, INK, x, 86, align);
    write(index === 0 ? "ICN" : "LAX", 38, INK, x, 124, align);
  });
  Object.entries(facts).forEach(([label, value], index) => {
    write(label, 13, INK, MARGIN + index * 92, 170);
    write(value, 20, INK, MARGIN + index * 92, 195);
  });
  const bars = createHash("sha512").update(title).digest().subarray(0, 52);
  bars.forEach((byte, index) => box(INK, MARGIN + 2 + index * 6, 240, 1 + (byte % 4), 96));
  write(foot, 13, INK, WIDTH / 2, 372, "center");
  return sharp(canvas.toBuffer("image/png")).threshold().png({ colours: 2, compressionLevel: 9 }).toBuffer();
}

const tickets = await Promise.all(
  Object.entries(WORDS).map(async ([locale, words]) => {
    const picture = await draw(words);
    return [
      locale,
      { base64: picture.toString("base64"), sha256: createHash("sha256").update(picture).digest("hex") },
    ];
  }),
);
const folder = inRoot("mobile/src/assets/generated");
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/sampleTickets.json`, JSON.stringify(Object.fromEntries(tickets)));
